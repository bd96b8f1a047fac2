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

/** Some of a vehicle's rows, continuing after the row `after`. */
export const pageOfEntries = (db, ownerId, vehicleId, { after, limit }) =>
  db
    .selectFrom('fuelEntries')
    .select(['kind', 'id', 'details'])
    .where(matching({ ownerId, vehicleId }))
    .$if(Boolean(after), (query) =>
      query.where((row) => row(row.refTuple('kind', 'id'), '>', row.tuple(after.kind, after.id))),
    )
    .orderBy('kind')
    .orderBy('id')
    .limit(limit)
    .execute();

export const sizeOfLog = (db, ownerId, vehicleId) =>
  db
    .selectFrom('fuelEntries')
    .select(({ fn }) => [fn.sum(fn('length', ['details'])).as('bytes'), fn.countAll().as('count')])
    .where(matching({ ownerId, vehicleId }))
    .executeTakeFirstOrThrow();

export function saveEntry(db, ownerId, revision, { kind, id, vehicleId, deleted, ...fields }) {
  const details = deleted ? null : JSON.stringify(fields);
  return db
    .insertInto('fuelEntries')
    .values({ ownerId, kind, id, vehicleId, details, revision })
    .onConflict((conflict) => conflict.columns(['ownerId', 'kind', 'id']).doUpdateSet({ details, revision }))
    .execute();
}
