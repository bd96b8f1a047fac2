// A streaming windowed-sinc resampler. Dropping samples instead would fold road hiss into the speech band.

const ZERO_CROSSINGS = 8;
const PASSBAND = 0.9;
const PHASES = 64;

const sinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));

function kernelAt(fraction, reach, cutoff) {
  const weights = Float32Array.from({ length: 2 * reach }, (_, tap) => {
    const distance = tap - reach + 1 - fraction;
    return sinc(distance * cutoff) * (1 + Math.cos((Math.PI * distance) / reach));
  });
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

export function startResampler(fromHz, toHz) {
  if (fromHz === toHz) return { fromHz, toHz };
  const cutoff = PASSBAND * Math.min(1, toHz / fromHz);
  const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
  const kernels = Array.from({ length: PHASES }, (_, phase) => kernelAt(phase / PHASES, reach, cutoff));
  // `position` counts input samples in units of 1/toHz, so that it stays a whole number and never drifts.
  return { fromHz, toHz, kernels, unread: new Float32Array(reach - 1), position: 0 };
}

/** The result does not depend on how the input is cut into buffers. */
export function resample(state, input) {
  const { fromHz, toHz, kernels, unread } = state;
  if (fromHz === toHz) return { state, samples: input };

  const source = new Float32Array(unread.length + input.length);
  source.set(unread);
  source.set(input, unread.length);
  const taps = kernels[0].length;
  const count = Math.ceil(((source.length - taps + 1) * toHz - state.position) / fromHz);
  const samples = new Float32Array(Math.max(0, count));

  let { position } = state;
  for (let i = 0; i < samples.length; i++, position += fromHz) {
    const first = Math.floor(position / toHz);
    const kernel = kernels[Math.floor(((position % toHz) * PHASES) / toHz)];
    let sum = 0;
    for (let tap = 0; tap < taps; tap++) sum += source[first + tap] * kernel[tap];
    samples[i] = sum;
  }
  const rest = source.slice(Math.floor(position / toHz));
  return { state: { ...state, unread: rest, position: position % toHz }, samples };
}

/** Resamples a piece by itself, to `count` samples. Its edge samples stand in for its neighbours. */
export function resampleWhole(start, input, count) {
  const unread = new Float32Array(start.unread.length).fill(input[0]);
  const padded = new Float32Array(input.length + unread.length + 2).fill(input[input.length - 1]);
  padded.set(input);
  return resample({ ...start, unread }, padded).samples.slice(0, count);
}
