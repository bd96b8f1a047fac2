import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packInteger, unpackIntegers } from '../../src/geo/packed-integers.js';
import { addToBatch, dropFromBatch, encodeBatch, stampPosition } from '../../src/wire/batcher.js';
import { decodePositions, encodePositions } from '../../src/wire/position.js';

const NOW = 1_800_000_000_000;
const scaled = (min, max, scale = 1) =>
  fc.integer({ min: min * scale, max: max * scale }).map((n) => n / scale);
const FIELDS = {
  slot: fc.nat(11),
  ts: fc.nat(600_000).map((ageMs) => NOW - ageMs),
  offRoute: fc.boolean(),
  lat: scaled(-90, 90, 1e5),
  lon: scaled(-180, 180, 1e5),
  speedKmh: fc.option(scaled(0, 400, 10)),
  headingDeg: fc.option(scaled(0, 360)),
  accuracyM: fc.option(scaled(0, 50)),
  routeVersion: fc.option(fc.nat(1e6)),
  alongRouteM: fc.option(scaled(-300, 2e7)),
  fuelPct: fc.option(scaled(0, 100)),
  rangeKm: fc.option(scaled(0, 2000, 10)),
  etaS: fc.option(fc.nat(1e6)),
  odometerM: fc.option(fc.nat(1e8)),
};
const MESSAGE = {
  tripId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  userId: '16fd2706-8baf-433b-82eb-8c7fada847da',
  ...{ lat: 42.558041, lon: 1.688043, speedKmh: 87.5, headingDeg: 129, accuracyM: 8, alongRouteM: 84_210 },
  ...{ routeVersion: 1, offRoute: false, fuelPct: 64, rangeKm: 420, etaS: 3100, ts: NOW, ageMs: 40 },
};

test('a batch decodes to what was encoded, unknowns included', () => {
  const check = (positions) =>
    assert.deepEqual(decodePositions(encodePositions(positions, NOW)), { sentAt: NOW, positions });
  fc.assert(fc.property(fc.array(fc.record(FIELDS, { noNullPrototype: true })), check), { seed: 6 });
});

test('a reader skips the fields of a later version', () => {
  const position = fc.record(FIELDS, { noNullPrototype: true });
  const check = (first, second, unknown) => {
    const [negatedLength, sentAt, ...integers] = unpackIntegers(encodePositions([first, second], NOW));
    const rows = [integers.slice(0, -negatedLength), integers.slice(-negatedLength)];
    const later = [negatedLength - unknown.length, sentAt, ...rows.flatMap((row) => [...row, ...unknown])];
    assert.deepEqual(decodePositions(later.map(packInteger).join('')).positions, [first, second]);
  };
  fc.assert(fc.property(position, position, fc.array(fc.integer(), { minLength: 1 }), check), { seed: 6 });
});

test('protocol 1 has its time first and 13 integers a car, and lacks the later fields', () => {
  const payload = encodePositions([{ ...MESSAGE, slot: 3, odometerM: 900 }], NOW + 500, 1);
  const row = [3, 500, 0, 4255805, 168805, 876, 130, 9, 2, 84211, 65, 4201, 3101];
  assert.deepEqual(unpackIntegers(payload), [NOW + 500, ...row]);
  assert.equal(decodePositions(payload).positions[0].odometerM, null);
});

test('even a batch of one car takes under a fifth of the bytes of its JSON', () => {
  const payload = encodeBatch(addToBatch(null, stampPosition(MESSAGE, 3, NOW), NOW), NOW + 500);
  assert.ok(JSON.stringify(payload).length < 0.2 * JSON.stringify(MESSAGE).length, payload);
});

test('a batch that is cut short is refused', () => {
  const payload = encodePositions([{ ...MESSAGE, slot: 0 }], NOW);
  for (const text of ['', payload.slice(0, -1), payload.slice(0, -3)])
    assert.throws(() => decodePositions(text), RangeError);
});

test("a position gets the server's time less its age, whatever the phone's clock says", () => {
  assert.equal(stampPosition({ ...MESSAGE, ts: 5, ageMs: 1200 }, 0, NOW).ts, NOW - 1200);
  assert.equal(stampPosition({ lat: 1, lon: 2 }, 0, NOW).ts, NOW);
});

test("a batch is due 500 ms after its first position, and keeps each car's newest", () => {
  const held = [
    [0, 100],
    [1, 150],
    [0, 300],
    [0, 200],
  ].reduce((batch, [slot, ms]) => addToBatch(batch, { ...MESSAGE, slot, ts: NOW + ms }, NOW + ms), null);
  assert.equal(held.dueAt, NOW + 600);
  const { positions } = decodePositions(encodeBatch(held, held.dueAt));
  assert.deepEqual(
    positions.map(({ slot, ts }) => [slot, ts - NOW]),
    [
      [1, 150],
      [0, 300],
    ],
  );
  assert.equal(encodeBatch(dropFromBatch(dropFromBatch(held, 0), 1), held.dueAt), null);
});
