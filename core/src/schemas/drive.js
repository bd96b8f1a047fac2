import { z } from 'zod';
import { text } from './common.js';

export const PIECE_POINTS = 1800;
export const MAX_PIECE_POINTS = 7200;
export const MAX_PIECES = 200;
export const MAX_LEGS = 2000;
export const MAX_DRIVES = 50_000;
export const MAX_DRIVE_KM = 50_000;
export const LATEST_TIME = Date.UTC(2200, 0);

export const driveTitle = text(1, 80);
export const driveChanges = z.object({ title: driveTitle });

const TIME_RANGE = 'Use a time from 1970 to 2200.';
export const epochMs = z.number().int().min(0, TIME_RANGE).max(LATEST_TIME, TIME_RANGE);

const legM = z
  .number()
  .min(0)
  .max(MAX_DRIVE_KM * 1000);

export const legs = z
  .array(
    z
      .tuple([epochMs, epochMs, legM])
      .refine(([from, to]) => from <= to, 'A leg cannot end before it starts.'),
  )
  .max(MAX_LEGS)
  .describe('Stretches of driving, each [from, to, metres] with times in epoch milliseconds.');
