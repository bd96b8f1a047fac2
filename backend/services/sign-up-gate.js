import { ApiError } from '../errors.js';
import { hasAnyUser } from '../models/users.js';
import { createInvites } from './trip-invites.js';

const refuse = (message) => new ApiError(403, 'invite_needed', message, { fields: { inviteCode: message } });

/** Gives `check(inviteCode, network)`, which throws unless a newcomer with that code may make an account. */
export function createSignUpGate(app) {
  const invites = createInvites(app);

  return async (inviteCode, network) => {
    if (app.config.signUp !== 'invite' || !(await hasAnyUser(app.db))) return;
    if (!inviteCode)
      throw refuse('New accounts on this server need a trip’s invite code. Ask its leader for one.');
    // With no account to count wrong codes against, a network's newcomers count as one.
    await invites.tripIdFor(inviteCode, { userId: `newcomer ${network}`, network }).catch((error) => {
      throw error.code === 'invalid_code' ? refuse('No trip has this code, or its trip has ended.') : error;
    });
  };
}
