import { randomBytes } from 'node:crypto';
import { INVITE_CODE_LENGTH, inviteCodeFrom } from '@convoy/core/trip/invite-code';
import { TripRefusal } from '@convoy/core/trip/refusal';
import { openTripIdByCode } from '../models/trip-lookups.js';
import { createKeyedQueue } from '../queues.js';

const WINDOW_MS = 10 * 60_000;
export const WRONG_CODES_PER_ACCOUNT = 20;
export const WRONG_CODES_PER_NETWORK = 100;

export function createInvites({ db, limits }) {
  const enqueue = createKeyedQueue();

  /** Every try is counted first, so parallel guesses gain nothing, and a right code is then forgiven. */
  async function tryCode(code, { userId, network }) {
    const counters = [
      ['invite-by-account', userId, { max: WRONG_CODES_PER_ACCOUNT, windowMs: WINDOW_MS }],
      ['invite-by-network', network, { max: WRONG_CODES_PER_NETWORK, windowMs: WINDOW_MS }],
    ];
    for (const counter of counters) await limits.hit(...counter);
    const tripId = await openTripIdByCode(db, code);
    if (!tripId) throw new TripRefusal('invalid_code');
    for (const counter of counters) await limits.forgive(...counter);
    return tripId;
  }

  return {
    async newCode() {
      const code = inviteCodeFrom(randomBytes(INVITE_CODE_LENGTH));
      return (await openTripIdByCode(db, code)) ? this.newCode() : code;
    },

    /** One network's tries take turns, or right codes sent together would use up its allowance. */
    tripIdFor: (code, caller) => enqueue(caller.network, () => tryCode(code, caller)),
  };
}
