import { createDisk, mountDisk } from '@convoy/simulator/device/disk';
import { EventEmitter } from 'node:events';

// The operating system that the fakes share. It is global because it outlives the app, whose relaunch is
// jest.resetModules(). `phone.app` is what dies with the app.
export const phone = (globalThis.fakePhone ??= {});

export const isIos = process.env.EXPO_OS === 'ios';

export const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);

export function killApp() {
  phone.app?.storage.unmount();
  phone.app = {
    events: new EventEmitter().setMaxListeners(0),
    tasks: new Map(),
    storage: mountDisk(phone.disk),
    awake: false,
    awakeTags: new Set(),
    hasActivity: phone.appState === 'active',
    openDatabases: new Map(),
    hadScreen: phone.appState === 'active',
    openTaskEvents: 0,
  };
  phone.seemsConnected = phone.connected;
  if (phone.locationTask) phone.locationTask.hasService = false;
  jest.resetModules();
}

/** A phone with everything allowed and the app in front, but for `changes`. */
export function resetPhone(changes = {}) {
  Object.assign(phone, {
    appState: 'active',
    locked: false,
    unlockedSinceBoot: true,
    connected: true,
    inCall: false,
    openedLink: null,
    disk: createDisk(),
    files: new Set(),
    walFiles: new Set(),
    keychain: new Map(),
    // never | notAsked | whileUsing | always. `locationAnswers` are what the user will tap, in order.
    location: 'always',
    locationAnswers: [],
    precise: true,
    locationServices: true,
    locationTask: null,
    backgroundTask: null,
    lastPosition: null,
    microphone: 'granted',
    microphoneAnswer: 'granted',
    microphoneRateHz: null,
    notificationAccess: 'granted',
    notificationAnswer: 'granted',
    scheduled: new Map(),
    session: { category: 'ambient', options: [], active: false, focus: null },
    streams: [],
    queues: [],
    utterances: [],
    notifications: [],
    dialogs: [],
    cameras: [],
    markerUpdates: 0,
    buzzes: 0,
    ...changes,
  });
  killApp();
}

export function subscribe(event, listener) {
  const { events } = phone.app;
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
}

export function setAppState(appState) {
  phone.appState = appState;
  if (appState === 'active') Object.assign(phone.app, { hadScreen: true, hasActivity: true });
  phone.app.events.emit('change', appState);
  return settle();
}

export function setLocked(locked) {
  phone.locked = locked;
  return setAppState(locked ? 'background' : 'active');
}

/** Swiping the app away on Android ends its activity and window, while the location service keeps it running. */
export async function closeActivity() {
  await setAppState('background');
  if (!isIos) Object.assign(phone.app, { hasActivity: false, awake: false });
}

/** The names of the database files on the phone. */
export const databaseFiles = () => [
  ...phone.disk.databases.keys(),
  ...[...phone.walFiles].map((name) => `${name}-wal`),
];

/** A call takes the audio, and the phone's own screen may stay as it is, as with a headset or in a car. */
export function setInCall(inCall) {
  phone.inCall = inCall;
  phone.app.events.emit('interruption', { type: inCall ? 'began' : 'ended' });
  return settle();
}

export const permission = (status, canAskAgain = status === 'undetermined') => ({
  status,
  granted: status === 'granted',
  canAskAgain,
});

export const isRecording = () => phone.streams.some((stream) => stream.isStreaming);

export const isMusicDucked = () =>
  isIos
    ? phone.session.active && phone.session.options.includes('duckOthers')
    : phone.session.focus === 'gainTransientMayDuck';

/** iOS is silent unless the session is active and set to play. */
export const canPlaySound = () => !isIos || (phone.session.active && phone.session.category === 'playback');

export const loadDevice = () => require('../../src/device/device').device;
