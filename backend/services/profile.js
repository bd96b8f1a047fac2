import { eraseDeleted } from '../db/erase.js';
import { ApiError, unauthorized } from '../errors.js';
import { deleteCode } from '../models/one-time-codes.js';
import { deleteSessionsOf, findSession, updateSession } from '../models/sessions.js';
import { deleteUser, findUserById, lockUser, updateUser } from '../models/users.js';
import { presentUser } from '../schemas/account.js';
import { countAttempt } from './account-limits.js';
import { hashSecret, secretMatches } from './secrets.js';

const CODE_STANDS_FOR_PASSWORD_MS = 30 * 60 * 1000;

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

  return {
    read: async (userId) => presentUser(await load(userId)),

    async update(userId, changes) {
      const before = await load(userId);
      const { displayName = before.displayName, units = before.units } = changes;
      const user = stillThere(await updateUser(db, userId, { displayName, units }));
      if (displayName !== before.displayName) await cluster.publish('user.renamed', { userId });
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
      const { email } = await load(userId);
      await app.trips.releaseUser(userId);
      const revokedIds = await db.transaction().execute(async (trx) => {
        await deleteCode(trx, email);
        await lockUser(trx, email);
        const sessionIds = await deleteSessionsOf(trx, userId);
        await deleteUser(trx, userId);
        await scrubber.markNeeded(trx);
        return sessionIds;
      });
      await sessions.announceRevoked(revokedIds);
      await eraseDeleted(app);
      await scrubber.scrub();
    },
  };
}
