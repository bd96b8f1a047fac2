import { setImmediate as otherWork } from 'node:timers/promises';
import { matching } from '../db/matching.js';

const REVISIONS_PER_MS = 1000;
const SLICE_ROWS = 250;
// Reading costs more for each byte than deleting, since an answer is parsed, checked and written out.
const SLICE_BYTES = { reading: 128 * 1024, deleting: 512 * 1024 };

/** The column that can be long, in the tables that have one, and the columns that tell an owner's rows apart. */
const SHAPES = {
  drivePieces: { long: 'packed', keys: ['driveId', 'number'] },
  fuelEntries: { long: 'details', keys: ['kind', 'id'] },
  drives: { keys: ['id'] },
  deletedDrives: { keys: ['id'] },
  vehicles: { keys: ['id'] },
};

export const RECORD_TABLES = Object.keys(SHAPES);

const firstRevisions = new WeakMap();

/**
 * Each run of the server numbers its revisions from the time of its first one. After a restore from a backup, the
 * revisions that were lost are therefore never used again, and a phone that names one shows what has happened.
 */
function firstRevisionOfRun(db) {
  if (!firstRevisions.has(db)) firstRevisions.set(db, Date.now() * REVISIONS_PER_MS);
  return firstRevisions.get(db);
}

async function takeRevision(trx, ownerId, atLeast) {
  const { revision } = await trx
    .insertInto('revisions')
    .values({ ownerId, revision: 1 })
    .onConflict((conflict) =>
      conflict.column('ownerId').doUpdateSet((row) => ({ revision: row('revisions.revision', '+', 1) })),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  if (revision >= atLeast) return revision;
  const gap = { ownerId, lastBefore: revision - 1, firstAfter: atLeast };
  await trx.insertInto('revisionGaps').values(gap).execute();
  await trx.updateTable('revisions').set({ revision: atLeast }).where(matching({ ownerId })).execute();
  return atLeast;
}

/**
 * Runs `change(trx, revision)` under the owner's next revision. Taking it locks the owner's row, so
 * their changes commit one at a time and in revision order, which is what lets a phone ask "since when".
 */
export const revise = (db, ownerId, change) =>
  db
    .transaction()
    .execute(async (trx) => change(trx, await takeRevision(trx, ownerId, firstRevisionOfRun(db))));

const owned = (db, table, ownerId) => db.selectFrom(table).where('ownerId', '=', ownerId);

const totalsOf = async (db, ownerId) =>
  (await owned(db, 'revisions', ownerId).selectAll().executeTakeFirst()) ?? { revision: 0, storedBytes: 0 };

export const latestRevision = async (db, ownerId) => (await totalsOf(db, ownerId)).revision;

/** What the owner's vehicles, fuel logs and drives take. The database's triggers keep the count. */
export const storedBytes = async (db, ownerId) => (await totalsOf(db, ownerId)).storedBytes;

/** The last revision before `revision`, if that one was skipped. */
export async function lastBeforeSkipped(db, ownerId, revision) {
  const gap = await owned(db, 'revisionGaps', ownerId)
    .select('lastBefore')
    .where('lastBefore', '<', revision)
    .where('firstAfter', '>', revision)
    .executeTakeFirst();
  return gap?.lastBefore;
}

const bytesColumn =
  (table) =>
  ({ fn, lit }) =>
    (SHAPES[table].long ? fn('octet_length', [SHAPES[table].long]) : lit(0)).as('bytes');

/** How many of `rows` make one slice of work: always the first, and then as many as fit. */
function countFitting(rows, maxBytes) {
  let total = 0;
  const firstOver = rows.findIndex(({ bytes }) => (total += bytes ?? 0) > maxBytes);
  return firstOver < 0 ? rows.length : Math.max(1, firstOver);
}

const changed = (db, table, ownerId, { after, upTo }) =>
  owned(db, table, ownerId).where('revision', '>', after).where('revision', '<=', upTo).orderBy('revision');

export const changedRows = (db, table, ownerId, range) =>
  changed(db, table, ownerId, range).selectAll().execute();

/** The revision at which a page of this table's changes is full, or else `range.upTo`. */
export async function endOfPage(db, table, ownerId, range) {
  const rows = await changed(db, table, ownerId, range)
    .select('revision')
    .select(bytesColumn(table))
    .limit(SLICE_ROWS + 1)
    .execute();
  const count = countFitting(rows.slice(0, SLICE_ROWS), SLICE_BYTES.reading);
  return count < rows.length ? rows[count - 1].revision : range.upTo;
}

/**
 * Deletes the owner's rows that match `values`. SQLite overwrites what it deletes, on this thread, so a long
 * history in one go would hold up the relay. It leaves no note for the phones.
 */
export async function deleteInSlices(db, table, ownerId, values = {}) {
  const { keys } = SHAPES[table];
  const wanted = matching({ ownerId, ...values });
  const inOrder = keys.reduce((query, key) => query.orderBy(key), db.selectFrom(table).where(wanted));
  for (;;) {
    const count = countFitting(
      await inOrder.select(bytesColumn(table)).limit(SLICE_ROWS).execute(),
      SLICE_BYTES.deleting,
    );
    if (count === 0) return;
    const slice = inOrder.select(['ownerId', ...keys]).limit(count);
    // Under the owner's lock, so that an upload under way finishes first instead of deadlocking.
    await revise(db, ownerId, (trx) =>
      trx
        .deleteFrom(table)
        .where((row) => row(row.refTuple('ownerId', ...keys), 'in', slice))
        .execute(),
    );
    await otherWork();
  }
}

export async function countOwned(db, table, ownerId) {
  const { count } = await owned(db, table, ownerId)
    .select((row) => row.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
