import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { pointAlong } from '@convoy/core/route/line';
import { MAX_ROUTE_POINTS, MAX_VIA_POINTS } from '@convoy/core/schemas/route';
import fc from 'fast-check';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared, sharedPath } from '../../../test-support/needs.js';
import { placesOf } from '../../../test-support/typos.js';
import { pickDemoDrive } from '../../maps/demo-drive.js';
import * as sample from '../support/map-fixtures.js';
import { startTestServer } from '../support/server.js';

const { ALDERFORD, HIGHMERE, MILLBECK, WESTHAVEN, assertNear, assertWellFormed, at, lineOf } = sample;
const skip = needsShared();

async function routerOn(t, map) {
  const server = await startTestServer(t, { roads: await openTestRoads(map) });
  const { token } = await server.signUp();
  return (...points) => server.call('POST', '/routes', { token, body: { points } });
}

const instructionsOf = ({ steps }) => steps.map(({ instruction }) => instruction);

test('a route names each maneuver once, with roundabout exits and slip roads', async (t) => {
  const route = await routerOn(t);
  const { status, body } = await route(ALDERFORD, WESTHAVEN);
  assert.equal(status, 200);
  assertWellFormed(body);
  assert.deepEqual(instructionsOf(body), [
    'Set off on High Street',
    'At the roundabout, take the 1st exit onto Southern Link',
    'Take the slip road on the right onto M1 towards Westhaven',
    'Arrive at your destination',
  ]);
  assert.deepEqual([body.drivingSide, body.traffic, body.steps[1].exit], ['right', 'typical', 1]);
  assert.ok(distanceM(pointAlong(lineOf(body), body.steps[1].atM), at(1168, 110)) < 2);
  assertNear(body.steps[1].exitDeg, 90, 20);
});

test('a stop at the end of a spur is followed by a U-turn', async (t) => {
  const route = await routerOn(t);
  const { body } = await route(ALDERFORD, sample.SUMMIT, MILLBECK);
  const atStop = body.steps.filter(({ atM }) => atM === body.waypointsM[1]);
  assert.deepEqual(
    atStop.map(({ turn }) => turn),
    ['arrive', 'uturn'],
  );
});

test('a moving car sets off the way it is heading', async (t) => {
  const route = await routerOn(t);
  for (const headingDeg of [9.5, 189.5]) {
    const { body } = await route({ ...at(6250, 6800), headingDeg }, ALDERFORD);
    assertNear(pointAlong(lineOf(body), 5).headingDeg, headingDeg, 5);
  }
});

test('a route to where the car stands is empty, not an error', async (t) => {
  const route = await routerOn(t);
  const { body } = await route(ALDERFORD, ALDERFORD);
  assertWellFormed(body);
  assert.equal(body.distanceM, 0);
});

test('a point off the map is refused, not moved onto it', async (t) => {
  const route = await routerOn(t);
  for (const point of [at(-9500, -2000), at(0, 40_000), { lat: 0, lon: 0 }, { lat: -90, lon: 180 }]) {
    const { status, body } = await route(ALDERFORD, point);
    assert.deepEqual([status, body.error.code], [422, 'off_map']);
  }
});

test('a full itinerary is planned, and one point more is refused', async (t) => {
  const route = await routerOn(t);
  const points = Array.from({ length: MAX_ROUTE_POINTS }, (_, index) => [ALDERFORD, HIGHMERE][index % 2]);
  assert.equal((await route(...points)).body.waypointsM.length, MAX_ROUTE_POINTS);
  assert.match((await route(...points, MILLBECK)).body.error.message, /at most 26 points/);
  assert.match((await route(ALDERFORD)).body.error.message, /at least two points/);
});

test('routes asked at once each get their own answer', async (t) => {
  const route = await routerOn(t);
  const ends = Array.from({ length: 30 }, (_, index) => [HIGHMERE, MILLBECK, WESTHAVEN][index % 3]);
  const answers = await Promise.all(ends.map((end) => route(ALDERFORD, end)));
  answers.forEach(({ body }, index) => assert.ok(distanceM(lineOf(body).points.at(-1), ends[index]) < 20));
});

