import { CODE_LIFETIME_MINUTES } from '@convoy/core/schemas/account';
import { ApiError } from '../errors.js';
import { replaceCode, spendTry, takeCode } from '../models/one-time-codes.js';
import { deleteSessionsOf, findSession, updateSession } from '../models/sessions.js';
import { findUserByEmail, insertUser, lockUser, updateUser } from '../models/users.js';
import { presentUser } from '../schemas/account.js';
import { countAttempt, forgiveAttempt } from './account-limits.js';
import { hashSecret, newCode, secretMatches } from './secrets.js';

const MAX_TRIES = 5;

const refuse = (code, message) => new ApiError(401, code, message, { fields: { code: message } });
const wrongCode = () => refuse('wrong_code', 'That code is wrong. Check the newest mail and try again.');
const spentCode = () => refuse('code_expired', 'That code no longer works. Ask for a new one.');

export function createCodeSignIn({ db, clock, limits, sessions, mailer }) {
  async function checkCode(email, code) {
    const stored = await spendTry(db, email, clock.now());
    if (!stored) throw spentCode();
    if (await secretMatches(stored.codeHash, code)) return stored.codeHash;
    throw stored.triesLeft > 0 ? wrongCode() : spentCode();
  }

  // Anyone can sign up with an address that is not theirs, so what they set up must not outlive its proof.
  async function dropUnprovenAccess(trx, user) {
    await updateUser(trx, user.id, { passwordHash: null });
    return deleteSessionsOf(trx, user.id);
  }

  async function admit(trx, email, caller) {
    const now = clock.now();
    await insertUser(trx, { email, createdAt: now });
    const before = await lockUser(trx, email);
    const ownSession = caller?.user.id === before.id && (await findSession(trx, caller.sessionId));
    const takesOver = !before.emailVerifiedAt && !ownSession;

    const revokedIds = takesOver ? await dropUnprovenAccess(trx, before) : [];
    const user = await updateUser(trx, before.id, { emailVerifiedAt: before.emailVerifiedAt ?? now });
    if (ownSession) await updateSession(trx, ownSession.id, { codeUsedAt: now });
    return {
      token: ownSession ? caller.token : await sessions.open(trx, user.id, { codeUsedAt: now }),
      user: presentUser(user),
      passwordRemoved: takesOver && before.passwordHash !== null,
      revokedIds,
    };
  }

  return {
    /** Does the same work, and gives the same answer, whether or not the address has an account. */
    async requestCode({ email }, network) {
      await countAttempt(limits, 'requestCode', { email, network });
      const code = newCode();
      const codeHash = await hashSecret(code);
      const expiresAt = clock.now() + CODE_LIFETIME_MINUTES * 60_000;
      await replaceCode(db, { email, codeHash, triesLeft: MAX_TRIES, expiresAt });
      const user = await findUserByEmail(db, email);
      // Until the address is proved, the name may be a stranger's message to its owner.
      const name = user?.emailVerifiedAt ? user.displayName : null;
      await mailer.sendCode({ to: email, code, name }).catch(async (error) => {
        // Retrying through an outage costs no allowance, so the unsent code must leave no guesses behind.
        if (error.status === 503 && (await takeCode(db, email, codeHash))?.triesLeft === MAX_TRIES) {
          await forgiveAttempt(limits, 'requestCode', { email, network });
        }
        throw error;
      });
      return { delivery: mailer.delivery };
    },

    /** `token` is the caller's present session, if any. A session of the same account is kept. */
    async verifyCode({ email, code }, network, token) {
      await countAttempt(limits, 'verifyCode', { network });
      const codeHash = await checkCode(email, code);
      await forgiveAttempt(limits, 'verifyCode', { network });
      const session = await sessions.verify(token);
      const { revokedIds, ...answer } = await db.transaction().execute(async (trx) => {
        if (!(await takeCode(trx, email, codeHash))) throw spentCode();
        return admit(trx, email, session && { ...session, token });
      });
      await sessions.announceRevoked(revokedIds);
      return answer;
    },
  };
}
