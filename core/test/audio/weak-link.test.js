import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { correlation, joinSamples, loudness, tone } from '../../../test-support/sound.js';
import { ADPCM_START } from '../../src/audio/adpcm.js';
import { BAND_START, isNarrowAt, STAY_NARROW_MS, timeChunk } from '../../src/audio/band.js';
import { decodeChunk, encodeChunk, narrowCopy } from '../../src/audio/chunk.js';
import {
  addParts,
  confirmPart,
  EMPTY_QUEUE,
  openQueue,
  rewindQueue,
  takeDueParts,
} from '../../src/audio/send-queue.js';

const SEED = { seed: 4 };
const narrowOf = (samples, offset = 0) => narrowCopy(encodeChunk(ADPCM_START, offset, samples).chunk);
const throughNarrow = (samples) => decodeChunk(narrowOf(samples)).samples;

test('narrow band keeps a vowel across the joins of its chunks, in a quarter of the bytes', () => {
  const formants = [310, 1230, 2290].map((hz, index) => tone(hz, 500, { peak: 0.4 / (index + 1) }));
  const vowel = formants[0].map((sample, i) => sample + formants[1][i] + formants[2][i]);
  const pieces = [0, 1, 2, 3, 4].map((n) => vowel.subarray(n * 1600, (n + 1) * 1600));
  assert.ok(correlation(joinSamples(pieces.map(throughNarrow)), vowel) > 0.98);
  assert.ok(narrowOf(pieces[0]).length <= 200);
});

test('narrow band removes what lies above it, and leaves silence silent', () => {
  assert.ok(loudness(throughNarrow(tone(5000, 100))) < loudness(tone(5000, 100)) / 8);
  assert.ok(loudness(throughNarrow(new Float32Array(1600))) < 0.001);
});

test('a narrow-band chunk has the place and length of its wide-band one, so the two can alternate', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3200 }), fc.nat(480_000), (count, offset) => {
      const copy = decodeChunk(narrowOf(tone(440, 200).subarray(0, count), offset));
      assert.deepEqual([copy.offset, copy.samples.length], [offset, count]);
    }),
    SEED,
  );
});

test('damaged narrow-band codes decode within −1..1, and a chunk that was cut short is refused', () => {
  const chunk = narrowOf(tone(440, 100));
  const size = chunk.length - 8;
  fc.assert(
    fc.property(fc.uint8Array({ minLength: size, maxLength: size }), (codes) => {
      const { samples } = decodeChunk(Uint8Array.of(...chunk.subarray(0, 8), ...codes));
      assert.ok(samples.every((sample) => Math.abs(sample) <= 1));
    }),
    SEED,
  );
  assert.equal(decodeChunk(chunk.slice(0, -1)), null);
});

/** The band after twenty chunks of 100 ms, each sent at `sentAt(n)` and no sooner there than `arrivesAt(n)`. */
function bandAfter(sentAt, arrivesAt) {
  let band = BAND_START;
  for (let n = 0; n < 20; n++) {
    const arrivedAtMs = Math.max(sentAt(n), arrivesAt(n));
    band = timeChunk(band, { sentAtMs: sentAt(n) + 1e6, arrivedAtMs, durationMs: 100 }, 0);
  }
  return band;
}

test('a link that is slower than speech goes narrow for a while', () => {
  const band = bandAfter(
    (n) => n * 100,
    (n) => n * 115,
  );
  assert.deepEqual([isNarrowAt(band, STAY_NARROW_MS - 1), isNarrowAt(band, STAY_NARROW_MS)], [true, false]);
});

test('a stall, a burst, a slow speaker and jitter are not taken for a slow link', () => {
  const paced = (n) => n * 100;
  const staysWide = (...times) => assert.equal(isNarrowAt(bandAfter(...times), 0), false);
  staysWide(paced, (n) => (n < 5 ? n * 101 : 1500));
  staysWide(
    () => 0,
    (n) => n * 50,
  );
  staysWide(
    (n) => n * 180,
    () => 0,
  );
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 20, maxLength: 20 }), (jitterMs) =>
      staysWide(paced, (n) => n * 100 + jitterMs[n]),
    ),
    SEED,
  );
});

test('whatever the link does, parts are confirmed once and in order, and never pile up for a listener', () => {
  const steps = fc.array(fc.constantFrom('speak', 'speak', 'speak', 'confirm', 'confirm', 'grant', 'lose'), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, (names) => {
      let [queue, nowMs, lastConfirmed] = [EMPTY_QUEUE, 0, -1];
      for (const name of names) {
        const isGranted = queue.nextDueAtMs !== null;
        if (name === 'speak') queue = addParts(queue, [{ durationMs: 100, spokenAtMs: (nowMs += 100) }]);
        if (name === 'grant' && !isGranted) queue = openQueue(queue, 300, nowMs);
        if (name === 'lose') queue = rewindQueue(queue);
        if (name === 'confirm' && queue.unconfirmed.length > 0) {
          assert.ok(queue.unconfirmed[0].spokenAtMs > lastConfirmed);
          lastConfirmed = queue.unconfirmed[0].spokenAtMs;
          queue = confirmPart(queue);
        }
        const due = takeDueParts(queue, nowMs);
        assert.ok(due.parts.length <= (queue.nextDueAtMs === null ? 0 : 10));
        assert.ok(due.parts.every(({ spokenAtMs }) => nowMs - spokenAtMs <= 4500));
        queue = due.queue;
      }
    }),
    SEED,
  );
});
