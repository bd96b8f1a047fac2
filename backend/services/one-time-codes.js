import { CODE_LIFETIME_MINUTES } from '@convoy/core/schemas/account';
import { ApiError } from '../errors.js';
import { replaceCode, spendTry, takeCode } from '../models/one-time-codes.js';
import { countAttempt, forgiveAttempt } from './account-limits.js';
import { hashSecret, newCode, secretMatches } from './secrets.js';

const MAX_TRIES = 5;

const refuse = (code, message) => new ApiError(401, code, message, { fields: { code: message } });
const wrongCode = () => refuse('wrong_code', 'That code is wrong. Check the newest mail and try again.');
const spentCode = () => refuse('code_expired', 'That code no longer works. Ask for a new one.');

/** Mails codes and checks them. Each is stored under a `key`, which holds one code at a time. */
export function createOneTimeCodes({ db, clock, limits, mailer }) {
  // Where the key is not the address, the address is hashed with the code, which then proves no other.
  const secretOf = ({ key, email }, code) => (key === email ? code : `${code} ${email}`);

  return {
    async send({ key, email, name }, network) {
      await countAttempt(limits, 'requestCode', { email, network });
      const code = newCode();
      const codeHash = await hashSecret(secretOf({ key, email }, code), network);
      const expiresAt = clock.now() + CODE_LIFETIME_MINUTES * 60_000;
      await replaceCode(db, key, { codeHash, triesLeft: MAX_TRIES, expiresAt });
      await mailer.sendCode({ to: email, code, name }).catch(async (error) => {
        // Retrying through an outage costs no allowance, so the unsent code must leave no guesses behind.
        if (error.status === 503 && (await takeCode(db, key, codeHash))?.triesLeft === MAX_TRIES) {
          await forgiveAttempt(limits, 'requestCode', { email, network });
        }
        throw error;
      });
      return { delivery: mailer.delivery };
    },

    /** Throws unless `code` is right. Gives `useUp(trx)`, which lets only one caller use the code. */
    async check({ key, email, code }, network) {
      await countAttempt(limits, 'verifyCode', { network });
      const stored = await spendTry(db, key, clock.now());
      if (!stored) throw spentCode();
      if (!(await secretMatches(stored.codeHash, secretOf({ key, email }, code), network))) {
        throw stored.triesLeft > 0 ? wrongCode() : spentCode();
      }
      await forgiveAttempt(limits, 'verifyCode', { network });
      return async (trx) => {
        if (!(await takeCode(trx, key, stored.codeHash))) throw spentCode();
      };
    },
  };
}
