import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

export function postgresDialect({ databaseUrl }, log) {
  // Times and counts arrive as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // A restart of PostgreSQL raises 'error' on idle and busy connections alike; unheard, it ends the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}
