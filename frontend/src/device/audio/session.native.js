import { createSerialQueue } from '@convoy/client/serial-queue';
import { VOICE_RATE_HZ } from '@convoy/core/audio/chunk';
import { AudioContext, AudioManager } from 'react-native-audio-api';

// The phone's one audio session, shared by the voice channel, spoken guidance and the microphone.
// It is active only while one of them needs it, because other apps' music stays ducked until it is let go.

const PLAYBACK = {
  iosCategory: 'playback',
  iosMode: 'voicePrompt',
  // A session that mixes is also the only kind that iOS lets a locked phone activate.
  iosOptions: ['duckOthers', 'interruptSpokenAudioAndMixWithOthers'],
  iosNotifyOthersOnDeactivation: true,
};

const enqueue = createSerialQueue();
const sounds = new Set();
let recording = null;
let hasFocus = false;
let isPlaying = false;
// Kept for good once made: each context starts a JavaScript runtime of its own.
let context = null;

async function apply() {
  const shouldPlay = sounds.size > 0 && !recording;
  if (isPlaying && !shouldPlay) {
    isPlaying = false;
    await context.suspend();
    // iOS reports "busy" if speech is still fading, but deactivates all the same.
    await AudioManager.setAudioSessionActivity(false).catch(() => {});
  }

  const needsFocus = sounds.size > 0 || recording !== null;
  if (needsFocus !== hasFocus) AudioManager.observeAudioInterruptions(needsFocus && 'gainTransientMayDuck');
  hasFocus = needsFocus;

  if (shouldPlay && !isPlaying) {
    // Every time, since expo-audio's stream leaves the iOS session set to record only.
    AudioManager.setAudioSessionOptions(PLAYBACK);
    await AudioManager.setAudioSessionActivity(true);
    context ??= new AudioContext({ sampleRate: VOICE_RATE_HZ });
    isPlaying = true;
    await context.resume();
  }
}

const settle = () => enqueue(apply).catch(() => {});

function interruptSounds() {
  for (const sound of [...sounds]) sound.onInterrupted();
}

AudioManager.addSystemEventListener('interruption', ({ type }) => {
  if (type !== 'began') return;
  recording?.onInterrupted();
  interruptSounds();
});

/** `ready` gives the running AudioContext once the microphone is closed. It rejects during a phone call. */
export function holdForSound(onInterrupted) {
  const sound = { onInterrupted };
  sounds.add(sound);
  return {
    ready: Promise.resolve(recording?.over)
      .then(() => enqueue(apply))
      .then(() => context),
    release() {
      sounds.delete(sound);
      return settle();
    },
  };
}

/** Cuts every sound and resolves, once the session is free to record, to the function that gives it back. */
export async function holdForMicrophone(onInterrupted) {
  let markOver;
  recording = { onInterrupted, over: new Promise((resolve) => (markOver = resolve)) };
  interruptSounds();
  await settle();
  return () => {
    recording = null;
    markOver();
    return settle();
  };
}
