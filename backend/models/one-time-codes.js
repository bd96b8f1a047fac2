export const replaceCode = (db, { email, ...values }) =>
  db
    .insertInto('oneTimeCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();

/** Uses up a try in one statement, so that guesses sent together cannot share one. */
export const spendTry = (db, email, now) =>
  db
    .updateTable('oneTimeCodes')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('email', '=', email)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning(['codeHash', 'triesLeft'])
    .executeTakeFirst();

/** Gives the row to the one caller that takes the code. */
export const takeCode = (db, email, codeHash) =>
  db
    .deleteFrom('oneTimeCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .returning('triesLeft')
    .executeTakeFirst();

export const deleteCode = (db, email) => db.deleteFrom('oneTimeCodes').where('email', '=', email).execute();

export const deleteExpiredCodes = (db, now) =>
  db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
