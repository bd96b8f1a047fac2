import { LATEST_TIME, epochMs } from '@convoy/core/schemas/drive';
import { z } from 'zod';

const MESSAGE = 'Use a time with its zone, such as 2026-06-01T09:30:00Z.';

const SAME_DAY_EVERYWHERE_MS = 10 * 60 * 60_000;

/** An ISO time, epoch milliseconds, or a date that `date` reads, as epoch milliseconds. */
const timeWith = (date) =>
  z
    .union(
      [
        z.iso.datetime({ offset: true }),
        z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
        date,
        epochMs,
      ],
      MESSAGE,
    )
    .transform((value) => new Date(value).getTime())
    .refine((ms) => ms >= 0 && ms <= LATEST_TIME, 'Use a time from 1970 to 2200.');

export const instant = timeWith(z.iso.date());

/**
 * In a fuel log a date means 10:00 UTC, which is on that day from Hawaii to New Zealand. Today's date is never
 * later than now, so that the driving which follows counts after it.
 */
export const entryTime = timeWith(
  z.iso.date().transform((date) => {
    const midnight = Date.parse(date);
    return Math.min(Math.max(Date.now(), midnight), midnight + SAME_DAY_EVERYWHERE_MS);
  }),
);

export const toIso = (ms) => (ms == null ? null : new Date(ms).toISOString());
