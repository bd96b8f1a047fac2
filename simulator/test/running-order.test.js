import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatGap } from '@convoy/core/units/format';
import { OFF_MAP } from '../../backend/test/support/straight-roads.js';
import {
  assertNear,
  bannersOf,
  carsOn,
  driveThrough,
  east,
  guideOf,
  namesInOrder,
  rowOf,
  setOff,
  socketOf,
  START,
  startFleet,
  stateOf,
  stopAt,
} from './support/fleet.js';
import { until } from './support/until.js';

const statusesOn = (viewer) => carsOn(viewer).order.map((id) => carsOn(viewer).rows[id].status);
const allOnRoute = (crew) => crew.every((car) => statusesOn(car).every((status) => status === 'onRoute'));
const markersOn = (viewer) => Object.values(carsOn(viewer).rows).filter((row) => row.lat != null).length;

function assertOrder(crew, names) {
  for (const car of crew) assert.deepEqual(namesInOrder(car), names, `on ${car.name}'s phone`);
}

test('check 3: after joining by code, both see two markers within 5 s', async (t) => {
  const fleet = await startFleet(t);
  const [leader] = await fleet.startTrip([100]);
  const member = await fleet.addCar('Camper');
  const typed = leader.trip().inviteCode.toLowerCase().replace(/^.../, ' $&-');

  assert.deepEqual(await member.convoy.trips.preview(typed), { name: 'Sunday run', leaderName: 'Red van' });
  await member.join(typed);
  member.park(START);

  await fleet.runUntil(() => markersOn(leader) === 2 && markersOn(member) === 2, 5);
  assert.deepEqual(bannersOf(leader, 'member'), ['Camper joined']);
});

test('check 4: the car at 5 km is first, and the one at 2 km is 3.0 km behind', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([2000, 5000]);

  assertOrder(crew, ['Camper', 'Red van']);
  for (const viewer of crew) {
    assert.equal(formatGap(rowOf(viewer, crew[0]).gapM, 'km'), '3.0 km');
    assert.equal(rowOf(viewer, crew[0]).gapS, null);
  }
});

test('check 5: a new destination shows its banner and ETA on every phone within 5 s', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([600, 400, 200]);
  setOff(crew, [600, 400, 200]);
  await fleet.run(5);
  for (const car of crew) assertNear(guideOf(car).destinationEtaS, 1770, 60);

  await crew[0].convoy.live.changeDestination(stopAt('Castle', 6600));

  await fleet.runUntil(() => crew.every((car) => Math.abs(guideOf(car).destinationEtaS - 365) < 40), 5);
  for (const car of crew) {
    assert.equal(stateOf(car).banner.text, 'Destination changed to Castle');
    assert.deepEqual(bannersOf(car, 'destination'), ['Destination changed to Castle']);
    assert.ok(car.device.seen.spoken.includes('Destination changed to Castle'));
  }
});

test('check 8: a range of 60 km reaches every member', async (t) => {
  const fleet = await startFleet(t);
  const carOptions = [{}, { vehicle: { seedConsumption: 10, level: 6 } }];
  const crew = await fleet.startTrip([600, 400, 200], { carOptions });

  for (const viewer of crew) {
    assertNear(rowOf(viewer, crew[1]).rangeKm, 60, 0.5);
    assertNear(rowOf(viewer, crew[1]).fuelPct, 12, 0.5);
    assertNear(rowOf(viewer, crew[2]).rangeKm, 625, 1);
  }
});

test('a destination change with the last car 10 km back marks nobody off route', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([12_000, 11_500, 2000]);
  setOff(crew, [12_000, 11_500, 2000]);
  await fleet.run(5);

  await crew[0].convoy.live.changeDestination(stopAt('Castle', 20_000, 9000));

  for (let second = 0; second < 8; second++) {
    await fleet.run(1);
    assert.ok(allOnRoute(crew), `at ${second} s`);
    assertOrder(crew, ['Red van', 'Camper', 'Blue coupé']);
    assertNear(rowOf(crew[0], crew[2]).gapM, 9500, 25);
  }
  assert.equal(crew[2].trip().routeVersion, 2);
});

test('the leader can be third in line, and still change the destination for those ahead', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([500, 1500, 1000]);
  setOff(crew, [500, 1500, 1000]);
  await fleet.run(62);
  const { place, count, ahead, behind } = carsOn(crew[0]).glance;
  assert.deepEqual([place, count, ahead.userId, behind], [3, 3, crew[2].userId, null]);
  assertNear(ahead.gapM, 500, 15);
  assertNear(ahead.gapS, 30, 1);

  await crew[0].convoy.live.changeDestination(stopAt('Castle', 9000));
  await fleet.run(4);

  assertOrder(crew, ['Camper', 'Blue coupé', 'Red van']);
  assert.ok(allOnRoute(crew));
});

