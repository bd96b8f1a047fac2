import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { driveThrough, east, START, startFleet } from '../support/fleet.js';
import { syncAll } from './phones.js';

/** Backs the server up, and gives the function that restores it. */
async function backUp(t, fleet) {
  const backup = mkdtempSync(path.join(tmpdir(), 'convoy-backup-'));
  t.after(() => rmSync(backup, { recursive: true }));
  await fleet.restartServer(() => cpSync(fleet.dataDir, backup, { recursive: true }));
  return () =>
    fleet.restartServer(() => {
      rmSync(fleet.dataDir, { recursive: true });
      cpSync(backup, fleet.dataDir, { recursive: true });
    });
}

test('a server restored from an older backup is sent what it lost, and syncing goes on', async (t) => {
  const fleet = await startFleet(t, { onDisk: true });
  const car = await fleet.addCar('Red van');
  const { garage, recorder, drives, sync } = car.convoy;
  const addVehicle = (name) => garage.addVehicle({ name, fuelType: 'diesel', capacity: 60 });
  async function record(title, vehicleId) {
    await recorder.start({ title, vehicleId });
    await driveThrough(car, START, east(2000));
    await fleet.run(12);
    car.halt();
    return (await recorder.finish({ save: true })).drive;
  }
  await record('Before', car.vehicleId);
  await syncAll(car);
  const restore = await backUp(t, fleet);

  const [camper, sold] = [await addVehicle('Camper'), await addVehicle('Sold')];
  await garage.addRefuel(camper.id, { at: fleet.clock.now(), amount: 30, full: true });
  await garage.correctLevel(camper.id, 40);
  const lost = await record('Lost', camper.id);
  await record('In the sold car', sold.id);
  await garage.removeVehicle(sold.id);
  await syncAll(car);
  const withoutTrace = await fleet.addPhone(car);
  await syncAll(withoutTrace);
  await withoutTrace.goOffline();
  await restore();
  await withoutTrace.goOnline();
  await syncAll(withoutTrace);
  assert.equal(withoutTrace.convoy.sync.store.getState().error, null);
  await record('After', camper.id);
  await syncAll(car);

  const { convoy: reinstalled } = await fleet.addPhone(car);
  await reinstalled.sync.now();
  const titles = (await reinstalled.drives.page()).map(({ title }) => title);
  assert.deepEqual(titles, ['After', 'In the sold car', 'Lost', 'Before']);
  assert.deepEqual(await reinstalled.drives.trace(lost.id), await drives.trace(lost.id));
  assert.deepEqual(reinstalled.garage.store.getState().vehicles, garage.store.getState().vehicles);
  assert.equal((await reinstalled.garage.refuels(camper.id)).length, 1);
  assert.deepEqual([sync.store.getState().error, drives.store.getState().unsyncedCount], [null, 0]);
});
