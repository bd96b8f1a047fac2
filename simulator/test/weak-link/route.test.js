import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePoint } from '@convoy/core/geo/distance';
import { encodePolyline } from '@convoy/core/geo/polyline';
import { straightRoads } from '../../../backend/test/support/straight-roads.js';
import { seededRandom } from '../../../test-support/random.js';
import { bannersOf, guideOf, rowOf, stateOf, stopAt } from '../support/fleet.js';
import { costUntil, reconnect } from './costs.js';
import { startShapedConvoy } from './shaped-convoy.js';

const WEAK = { kbitS: 50, roundTripMs: 300 };
const POINT_EVERY_M = 20;
const FAR = stopAt('Coast', 900_000);

/** The straight-line router, with as many points as real roads have, and as irregular. */
function detailedRoads() {
  const roads = straightRoads();
  const random = seededRandom(14);
  async function route(points, options) {
    const planned = await roads.route(points, options);
    const count = Math.round(planned.distanceM / POINT_EVERY_M);
    const line = Array.from({ length: count + 1 }, (_, index) => {
      const { lat, lon } = movePoint(points[0], 90, (index + random.between(0, 0.5)) * POINT_EVERY_M);
      return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
    });
    return { ...planned, line: encodePolyline(line) };
  }
  return { ...roads, route };
}

async function onLongRoute(t) {
  const convoy = await startShapedConvoy(t, 2, { stops: [FAR], roads: detailedRoads() });
  const [leader, follower] = convoy.crew;
  const routeBytes = JSON.stringify(follower.trip().route).length;
  assert.ok(routeBytes > 100_000);
  return { convoy, leader, follower, routeBytes };
}

const socketsOf = (car) => car.device.seen.sockets.length;

test('a reconnection on 900 km at 50 kbit/s downloads no line, and shares again', async (t) => {
  const { convoy, leader, follower } = await onLongRoute(t);
  const { line } = stateOf(follower);
  const { bytes } = await reconnect(convoy, { car: follower, viewer: leader, shape: WEAK });
  assert.ok(bytes < 10_000, `${bytes} bytes`);
  assert.equal(stateOf(follower).line, line);
});

test('a resume on 900 km downloads no line either', async (t) => {
  const { convoy, follower } = await onLongRoute(t);
  await follower.convoy.live.pause();
  await convoy.run(1000);
  follower.link.shape(WEAK);
  follower.convoy.live.start(follower.trip());
  const { bytes } = await costUntil(convoy, follower, () => stateOf(follower).link === 'online');
  assert.ok(bytes < 15_000, `${bytes} bytes`);
  assert.ok(stateOf(follower).line.lengthM > 899_000);
});

test('renaming a stop sends no line, and nobody drops', async (t) => {
  const { convoy, leader, follower } = await onLongRoute(t);
  follower.link.shape({ ...WEAK, kbitS: 100 });
  const [{ line }, sockets] = [stateOf(follower), socketsOf(follower)];
  const trip = leader.trip();
  leader.convoy.live.saveItinerary(trip, [{ ...trip.stops[0], label: 'The sea' }]);

  const { bytes } = await costUntil(convoy, follower, () => follower.trip().stops[0].label === 'The sea');
  assert.ok(bytes < 5000, `${bytes} bytes`);
  assert.deepEqual([stateOf(follower).awaitedRoute, follower.trip().route.version], [null, 2]);
  await convoy.run(5000);
  assert.equal(stateOf(follower).line, line);
  assert.equal(socketsOf(follower), sockets);
});

test('a new line comes in pieces, while the old one guides and positions and voice go on', async (t) => {
  const { convoy, leader, follower } = await onLongRoute(t);
  follower.link.shape(WEAK);
  // The first press on a weak link loses a little while voice narrows, line or no line.
  await convoy.talk(leader, 5000);
  const [{ line }, sockets, oldStopId] = [
    stateOf(follower),
    socketsOf(follower),
    follower.trip().stops[0].id,
  ];
  leader.convoy.live.changeDestination(stopAt('Harbour', 950_000));
  await costUntil(convoy, follower, () => stateOf(follower).awaitedRoute);

  assert.deepEqual(bannersOf(follower, 'destination'), ['Destination changed to Harbour']);
  await convoy.run(2000);
  assert.equal(stateOf(follower).line, line);
  assert.deepEqual([guideOf(follower).mode, guideOf(follower).nextStopId], ['onLine', oldStopId]);
  const [, { share }] = await convoy.talk(leader, 6000);
  assert.ok(share >= 0.9, `${share} of the speech was heard`);

  let oldestS = 0;
  await costUntil(convoy, follower, () => {
    oldestS = Math.max(oldestS, rowOf(follower, leader).ageS, rowOf(leader, follower).ageS);
    return !stateOf(follower).awaitedRoute;
  });
  assert.ok(oldestS <= 5, `a position was ${oldestS} s old`);
  assert.equal(socketsOf(follower), sockets);
  assert.deepEqual(
    follower.trip().route,
    (await convoy.fleet.tripOnServer(follower, follower.trip().id)).route,
  );
  assert.equal(guideOf(follower).nextStopId, follower.trip().destinationStopId);
});

test('a line that is cut off by a restart is still fetched, and a newer one takes its place', async (t) => {
  const { convoy, leader, follower } = await onLongRoute(t);
  follower.link.shape(WEAK);
  leader.convoy.live.changeDestination(stopAt('Harbour', 950_000));
  await costUntil(convoy, follower, () => stateOf(follower).awaitedRoute);
  await follower.relaunch();
  assert.equal(follower.trip().route.version, 1);
  await convoy.run(3000);
  assert.equal(stateOf(follower).awaitedRoute.head.version, 2);

  leader.convoy.live.changeDestination(stopAt('Inn', 40_000));
  await costUntil(convoy, follower, () => follower.trip().route.version === 3);
  assert.equal(stateOf(follower).awaitedRoute, null);
});
