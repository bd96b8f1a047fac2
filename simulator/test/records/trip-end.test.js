import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startPhones } from './phones.js';

const tripId = randomUUID();
const brief = (drives) =>
  drives.map((drive) => [drive.tripId, drive.distanceKm, drive.movingTimeS, drive.fuelUsed.toFixed(2)]);

const SPLIT = [
  [null, 10, 600, '0.80'],
  [tripId, 2, 120, '0.16'],
];

async function driveOnPastTheEnd(t) {
  const { phone, clock } = await startPhones(t);
  await phone.start({ tripId });
  await phone.drive(2, { everyS: 6 });
  const endedAt = clock.now();
  await phone.drive(10, { everyS: 6 });
  return { phone, endedAt };
}

async function assertSplit(phone, endedAt) {
  await phone.convoy.sync.now();
  const drives = await phone.history();
  assert.deepEqual([brief(drives), drives[1].endedAt], [SPLIT, endedAt]);
  assert.deepEqual(brief((await phone.onServer('/drives')).drives), SPLIT);
  const onServer = await phone.onServer(`/vehicles/${phone.vehicleId}`);
  for (const { currentLevel } of [phone.vehicle(), onServer]) assert.equal(currentLevel.toFixed(2), '49.04');
}

test('what was driven after a trip’s end becomes a solo drive, and its fuel is used once', async (t) => {
  const { phone, endedAt } = await driveOnPastTheEnd(t);
  const { drive, laterDrive } = await phone.convoy.recorder.finishTrip(tripId, { endedAt });
  assert.deepEqual(brief([laterDrive, drive]), SPLIT);
  assert.equal(phone.device.location.isRunning(), false);
  const again = await phone.convoy.recorder.finishTrip(tripId, { endedAt });
  assert.deepEqual(again, { drive: null, message: null, laterDrive: null });
  await assertSplit(phone, endedAt);
});

test('a drive that was already backed up is cut too, and a solo drive under way goes on', async (t) => {
  const { phone, endedAt } = await driveOnPastTheEnd(t);
  await phone.convoy.recorder.finishTrip(tripId);
  await phone.convoy.sync.now();
  await phone.start();
  assert.equal((await phone.convoy.recorder.finishTrip(tripId, { endedAt })).laterDrive.distanceKm, 10);
  assert.equal(phone.device.location.isRunning(), true);
  await assertSplit(phone, endedAt);
});

test('a drive that began after the end is solo as a whole', async (t) => {
  const { phone, clock } = await startPhones(t);
  await phone.start({ tripId });
  await phone.drive(10, { everyS: 6 });
  const { drive } = await phone.convoy.recorder.finishTrip(tripId, { endedAt: clock.now() - 3_600_000 });
  assert.deepEqual([drive, brief(await phone.history())], [null, [SPLIT[0]]]);
});
