import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import { sqliteFile } from './sqlite.js';

// Queries wait during a rewrite, so rewrites may take only a twentieth of the time.
const REST_FACTOR = 19;
const CALLER_WAITS_MS = 5000;

const NO_FILE = { markNeeded: async () => {}, scrub: async () => {}, close: async () => {} };

/**
 * Rewrites SQLite's file after an account is deleted. `secure_delete` zeroes a row where it is, but not the
 * copies left in a page's free space each time that the row was moved. The file's `user_version` says whether
 * a rewrite is owed, so that one interrupted by a kill happens after the restart.
 */
export function createScrubber({ db, config, log }) {
  if (config.databaseUrl || config.inMemory) return NO_FILE;
  const closing = new AbortController();
  let last = Promise.resolve();
  let next = null;
  let restUntil = 0;

  // In a thread, so that positions and voice flow meanwhile. Holding the connection queues every query.
  const rewrite = () =>
    db.connection().execute(async (connection) => {
      next = null;
      const { rows } = await sql`pragma user_version`.execute(connection);
      if (!rows[0].userVersion) return;
      const worker = new Worker(new URL('scrub-worker.js', import.meta.url), {
        workerData: sqliteFile(config.dataDir),
        execArgv: [],
      });
      const [[tookMs]] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
      restUntil = performance.now() + tookMs * REST_FACTOR;
    });

  async function rewriteAfter(previous) {
    await previous;
    await sleep(Math.max(0, restUntil - performance.now()), null, { signal: closing.signal });
    await rewrite();
  }

  return {
    markNeeded: (trx) => sql`pragma user_version = 1`.execute(trx),

    /** Deletions close together share one rewrite. A long one goes on after this has resolved. */
    scrub() {
      next ??= last = rewriteAfter(last).catch((err) => {
        if (!closing.signal.aborted) log.warn({ err }, 'Could not rewrite the database file');
      });
      return Promise.race([next, sleep(CALLER_WAITS_MS, null, { ref: false })]);
    },

    close() {
      closing.abort();
      return last;
    },
  };
}
