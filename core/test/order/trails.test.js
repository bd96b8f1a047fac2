import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { alertText } from '../../src/order/alert-text.js';
import { glanceAt } from '../../src/order/rows.js';
import { saveConvoy } from '../../src/order/saved.js';
import { trailAhead } from '../../src/order/trails.js';
import { nearestOnLine } from '../../src/route/line.js';
import { convoyOf } from '../support/convoy.js';
import { assertNear, lineThrough } from '../support/lines.js';

const drawn = (count, cornerAt) => lineThrough(...Array.from({ length: count }, (_, i) => cornerAt(i)));
const WINDING = drawn(2000, (i) => [50 * i, 400 * Math.sin(i / 8)]);
const CIRCUIT = drawn(60 * 12, (i) => [
  400 * Math.cos((i * Math.PI) / 30),
  400 * Math.sin((i * Math.PI) / 30),
]);
const [LEFT, RIGHT] = [1, -1].map((side) => lineThrough([0], [3000], [9000, side * 6000]));

const on = (road, starts) =>
  Object.fromEntries(Object.entries(starts).map(([name, alongM]) => [name, { road, alongM }]));
const noLine = (cars, options) => convoyOf(cars, { line: null, ...options });
const THREE = { me: 400, van: 700, camper: 200 };
const statuses = (convoy) => convoy.rows().map((row) => `${row.userId} ${row.status}`);
const told = (convoy) => convoy.alerts.map((alert) => alertText(alert, (userId) => userId));

/** Every phone shows this order, with the true gaps by road. */
function assertShows(convoy, order, withinM = 12) {
  for (const name of Object.keys(convoy.cars)) {
    assert.equal(convoy.order(name), order, `on ${name}'s phone at ${convoy.now} ms`);
    convoy.rows(name).forEach((row, i, rows) => {
      if (rows[i - 1]?.status !== row.status) return;
      assert.equal(row.gapStraight, false);
      assertNear(row.gapM, convoy.cars[rows[i - 1].userId].alongM - convoy.cars[row.userId].alongM, withinM);
    });
  }
}

test('until two trails meet the gap is a straight line, marked as one, and then it is by road', () => {
  const convoy = noLine(on(lineThrough([0], [600], [600, 9000]), { me: 0, van: 1400 })).run(5);
  const { gapM, gapS, gapStraight, fromMeStraight } = convoy.rows()[1];
  assert.deepEqual(
    [gapS, gapStraight, fromMeStraight || convoy.row('van').fromMeStraight],
    [null, true, true],
  );
  assertNear(gapM, Math.hypot(500, 900), 10);
  assertShows(convoy.run(75), 'van me');
  assertNear(glanceAt(convoy.rows()).ahead.gapS, 70, 1);
});

test('cars that point along one road have their order before their trails meet', () => {
  assert.equal(noLine(on(LEFT, THREE)).run(2).order(), 'van me camper');
});

test('parked cars that nothing tells apart are in the order they joined, on every phone', () => {
  const convoy = noLine({
    me: { eastM: 0, kmh: 0 },
    van: { eastM: 60, kmh: 0 },
    camper: { eastM: 120, kmh: 0 },
  });
  convoy.run(15);
  for (const name of Object.keys(convoy.cars)) assert.equal(convoy.order(name), 'me van camper', name);
});

test('a car that starts late and far away is last on every phone, though it joined first', () => {
  const convoy = noLine({ me: { eastM: 0, northM: 20_000, kmh: 0 }, ...on(LEFT, { van: 700, camper: 500 }) });
  Object.assign(convoy.cars.me, { gps: false, signal: false });
  convoy.run(60).cars.me.gps = true;
  convoy.run(1).cars.me.signal = true;
  convoy.run(15);
  for (const name of Object.keys(convoy.cars)) assert.equal(convoy.order(name), 'van camper me', name);
});

test('a pass shows, also of a parked car, and for a client that sends no odometer', () => {
  const convoy = noLine(on(WINDING, THREE));
  convoy.cars.camper.overrides = { odometerM: undefined };
  convoy.run(40).cars.camper.kmh = 108;
  assertShows(convoy.run(30), 'van camper me');
  convoy.cars.van.kmh = 0;
  assertShows(convoy.run(30), 'camper me van');
});

