import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestRoads } from '../../../test-support/maps.js';
import { SAMPLE } from '../../maps/sample/region.js';
import { pointFrom } from '../../maps/sample/sketch.js';

test('a roundabout’s step says which way its exit leads', async (t) => {
  const roads = await openTestRoads();
  t.after(roads.close);
  const exitDegTo = async (place) => {
    const { steps } = await roads.route([[50, 0], place].map((at) => pointFrom(SAMPLE.origin, at)));
    return steps.find(({ turn }) => turn === 'roundabout').exitDeg;
  };
  const [south, east, north] = [
    [1420, -1300],
    [3300, 500],
    [1000, 1100],
  ];
  const quarters = await Promise.all(
    [south, east, north].map(async (place) => Math.round((await exitDegTo(place)) / 90) || 0),
  );
  assert.deepEqual(quarters, [1, 0, -1]);
});
