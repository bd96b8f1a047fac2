import { holdForSound } from './session';
import { voiceBuffer } from './voice-buffer';

// What arrives while the session starts is kept, up to this many chunks. Anything older is no longer live.
const MAX_WAITING_CHUNKS = 10;

/** Needs no timer, so it works on a locked Android phone: the queue reports its own end. */
function open() {
  const session = holdForSound(cut);
  let graph = null;
  let waiting = [];
  let level = 1;
  let unplayed = 0;
  let draining = false;
  let isCut = false;
  let markClosed;
  const closed = new Promise((resolve) => (markClosed = resolve));

  function cut() {
    if (isCut) return;
    isCut = true;
    waiting = [];
    if (graph) {
      graph.queue.onBufferEnded = null;
      graph.queue.clearBuffers();
      graph.queue.stop();
      graph.volume.disconnect();
    }
    markClosed(session.release());
  }

  function cutIfDrained() {
    if (draining && unplayed === 0 && waiting.length === 0) cut();
  }

  function play(samples, silenceMs) {
    if (isCut) return;
    if (!graph) {
      waiting = [...waiting, [samples, silenceMs]].slice(-MAX_WAITING_CHUNKS);
      return;
    }
    graph.queue.enqueueBuffer(voiceBuffer(graph.context, samples, silenceMs));
    unplayed += 1;
  }

  function connect(context) {
    if (isCut) return;
    const queue = context.createBufferQueueSource();
    const volume = context.createGain();
    volume.gain.value = level;
    queue.connect(volume);
    volume.connect(context.destination);
    queue.onBufferEnded = () => {
      unplayed -= 1;
      cutIfDrained();
    };
    // The default offset, −1, fails the library's own check.
    queue.start(0, 0);
    graph = { context, queue, volume };
    for (const chunk of waiting.splice(0)) play(...chunk);
  }

  session.ready.then(connect).catch(cut);

  return {
    play,

    setVolume(newLevel) {
      level = newLevel;
      if (graph) graph.volume.gain.value = level;
    },

    close({ drain }) {
      draining = true;
      if (drain) cutIfDrained();
      else cut();
      return closed;
    },
  };
}

export const player = { open };
