import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepareLine } from '@convoy/core/route/line';
import { formatConsumption } from '@convoy/core/units/format';
import fc from 'fast-check';
import { straightRoads } from '../../../backend/test/support/straight-roads.js';
import { fixAt } from '../../../core/test/support/fixes.js';
import { countRows, startPhones, syncAll } from './phones.js';

const fuelOf = ({ currentLevel, learnedConsumption, sampleCount }) => ({
  currentLevel,
  learnedConsumption,
  sampleCount,
});
const fuelOnServer = async (phone) => fuelOf(await phone.onServer(`/vehicles/${phone.vehicleId}`));
const shown = ({ learnedConsumption }) => formatConsumption(learnedConsumption, 'petrol', 'km');

test('check 7: a recorded 500 km and a full refuel of 35 L give 7.0 L/100 km, on phone and server', async (t) => {
  const { phone } = await startPhones(t);
  await phone.refuel(40);
  await phone.start();
  await phone.drive(500, { kmh: 100, everyS: 9 });
  const { level, pct, rangeKm } = phone.recording().fuel;
  assert.deepEqual([level, pct, rangeKm].map(Math.round), [10, 20, 125]);
  const { drive } = await phone.convoy.recorder.finish({ save: true });
  assert.equal(drive.fuelUsed.toFixed(1), '40.0');

  await phone.refuel(35);
  assert.deepEqual([shown(phone.vehicle()), phone.vehicle().sampleCount], ['7.0 L/100 km', 1]);
  await phone.convoy.drives.remove(drive.id);
  await phone.convoy.sync.now();
  assert.deepEqual(await fuelOnServer(phone), fuelOf(phone.vehicle()));
  assert.equal(shown(phone.vehicle()), '7.0 L/100 km');
});

test('a refuel logged mid-drive with no signal splits the drive, and syncs once', async (t) => {
  const { phone } = await startPhones(t);
  await phone.refuel(40);
  await phone.setOnline(false);
  await phone.start();
  await phone.drive(105, { everyS: 6 });
  assert.equal(Math.round(phone.vehicle().currentLevel), 42);
  await phone.refuel(10.5);
  assert.deepEqual([phone.recording().fuel.level, shown(phone.vehicle())], [50, '10.0 L/100 km']);
  await phone.drive(20, { everyS: 6 });
  assert.equal(phone.recording().fuel.level.toFixed(2), '48.00');

  await phone.convoy.recorder.finish({ save: true });
  await phone.setOnline(true);
  await phone.convoy.sync.now();
  assert.equal((await fuelOnServer(phone)).currentLevel.toFixed(2), '48.00');
  assert.equal((await phone.onServer(`/vehicles/${phone.vehicleId}/refuels`)).refuels.length, 2);
});

test('a corrected level is where the next drive starts from', async (t) => {
  const { phone } = await startPhones(t);
  await phone.record(10);
  await phone.convoy.garage.correctLevel(phone.vehicleId, 4.8);
  await phone.start();
  assert.equal(phone.recording().fuel.rangeKm, 60);
});

test('a refuel cannot be dated in the future', async (t) => {
  const { phone, clock } = await startPhones(t);
  await assert.rejects(phone.refuel(30, { at: clock.now() + 3 * 86_400_000 }), ({ fields }) =>
    Boolean(fields.at),
  );
  assert.equal((await phone.refuel(30, { at: clock.now() + 3_600_000 })).at, clock.now());
});

test('a vehicle made offline is sent on demand, and edits to it on two phones both hold', async (t) => {
  const { phone, proxy, addPhone } = await startPhones(t);
  proxy.fault = () => 'fail';
  const { id } = await phone.convoy.garage.addVehicle({ name: 'Camper', fuelType: 'diesel', capacity: 80 });
  await assert.rejects(phone.convoy.garage.ensureSynced(id), { retryable: true });
  proxy.fault = () => null;
  await phone.convoy.garage.ensureSynced(id);

  const tablet = await addPhone({ sameAs: phone });
  await tablet.setOnline(false);
  await tablet.convoy.garage.editVehicle(id, { name: 'Old camper', fuelType: 'diesel', capacity: 80 });
  await phone.convoy.garage.editVehicle(id, { name: 'Camper', fuelType: 'diesel', capacity: 90 });
  await tablet.setOnline(true);
  await syncAll(phone, tablet, phone);
  for (const { convoy } of [phone, tablet]) {
    const { name, capacity } = convoy.garage.store.getState().vehicles.find((vehicle) => vehicle.id === id);
    assert.deepEqual([name, capacity], ['Old camper', 90]);
  }
});

test('deleting a vehicle keeps its drives, even those that another phone has yet to send', async (t) => {
  const { phone, addPhone } = await startPhones(t);
  const tablet = await addPhone({ sameAs: phone });
  await phone.setOnline(false);
  await phone.start();
  await assert.rejects(phone.convoy.garage.removeVehicle(phone.vehicleId), { code: 'drive_active' });
  await phone.drive(1);
  await phone.convoy.recorder.finish({ save: true });
  await phone.refuel(5);
  await tablet.convoy.garage.removeVehicle(phone.vehicleId);
  await tablet.convoy.sync.now();

  await phone.setOnline(true);
  await syncAll(phone, tablet);
  for (const each of [phone, tablet]) {
    assert.deepEqual(
      [each.vehicle(), (await each.history()).length, countRows(each, 'outbox')],
      [undefined, 1, 0],
    );
    assert.equal(each.convoy.sync.store.getState().error, null);
  }
});

