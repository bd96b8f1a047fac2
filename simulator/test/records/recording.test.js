import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createConvoy } from '@convoy/client/convoy';
import { unpackPoints } from '@convoy/core/drives/packing';
import { MAX_PIECES } from '@convoy/core/schemas/drive';
import { fixAt } from '../../../core/test/support/fixes.js';
import { until } from '../support/until.js';
import { countRows, databaseOf, startPhones } from './phones.js';

const switches = ({ device }) => [device.location.isRunning(), device.seen.awake];
const stop = (phone, save = true) => phone.convoy.recorder.finish({ save });

test('check 1: with location denied or reduced, no drive starts', async (t) => {
  const { phone } = await startPhones(t);
  for (const access of ['denied', 'approximate', 'whileUsing', 'servicesOff']) {
    phone.device.location.setAccess(access);
    await assert.rejects(phone.start(), { code: 'no_location' });
    assert.deepEqual([phone.recording().drive, ...switches(phone)], [null, false, false]);
    assert.equal(phone.convoy.location.store.getState().access, access);
  }
});

test('check 2: a drive with no GPS signal is not saved, and History is unchanged', async (t) => {
  const { phone, clock } = await startPhones(t);
  await phone.record(1);
  await phone.convoy.sync.now();
  const before = await phone.history();

  await phone.convoy.solo.start({ vehicleId: phone.vehicleId });
  assert.deepEqual(switches(phone), [true, true]);
  await phone.device.location.feed(fixAt(60, 0, { accuracyM: 900 }));
  await clock.advance(120_000);
  assert.deepEqual(await phone.convoy.solo.stop(), {
    drive: null,
    message: 'Drive not saved: no GPS signal',
  });
  assert.deepEqual(await phone.history(), before);
  assert.deepEqual(switches(phone), [false, false]);
});

test('the location task fires with no drive open: nothing is stored or sent, and the task stops', async (t) => {
  const { phone, proxy } = await startPhones(t);
  const heard = [];
  phone.convoy.recorder.onFix((fix) => heard.push(fix));
  const sentBefore = proxy.requests.length;
  await phone.device.location.start();
  await phone.device.location.feed(fixAt(0, 0));
  assert.deepEqual([heard, countRows(phone, 'open_points'), proxy.requests.length], [[], 0, sentBefore]);
  assert.equal(phone.device.location.isRunning(), false);
});

test('killed at 3 km, reopened and driven 2 km more: one drive of 5 km', async (t) => {
  const { phone } = await startPhones(t);
  await phone.start();
  await phone.drive(3);
  const before = phone.recording();
  await phone.relaunch();
  assert.deepEqual([phone.recording().drive, switches(phone)], [before.drive, [true, true]]);
  assert.equal(phone.recording().fuel.level.toFixed(3), before.fuel.level.toFixed(3));

  await phone.drive(2);
  await stop(phone);
  const drives = await phone.history();
  assert.deepEqual(
    drives.map(({ id, distanceKm, movingTimeS }) => [id, distanceKm, movingTimeS]),
    [[before.drive.id, 5, 300]],
  );
  assert.equal(phone.vehicle().currentLevel.toFixed(2), '49.60');
});

test('a headless relaunch on a locked phone loses none of the fixes that woke it', async (t) => {
  const { phone } = await startPhones(t);
  await phone.start();
  await phone.drive(1);
  phone.device = phone.device.relaunch({ active: false });
  phone.device.secrets.setLocked(true);
  phone.convoy = createConvoy({ device: phone.device });
  await phone.drive(1, { batch: 60 });
  assert.deepEqual(
    [Math.round(phone.recording().drive.distanceM), countRows(phone, 'open_points')],
    [2000, 121],
  );
});

test('a drive left open for a day is saved as it stood, and location stays off', async (t) => {
  const { phone, clock } = await startPhones(t);
  await phone.start();
  await phone.drive(1);
  const lastFixAt = clock.now();
  clock.jump(24 * 3_600_000);
  await phone.relaunch();
  assert.deepEqual([phone.recording().drive, ...switches(phone)], [null, false, false]);
  assert.deepEqual(
    (await phone.history()).map(({ distanceKm, endedAt }) => [distanceKm, endedAt]),
    [[1, lastFixAt]],
  );
});

test('losing permission pauses the recording, and getting it back resumes the same drive', async (t) => {
  const { phone, clock } = await startPhones(t);
  await phone.start();
  await phone.drive(1);
  phone.device.location.setAccess('approximate');
  await clock.advance(10_000);
  assert.equal(phone.recording().pausedBy, 'approximate');
  await phone.device.location.feed({ ...fixAt(0, 1100), ts: clock.now() }, { force: true });
  assert.equal(countRows(phone, 'open_points'), 61);

  await phone.device.lock();
  await phone.device.location.stop();
  phone.device.location.setAccess('granted');
  await phone.device.unlock();
  await until(() => phone.device.location.isRunning());
  await phone.drive(1);
  assert.deepEqual([phone.recording().pausedBy, (await stop(phone)).drive.distanceKm], [null, 2]);
});

