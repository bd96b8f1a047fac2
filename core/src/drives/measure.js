import { inTimeOrder } from './fix-filter.js';
import { extendLeg } from './legs.js';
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
      const grown = extendLeg(leg, step.point.ts, step.track.metrics.distanceM - track.metrics.distanceM);
      if (grown.closed) legs.push(grown.closed);
      leg = grown.leg;
      points.delete(step.withdrawnTs);
      points.set(step.point.ts, step.point);
    }
    track = step.track;
  }
  return { metrics: track.metrics, points: [...points.values()], legs: leg ? [...legs, leg] : legs };
}
