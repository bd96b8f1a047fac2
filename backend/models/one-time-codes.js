// A code's key, in the `email` column, is the address that it signs in, or names the account whose address it changes.
export const addressChangeKey = (userId) => `change ${userId}`;

export const replaceCode = (db, key, values) =>
  db
    .insertInto('oneTimeCodes')
    .values({ email: key, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();

/** Uses up a try in one statement, so that guesses sent together cannot share one. */
export const spendTry = (db, key, now) =>
  db
    .updateTable('oneTimeCodes')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('email', '=', key)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning(['codeHash', 'triesLeft'])
    .executeTakeFirst();

/** Gives the row to the one caller that takes the code. */
export const takeCode = (db, key, codeHash) =>
  db
    .deleteFrom('oneTimeCodes')
    .where('email', '=', key)
    .where('codeHash', '=', codeHash)
    .returning('triesLeft')
    .executeTakeFirst();

export const deleteCodesOf = (db, { id, email }) =>
  db
    .deleteFrom('oneTimeCodes')
    .where('email', 'in', [email, addressChangeKey(id)])
    .execute();

export const deleteExpiredCodes = (db, now) =>
  db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
