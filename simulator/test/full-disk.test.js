import assert from 'node:assert/strict';
import { test } from 'node:test';
import { databaseOf, startPhones } from './records/phones.js';
import { assertAllOff, setOff, startFleet, stateOf } from './support/fleet.js';
import { until } from './support/until.js';

function fillDisk(phone) {
  phone.mayCrash = true;
  databaseOf(phone).pragma('query_only = ON');
}

const makeRoom = (phone) => databaseOf(phone).pragma('query_only = OFF');

async function makeRoomAndComeBack(phone) {
  await phone.device.appState.setActive(false);
  makeRoom(phone);
  await phone.device.appState.setActive(true);
  await until(() => phone.convoy.drives.store.getState().recent.length > 0);
}

test('a trip that ends on a full disk says so, and its drive is saved once there is room', async (t) => {
  const fleet = await startFleet(t);
  const [car] = await fleet.startTrip([100]);
  setOff([car], [100]);
  await fleet.run(20);
  fillDisk(car);

  await car.convoy.live.end();

  assertAllOff(car);
  assert.match(stateOf(car).outcome.driveMessage, /storage/);
  await makeRoomAndComeBack(car);
});

test('a Stop that the disk refused is filed on coming back, and a kill no longer resumes it', async (t) => {
  const { phone } = await startPhones(t);
  await phone.start();
  await phone.drive(1);
  fillDisk(phone);
  await assert.rejects(phone.convoy.solo.stop(), { code: 'not_saved' });

  await makeRoomAndComeBack(phone);
  await phone.relaunch();

  assert.deepEqual([phone.recording().drive, phone.device.location.isRunning()], [null, false]);
});

for (const [what, leaveBehind] of [
  ['left open for a day', ({ clock }) => clock.jump(24 * 3_600_000)],
  ['whose summary was never answered', ({ phone }) => phone.convoy.solo.stop()],
]) {
  test(`the app opens on a full disk with a drive ${what}, and the next drive stays apart`, async (t) => {
    const { phone, clock } = await startPhones(t);
    await phone.start();
    await phone.drive(1);
    await leaveBehind({ phone, clock });
    fillDisk(phone);

    await phone.relaunch();
    assert.equal(phone.device.location.isRunning(), false);
    makeRoom(phone);
    await phone.record(2);
    await phone.convoy.sync.now();

    const { drives } = await phone.onServer('/drives');
    assert.deepEqual(
      drives.map(({ distanceKm }) => distanceKm),
      [2, 1],
    );
  });
}
