import { z } from 'zod';
import { text } from './common.js';
import { inviteCode } from './trip.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

// Pasting from a contact card or a chat brings these along unseen.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const NOT_AN_ADDRESS = 'Enter an e-mail address, such as name@example.com.';
const ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d\u00df-\u024f-]+(\.[a-z\d\u00df-\u024f-]+)+$/;

export const email = z
  .string(NOT_AN_ADDRESS)
  .overwrite((value) => value.replace(INVISIBLE, '').normalize('NFC').trim().toLowerCase())
  .refine((value) => value.length <= 254 && ADDRESS.test(value), NOT_AN_ADDRESS)
  .meta({ format: 'email', maxLength: 254 });

/** A password typed to sign in. Keyboards differ in how they encode an accent, hence the normal form. */
export const typedPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`)
  .normalize('NFC');

export const password = z
  .string('Choose a password.')
  .normalize('NFC')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const displayName = text(1, 40).refine(
  (value) => value === '' || value.replace(INVISIBLE, '').trim() !== '',
  'Fill this in.',
);

const NOT_A_CODE = `Enter the ${CODE_LENGTH} digits of the code.`;

export const oneTimeCode = z
  .string(NOT_A_CODE)
  .overwrite((value) => value.replace(INVISIBLE, '').normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE);

export const units = z.enum(['km', 'mi'], 'Choose km or mi.');

export const fuelUnit = z.enum(['l', 'usGal', 'ukGal'], 'Choose l, usGal or ukGal.');

// A form sends a field that was left empty as an empty text.
const unlessEmpty = (schema) =>
  z.preprocess((value) => (value === '' ? null : value), schema.nullish()).optional();
const currentPassword = unlessEmpty(typedPassword);
const invite = unlessEmpty(inviteCode).describe('A live trip’s code, for a server with SIGN_UP=invite.');

export const signUpForm = z.object({
  email,
  password,
  displayName: displayName.nullish(),
  inviteCode: invite,
});
export const signInForm = z.object({ email, password: typedPassword });
export const codeRequestForm = z.object({ email });
export const codeForm = z.object({ email, code: oneTimeCode, inviteCode: invite });
export const profileForm = z.object({ displayName, units, fuelUnit }).partial();
export const passwordForm = z.object({ password, currentPassword });
export const addressForm = z.object({ email, currentPassword });
export const addressCodeForm = z.object({ email, code: oneTimeCode });
