import assert from 'node:assert/strict';
import { distanceM } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { prepareLine } from '@convoy/core/route/line';
import { assertNear } from '../../../test-support/near.js';
import { SAMPLE } from '../../maps/sample/region.js';
import { pointFrom } from '../../maps/sample/sketch.js';

/** A point of the sample region, in metres from the centre of Alderford. */
export const at = (east, north, origin = SAMPLE.origin) => pointFrom(origin, [east, north]);

export const ALDERFORD = at(50, 9);
export const MILLBECK = at(1240, 3407);
export const HIGHMERE = at(5545, 11208);
export const SUMMIT = at(1500, 8500);
export const WESTHAVEN = at(-7360, -1992);
export const EASTWICK = at(9640, -2592);
export const SOUTH_PORTAL = at(6000, 5300);
export const NORTH_PORTAL = at(6500, 8300);

export const lineOf = (route) => prepareLine(decodePolyline(route.line));

export { assertNear };

function assertRising(values, name) {
  assert.ok(
    values.every((value, index) => Number.isFinite(value) && value >= (values[index - 1] ?? 0)),
    `${name} must not fall: ${values}`,
  );
}

/** What every Route promises to a phone. */
export function assertWellFormed(route) {
  const line = lineOf(route);
  assertNear(route.distanceM, line.lengthM, 0.3);
  assert.deepEqual(
    [route.times[0], route.times.at(-1)],
    [
      [0, 0],
      [route.distanceM, route.durationS],
    ],
  );
  assertRising(
    route.times.map(([metres]) => metres),
    'distances',
  );
  assertRising(
    route.times.map(([, seconds]) => seconds),
    'times',
  );
  assertRising(
    route.steps.map(({ atM }) => atM),
    'steps',
  );
  assertRising(
    route.waypointsM.filter((atM) => atM !== null),
    'waypoints',
  );
  assert.deepEqual(
    route.steps.filter(({ turn }) => turn === 'depart'),
    [route.steps[0]],
  );
  assert.equal(route.steps.at(-1).instruction, 'Arrive at your destination');
  assertNear(route.steps.at(-1).atM, route.distanceM, 0.3);
  for (const { instruction } of route.steps) assert.doesNotMatch(instruction, /undefined|null|^$/);
}

/** The length of road that a route drives more than once. */
export function repeatedM(route) {
  const { points } = lineOf(route);
  const seen = new Set();
  return points.slice(1).reduce((sum, point, index) => {
    const key = [point, points[index]]
      .map(({ lat, lon }) => `${lat},${lon}`)
      .sort()
      .join();
    const isRepeat = seen.has(key);
    seen.add(key);
    return sum + (isRepeat ? distanceM(point, points[index]) : 0);
  }, 0);
}
