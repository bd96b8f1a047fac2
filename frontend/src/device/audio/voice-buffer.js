import { msToSamples, VOICE_RATE_HZ } from '@convoy/core/audio/chunk';

/** An AudioBuffer holding `silenceMs` of silence and then the samples. */
export function voiceBuffer(context, samples, silenceMs) {
  // An array of its own: react-native-audio-api copies a view's whole ArrayBuffer, whatever its bounds.
  const padded = new Float32Array(msToSamples(silenceMs) + samples.length);
  padded.set(samples, padded.length - samples.length);
  const buffer = context.createBuffer(1, padded.length, VOICE_RATE_HZ);
  buffer.copyToChannel(padded, 0);
  return buffer;
}
