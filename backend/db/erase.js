import { sql } from 'kysely';
import { BUSY_TIMEOUT_MS } from './sqlite.js';

/** Moves SQLite's log into its file, unless another program is reading it: waiting would stop the relay. */
export async function emptyLog(connection) {
  const pragma = (text) => sql.raw(`pragma ${text}`).execute(connection);
  await pragma('busy_timeout = 0');
  await pragma('wal_checkpoint(truncate)').finally(() => pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`));
}

/** Makes deleted rows leave SQLite's log. During a backup, that is left to the hourly housekeeping. */
export async function eraseDeleted({ db, config }) {
  if (!config.databaseUrl) await db.connection().execute(emptyLog);
}
