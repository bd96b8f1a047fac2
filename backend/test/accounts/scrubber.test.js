import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { openDatabase } from '../../db/database.js';
import { emptyLog } from '../../db/erase.js';
import { createScrubber } from '../../db/scrubber.js';
import { sqliteFile } from '../../db/sqlite.js';

test('a file that an operator switched to auto_vacuum is not written to, and the log says why', async (t) => {
  const config = { dataDir: mkdtempSync(path.join(tmpdir(), 'convoy-scrub-')) };
  t.after(() => rmSync(config.dataDir, { recursive: true }));
  const file = sqliteFile(config.dataDir);
  new Database(file).exec('pragma auto_vacuum = full; create table notes (text)').close();
  const db = await openDatabase(config);
  await emptyLog(db);
  const warnings = [];
  const scrubber = createScrubber({ db, config, log: { warn: ({ err }) => warnings.push(err.message) } });
  const before = readFileSync(file);

  await scrubber.scrub();
  await scrubber.close();

  assert.deepEqual(warnings, ['Turn auto_vacuum off for this database.']);
  assert.ok(readFileSync(file).equals(before));
});
