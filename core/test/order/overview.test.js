import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drivingTogether, endsOf } from '../../src/order/overview.js';
import { convoyOf } from '../support/convoy.js';
import { assertNear } from '../support/lines.js';

const TIMES = [
  [0, 0],
  [10_000, 500],
];
const CARS = {
  me: { eastM: 3000 },
  bus: { eastM: 3900 },
  van: { eastM: 3400 },
  truck: { eastM: 2600 },
  camper: { eastM: 1800 },
};

test('the ends of the convoy are measured from me, with a line or without', () => {
  for (const line of [undefined, null]) {
    const convoy = convoyOf(CARS, { line }).run(70);
    const { first, last } = endsOf(convoy.rows());
    assert.deepEqual(
      [first.userId, first.straight, last.userId, last.straight],
      ['bus', false, 'camper', false],
    );
    assertNear(first.gapM, 900, 5);
    assertNear(last.gapM, 1200, 5);
    assertNear(last.gapS, 60, 1);
    assert.equal(endsOf(convoy.rows('bus')).first, null);
    assert.equal(endsOf(convoy.rows('camper')).last, null);
  }
  assert.deepEqual(endsOf([]), { first: null, last: null });
});

test("the last car's time to my next stop goes by way of its own", () => {
  const convoy = convoyOf(CARS);
  convoy.cars.camper.phone.send({ type: 'status', etaS: 40 }, 0);
  const route = { stopsM: { cafe: 2500, lake: 8500 }, times: TIMES };
  const etaTo = (stopId) => endsOf(convoy.rows(), { route, stopId }).last.etaS;
  convoy.run(1);
  assertNear(etaTo('cafe'), 40, 1);
  assertNear(etaTo('lake'), 340, 1);
  convoy.cars.camper.signal = false;
  convoy.run(40);
  assert.equal(etaTo('lake'), null);
});

test('the last car is not said to reach my next stop before me, nor at all while it is marked as stopped', () => {
  const convoy = convoyOf(CARS);
  convoy.cars.camper.phone.send({ type: 'status', etaS: 40 }, 0);
  convoy.cars.me.phone.send({ type: 'status', etaS: 300 }, 0);
  const etaOf = (rows) =>
    endsOf(rows, { route: { stopsM: { lake: 8500 }, times: TIMES }, stopId: 'lake' }).last.etaS;
  const rows = convoy.run(1).rows();
  assertNear(etaOf(rows), 360, 1);
  assert.equal(etaOf(rows.map((row) => ({ ...row, trouble: row.isMe ? null : 'stopped' }))), null);
});

test('a stop that the last car has reached from just short of it is not counted again', () => {
  const convoy = convoyOf(CARS);
  convoy.cars.camper.phone.send({ type: 'status', etaS: 340 }, 0);
  const rows = convoy.run(1).rows();
  const route = { stopsM: { cafe: rows.at(-1).alongRouteM + 50, lake: 8500 }, times: TIMES };
  const arrivals = [{ stopId: 'cafe', userId: 'camper' }];
  assertNear(endsOf(rows, { route, arrivals, stopId: 'lake' }).last.etaS, 340, 1);
  assert.equal(endsOf(rows, { route, arrivals, stopId: 'cafe' }).last.etaS, 0);
  assert.equal(endsOf(rows, { arrivals, stopId: 'cafe' }).last.etaS, 0, 'with no line');
});

test('the last car has no time while it signals a breakdown', () => {
  const convoy = convoyOf(CARS);
  convoy.cars.camper.phone.send({ type: 'status', etaS: 40 }, 0);
  const rows = convoy.run(1).rows();
  const etaWith = (signals) => endsOf(rows, { signals, stopId: 'lake' }).last.etaS;
  assert.equal(etaWith({ camper: 'brokenDown' }), null);
  assertNear(etaWith({ camper: 'fuel', van: 'brokenDown' }), 40, 1);
});

test('a member 133 km away is not among the cars that drive together, unless I am that member', () => {
  const convoy = convoyOf(
    { far: { eastM: 0, northM: 133_000 }, ...CARS, late: { eastM: 0, gps: false } },
    { line: null },
  ).run(70);
  const near = ['bus', 'van', 'me', 'truck', 'camper'];
  for (const name of ['me', 'late'])
    assert.deepEqual(drivingTogether(convoy.rows(name)), { together: near, apart: ['far'] });
  assert.deepEqual(drivingTogether(convoy.rows('far')), { together: ['far'], apart: near });
  assert.deepEqual(drivingTogether([]), { together: [], apart: [] });
});

test('a car at the limit stays on the side where it was', () => {
  const rows = convoyOf({ me: { eastM: 0 }, van: { eastM: 5500 } })
    .run(1)
    .rows();
  assert.deepEqual(drivingTogether(rows, ['me']).apart, ['van']);
  assert.deepEqual(drivingTogether(rows, ['me', 'van']).apart, []);
});
