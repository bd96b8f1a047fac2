import { deleteDrive, putDrive } from '../drives/drive-rows.js';
import { deleteEntry, deleteVehicle, putEntry, putVehicle } from '../garage/garage-rows.js';
import { readMark, writeMark } from '../storage/rows.js';
import { callsFor, dropCallsFor } from './outbox-rows.js';
import { queueEverything } from './resend.js';

const TIME_FIELDS = ['at', 'createdAt', 'startedAt', 'endedAt'];

const withEpochTimes = (record) => ({
  ...record,
  ...Object.fromEntries(
    TIME_FIELDS.filter((name) => record[name]).map((name) => [name, Date.parse(record[name])]),
  ),
});

/** Stores the server's record with this phone's unsent edits on top, unless this phone has deleted it. */
async function merge(sql, kind, record, put) {
  const unsent = await callsFor(sql, kind, record.id);
  if (unsent.some(({ method }) => method === 'delete')) return;
  const edits = unsent.filter(({ method }) => method !== 'post').map(({ body }) => body);
  await put(sql, Object.assign(withEpochTimes(record), ...edits));
}

async function forget(sql, kind, id) {
  await (kind === 'vehicle' ? deleteVehicle(sql, id) : deleteEntry(sql, kind, id));
  await dropCallsFor(sql, kind, id);
}

const putSyncedDrive = (sql, drive) => putDrive(sql, drive, 'synced');

async function applyChanges(sql, { vehicles, fuelEntries, drives, deletedDriveIds, revision }) {
  for (const entry of fuelEntries) {
    await (entry.deleted ? forget(sql, entry.kind, entry.id) : merge(sql, entry.kind, entry, putEntry));
  }
  for (const vehicle of vehicles) {
    await (vehicle.deletedAt
      ? forget(sql, 'vehicle', vehicle.id)
      : merge(sql, 'vehicle', vehicle, putVehicle));
  }
  for (const drive of drives) await merge(sql, 'drive', drive, putSyncedDrive);
  for (const id of deletedDriveIds) await deleteDrive(sql, id);
  await writeMark(sql, 'revision', revision);
}

export const hasPulled = async (sql) => (await readMark(sql, 'revision')) !== null;

/** Fetches what changed on the server, from this phone or another. On a new install that is everything. */
export async function pull({ database, request, onPulled }) {
  let since = await database.read((sql) => readMark(sql, 'revision'));
  let changed = false;
  try {
    for (let more = true; more;) {
      const changes = await request('get', `/changes?since=${since ?? 0}`);
      if (changes.revision === since) break;
      const wasRestoredFromBackup = changes.revision < since;
      await database.write(async (sql) => {
        if (wasRestoredFromBackup) await queueEverything(sql);
        await applyChanges(sql, changes);
      });
      [since, more, changed] = [changes.revision, changes.more, true];
    }
  } finally {
    if (changed) await onPulled();
  }
}
