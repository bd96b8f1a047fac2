import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { timeHoldUp } from '../../src/wire/hold-up.js';

const NOW = 1_800_000_000_000;
const YEAR_MS = 365 * 24 * 3600 * 1000;
const STEADY = Array(9).fill({});

/** The hold-up found for each of a car's messages, which are sent 2 s apart and take 80 ms plus `lateMs`. */
function holdUpsOf(messages) {
  let lags;
  return messages.map(({ lateMs = 0, clockOffMs = 0, ageMs = 0 }, index) => {
    const fixAt = NOW + index * 2000;
    const timed = timeHoldUp(lags, { fixClockMs: fixAt + clockOffMs, ageMs }, fixAt + ageMs + 80 + lateMs);
    lags = timed.lags;
    return timed.heldUpMs;
  });
}
const afterSteady = (...messages) => holdUpsOf([...STEADY, ...messages]).slice(STEADY.length);

test('each message of a burst is found as late as it is', () => {
  const lateMs = [7500, 5500, 3500, 1500, 0];
  assert.deepEqual(afterSteady(...lateMs.map((ms) => ({ lateMs: ms }))), lateMs);
});

test('jitter and a fix that was old when sent are no hold-up', () => {
  assert.deepEqual(afterSteady({ lateMs: 150 }, { ageMs: 4000 }), [0, 0]);
});

test('a message with no clock, and a car’s first, are taken as prompt', () => {
  assert.equal(timeHoldUp([0], { ageMs: 10 }, 5000).heldUpMs, 0);
  assert.deepEqual(holdUpsOf([{ lateMs: 3000 }]), [0]);
});

test('one fix dated ahead does not make the next ones late', () => {
  for (const clockOffMs of [5000, YEAR_MS]) {
    assert.deepEqual(afterSteady({ clockOffMs }, {}, {}), [0, 0, 0]);
    assert.deepEqual(holdUpsOf([{}, { clockOffMs }, {}, {}]), [0, 0, 0, 0]);
  }
});

test('a clock that is set back an hour misleads no message, and one set back a little only five', () => {
  const setBack = (ms) => afterSteady(...Array(7).fill({ clockOffMs: -ms }));
  assert.deepEqual(setBack(3_600_000), Array(7).fill(0));
  assert.deepEqual(setBack(900).slice(5), [0, 0]);
});

test('how wrong the phone’s clock is changes nothing', () => {
  const check = (delays, clockOffMs) =>
    assert.deepEqual(
      holdUpsOf(delays.map((lateMs) => ({ lateMs, clockOffMs }))),
      holdUpsOf(delays.map((lateMs) => ({ lateMs }))),
    );
  const anyOffset = fc.integer({ min: -YEAR_MS, max: YEAR_MS });
  fc.assert(fc.property(fc.array(fc.nat(8000), { maxLength: 30 }), anyOffset, check), { seed: 7 });
});
