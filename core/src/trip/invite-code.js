export const INVITE_CODE_LENGTH = 6;

// No 0, O, 1 or I. There are 32 symbols, so a random byte picks each one equally often.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const SPACES_AND_DASHES = /[\s\u00ad\u200b-\u200f\u2010-\u2015\u2212-]/g;

export const inviteCodeFrom = (randomBytes) =>
  Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');

export const normaliseInviteCode = (typed) => typed.replace(SPACES_AND_DASHES, '').toUpperCase();
