import { randomUUID } from 'node:crypto';
import { createListeners } from '@convoy/client/listeners';
import { io } from 'socket.io-client';
import { createPhoneClock, realClock } from './clock.js';
import { createDisk, mountDisk } from './disk.js';
import { createFedLocation } from './location.js';
import { createFedMicrophone } from './microphone.js';
import { createObservedPlayer } from './player.js';

function createSwitch(value) {
  const listeners = createListeners();
  return {
    get: () => value,
    onChange: listeners.add,
    set(next) {
      if (next === value) return Promise.resolve();
      value = next;
      return listeners.tell(next);
    },
    kill: listeners.clear,
  };
}

/** A run in the background that the system owes the app. `job` outlasts the app, as the system's does. */
function createBackground(job) {
  const listeners = createListeners();
  return {
    request: async () => void (job.requested = true),
    cancel: async () => void (job.requested = false),
    onRun: listeners.add,
    isRequested: () => job.requested,
    run: () => listeners.tell(),
    kill: listeners.clear,
  };
}

/**
 * The client's `device` in Node, for one run of the app. Beside the interface that the client uses, each
 * part has the controls of someone holding the phone, and `seen` records what the phone did.
 */
export function createNodeDevice(options = {}) {
  const {
    serverUrl = null,
    clock: baseClock = realClock,
    disk = createDisk(),
    gps = { access: 'granted', running: false, lastFix: null },
    backgroundJob = { requested: false },
    online = true,
    active = true,
  } = options;
  const clock = createPhoneClock(baseClock);
  const { unmount, ...storage } = mountDisk(disk);
  storage.secrets.setLocked(options.keychainLocked);
  const location = createFedLocation(gps, clock);
  const background = createBackground(backgroundJob);
  const network = createSwitch(online);
  const appState = createSwitch(active);
  const seen = {
    spoken: [],
    notifications: [],
    sockets: [],
    buzzes: 0,
    settingsOpened: 0,
    awake: false,
    killed: false,
  };

  const device = {
    platform: 'node',
    defaultServerUrl: serverUrl,
    randomId: randomUUID,
    clock,
    ...storage,
    location,
    background,
    microphone: createFedMicrophone(),
    player: createObservedPlayer(baseClock),
    speech: { say: async (text) => void seen.spoken.push(text), stop() {} },
    notify: async (userId, message) => void seen.notifications.push({ userId, message }),
    haptics: { buzz: () => void seen.buzzes++ },
    keepAwake: {
      hold: async () => void (seen.awake = true),
      release: async () => void (seen.awake = false),
    },
    network: { isOnline: network.get, onChange: network.onChange, setServerUrl() {}, setOnline: network.set },
    appState: { isActive: appState.get, onChange: appState.onChange, setActive: appState.set },
    openSettings: () => void seen.settingsOpened++,
    openSocket(url, socketOptions) {
      const socket = io(url, socketOptions);
      seen.sockets.push(socket);
      options.onSocket?.(socket);
      return socket;
    },

    disk,
    seen,
    /** Locks the screen as Android does: the app is in the background and its timers stand still. */
    lock() {
      clock.freeze();
      return appState.set(false);
    },
    unlock() {
      clock.thaw();
      return appState.set(true);
    },
    /** Stops the app dead. The disk and a running location task remain. */
    kill() {
      seen.killed = true;
      unmount();
      for (const part of [clock, location, background, network, appState]) part.kill();
      for (const socket of seen.sockets) socket.off().offAny().disconnect();
    },
    /** Kills the app, and gives the device of its next run. `{active: false}` is a headless relaunch. */
    relaunch(changes = {}) {
      device.kill();
      return createNodeDevice({
        ...options,
        disk,
        gps,
        backgroundJob,
        online: network.get(),
        active: true,
        keychainLocked: false,
        ...changes,
      });
    },
  };
  return device;
}
