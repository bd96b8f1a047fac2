import { toEntry } from '../models/fuel-entries.js';
import { changedRows, endOfPage, lastBeforeSkipped, latestRevision } from '../models/revisions.js';
import { presentDrive } from '../schemas/drives.js';
import { presentEntry, presentVehicle } from '../schemas/vehicles.js';

const TABLES = ['vehicles', 'fuelEntries', 'drives', 'deletedDrives'];

/** The records changed after revision `since`, a page at a time. */
export async function readChanges(db, ownerId, { since, until = Infinity }) {
  const latest = await latestRevision(db, ownerId);
  // A caller knows a revision that the server does not only after the server is restored from a backup.
  const restoredTo = since > latest ? latest : await lastBeforeSkipped(db, ownerId, since);
  const wanted = { after: restoredTo === undefined ? since : 0, upTo: Math.min(latest, until) };

  const inEachTable = (query, range) => Promise.all(TABLES.map((table) => query(db, table, ownerId, range)));
  const revision = Math.min(...(await inEachTable(endOfPage, wanted)));
  const [vehicles, entries, drives, deleted] = await inEachTable(changedRows, { ...wanted, upTo: revision });
  return {
    vehicles: vehicles.map(presentVehicle),
    fuelEntries: entries.map(toEntry).map(presentEntry),
    drives: drives.filter(({ complete }) => complete).map(presentDrive),
    deletedDriveIds: deleted.map(({ id }) => id),
    revision,
    more: revision < wanted.upTo,
    restoredTo,
  };
}
