import { MAX_PRESS_MS } from '../trip/talk-limits.js';
import { ADPCM_START } from './adpcm.js';
import { encodeChunk, msToSamples, samplesToMs, VOICE_RATE_HZ } from './chunk.js';
import { levelVoice } from './level.js';
import { resample, startResampler } from './resample.js';

const MAX_PRESS_SAMPLES = msToSamples(MAX_PRESS_MS);
// Twice the usual capture buffer, so that one a few samples over 100 ms still travels as one chunk.
const MAX_CHUNK_SAMPLES = msToSamples(200);

export const ENCODER_START = { resampler: null, peak: 0, adpcm: ADPCM_START, offset: 0 };

export const isPressFull = (encoder) => encoder.offset >= MAX_PRESS_SAMPLES;

/**
 * Turns one microphone buffer, at any sample rate, into wide-band chunks, and `durationsMs` gives the length
 * of each. Whatever exceeds 30 s is cut.
 */
export function encodeVoice(encoder, input, sampleRateHz) {
  const sameRate = encoder.resampler?.fromHz === sampleRateHz;
  const resampled = resample(
    sameRate ? encoder.resampler : startResampler(sampleRateHz, VOICE_RATE_HZ),
    input,
  );
  const allowed = resampled.samples.subarray(0, MAX_PRESS_SAMPLES - encoder.offset);
  const { peak, samples } = levelVoice(encoder.peak, allowed);

  const [chunks, durationsMs] = [[], []];
  let { adpcm } = encoder;
  for (let from = 0; from < samples.length; from += MAX_CHUNK_SAMPLES) {
    const part = samples.subarray(from, from + MAX_CHUNK_SAMPLES);
    const { state, chunk } = encodeChunk(adpcm, encoder.offset + from, part);
    adpcm = state;
    chunks.push(chunk);
    durationsMs.push(samplesToMs(part.length));
  }
  const offset = encoder.offset + samples.length;
  return { encoder: { resampler: resampled.state, peak, adpcm, offset }, chunks, durationsMs };
}
