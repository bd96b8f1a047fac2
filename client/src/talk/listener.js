import { decodeChunk, samplesToMs } from '@convoy/core/audio/chunk';
import { BAND_START, isNarrowAt, timeChunk } from '@convoy/core/audio/band';
import { admitChunk, startPlayout } from '@convoy/core/audio/playout';

const DUCKED_VOLUME = 0.35;

/**
 * Plays other people's presses. It keeps no audio: a chunk goes to the player at once, or nowhere.
 * Buffers on the way hide a slow link from the server, so `onBand(isNarrow)` says which band to ask it for.
 */
export function createListener({ clock, player }, onBand) {
  const sounding = new Set();
  let current = null;
  let volume = 1;
  let band = BAND_START;
  let isNarrow = false;

  function chooseBand() {
    if (isNarrow === isNarrowAt(band, clock.monotonic())) return;
    isNarrow = !isNarrow;
    onBand(isNarrow);
  }

  function close(output, drain) {
    const forget = () => sounding.delete(output);
    Promise.resolve(output.close({ drain })).then(forget, forget);
  }

  function finish() {
    if (current) close(current.output, true);
    current = null;
    chooseBand();
  }

  return {
    finish,
    isNarrow: () => isNarrow,
    silentForMs: () => (current ? clock.monotonic() - current.heardAtMs : Infinity),

    begin(beganAtMs) {
      // Opened before the last one is closed, so that the music does not swell in between.
      const output = player.open();
      finish();
      output.setVolume(volume);
      sounding.add(output);
      band = { ...band, press: null };
      current = { output, playout: startPlayout(beganAtMs), heardAtMs: clock.monotonic() };
    },

    hear(message) {
      const [data, relayedMs] = Array.isArray(message) ? message : [];
      const chunk = current && decodeChunk(data);
      if (!chunk) return;
      current.heardAtMs = clock.monotonic();
      const span = {
        offsetMs: samplesToMs(chunk.offset),
        durationMs: samplesToMs(chunk.samples.length),
        relayedMs,
      };
      const { playout, silenceMs } = admitChunk(current.playout, span, current.heardAtMs);
      current.playout = playout;
      if (silenceMs !== null) current.output.play(chunk.samples, silenceMs);
      band = timeChunk(
        band,
        { sentAtMs: relayedMs, arrivedAtMs: current.heardAtMs, ...span },
        current.heardAtMs,
      );
      if (!isNarrow) chooseBand();
    },

    cut() {
      current = null;
      for (const output of sounding) close(output, false);
      sounding.clear();
    },

    duck(ducked) {
      volume = ducked ? DUCKED_VOLUME : 1;
      for (const output of sounding) output.setVolume(volume);
    },
  };
}