test('the published routes are within 3%, or take the right exit', { skip }, async (t) => {
  const cases = JSON.parse(readFileSync(sharedPath('maps', 'routes.json'), 'utf8'));
  for (const { map, kind, from, to, metres, roundaboutExit } of cases) {
    const { body } = await (await routerOn(t, map))(from, to);
    assertWellFormed(body);
    const exit = body.steps.find(({ turn }) => turn === 'roundabout')?.exit;
    t.diagnostic(`${map} ${kind}: ${metres ? `${body.distanceM} m for ${metres}` : `exit ${exit}`}`);
    if (metres) assertNear(body.distanceM, metres, metres * 0.03);
    else assert.equal(exit, roundaboutExit);
  }
});

test('an extract with no country border drives on the right side', { skip }, async (t) => {
  const route = await routerOn(t, 'kings-county');
  const { body } = await route({ lat: 45.0771, lon: -64.4945 }, { lat: 45.0918, lon: -64.3598 });
  assert.equal(body.drivingSide, 'right');
});

test('routes between any places in Andorra are well formed', { skip }, async () => {
  const roads = await openTestRoads('andorra-2025');
  const streets = (await placesOf('andorra-2025')).filter(({ kind }) => kind === 'street');
  const points = fc.array(fc.constantFrom(...streets), { minLength: 2, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(points, async (places) => {
      const route = await roads.route(places).catch((error) => fc.pre(error.status !== 422));
      assertWellFormed(route);
      assert.equal(route.steps.filter(({ turn }) => turn === 'arrive').length, places.length - 1);
    }),
    { seed: 3, numRuns: 80 },
  );
});

for (const [map, mapSkip] of [
  [null, false],
  ['andorra-2025', skip],
]) {
  test(`the demo drives over a pass in ${map ?? 'the sample region'}`, { skip: mapSkip }, async () => {
    const roads = await openTestRoads(map);
    const { from, stops } = await pickDemoDrive(roads);
    const route = await roads.route([from, ...stops]);
    const passes = (await placesOf(map)).filter(({ kind }) => kind === 'pass');
    assert.ok(passes.some(({ label }) => label === stops[0].label));
    assert.ok(route.distanceM >= 15_000);
    assert.equal(sample.repeatedM(route), 0);
  });
}

test('the demo finds a drive on a map with no pass', { skip }, async () => {
  const roads = await openTestRoads('monaco');
  const { from, stops } = await pickDemoDrive(roads);
  assert.ok((await roads.route([from, ...stops])).distanceM > 1000);
});

test('200 via points are planned beside a full itinerary, and one more is refused', async (t) => {
  const route = await routerOn(t);
  const whole = (await route(ALDERFORD, sample.SUMMIT, HIGHMERE)).body;
  const count = MAX_ROUTE_POINTS + MAX_VIA_POINTS;
  const points = Array.from({ length: count }, (_, index) => {
    const { lat, lon } = pointAlong(lineOf(whole), (whole.distanceM * index) / (count - 1));
    return { lat, lon, via: index % 9 !== 0 };
  });
  const { body } = await route(...points);
  assertWellFormed(body);
  assert.deepEqual([body.waypointsM.length, body.legs.length], [count, MAX_ROUTE_POINTS - 1]);
  assertNear(body.distanceM, whole.distanceM, 50);
  assertNear(
    body.legs.reduce((sum, leg) => sum + leg.durationS, 0),
    body.durationS,
    1,
  );
  assert.match((await route(...points.toSpliced(1, 0, points[1]))).body.error.message, /at most 200 via/);
});

test('via points that repeat, or fall on one junction, do no harm', async (t) => {
  const route = await routerOn(t);
  const via = { ...sample.SUMMIT, via: true };
  const { status, body } = await route(
    ALDERFORD,
    { ...ALDERFORD, via: true },
    via,
    via,
    { ...HIGHMERE, via: true },
    HIGHMERE,
  );
  assert.equal(status, 200);
  assertWellFormed(body);
  assert.equal(sample.repeatedM(body), 0);
});
