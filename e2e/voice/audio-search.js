import { decodeChunk } from '@convoy/core/audio/chunk';

const FILE_SIGNATURES = ['WAVEfmt', 'OggS', 'ftypM4A', 'caff\0', '\x1aE\xdf\xa3'].map((text) =>
  Buffer.from(text, 'latin1'),
);
const PIECE_BYTES = 24;

const middleOf = (bytes) => bytes.subarray(bytes.length >> 1, (bytes.length >> 1) + PIECE_BYTES);
const bytesOf = (samples) => Buffer.from(samples.buffer);

/** A piece of each chunk in every form that a careless write would give it. Silence is skipped. */
function tracesOf(chunk) {
  const piece = middleOf(chunk);
  if (new Set(piece).size < PIECE_BYTES / 2) return [];
  const { samples } = decodeChunk(chunk);
  const decoded = [samples, Int16Array.from(samples, (sample) => sample * 32768)].map((pcm) =>
    middleOf(bytesOf(pcm)),
  );
  const base64 = [0, 1, 2].map((shift) => piece.subarray(shift, shift + 18).toString('base64'));
  const texts = [...base64, piece.toString('hex'), [...piece].join(',')];
  return [piece, ...decoded, ...texts.map((text) => Buffer.from(text))];
}

/** The names, among `{name: bytes}`, that hold any of the chunks or any audio file. */
export function findAudio(contents, chunks) {
  const traces = [...FILE_SIGNATURES, ...chunks.flatMap(tracesOf)];
  return Object.keys(contents).filter((name) => traces.some((trace) => contents[name].includes(trace)));
}
