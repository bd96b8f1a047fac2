import { toEntry } from '../models/fuel-entries.js';
import { changedRows, latestRevision } from '../models/revisions.js';
import { presentDrive } from '../schemas/drives.js';
import { presentEntry, presentVehicle } from '../schemas/vehicles.js';

const TABLES = ['vehicles', 'fuelEntries', 'drives', 'deletedDrives'];
const PAGE_SIZE = 250;

/** The records changed after revision `since`, a page at a time. */
export async function readChanges(db, ownerId, since) {
  const latest = await latestRevision(db, ownerId);
  // A phone is ahead of the server only after the server is restored from a backup.
  const after = since > latest ? 0 : since;
  const lists = await Promise.all(
    TABLES.map((table) => changedRows(db, table, ownerId, { after, upTo: latest, limit: PAGE_SIZE })),
  );
  const revision = Math.min(latest, ...lists.map((rows) => rows[PAGE_SIZE - 1]?.revision ?? latest));
  const [vehicles, entries, drives, deleted] = lists.map((rows) =>
    rows.filter((row) => row.revision <= revision),
  );
  return {
    vehicles: vehicles.map(presentVehicle),
    fuelEntries: entries.map(toEntry).map(presentEntry),
    drives: drives.filter(({ complete }) => complete).map(presentDrive),
    deletedDriveIds: deleted.map(({ id }) => id),
    revision,
    more: revision < latest,
  };
}
