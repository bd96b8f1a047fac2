// When a speaker's chunks leave. A part is `{chunk, durationMs, spokenAtMs}`, and gains `sentAtMs` on leaving.
// It is kept until the server says that it was relayed, so that words lost in a stall can follow after it.

// What was said before the grant goes out only this far ahead of its pace, since a listener queues little.
const LEAD_MS = 500;
// How long a confirmation may be overdue. Past the second, more audio would only wait in the network's buffers.
const DOUBT_AFTER_MS = 200;
const HOLD_AFTER_MS = 1000;
const LONG_ROUND_TRIP_MS = 1000;
// A part held up for longer would be too late for the listeners.
const MAX_HELD_MS = 400;
const MAX_BACKLOG_MS = 4000;

/** `nextDueAtMs` is null while the floor is not mine. */
export const EMPTY_QUEUE = { unsent: [], unconfirmed: [], nextDueAtMs: null, roundTripMs: 0 };

export const addParts = (queue, parts) => ({ ...queue, unsent: [...queue.unsent, ...parts] });

export const openQueue = (queue, roundTripMs, nowMs) => ({
  ...queue,
  unsent: queue.unsent.filter(({ spokenAtMs }) => nowMs - spokenAtMs <= MAX_BACKLOG_MS),
  nextDueAtMs: nowMs - LEAD_MS,
  roundTripMs,
});

/** The floor is gone, so whatever the server has not confirmed was heard by nobody. */
export const rewindQueue = ({ unsent, unconfirmed }) => ({
  ...EMPTY_QUEUE,
  unsent: [...unconfirmed, ...unsent],
});

export const confirmPart = (queue) => ({ ...queue, unconfirmed: queue.unconfirmed.slice(1) });

const overdueMs = ({ unconfirmed: [oldest], roundTripMs }, nowMs) =>
  oldest ? nowMs - oldest.sentAtMs - roundTripMs : 0;

export const isHeldUp = (queue, nowMs) => overdueMs(queue, nowMs) > HOLD_AFTER_MS;

/** Proof of a slow link comes a round trip late, and wide band sent meanwhile cannot be called back. */
export const isInDoubt = (queue, nowMs) =>
  overdueMs(queue, nowMs) > DOUBT_AFTER_MS || queue.roundTripMs > LONG_ROUND_TRIP_MS;

/** Gives the parts to send now. If the next has only to wait for its time, `waitMs` says how long. */
export function takeDueParts(queue, nowMs) {
  if (queue.nextDueAtMs === null || isHeldUp(queue, nowMs)) return { queue, parts: [], waitMs: null };
  const unsent = [...queue.unsent];
  const parts = [];
  let { nextDueAtMs } = queue;
  while (unsent.length > 0 && nextDueAtMs <= nowMs) {
    const part = unsent.shift();
    const heldMs = nowMs - Math.max(nextDueAtMs + LEAD_MS, part.spokenAtMs);
    if (heldMs <= MAX_HELD_MS) parts.push({ ...part, sentAtMs: nowMs });
    nextDueAtMs += part.durationMs;
  }
  return {
    queue: { ...queue, unsent, unconfirmed: [...queue.unconfirmed, ...parts], nextDueAtMs },
    parts,
    waitMs: unsent.length > 0 ? nextDueAtMs - nowMs : null,
  };
}
