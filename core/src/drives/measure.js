import { inTimeOrder } from './fix-filter.js';
import { extendLeg, settleLegs } from './legs.js';
import { advanceTrack, startTrack } from './track.js';

/** Measures a whole recording exactly as the phone does point by point. */
export function measureDrive(fixes) {
  const points = new Map();
  const legs = [];
  let track = startTrack();
  let leg = null;
  for (const raw of inTimeOrder(fixes)) {
    const step = advanceTrack(track, raw);
    if (step.fix) {
      const { ts } = step.point;
      const metres = step.track.metrics.distanceM - track.metrics.distanceM;
      const grown = extendLeg(leg, [Math.min(ts, track.metrics.last?.ts ?? ts), ts, metres]);
      if (grown.closed) legs.push(grown.closed);
      leg = grown.leg;
      points.delete(step.withdrawnTs);
      points.set(step.point.ts, step.point);
    }
    track = step.track;
  }
  return {
    metrics: track.metrics,
    points: [...points.values()],
    legs: settleLegs(leg ? [...legs, leg] : legs),
  };
}
