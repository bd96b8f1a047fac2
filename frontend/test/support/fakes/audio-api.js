import { canPlaySound, isIos, phone, subscribe } from '../phone';

// After react-native-audio-api's AudioSessionManager.mm, AudioAPIModule.kt and its queue node.

let desired = { iosCategory: 'playback', iosOptions: [] };
// The library trusts its own flag, and does not notice another module changing the session.
let believedActive = false;

function activate() {
  if (!isIos || believedActive) return;
  const mixes = desired.iosOptions.some((option) => /duckOthers|mixWithOthers/i.test(option));
  if (phone.inCall || (phone.appState !== 'active' && !mixes))
    throw new Error('Failed to set audio session active state');
  Object.assign(phone.session, { category: desired.iosCategory, options: desired.iosOptions, active: true });
  believedActive = true;
}

export const AudioManager = {
  addSystemEventListener: subscribe,

  setAudioSessionOptions(options) {
    desired = options;
  },

  async setAudioSessionActivity(active) {
    if (active) return activate();
    if (believedActive) phone.session.active = false;
    believedActive = false;
  },

  // Android refuses the focus during a call. Only our patch reports that, and nothing else keeps the app quiet.
  observeAudioInterruptions(focus) {
    const isRefused = focus && !isIos && phone.inCall;
    if (isRefused) Promise.resolve().then(() => phone.app.events.emit('interruption', { type: 'began' }));
    phone.session.focus = (!isRefused && focus) || null;
  },
};

const node = () => ({
  target: null,
  connect(target) {
    this.target = target;
  },
  disconnect() {
    this.target = null;
  },
});

export class AudioContext {
  running = false;
  destination = {};

  async resume() {
    activate();
    this.running = true;
  }

  async suspend() {
    this.running = false;
  }

  createGain = () => ({ ...node(), gain: { value: 1 } });

  createBuffer(channels, length) {
    const data = new Float32Array(length);
    // The native side reads the whole ArrayBuffer, and ignores a view's bounds.
    return { length, data, copyToChannel: (source) => data.set(new Float32Array(source.buffer)) };
  }

  createBufferQueueSource() {
    const queue = {
      ...node(),
      context: this,
      buffers: [],
      playing: false,
      enqueueBuffer: (buffer) => queue.buffers.push(buffer),
      clearBuffers: () => queue.buffers.splice(0),
      stop: () => void (queue.playing = false),
      start(when = 0, offset = -1) {
        if (when < 0 || offset < 0)
          throw new RangeError(`offset must be a finite non-negative number: ${offset}`);
        queue.playing = true;
      },
    };
    phone.queues.push(queue);
    return queue;
  }
}

/** For tests: lets the loudspeaker play everything that is queued, and gives what could be heard. */
export function playOut() {
  const heard = [];
  for (const queue of phone.queues.filter(({ playing, context }) => playing && context.running)) {
    while (queue.buffers.length) {
      const { data } = queue.buffers.shift();
      const { gain, target } = queue.target;
      if (canPlaySound() && target === queue.context.destination)
        data.forEach((sample) => heard.push(sample * gain.value));
      queue.onBufferEnded?.({ isLastBufferInQueue: queue.buffers.length === 0 });
    }
  }
  return heard;
}
