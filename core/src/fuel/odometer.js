import { compareLegs } from '../drives/legs.js';

/**
 * The metres recorded up to each of `times`, which ascend. A leg `[fromMs, toMs, metres]` that spans a
 * time is split in proportion. Legs may overlap and come in any order.
 */
export function recordedMetresAt(times, legs) {
  const ordered = [...legs].sort(compareLegs);
  let next = 0;
  let open = [];
  let closedM = 0;
  return times.map((time) => {
    for (; next < ordered.length && ordered[next][0] < time; next += 1) open.push(ordered[next]);
    for (const [, to, metres] of open) if (to <= time) closedM += metres;
    open = open.filter(([, to]) => to > time);
    return open.reduce((sum, [from, to, metres]) => sum + (metres * (time - from)) / (to - from), closedM);
  });
}