test("at a fork the leader's branch is the convoy's, and cars that take the other keep their own gap", () => {
  const convoy = noLine({
    ...on(LEFT, { me: 2000, truck: 1100 }),
    ...on(RIGHT, { van: 1700, camper: 1400 }),
  });
  convoy.run(78, () => assert.ok(convoy.rows().every((row) => row.status === 'onTrail')));
  assert.deepEqual(statuses(convoy.run(40)), [
    'me onTrail',
    'truck onTrail',
    'van offTrail',
    'camper offTrail',
  ]);
  assertShows(convoy.run(30), 'me truck van camper');
  assert.match(
    told(convoy).join(' '),
    /^van has left the route, 1.1 km away. camper has left the route, 1.8 km away.$/,
  );
});

test('a leader who is third: the cars ahead have left only once the leader has taken the other branch', () => {
  const cars = { ...on(LEFT, { me: 1000, camper: 700 }), ...on(RIGHT, { van: 2000, bus: 1700 }) };
  const convoy = noLine(cars);
  assertShows(convoy.run(95), 'van bus me camper');
  assertShows(convoy.run(45), 'me camper van bus');
  assert.deepEqual(statuses(convoy).slice(2), ['van offTrail', 'bus offTrail']);
});

test('a leader who pulls into a car park puts nobody off the trail', () => {
  const convoy = noLine({
    ...on(lineThrough([0], [2000], [2000, 200]), { me: 1000 }),
    ...on(LEFT, { van: 1500 }),
  });
  convoy.run(60).cars.me.kmh = 0;
  assert.deepEqual(statuses(convoy.run(60)), ['van onTrail', 'me onTrail']);
});

test('a car that takes a short cut leaves the trail, and comes back ahead', () => {
  const round = lineThrough([0], [2000], [2000, 1000], [3000, 1000], [3000], [20_000]);
  const convoy = noLine({
    ...on(round, { me: 1500, van: 1300 }),
    ...on(lineThrough([0], [20_000]), { bus: 1000 }),
  });
  assert.equal(convoy.run(80).row('bus').status, 'offTrail');
  convoy.run(140);
  assert.deepEqual(statuses(convoy), ['bus onTrail', 'me onTrail', 'van onTrail']);
  assertNear(convoy.row('me').gapM, 1500, 15);
});

test('a U-turn that everyone follows changes nothing, though the cars meet head on', () => {
  const convoy = noLine(
    on(lineThrough([0], [3000], [3000, 5], [-3000, 5]), { me: 1000, van: 1900, camper: 400 }),
  );
  convoy.run(50).run(170, () => assertShows(convoy, 'van me camper', 35));
  assertShows(convoy, 'van me camper');
});

test('when every car turns round where it is, the last becomes the first', () => {
  const convoy = noLine({ me: { eastM: 400 }, van: { eastM: 700 }, camper: { eastM: 200 } }).run(60);
  for (const car of Object.values(convoy.cars)) Object.assign(car, { kmh: -72, northM: 5 });
  assert.equal(convoy.run(35).order(), 'camper me van');
  assertNear(convoy.row('van').gapM, 300, 15);
  assert.deepEqual(told(convoy.run(60)), []);
});

test('a car that drives back to a stopped one is with it again', () => {
  const back = lineThrough([0], [3000], [3000, 8], [1200, 8], [1200], [9000]);
  const convoy = noLine({ ...on(LEFT, { me: 200 }), ...on(back, { van: 500 }) });
  convoy.run(70).cars.me.kmh = 0;
  convoy.run(160).cars.van.kmh = 15;
  convoy.run(20).cars.van.kmh = 0;
  assert.ok(convoy.run(5).rows()[1].gapM < 50);
});

test('laps of one circuit keep the order, and a late joiner is placed the short way round', () => {
  const convoy = noLine(on(CIRCUIT, { ...THREE, late: 1000 }));
  convoy.cars.late.gps = false;
  convoy.run(300).cars.late.gps = true;
  convoy.run(70).run(400, () => assertShows(convoy, 'late van me camper'));
});

