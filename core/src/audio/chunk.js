import { decodeAdpcm, encodeAdpcm, MAX_STEP_INDEX } from './adpcm.js';
import { decodeNarrowBand, encodeNarrowBand, narrowBandBytes } from './narrow-band.js';

// A chunk decodes without the ones before it. docs/voice.md has the layout.
// Decoded, it is `{offset, samples}`: samples in −1..1 at 16 kHz, and how many of this press came before them.

export const VOICE_RATE_HZ = 16_000;

const [WIDE_BAND, NARROW_BAND] = [1, 2];
const HEADER_BYTES = 8;
const ODD_COUNT = 0x80;

export const samplesToMs = (count) => (count * 1000) / VOICE_RATE_HZ;
export const msToSamples = (ms) => Math.round((ms * VOICE_RATE_HZ) / 1000);

function startChunk(codec, offset, codes) {
  const chunk = new Uint8Array(HEADER_BYTES + codes.length);
  const header = new DataView(chunk.buffer);
  header.setUint8(0, codec);
  header.setUint32(4, offset, true);
  chunk.set(codes, HEADER_BYTES);
  return { chunk, header };
}

/** A wide-band chunk, and the coder's state for the next. */
export function encodeChunk(state, offset, samples) {
  const { state: next, codes } = encodeAdpcm(state, samples);
  const { chunk, header } = startChunk(WIDE_BAND, offset, codes);
  header.setUint8(1, state.stepIndex | (samples.length % 2 ? ODD_COUNT : 0));
  header.setInt16(2, state.predicted, true);
  return { state: next, chunk };
}

/** The same stretch of speech in a quarter of the bytes. */
export function narrowCopy(wideChunk) {
  const { offset, samples } = decodeChunk(wideChunk);
  const { chunk, header } = startChunk(NARROW_BAND, offset, encodeNarrowBand(samples));
  header.setUint16(2, samples.length, true);
  return chunk;
}

const DECODERS = {
  [WIDE_BAND](header, codes) {
    const stepIndex = header.getUint8(1) & ~ODD_COUNT;
    if (stepIndex > MAX_STEP_INDEX) return null;
    const count = codes.length * 2 - (header.getUint8(1) & ODD_COUNT ? 1 : 0);
    return decodeAdpcm({ predicted: header.getInt16(2, true), stepIndex }, codes, count);
  },
  [NARROW_BAND](header, codes) {
    const count = header.getUint16(2, true);
    return codes.length === narrowBandBytes(count) ? decodeNarrowBand(codes, count) : null;
  },
};

/** Gives null for anything that is not a chunk in a known codec. */
export function decodeChunk(data) {
  if (!(data?.byteLength > HEADER_BYTES)) return null;
  const bytes = new Uint8Array(data);
  const header = new DataView(bytes.buffer);
  const samples = DECODERS[bytes[0]]?.(header, bytes.subarray(HEADER_BYTES));
  return samples ? { offset: header.getUint32(4, true), samples } : null;
}