test('a late joiner waits for GPS, then takes its place, with the current route', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([3000, 1000]);
  await crew[0].convoy.live.changeDestination(stopAt('Castle', 9000));
  const late = await fleet.addCar('Blue coupé');

  await late.join(crew[0].trip().inviteCode);
  await fleet.run(1);
  assert.deepEqual(statusesOn(crew[0]), ['onRoute', 'onRoute', 'waiting']);
  assert.equal(markersOn(late), 2);

  await driveThrough(late, east(2000), east(9000));
  await fleet.run(4);
  assertOrder([...crew, late], ['Red van', 'Blue coupé', 'Camper']);
  assert.deepEqual([late.trip().routeVersion, bannersOf(late, 'destination')], [2, []]);
});

test('an app restart on the return leg keeps the car on that leg, even parked', async (t) => {
  const fleet = await startFleet(t);
  const stops = [stopAt('Viewpoint', 10_000), { label: 'Home', ...START }];
  const crew = await fleet.startTrip([null, null], { stops });
  setOff(crew, [16_000, 16_800]);
  crew[1].followRoute({ atM: 16_800, speedKmh: 60, haltAtM: 17_000 });
  await fleet.run(30);
  crew[1].park(east(3000));
  await fleet.run(10);

  await crew[1].relaunch();
  await fleet.run(12);

  for (const viewer of crew) assertNear(rowOf(viewer, crew[1]).alongRouteM, 17_000, 15);
  assertOrder(crew, ['Camper', 'Red van']);
});

test('a car that detours goes last as off route, and gets its place back on rejoining', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([1000, 2500, 500]);
  setOff(crew, [1000, 2500, 500]);
  await driveThrough(crew[1], east(2500), east(3100, 500), east(3700), east(30_000));

  await fleet.runUntil(() => rowOf(crew[0], crew[1]).status === 'offRoute');
  assertOrder(crew, ['Red van', 'Blue coupé', 'Camper']);
  assert.ok(rowOf(crew[0], crew[1]).etaS > 0);
  assert.deepEqual(
    crew.map((car) => guideOf(car).mode),
    ['onLine', 'ownRoute', 'onLine'],
  );

  await fleet.runUntil(() => allOnRoute(crew) && guideOf(crew[1]).mode === 'onLine', 90);
  assertOrder(crew, ['Camper', 'Red van', 'Blue coupé']);
  assert.equal(crew[0].trip().routeVersion, 1);
});

test('a convoy that is diverted as a whole gets a new line unasked, and no banner', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([900, 700, 500]);
  for (const [index, car] of crew.entries()) {
    await driveThrough(car, east(900 - 200 * index), east(1000), east(1000, 6000));
  }

  await fleet.runUntil(() => stateOf(crew[0]).canRerouteAll);
  assert.equal(stateOf(crew[1]).canRerouteAll, false);
  await fleet.runUntil(() => crew.every((car) => statusesOn(car).every((status) => status === 'offRoute')));
  await fleet.run(50);
  assert.equal(crew[0].trip().routeVersion, 1);
  await fleet.run(12);
  await until(() => crew.every((car) => car.trip().routeVersion === 2));
  await fleet.run(3);

  assert.ok(allOnRoute(crew));
  assertOrder(crew, ['Red van', 'Camper', 'Blue coupé']);
  for (const car of crew) assert.deepEqual(bannersOf(car, 'destination'), []);
});

test('a leader off the line can route everyone from there, through the stops not yet reached', async (t) => {
  const fleet = await startFleet(t);
  const stops = [stopAt('Café', 500), stopAt('Dam', 8000), stopAt('Lake', 12_000)];
  const crew = await fleet.startTrip([500, 200], { stops });
  await driveThrough(crew[0], east(500), east(900), east(900, 3000));
  await fleet.runUntil(() => rowOf(crew[1], crew[0]).status === 'offRoute');

  await crew[0].convoy.live.rerouteAll();
  await driveThrough(crew[0], rowOf(crew[0], crew[0]), stops[1]);
  await fleet.run(3);

  assert.ok(allOnRoute(crew));
  assert.equal(stateOf(crew[0]).canRerouteAll, false);
  assert.deepEqual(
    crew.map((car) => guideOf(car).nextStopId),
    [1, 0].map((i) => crew[1].trip().stops[i].id),
  );
  assert.deepEqual(bannersOf(crew[1], 'destination'), []);
});

test('three cars from three towns show their ETAs, raise no alert, and fall in line', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([null, null, null], { stops: [stopAt('Lake', 5000)] });
  setOff([crew[0]], [0]);
  await driveThrough(crew[1], east(2000, 1200), east(2000), east(5000));
  await driveThrough(crew[2], east(1000, -1500), east(1000), east(5000));

  await fleet.runUntil(() => crew.slice(1).every((car) => rowOf(crew[0], car).etaS > 0), 15);
  assert.deepEqual(statusesOn(crew[0]), ['onRoute', 'offRoute', 'offRoute']);
  assert.ok(rowOf(crew[0], crew[1]).etaS < rowOf(crew[0], crew[2]).etaS);

  await fleet.run(100);
  assertOrder(crew, ['Camper', 'Red van', 'Blue coupé']);
  for (const car of crew) assert.deepEqual(bannersOf(car, 'alert'), []);
});

