import { east, eventually, setUpApp } from '../support/app';
import { playOut } from '../support/fakes/audio-api';
import { deliverFixes, runLocationTask } from '../support/fakes/location';
import { isIos, isMusicDucked, phone, setLocked } from '../support/phone';

// The real client over the native adapters, with no screen and with timers that never fire.

const app = setUpApp();
const FROZEN = { frozenTimers: true };

/** One batch at 72 km/h, a fix a second, with the speed unknown. The drive began at `beganAt`. */
const driveStretch = (beganAt, fromM, toM) =>
  deliverFixes(
    Array.from({ length: (toM - fromM) / 20 + 1 }, (_, step) => {
      const atM = fromM + step * 20;
      return { ...east(atM), ts: beganAt + atM * 50 };
    }),
  );

const parkAt = (m) => deliverFixes([{ ...east(m), speedKmh: 0 }]);

/** The fix that the app is relaunched for. On Android its event stays open. */
async function wakeWith(convoy, fix) {
  deliverFixes([fix]);
  await convoy.ready;
}

async function joinTripAndLock() {
  const { convoy, userId, vehicleId } = await app.signUp(FROZEN);
  await convoy.live.start(await convoy.trips.join({ code: await app.startTrip(), vehicleId }));
  await eventually(() => expect(convoy.live.store.getState().connection).toBe('online'));
  await setLocked(true);
  return { convoy, userId };
}

/** Fixes keep coming, as they do on a phone, until the other car sees this one at `m`. */
const isSeenAt = (userId, m) =>
  eventually(async () => {
    await parkAt(m);
    expect(Math.abs((await app.ask('rowOf', userId))?.alongRouteM - m)).toBeLessThan(15);
  });

test('field case: killed at 3 km and relaunched headless on a locked phone, it is one drive of 5 km', async () => {
  const { convoy, vehicleId } = await app.signUp(FROZEN);
  await convoy.solo.start({ vehicleId });
  const beganAt = Date.now();
  await setLocked(true);
  await driveStretch(beganAt, 0, 3000);
  await app.quit();

  const relaunched = app.launch(FROZEN);
  await wakeWith(relaunched, { ...east(3020), ts: beganAt + 3020 * 50 });
  await driveStretch(beganAt, 3040, 5000);
  await setLocked(false);
  expect(phone.locationTask.hasService).toBe(true);
  const { drive } = await relaunched.recorder.finish();
  expect(drive.distanceKm).toBeCloseTo(5, 1);
  expect(drive.topSpeedKmh).toBeCloseTo(72, 0);
  expect([phone.locationTask, phone.app.awake]).toEqual([null, false]);
});

test('field case: the task fires with no drive open, stores nothing and stops itself', async () => {
  const { convoy, vehicleId } = await app.signUp();
  await convoy.solo.start({ vehicleId });
  const leftOver = phone.locationTask;
  await convoy.solo.stop();
  await setLocked(true);
  await app.quit();

  phone.locationTask = leftOver;
  const relaunched = app.launch(FROZEN);
  await parkAt(0);
  expect([phone.locationTask, relaunched.recorder.store.getState().drive]).toEqual([null, null]);
  expect(await relaunched.drives.page({ filter: 'all', limit: 10 })).toEqual([]);
});

test('withdrawing "Always" pauses the recording, and restoring it resumes', async () => {
  const { convoy, vehicleId } = await app.signUp(FROZEN);
  const pausedBy = () => convoy.recorder.store.getState().pausedBy;
  await convoy.solo.start({ vehicleId });
  await setLocked(true);
  phone.location = 'whileUsing';
  await runLocationTask({ error: { code: 1, message: 'kCLErrorDenied' } });
  expect(pausedBy()).toBe('whileUsing');
  phone.location = 'always';
  await setLocked(false);
  await eventually(() => expect(pausedBy()).toBeNull());
});

test('a locked phone publishes, hears the channel, reconnects, and stops when the trip ends', async () => {
  const { convoy, userId } = await joinTripAndLock();
  await isSeenAt(userId, 1000);

  await app.ask('speak');
  await eventually(() => expect(playOut().length).toBeGreaterThan(1600));

  await setLocked(false);
  await app.setSignal(false);
  expect(convoy.talk.store.getState().notice).toBe('No connection');
  await setLocked(true);
  // An iPhone is not told of this.
  await app.setSignal(true);
  await isSeenAt(userId, 1020);

  await app.ask('endTrip');
  await eventually(() =>
    expect([phone.locationTask, isMusicDucked(), phone.app.awake]).toEqual([null, false, false]),
  );
  expect(convoy.talk.store.getState().status).toBe('closed');
  await eventually(() => expect(phone.notifications.join()).toMatch(/ended/));
});

test('field case: a token that cannot be read signs nobody out, and sharing resumes once it can', async () => {
  const { userId } = await joinTripAndLock();
  await app.quit();

  phone.unlockedSinceBoot = false;
  const relaunched = app.launch(FROZEN);
  await wakeWith(relaunched, { ...east(1000), speedKmh: 0 });
  expect(relaunched.account.store.getState().status).toBe('signedIn');
  expect(relaunched.api.token() === null).toBe(isIos);
  phone.unlockedSinceBoot = true;
  await isSeenAt(userId, 1000);
});
