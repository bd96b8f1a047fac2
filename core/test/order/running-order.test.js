import assert from 'node:assert/strict';
import { test } from 'node:test';
import { glanceAt, rearmostAlongM, runningOrder } from '../../src/order/rows.js';
import { restoreConvoy, saveConvoy } from '../../src/order/saved.js';
import { encodePositions } from '../../src/wire/position.js';
import { convoyOf, membersNamed, phoneOf } from '../support/convoy.js';
import { assertNear, at, fixAt, fixOn, lineThrough } from '../support/lines.js';

const three = (options) =>
  convoyOf({ me: { eastM: 1200 }, van: { eastM: 1500 }, camper: { eastM: 1000 } }, options).run(20);
const holds = (convoy, order) => () => assert.equal(convoy.order(), order, `at ${convoy.now} ms`);

test('check 4: the car at 5 km is first, and the one at 2 km is 3 km behind', () => {
  const convoy = convoyOf({ me: { eastM: 2000, kmh: 0 }, van: { eastM: 5000, kmh: 0 } }).run(1);
  const [first, second] = convoy.rows();
  assert.deepEqual([first.userId, first.place, first.gapM, second.place], ['van', 1, null, 2]);
  assertNear(second.gapM, 3000, 1);
  assert.equal(second.gapS, null);
});

test('cars at 130 km/h that report a second apart are compared at the same instant', () => {
  const convoy = convoyOf({ me: { eastM: 1000, kmh: 130 }, van: { eastM: 1030, kmh: 130, gps: false } }).run(
    1,
  );
  convoy.cars.van.gps = true;
  convoy.run(1).run(60, () => {
    holds(convoy, 'van me')();
    assertNear(convoy.row('me').gapM, 30, 2);
  });
});

test("the time gap uses the trailing car's speed over the last 60 s", () => {
  const convoy = convoyOf({ me: { eastM: 0, kmh: 108 }, van: { eastM: 9000 } }).run(90);
  convoy.cars.me.kmh = 36;
  const { gapM, gapS } = convoy.run(31).row('me');
  assertNear(gapM / gapS, 20, 0.1);
});

test('a pass shows within a few seconds on every phone, also of a parked car', () => {
  const convoy = three();
  convoy.cars.van.kmh = 0;
  convoy.run(14, holds(convoy, 'van me camper')).run(5);
  for (const name of ['me', 'van', 'camper']) assert.equal(convoy.order(name), 'me van camper');
});

test('GPS noise does not swap two cars that wait bumper to bumper', () => {
  const convoy = convoyOf({ me: { eastM: 1000, kmh: 0 }, van: { eastM: 1007, kmh: 0 } }).run(5);
  for (let second = 0; second < 120; second++) {
    convoy.cars.me.eastM = 1000 + 12 * Math.sin(second / 5);
    convoy.run(1, holds(convoy, 'van me'));
  }
});

test('a silent car is not passed for 30 s, and then keeps its row at its last estimate', () => {
  const convoy = convoyOf({ me: { eastM: 1000 }, van: { eastM: 1060 } }).run(11);
  convoy.cars.van.signal = false;
  convoy.cars.me.kmh = 90;
  convoy.run(29, holds(convoy, 'van me'));
  assert.equal(convoy.row('van').stale, false);
  const { alongRouteM, stale } = convoy.run(5).row('van');
  assert.equal(stale, true);
  assert.equal(convoy.run(20).order(), 'me van');
  assert.equal(convoy.row('van').alongRouteM, alongRouteM);
  assert.equal(convoy.row('van').gapApproximate, true);
});

test('cars keep their order and gaps through a tunnel', () => {
  const convoy = three({ tunnel: [2000, 5000] });
  convoy.run(220, () => {
    holds(convoy, 'van me camper')();
    assertNear(convoy.row('me').gapM, 300, 25);
  });
});

test('a phone that is cut off passes nobody, and shows the others as stale', () => {
  const convoy = three();
  convoy.cars.me.signal = false;
  convoy.run(45, holds(convoy, 'van me camper'));
  convoy.cars.me.phone.send({ type: 'disconnected' }, convoy.now);
  convoy.run(75, holds(convoy, 'van me camper'));
  assert.deepEqual(
    convoy.rows().map((row) => row.stale),
    [true, false, true],
  );
  assertNear(convoy.row('me').gapM, 300, 5);
});

