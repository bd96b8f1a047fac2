import { setConnected } from '../support/fakes/netinfo';
import { runTask } from '../support/fakes/tasks';
import {
  closeActivity,
  databaseFiles,
  isIos,
  killApp,
  loadDevice,
  phone,
  resetPhone,
  setLocked,
  settle,
} from '../support/phone';

let device;

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ ok: true }));
  resetPhone();
  device = loadDevice();
  return settle();
});
afterEach(() => jest.useRealTimers());

test('the platform is the one under test', () => {
  expect(device.platform).toBe(isIos ? 'ios' : 'android');
});

test('a secret can be read on a locked phone, and removed', async () => {
  await device.secrets.set('token', 'secret');
  await setLocked(true);
  expect(await device.secrets.get('token')).toBe('secret');
  await device.secrets.remove('token');
  expect(await device.secrets.get('token')).toBeNull();
});

test('before the first unlock a secret is never reported as missing', async () => {
  await device.secrets.set('token', 'secret');
  phone.unlockedSinceBoot = false;
  expect(await device.secrets.get('token').catch(() => 'locked')).toBe(isIos ? 'locked' : 'secret');
});

test('settings and databases outlive the app, until removed', async () => {
  await device.prefs.set('units', 'mi');
  await (await device.database.open('drives')).execAsync('CREATE TABLE points (ts)');
  killApp();
  const { prefs, database } = loadDevice();
  async function tables() {
    const opened = await database.open('drives');
    return opened.getAllAsync('SELECT name FROM sqlite_master').finally(opened.closeAsync);
  }
  expect([await prefs.get('units'), await tables()]).toEqual(['mi', [{ name: 'points' }]]);
  await database.remove('drives');
  expect(await tables()).toEqual([]);
});

test('removing a database takes the log that a kill left, and can be repeated', async () => {
  await (await device.database.open('drives')).execAsync('PRAGMA journal_mode = WAL');
  killApp();
  const { database } = loadDevice();
  await database.remove('drives');
  await database.remove('drives');
  expect(databaseFiles()).toEqual([]);
});

test('the only address ever probed is the chosen server', async () => {
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetch).not.toHaveBeenCalled();
  device.network.setServerUrl('https://convoy.example.test');
  await jest.advanceTimersByTimeAsync(120_000);
  expect([...new Set(fetch.mock.calls.map(([url]) => url))]).toEqual(['https://convoy.example.test/health']);
});

test('going offline and back is reported, also after the server is changed', async () => {
  const changes = [];
  device.network.onChange((online) => changes.push(online));
  device.network.setServerUrl('https://convoy.example.test');
  await settle();
  setConnected(false);
  expect(device.network.isOnline()).toBe(false);
  setConnected(true);
  expect(changes).toEqual([false, true]);
});

test('a phone locked with no signal keeps trying, and is online on return if the server answers', async () => {
  device.network.setServerUrl('https://convoy.example.test');
  await settle();
  setConnected(false);
  await setLocked(true);
  expect(device.network.isOnline()).toBe(true);
  setConnected(true);
  await setLocked(false);
  expect(device.network.isOnline()).toBe(true);
});

test('a phone that still has no signal on return says so again', async () => {
  const changes = [];
  device.network.setServerUrl('https://convoy.example.test');
  await settle();
  fetch.mockRejectedValue(new Error('no signal'));
  setConnected(false);
  await setLocked(true);
  device.network.onChange((online) => changes.push(online));
  await setLocked(false);
  expect([device.network.isOnline(), changes]).toEqual([false, [false]]);
});

test('a server that stops answering is not "offline", but its return is reported', async () => {
  const changes = [];
  fetch.mockRejectedValue(new Error('no signal'));
  device.network.setServerUrl('https://convoy.example.test');
  device.network.onChange((online) => changes.push(online));
  await settle();
  expect([device.network.isOnline(), changes]).toEqual([true, []]);
  fetch.mockResolvedValue({ ok: true });
  await jest.advanceTimersByTimeAsync(5000);
  expect(changes).toEqual([true]);
});

test('a notification is local and immediate, and a refusal is no error', async () => {
  await device.notify('me', 'The destination has changed');
  phone.notificationAccess = 'denied';
  await device.notify('me', 'The trip has ended');
  expect(phone.notifications).toEqual(['The destination has changed']);
});

test('the screen is kept awake from the moment there is one, until released', async () => {
  await closeActivity();
  await device.keepAwake.hold();
  await setLocked(false);
  expect(phone.app.awake).toBe(true);
  await device.keepAwake.release();
  await setLocked(false);
  expect(phone.app.awake).toBe(false);
});

test('the screen is kept awake again after the app was swiped away mid-drive and reopened', async () => {
  await device.keepAwake.hold();
  await closeActivity();
  await setLocked(false);
  expect(phone.app.awake).toBe(true);
});

describe('the monotonic clock', () => {
  const moveWallClock = (ms) => jest.setSystemTime(Date.now() + ms);

  test('counts the time that a locked phone sleeps', async () => {
    await setLocked(true);
    const before = device.clock.monotonic();
    for (let fix = 1; fix <= 3; fix += 1) {
      jest.advanceTimersByTime(100);
      moveWallClock(900);
      expect(device.clock.monotonic() - before).toBe(fix * 1000);
    }
    moveWallClock(5000);
    await setLocked(false);
    expect(device.clock.monotonic() - before).toBe(8000);
  });

  test('never goes back, and ignores a wall clock that is set while the app is in front', async () => {
    const before = device.clock.monotonic();
    moveWallClock(3_600_000);
    await setLocked(true);
    moveWallClock(-7_200_000);
    expect(device.clock.monotonic()).toBe(before);
  });
});

test('the system wakes the app from request until cancel, and hears how it went', async () => {
  await device.background.request();
  killApp();
  const { background } = loadDevice();
  const send = jest.fn().mockRejectedValueOnce(new Error('no signal'));
  background.onRun(send);
  expect([await runTask(phone.backgroundTask), await runTask(phone.backgroundTask)]).toEqual([2, 1]);
  await background.cancel();
  expect(phone.backgroundTask).toBeNull();
});

test('an uncaught error and an unhandled rejection both reach the crash log first', async () => {
  const passedOn = jest.fn();
  let handler = passedOn;
  let tracker;
  global.HermesInternal = { enablePromiseRejectionTracker: (options) => (tracker = options) };
  global.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  const logged = [];
  require('../../src/services/uncaught').onUncaughtError(async (error) => logged.push(error.message));

  handler(new Error('thrown'), true);
  tracker.onUnhandled(1, new Error('rejected'));
  expect([logged, tracker.allRejections, passedOn.mock.calls]).toEqual([['thrown', 'rejected'], true, []]);
  await settle();
  expect(passedOn.mock.calls.map(([, isFatal]) => isFatal)).toEqual([true, false]);
});

test('the phone buzzes', async () => {
  await device.haptics.buzz();
  expect(phone.buzzes).toBe(1);
});
