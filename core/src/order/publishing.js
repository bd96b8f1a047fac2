import { MOVING_KMH } from '../drives/motion.js';

const MOVING_EVERY_MS = 2000;
const STOPPED_EVERY_MS = 10_000;
// Fixes come about once a second, never exactly. Without this, every other one would just miss its turn.
const EARLY_MS = 300;
const OLDEST_FIX_MS = 600_000;

/** An unknown speed is never read as a standstill. */
export const isStopped = (speedKmh) => speedKmh !== null && speedKmh < MOVING_KMH;

/** How soon a car that reported this speed is due to report again. */
export const reportIntervalMs = (speedKmh) => (isStopped(speedKmh) ? STOPPED_EVERY_MS : MOVING_EVERY_MS);

/** `sent` is `{at, fixAt, speedKmh}` of the last message, or null when one is owed at once. */
export function isPublishDue(sent, latest, now) {
  if (now - latest.ts > OLDEST_FIX_MS) return false;
  if (!sent) return true;
  if (latest.ts === sent.fixAt) return false;
  if (isStopped(sent.speedKmh) && !isStopped(latest.speedKmh)) return true;
  return now - sent.at >= reportIntervalMs(sent.speedKmh) - EARLY_MS;
}
