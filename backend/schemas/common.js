import { randomUUID } from 'node:crypto';
import { id } from '@convoy/core/schemas/common';
import { z } from 'zod';

/** The id that the client made for a new record, or else a fresh one. */
export const newId = id.nullish().transform((made) => made ?? randomUUID());

export const errorAnswer = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      reason: z.string().optional().describe('Tells apart the causes of one code'),
      leftAt: z.iso.datetime().optional().describe('When the caller left the trip, or was removed'),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .describe('A refusal or a failure');

export const noContent = { 204: z.undefined().describe('Done') };
