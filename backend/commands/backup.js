import { existsSync } from 'node:fs';
import { readConfig } from '../config.js';
import { withFile, writeWhole } from '../db/files.js';
import { postgresBackups } from '../db/postgres-backups.js';
import { sqliteBackups } from '../db/sqlite-backups.js';
import { SetupError } from '../errors.js';

const KINDS = [sqliteBackups, postgresBackups];

const kindFor = (config) => (config.databaseUrl ? postgresBackups : sqliteBackups);

const failedTo = (action) => (cause) => {
  throw new SetupError(`Cannot ${action}: ${cause.message || cause.code}`, { cause });
};

export async function backup(options, file) {
  const config = readConfig(options);
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  await writeWhole(file, (partial) => kindFor(config).dump(config, partial)).catch(failedTo('back up'));
  console.log(`Backed up the ${kindFor(config).name} database to ${file}`);
}

async function checkKind(file, wanted) {
  const { buffer } = await withFile(file, (handle) => handle.read(Buffer.alloc(16)));
  const found = KINDS.find(({ signature }) => buffer.toString('latin1').startsWith(signature));
  if (!found) throw new Error(`${file} is not a Convoy backup.`);
  if (found !== wanted) {
    throw new Error(
      `${file} is a ${found.name} backup, but this server uses ${wanted.name}. Check DATABASE_URL.`,
    );
  }
}

export async function restore(options, file) {
  const config = readConfig(options);
  const kind = kindFor(config);
  await checkKind(file, kind)
    .then(() => kind.load(config, file))
    .catch(failedTo('restore'));
  console.log(`Restored the ${kind.name} database from ${file}`);
}
