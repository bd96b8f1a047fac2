import { sql } from 'kysely';
import { BUSY_TIMEOUT_MS } from './sqlite.js';

/**
 * Makes deleted rows leave SQLite's files: until a checkpoint, the log still holds them. Waiting for a
 * backup that is reading the log would stop the relay, so then it is left to the hourly housekeeping.
 */
export async function eraseDeleted({ db, config }) {
  if (config.databaseUrl) return;
  await db.connection().execute(async (connection) => {
    const pragma = (text) => sql.raw(`pragma ${text}`).execute(connection);
    await pragma('busy_timeout = 0');
    await pragma('wal_checkpoint(truncate)').finally(() => pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`));
  });
}
