import { ApiError, unauthorized } from '../errors.js';
import { addressChangeKey } from '../models/one-time-codes.js';
import { deleteSessionsOf, findSession, updateSession } from '../models/sessions.js';
import { findUserByEmail, findUserById, lockUser, updateUser } from '../models/users.js';
import { presentUser } from '../schemas/account.js';
import { countAttempt } from './account-limits.js';
import { createOneTimeCodes } from './one-time-codes.js';
import { hashSecret, secretMatches } from './secrets.js';

const CODE_STANDS_FOR_PASSWORD_MS = 30 * 60 * 1000;
const TAKEN =
  'Another account has this address. Sign in to that one and delete it, or choose another address.';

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

/** A `caller` is the request: `{user: {id}, sessionId, network}`. */
export function createProfile(app) {
  const { db, clock, cluster, limits, sessions } = app;
  const codes = createOneTimeCodes(app);
  const load = async (userId) => stillThere(await findUserById(db, userId));

  /** Someone who only holds a session must not be able to lock the owner out. */
  async function requireOwner(user, { sessionId, network }, currentPassword) {
    await countAttempt(limits, 'confirmPassword', user);
    if (!user.passwordHash) return;
    const { codeUsedAt } = stillThere(await findSession(db, sessionId));
    if (codeUsedAt !== null && clock.now() - codeUsedAt < CODE_STANDS_FOR_PASSWORD_MS) return;
    if (!currentPassword || !(await secretMatches(user.passwordHash, currentPassword, network)))
      throw wrongPassword(currentPassword);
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
    async setPassword(caller, { password, currentPassword }) {
      const { sessionId } = caller;
      const before = await load(caller.user.id);
      await requireOwner(before, caller, currentPassword);
      const passwordHash = await hashSecret(password, caller.network);
      const { user, revokedIds } = await db.transaction().execute(async (trx) => {
        const replaced = stillThere(await lockUser(trx, { id: before.id })).passwordHash;
        stillThere(await findSession(trx, sessionId));
        await updateSession(trx, sessionId, { codeUsedAt: null });
        return {
          user: await updateUser(trx, before.id, { passwordHash }),
          revokedIds: replaced ? await deleteSessionsOf(trx, before.id, { exceptId: sessionId }) : [],
        };
      });
      await sessions.announceRevoked(revokedIds);
      return presentUser(user);
    },

    /** Answers alike whether or not another account has the address. */
    async requestAddressChange(caller, { email, currentPassword }) {
      const user = await load(caller.user.id);
      // An unproved address may be mistyped, and then no code could stand in for a forgotten password.
      if (user.emailVerifiedAt) await requireOwner(user, caller, currentPassword);
      return codes.send({ key: addressChangeKey(user.id), email, name: null }, caller.network);
    },

    async changeAddress({ user: { id }, sessionId, network }, { email, code }) {
      const useUpCode = await codes.check({ key: addressChangeKey(id), email, code }, network);
      return db.transaction().execute(async (trx) => {
        await useUpCode(trx);
        stillThere(await lockUser(trx, { id }));
        stillThere(await findSession(trx, sessionId));
        const holder = await findUserByEmail(trx, email);
        if (holder && holder.id !== id)
          throw new ApiError(409, 'email_taken', TAKEN, { fields: { email: TAKEN } });
        return presentUser(await updateUser(trx, id, { email, emailVerifiedAt: clock.now() }));
      });
    },
  };
}
