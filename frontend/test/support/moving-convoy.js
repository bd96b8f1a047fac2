import { movePoint } from '@convoy/core/geo/distance';
import { pointAlong, prepareLine } from '@convoy/core/route/line';

import { seededRandom } from '../../../test-support/random.js';

export const CAR_IDS = Array.from({ length: 12 }, (_, index) => `car-${index}`);
export const MY_ID = CAR_IDS[5];

/** The open map of a phone held upright, with the sheet closed. */
export const FRAME = {
  size: { width: 390, height: 844 },
  area: { x: 0, y: 170, width: 390, height: 500 },
  buttons: [{ x: 274, y: 550, width: 104, height: 104 }],
  credit: { x: 230, y: 657, width: 148, height: 13 },
};

/** A road that never stops bending, with a point every 20 m. */
export function windingRoad(lengthM) {
  const random = seededRandom(3);
  const points = [{ lat: 46.1, lon: 7.6 }];
  let [headingDeg, bendDeg] = [90, 0];
  while (points.length * 20 <= lengthM) {
    bendDeg = 0.9 * bendDeg + 2 * random.normal();
    headingDeg += bendDeg + (90 - headingDeg) / 50;
    points.push(movePoint(points.at(-1), headingDeg, 20));
  }
  return prepareLine(points);
}

/** The rows of twelve cars at about 80 km/h, `gapM` apart, each speeding up and slowing down in its own time. */
export function rowsAt(line, seconds, gapM) {
  return CAR_IDS.map((userId, index) => {
    const phase = seconds / 8 + index;
    const alongRouteM = 100 + gapM * (CAR_IDS.length - index) + 22 * seconds + 16 * Math.sin(phase);
    return {
      ...pointAlong(line, alongRouteM),
      userId,
      isMe: userId === MY_ID,
      place: index + 1,
      status: 'onRoute',
      alongRouteM,
      speedKmh: 3.6 * (22 + 2 * Math.cos(phase)),
      ageS: 1,
    };
  });
}
