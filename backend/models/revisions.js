/**
 * Runs `change(trx, revision)` under the owner's next revision. Taking it locks the owner's row, so
 * their changes commit one at a time and in revision order, which is what lets a phone ask "since when".
 */
export const revise = (db, ownerId, change) =>
  db.transaction().execute(async (trx) => {
    const { revision } = await trx
      .insertInto('revisions')
      .values({ ownerId, revision: 1 })
      .onConflict((conflict) =>
        conflict.column('ownerId').doUpdateSet((row) => ({ revision: row('revisions.revision', '+', 1) })),
      )
      .returning('revision')
      .executeTakeFirstOrThrow();
    return change(trx, revision);
  });

const owned = (db, table, ownerId) => db.selectFrom(table).where('ownerId', '=', ownerId);

export async function latestRevision(db, ownerId) {
  const row = await owned(db, 'revisions', ownerId).select('revision').executeTakeFirst();
  return row?.revision ?? 0;
}

export const changedRows = (db, table, ownerId, { after, upTo, limit }) =>
  owned(db, table, ownerId)
    .selectAll()
    .where('revision', '>', after)
    .where('revision', '<=', upTo)
    .orderBy('revision')
    .limit(limit)
    .execute();

export async function countOwned(db, table, ownerId) {
  const { count } = await owned(db, table, ownerId)
    .select((row) => row.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
