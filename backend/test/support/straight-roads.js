import { bearingDeg, distanceM, movePoint } from '@convoy/core/geo/distance';
import { decodePolyline, encodePolyline } from '@convoy/core/geo/polyline';
import { offMap } from '../../maps/route-errors.js';
import { buildRoute } from '../../maps/routing/build-route.js';

const STEP_M = 1000;
const WORLD = { south: -80, west: -180, north: 80, east: 180 };

/** A point outside the default bounds. */
export const OFF_MAP = { lat: 85, lon: 0 };

function straightLeg(from, to, speedKmh) {
  const path = [from];
  while (distanceM(path.at(-1), to) > STEP_M * 1.5) {
    path.push(movePoint(path.at(-1), bearingDeg(path.at(-1), to), STEP_M));
  }
  const points = decodePolyline(encodePolyline([...path, to]));
  return {
    points,
    stretches: [{ endIndex: points.length - 1, seconds: (distanceM(from, to) * 3.6) / speedKmh }],
    maneuvers: [{ index: 0, turn: 'depart', street: 'Straight Road' }],
  };
}

/** Stands in for `openRoads`: every route is a straight line at one speed, and search looks through `places`. */
export function straightRoads({ bounds = WORLD, speedKmh = 60, places = [] } = {}) {
  const { south, west, north, east } = bounds;
  const isOnMap = ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east;
  return {
    info: {
      name: 'Straight lines',
      bounds,
      center: { lat: (south + north) / 2, lon: (west + east) / 2 },
      drivingSide: 'right',
      sample: true,
      credit: 'Straight lines',
    },
    async route(points) {
      if (!points.every(isOnMap)) throw offMap();
      const legs = points.slice(1).map((to, index) => straightLeg(points[index], to, speedKmh));
      return buildRoute(legs, { drivingSide: 'right', traffic: 'typical' });
    },
    search: async ({ text }) =>
      places.filter(({ label }) => label.toLowerCase().includes(text.toLowerCase())),
    placesAlong: async () => [],
    reverse: async ({ lat, lon }) => ({ label: 'Straight Road', detail: null, kind: 'street', lat, lon }),
    tile: async () => null,
    close: async () => {},
  };
}
