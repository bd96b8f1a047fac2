import { inChunks } from '../../db/in-chunks.js';

/** Writes entries straight into a vehicle's log, which is far quicker than a call for each. */
export function fillLog(db, ownerId, vehicleId, entries) {
  const rows = entries.map(({ kind, id, ...fields }) => {
    const details = JSON.stringify({ ...fields, fuelType: 'diesel' });
    return { ownerId, vehicleId, kind, id, details, revision: 1 };
  });
  return inChunks(rows, (some) => db.insertInto('fuelEntries').values(some).execute());
}
