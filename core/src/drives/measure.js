import { inTimeOrder } from './fix-filter.js';
import { extendLeg, settleLegs } from './legs.js';
import { advanceTrack, startTrack } from './track.js';

const FIXES_PER_SLICE = 250;
const LONGEST_BREAK_MS = 30 * 24 * 60 * 60_000;

/** Fixes a month away from the rest bear a receiver's wrong date, and must not date the drive. */
function withoutMisdated(fixes) {
  const runs = [[]];
  for (const [index, fix] of fixes.entries()) {
    if (fix.ts - fixes[index - 1]?.ts > LONGEST_BREAK_MS) runs.push([]);
    runs[runs.length - 1].push(fix);
  }
  return runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
}

/** `measureDrive` as a generator that pauses between slices, for a caller with other work to do. */
export function* measureInSlices(fixes) {
  const points = new Map();
  const legs = [];
  let track = startTrack();
  let leg = null;
  for (const [index, raw] of withoutMisdated(inTimeOrder(fixes)).entries()) {
    if (index % FIXES_PER_SLICE === 0) yield;
    const step = advanceTrack(track, raw);
    if (step.fix) {
      const { ts } = step.point;
      const metres = step.track.metrics.distanceM - track.metrics.distanceM;
      const grown = extendLeg(leg, [Math.min(ts, track.metrics.last?.ts ?? ts), ts, metres]);
      if (grown.closed) legs.push(grown.closed);
      leg = grown.leg;
      points.delete(step.withdrawnTs);
      points.set(ts, step.point);
    }
    track = step.track;
  }
  return {
    metrics: track.metrics,
    points: [...points.values()],
    legs: settleLegs(leg ? [...legs, leg] : legs),
  };
}

/** Measures a whole recording exactly as the phone does point by point. */
export function measureDrive(fixes) {
  const slices = measureInSlices(fixes);
  let slice = slices.next();
  while (!slice.done) slice = slices.next();
  return slice.value;
}
