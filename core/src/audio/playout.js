// The jitter buffer's rules. Times are on the listener's own monotonic clock.

export const JITTER_MS = 60;
export const JITTER_AFTER_GAP_MS = 160;
export const MAX_LATE_MS = 1000;

/** `beganAtMs` is when the floor was granted, or null for a listener who joins in the middle of it. */
export const startPlayout = (beganAtMs) => ({
  beganAtMs,
  zeroAtMs: null,
  heardUpToMs: 0,
  queueEndsAtMs: null,
});

/**
 * Decides about a chunk that lies `offsetMs` into the press. `silenceMs` is the silence to queue before it,
 * or null if the chunk is dropped: a repeat, too late to be live, or more than a queue should hold.
 * `relayedMs` is how long after the grant the server had it. For the first, that is the speaker's round trip.
 */
export function admitChunk(playout, { offsetMs, durationMs, relayedMs = 0 }, nowMs) {
  if (offsetMs < playout.heardUpToMs) return { playout, silenceMs: null };
  const firstDueAtMs = playout.beganAtMs === null ? nowMs : playout.beganAtMs + relayedMs;
  const zeroAtMs = playout.zeroAtMs ?? firstDueAtMs - offsetMs;
  const { queueEndsAtMs } = playout;
  const silenceMs = queueEndsAtMs === null ? JITTER_MS : queueEndsAtMs < nowMs ? JITTER_AFTER_GAP_MS : 0;
  const playsAtMs = silenceMs ? nowMs + silenceMs : queueEndsAtMs;

  const late = playsAtMs - Math.min(zeroAtMs + offsetMs, nowMs) > MAX_LATE_MS;
  if (late) return { playout: { ...playout, zeroAtMs }, silenceMs: null };
  return {
    playout: {
      ...playout,
      zeroAtMs,
      heardUpToMs: offsetMs + durationMs,
      queueEndsAtMs: playsAtMs + durationMs,
    },
    silenceMs,
  };
}
