export const tone = (hz, ms, { rateHz = 16_000, peak = 0.5 } = {}) =>
  Float32Array.from(
    { length: (rateHz * ms) / 1000 },
    (_, i) => peak * Math.sin((2 * Math.PI * hz * i) / rateHz),
  );

export function joinSamples(parts) {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((at, part) => (joined.set(part, at), at + part.length), 0);
  return joined;
}

function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

export const loudness = (samples) => Math.sqrt(dot(samples, samples) / samples.length);

/** 1 for the same sound at any volume, about 0 for unrelated ones. */
export const correlation = (a, b) => dot(a, b) / (Math.sqrt(dot(a, a) * dot(b, b)) || 1);

// Enough to find the place, at an eighth of the cost. The answer is then measured on every sample.
const SEARCH_STRIDE = 8;

/** Where in `recording` the `excerpt` fits best, and how well. */
export function findExcerpt(excerpt, recording) {
  let best = { at: 0, fit: 0 };
  for (let at = 0; at + excerpt.length <= recording.length; at++) {
    let [product, energy] = [0, 0];
    for (let i = 0; i < excerpt.length; i += SEARCH_STRIDE) {
      product += excerpt[i] * recording[at + i];
      energy += recording[at + i] * recording[at + i];
    }
    const fit = product / Math.sqrt(energy);
    if (fit > best.fit) best = { at, fit };
  }
  const { at } = best;
  return { at, correlation: correlation(excerpt, recording.subarray(at, at + excerpt.length)) };
}
