import fs from 'node:fs/promises';
import path from 'node:path';
import { CamelCasePlugin, FileMigrationProvider, Kysely, Migrator } from 'kysely';
import { SetupError } from '../errors.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const provider = new FileMigrationProvider({
  fs,
  path,
  migrationFolder: path.join(import.meta.dirname, 'migrations'),
});

/** Opens the database and brings its tables up to date, under a lock that other nodes wait for. */
export async function openDatabase(config, log) {
  let db;
  try {
    const dialect = config.databaseUrl ? postgresDialect(config, log) : sqliteDialect(config);
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir}`;
    throw new SetupError(`Cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}
