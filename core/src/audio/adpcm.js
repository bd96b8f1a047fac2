// IMA ADPCM: four bits a sample, first sample in the low half of each byte.
// A coder's state is `{ predicted, stepIndex }`.

const STEPS = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73, 80, 88, 97,
  107, 118, 130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724,
  796, 876, 963, 1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327, 3660, 4026,
  4428, 4871, 5358, 5894, 6484, 7132, 7845, 8630, 9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500,
  20350, 22385, 24623, 27086, 29794, 32767,
];
const STEP_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const FULL_SCALE = 32768;
const NEGATIVE = 8;

export const MAX_STEP_INDEX = STEPS.length - 1;
export const ADPCM_START = { predicted: 0, stepIndex: 0 };

function applyCode(coder, code) {
  const magnitude = code & 7;
  const change = ((2 * magnitude + 1) * STEPS[coder.stepIndex]) >> 3;
  const predicted = code & NEGATIVE ? coder.predicted - change : coder.predicted + change;
  const stepIndex = coder.stepIndex + STEP_CHANGES[magnitude];
  coder.predicted = predicted < -32768 ? -32768 : predicted > 32767 ? 32767 : predicted;
  coder.stepIndex = stepIndex < 0 ? 0 : stepIndex > MAX_STEP_INDEX ? MAX_STEP_INDEX : stepIndex;
}

/** Codes samples in −1..1, and gives the state from which the next ones continue. */
export function encodeAdpcm(state, samples) {
  const coder = { ...state };
  const codes = new Uint8Array(Math.ceil(samples.length / 2));
  for (let i = 0; i < samples.length; i++) {
    const error = samples[i] * FULL_SCALE - coder.predicted;
    const quarters = ((error < 0 ? -error : error) * 4) / STEPS[coder.stepIndex];
    const code = (quarters > 7 ? 7 : quarters | 0) | (error < 0 ? NEGATIVE : 0);
    codes[i >> 1] |= code << ((i & 1) * 4);
    applyCode(coder, code);
  }
  return { state: coder, codes };
}

export function decodeAdpcm(state, codes, count) {
  const coder = { ...state };
  const samples = new Float32Array(count);
  for (let i = 0; i < count; i++) {
    applyCode(coder, (codes[i >> 1] >> ((i & 1) * 4)) & 15);
    samples[i] = coder.predicted / FULL_SCALE;
  }
  return samples;
}
