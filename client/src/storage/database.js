import { ApiFailure, signedOut } from '../api/failure.js';
import { migrate } from './migrations.js';
import { createSerialQueue } from '../serial-queue.js';

const PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON';

export const databaseName = (owner) => `convoy-${owner.key}.db`;

function saveFailure(cause) {
  const message = 'This could not be saved on the phone. Free some storage space and try again.';
  return Object.assign(new ApiFailure({ code: 'not_saved', message, retryable: true }), { cause });
}

/**
 * The open account's database. All work takes turns, because expo-sqlite's transactions are not
 * exclusive: any other statement would run inside them.
 */
export function createDatabase(device) {
  const enqueue = createSerialQueue();
  let sql = null;

  const read = (work) => enqueue(() => (sql ? work(sql) : Promise.reject(signedOut())));

  return {
    read,

    /** Runs `work(sql)` in a transaction. */
    write: (work) =>
      read(async () => {
        let result;
        try {
          await sql.withTransactionAsync(async () => void (result = await work(sql)));
        } catch (error) {
          throw error instanceof ApiFailure ? error : saveFailure(error);
        }
        return result;
      }),

    open: (owner) =>
      enqueue(async () => {
        const opened = await device.database.open(databaseName(owner));
        try {
          await opened.execAsync(PRAGMAS);
          await migrate(opened);
        } catch (error) {
          await opened.closeAsync();
          throw error;
        }
        sql = opened;
      }),

    /** Rewrites the file, since deleted rows stay in its log and can leave fragments in its pages. */
    compact: () => read(() => sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),

    close: () =>
      enqueue(() => {
        const closing = sql;
        sql = null;
        return closing?.closeAsync();
      }),

    remove: (owner) => enqueue(() => device.database.remove(databaseName(owner))),
  };
}
