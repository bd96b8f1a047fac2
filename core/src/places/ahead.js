import { distanceM } from '../geo/distance.js';
import { passesNear, pointAlong } from '../route/line.js';

// A later pass is not worth waiting for unless it comes this much closer.
const CLOSER_M = 200;
// A line's first point is the closest approach of everything behind it.
const AT_START_M = 50;

/**
 * Where a line passes a place after `fromM`: `{aheadM, offM}`, along the line and straight from it to the place.
 * Null if it does not come within `maxOffM` again, or never again about as close as it is at `fromM`.
 */
export function aheadOnLine(line, place, { fromM = 0, maxOffM }) {
  const passes = passesNear(line, place, maxOffM).filter(
    ({ alongM, offM }) => alongM >= fromM && (alongM > 0 || offM <= AT_START_M),
  );
  const leastOffM = Math.min(distanceM(pointAlong(line, fromM), place), ...passes.map(({ offM }) => offM));
  const pass = passes.find(({ offM }) => offM <= leastOffM + CLOSER_M);
  return pass ? { aheadM: pass.alongM - fromM, offM: pass.offM } : null;
}