test('`route` messages that arrive late or twice change nothing', async (t) => {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([600, 400]);
  await leader.convoy.live.changeDestination(stopAt('Castle', 9000));
  await leader.convoy.live.changeDestination(stopAt('Harbour', 15_000));
  await fleet.run(2);
  const routes = fleet.relayed.filter(({ name, to }) => name === 'route' && to === member.userId);
  const { trip, line } = stateOf(member);

  const toMember = fleet.server.app.relay.io.sockets.sockets.get(socketOf(member).id);
  for (const { message } of routes.reverse()) toMember.emit('route', message);
  await fleet.run(2);

  assert.equal(routes.length, 2);
  assert.ok(stateOf(member).trip === trip && stateOf(member).line === line);
  assert.equal(trip.stops[0].label, 'Harbour');
  assert.equal(bannersOf(member, 'destination').length, 2);
});

test('a server restart mid-trip keeps the route, the order and the gaps, and alarms nobody', async (t) => {
  const fleet = await startFleet(t, { onDisk: true });
  const crew = await fleet.startTrip([900, 1300, 500]);
  setOff(crew, [900, 1300, 500]);
  await fleet.run(10);
  const { line } = stateOf(crew[1]);

  await fleet.restartServer(() => fleet.run(40));
  await fleet.runUntil(() => crew.every((car) => stateOf(car).connection === 'online'), 12);
  await fleet.run(30);

  assertOrder(crew, ['Camper', 'Red van', 'Blue coupé']);
  assert.equal(stateOf(crew[1]).line, line);
  for (const car of crew) {
    assertNear(rowOf(car, crew[2]).gapM, 400, 15);
    assert.deepEqual(bannersOf(car, 'alert'), []);
  }
});

test('phones whose clocks are hours apart agree on order, gaps and freshness', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([null, null]);
  crew[1].device.clock.setOffset(-5 * 3_600_000);
  setOff(crew, [500, 900]);
  await fleet.run(10);

  for (const viewer of crew) {
    assertNear(rowOf(viewer, crew[0]).gapM, 400, 15);
    assert.ok(crew.every((car) => rowOf(viewer, car).ageS <= 3));
  }
});

test('a position changes only its own row, and nothing changes in the background', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([900, 600, 300]);
  setOff(crew, [900, 600, 300]);
  await fleet.run(6);
  crew.forEach((car) => car.halt());
  await fleet.run(4);
  const before = carsOn(crew[0]);

  await crew[2].device.location.feed({ ...east(465), speedKmh: 60, headingDeg: 90 });
  await fleet.settle();
  await fleet.clock.advance(500);
  await fleet.settle();
  const after = carsOn(crew[0]);
  assert.equal(after.order, before.order);
  assert.deepEqual(
    crew.map(({ userId }) => after.rows[userId] === before.rows[userId]),
    [true, true, false],
  );

  await crew[0].device.appState.setActive(false);
  setOff(crew, [1070, 770, 470]);
  await fleet.run(10);
  assert.equal(carsOn(crew[0]), after);
  await crew[0].device.appState.setActive(true);
  assertNear(rowOf(crew[0], crew[1]).alongRouteM, 937, 20);
});

test('positions that a dip in the signal held up keep their true age, so the order and the gap hold', async (t) => {
  const fleet = await startFleet(t);
  const [rear, front] = await fleet.startTrip([100, 130]);
  rear.followRoute({ atM: 100, speedKmh: 130 });
  front.followRoute({ atM: 130, speedKmh: 130 });
  await fleet.run(30);
  const { gapM } = rowOf(rear, rear);

  for (const seconds of [1, 2, 3, 4, 5, 6, 7]) {
    await fleet.stall(front, seconds);
    for (let after = 0; after < 12; after++) {
      await fleet.run(1);
      assert.deepEqual(carsOn(rear).order, [front.userId, rear.userId]);
      assertNear(rowOf(rear, rear).gapM, gapM, 10);
    }
  }
});

test('with no route every phone has the order and gaps, and saves no trail', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([null, null, null], { stops: [{ label: 'Ice', ...OFF_MAP }] });
  const startsM = [300, 700, 0];
  await Promise.all(crew.map((car, i) => driveThrough(car, east(startsM[i]), east(900), east(900, 9000))));
  await fleet.run(70);
  for (const viewer of crew) {
    assert.deepEqual(namesInOrder(viewer), ['Camper', 'Red van', 'Blue coupé']);
    assertNear(rowOf(viewer, crew[0]).gapM, 400, 20);
    assertNear(rowOf(viewer, crew[2]).gapM, 300, 20);
    const [, saved] = [...viewer.device.disk.prefs].find(([key]) => key.startsWith('trip-cars'));
    assert.equal(saved.match(/"lat"/g).length, crew.length);
  }
});
