/** Finds deleted vehicles too, since drives and trips go on naming them. */
export const findVehicle = (db, ownerId, id) =>
  db
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();

export const listVehicles = (db, ownerId) =>
  db
    .selectFrom('vehicles')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/** Gives the new row, or nothing when the id is taken. */
export const insertVehicle = (db, values) =>
  db
    .insertInto('vehicles')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateVehicle = (db, id, values) =>
  db.updateTable('vehicles').set(values).where('id', '=', id).returningAll().executeTakeFirst();
