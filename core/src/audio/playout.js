// The jitter buffer's rules. Times are on the listener's own monotonic clock.

export const JITTER_MS = 60;
export const JITTER_AFTER_GAP_MS = 160;
export const MAX_LATE_MS = 1000;

/** `beganAtMs` is when the press began, or null for a listener who joins in the middle of it. */
export const startPlayout = (beganAtMs) => ({ beganAtMs, heardUpToMs: 0, queueEndsAtMs: null });

/**
 * Decides about a chunk that lies `offsetMs` into the press. `silenceMs` is the silence to queue before it,
 * or null if the chunk is dropped: a repeat, too late to be live, or more than a queue should hold.
 */
export function admitChunk(playout, { offsetMs, durationMs }, nowMs) {
  const beganAtMs = playout.beganAtMs ?? nowMs - offsetMs - durationMs;
  const { queueEndsAtMs } = playout;
  const silenceMs = queueEndsAtMs === null ? JITTER_MS : queueEndsAtMs < nowMs ? JITTER_AFTER_GAP_MS : 0;
  const playsAtMs = silenceMs ? nowMs + silenceMs : queueEndsAtMs;

  const repeated = offsetMs < playout.heardUpToMs;
  const late = playsAtMs - Math.min(beganAtMs + offsetMs, nowMs) > MAX_LATE_MS;
  if (repeated || late) return { playout, silenceMs: null };
  return {
    playout: { beganAtMs, heardUpToMs: offsetMs + durationMs, queueEndsAtMs: playsAtMs + durationMs },
    silenceMs,
  };
}
