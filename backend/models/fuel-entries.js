import { matching } from '../db/matching.js';

// An entry's own fields are JSON in `details`, as the log is only ever read whole. Deleting one empties
// `details` and keeps the row, so that a repeated upload cannot bring it back.
export const toEntry = ({ kind, id, vehicleId, details }) => ({
  kind,
  id,
  vehicleId,
  ...(details === null ? { deleted: true } : JSON.parse(details)),
});

export async function findEntry(db, ownerId, kind, id) {
  const row = await db
    .selectFrom('fuelEntries')
    .selectAll()
    .where(matching({ ownerId, kind, id }))
    .executeTakeFirst();
  return row && toEntry(row);
}

export async function listEntries(db, ownerId, vehicleId) {
  const rows = await db
    .selectFrom('fuelEntries')
    .select(['kind', 'id', 'vehicleId', 'details'])
    .where(matching({ ownerId, vehicleId }))
    .where('details', 'is not', null)
    .execute();
  return rows.map(toEntry);
}

export async function logBytes(db, ownerId, vehicleId) {
  const { bytes } = await db
    .selectFrom('fuelEntries')
    .select(({ fn }) => fn.sum(fn('length', ['details'])).as('bytes'))
    .where(matching({ ownerId, vehicleId }))
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}

export function saveEntry(db, ownerId, revision, { kind, id, vehicleId, deleted, ...fields }) {
  const details = deleted ? null : JSON.stringify(fields);
  return db
    .insertInto('fuelEntries')
    .values({ ownerId, kind, id, vehicleId, details, revision })
    .onConflict((conflict) => conflict.columns(['ownerId', 'kind', 'id']).doUpdateSet({ details, revision }))
    .execute();
}

export const deleteEntriesOf = (db, ownerId, vehicleId) =>
  db.deleteFrom('fuelEntries').where(matching({ ownerId, vehicleId })).execute();
