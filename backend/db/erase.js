import { sql } from 'kysely';

/** Makes deleted rows leave SQLite's files: until a checkpoint, the log still holds them. */
export async function eraseDeleted({ db, config }) {
  if (!config.databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
