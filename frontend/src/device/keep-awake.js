import { createSerialQueue } from '@convoy/client/serial-queue';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { appState } from './app-state';

const TAG = 'drive';

const enqueue = createSerialQueue();
let held = false;

// It is refused with no window in front, or on low battery. A drive goes on without it.
const apply = () =>
  enqueue(() => (held ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => {});

// A browser drops the lock with a hidden tab, and Android with a closed activity.
appState.onChange((active) => active && held && apply());

export const keepAwake = {
  hold() {
    held = true;
    return apply();
  },
  release() {
    held = false;
    return apply();
  },
};
