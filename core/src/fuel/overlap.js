// A vehicle is in one place at a time, so what two phones recorded in it at once was driven once.
import { compareLegs, MAX_LEG_MS, metresOf } from '../drives/legs.js';

const endOf = (legs) => legs.reduce((latest, [, to]) => Math.max(latest, to), -Infinity);
const startOf = (legs) => legs.reduce((earliest, [from]) => Math.min(earliest, from), Infinity);

/** Gathers the lists of legs into groups that share no time with each other. */
function inGroups(lists) {
  const spans = lists.map((legs) => ({ legs, from: startOf(legs), to: endOf(legs) }));
  const groups = [];
  let reachedTo = -Infinity;
  for (const { legs, from, to } of spans.sort((a, b) => a.from - b.from || a.to - b.to)) {
    if (from >= reachedTo) groups.push([]);
    groups[groups.length - 1].push(legs);
    reachedTo = Math.max(reachedTo, to);
  }
  return groups;
}

/** One phone's legs overlap only when its clock was set back, and then all of them were driven. */
const withOwnOverlapsJoined = (legs) =>
  inGroups(legs.map((leg) => [leg]))
    .map((group) => group.flat().sort((a, b) => a[2] - b[2]))
    .map((group) => [startOf(group), endOf(group), metresOf(group)]);

/** The longest drive comes first, except where it only drew a straight line over a long silence. */
function mostTrustedFirst(drives) {
  const ranked = drives.map(withOwnOverlapsJoined).flatMap((legs) => {
    const driveM = metresOf(legs);
    return legs.map((leg) => ({ leg, driveM, isGuess: leg[1] - leg[0] > MAX_LEG_MS }));
  });
  ranked.sort((a, b) => a.isGuess - b.isGuess || b.driveM - a.driveM || compareLegs(a.leg, b.leg));
  return ranked.map(({ leg }) => leg);
}

/** Each leg keeps the part of its time that no leg before it took. */
function shareOutTime(legs) {
  const times = [...new Set(legs.flatMap(([from, to]) => [from, to]))].sort((a, b) => a - b);
  const indexOf = new Map(times.map((time, index) => [time, index]));
  // Taken stretches point onwards, so that many legs over the same hours do not each walk through them.
  const onwards = times.map((_, index) => index);
  function firstFree(start) {
    let index = start;
    for (; onwards[index] !== index; index = onwards[index]) onwards[index] = onwards[onwards[index]];
    return index;
  }

  return legs.flatMap(([from, to, metres]) => {
    if (from === to) return [[from, to, metres]];
    const kept = [];
    for (let i = firstFree(indexOf.get(from)); times[i] < to; i = firstFree(i)) {
      kept.push([times[i], times[i + 1], (metres * (times[i + 1] - times[i])) / (to - from)]);
      onwards[i] = i + 1;
    }
    return kept;
  });
}

/** Takes each drive's legs, and gives them as one list in which no moment is counted for two drives. */
export const countedOnce = (drives) =>
  inGroups(drives.filter((legs) => legs.length > 0)).flatMap((group) =>
    group.length === 1 ? group[0] : shareOutTime(mostTrustedFirst(group)),
  );
