import { createSerialQueue } from '@convoy/client/serial-queue';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { appState } from './app-state';

const TAG = 'drive';

const enqueue = createSerialQueue();
let held = false;

// Always off first: Android ignores a tag that it already has, though that was for a window which has gone.
// It is refused with no window in front, or on low battery. A drive goes on without it.
const apply = () =>
  enqueue(async () => {
    await deactivateKeepAwake(TAG).catch(() => {});
    if (held) await activateKeepAwakeAsync(TAG).catch(() => {});
  });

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
