import { z } from 'zod';

export const userAnswer = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable(),
  units: z.enum(['km', 'mi']),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const sessionAnswer = z.object({ token: z.string(), user: userAnswer });

export const codeSessionAnswer = sessionAnswer.extend({
  passwordRemoved: z.boolean().describe('A password set before the address was proved has been dropped.'),
});

export const codeSentAnswer = z.object({ delivery: z.enum(['mail', 'terminal']) });

export const presentUser = (row) => ({
  id: row.id,
  email: row.email,
  displayName: row.displayName,
  units: row.units,
  emailVerified: row.emailVerifiedAt !== null,
  hasPassword: row.passwordHash !== null,
  createdAt: new Date(row.createdAt).toISOString(),
});
