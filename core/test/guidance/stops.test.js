import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guidedOn } from '../support/guided.js';
import { assertNear, at, lineThrough } from '../support/lines.js';

const ROAD = lineThrough([0], [6000]);
const OUT_AND_BACK = lineThrough([0], [3000], [0]);
const TWO_STOPS = { cafe: 2000, lake: 6000 };

test('check 6: stopping within 100 m of stop 1 reaches it once, and guidance moves to stop 2', () => {
  const car = guidedOn(ROAD, TWO_STOPS).drive(0, 1890);
  assert.equal(car.view.nextStopId, 'cafe');
  car.halt(1900).halt(1900);
  assert.deepEqual([car.arrivals, car.view.nextStopId], [['cafe'], 'lake']);
  assertNear(car.view.nextEtaS, 246, 1);
  assert.equal(car.drive(1900, 5990).halt(5995).view.mode, 'arrived');
});

test('a stop needs both: within its radius, and under 15 km/h', () => {
  const car = guidedOn(ROAD, TWO_STOPS).halt(1840).drive(1850, 2000, 15);
  assert.deepEqual(car.arrivals, []);
  assert.deepEqual(car.at(at(2000), { speedKmh: 14.9 }).arrivals, ['cafe']);
});

test('field case: a speed of −1 or none, while passing a stop at 90 km/h, is no arrival', () => {
  for (const speedKmh of [-1, null, undefined, NaN]) {
    const car = guidedOn(ROAD, TWO_STOPS);
    for (let eastM = 1700; eastM < 2300; eastM += 25) car.at(at(eastM), { speedKmh });
    assert.deepEqual(car.arrivals, []);
  }
});

test('field case: a destination that is also the start is not reached before setting off', () => {
  for (const shared of [true, false]) {
    const car = guidedOn(OUT_AND_BACK, { lake: 3000, home: 6000 }, { shared });
    for (let second = 0; second < 60; second++) car.at(at(second % 9, 20), { speedKmh: 0, headingDeg: 270 });
    assert.deepEqual(car.drive(0, 120, 10).arrivals, []);
    assert.deepEqual(car.drive(120, 2990).halt(3000).drive(3000, 5950).halt(5960).arrivals, ['lake', 'home']);
  }
  assert.deepEqual(
    guidedOn(lineThrough([0]), { home: 0 })
      .halt(0)
      .halt(0).arrivals,
    [],
  );
});

test('a later stop does not count on the way out, but does on the way back', () => {
  const car = guidedOn(OUT_AND_BACK, { lake: 3000, cafe: 5000, home: 6000 }).drive(0, 990).halt(1000);
  assert.deepEqual(car.arrivals, []);
  assert.deepEqual(car.drive(1000, 2990).halt(3000).drive(3000, 4990).halt(5000).arrivals, ['lake', 'cafe']);
});

test('a phone that restarts at the destination still reaches it', () => {
  assert.deepEqual(guidedOn(ROAD, { lake: 6000 }).halt(5950).arrivals, ['lake']);
});

test('a stop is offered for skipping once driven past, and a skipped stop is not reached', () => {
  for (const shared of [true, false]) {
    const car = guidedOn(ROAD, TWO_STOPS, { shared }).drive(0, 2000);
    assert.equal(car.view.skippableStopId, null);
    assert.equal(car.drive(2010, 2130).view.skippableStopId, 'cafe');
    car.follow(['cafe']).halt(2140);
    assert.deepEqual([car.view.nextStopId, car.view.skippableStopId, car.arrivals], ['lake', null, []]);
  }
});

test('reaching a later stop leaves a missed one behind, while a stop added above it is still driven to', () => {
  const car = guidedOn(ROAD, { cafe: 1000, farm: 2000, lake: 6000 }).drive(0, 1990).halt(2000);
  assert.deepEqual([car.arrivals, car.view.nextStopId], [['farm'], 'lake']);
  const added = guidedOn(ROAD, { fuel: 4000, farm: 2000, lake: 6000 }).follow(['farm']).drive(2100, 2200);
  assert.equal(added.view.nextStopId, 'fuel');
});
