import assert from 'node:assert/strict';
import { test } from 'node:test';
import { observeTraffic } from '../../src/traffic/cars-ahead.js';
import { guidedOn } from '../support/guided.js';
import { assertNear, lineThrough } from '../support/lines.js';

const MOTORWAY = lineThrough([0], [100_000]);
const PLANNED_S = 3600;

const follower = (stopsM) => guidedOn(MOTORWAY, { ...stopsM, sea: 100_000 }, { kmh: 100 }).halt(0);

/** Moves the cars ahead for some minutes, at `kmhOf(alongM, index)`, and gives the minutes added to the ETA. */
function watch(car, carsM, minutes, kmhOf) {
  for (let step = 0; step < minutes * 30; step++) {
    car.now += 2000;
    const rows = carsM.map((alongM, i) => {
      carsM[i] += (2 * kmhOf(alongM, i)) / 3.6;
      return { userId: `car ${i}`, isMe: false, status: 'onRoute', reportedAlongM: carsM[i], ageS: 0 };
    });
    car.traffic = observeTraffic(car.traffic, rows, car.now);
  }
  return (car.look().view.destinationEtaS - PLANNED_S) / 60;
}

const jam = (alongM) => (alongM >= 30_000 && alongM < 40_000 ? 20 : 100);

test('cars crawling at 20 km/h over 10 km planned at 100 add 24 minutes, and nothing to another trip', () => {
  const [car, otherTrip] = [follower(), follower()];
  assertNear(watch(car, [29_000, 32_000, 36_000], 14, jam), 24, 2);
  assert.equal(car.view.etaKind, 'live');
  assertNear(watch(otherTrip, [], 14, jam), 0, 0.01);
  assert.equal(otherTrip.view.etaKind, 'typical');
});

test('what the cars ahead met counts for 15 minutes', () => {
  const car = follower();
  assertNear(watch(car, [30_000], 3, jam), 2.4, 0.5);
  assertNear(watch(car, [], 11, jam), 2.4, 0.5);
  assertNear(watch(car, [], 5, jam), 0, 0.01);
  assert.deepEqual(car.traffic.stretches, {});
});

test('a jam behind me adds nothing, and one beyond a stop adds nothing to that stop', () => {
  const car = follower({ cafe: 20_000 });
  watch(car, [30_000], 6, jam);
  assert.equal(car.view.nextEtaS, 720);
  assert.equal(car.follow(['cafe']).halt(50_000).view.destinationEtaS, 1800);
});

test('a car halted at a stop is not a jam', () => {
  const car = follower({ cafe: 30_000 });
  assertNear(
    watch(car, [29_000], 12, (alongM) => (alongM < 29_900 ? 100 : 0.5)),
    0,
    0.05,
  );
});

test('a car that halts or crawls alone while others pass it is not a jam', () => {
  for (const slowKmh of [0, 20]) {
    const kmhOf = (alongM, i) => (i === 0 && alongM > 30_100 ? slowKmh : 100);
    assertNear(watch(follower(), [29_000, 24_000], 8, kmhOf), 0, 0.05);
  }
});

test('a jam that forms after the first car is through still counts', () => {
  const kmhOf = (alongM, i) => (i === 0 ? 100 : jam(alongM));
  assertNear(watch(follower(), [30_000, 22_000], 10.8, kmhOf), 4.8, 0.6);
});

test('a car that leaps to another pass of the line informs nothing', () => {
  assert.equal(
    watch(follower(), [1000], 0.2, () => 9000),
    0,
  );
});
