import { decodeAdpcm, encodeAdpcm, MAX_STEP_INDEX } from './adpcm.js';

// A chunk carries the coder's state, so it decodes without the ones before it. docs/voice.md has the layout.

export const VOICE_RATE_HZ = 16_000;

const CODEC_IMA_ADPCM_16K = 1;
const HEADER_BYTES = 8;
const ODD_COUNT = 0x80;

export const samplesToMs = (count) => (count * 1000) / VOICE_RATE_HZ;
export const msToSamples = (ms) => Math.round((ms * VOICE_RATE_HZ) / 1000);

/** `offset` is the number of samples of this press that came before these. */
export function encodeChunk(state, offset, samples) {
  const { state: next, codes } = encodeAdpcm(state, samples);
  const chunk = new Uint8Array(HEADER_BYTES + codes.length);
  const header = new DataView(chunk.buffer);
  header.setUint8(0, CODEC_IMA_ADPCM_16K);
  header.setUint8(1, state.stepIndex | (samples.length % 2 ? ODD_COUNT : 0));
  header.setInt16(2, state.predicted, true);
  header.setUint32(4, offset, true);
  chunk.set(codes, HEADER_BYTES);
  return { state: next, chunk };
}

/** Gives `{ offset, samples }`, or null for anything that is not a chunk in a known codec. */
export function decodeChunk(data) {
  if (!(data?.byteLength > HEADER_BYTES)) return null;
  const bytes = new Uint8Array(data);
  const stepIndex = bytes[1] & ~ODD_COUNT;
  if (bytes[0] !== CODEC_IMA_ADPCM_16K || stepIndex > MAX_STEP_INDEX) return null;

  const header = new DataView(bytes.buffer);
  const codes = bytes.subarray(HEADER_BYTES);
  const count = codes.length * 2 - (bytes[1] & ODD_COUNT ? 1 : 0);
  const samples = decodeAdpcm({ predicted: header.getInt16(2, true), stepIndex }, codes, count);
  return { offset: header.getUint32(4, true), samples };
}
