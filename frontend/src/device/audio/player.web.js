import { msToSamples, VOICE_RATE_HZ } from '@convoy/core/audio/chunk';
import { voiceBuffer } from './voice-buffer';

let context = null;

// At the voice's own rate, so that chunks join without a click.
function wakeContext() {
  context ??= new AudioContext({ sampleRate: VOICE_RATE_HZ });
  if (context.state !== 'running') context.resume();
}

// A browser allows sound only after a gesture. The context is then left running, since starting one takes
// longer than the jitter buffer.
for (const gesture of ['pointerup', 'keydown']) window.addEventListener(gesture, wakeContext, true);

function open() {
  wakeContext();
  const volume = new GainNode(context);
  volume.connect(context.destination);
  const queued = new Set();
  let endFrame = 0;
  let draining = false;
  let markClosed;
  const closed = new Promise((resolve) => (markClosed = resolve));

  function cut() {
    volume.disconnect();
    for (const source of queued) source.stop();
    queued.clear();
    markClosed();
  }

  return {
    play(samples, silenceMs) {
      // A suspended context would keep the audio and play it at the next tap.
      if (context.state !== 'running') return;
      const buffer = voiceBuffer(context, samples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.onended = () => {
        queued.delete(source);
        if (draining && !queued.size) cut();
      };
      // The silence is waited out, not played: a buffer started in the past runs late, into the next one.
      const nowFrame = Math.ceil(context.currentTime * VOICE_RATE_HZ);
      const startFrame = Math.max(endFrame, nowFrame) + msToSamples(silenceMs);
      source.connect(volume);
      source.start(startFrame / VOICE_RATE_HZ);
      endFrame = startFrame + buffer.length;
      queued.add(source);
    },

    setVolume(level) {
      volume.gain.value = level;
    },

    close({ drain }) {
      draining = true;
      if (!drain || !queued.size) cut();
      return closed;
    },
  };
}

export const player = { open };