test('the closed sheet gives my place and both gaps, and skips a car that is silent for 2 minutes', () => {
  const parked = (eastM) => ({ eastM, kmh: 0 });
  const convoy = convoyOf({
    me: parked(1000),
    van: parked(1400),
    bus: parked(2000),
    camper: parked(900),
  }).run(1);
  const glance = () => glanceAt(convoy.rows());
  const sides = () =>
    [glance().ahead, glance().behind].map(({ userId, gapM, approximate }) => [
      userId,
      Math.round(gapM),
      approximate,
    ]);
  assert.deepEqual(
    [glance().place, glance().count, ...sides()],
    [3, 4, ['van', 400, false], ['camper', 100, false]],
  );
  convoy.cars.van.signal = false;
  convoy.run(100);
  assert.deepEqual(sides()[0], ['van', 400, true]);
  convoy.run(25);
  assert.deepEqual([glance().place, sides()[0]], [3, ['bus', 1000, false]]);
});

test('the closed sheet names a car that it has no gap to, and says nobody only when there is nobody', () => {
  const convoy = convoyOf({
    me: { eastM: 1000, kmh: 0 },
    van: { eastM: 1400, kmh: 0 },
    late: { eastM: 0, gps: false },
  }).run(1);
  convoy.cars.van.signal = false;
  convoy.run(125);
  const { place, ahead, behind } = glanceAt(convoy.rows());
  assert.deepEqual(
    [place, ahead.userId, ahead.gapM, behind.userId, behind.gapM],
    [2, 'van', null, 'late', null],
  );

  const alone = glanceAt(
    convoyOf({ me: { eastM: 1000 } })
      .run(1)
      .rows(),
  );
  assert.deepEqual([alone.ahead, alone.behind], [null, null]);
});

test('a late joiner is listed last as waiting, then takes its place', () => {
  const convoy = convoyOf({
    me: { eastM: 1000 },
    late: { eastM: 3000, gps: false },
    van: { eastM: 500 },
  }).run(5);
  assert.deepEqual(
    convoy.rows().map(({ status, place }) => [status, place]),
    [
      ['onRoute', 1],
      ['onRoute', 2],
      ['waiting', null],
    ],
  );
  convoy.cars.late.gps = true;
  assert.equal(convoy.run(1).order(), 'late me van');
});

test('a car that detours goes after the others, and gets its place back on rejoining', () => {
  const convoy = three();
  convoy.cars.van.northKmh = 36;
  assert.equal(convoy.run(40).order(), 'me camper van');
  assert.deepEqual([convoy.row('van').status, convoy.row('van').gapM], ['offRoute', null]);
  convoy.cars.van.northKmh = -36;
  assert.equal(convoy.run(40).order(), 'van me camper');
  assertNear(convoy.row('me').gapM, 300, 10);
});

test('cars from three towns are listed by their ETA to the next stop', () => {
  const convoy = convoyOf({
    me: { eastM: 0 },
    van: { eastM: 0, northM: 9000 },
    camper: { eastM: 0, northM: -5000 },
  });
  convoy.cars.van.phone.send({ type: 'status', etaS: 1500 }, 0);
  convoy.cars.camper.phone.send({ type: 'status', etaS: 700 }, 0);
  const rows = convoy.run(3).rows();
  assert.deepEqual(
    rows.map(({ userId, etaS }) => [userId, etaS]),
    [
      ['me', null],
      ['camper', 700],
      ['van', 1500],
    ],
  );
});

test('a new line that reaches back to a car 10 km behind marks nobody off route, and keeps the gaps', () => {
  const convoy = convoyOf({ me: { eastM: 15_000 }, van: { eastM: 5000 } }).run(10);
  const rearM = rearmostAlongM(convoy.rows());
  assertNear(rearM, 5190, 15);
  const line = lineThrough([rearM - 200], [16_000], [16_000, 9000]);
  const isWhole = () => {
    assert.deepEqual(
      convoy.rows().map((row) => row.status),
      ['onRoute', 'onRoute'],
    );
    assertNear(convoy.row('van').gapM, 10_000, 10);
  };
  // The van hears of the new line ten seconds late, and meanwhile reports metres along the old one.
  convoy.cars.me.phone.send({ type: 'route', routeVersion: 2, line }, convoy.now);
  isWhole();
  convoy.run(10, isWhole);
  assertNear(convoy.rows('van')[1].gapM, 10_000, 10);
  convoy.cars.van.phone.send({ type: 'route', routeVersion: 2, line }, convoy.now);
  convoy.run(10, isWhole);
});

test('a route with an older version is ignored', () => {
  const convoy = three();
  convoy.tellAll({ type: 'route', routeVersion: 3, line: lineThrough([1000], [9000]) });
  const rows = convoy.rows();
  convoy.tellAll({ type: 'route', routeVersion: 2, line: lineThrough([0, 5000], [9000, 5000]) });
  assert.deepEqual(convoy.rows(), rows);
});

test('with no route there are places, but nothing for a new line to reach back to', () => {
  const rows = three({ line: null }).rows();
  assert.ok(rows.every(({ status, lat }) => status === 'onTrail' && lat > 0));
  assert.deepEqual([glanceAt(rows).place, rearmostAlongM(rows)], [2, null]);
});

