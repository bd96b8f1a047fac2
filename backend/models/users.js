import { randomUUID } from 'node:crypto';

export const findUserById = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Gives the new row, or nothing when the address is taken. */
export const insertUser = (db, values) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), ...values })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateUser = (db, id, values) =>
  db.updateTable('users').set(values).where('id', '=', id).returningAll().executeTakeFirst();

/** Reads a user and holds the row until the transaction ends. SQLite has no FOR UPDATE, hence the write. */
export const lockUser = (trx, email) =>
  trx
    .updateTable('users')
    .set((row) => ({ units: row.ref('units') }))
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();

export const deleteUser = (db, id) => db.deleteFrom('users').where('id', '=', id).execute();
