import { fuelUnit, units } from '@convoy/core/schemas/account';
import { z } from 'zod';

export const userAnswer = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable(),
  units,
  fuelUnit,
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const sessionAnswer = z.object({ token: z.string(), user: userAnswer });

export const codeSessionAnswer = sessionAnswer.extend({
  passwordRemoved: z.boolean().describe('A password set before the address was proved has been dropped.'),
});

export const codeSentAnswer = z.object({ delivery: z.enum(['mail', 'terminal']) });

export const statusQuestion = z.object({ userId: z.uuid() });

export const statusAnswer = z.object({
  status: z
    .enum(['exists', 'deleted', 'unknown'])
    .describe('`unknown` follows a restore from a backup older than the account.'),
});

export const presentUser = (row) => ({
  id: row.id,
  email: row.email,
  displayName: row.displayName,
  units: row.units,
  fuelUnit: row.fuelUnit,
  emailVerified: row.emailVerifiedAt !== null,
  hasPassword: row.passwordHash !== null,
  createdAt: new Date(row.createdAt).toISOString(),
});
