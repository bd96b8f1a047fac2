import { setImmediate as otherWork } from 'node:timers/promises';
import { eraseDeleted } from '../db/erase.js';
import { ApiError, unauthorized } from '../errors.js';
import { deleteSomeDrives } from '../models/drives.js';
import { deleteCode } from '../models/one-time-codes.js';
import { revise } from '../models/revisions.js';
import { deleteSessionsOf, findSession, updateSession } from '../models/sessions.js';
import { deleteUser, findUserById, lockUser, updateUser } from '../models/users.js';
import { presentUser } from '../schemas/account.js';
import { countAttempt } from './account-limits.js';
import { hashSecret, secretMatches } from './secrets.js';

const CODE_STANDS_FOR_PASSWORD_MS = 30 * 60 * 1000;
const DRIVES_DELETED_AT_ONCE = 20;
const FOREIGN_KEY_VIOLATIONS = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

function wrongPassword(currentPassword) {
  const problem = currentPassword ? 'That is not your current password.' : 'Enter your current password.';
  const message = `${problem} If you have forgotten it, confirm your address with a code first.`;
  return new ApiError(403, 'wrong_password', message, { fields: { currentPassword: message } });
}

/** The account may be deleted, or the session revoked, while one of its calls is under way. */
function stillThere(row) {
  if (!row) throw unauthorized();
  return row;
}

export function createProfile(app) {
  const { db, clock, cluster, limits, scrubber, sessions } = app;
  const load = async (userId) => stillThere(await findUserById(db, userId));

  async function mayReplacePassword(user, sessionId, currentPassword) {
    if (!user.passwordHash) return true;
    const { codeUsedAt } = stillThere(await findSession(db, sessionId));
    if (codeUsedAt !== null && clock.now() - codeUsedAt < CODE_STANDS_FOR_PASSWORD_MS) return true;
    return Boolean(currentPassword) && secretMatches(user.passwordHash, currentPassword);
  }

  /** Resolves to the ids of the sessions that went with it. */
  async function deleteAccount(userId) {
    const { email } = await load(userId);
    await app.trips.releaseUser(userId);
    // SQLite overwrites what it deletes, on this thread: years of drives in one go would hold up the relay.
    while (await deleteSomeDrives(db, userId, DRIVES_DELETED_AT_ONCE)) await otherWork();
    // Under the owner's revision, so that an upload under way finishes first instead of deadlocking.
    return revise(db, userId, async (trx) => {
      await deleteCode(trx, email);
      await lockUser(trx, email);
      const sessionIds = await deleteSessionsOf(trx, userId);
      await deleteUser(trx, userId);
      await scrubber.markNeeded(trx);
      return sessionIds;
    }).catch((error) => {
      // Another of the user's phones has made or joined a trip in the meantime.
      if (FOREIGN_KEY_VIOLATIONS.includes(error.code)) return deleteAccount(userId);
      throw error;
    });
  }

  return {
    read: async (userId) => presentUser(await load(userId)),

    async update(userId, changes) {
      if (Object.keys(changes).length === 0) return presentUser(await load(userId));
      const user = stillThere(await updateUser(db, userId, changes));
      if (changes.displayName) cluster.publish('user.renamed', { userId });
      return presentUser(user);
    },

    /** Replacing a password signs out every other device. Setting the first one does not. */
    async setPassword(userId, sessionId, { password, currentPassword }) {
      const before = await load(userId);
      await countAttempt(limits, 'setPassword', before);
      if (!(await mayReplacePassword(before, sessionId, currentPassword)))
        throw wrongPassword(currentPassword);
      const passwordHash = await hashSecret(password);
      const { user, revokedIds } = await db.transaction().execute(async (trx) => {
        const replaced = (await lockUser(trx, before.email))?.passwordHash;
        stillThere(await findSession(trx, sessionId));
        await updateSession(trx, sessionId, { codeUsedAt: null });
        return {
          user: await updateUser(trx, userId, { passwordHash }),
          revokedIds: replaced ? await deleteSessionsOf(trx, userId, { exceptId: sessionId }) : [],
        };
      });
      await sessions.announceRevoked(revokedIds);
      return presentUser(user);
    },

    async remove(userId) {
      const revokedIds = await deleteAccount(userId);
      await sessions.announceRevoked(revokedIds);
      await eraseDeleted(app);
      await scrubber.scrub();
    },
  };
}
