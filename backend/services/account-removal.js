import { insertMarks, isMarked } from '../models/deletion-marks.js';
import { deleteCodesOf } from '../models/one-time-codes.js';
import { deleteInSlices, RECORD_TABLES, revise } from '../models/revisions.js';
import { listSessionsOf } from '../models/sessions.js';
import { deleteUser, findUserById, idsOfClosedUsers, isUserStored, markUserClosed } from '../models/users.js';
import { createKeyedQueue } from '../queues.js';
import { digest } from './secrets.js';
import { SESSION_LIFETIME_MS } from './sessions.js';

const FOREIGN_KEY_VIOLATIONS = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

/**
 * An account goes in two steps. Closing it is one transaction, so a failure leaves it either whole or deleted
 * for good. Erasing its records then takes as long as it needs, and any node can take that up again.
 */
export function createAccountRemoval(app) {
  const { db, clock, log, scrubber, sessions } = app;
  const enqueue = createKeyedQueue();

  const close = (userId) =>
    db.transaction().execute(async (trx) => {
      const user = await findUserById(trx, userId);
      if (!user) return;
      await deleteCodesOf(trx, user);
      await markUserClosed(trx, userId, clock.now());
      const expiresAt = clock.now() + SESSION_LIFETIME_MS;
      const ofTokens = (await listSessionsOf(trx, userId)).map(({ tokenHash }) => ({
        digest: tokenHash,
        expiresAt,
      }));
      await insertMarks(trx, [{ digest: digest(userId), expiresAt: null }, ...ofTokens]);
    });

  async function deleteRows(userId) {
    if (!(await isUserStored(db, userId))) return;
    try {
      await app.trips.releaseUser(userId);
      await sessions.revokeAllOf(userId);
      for (const table of RECORD_TABLES) await deleteInSlices(db, table, userId);
      await revise(db, userId, (trx) => deleteUser(trx, userId));
    } catch (error) {
      // A call that was under way has made or joined a trip in the meantime, or another node has finished.
      if (!FOREIGN_KEY_VIOLATIONS.includes(error.code)) throw error;
      await deleteRows(userId);
    }
  }

  async function erase(userId, scrubOptions) {
    await enqueue(userId, () => deleteRows(userId));
    await scrubber.scrub(scrubOptions);
  }

  return {
    close,
    erase,

    /** Once the account is closed this succeeds, since what is left to erase is taken up again. */
    async remove(userId) {
      await close(userId);
      await erase(userId).catch((err) => log.warn({ err }, 'Could not finish erasing an account'));
    },

    /** For accounts that a kill left half erased, or that the `users remove` command has closed. */
    async eraseClosed() {
      for (const userId of await idsOfClosedUsers(db)) await erase(userId, { waitMs: 0 });
    },

    /** `unknown` is an account that this database never held, as after a restore from an older backup. */
    async statusOf(userId) {
      if (await findUserById(db, userId)) return 'exists';
      return (await isMarked(db, digest(userId))) ? 'deleted' : 'unknown';
    },
  };
}
