import { randomBytes } from 'node:crypto';

const PROBE_BYTES = 24 * 1024;

// SQLite reports a disk quota or a limit on file size as a failed write. 53100 is PostgreSQL's disk_full.
export const isDiskFull = (error) => /^(SQLITE_(FULL|IOERR_(WRITE|SHMSIZE))|53100)$/.test(error?.code);

/** Finds out by writing, since the disk may be another machine's. It leaves no row behind. */
export const hasRoom = (db) =>
  db
    .transaction()
    .execute(async (trx) => {
      const filler = randomBytes(PROBE_BYTES).toString('base64');
      await trx.insertInto('writeProbes').values({ filler }).execute();
      await trx.deleteFrom('writeProbes').execute();
      return true;
    })
    .catch((error) => (isDiskFull(error) ? false : Promise.reject(error)));
