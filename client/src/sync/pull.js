import { deleteDrive, putDrive } from '../drives/drive-rows.js';
import { deleteEntry, deleteVehicle, putEntry, putVehicle } from '../garage/garage-rows.js';
import * as marks from './marks.js';
import { callsFor, dropCall, dropCallsFor } from './outbox-rows.js';
import { isOnPhone, queueDeletion, queueWhatWasLost } from './resend.js';

const TIME_FIELDS = ['at', 'createdAt', 'startedAt', 'endedAt'];

const withEpochTimes = (record) => ({
  ...record,
  ...Object.fromEntries(
    TIME_FIELDS.filter((name) => record[name]).map((name) => [name, Date.parse(record[name])]),
  ),
});

/** A page of changes as a list of `{kind, id, record}`, where a deletion has no record. */
const changesIn = ({ fuelEntries, vehicles, drives, deletedDriveIds }) =>
  [
    ...fuelEntries.map((entry) => [entry.kind, entry.id, !entry.deleted && entry]),
    ...vehicles.map((vehicle) => ['vehicle', vehicle.id, !vehicle.deletedAt && vehicle]),
    ...drives.map((drive) => ['drive', drive.id, drive]),
    ...deletedDriveIds.map((id) => ['drive', id]),
  ].map(([kind, id, record]) => ({ kind, id, record: record ? withEpochTimes(record) : null }));

const FUEL_ENTRY = { put: putEntry, remove: (sql, id, kind) => deleteEntry(sql, kind, id) };
const STORES = {
  vehicle: { put: putVehicle, remove: deleteVehicle },
  drive: { put: (sql, drive) => putDrive(sql, drive, 'synced'), remove: deleteDrive },
};
const storeOf = (kind) => STORES[kind] ?? FUEL_ENTRY;

/** Stores the server's record with this phone's unsent edits on top, unless it has been deleted. */
async function merge(sql, { kind, id, record }) {
  const unsent = await callsFor(sql, kind, id);
  if (unsent.some(({ method }) => method === 'delete')) return;
  // Only a restore from a backup brings a deleted record back.
  if (await marks.wasDeleted(sql, { kind, id })) return queueDeletion(sql, kind, record);
  const edits = [];
  for (const { method, body, seq } of unsent) {
    if (method === 'post') await dropCall(sql, seq);
    else edits.push(body);
  }
  await storeOf(kind).put(sql, Object.assign({}, record, ...edits));
}

async function forget(sql, { kind, id }) {
  await storeOf(kind).remove(sql, id, kind);
  await dropCallsFor(sql, kind, id);
  await marks.noteDeleted(sql, { kind, id });
}

async function applyChanges(sql, changes) {
  for (const change of changes) {
    await (change.record ? merge(sql, change) : forget(sql, change));
    await marks.stopExpecting(sql, change);
  }
}

/** Compares the phone with what the server kept up to `revision`, and goes on from there. */
async function recover({ database, request }, revision) {
  const kept = [];
  for (let page = { revision: 0, more: revision > 0 }; page.more;) {
    page = await request('get', `/changes?since=${page.revision}&until=${revision}`);
    kept.push(...changesIn(page));
  }
  await database.write(async (sql) => {
    await queueWhatWasLost(sql, kept);
    await applyChanges(sql, kept);
    await marks.expectNothing(sql);
    await marks.writeRevision(sql, revision, { more: true });
  });
}

async function pullPages(link, onChanged) {
  const { database, request } = link;
  for (let more = true; more;) {
    const since = await database.read(marks.readRevision);
    const page = await request('get', `/changes?since=${since ?? 0}`);
    if (page.restoredTo !== undefined) {
      await recover(link, page.restoredTo);
    } else {
      ({ more } = page);
      if (page.revision === since && (await database.read(marks.hasPulledAll))) return;
      await database.write(async (sql) => {
        await applyChanges(sql, changesIn(page));
        await marks.writeRevision(sql, page.revision, page);
      });
    }
    onChanged();
  }
}

/** Whether the server has lost a record between accepting it and this pull. Its revisions cannot show that. */
async function isAnyMissing(sql, expected) {
  for (const record of expected) {
    if (!(await marks.isExpected(sql, record))) continue;
    if (await isOnPhone(sql, record)) return true;
    await marks.stopExpecting(sql, record);
  }
  return false;
}

/** Fetches what changed on the server, from this phone or another. On a new install that is everything. */
export async function pull(link) {
  const { database, onPulled } = link;
  let changed = false;
  const onChanged = () => (changed = true);
  try {
    const expected = await database.read(marks.expectedRecords);
    await pullPages(link, onChanged);
    if (expected.length > 0 && (await database.write((sql) => isAnyMissing(sql, expected)))) {
      await recover(link, 0);
      await pullPages(link, onChanged);
    }
  } finally {
    if (changed) await onPulled();
  }
}
