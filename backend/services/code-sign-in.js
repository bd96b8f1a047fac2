import { deleteSessionsOf, findSession, updateSession } from '../models/sessions.js';
import { findUserByEmail, insertUser, lockUser, updateUser } from '../models/users.js';
import { presentUser } from '../schemas/account.js';
import { createOneTimeCodes } from './one-time-codes.js';
import { createSignUpGate } from './sign-up-gate.js';

export function createCodeSignIn(app) {
  const { db, clock, sessions } = app;
  const codes = createOneTimeCodes(app);
  const requireInvite = createSignUpGate(app);

  // Anyone can sign up with an address that is not theirs, so what they set up must not outlive its proof.
  async function dropUnprovenAccess(trx, user) {
    await updateUser(trx, user.id, { passwordHash: null });
    return deleteSessionsOf(trx, user.id);
  }

  async function admit(trx, email, caller) {
    const now = clock.now();
    await insertUser(trx, { email, createdAt: now });
    const before = await lockUser(trx, { email });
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
      const user = await findUserByEmail(db, email);
      // Until the address is proved, the name may be a stranger's message to its owner.
      const name = user?.emailVerifiedAt ? user.displayName : null;
      return codes.send({ key: email, email, name }, network);
    },

    /** `token` is the caller's present session, if any. A session of the same account is kept. */
    async verifyCode({ email, code, inviteCode }, network, token) {
      const useUpCode = await codes.check({ key: email, email, code }, network);
      // Only now, so that only its owner learns that an address has no account. The code stays good for a retry.
      if (!(await findUserByEmail(db, email))) await requireInvite(inviteCode, network);
      const session = await sessions.verify(token);
      const { revokedIds, ...answer } = await db.transaction().execute(async (trx) => {
        await useUpCode(trx);
        return admit(trx, email, session && { ...session, token });
      });
      await sessions.announceRevoked(revokedIds);
      return answer;
    },
  };
}