test('the stretch driven without permission has no points, and counts as a straight line', async (t) => {
  const { phone } = await startPhones(t);
  await phone.start();
  await phone.drive(1);
  for (const access of ['denied', 'granted']) {
    phone.device.location.setAccess(access);
    await phone.convoy.location.check();
    await phone.drive(1);
  }
  assert.deepEqual([countRows(phone, 'open_points'), (await stop(phone)).drive.distanceKm], [121, 3]);
});

test('a locked phone notices a lost permission without a timer', async (t) => {
  const { phone } = await startPhones(t);
  await phone.start();
  await phone.device.lock();
  phone.device.location.setAccess('denied');
  await phone.device.location.feed([], { force: true });
  assert.equal(phone.recording().pausedBy, 'denied');
});

test('a full disk is shown, and loses nothing once there is room again', async (t) => {
  const { phone } = await startPhones(t);
  phone.mayCrash = true;
  await phone.start();
  await phone.drive(1);
  databaseOf(phone).pragma('query_only = ON');
  await phone.drive(1);
  assert.match(phone.recording().saveError, /storage/);
  await assert.rejects(stop(phone), { code: 'not_saved' });
  assert.equal(phone.device.location.isRunning(), false);

  databaseOf(phone).pragma('query_only = OFF');
  const { drive } = await stop(phone);
  assert.deepEqual([drive.distanceKm, (await phone.convoy.drives.trace(drive.id)).length], [2, 121]);
});

test('double taps on Start and Stop make one drive, and a Stop during a Start ends it', async (t) => {
  const { phone } = await startPhones(t);
  await Promise.all([phone.start(), phone.start()]);
  await assert.rejects(phone.start({ tripId: randomUUID() }), { code: 'already_driving' });
  await phone.drive(1);
  const [first, second] = await Promise.all([stop(phone), stop(phone)]);
  assert.deepEqual([first, (await phone.history()).length], [second, 1]);

  await Promise.all([phone.convoy.recorder.start({ vehicleId: phone.vehicleId }), stop(phone)]);
  assert.deepEqual([phone.recording().drive, ...switches(phone)], [null, false, false]);
});

test('a listener that throws, or that ends the drive, costs no fix', async (t) => {
  const { phone } = await startPhones(t);
  phone.mayCrash = true;
  await phone.start();
  phone.convoy.recorder.onFix(() => assert.fail('a broken listener'));
  const ended = new Promise((resolve) => phone.convoy.recorder.onFix(() => resolve(stop(phone))));
  await phone.drive(1, { batch: 60 });
  assert.equal((await ended).drive.distanceKm, 1);
});

test('a discarded drive never leaves the phone, but its fuel is used', async (t) => {
  const { phone, proxy } = await startPhones(t);
  await phone.start();
  await phone.drive(5, { everyS: 6 });
  const { drive } = await stop(phone, false);
  await phone.convoy.sync.now();
  await phone.convoy.drives.discard(drive.id);
  await phone.convoy.sync.now();
  assert.deepEqual([drive.unreviewed, await phone.history(), countRows(phone, 'pieces')], [true, [], 0]);
  assert.ok(!proxy.requests.some(({ call }) => call.includes('/drives')));
  assert.equal((await phone.onServer(`/vehicles/${phone.vehicleId}`)).currentLevel, 49.6);
});

test('a drive whose summary was never answered is saved at the next launch', async (t) => {
  const { phone } = await startPhones(t);
  await phone.start();
  await phone.drive(1);
  await stop(phone, false);
  await phone.relaunch();
  await phone.convoy.sync.now();
  assert.deepEqual(
    (await phone.history()).map(({ unreviewed, syncState }) => [unreviewed, syncState]),
    [[false, 'synced']],
  );
});

test('History pages newest first and filters, and Home has the last three', async (t) => {
  const { phone } = await startPhones(t);
  const tripId = randomUUID();
  for (const title of 'abcde')
    await phone.record(0.5, { title, tripId: 'bd'.includes(title) ? tripId : null });
  const titles = (drives) => drives.map(({ title }) => title).join('');
  const first = await phone.history({ limit: 2 });
  assert.deepEqual([titles(first), titles(await phone.history({ before: first[1] }))], ['ed', 'cba']);
  assert.equal(titles(await phone.history({ filter: 'solo' })), 'eca');
  assert.equal(titles(await phone.history({ filter: 'group' })), 'db');
  assert.equal(titles(await phone.convoy.drives.ofTrip(tripId)), 'bd');
  assert.equal(titles(phone.convoy.drives.store.getState().recent), 'edc');
});

