import { randomUUID } from 'node:crypto';
import { matching } from '../db/matching.js';

// A closed account is one that has been deleted, and whose row waits until its records are erased.
const openUsers = (db) => db.selectFrom('users').where('deletedAt', 'is', null);

export const findUserById = (db, id) => openUsers(db).selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByEmail = (db, email) =>
  openUsers(db).selectAll().where('email', '=', email).executeTakeFirst();

/** Gives the new row, or nothing when the address is taken. */
export const insertUser = (db, values) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), ...values })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateUser = (db, id, values) =>
  db
    .updateTable('users')
    .set(values)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

/** Reads a user and holds the row until the transaction ends. SQLite has no FOR UPDATE, hence the write. */
export const lockUser = (trx, idOrEmail) =>
  trx
    .updateTable('users')
    .set((row) => ({ units: row.ref('units') }))
    .where(matching(idOrEmail))
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

export const hasAnyUser = async (db) => Boolean(await openUsers(db).select('id').limit(1).executeTakeFirst());

export const listUsers = (db) =>
  openUsers(db)
    .leftJoin('revisions', 'revisions.ownerId', 'users.id')
    .select(['email', 'emailVerifiedAt', 'displayName', 'createdAt', 'storedBytes'])
    .orderBy('email')
    .execute();

/** The address is free again at once. The id takes its place, since the column must be unique. */
export const markUserClosed = (db, id, deletedAt) =>
  updateUser(db, id, { deletedAt, email: id, passwordHash: null });

export const idsOfClosedUsers = async (db) =>
  (await db.selectFrom('users').select('id').where('deletedAt', 'is not', null).execute()).map(
    ({ id }) => id,
  );

export const isUserStored = async (db, id) =>
  Boolean(await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst());

export const deleteUser = (db, id) => db.deleteFrom('users').where('id', '=', id).execute();
