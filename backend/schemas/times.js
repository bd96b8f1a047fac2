import { LATEST_TIME, epochMs } from '@convoy/core/schemas/drive';
import { z } from 'zod';

const MESSAGE = 'Use a time with its zone, such as 2026-06-01T09:30:00Z.';

/** An ISO time or date, or epoch milliseconds, read as epoch milliseconds. */
export const instant = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
      z.iso.date(),
      epochMs,
    ],
    MESSAGE,
  )
  .transform((value) => new Date(value).getTime())
  .refine((ms) => ms >= 0 && ms <= LATEST_TIME, 'Use a time from 1970 to 2200.');

export const toIso = (ms) => (ms == null ? null : new Date(ms).toISOString());
