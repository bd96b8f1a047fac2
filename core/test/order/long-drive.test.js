import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePoint } from '../../src/geo/distance.js';
import { runningOrder } from '../../src/order/rows.js';
import { saveConvoy } from '../../src/order/saved.js';
import { encodePositions } from '../../src/wire/position.js';
import { phoneOf } from '../support/convoy.js';
import { assertNear, at, fixAt } from '../support/lines.js';

const NAMES = Array.from({ length: 12 }, (_, i) => `car ${i}`);
const HOUR_MS = 3_600_000;
const SPEED = 25;
const GAP_M = 200;
// Under half the usual rate, which fills the trails all the same, in less time.
const EVERY_MS = 4500;
const RADIUS_M = 200_000;

function fixOf(slot, now) {
  const drivenM = (SPEED * now) / 1000;
  const aroundDeg = ((drivenM - slot * GAP_M) / RADIUS_M) * (180 / Math.PI);
  const motion = { ts: now, speedKmh: SPEED * 3.6, headingDeg: null, odometerM: drivenM };
  return fixAt(movePoint(at(0), aroundDeg, RADIUS_M), motion);
}

test('over 12 hours with 12 cars and no line, neither the state nor what is saved grows', () => {
  const phone = phoneOf(NAMES[0], NAMES, null);
  const sizes = [];
  for (let now = 0; now <= 12 * HOUR_MS; now += EVERY_MS) {
    phone.send({ type: 'fix', fix: fixOf(0, now) }, now);
    const positions = NAMES.map((_, slot) => ({ ...fixOf(slot, now), slot }));
    phone.send({ type: 'batch', payload: encodePositions(positions, now) }, now + 160);
    if (now === 0 || now % (3 * HOUR_MS)) continue;
    sizes.push([phone.state, saveConvoy(phone.state, now, 0)].map((kept) => JSON.stringify(kept).length));
    const rows = runningOrder(phone.state, now + 160);
    assert.deepEqual(
      rows.map((row) => row.userId),
      NAMES,
    );
    for (const row of rows.slice(1)) assertNear(row.gapM, GAP_M, 5);
  }
  for (const [stateSize, savedSize] of sizes) {
    assertNear(stateSize / sizes[0][0], 1, 0.05);
    assert.ok(savedSize < 25_000, `${savedSize} characters are saved`);
  }
});
