import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { correlation, joinSamples, loudness, tone } from '../../../test-support/sound.js';
import { ADPCM_START, decodeAdpcm, encodeAdpcm } from '../../src/audio/adpcm.js';
import { decodeChunk, encodeChunk } from '../../src/audio/chunk.js';
import { levelVoice } from '../../src/audio/level.js';
import { resample, startResampler } from '../../src/audio/resample.js';
import { ENCODER_START, encodeVoice, isPressFull } from '../../src/audio/voice-encoder.js';
import { MAX_CHUNK_BYTES } from '../../src/trip/talk-limits.js';

const SEED = { seed: 4 };
const anySound = fc.float32Array({ min: -1, max: 1, noNaN: true, minLength: 1, maxLength: 400 });

function encodeAll(buffers, rateHz) {
  let encoder = ENCODER_START;
  const chunks = buffers.flatMap((buffer) => {
    const encoded = encodeVoice(encoder, buffer, rateHz);
    encoder = encoded.encoder;
    return encoded.chunks;
  });
  return { encoder, chunks };
}

test('a tone comes back with its error 25 dB below it', () => {
  const source = tone(440, 500);
  const heard = decodeChunk(encodeChunk(ADPCM_START, 0, source).chunk).samples;
  const error = heard.map((sample, i) => sample - source[i]);
  assert.ok(20 * Math.log10(loudness(source) / loudness(error)) > 25);
});

test('each chunk decodes alone to exactly what the unbroken stream gives, whatever its length', () => {
  fc.assert(
    fc.property(anySound, anySound, (first, second) => {
      const whole = joinSamples([first, second]);
      const unbroken = decodeAdpcm(ADPCM_START, encodeAdpcm(ADPCM_START, whole).codes, whole.length);
      const { chunk } = encodeChunk(encodeChunk(ADPCM_START, 0, first).state, first.length, second);
      assert.deepEqual(decodeChunk(chunk), { offset: first.length, samples: unbroken.slice(first.length) });
    }),
    SEED,
  );
});

test('a chunk is read from an ArrayBuffer, and from a view into a larger one', () => {
  const { chunk } = encodeChunk(ADPCM_START, 77, tone(440, 20));
  const pooled = Buffer.concat([Buffer.alloc(5), chunk, Buffer.alloc(5)]).subarray(5, -5);
  assert.deepEqual(decodeChunk(pooled), decodeChunk(chunk));
  assert.deepEqual(decodeChunk(chunk.buffer), decodeChunk(chunk));
});

test('an unknown codec, a bare header and anything but bytes are refused', () => {
  const { chunk } = encodeChunk(ADPCM_START, 0, tone(440, 20));
  for (const data of [
    chunk.with(0, 2),
    chunk.with(1, 100),
    chunk.slice(0, 8),
    'hello there',
    1e9,
    null,
    {},
  ]) {
    assert.equal(decodeChunk(data), null);
  }
});

test('no bytes decode to samples outside −1..1', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 8, maxLength: 200 }), (bytes) => {
      const samples = decodeChunk(Uint8Array.of(1, ...bytes))?.samples ?? [];
      assert.ok(samples.every((sample) => Math.abs(sample) <= 1));
    }),
    SEED,
  );
});

for (const rateHz of [8000, 22_050, 44_100, 48_000, 96_000]) {
  test(`a microphone at ${rateHz} Hz is heard at the right pitch and length`, () => {
    const source = tone(1000, 1000, { rateHz });
    const buffers = [...Array(10).keys()].map((i) =>
      source.subarray((i * rateHz) / 10, ((i + 1) * rateHz) / 10),
    );
    const heard = joinSamples(encodeAll(buffers, rateHz).chunks.map((chunk) => decodeChunk(chunk).samples));
    assert.ok(16_000 - heard.length < 32, `${heard.length} samples`);
    assert.ok(correlation(heard, tone(1000, 1000).subarray(0, heard.length)) > 0.99);
  });
}

test('hiss above the speech band is removed, not folded into it', () => {
  const hiss = tone(12_000, 200, { rateHz: 48_000 });
  assert.ok(loudness(resample(startResampler(48_000, 16_000), hiss).samples) < loudness(hiss) / 100);
});

test('resampling does not depend on where the input is cut', () => {
  fc.assert(
    fc.property(anySound, anySound, fc.constantFrom(8000, 44_100, 48_000), (first, second, rateHz) => {
      const start = startResampler(rateHz, 16_000);
      const head = resample(start, first);
      const pieces = joinSamples([head.samples, resample(head.state, second).samples]);
      assert.deepEqual(pieces, resample(start, joinSamples([first, second])).samples);
    }),
    SEED,
  );
});

test('a quiet voice is lifted, a shout is not clipped, and silence stays silent', () => {
  const peakOf = (samples) => Math.max(...levelVoice(0, samples).samples.map(Math.abs));
  assert.ok(peakOf(tone(300, 100, { peak: 0.05 })) > 0.25);
  assert.ok(peakOf(tone(300, 100, { peak: 1.5 })) < 0.81);
  assert.equal(peakOf(Float32Array.of(0, NaN, 0)), 0);
});

test('a press is cut at 30 s, in chunks that the server accepts', () => {
  const { encoder, chunks } = encodeAll(Array(5).fill(tone(300, 7000)), 16_000);
  const last = decodeChunk(chunks.at(-1));
  assert.ok(isPressFull(encoder));
  assert.equal(last.offset + last.samples.length, 30 * 16_000);
  assert.ok(chunks.every((chunk) => chunk.length <= MAX_CHUNK_BYTES));
});
