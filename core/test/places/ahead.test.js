import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePoint } from '../../src/geo/distance.js';
import { aheadOnLine } from '../../src/places/ahead.js';
import { prepareLine } from '../../src/route/line.js';

const at = (eastM, northM = 0) => movePoint(movePoint({ lat: 46, lon: 7 }, 90, eastM), 0, northM);

test('a place just behind the car is not ahead because a far bend turns towards it', () => {
  const line = prepareLine([at(0), at(6000), at(4000, 500), at(9000, 1000)]);
  const where = (place) => aheadOnLine(line, place, { fromM: 500, maxOffM: 5000 });
  assert.equal(where(at(300, 20)), null);
  assert.equal(Math.round(where(at(900, 20)).aheadM), 400);
});
