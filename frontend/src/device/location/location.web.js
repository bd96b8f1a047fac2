import { createListeners } from '@convoy/client/listeners';
import { browserPermission } from '../browser-permission';
import { CURRENT_FIX, toRawFix } from './raw-fix';

// A browser has no "Always": it gives positions while the tab is in front.

const PERMISSION_DENIED = 1;

const permission = browserPermission('geolocation');
const listeners = createListeners();
let watchId = null;

const locate = (options) =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

function stopWatching() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

function watch() {
  stopWatching();
  watchId = navigator.geolocation.watchPosition(
    (position) => listeners.tell([toRawFix(position)]),
    (error) => {
      if (error.code === PERMISSION_DENIED) permission.noteRefused();
      listeners.tell([]);
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

// Withdrawing the permission ends a watch for good.
permission.onChange(async () => {
  if ((await permission.access()) === 'granted' && watchId !== null) watch();
  listeners.tell([]);
});

export const location = {
  access: permission.access,
  onFixes: listeners.add,
  start: async () => watch(),
  stop: async () => stopWatching(),

  async request() {
    if ((await permission.access()) !== 'undetermined') return permission.access();
    // The timeout starts once the prompt is answered. Having no fix yet is not a refusal.
    const refused = await locate({ timeout: 1, maximumAge: Infinity }).then(
      () => false,
      (error) => error.code === PERMISSION_DENIED,
    );
    if (refused) return 'denied';
    permission.noteGranted();
    return 'granted';
  },

  async current() {
    if ((await permission.access()) !== 'granted') return null;
    const options = {
      enableHighAccuracy: true,
      maximumAge: CURRENT_FIX.maxAgeMs,
      timeout: CURRENT_FIX.waitMs,
    };
    return locate(options).then(toRawFix, () => null);
  },
};
