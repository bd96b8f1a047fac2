import { movePoint } from '@convoy/core/geo/distance';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { setConnected } from './fakes/netinfo';
import { killApp, loadDevice, phone, resetPhone } from './phone';

const PATIENCE_MS = 30_000;

export const START = { lat: 46.1, lon: 7.6 };
export const east = (m) => movePoint(START, 90, m);

/** Waits for `check` to stop throwing. */
export async function eventually(check, deadline = Date.now() + PATIENCE_MS) {
  try {
    return await check();
  } catch (error) {
    if (Date.now() > deadline) throw error;
    await sleep(20);
    return eventually(check, deadline);
  }
}

/** Gives each test of the file a new phone and the real server, whose `ask` runs a command of serve.mjs. */
export function setUpApp() {
  const waiting = new Map();
  let child;
  let running = null;

  function ask(command, argument) {
    const id = randomUUID();
    child.send({ id, command, argument });
    return new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
  }

  async function quit() {
    await running?.dispose();
    // A real kill would end NetInfo's polling too.
    if (running) loadDevice().network.setServerUrl(null);
    running = null;
    killApp();
  }

  /** Starts the app with no screen, as the system does for a background fix. */
  function launch({ frozenTimers = false } = {}) {
    if (frozenTimers) loadDevice().clock.setTimeout = () => null;
    running = require('../../src/services/convoy').convoy;
    return running;
  }

  async function signUp(options) {
    const convoy = launch(options);
    await convoy.ready;
    const credentials = { email: `${randomUUID()}@example.test`, password: 'a long way round' };
    const { id: userId } = await convoy.account.signUp({ ...credentials, displayName: 'Red van' });
    const { id: vehicleId } = await convoy.garage.addVehicle({
      name: 'Estate',
      fuelType: 'petrol',
      capacity: 50,
    });
    return { convoy, userId, vehicleId, credentials };
  }

  async function setSignal(isUp) {
    await ask('setSignal', isUp);
    setConnected(isUp);
  }

  /** Camper leads, and is parked 3 km along. */
  const startTrip = () =>
    ask('startTrip', { from: START, at: east(3000), stops: [{ label: 'Lake', ...east(30_000) }] });

  beforeAll(async () => {
    child = fork(require.resolve('./serve.mjs'), { execArgv: [] });
    child.on('message', ({ id, answer }) => waiting.get(id).resolve(answer));
    child.on('exit', () => waiting.forEach(({ reject }) => reject(new Error('The test server stopped'))));
    process.env.EXPO_PUBLIC_SERVER_URL = await ask('url');
    // NetInfo's probe of the server.
    global.fetch = () =>
      sleep(5).then(() => (phone.connected ? { ok: true } : Promise.reject(new Error('No signal'))));
  });
  beforeEach(() => {
    resetPhone();
    return ask('setSignal', true);
  });
  afterEach(async () => {
    const crashes = running?.crashes.store.getState().entries ?? [];
    await quit();
    expect(crashes).toEqual([]);
  });
  afterAll(() => child.disconnect());

  return { ask, launch, quit, setSignal, signUp, startTrip };
}
