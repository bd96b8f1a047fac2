const idsOf = async (query) => (await query.execute()).map(({ id }) => id);

const tripsOf = (db, userId) =>
  db
    .selectFrom('tripMembers')
    .innerJoin('trips', 'trips.id', 'tripMembers.tripId')
    .select('trips.id')
    .where('userId', '=', userId);

export const allTripIdsOf = (db, userId) => idsOf(tripsOf(db, userId));

export const openTripIdsOf = (db, userId) =>
  idsOf(
    tripsOf(db, userId)
      .where('endedAt', 'is', null)
      .where('state', '!=', 'left')
      .orderBy('createdAt', 'desc'),
  );

export const tripUnderWay = (db, userId) =>
  tripsOf(db, userId).select('name').where('underWay', '=', 1).executeTakeFirst();

export const openTripIdByCode = async (db, code) =>
  (
    await idsOf(
      db.selectFrom('trips').select('id').where('inviteCode', '=', code).where('endedAt', 'is', null),
    )
  )[0];

export const dueTripIds = (db, now) => idsOf(db.selectFrom('trips').select('id').where('dueAt', '<=', now));

export const activeTripIds = (db) =>
  idsOf(db.selectFrom('trips').select('id').where('status', '=', 'active'));

export const tripRevisions = (db, ids) =>
  db.selectFrom('trips').select(['id', 'revision']).where('id', 'in', ids).execute();

export const postponeAbandonment = (db, ids, { dueAt, ifBefore }) =>
  db
    .updateTable('trips')
    .set({ dueAt })
    .where('id', 'in', ids)
    .where('dueReason', '=', 'abandoned')
    .where('dueAt', '<', ifBefore)
    .execute();

export const ownedVehicle = (db, ownerId, id) =>
  db
    .selectFrom('vehicles')
    .select('id')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

/** How many trips the user has led, ended ones included, plus their stops. */
export async function countLedRows(db, userId) {
  const led = db.selectFrom('tripMembers').where('userId', '=', userId).where('hasLed', '=', 1);
  const count = async (query) =>
    (await query.select(({ fn }) => fn.countAll().as('count')).executeTakeFirstOrThrow()).count;
  return (await count(led)) + (await count(led.innerJoin('stops', 'stops.tripId', 'tripMembers.tripId')));
}
