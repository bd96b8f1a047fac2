import { driveChanges } from '@convoy/core/schemas/drive';
import { refuelFields, vehicleFields } from '@convoy/core/schemas/vehicle';
import { findDrive, putDrive, queueDrive, wholeDrives } from '../drives/drive-rows.js';
import {
  addEntry,
  addVehicle,
  allVehicles,
  entriesOf,
  findEntry,
  findVehicle,
} from '../garage/garage-rows.js';
import { callsFor, isCreation, queueCall } from './outbox-rows.js';

const EDITABLE = { vehicle: vehicleFields, refuel: refuelFields, drive: driveChanges };

function callOn(kind, { id, vehicleId }, method, body) {
  const path = kind === 'refuel' ? `/vehicles/${vehicleId}/refuels/${id}` : `/${kind}s/${id}`;
  return { kind, id, vehicleId: kind === 'refuel' ? vehicleId : undefined, method, path, body };
}

export const queueDeletion = (sql, kind, record) => queueCall(sql, callOn(kind, record, 'delete'));

function findOnPhone(sql, { kind, id }) {
  if (kind === 'vehicle') return findVehicle(sql, id);
  return kind === 'drive' ? findDrive(sql, id) : findEntry(sql, kind, id);
}

export const isOnPhone = async (sql, record) => Boolean(await findOnPhone(sql, record));

async function queueLostEdits(sql, { kind, id, record: theirs }) {
  const ours = theirs && (await findOnPhone(sql, { kind, id }));
  if (!ours) return;
  const differs = (name) =>
    ours[name] !== undefined && JSON.stringify(ours[name]) !== JSON.stringify(theirs[name]);
  if (kind === 'distance' && differs('legs')) return addEntry(sql, ours);
  const changes = Object.keys(EDITABLE[kind]?.shape ?? {}).filter(differs);
  if (changes.length === 0) return;
  await queueCall(
    sql,
    callOn(kind, ours, 'patch', Object.fromEntries(changes.map((name) => [name, ours[name]]))),
  );
}

/**
 * Queues the records and edits that a server has lost. `kept` lists what it has from before the loss, as
 * `{kind, id, record}`. This phone had pulled past that point, so where the two differ the phone's is newer.
 */
export async function queueWhatWasLost(sql, kept) {
  const keptNames = new Set(kept.map(({ kind, id }) => `${kind}:${id}`));
  const isKept = (kind, id) => keptNames.has(`${kind}:${id}`);
  const isLost = async (kind, id) => !isKept(kind, id) && !(await callsFor(sql, kind, id)).some(isCreation);

  for (const change of kept) await queueLostEdits(sql, change);
  const vehicles = await allVehicles(sql);
  for (const vehicle of vehicles) {
    if (await isLost('vehicle', vehicle.id)) await addVehicle(sql, vehicle);
    for (const entry of await entriesOf(sql, vehicle.id)) {
      if (await isLost(entry.kind, entry.id)) await addEntry(sql, entry);
    }
  }
  for (const stored of await wholeDrives(sql)) {
    if (isKept('drive', stored.id)) continue;
    // A deleted vehicle cannot be sent again, and the server refuses a drive in one that it does not know.
    const hasVehicle =
      isKept('vehicle', stored.vehicleId) || vehicles.some(({ id }) => id === stored.vehicleId);
    const drive = hasVehicle ? stored : { ...stored, vehicleId: null };
    await putDrive(sql, drive, 'local');
    if (await isLost('drive', drive.id)) await queueDrive(sql, drive);
  }
}
