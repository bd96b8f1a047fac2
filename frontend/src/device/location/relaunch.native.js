import { Platform } from 'react-native';
import { appState } from '../app-state';
import { cancelReminder, notify, remindIn } from '../notify';

// What a drive needs when the system kills the app, and perhaps starts it again with no screen.

const OPEN_CONVOY = 'Your drive was interrupted. Open Convoy to go on recording and sharing.';
const REMIND_AFTER_S = 120;
const PUT_OFF_EVERY_MS = 40_000;

/** An iPhone may never relaunch the app, so a reminder is always pending, and is put off for as long as we run. */
function guardIos() {
  let timer;
  function putOff() {
    clearTimeout(timer);
    timer = setTimeout(putOff, PUT_OFF_EVERY_MS);
    remindIn(REMIND_AFTER_S, OPEN_CONVOY);
  }
  return {
    driveRuns: putOff,
    driveStopped() {
      clearTimeout(timer);
      cancelReminder();
    },
    holdEvent: () => null,
  };
}

/** Android does relaunch it, but starts no foreground service from there, and without one fixes are rare. */
function guardAndroid() {
  let hadScreen = appState.isActive();
  let told = false;
  let release = null;

  function letGo() {
    release?.();
    release = null;
  }
  appState.onChange((active) => {
    hadScreen ||= active;
    if (active) letGo();
  });

  return {
    driveRuns() {
      if (hadScreen || told) return;
      told = true;
      notify(null, OPEN_CONVOY);
    },
    driveStopped: letGo,
    // With no screen, expo-task-manager ends JavaScript 2 s after its last event has finished. So one never does.
    holdEvent: () => (hadScreen || release ? null : new Promise((resolve) => (release = resolve))),
  };
}

export const relaunchGuard = Platform.OS === 'ios' ? guardIos() : guardAndroid();