test('a member who has not started is not waiting for GPS', () => {
  const convoy = three();
  const members = membersNamed(['me', 'van', 'camper', 'bus', 'truck']);
  members[3].state = 'joined';
  convoy.tellAll({ type: 'members', members });
  assert.deepEqual([convoy.row('truck').status, convoy.row('bus').status], ['waiting', 'notStarted']);
});

test('a paused car keeps its fuel and range, also across a restart, until it leaves', () => {
  const convoy = three();
  convoy.cars.van.phone.send({ type: 'status', fuelPct: 9, rangeKm: 60 }, convoy.now);
  const [me, van, camper] = membersNamed(['me', 'van', 'camper']);
  const pausing = { type: 'members', members: [me, { ...van, paused: true }, camper] };
  convoy.run(3).tellAll(pausing);
  convoy.tellAll(pausing);
  const fuel = () => [convoy.row('van').fuelPct, convoy.row('van').rangeKm];
  assert.deepEqual(fuel(), [9, 60]);
  convoy.restart('me', [pausing]);
  assert.deepEqual(fuel(), [9, 60]);
  convoy.tellAll({ type: 'members', members: [me, camper] });
  convoy.tellAll(pausing);
  assert.deepEqual(fuel(), [null, null]);
});

test('a member who pauses or leaves has no position any more, and a reused slot starts empty', () => {
  const convoy = three();
  const [me, van, camper] = membersNamed(['me', 'van', 'camper']);
  const members = [me, { ...van, paused: true }, { ...camper, state: 'left' }, { ...camper, userId: 'bus' }];
  convoy.tellAll({ type: 'members', members });
  const others = convoy.rows().slice(1);
  assert.deepEqual(
    others.map(({ userId, status, lat }) => [userId, status, lat]),
    [
      ['van', 'paused', null],
      ['bus', 'waiting', null],
    ],
  );
});

test('a restart on the return leg keeps the leg, the order and the ages, on a new monotonic clock', () => {
  const line = lineThrough([0], [10_000], [0]);
  const convoy = convoyOf({ me: { eastM: 3200, kmh: -72 }, van: { eastM: 2200, kmh: -72 } }, { line }).run(9);
  const saved = JSON.parse(JSON.stringify(saveConvoy(convoy.cars.me.phone.state, convoy.now, 500_000)));
  const phone = phoneOf('me', ['me', 'van'], line);
  phone.state = restoreConvoy(phone.state, saved, 10, 560_000);
  const message = phone.send(
    { type: 'fix', fix: fixOn(line, 17_000, { ts: 70_000, speedKmh: 0, headingDeg: null }) },
    10,
  );
  assert.equal(message.alongRouteM, 17_000);
  const [van] = runningOrder(phone.state, 10);
  assert.deepEqual([van.userId, van.stale, Math.round(van.ageS)], ['van', true, 60]);
});

test("setting the server's clock back has no effect beyond a few seconds", () => {
  for (const stepMs of [5000, 60_000, 3_600_000]) {
    for (const line of [undefined, null]) {
      const convoy = three({ line }).run(40);
      convoy.serverAheadMs -= stepMs;
      convoy.run(4, holds(convoy, 'van me camper'));
      convoy.run(100, () => {
        holds(convoy, 'van me camper')();
        assert.ok(convoy.rows().every((row) => !row.silent));
        assertNear(convoy.row('me').gapM, 300, 5);
      });
      assert.deepEqual(convoy.alerts, []);
    }
  }
});

test('a reconnection to a node whose clock is behind makes no car look silent', () => {
  const convoy = three();
  convoy.cars.me.signal = false;
  convoy.run(20).serverAheadMs -= 15_000;
  convoy.cars.me.signal = true;
  convoy.cars.me.phone.send({ type: 'connected' }, convoy.now);
  convoy.run(4).run(40, () => assertNear(convoy.row('me').gapM, 300, 5));
});

test("a car stays live, or soon is again, when the server's clock is set forwards or back", () => {
  for (const stepMs of [3_600_000, -3_600_000, -20_000]) {
    const phone = phoneOf('me', ['me', 'van']);
    for (let now = 0; now <= 120_000; now += 2000) {
      const ts = 1e12 + now + (now > 40_000 ? stepMs : 0);
      const position = {
        ...fixAt(at(now / 100), { ts, speedKmh: 36 }),
        slot: 1,
        routeVersion: 1,
        alongRouteM: now / 100,
      };
      phone.send({ type: 'batch', payload: encodePositions([position], ts) }, now);
    }
    const [van] = runningOrder(phone.state, 120_000);
    assertNear(van.ageS, 0, 0.5);
    assertNear(van.alongRouteM, 1200, 3);
  }
});
