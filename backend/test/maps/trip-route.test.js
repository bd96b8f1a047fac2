import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { nearestOnLine, pointAlong } from '@convoy/core/route/line';
import { plannedS } from '@convoy/core/route/times';
import fc from 'fast-check';
import { openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { placesOf } from '../../../test-support/typos.js';
import { noRoute } from '../../maps/route-errors.js';
import { planTripRoute } from '../../maps/trip-route.js';
import { planRoute } from '../../services/trip-planner.js';
import * as sample from '../support/map-fixtures.js';
import { straightRoads } from '../support/straight-roads.js';

const { assertNear, assertWellFormed, at, lineOf, repeatedM } = sample;
const roads = await openTestRoads();
const [home, millbeck, summit, highmere, westhaven, eastwick] = [
  'ALDERFORD',
  'MILLBECK',
  'SUMMIT',
  'HIGHMERE',
  'WESTHAVEN',
  'EASTWICK',
].map((id) => ({ id, ...sample[id] }));

const overThePass = await planTripRoute(roads, { from: home, stops: [millbeck, summit, highmere] });
const viaTunnel = await planTripRoute(roads, { from: westhaven, stops: [highmere] });

const carAt = (route, alongM) => pointAlong(lineOf(route), alongM);

async function replan(route, { stops, rearM, leaderM, from = carAt(route, leaderM) }, router = roads) {
  const next = await planTripRoute(router, { from, stops, previous: { route, rearM, leaderM } });
  assertWellFormed(next);
  return next;
}

function assertOnLine(route, ...cars) {
  for (const car of cars) assertNear(nearestOnLine(lineOf(route), car).offM, 0, 2);
}

const arrivalsOf = ({ steps }) => steps.filter(({ turn }) => turn === 'arrive').map(({ atM }) => atM);

test('the first line runs from the leader through the stops', () => {
  assert.ok(distanceM(carAt(overThePass, 0), home) < 10);
  for (const stop of [millbeck, summit, highmere]) {
    assert.ok(distanceM(carAt(overThePass, overThePass.stopsM[stop.id]), stop) < 10);
  }
});

test('a round trip has its destination at the end of the line, not at its start', async () => {
  const route = await planTripRoute(roads, { from: home, stops: [summit, highmere, home] });
  assert.equal(route.stopsM[home.id], route.distanceM);
  assert.ok(route.distanceM > 40_000);
  const later = await replan(route, { stops: [summit, highmere, home], rearM: 0, leaderM: 300 });
  assertNear(later.stopsM[home.id], route.distanceM, 5);
  assertNear(later.stopsM[summit.id], route.stopsM[summit.id], 5);
});

test('followers keep their road when a quicker one leads to the new destination', async () => {
  const stops = [{ id: 'portal', ...sample.NORTH_PORTAL }];
  const route = await replan(overThePass, { stops, rearM: 600, leaderM: 19_000 });
  assertOnLine(route, ...[600, 5000, 12_000, 19_000].map((alongM) => carAt(overThePass, alongM)));
  assert.deepEqual(arrivalsOf(route), [route.distanceM]);
  assert.equal(route.steps[1].instruction, 'At the roundabout, take the 3rd exit onto Millbeck Road');
  assert.equal(repeatedM(route), 0);
});

test('with the leader third in line, the cars ahead and behind are all on the new line', async () => {
  const route = await replan(overThePass, { stops: [summit], rearM: 6000, leaderM: 8000 });
  assertOnLine(route, ...[6000, 7000, 8000, 9000, 9500].map((alongM) => carAt(overThePass, alongM)));
  assertNear(route.distanceM, overThePass.stopsM[summit.id] - 5800, 2);
});

test('a stop that the leader has left stays on the line for the followers, and is not driven to again', async () => {
  const stopM = overThePass.stopsM[millbeck.id];
  for (const reached of [true, false]) {
    const stops = [{ ...millbeck, reached }, summit];
    const route = await replan(overThePass, { stops, rearM: stopM - 1000, leaderM: stopM + 2000 });
    assertNear(route.stopsM[millbeck.id], 1200, 1);
    assert.deepEqual(arrivalsOf(route), [route.stopsM[millbeck.id], route.distanceM]);
    assert.equal(repeatedM(route), 0);
  }
  const allPast = await replan(overThePass, { stops: [millbeck, summit], rearM: 8000, leaderM: 9000 });
  assert.deepEqual(Object.keys(allPast.stopsM), [summit.id]);
});

test('a passed stop that has been moved is driven to', async () => {
  const stops = [{ ...summit, id: millbeck.id }, highmere];
  const route = await replan(overThePass, { stops, rearM: 8000, leaderM: 9000 });
  assert.ok(distanceM(carAt(route, route.stopsM[millbeck.id]), summit) < 10);
});

test('a destination behind a standing leader turns the line round once, where the leader is', async () => {
  const { lat, lon } = carAt(overThePass, 9000);
  const route = await replan(overThePass, { stops: [home], rearM: 8000, leaderM: 9000, from: { lat, lon } });
  assertNear(route.distanceM, 1200 + 9000, 150);
  assertNear(route.steps.find(({ turn }) => turn === 'uturn').atM, 1200, 2);
});

test('a leader who took another road is reached from the fork', async () => {
  // The old line leaves the roundabout for the tunnel; the leader is 2 km up the road to the pass.
  const from = carAt(overThePass, 3200);
  const forkM = nearestOnLine(lineOf(viaTunnel), at(1232, 110)).alongM;
  for (const leaderM of [forkM, forkM + 250, undefined]) {
    const route = await replan(viaTunnel, { stops: [summit], rearM: 3000, leaderM, from });
    assertOnLine(
      route,
      carAt(viaTunnel, 3000),
      carAt(viaTunnel, forkM - 200),
      carAt(overThePass, 2000),
      from,
    );
    assert.deepEqual(arrivalsOf(route), [route.distanceM]);
    assert.equal(route.steps.find(({ turn }) => turn === 'roundabout').exit, 2);
    assert.equal(repeatedM(route), 0);
  }
});

test('a convoy that was diverted as a whole is on the new line', async () => {
  const cars = [1900, 2500, 3200].map((alongM) => carAt(overThePass, alongM));
  const forkM = nearestOnLine(lineOf(viaTunnel), at(1232, 110)).alongM;
  for (const rearM of [forkM, forkM + 280, null]) {
    const route = await replan(viaTunnel, { stops: [summit], rearM, leaderM: undefined, from: cars[2] });
    assertOnLine(route, ...cars);
    assert.equal(repeatedM(route), 0);
  }
});

test('followers are not led up a side street to where the leader has parked', async () => {
  const [hotel] = await roads.search({ text: 'Lake Hotel' });
  const route = await planTripRoute(roads, { from: summit, stops: [{ id: 'a', ...sample.NORTH_PORTAL }] });
  const leaderM = nearestOnLine(lineOf(route), hotel).alongM;
  const stops = [{ id: 'b', ...sample.SOUTH_PORTAL }];
  const next = await replan(route, { stops, rearM: 2000, leaderM, from: { lat: hotel.lat, lon: hotel.lon } });
  assertNear(next.distanceM, route.distanceM - 1800 + distanceM(sample.NORTH_PORTAL, sample.SOUTH_PORTAL), 5);
});

test('on a road driven twice, the line continues from the pass that the leader is on', async () => {
  const outAndBack = await planTripRoute(roads, { from: millbeck, stops: [summit, millbeck] });
  const leaderM = outAndBack.distanceM - 3000;
  const stops = [{ ...summit, reached: true }, eastwick];
  const route = await replan(outAndBack, { stops, rearM: leaderM - 1000, leaderM });
  assert.deepEqual(Object.keys(route.stopsM), [eastwick.id]);
  assert.equal(repeatedM(route), 0);
});

test('a leader whom no road joins to the old line is still routed onward', async () => {
  const straight = straightRoads();
  const from = at(0, 50_000);
  const island = {
    route: (points) => (points[0] === from ? straight.route(points) : Promise.reject(noRoute())),
  };
  const route = await replan(overThePass, { stops: [summit], rearM: 100, from }, island);
  assert.ok(distanceM(carAt(route, 0), from) < 1);
});

for (const [name, open, skip] of [
  ['straight lines', async () => [straightRoads(), await placesOf(null)], false],
  [
    'Andorra',
    async () => [await openTestRoads('andorra-2025'), await placesOf('andorra-2025')],
    needsShared(),
  ],
]) {
  test(`no change of destination leaves a follower off the line, on ${name}`, { skip }, async () => {
    const [router, places] = await open();
    const town = fc.constantFrom(...places.filter(({ kind }) => kind === 'town' || kind === 'village'));
    const share = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
    await fc.assert(
      fc.asyncProperty(
        town,
        town,
        town,
        share,
        share,
        async (from, first, second, leaderShare, rearShare) => {
          const old = await planTripRoute(router, { from, stops: [{ ...first, id: 'first' }] });
          const leaderM = old.distanceM * leaderShare;
          const rearM = leaderM * rearShare;
          const route = await replan(old, { stops: [{ ...second, id: 'second' }], rearM, leaderM }, router);
          assertOnLine(route, ...[rearM, (rearM + leaderM) / 2, leaderM].map((alongM) => carAt(old, alongM)));
          assert.deepEqual(route.stopsM, { second: route.distanceM });
        },
      ),
      { seed: 5, numRuns: 60 },
    );
  });
}

test('a stop added behind the leader is 1.5 minutes ahead of a follower, who then drives straight on', async () => {
  const straight = straightRoads({ speedKmh: 48 });
  const [end, added] = [
    { id: 'end', ...at(20_000, 0) },
    { id: 'added', ...at(4200, 0) },
  ];
  const old = await planTripRoute(straight, { from: at(0, 0), stops: [end] });
  const route = await replan(old, { stops: [added, end], rearM: 3000, leaderM: 6000 }, straight);
  assertNear(plannedS(route.times, route.stopsM.added) - plannedS(route.times, 200), 90, 1);
  assertNear(route.distanceM, old.distanceM - 2800, 1);

  const stops = [{ id: 'added', ...carAt(overThePass, 4200) }, summit];
  const real = await replan(overThePass, { stops, rearM: 3000, leaderM: 6000 });
  assertNear(real.stopsM.added, 1400, 2);
  assert.deepEqual(real.addedBehindIds, ['added']);
  assert.deepEqual([arrivalsOf(real), repeatedM(real)], [[real.stopsM.added, real.distanceM], 0]);
});

test('a new destination or side-road stop behind the leader names where followers can turn off for it', async () => {
  const onTheRoad = { id: 'new', ...carAt(overThePass, 4200), headingDeg: undefined };
  const route = await replan(overThePass, { stops: [onTheRoad], rearM: 3000, leaderM: 6000 });
  assert.equal(route.turnOff?.stopId, 'new');
  assertNear(route.turnOff.atM, 1400, 10);
  const again = await replan(route, { stops: [onTheRoad], rearM: 300, leaderM: 3200 });
  assertNear(again.turnOff.atM, 1300, 10);

  const stops = [{ id: 'new', ...sample.SOUTH_PORTAL }, summit];
  const aside = await replan(overThePass, { stops, rearM: 500, leaderM: 6000 });
  assert.ok(distanceM(carAt(aside, aside.turnOff.atM), at(1232, 110)) < 200);
});

test('there is no turning off for a stop that is ahead of the leader, or behind every car', async () => {
  for (const stop of [carAt(overThePass, 7000), carAt(overThePass, 2000), home]) {
    const stops = [{ id: 'new', lat: stop.lat, lon: stop.lon }];
    assert.equal((await replan(overThePass, { stops, rearM: 3000, leaderM: 6000 })).turnOff, undefined);
  }
});

test('a stop added behind every car, or away from their road, is driven back to', async () => {
  for (const [added, rearM] of [
    [carAt(overThePass, 4200), 5000],
    [sample.SOUTH_PORTAL, 500],
  ]) {
    const stops = [{ id: 'added', lat: added.lat, lon: added.lon }, summit];
    const route = await replan(overThePass, { stops, rearM, leaderM: 6000 });
    assert.ok(route.stopsM.added > 6200 - rearM);
  }
});

test('a stop that no road leads to is named, and the line covers the others', async () => {
  const peak = { id: 'peak', ...at(-4000, 9000) };
  for (const stops of [
    [millbeck, peak, highmere],
    [millbeck, highmere, peak],
  ]) {
    const first = await planTripRoute(roads, { from: home, stops });
    const later = await replan(overThePass, { stops, rearM: 500, leaderM: 2000 });
    for (const { unrouted, stopsM, legs } of [first, later]) {
      assert.deepEqual(unrouted, [{ stopId: 'peak', code: 'off_map' }]);
      assert.deepEqual(Object.keys(stopsM), [millbeck.id, highmere.id]);
      assert.deepEqual(
        legs.map(({ stopId }) => stopId),
        [millbeck.id, highmere.id],
      );
    }
  }
  const problemOf = async (from, stops) => (await planRoute({ roads }, { from, stops })).routeProblem;
  assert.equal((await problemOf(home, [peak])).stopId, 'peak');
  assert.deepEqual(Object.keys(await problemOf(peak, [home])), ['code', 'message']);
});

test('a trip avoids the same roads on every line', async () => {
  const wanted = { from: westhaven, stops: [eastwick] };
  const asked = [];
  const watched = { route: (points, options) => (asked.push(options), roads.route(points, options)) };
  const first = await planTripRoute(roads, wanted);
  const previous = { route: first, rearM: 100, leaderM: 900 };
  await planTripRoute(watched, { ...wanted, from: home, previous, avoid: ['tolls'], caller: 'leader' });
  assert.ok(asked.length > 1);
  for (const { avoid, caller } of asked) assert.deepEqual([avoid, caller], [['tolls'], 'leader']);
});

test('no later line goes back to a via point that the leader has passed or gone round', async () => {
  const stops = [{ ...millbeck, via: true }, { ...summit, via: true }, highmere];
  const first = await planTripRoute(roads, { from: home, stops });
  assert.deepEqual([Object.keys(first.stopsM), arrivalsOf(first)], [[highmere.id], [first.distanceM]]);
  assertNear(first.viasM[summit.id], overThePass.stopsM[summit.id], 100);

  const pastM = first.viasM[millbeck.id] + 20;
  const second = await replan(first, { stops, rearM: pastM - 1000, leaderM: pastM });
  assertNear(second.viasM[millbeck.id], 1180, 1);
  const third = await replan(second, { stops, rearM: 3000, leaderM: 4000 });
  const fourth = await replan(third, { stops, rearM: 500, leaderM: 2000 });
  assert.ok(fourth.viasM[millbeck.id] < 0 && fourth.viasM[summit.id] > 0);
  for (const route of [second, third, fourth]) assert.equal(repeatedM(route), 0);

  const from = carAt(viaTunnel, viaTunnel.distanceM - 1500);
  const goneRound = await replan(first, { stops, rearM: 1000, leaderM: 1200, from });
  assert.ok(nearestOnLine(lineOf(goneRound), summit).offM > 1000);
});
