export const insertSession = (db, values) => db.insertInto('sessions').values(values).execute();

export const findLiveSession = (db, tokenHash, now) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'expiresAt', 'displayName'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();

/** The most recently used first, to the day. */
export const listSessionsOf = (db, userId) =>
  db
    .selectFrom('sessions')
    .select(['id', 'tokenHash'])
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();

export const findSession = (db, id) =>
  db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();

export const findLiveSessionIds = async (db, ids, now) =>
  (
    await db.selectFrom('sessions').select('id').where('id', 'in', ids).where('expiresAt', '>', now).execute()
  ).map((row) => row.id);

export const updateSession = (db, id, values) =>
  db.updateTable('sessions').set(values).where('id', '=', id).execute();

const deletedIds = async (query) => (await query.returning('id').execute()).map((row) => row.id);

export const deleteSession = (db, id) => deletedIds(db.deleteFrom('sessions').where('id', '=', id));

export const deleteSessionsOf = (db, userId, { exceptId = '' } = {}) =>
  deletedIds(db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', exceptId));

export const deleteExpiredSessions = (db, now) =>
  deletedIds(db.deleteFrom('sessions').where('expiresAt', '<=', now));
