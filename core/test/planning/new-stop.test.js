import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeForNewStop } from '../../src/planning/new-stop.js';
import { pointAlong } from '../../src/route/line.js';
import { assertNear, at, lineThrough } from '../support/lines.js';

const ROAD = lineThrough([0], [40_000]);
const OUT_AND_BACK = lineThrough([0], [20_000], [20_000, 300], [0, 300]);

const along = (line, stopsM, more) => ({
  line,
  stopsM,
  stops: stopsM.map((atM) => pointAlong(line, atM ?? 0)),
  ...more,
});

test('a fuel station in the town that the car is in comes before the next pass', () => {
  for (const station of [at(5400, 60), at(4700, 200)]) {
    assert.equal(placeForNewStop(station, along(ROAD, [15_000, 40_000], { alongM: 5000 })).index, 0);
  }
  const roundTrip = along(OUT_AND_BACK, [20_000, 40_300], { alongM: 5000 });
  assert.equal(placeForNewStop(at(5200, 290), roundTrip).index, 0);
});

test('a stop goes on the part of the route that is still ahead', () => {
  const { index, atM, offM } = placeForNewStop(
    at(5000, -50),
    along(OUT_AND_BACK, [20_000, 30_000, 40_300], { alongM: 21_000, firstToDo: 1 }),
  );
  assert.equal(index, 2);
  assertNear(atM, 35_300, 20);
  assertNear(offM, 350, 2);
});

test('the destination stays last, and a stop that the line leaves out is passed over', () => {
  assert.equal(placeForNewStop(at(50_000), along(ROAD, [15_000, 40_000])).index, 1);
  assert.equal(placeForNewStop(at(20_000), along(ROAD, [null, 15_000, 40_000])).index, 2);
  assert.equal(placeForNewStop(at(0), { stops: [] }).index, 0);
});

test('with no line, a stop goes where it adds least', () => {
  const stops = [at(10_000), at(20_000), at(30_000)];
  assert.equal(placeForNewStop(at(24_000, 500), { stops }).index, 2);
  assert.equal(placeForNewStop(at(4000), { stops, from: at(0) }).index, 0);
  assert.equal(placeForNewStop(at(4000), { stops, from: at(12_000), firstToDo: 1 }).index, 1);
});

test('a point on a road keeps the stops in the order of that road', () => {
  const metres = fc.integer({ min: 1, max: 399 }).map((hundreds) => hundreds * 100);
  fc.assert(
    fc.property(fc.uniqueArray(metres, { minLength: 1 }), ([newM, ...others]) => {
      const stopsM = [...others.sort((a, b) => a - b), 40_000];
      const { index } = placeForNewStop(at(newM, 30), along(ROAD, stopsM));
      assert.equal(index, stopsM.filter((atM) => atM < newM).length);
    }),
    { seed: 18 },
  );
});
