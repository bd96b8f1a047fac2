import { matching } from '../db/matching.js';

/** Finds deleted vehicles too, since drives and trips go on naming them. */
export const findVehicle = (db, ownerId, id) =>
  db.selectFrom('vehicles').selectAll().where(matching({ ownerId, id })).executeTakeFirst();

export const listVehicles = (db, ownerId) =>
  db
    .selectFrom('vehicles')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const insertVehicle = (db, values) =>
  db.insertInto('vehicles').values(values).returningAll().executeTakeFirst();

export const updateVehicle = (db, ownerId, id, values) =>
  db.updateTable('vehicles').set(values).where(matching({ ownerId, id })).returningAll().executeTakeFirst();
