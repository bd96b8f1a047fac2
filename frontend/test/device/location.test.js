import { notificationsShown } from '../support/fakes/alerts';
import { deliverFixes, position, runLocationTask } from '../support/fakes/location';
import { pauseBetweenFixes } from '../support/fakes/tasks';
import { isIos, killApp, loadDevice, phone, resetPhone, setLocked, settle } from '../support/phone';

const HERE = { lat: 42.5, lon: 1.5 };

function launch(changes) {
  resetPhone(changes);
  return loadDevice().location;
}

function collect(location) {
  const batches = [];
  location.onFixes(async (fixes) => batches.push(fixes));
  return batches;
}

function killAppAndItsTimers() {
  const now = Date.now();
  killApp();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

async function relaunchHeadless() {
  await launch().start();
  await setLocked(true);
  killAppAndItsTimers();
  const { location } = loadDevice();
  await location.start();
  return location;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['granted', {}],
  ['undetermined', { location: 'notAsked' }],
  ['denied', { location: 'never' }],
  ['whileUsing', { location: 'whileUsing' }],
  ['approximate', { precise: false }],
  ['approximate', { precise: false, location: 'whileUsing' }],
  ['servicesOff', { locationServices: false }],
])('access is %s with %j, and reading it shows no dialog', async (access, settings) => {
  expect(await launch(settings).access()).toBe(access);
  expect(phone.dialogs).toEqual([]);
});

test.each([
  [['whileUsing', 'always'], true, 'granted', ['location', 'always']],
  [['whileUsing', 'whileUsing'], true, 'whileUsing', ['location', 'always']],
  [['whileUsing', 'always'], false, 'approximate', ['location', 'always']],
  [['never'], true, 'denied', ['location']],
])('answering %j, precise %s, gives %s', async (locationAnswers, precise, access, dialogs) => {
  expect(await launch({ location: 'notAsked', locationAnswers, precise }).request()).toBe(access);
  expect(phone.dialogs).toEqual(dialogs);
});

test('location runs only between start and stop, set up so that it never pauses', async () => {
  const location = launch();
  expect(phone.locationTask).toBeNull();
  await location.start();
  expect(phone.locationTask).toMatchObject({
    hasService: true,
    options: { accuracy: 6, distanceInterval: 0, pausesUpdatesAutomatically: false },
  });
  await location.stop();
  await location.stop();
  await setLocked(true);
  await setLocked(false);
  expect(phone.locationTask).toBeNull();
});

test('a stop that overtakes a start wins', async () => {
  const location = launch();
  await Promise.all([location.start(), location.stop()]);
  expect(phone.locationTask).toBeNull();
});

test('a batch reaches a locked phone whole, with unknown speed and heading as null', async () => {
  const location = launch();
  const batches = collect(location);
  await location.start();
  await setLocked(true);
  await deliverFixes([
    { ...HERE, ts: 1000.4, speedKmh: 90, headingDeg: 45 },
    { ...HERE, ts: 2000, accuracyM: isIos ? -1 : 0 },
  ]);
  expect(batches).toEqual([
    [
      { ...HERE, ts: 1000, speedKmh: 90, headingDeg: 45, accuracyM: 5 },
      { ...HERE, ts: 2000, speedKmh: null, headingDeg: null, accuracyM: 9999 },
    ],
  ]);
});

test('a speed of 0 is believed on iOS only', async () => {
  const location = launch({ lastPosition: position({ ...HERE, speedKmh: 0 }) });
  expect((await location.current()).speedKmh).toBe(isIos ? 0 : null);
});

test('the task does not finish before the fixes are stored', async () => {
  const location = launch();
  const order = [];
  location.onFixes(() => settle().then(() => order.push('stored')));
  await location.start();
  await deliverFixes([HERE]).then(() => order.push('finished'));
  expect(order).toEqual(['stored', 'finished']);
});

test('a withdrawn permission is an empty batch, and the task can still be stopped', async () => {
  const location = launch();
  const batches = collect(location);
  await location.start();
  phone.location = 'never';
  await runLocationTask({ error: { code: 1, message: 'kCLErrorDenied' } });
  await setLocked(false);
  await location.stop();
  expect([batches, phone.locationTask]).toEqual([[[]], null]);
});

test('after a headless relaunch fixes arrive, and the service is back once the app is opened', async () => {
  const batches = collect(await relaunchHeadless());
  const finished = deliverFixes([HERE]);
  await settle();
  expect(batches).toHaveLength(1);
  await setLocked(false);
  await finished;
  expect(phone.locationTask.hasService).toBe(true);
});

test('with no screen, JavaScript outlives a gap in the fixes, and is let go when the drive stops', async () => {
  const location = await relaunchHeadless();
  const { app } = phone;
  for (let fix = 0; fix < 3; fix += 1) {
    deliverFixes([HERE]);
    await pauseBetweenFixes();
  }
  expect([phone.app === app, app.openTaskEvents]).toEqual([true, isIos ? 0 : 1]);
  await location.stop().then(settle);
  expect(app.openTaskEvents).toBe(0);
});

test('a relaunch that cannot bring back full-rate location asks, once, for Convoy to be opened', async () => {
  const location = await relaunchHeadless();
  await location.start();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(notificationsShown()).toEqual(isIos ? [] : [expect.stringMatching(/Open Convoy/)]);
});

test('an iPhone that kills the app mid-drive and does not relaunch it asks for Convoy to be opened', async () => {
  await launch().start();
  await setLocked(true);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(notificationsShown()).toEqual([]);
  killAppAndItsTimers();
  await jest.advanceTimersByTimeAsync(180_000);
  expect(notificationsShown()).toEqual(isIos ? [expect.stringMatching(/Open Convoy/)] : []);
});

test('nothing asks for Convoy to be opened while a drive runs locked, or after it', async () => {
  const location = launch();
  await location.start();
  await setLocked(true);
  await location.start();
  await location.stop();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(notificationsShown()).toEqual([]);
});

test.each(['granted', 'deniedOnce'])(
  'the first drive asks about notifications, and once they are %s later ones do not',
  async (notificationAnswer) => {
    await launch({ notificationAccess: 'undetermined', notificationAnswer }).start().then(settle);
    expect(phone.dialogs).toEqual(['notifications']);
    killApp();
    await loadDevice().location.start().then(settle);
    expect(phone.dialogs).toEqual(['notifications']);
  },
);

test('the current position is null without permission, and under a roof with only an old fix', async () => {
  expect(await launch({ location: 'never' }).current()).toBeNull();
  const current = launch({ lastPosition: position({ ...HERE, ts: Date.now() - 3_600_000 }) }).current();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await current).toBeNull();
});
