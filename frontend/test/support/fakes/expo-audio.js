import { isIos, permission, phone } from '../phone';

// After AudioStream.swift and AudioStream.kt. There is no recorder or player here: those write files.

class AudioStream {
  isStreaming = false;
  listeners = new Set();

  constructor({ sampleRate }) {
    this.sampleRate = phone.microphoneRateHz ?? sampleRate;
    phone.streams.push(this);
  }

  addListener(event, listener) {
    if (event === 'audioStreamBuffer') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async start() {
    if (phone.microphone !== 'granted') throw new Error('Recording permission has not been granted');
    if (phone.inCall) throw new Error('The microphone is likely held by another app or by the system');
    if (isIos) Object.assign(phone.session, { category: 'record', options: [], active: true });
    this.isStreaming = true;
  }

  // Drops the part-filled buffer, and leaves the iOS category at "record".
  stop() {
    if (this.isStreaming && isIos) phone.session.active = false;
    this.isStreaming = false;
  }

  release() {
    this.stop();
  }

  /** For tests: the hardware has filled a buffer. */
  fill(samples) {
    const buffer = { data: samples.slice().buffer, sampleRate: this.sampleRate, channels: 1 };
    if (this.isStreaming) this.listeners.forEach((listener) => listener(buffer));
  }
}

export const AudioModule = { AudioStream };

export const getRecordingPermissionsAsync = async () =>
  phone.microphone === 'deniedOnce' ? permission('denied', !isIos) : permission(phone.microphone);

export async function requestRecordingPermissionsAsync() {
  if ((await getRecordingPermissionsAsync()).canAskAgain) {
    phone.dialogs.push('microphone');
    phone.microphone = phone.microphoneAnswer;
  }
  return getRecordingPermissionsAsync();
}
