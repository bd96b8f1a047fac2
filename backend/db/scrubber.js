import assert from 'node:assert';
import { readSync, statSync, writeSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { emptyLog } from './erase.js';
import { MAX_PAGES, zeroUnusedSpace } from './page-space.js';
import { sqliteFile } from './sqlite.js';

const SLICE_BYTES = 4 * 1024 * 1024;
const REST_MS = 5;
const LOG_IN_USE_REST_MS = 1000;
const CALLER_WAITS_MS = 5000;

const NO_FILE = { scrub: async () => {}, close: async () => {} };

/**
 * Clears what deleted rows leave in SQLite's file. `secure_delete` zeroes a row where it is, but not the copies
 * left in a page's free space each time that the row was moved. VACUUM would, but every query would wait for it.
 * So this zeroes the free space in the file itself, a slice at a time. It changes no byte that SQLite reads, and
 * so a kill at any moment leaves the database whole.
 */
export function createScrubber({ db, config, log }) {
  if (config.databaseUrl || config.inMemory) return NO_FILE;
  const path = sqliteFile(config.dataDir);
  const closing = new AbortController();
  const rest = (ms) => sleep(ms, null, { signal: closing.signal });
  let file = null;
  let last = Promise.resolve();
  let next = null;

  function scrubPages(slice, position, pageSize) {
    const length = readSync(file.fd, slice, 0, slice.length, position);
    assert(position + length <= MAX_PAGES * pageSize, 'The database is too large for SQLite.');
    for (let at = 0; at + pageSize <= length; at += pageSize) {
      const page = slice.subarray(at, at + pageSize);
      if (zeroUnusedSpace(page)) writeSync(file.fd, page, 0, pageSize, position + at);
    }
    return length;
  }

  /** Gives the number of bytes covered, or null while another program, such as a backup, is using the log. */
  const scrubSlice = (slice, position) =>
    db.connection().execute(async (connection) => {
      await emptyLog(connection);
      const { rows } = await sql`pragma page_size`.execute(connection);
      // With the write lock held and the log empty, no program can write to the file.
      const length = await connection.transaction().execute(async () => {
        return statSync(`${path}-wal`).size > 0 ? null : scrubPages(slice, position, rows[0].pageSize);
      });
      // SQLite's cached pages still hold the old bytes, and would write them back.
      await sql`pragma shrink_memory`.execute(connection);
      return length;
    });

  async function scrubAfter(previous) {
    await previous;
    next = null;
    const { rows } = await sql`pragma auto_vacuum`.execute(db);
    // Convoy never turns it on, but an operator might. Its map pages could be taken for a table's.
    assert(rows[0].autoVacuum === 0, 'Turn auto_vacuum off for this database.');
    file ??= await open(path, 'r+');
    const slice = Buffer.alloc(SLICE_BYTES);
    for (let position = 0, length; length !== 0; position += length ?? 0) {
      await rest(length === null ? LOG_IN_USE_REST_MS : REST_MS);
      length = await scrubSlice(slice, position);
    }
    await file.sync();
  }

  return {
    /** Callers close together share one pass. A long one goes on after this has resolved. */
    scrub({ waitMs = CALLER_WAITS_MS } = {}) {
      next ??= last = scrubAfter(last).catch((err) => {
        if (!closing.signal.aborted) log.warn({ err }, 'Could not clear the free space of the database file');
      });
      return Promise.race([next, sleep(waitMs, null, { ref: false })]);
    },

    async close() {
      closing.abort();
      await last;
      // Closing any handle on a file drops all of this process's locks on it, so SQLite's is closed first.
      await db.destroy();
      await file?.close();
    },
  };
}