test('two phones and the server end up alike, whatever the order of entry and of syncing', async (t) => {
  const { phone, proxy, clock, addPhone } = await startPhones(t);
  const phones = [phone, await addPhone({ sameAs: phone })];

  async function onRefuel(each, pick, change) {
    const refuels = await each.convoy.garage.refuels(each.vehicleId);
    // A pull may remove the refuel between the two calls.
    if (refuels.length)
      await change(refuels[pick % refuels.length].id).catch(({ code }) => assert.equal(code, 'not_found'));
  }
  const ACTIONS = {
    drive: (each, n) => each.record(n, {}),
    fill: (each, n) => each.refuel(n / 8),
    backDate: (each, n) => each.refuel(n / 10, { at: clock.now() - n * 60_000, full: n % 2 === 0 }),
    edit: (each, n) => onRefuel(each, n, (id) => each.convoy.garage.editRefuel(id, { amount: n / 7 })),
    remove: (each, n) => onRefuel(each, n, (id) => each.convoy.garage.removeRefuel(id)),
    correct: (each, n) => each.convoy.garage.correctLevel(each.vehicleId, n * 4),
    toggleSignal: (each, n) => each.setOnline(n % 2 === 0),
    loseReplies: (each, n) => (proxy.fault = () => n % 2 === 0 && 'loseReply'),
    sync: (each) => each.convoy.sync.now(),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(1), fc.integer({ min: 1, max: 12 }));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const { id } = await phone.convoy.garage.addVehicle({ name: 'Van', fuelType: 'petrol', capacity: 50 });
      await syncAll(...phones);
      for (const each of phones) each.vehicleId = id;
      for (const [action, who, n] of steps) await ACTIONS[action](phones[who], n);

      proxy.fault = () => null;
      for (const each of phones) await each.setOnline(true);
      await syncAll(...phones, ...phones);
      const expected = await fuelOnServer(phone);
      assert.ok(expected.currentLevel >= 0 && expected.currentLevel <= 50);
      for (const each of phones)
        assert.deepEqual([fuelOf(each.vehicle()), countRows(each, 'outbox')], [expected, 0]);
      assert.deepEqual(...(await Promise.all(phones.map((each) => each.history()))));
      assert.deepEqual(...(await Promise.all(phones.map((each) => each.convoy.garage.refuels(id)))));
    }),
    { seed: 84, numRuns: 15, endOnFailure: true },
  );
});

test('a refuel dated early tomorrow, or in 2300, is refused in plain words, new or edited', async (t) => {
  const { phone, clock } = await startPhones(t);
  const { id } = await phone.refuel(30);
  const fields = { at: 'Choose today or an earlier date.' };
  for (const at of [new Date(clock.now()).setHours(24, 1), Date.UTC(2300, 0)]) {
    await assert.rejects(phone.refuel(30, { at }), { fields });
    await assert.rejects(phone.convoy.garage.editRefuel(id, { at }), { fields });
  }
});

test('a refuel and its vehicle are marked until the server has it', async (t) => {
  const { phone, proxy } = await startPhones(t);
  const marks = async () =>
    [phone.vehicle(), ...(await phone.convoy.garage.refuels(phone.vehicleId))].map(
      ({ syncState }) => syncState,
    );
  proxy.fault = () => 'fail';
  await phone.refuel(30);
  await phone.convoy.sync.now();
  assert.deepEqual(await marks(), ['local', 'local']);
  proxy.fault = () => null;
  await phone.convoy.sync.now();
  assert.deepEqual(await marks(), ['synced', 'synced']);
});

test('changed to electric offline, a car starts afresh on phone and server, and learns from charges to 80%', async (t) => {
  const { phone, clock } = await startPhones(t);
  const { garage } = phone.convoy;
  await garage.editVehicle(phone.vehicleId, { seedConsumption: 6 });
  await phone.convoy.sync.now();
  await phone.setOnline(false);
  await phone.refuel(40, { odometerKm: 0 });
  await phone.refuel(35, { odometerKm: 500 });
  const drive = await phone.record(10);
  await garage.editVehicle(phone.vehicleId, { fuelType: 'electric', capacity: 60 });
  assert.deepEqual([phone.vehicle().consumption, phone.vehicle().pct], [18, 100]);

  for (const odometerKm of [1000, 1240]) {
    clock.jump(60_000);
    await phone.refuel(36, { full: false, levelAfter: 48, odometerKm });
  }
  await phone.setOnline(true);
  await phone.convoy.sync.now();
  const expected = { currentLevel: 48, learnedConsumption: 15, sampleCount: 1 };
  assert.deepEqual([fuelOf(phone.vehicle()), await fuelOnServer(phone)], [expected, expected]);
  assert.equal((await phone.history())[0].fuelType, drive.fuelType);
});

test('a route with 4 km of road and a 60 km ferry uses 0.3 L, also across a restart at sea', async (t) => {
  const { phone } = await startPhones(t);
  const [start, end] = [fixAt(0, 0), fixAt(0, 64_000)];
  const route = { ...(await straightRoads().route([start, end])), ferries: [{ fromM: 2000, toM: 62_000 }] };
  await phone.start();
  phone.convoy.guide.follow({ route, line: prepareLine([start, end]), stops: [], doneStopIds: [] });
  await phone.drive(2);
  await phone.drive(30, { kmh: 30, everyS: 9 });
  await phone.relaunch();
  await phone.drive(30, { kmh: 30, everyS: 9 });
  await phone.drive(2);
  const { drive } = await phone.convoy.recorder.finish({ save: true });
  await phone.convoy.sync.now();
  assert.deepEqual([drive.distanceKm, drive.fuelUsed.toFixed(1)], [64, '0.3']);
  for (const { currentLevel } of [phone.vehicle(), await fuelOnServer(phone)])
    assert.equal(currentLevel.toFixed(1), '49.7');
});
