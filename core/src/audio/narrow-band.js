// Telephone-like speech at 15 kbit/s: 6.4 kHz, and two bits a sample for what a linear predictor misses.
// Each 25 ms frame is a byte for its step, six reflection coefficients, and then its codes.
// Nothing carries over from one call to the next.
import { resampleWhole, startResampler } from './resample.js';

const RATE_HZ = 6400;
const WIDE_RATE_HZ = 16_000;
const ORDER = 6;
const FRAME_SAMPLES = 160;
const FRAME_HEAD_BYTES = 1 + ORDER;
const FRAME_BYTES = FRAME_HEAD_BYTES + FRAME_SAMPLES / 4;

// By code: the multiple of the step that it adds, and the factor by which it changes the step.
const LEVELS = [0.5, 1.7, -0.5, -1.7];
const STEP_CHANGES = [0.88, 1.35, 0.88, 1.35];
const STEP_RANGE = 3;
// The predictor works on decoded samples, so it has to expect their noise.
const NOISE_SHARE = 0.01;

const DOWN = startResampler(WIDE_RATE_HZ, RATE_HZ);
const UP = startResampler(RATE_HZ, WIDE_RATE_HZ);

const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);
const stepOf = (byte) => 2 ** (-byte / 16);
const reflectionOf = (byte) => (byte - 127.5) / 128;
const narrowCount = (wideCount) => Math.ceil((wideCount * RATE_HZ) / WIDE_RATE_HZ);

/** The bytes that `wideCount` samples at 16 kHz take. */
export function narrowBandBytes(wideCount) {
  const count = narrowCount(wideCount);
  return Math.ceil(count / FRAME_SAMPLES) * FRAME_HEAD_BYTES + Math.ceil(count / 4);
}

/** One step of Levinson's recursion: the predictor's weights with one more reflection coefficient. */
const withReflection = (weights, reflection) => [
  ...weights.map((weight, i) => weight - reflection * weights[weights.length - 1 - i]),
  reflection,
];

function autocorrelation(samples, lag) {
  let sum = 0;
  for (let i = lag; i < samples.length; i++) sum += samples[i] * samples[i - lag];
  return sum;
}

function frameHead(samples) {
  const sums = Array.from({ length: ORDER + 1 }, (_, lag) => autocorrelation(samples, lag));
  const reflections = [];
  let weights = [];
  let error = sums[0] * (1 + NOISE_SHARE) + Number.EPSILON;
  for (let lag = 1; lag <= ORDER; lag++) {
    const predicted = weights.reduce((sum, weight, i) => sum + weight * sums[lag - 1 - i], 0);
    const reflection = (sums[lag] - predicted) / error;
    weights = withReflection(weights, reflection);
    error *= 1 - reflection ** 2;
    reflections.push(Math.round(reflection * 128 + 127.5));
  }
  const step = Math.round(-8 * Math.log2(error / samples.length));
  return [step, ...reflections].map((value) => clamp(value, 0, 255));
}

/** Decodes `count` samples. Given a `source`, it first chooses each code and writes it to `bytes`. */
function runFrames(bytes, count, source) {
  const decoded = new Float32Array(ORDER + count);
  for (let from = 0, at = 0; from < count; from += FRAME_SAMPLES, at += FRAME_BYTES) {
    const length = Math.min(FRAME_SAMPLES, count - from);
    if (source) bytes.set(frameHead(source.subarray(from, from + length)), at);
    const reflections = Array.from(bytes.subarray(at + 1, at + FRAME_HEAD_BYTES), reflectionOf);
    const weights = reflections.reduce(withReflection, []);
    let step = stepOf(bytes[at]);
    const [leastStep, mostStep] = [step / STEP_RANGE, step * STEP_RANGE];

    for (let i = 0; i < length; i++) {
      const place = ORDER + from + i;
      const byte = at + FRAME_HEAD_BYTES + (i >> 2);
      const shift = (i & 3) * 2;
      let predicted = 0;
      for (let tap = 0; tap < ORDER; tap++) predicted += weights[tap] * decoded[place - 1 - tap];
      if (source) {
        const error = source[from + i] - predicted;
        bytes[byte] |= ((error < 0 ? 2 : 0) | (Math.abs(error) > step * 1.1 ? 1 : 0)) << shift;
      }
      const code = (bytes[byte] >> shift) & 3;
      decoded[place] = clamp(predicted + LEVELS[code] * step, -1, 1);
      step = clamp(step * STEP_CHANGES[code], leastStep, mostStep);
    }
  }
  return decoded.subarray(ORDER);
}

/** Takes samples at 16 kHz. */
export function encodeNarrowBand(samples) {
  const count = narrowCount(samples.length);
  const bytes = new Uint8Array(narrowBandBytes(samples.length));
  runFrames(bytes, count, resampleWhole(DOWN, samples, count));
  return bytes;
}

/** Gives `wideCount` samples at 16 kHz. */
export function decodeNarrowBand(bytes, wideCount) {
  const samples = resampleWhole(UP, runFrames(bytes, narrowCount(wideCount)), wideCount);
  for (let i = 0; i < wideCount; i++) samples[i] = clamp(samples[i], -1, 1);
  return samples;
}
