import { createCapture } from '@convoy/client/talk/capture';
import { browserPermission } from '../browser-permission';
import { clock } from '../clock';

// Nothing plays during a press, so there is no echo to cancel, and core levels the voice itself.
const CONSTRAINTS = {
  audio: { channelCount: 1, echoCancellation: false, autoGainControl: false, noiseSuppression: true },
};

const permission = browserPermission('microphone');
let loading = null;

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

/** One context for every press, loaded ahead of the first so that it does not cost a syllable. */
function loadContext() {
  if (!loading) {
    const context = new AudioContext();
    loading = context.audioWorklet.addModule('/microphone-worklet.js').then(
      () => context,
      (error) => {
        loading = null;
        context.close();
        throw error;
      },
    );
    context.suspend();
  }
  return loading;
}

async function getStream() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    permission.noteGranted();
    return stream;
  } catch (error) {
    permission.noteRefused();
    throw error;
  }
}

export const microphone = {
  async access() {
    const access = await permission.access();
    if (access !== 'denied') loadContext().catch(() => {});
    return access;
  },

  async request() {
    try {
      stopTracks(await getStream());
      return 'granted';
    } catch (error) {
      if (error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
  },

  async open({ onSamples, onInterrupted }) {
    const context = await loadContext();
    const stream = await getStream();
    // After the stream, since a page that is capturing may start audio without a finished tap.
    context.resume();
    const source = context.createMediaStreamSource(stream);
    const buffers = new AudioWorkletNode(context, 'microphone-buffers', { numberOfOutputs: 0 });

    const capture = createCapture({
      clock,
      onSamples,
      stop() {
        stopTracks(stream);
        source.disconnect();
        buffers.port.close();
        window.removeEventListener('blur', onInterrupted);
        return context.suspend();
      },
    });
    buffers.port.onmessage = ({ data }) => capture.deliver(data, context.sampleRate);
    stream.getTracks()[0].onended = onInterrupted;
    // The button's release goes to whichever window has the focus.
    window.addEventListener('blur', onInterrupted);
    source.connect(buffers);
    return { close: capture.close };
  },
};