test('a visit to the pits costs no lap', () => {
  const onLap = (i, radiusM) => [
    radiusM * Math.cos((i * Math.PI) / 30),
    radiusM * Math.sin((i * Math.PI) / 30),
  ];
  const byThePits = drawn(600, (i) => onLap(i, i > 150 && i < 160 ? 330 : 400));
  for (const name of ['me', 'van']) {
    const convoy = noLine({
      ...on(CIRCUIT, { me: 400, van: 1000 }),
      ...on(byThePits, { [name]: name === 'me' ? 400 : 1000 }),
    });
    convoy.run(40).run(400, () => assert.equal(convoy.order(), 'van me'));
    assertNear(convoy.row('me').gapM, 600, 60);
  }
});

test('a late joiner takes its place between two cars, on its own phone too', () => {
  const convoy = noLine(on(WINDING, { ...THREE, late: 550 }));
  Object.assign(convoy.cars.late, { gps: false, signal: false });
  Object.assign(convoy.run(100).cars.late, { gps: true, signal: true });
  assertShows(convoy.run(25), 'van late me camper');
});

test('an app restart keeps the order and the gaps, though it keeps no trail', () => {
  const convoy = noLine(on(WINDING, { me: 1400, van: 3000, camper: 200 })).run(100);
  convoy.restart('me');
  assert.deepEqual(convoy.cars.me.phone.state.trails, {});
  convoy.run(3).run(100, () => assertShows(convoy, 'van me camper', 20));
});

test("an hour's dead zone keeps the order, and a pass made in it shows at once", () => {
  const convoy = noLine(on(WINDING, { me: 1400, van: 2000, camper: 200 })).run(100);
  for (const car of Object.values(convoy.cars)) car.signal = false;
  convoy.cars.camper.kmh = 75;
  convoy.run(3600, () => assert.equal(convoy.order(), 'van me camper'));
  for (const car of Object.values(convoy.cars)) Object.assign(car, { signal: true, kmh: 72 });
  assert.equal(convoy.run(8).order(), 'camper van me');
  assertShows(convoy.run(100), 'camper van me');
  assert.deepEqual(told(convoy), []);
});

test('a winding tunnel, in which no distance is counted, changes no place', () => {
  const convoy = noLine(on(WINDING, THREE), { tunnel: [2000, 5000] });
  convoy.run(20).run(260, () => assert.equal(convoy.order(), 'van me camper'));
  assertShows(convoy, 'van me camper');
});

test('cars that set off together from a car park take the order in which they leave it', () => {
  const fromBay = (eastM, northM) => ({
    road: lineThrough([eastM, northM], [60], [9000]),
    alongM: 0,
    kmh: 0,
  });
  const convoy = noLine({
    me: fromBay(20, 10),
    van: fromBay(0, -30),
    bus: fromBay(40, 25),
    camper: fromBay(-20, 0),
  });
  convoy.run(30);
  for (const name of ['bus', 'camper', 'me', 'van']) convoy.run(10).cars[name].kmh = 36;
  convoy.run(20);
  for (const name of Object.keys(convoy.cars)) assert.equal(convoy.order(name), 'bus camper me van');
  assert.ok(convoy.rows().every((row) => row.status === 'onTrail' && !row.gapStraight));
  assertNear(convoy.row('camper').gapM, 148, 10);
});

test('a car that never leaves the car park is told', () => {
  const convoy = noLine({ me: { eastM: 10, kmh: 0 }, van: { eastM: 0, northM: 90, kmh: 0 } }).run(20);
  convoy.cars.me.kmh = 50;
  assert.match(told(convoy.run(200)).join(' '), /^van has stopped, [\d.]+ km away\.$/);
});

test('places and gaps hold when a line comes and when it goes, even if the trails have not met', () => {
  const convoy = noLine(on(WINDING, { me: 4000, van: 9000, camper: 3700 })).run(30);
  convoy.tellAll({ type: 'route', routeVersion: 2, line: WINDING });
  convoy.run(10, () => assertShows(convoy, 'van me camper'));
  convoy.tellAll({ type: 'route', routeVersion: 3, line: null });
  assertShows(convoy, 'van me camper');
  convoy.run(60, () => assertShows(convoy, 'van me camper'));
});

