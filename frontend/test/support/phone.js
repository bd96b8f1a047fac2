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
    hadScreen: phone.appState === 'active',
    openTaskEvents: 0,
  };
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
    disk: createDisk(),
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
  phone.app.hadScreen ||= appState === 'active';
  phone.app.events.emit('change', appState);
  return settle();
}

export function setLocked(locked) {
  phone.locked = locked;
  return setAppState(locked ? 'background' : 'active');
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
