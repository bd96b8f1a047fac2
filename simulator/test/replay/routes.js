// Routes to make scenarios on: drawn shapes, and random drives on a real map.
import { distanceM, movePoint } from '@convoy/core/geo/distance';
import { decodePolyline, encodePolyline } from '@convoy/core/geo/polyline';
import { prepareLine } from '@convoy/core/route/line';

function drawn(origin, speedKmh, steps, eastNorthAt) {
  const points = Array.from({ length: steps + 1 }, (_, i) => {
    const [eastM, northM] = eastNorthAt(i);
    return movePoint(movePoint(origin, 90, eastM), 0, northM);
  });
  const line = encodePolyline(points);
  const { lengthM } = prepareLine(decodePolyline(line));
  const durationS = (3.6 * lengthM) / speedKmh;
  return {
    line,
    distanceM: lengthM,
    durationS,
    times: [
      [0, 0],
      [lengthM, durationS],
    ],
  };
}

const ALPS = { lat: 46.5, lon: 10.4 };
const turnOf = (i) => (i * Math.PI) / 60;

export const SHAPES = {
  hairpins: drawn(ALPS, 55, 50, (i) => [i % 4 === 1 || i % 4 === 2 ? 350 : 0, 22 * Math.floor(i / 2)]),
  'figure-of-eight': drawn(ALPS, 60, 130, (i) => [
    1200 * Math.sin(turnOf(i + 20)),
    500 * Math.sin(2 * turnOf(i + 20)),
  ]),
  laps: drawn(ALPS, 70, 360, (i) => [600 * Math.cos(turnOf(i)), 600 * Math.sin(turnOf(i))]),
  'date-line': drawn({ lat: -16.8, lon: 179.95 }, 125, 100, (i) => [150 * i, 300 * Math.sin(i / 9)]),
};

/** A route of `minM` or more through `stops` random points within `withinM` of the middle of the map. */
export async function randomRoute(roads, random, { withinM, minM, stops = 2, andBack = false }) {
  for (let attempt = 0; attempt < 500; attempt++) {
    const points = Array.from({ length: stops }, () =>
      movePoint(roads.info.center, random.between(0, 360), withinM * Math.sqrt(random.between(0, 1))),
    );
    if (distanceM(points[0], points[1]) < withinM / 3) continue;
    const route = await roads.route(andBack ? [...points, points[0]] : points).catch((error) => {
      if (!['off_map', 'no_route'].includes(error.code)) throw error;
    });
    if (route?.distanceM >= minM) return route;
  }
  throw new Error(`Found no route of ${minM} m on this map.`);
}
