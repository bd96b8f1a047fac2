// A mark is the digest of a deleted account's id, or of one of its tokens. Both were random, so a mark says
// nothing to anyone who does not hold the value already.

export const insertMarks = (db, marks) =>
  db
    .insertInto('deletionMarks')
    .values(marks)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const isMarked = async (db, digest) =>
  Boolean(
    await db.selectFrom('deletionMarks').select('digest').where('digest', '=', digest).executeTakeFirst(),
  );

export const deleteExpiredMarks = (db, now) =>
  db.deleteFrom('deletionMarks').where('expiresAt', '<=', now).execute();
