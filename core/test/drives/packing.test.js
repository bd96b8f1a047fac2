import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { settleLegs } from '../../src/drives/legs.js';
import { packPoints, unpackPoints, unpackThinned } from '../../src/drives/packing.js';
import { LATEST_TIME, MAX_LEGS } from '../../src/schemas/drive.js';
import { steady } from '../support/fixes.js';

const scaled = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((count) => count / scale);

test('any points come back from packing as they went in', () => {
  const point = fc.record(
    {
      ts: fc.integer({ min: 0, max: LATEST_TIME }),
      lat: scaled(-90, 90, 1e6),
      lon: scaled(-180, 180, 1e6),
      speedKmh: fc.option(scaled(0, 400, 10)),
      accuracyM: fc.option(scaled(0, 50, 10)),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(point), (points) => assert.deepEqual(unpackPoints(packPoints(points)), points)),
    { seed: 63 },
  );
});

test('text that is cut short or is not packed points is refused', () => {
  const packed = packPoints(steady({ seconds: 5, kmh: 60 }));
  for (const text of [packed.slice(0, -1), `${packed}!`]) assert.throws(() => unpackPoints(text), RangeError);
});

test('a thinned trace keeps its ends and about as many points as asked', () => {
  const packed = packPoints(steady({ seconds: 6000, kmh: 60 }));
  const points = unpackPoints(packed);
  const thinned = unpackThinned(packed, { lengthM: 100_000, pieceCount: 1, count: 200 });
  assert.ok(thinned.length > 180 && thinned.length <= 202);
  assert.deepEqual([thinned[0].lat, thinned.at(-1).lat], [points[0].lat, points.at(-1).lat]);
});

test('legs past the limit are merged, and no distance is lost', () => {
  const legs = settleLegs(Array.from({ length: MAX_LEGS + 50 }, (_, i) => [i, i + 1, 10]));
  assert.equal(legs.length, MAX_LEGS);
  assert.deepEqual(legs.at(-1), [MAX_LEGS - 1, MAX_LEGS + 50, 510]);
});
