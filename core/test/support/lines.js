// Roads drawn in metres east and north of an origin.
import { movePoint } from '../../src/geo/distance.js';
import { pointAlong, prepareLine } from '../../src/route/line.js';

const ORIGIN = { lat: 0.5, lon: 10 };

export const at = (eastM, northM = 0) => movePoint(movePoint(ORIGIN, 90, eastM), 0, northM);

export const lineThrough = (...corners) => prepareLine(corners.map((corner) => at(...corner)));

export const fixAt = (point, more) => ({
  ts: 0,
  speedKmh: 54,
  headingDeg: 90,
  accuracyM: 5,
  ...point,
  ...more,
});

export const fixOn = (line, alongM, more) => fixAt(pointAlong(line, alongM), more);

export { assertNear } from '../../../test-support/near.js';
