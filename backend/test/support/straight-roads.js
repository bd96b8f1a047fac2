import { bearingDeg, distanceM, movePoint } from '@convoy/core/geo/distance';
import { decodePolyline, encodePolyline } from '@convoy/core/geo/polyline';
import { offMap } from '../../maps/route-errors.js';
import { buildRoute } from '../../maps/routing/build-route.js';
import { planLegs } from '../../maps/routing/plan-legs.js';

const STEP_M = 1000;
const WORLD = { south: -80, west: -180, north: 80, east: 180 };

/** A point outside the default bounds. */
export const OFF_MAP = { lat: 85, lon: 0 };

function straightPath(from, to) {
  const path = [from];
  while (distanceM(path.at(-1), to) > STEP_M * 1.5) {
    path.push(movePoint(path.at(-1), bearingDeg(path.at(-1), to), STEP_M));
  }
  return [...path.slice(1), to];
}

function straightLeg(points, speedKmh) {
  const path = [points[0]];
  const ends = points.slice(1).map((to, index) => path.push(...straightPath(points[index], to)) - 1);
  const lengthM = points.slice(1).reduce((sum, to, index) => sum + distanceM(points[index], to), 0);
  return {
    points: decodePolyline(encodePolyline(path)),
    viaIndexes: ends.slice(0, -1),
    ferries: [],
    has: [],
    stretches: [{ endIndex: path.length - 1, seconds: (lengthM * 3.6) / speedKmh }],
    maneuvers: [{ index: 0, turn: 'depart', street: 'Straight Road' }],
  };
}

/** Stands in for `openRoads`: every route is a straight line at one speed, and search looks through `places`. */
export function straightRoads({ bounds = WORLD, speedKmh = 60, places = [] } = {}) {
  const { south, west, north, east } = bounds;
  const isOnMap = ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east;
  async function planLeg(points) {
    if (!points.every(isOnMap)) throw offMap();
    return straightLeg(points, speedKmh);
  }
  return {
    info: {
      name: 'Straight lines',
      bounds,
      center: { lat: (south + north) / 2, lon: (west + east) / 2 },
      drivingSide: 'right',
      sample: true,
      credit: 'Straight lines',
    },
    async route(points, { skipUnroutable } = {}) {
      const { legs, unrouted } = await planLegs(planLeg, points, { skipUnroutable });
      return buildRoute(legs, { drivingSide: 'right', traffic: 'typical', unrouted });
    },
    nearestRoads: async (points) =>
      points.map(({ lat, lon }) => (isOnMap({ lat, lon }) ? { lat, lon } : null)),
    closureAhead: () => null,
    onClosuresChange: () => () => {},
    search: async ({ text }) =>
      places.filter(({ label }) => label.toLowerCase().includes(text.toLowerCase())),
    placesAlong: async () => [],
    reverse: async ({ lat, lon }) => ({ label: 'Straight Road', detail: null, kind: 'street', lat, lon }),
    tile: async () => null,
    close: async () => {},
  };
}