test('a kill at any fix loses none of them, though a snapshot is written only now and then', async (t) => {
  const { phone } = await startPhones(t);
  await phone.start();
  for (const km of [0.05, 0.4, 1.05, 0.5]) {
    await phone.drive(km);
    const before = phone.recording();
    await phone.relaunch();
    assert.deepEqual(phone.recording().drive, before.drive);
    assert.equal(phone.recording().fuel.level.toFixed(4), before.fuel.level.toFixed(4));
  }
  assert.deepEqual([countRows(phone, 'open_points'), (await stop(phone)).drive.distanceKm], [121, 2]);
  assert.equal(phone.vehicle().currentLevel.toFixed(2), '49.84');
});

test('recording changes little more than one row a fix', async (t) => {
  const { phone } = await startPhones(t);
  const rowsChanged = () => databaseOf(phone).prepare('SELECT total_changes()').pluck().get();
  await phone.start();
  const before = rowsChanged();
  await phone.drive(5);
  assert.ok(rowsChanged() - before < 310, `${rowsChanged() - before} rows for 300 fixes`);
});

test('Stop on a full disk, then a kill: the drive stays stopped, and is saved once there is room', async (t) => {
  const { phone } = await startPhones(t);
  phone.mayCrash = true;
  await phone.start();
  await phone.drive(1);
  databaseOf(phone).pragma('query_only = ON');
  phone.device.disk.prefs.set = () => assert.fail('The disk is full.');
  await assert.rejects(stop(phone), { code: 'not_saved' });
  await phone.relaunch();
  assert.deepEqual([phone.recording().drive, ...switches(phone)], [null, false, false]);

  databaseOf(phone).pragma('query_only = OFF');
  delete phone.device.disk.prefs.set;
  await phone.relaunch();
  assert.deepEqual([phone.recording().drive, (await phone.history())[0].distanceKm], [null, 1]);
});

test('with no fix for 10 s the store says so, and shows no old speed', async (t) => {
  const { phone, clock } = await startPhones(t);
  const shown = () => [phone.recording().noFix, phone.recording().fix?.speedKmh];
  await phone.convoy.solo.start({ vehicleId: phone.vehicleId });
  assert.deepEqual(shown(), [true, undefined]);
  await phone.drive(0.05);
  await clock.advance(9000);
  assert.deepEqual(shown(), [false, 60]);
  await clock.advance(1000);
  assert.deepEqual(shown(), [true, null]);
  await phone.drive(0.05);
  assert.deepEqual(shown(), [false, 60]);
});

test('a solo drive with no vehicle is saved and backed up, and uses nobody’s fuel', async (t) => {
  const { phone } = await startPhones(t);
  const drive = await phone.record(5, { vehicleId: null });
  await phone.convoy.sync.now();
  const { distanceKm, vehicleId, fuelUsed } = await phone.onServer(`/drives/${drive.id}`);
  assert.deepEqual([distanceKm, vehicleId, fuelUsed, phone.vehicle().currentLevel], [5, null, null, 50]);
});

test('a drive that another phone has deleted goes when its trace is asked for', async (t) => {
  const { phone, addPhone } = await startPhones(t);
  const { id } = await phone.record(1);
  await phone.convoy.sync.now();
  const tablet = await addPhone({ sameAs: phone });
  await phone.convoy.drives.remove(id);
  await phone.convoy.sync.now();
  await assert.rejects(tablet.convoy.drives.trace(id), { message: /no longer in your account/ });
  assert.equal(await tablet.convoy.drives.get(id), null);
});

test('a drive whose trace is full is saved, and goes on as a new one with no point lost', async (t) => {
  const { phone } = await startPhones(t);
  const tripId = randomUUID();
  await phone.setOnline(false);
  await phone.start({ tripId, title: 'Long haul' });
  const database = databaseOf(phone);
  const addEmptyPiece = database.prepare("INSERT INTO pieces VALUES (?, ?, '')");
  for (let number = 0; number < MAX_PIECES - 11; number += 1)
    addEmptyPiece.run(phone.recording().drive.id, number);

  await phone.drive(400, { batch: 600 });
  assert.deepEqual(switches(phone), [true, true]);
  await stop(phone);

  const pieces = database.prepare('SELECT packed FROM pieces').pluck().all();
  assert.equal(pieces.flatMap(unpackPoints).length, 24_001);
  const drives = await phone.history();
  assert.deepEqual(
    drives.map((drive) => [drive.tripId, drive.title, drive.pieceCount <= MAX_PIECES]),
    Array(2).fill([tripId, 'Long haul', true]),
  );
  assert.equal(Math.round(drives[0].distanceKm + drives[1].distanceKm), 400);
  assert.equal(Math.round(phone.vehicle().currentLevel), 18);
});
