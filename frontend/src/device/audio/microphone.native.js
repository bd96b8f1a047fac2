import { createCapture } from '@convoy/client/talk/capture';
import { VOICE_RATE_HZ } from '@convoy/core/audio/chunk';
import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { clock } from '../clock';
import { holdForMicrophone } from './session';

// expo-audio's recorder writes a file. Its stream, the object behind useAudioStream, stays in memory.
// eslint-disable-next-line import/namespace -- a native object, whose members the linter cannot see
const { AudioStream } = AudioModule;
const STREAM = { sampleRate: VOICE_RATE_HZ, channels: 1, encoding: 'float32' };

let refused = false;

// Android reports an expired "Only this time" as denied, though it will ask again.
const toAccess = ({ granted, canAskAgain }) =>
  granted ? 'granted' : canAskAgain && !refused ? 'undetermined' : 'denied';

// The stream can ignore the requested format. It then sends the hardware's, whose channels lie one after
// the other on iOS.
function firstChannel({ data, channels }) {
  const samples = new Float32Array(data);
  return samples.subarray(0, samples.length / channels);
}

export const microphone = {
  access: async () => toAccess(await getRecordingPermissionsAsync()),

  async request() {
    const answer = await requestRecordingPermissionsAsync();
    refused = !answer.granted;
    return toAccess(answer);
  },

  async open({ onSamples, onInterrupted }) {
    const stream = new AudioStream(STREAM);
    const releaseSession = await holdForMicrophone(onInterrupted);
    const subscriptions = [
      stream.addListener('audioStreamBuffer', (buffer) =>
        capture.deliver(firstChannel(buffer), buffer.sampleRate),
      ),
      // Pulling down Android's notification shade takes the focus without changing the app's state.
      Platform.OS === 'android' && AppState.addEventListener('blur', onInterrupted),
    ].filter(Boolean);

    const capture = createCapture({
      clock,
      onSamples,
      async stop() {
        subscriptions.forEach((subscription) => subscription.remove());
        try {
          stream.stop();
          stream.release();
        } finally {
          await releaseSession();
        }
      },
    });

    try {
      await stream.start();
    } catch (error) {
      await capture.close({ flush: false });
      throw error;
    }
    return { close: capture.close };
  },
};
