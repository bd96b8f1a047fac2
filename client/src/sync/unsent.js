import { countUnsynced } from '../drives/drive-rows.js';
import { allVehicles } from '../garage/garage-rows.js';
import { readRecording } from '../recorder/recording-rows.js';
import { expectInPull, forgetPulls } from './marks.js';
import { allCalls, hasQueuedCalls, isCreation } from './outbox-rows.js';

/** What the server lacks: `{drives, refuels, otherChanges}` as counts, and `vehicles` as names. */
export async function describeUnsent(sql) {
  const calls = await allCalls(sql);
  const idsOf = (some) => new Set(some.map(({ id }) => id));
  const saved = (kind) => idsOf(calls.filter((call) => call.kind === kind && call.method !== 'delete'));
  const [vehicleIds, refuelIds] = [saved('vehicle'), saved('refuel')];
  // A drive's distance in the fuel log goes under the drive's id, and so counts with it.
  const driveIds = idsOf(calls.filter((call) => call.kind === 'drive' && isCreation(call)));
  const others = calls.filter(({ id }) => ![vehicleIds, refuelIds, driveIds].some((ids) => ids.has(id)));
  return {
    drives: await countUnsynced(sql),
    vehicles: (await allVehicles(sql)).filter(({ id }) => vehicleIds.has(id)).map(({ name }) => name),
    refuels: refuelIds.size,
    otherChanges: idsOf(others).size,
  };
}

export const hasUnsent = async (sql) =>
  (await hasQueuedCalls(sql)) || (await countUnsynced(sql)) > 0 || (await readRecording(sql)) !== null;

/** Erases what the server has. A vehicle stays if something unsent names it, since that cannot be sent without. */
export async function eraseBackedUp(sql) {
  await sql.execAsync(`
    DELETE FROM pieces WHERE drive_id IN (SELECT id FROM drives WHERE state = 'synced');
    DELETE FROM drives WHERE state = 'synced';
    DELETE FROM fuel_entries WHERE (kind, id) NOT IN (SELECT kind, id FROM outbox);
    DELETE FROM marks WHERE name = 'lastUsedId';
    DELETE FROM vehicles WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE vehicles.id IN (outbox.id, outbox.vehicle_id))
      AND NOT EXISTS (SELECT 1 FROM drives WHERE json_extract(drives.record, '$.vehicleId') = vehicles.id)
      AND NOT EXISTS (SELECT 1 FROM marks WHERE name = 'recording' AND instr(value, vehicles.id))`);
  await forgetPulls(sql);
  for (const { id } of await allVehicles(sql)) await expectInPull(sql, { kind: 'vehicle', id });
}
