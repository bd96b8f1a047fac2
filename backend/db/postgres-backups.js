import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

/** The password goes by the environment, since other users can read a command line. */
async function runTool(tool, databaseUrl, args) {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const common = ['--no-password', '--no-owner', '--no-privileges', `--dbname=${url}`];
  await promisify(execFile)(tool, [...common, ...args], { env }).catch((error) => {
    const missing = `${tool} is not on the PATH. Install PostgreSQL's client programs.`;
    throw new Error(error.code === 'ENOENT' ? missing : error.stderr.trim());
  });
}

async function hasTables(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const tables = client.query('select 1 from pg_tables where schemaname = current_schema()');
  return (await tables.finally(() => client.end())).rowCount > 0;
}

export const postgresBackups = {
  name: 'PostgreSQL',
  signature: 'PGDMP',

  dump: ({ databaseUrl }, file) => runTool('pg_dump', databaseUrl, ['--format=custom', `--file=${file}`]),

  async load({ databaseUrl }, file) {
    if (await hasTables(databaseUrl))
      throw new Error('the database at DATABASE_URL has tables. Name an empty one.');
    await runTool('pg_restore', databaseUrl, ['--single-transaction', path.resolve(file)]);
  },
};
