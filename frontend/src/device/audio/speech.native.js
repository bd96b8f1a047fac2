import * as Speech from 'expo-speech';
import { holdForSound } from './session';

// An Android phone with no speech engine reports neither an end nor an error.
const LONGEST_LINE_MS = 20_000;

const unfinished = new Set();

function stop() {
  for (const finish of [...unfinished]) finish();
  return Speech.stop().catch(() => {});
}

/** Holds the audio session while it speaks: that ducks music, and lets an iPhone speak locked or on silent. */
function say(text) {
  return new Promise((resolve) => {
    const session = holdForSound(stop);
    const timer = setTimeout(stop, LONGEST_LINE_MS);
    const finish = () => {
      if (!unfinished.delete(finish)) return;
      clearTimeout(timer);
      session.release();
      resolve();
    };
    unfinished.add(finish);
    const options = { language: 'en', onDone: finish, onStopped: finish, onError: finish };
    session.ready.then(() => unfinished.has(finish) && Speech.speak(text, options)).catch(finish);
  });
}

export const speech = { say, stop };
