import { z } from 'zod';
import { plainMessage } from './plain-messages.js';

z.config({ customError: plainMessage });

// Control characters, which PostgreSQL and terminals mishandle, and halves of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ud800-\udfff]/u;

export const id = z.uuid('This is not a valid id.').toLowerCase();

/** For a field with no "none" of its own. Many JSON writers send null for what they leave out. */
export const optional = (schema, fallback) => schema.nullish().transform((value) => value ?? fallback);

const degrees = (name, limit) => {
  const message = `${name} must be a number from -${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
};

export const latitude = degrees('Latitude', 90);
export const longitude = degrees('Longitude', 180);
export const point = z.object({ lat: latitude, lon: longitude });

/** One line of a user's text, trimmed. Its length is in code points, so a plain emoji counts once. */
export function text(min, max) {
  const tooShort = min > 1 ? `Use at least ${min} characters.` : 'Fill this in.';
  return z
    .string(tooShort)
    .overwrite((value) => value.replace(/[\t-\r\u2028\u2029]+/g, ' ').trim())
    .refine((value) => !UNPRINTABLE.test(value), 'Remove the characters that cannot be shown.')
    .refine((value) => value.length >= min, tooShort)
    .refine(
      (value) => value.length <= 2 * max && Array.from(value).length <= max,
      `Use at most ${max} characters.`,
    )
    .meta({ minLength: min, maxLength: max });
}
