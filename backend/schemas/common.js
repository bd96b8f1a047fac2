import { z } from 'zod';

export const errorAnswer = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .describe('A refusal or a failure');

export const noContent = { 204: z.undefined().describe('Done') };
