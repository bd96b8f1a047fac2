import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { writeWhole } from './files.js';
import { sqliteFile } from './sqlite.js';

/** VACUUM INTO copies one snapshot without holding up writers, and leaves deleted data behind. */
function copyDatabase(from, to) {
  const database = new Database(from, { readonly: true });
  try {
    if (database.pragma('quick_check', { simple: true }) !== 'ok') throw new Error(`${from} is damaged.`);
    if (database.pragma('table_info(users)').length === 0)
      throw new Error(`${from} is not a Convoy database.`);
    database.prepare('vacuum into ?').run(to);
  } finally {
    database.close();
  }
}

export const sqliteBackups = {
  name: 'SQLite',
  signature: 'SQLite format 3',

  async dump({ dataDir }, file) {
    if (!existsSync(sqliteFile(dataDir)))
      throw new Error(`there is no database in ${dataDir}. Check --data.`);
    copyDatabase(sqliteFile(dataDir), file);
  },

  async load({ dataDir }, file) {
    const target = sqliteFile(dataDir);
    if ([target, `${target}-wal`].some(existsSync)) {
      throw new Error(
        `${dataDir} has a database already. Stop the server and move convoy.sqlite* away first.`,
      );
    }
    await mkdir(dataDir, { recursive: true });
    await writeWhole(target, async (partial) => copyDatabase(file, partial));
  },
};