test('cars that are off a line together come after the others, with an order and gaps of their own', () => {
  const cars = { ...on(RIGHT, { me: 2000, van: 2300 }), ...on(LEFT, { bus: 1500 }) };
  const convoy = convoyOf(cars, { line: LEFT }).run(90);
  assert.deepEqual(statuses(convoy), ['bus onRoute', 'van offRoute', 'me offRoute']);
  assertShows(convoy, 'bus van me');
  assertNear(glanceAt(convoy.rows()).ahead.gapM, 300, 5);
  convoy.cars.me.kmh = 108;
  assertShows(convoy.run(40), 'bus me van');
});

test("the trail ahead runs from me along the leader's branch, and on to the first car", () => {
  const cars = { ...on(LEFT, { me: 1000, boss: 2400, van: 2900 }), ...on(RIGHT, { bus: 1900 }) };
  const convoy = noLine(cars, { leader: 'boss' }).run(91);
  const points = trailAhead(convoy.cars.me.phone.state).flat();
  const places = points.map((point) => nearestOnLine(LEFT, point));
  assert.ok(places.every(({ offM }) => offM < 2));
  assertNear(places[0].alongM, convoy.cars.me.alongM, 60);
  assertNear(places.at(-1).alongM, convoy.cars.van.alongM, 60);
  assert.deepEqual(trailAhead(convoy.cars.van.phone.state), []);
  assert.ok(trailAhead(convoy.cars.bus.phone.state).length > 0);
});

test('where the first car has only just joined, the trail ahead is that of the cars between us', () => {
  const convoy = noLine(on(WINDING, { me: 400, van: 900, bus: 1400 }), { leader: 'me' });
  convoy.cars.bus.gps = false;
  convoy.run(40).cars.bus.gps = true;
  convoy.run(10);
  const [toVan] = trailAhead(convoy.cars.me.phone.state);
  assertNear(nearestOnLine(WINDING, toVan[0]).alongM, convoy.cars.me.alongM, 60);
  assertNear(nearestOnLine(WINDING, toVan.at(-1)).alongM, convoy.cars.van.alongM, 60);
});

test('a trail goes when its car stops sharing, and what is saved holds one place a car', () => {
  const convoy = noLine(on(WINDING, THREE)).run(100);
  const { phone } = convoy.cars.me;
  const saved = JSON.stringify(saveConvoy(phone.state, convoy.now, 0, convoy.watch));
  assert.equal(saved.match(/"(lat|x)"/g).length, 3);
  const members = phone.state.members.map((member) => ({
    ...member,
    state: 'active',
    paused: member.slot === 1,
  }));
  convoy.tellAll({ type: 'members', members });
  assert.deepEqual(Object.keys(phone.state.trails).sort(), ['camper', 'me']);
  assert.doesNotMatch(JSON.stringify(phone.state.meetings), /van/);
});

test('on any road, cars at any pace end up in their true order', () => {
  const turns = fc.array(fc.integer({ min: -70, max: 70 }), { minLength: 60, maxLength: 60 });
  const paces = fc.array(fc.integer({ min: 40, max: 90 }), { minLength: 3, maxLength: 3 });
  const check = (turnsDeg, kmh) => {
    const corner = [0, 0];
    let headingRad = 0;
    const road = drawn(60, (i) => {
      headingRad += (turnsDeg[i] * Math.PI) / 180;
      return [(corner[0] += 120 * Math.cos(headingRad)), (corner[1] += 120 * Math.sin(headingRad))];
    });
    const convoy = noLine(on(road, THREE)).run(30);
    Object.values(convoy.cars).forEach((car, i) => Object.assign(car, { kmh: kmh[i] }));
    const rows = convoy.run(120).rows();
    for (const [i, row] of rows.slice(1).entries()) {
      const trueM = convoy.cars[rows[i].userId].alongM - convoy.cars[row.userId].alongM;
      assertNear(row.gapM, trueM, 25 + 0.03 * Math.abs(trueM));
    }
  };
  fc.assert(fc.property(turns, paces, check), { seed: 15, numRuns: 25 });
});
