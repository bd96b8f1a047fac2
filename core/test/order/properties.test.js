import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { glanceAt, runningOrder } from '../../src/order/rows.js';
import { encodePositions } from '../../src/wire/position.js';
import { convoyOf, phoneOf } from '../support/convoy.js';
import { at } from '../support/lines.js';

const NAMES = ['a', 'b', 'c', 'd', 'e', 'viewer'];
const SERVER_MS = 1_800_000_000_000;
const END_MS = 20_000;

const steadyCar = fc.record({
  startM: fc.integer({ min: 1000, max: 1300 }),
  kmh: fc.integer({ min: 5, max: 130 }),
  phaseMs: fc.nat(1999),
});
const steadyCars = fc.array(steadyCar, { minLength: 2, maxLength: 5 });
const alongAt = ({ startM, kmh }, ms) => startM + (kmh * ms) / 3600;

function batchesOf(cars) {
  const reports = cars.flatMap((car, slot) =>
    Array.from({ length: END_MS / 2000 }, (_, i) => {
      const ms = car.phaseMs + i * 2000;
      const alongRouteM = alongAt(car, ms);
      return {
        ...at(alongRouteM),
        slot,
        ts: SERVER_MS + ms,
        alongRouteM,
        speedKmh: car.kmh,
        accuracyM: 30,
        routeVersion: 1,
      };
    }),
  );
  return reports
    .sort((a, b) => a.ts - b.ts)
    .map((report) => ({ ms: report.ts - SERVER_MS, payload: encodePositions([report], report.ts) }));
}

function rowsAfter(deliveries, clockMs = 0) {
  const phone = phoneOf('viewer', NAMES);
  for (const { ms, payload } of deliveries) phone.send({ type: 'batch', payload }, clockMs + ms);
  return runningOrder(phone.state, clockMs + END_MS).filter((row) => row.place !== null);
}

const shuffled = (list, keys) =>
  list
    .map((item, i) => ({ item, key: keys[i % keys.length] }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
const keys = fc.array(fc.nat(), { minLength: 50, maxLength: 50 });

test('phones that get the same reports, in any order and on any clock, agree on cars 25 m or more apart', () => {
  const check = (cars, order, clockMs) => {
    const batches = batchesOf(cars);
    const allAtTheEnd = shuffled(batches, order).map((batch) => ({ ...batch, ms: END_MS }));
    for (const rows of [rowsAfter(batches), rowsAfter(allAtTheEnd, clockMs)]) {
      const placeOf = (car) => rows.find((row) => row.userId === NAMES[cars.indexOf(car)]).place;
      for (const [a, b] of cars.flatMap((one) => cars.map((other) => [one, other]))) {
        // Nobody can know of a pass since the last reports.
        const isClearlyAhead = [END_MS - 4000, END_MS].every((ms) => alongAt(a, ms) - alongAt(b, ms) >= 25);
        if (isClearlyAhead) assert.ok(placeOf(a) < placeOf(b));
      }
    }
  };
  fc.assert(fc.property(steadyCars, keys, fc.nat(), check), { seed: 7, numRuns: 80 });
});

test('messages that come again, or after newer ones, change nothing', () => {
  const check = (cars, order) => {
    const batches = batchesOf(cars);
    const echoes = shuffled(batches, order).map((batch) => ({ ...batch, ms: END_MS }));
    assert.deepEqual(rowsAfter([...batches, ...echoes]), rowsAfter(batches));

    const ownFields = (rows) =>
      rows.map(({ place, gapM, gapS, ...row }) => row).sort((a, b) => a.userId.localeCompare(b.userId));
    const inOrder = batches.map((batch) => ({ ...batch, ms: END_MS }));
    assert.deepEqual(ownFields(rowsAfter(echoes)), ownFields(rowsAfter(inOrder)));
  };
  fc.assert(fc.property(steadyCars, keys, check), { seed: 8, numRuns: 60 });
});

test('whatever the cars do, each has one row, and gaps are never negative or NaN', () => {
  const change = fc.record({
    name: fc.constantFrom('me', 'van', 'bus', 'camper'),
    seconds: fc.integer({ min: 1, max: 45 }),
    to: fc.record({
      kmh: fc.constantFrom(-40, 0, 2, 30, 130),
      northKmh: fc.constantFrom(0, 0, 0, -50, 50),
      gps: fc.boolean(),
      signal: fc.boolean(),
    }),
  });
  const isFigure = (figure) => figure === null || (Number.isFinite(figure) && figure >= 0);
  const check = (changes) => {
    const convoy = convoyOf({
      me: { eastM: 100 },
      van: { eastM: 110 },
      bus: { eastM: 300 },
      camper: { eastM: -50 },
    });
    for (const { name, seconds, to } of changes) {
      Object.assign(convoy.cars[name], to);
      convoy.run(seconds, () => {
        const rows = convoy.rows();
        const { place, count, ahead, behind } = glanceAt(rows);
        if (place) assert.deepEqual([ahead !== null, behind !== null], [place > 1, place < count]);
        assert.equal(new Set(rows.map((row) => row.userId)).size, 4);
        for (const gap of [...rows, ahead, behind].filter(Boolean))
          assert.ok(isFigure(gap.gapM) && isFigure(gap.gapS));
      });
    }
  };
  fc.assert(fc.property(fc.array(change, { minLength: 4 }), check), { seed: 9, numRuns: 40 });
});
