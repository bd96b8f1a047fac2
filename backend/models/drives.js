import { matching } from '../db/matching.js';

export const findDrive = (db, ownerId, id) =>
  db.selectFrom('drives').selectAll().where(matching({ ownerId, id })).executeTakeFirst();

/** Whole drives, newest first, continuing after the drive `before`. */
export const listDrives = (db, ownerId, { before, limit }) =>
  db
    .selectFrom('drives')
    .selectAll()
    .where(matching({ ownerId, complete: 1 }))
    .$if(Boolean(before), (query) =>
      query.where((row) => row(row.refTuple('startedAt', 'id'), '<', row.tuple(before.startedAt, before.id))),
    )
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

export const insertDrive = (db, values) =>
  db.insertInto('drives').values(values).returningAll().executeTakeFirst();

export const updateDrive = (db, ownerId, id, values) =>
  db.updateTable('drives').set(values).where(matching({ ownerId, id })).returningAll().executeTakeFirst();

export async function deleteDrive(db, ownerId, id, revision) {
  await db.deleteFrom('drives').where(matching({ ownerId, id })).execute();
  await db.insertInto('deletedDrives').values({ ownerId, id, revision }).execute();
}

export const wasDeleted = async (db, ownerId, id) =>
  Boolean(
    await db.selectFrom('deletedDrives').select('id').where(matching({ ownerId, id })).executeTakeFirst(),
  );

export const insertPiece = (db, values) =>
  db
    .insertInto('drivePieces')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const findPiece = (db, ownerId, driveId, number) =>
  db
    .selectFrom('drivePieces')
    .select('packed')
    .where(matching({ ownerId, driveId, number }))
    .executeTakeFirst();

export async function missingPieces(db, { ownerId, id, pieceCount }) {
  const rows = await db
    .selectFrom('drivePieces')
    .select('number')
    .where(matching({ ownerId, driveId: id }))
    .execute();
  const stored = new Set(rows.map(({ number }) => number));
  return [...Array(pieceCount).keys()].filter((number) => !stored.has(number));
}
