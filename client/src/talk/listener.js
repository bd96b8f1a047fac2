import { decodeChunk, samplesToMs } from '@convoy/core/audio/chunk';
import { admitChunk, startPlayout } from '@convoy/core/audio/playout';

const DUCKED_VOLUME = 0.35;

/** Plays other people's presses. It keeps no audio: a chunk goes to the player at once, or nowhere. */
export function createListener({ clock, player }) {
  const sounding = new Set();
  let current = null;
  let volume = 1;

  function close(output, drain) {
    const forget = () => sounding.delete(output);
    Promise.resolve(output.close({ drain })).then(forget, forget);
  }

  function finish() {
    if (current) close(current.output, true);
    current = null;
  }

  return {
    finish,
    silentForMs: () => (current ? clock.monotonic() - current.heardAtMs : Infinity),

    begin(beganAtMs) {
      // Opened before the last one is closed, so that the music does not swell in between.
      const output = player.open();
      finish();
      output.setVolume(volume);
      sounding.add(output);
      current = { output, playout: startPlayout(beganAtMs), heardAtMs: clock.monotonic() };
    },

    hear(data) {
      const chunk = current && decodeChunk(data);
      if (!chunk) return;
      current.heardAtMs = clock.monotonic();
      const span = { offsetMs: samplesToMs(chunk.offset), durationMs: samplesToMs(chunk.samples.length) };
      const { playout, silenceMs } = admitChunk(current.playout, span, current.heardAtMs);
      current.playout = playout;
      if (silenceMs !== null) current.output.play(chunk.samples, silenceMs);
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
