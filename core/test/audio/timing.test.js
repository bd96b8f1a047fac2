import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  admitChunk,
  JITTER_AFTER_GAP_MS,
  JITTER_MS,
  MAX_LATE_MS,
  startPlayout,
} from '../../src/audio/playout.js';
import { CAPTURE_START, trimAtRelease } from '../../src/audio/release-trim.js';
import { measureStall } from '../../src/audio/stall.js';

const SEED = { seed: 4 };

/** `arrivals` are [offsetMs, arrivesAtMs] of 100 ms chunks. Gives when each starts to play, or null. */
function playTimes(arrivals, beganAtMs = 0) {
  let playout = startPlayout(beganAtMs);
  return arrivals.map(([offsetMs, atMs]) => {
    const admitted = admitChunk(playout, { offsetMs, durationMs: 100 }, atMs);
    playout = admitted.playout;
    return admitted.silenceMs === null ? null : playout.queueEndsAtMs - 100;
  });
}

test('chunks that arrive unevenly play back to back', () => {
  const first = 100 + JITTER_MS;
  assert.deepEqual(
    playTimes([
      [0, 100],
      [100, 255],
      [200, 300],
      [300, 440],
    ]),
    [first, first + 100, first + 200, first + 300],
  );
});

test('after running dry, the buffer is deeper', () => {
  assert.deepEqual(
    playTimes([
      [0, 100],
      [100, 400],
    ]),
    [100 + JITTER_MS, 400 + JITTER_AFTER_GAP_MS],
  );
});

test('what was said while waiting for the floor is played in full', () => {
  assert.ok(!playTimes([0, 100, 200, 300, 400].map((offsetMs) => [offsetMs, 500])).includes(null));
});

test('a repeated chunk is not played again', () => {
  assert.equal(
    playTimes([
      [0, 100],
      [100, 200],
      [0, 210],
    ])[2],
    null,
  );
});

test('after a 5 s stall only the live end of the backlog is played', () => {
  const backlog = [...Array(50).keys()].map((i) => [i * 100, 5000]);
  const played = playTimes(backlog).filter((at) => at !== null);
  assert.ok(played.length > 0 && played.length <= 10);
  assert.deepEqual(playTimes(backlog).slice(0, 40), Array(40).fill(null));
});

test('someone who joins 20 s into a press hears it from there', () => {
  assert.deepEqual(playTimes([[20_000, 7]], null), [7 + JITTER_MS]);
});

test('whatever the network does, nothing plays late, twice or out of order, and the queue is bounded', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: -2, max: 8 }), fc.nat(600)), { maxLength: 60 });
  fc.assert(
    fc.property(steps, (moves) => {
      let [offsetMs, atMs] = [0, 0];
      const arrivals = moves.map(([ahead, waitMs]) => [(offsetMs += ahead * 100), (atMs += waitMs)]);
      let last = { offsetMs: -Infinity, playsAtMs: -Infinity };
      playTimes(arrivals).forEach((playsAtMs, i) => {
        if (playsAtMs === null) return;
        const [offset, arrivedAtMs] = arrivals[i];
        assert.ok(playsAtMs >= arrivedAtMs && playsAtMs - arrivedAtMs <= MAX_LATE_MS);
        assert.ok(playsAtMs - offset <= MAX_LATE_MS);
        assert.ok(offset > last.offsetMs && playsAtMs >= last.playsAtMs + 100);
        last = { offsetMs: offset, playsAtMs };
      });
    }),
    SEED,
  );
});

test('a message held up for 20 s is known to be old, whatever the two clocks read', () => {
  const { link } = measureStall(null, 1.8e12, 500);
  assert.equal(measureStall(link, 1.8e12 + 60_000, 60_800).stalledMs, 0);
  assert.ok(measureStall(link, 1.8e12 + 60_000, 80_500).stalledMs > 17_000);
});

test('a slow join, and clocks that drift 5 s apart over 12 hours, mute nobody', () => {
  assert.equal(measureStall(measureStall(null, 0, 9000).link, 10_000, 10_050).stalledMs, 0);
  assert.equal(measureStall(measureStall(null, 0, 0).link, 43_200_000, 43_205_000).stalledMs, 0);
});

test('nothing captured after the release is kept, and no more is lost before it than the delivery delay', () => {
  const delays = fc.array(fc.nat(250), { minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(delays, fc.integer({ min: 300, max: 1000 }), (delaysMs, releasedAtMs) => {
      let [capture, arrivedAtMs, keptMs] = [CAPTURE_START, 0, 0];
      for (const [i, delayMs] of delaysMs.entries()) {
        arrivedAtMs = Math.max(arrivedAtMs, (i + 1) * 100 + delayMs);
        const buffer = { samples: new Float32Array(1600), sampleRateHz: 16_000, arrivedAtMs };
        const kept = trimAtRelease(capture, buffer, arrivedAtMs < releasedAtMs ? Infinity : releasedAtMs);
        capture = kept.capture;
        keptMs += kept.samples.length / 16;
        if (kept.isLast) break;
      }
      assert.ok(keptMs <= releasedAtMs);
      assert.ok(keptMs >= releasedAtMs - Math.max(...delaysMs));
    }),
    SEED,
  );
});
