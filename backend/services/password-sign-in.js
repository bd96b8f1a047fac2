import { ApiError } from '../errors.js';
import { findUserByEmail, insertUser, lockUser } from '../models/users.js';
import { presentUser } from '../schemas/account.js';
import { createKeyedQueue } from '../queues.js';
import { countAttempt, forgiveAttempt } from './account-limits.js';
import { hashSecret, secretMatches } from './secrets.js';
import { createSignUpGate } from './sign-up-gate.js';

const TAKEN = 'This address already has an account. Sign in, or ask for a code.';

const wrongCredentials = () =>
  new ApiError(401, 'wrong_credentials', 'The address or password is wrong. Try again, or ask for a code.');

export function createPasswordSignIn(app) {
  const { db, clock, limits, sessions } = app;
  const requireInvite = createSignUpGate(app);
  const openSession = async (trx, user) => ({
    token: await sessions.open(trx, user.id),
    user: presentUser(user),
  });

  // A try counts as wrong until it proves right, so tries sent together would use up the allowance.
  const enqueue = createKeyedQueue();

  async function checkPassword({ email, password }, network) {
    await countAttempt(limits, 'signIn', { email, network });
    const passwordHash = (await findUserByEmail(db, email))?.passwordHash;
    if (!(await secretMatches(passwordHash, password, network))) throw wrongCredentials();
    await forgiveAttempt(limits, 'signIn', { email, network });
    return passwordHash;
  }

  async function addUser({ inviteCode, ...values }, network) {
    const caller = { email: values.email, network };
    await requireInvite(inviteCode, network);
    await countAttempt(limits, 'takenAddress', caller);
    const session = await db.transaction().execute(async (trx) => {
      const user = await insertUser(trx, { ...values, createdAt: clock.now() });
      if (!user) throw new ApiError(409, 'email_taken', TAKEN, { fields: { email: TAKEN } });
      return openSession(trx, user);
    });
    await forgiveAttempt(limits, 'takenAddress', caller);
    return session;
  }

  return {
    async signUp({ password, ...values }, network) {
      await countAttempt(limits, 'signUp', { network });
      const passwordHash = await hashSecret(password, network);
      return enqueue(network, () => addUser({ ...values, passwordHash }, network));
    },

    async signIn({ email, password }, network) {
      const passwordHash = await enqueue(`${email} ${network}`, () =>
        checkPassword({ email, password }, network),
      );
      return db.transaction().execute(async (trx) => {
        // The password may have been changed or dropped while it was being checked.
        const user = await lockUser(trx, { email });
        if (user?.passwordHash !== passwordHash) throw wrongCredentials();
        return openSession(trx, user);
      });
    },
  };
}
