import { VOICE_RATE_HZ } from './chunk.js';

// Phones capture with their own gain control switched off, and a dashboard mount is an arm's length away.

const TARGET_PEAK = 0.8;
const MAX_GAIN = 6;
const RECOVERY_S = 3;
const DECAY = Math.exp(-1 / (RECOVERY_S * VOICE_RATE_HZ));
const QUIETEST_PEAK = TARGET_PEAK / MAX_GAIN;

/** Lifts a quiet voice and never clips a loud one. `peak` starts at 0 and is carried from call to call. */
export function levelVoice(previousPeak, input) {
  const samples = new Float32Array(input.length);
  let peak = previousPeak;
  for (let i = 0; i < input.length; i++) {
    const sample = input[i] || 0;
    peak = Math.max(peak * DECAY, sample, -sample, QUIETEST_PEAK);
    samples[i] = (sample * TARGET_PEAK) / peak;
  }
  return { peak, samples };
}
