import { createListeners } from '@convoy/client/listeners';
import { createSerialQueue } from '@convoy/client/serial-queue';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { appState } from '../app-state';
import { askToNotify } from '../notify';
import { readAccess, requestAccess } from './access';
import { CURRENT_FIX, toRawFix } from './raw-fix';
import { relaunchGuard } from './relaunch';

const TASK = 'convoy-drive';
const UPDATES = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: 1000,
  // Fixes must keep coming while parked: on a locked Android phone they stand in for timers.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Convoy is recording your drive',
    notificationBody: 'Location stops when the drive ends.',
    killServiceOnDestroy: false,
  },
};

const listeners = createListeners();
const enqueue = createSerialQueue();
let wanted = false;

// At module scope, because the system relaunches a killed app with no screen just to run this.
// An error, such as a withdrawn permission, is passed on as an empty batch.
TaskManager.defineTask(TASK, async ({ data }) => {
  const held = relaunchGuard.holdEvent();
  await listeners.tell((data?.locations ?? []).map(toRawFix));
  if (wanted) await held;
  else relaunchGuard.driveStopped();
});

async function applyWanted() {
  if (!wanted) {
    // Not hasStartedLocationUpdatesAsync, which throws on Android once the permission is withdrawn.
    if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  } else if (Platform.OS !== 'android' || appState.isActive()) {
    await Location.startLocationUpdatesAsync(TASK, UPDATES);
  }
}

// Android starts a foreground service only from the front. A relaunched task runs without one until then.
// If the permission is gone by now, the client's own check on returning reports that.
appState.onChange((active) => active && wanted && enqueue(applyWanted).catch(() => {}));

async function locate() {
  const recent = await Location.getLastKnownPositionAsync({
    maxAge: CURRENT_FIX.maxAgeMs,
    requiredAccuracy: 50,
  });
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  return toRawFix(recent ?? (await Location.getCurrentPositionAsync(options)));
}

export const location = {
  access: readAccess,
  request: requestAccess,
  onFixes: listeners.add,

  async start() {
    wanted = true;
    await enqueue(applyWanted);
    if (wanted) relaunchGuard.driveRuns();
    // Only now, since the dialog takes the app out of the front.
    if (appState.isActive()) askToNotify().catch(() => {});
  },

  stop() {
    wanted = false;
    relaunchGuard.driveStopped();
    return enqueue(applyWanted);
  },

  // Under a roof, expo-location waits for ever.
  current: () =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, CURRENT_FIX.waitMs, null);
      locate()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
