import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { findExcerpt, loudness } from '../../test-support/sound.js';

const WORDS = 'Fuel stop in two kilometres, take the second exit at the roundabout.';
const EXCERPT_SAMPLES = 1600;
const EXCERPTS = 8;
const GOOD_CORRELATION = 0.85;

export const speechFile = (dir) => path.join(dir, 'speech.wav');

/** Writes the sentence for Chromium's fake microphone. */
export function recordSpeech(dir) {
  const spoken = path.join(dir, 'spoken.wav');
  execFileSync('espeak-ng', ['-w', spoken, WORDS]);
  // Without the bass, whose phase the browser's noise suppression shifts: inaudible, but it spoils a correlation.
  const effects = ['gain', '-6', 'sinc', '400', 'rate', 'pad', '0.3', '0'];
  execFileSync('sox', ['-R', spoken, '-r', '48000', speechFile(dir), ...effects]);
}

/** The sentence at 16 kHz, whole or cut off where narrow band ends. */
export function readSpeech(dir, { narrow = false } = {}) {
  const effects = narrow ? ['sinc', '-2900'] : [];
  const raw = execFileSync('sox', ['-R', speechFile(dir), '-r', '16000', '-t', 'f32', '-', ...effects]);
  return new Float32Array(new Uint8Array(raw).buffer);
}

/**
 * Finds the loudest 100 ms of each eighth of the source in the recording. Excerpts, because a browser on a
 * busy machine pauses here and there, which shifts everything after.
 */
export function matchSpeech(source, recording, least = GOOD_CORRELATION) {
  const part = Math.floor(source.length / EXCERPTS);
  const found = Array.from({ length: EXCERPTS }, (_, index) => {
    const excerpts = Array.from({ length: Math.floor(part / EXCERPT_SAMPLES) }, (__, step) => {
      const from = index * part + step * EXCERPT_SAMPLES;
      return source.subarray(from, from + EXCERPT_SAMPLES);
    });
    return findExcerpt(excerpts.sort((a, b) => loudness(b) - loudness(a))[0], recording);
  });
  const places = found.filter(({ correlation }) => correlation > least).map(({ at }) => at);
  const inOrder = places.every((at, index) => index === 0 || at > places[index - 1]);
  return {
    matches: inOrder && places.length >= EXCERPTS - 1,
    correlations: found.map(({ correlation }) => correlation),
  };
}
