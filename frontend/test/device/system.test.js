import { setConnected } from '../support/fakes/netinfo';
import { isIos, killApp, loadDevice, phone, resetPhone, setLocked, settle } from '../support/phone';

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
  const tables = async () => (await database.open('drives')).getAllAsync('SELECT name FROM sqlite_master');
  expect([await prefs.get('units'), await tables()]).toEqual(['mi', [{ name: 'points' }]]);
  await database.remove('drives');
  expect(await tables()).toEqual([]);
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
  await setLocked(true);
  await device.keepAwake.hold();
  await setLocked(false);
  expect(phone.app.awake).toBe(true);
  await device.keepAwake.release();
  await setLocked(false);
  expect(phone.app.awake).toBe(false);
});

test('the phone buzzes', async () => {
  await device.haptics.buzz();
  expect(phone.buzzes).toBe(1);
});
