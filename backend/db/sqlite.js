import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

export const BUSY_TIMEOUT_MS = 5000;

export const sqliteFile = (dataDir) => path.join(dataDir, 'convoy.sqlite');

// SQLite can roll a schema change back, so a kill during a migration leaves nothing half made.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// A deferred transaction fails at once, instead of waiting, if another process wrote since it began.
class ImmediateDriver extends SqliteDriver {
  #database;

  constructor({ database }) {
    super({ database });
    this.#database = database;
  }

  // On a full disk SQLite rolls back by itself, and the failure of a second rollback would hide the cause.
  async rollbackTransaction(connection) {
    if (this.#database.inTransaction) await super.rollbackTransaction(connection);
  }

  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function createPrivateFile(file) {
  mkdirSync(path.dirname(file), { recursive: true });
  closeSync(openSync(file, 'a', 0o600));
  return file;
}

export function openSqlite(file) {
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
  ]) {
    database.pragma(pragma);
  }
  return database;
}

export function sqliteDialect({ dataDir, inMemory }) {
  const database = openSqlite(inMemory ? ':memory:' : createPrivateFile(sqliteFile(dataDir)));
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new TransactionalAdapter(),
    createDriver: () => new ImmediateDriver({ database }),
  });
}
