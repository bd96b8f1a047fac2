// Every limit of the realtime channel. docs/realtime.md lists them.

export const MAX_MESSAGE_BYTES = 64 * 1024;
export const HANDSHAKE_WITHIN_MS = 10_000;
export const CONNECTS_PER_ACCOUNT = { max: 120, windowMs: 60_000 };

/** What one connection may send. A refused message draws on `refusals`; with none left, it is cut off. */
export const RATES = {
  audio: { perSecond: 60, burst: 120 },
  joins: { perSecond: 2, burst: 20 },
  signals: { perSecond: 1, burst: 20 },
  others: { perSecond: 50, burst: 200 },
  refusals: { perSecond: 20, burst: 1000 },
};

/** Packets waiting for one listener. Past the first, positions and audio skip it; past the second, it is cut off. */
export const SKIP_LISTENER_AT = 128;
export const CUT_LISTENER_AT = 512;
/** The same for bytes that the operating system will not take yet. */
export const SKIP_LISTENER_AT_BYTES = 16 * 1024;
/** A join may be answered with the whole route, so those answers must not pile up unread. */
export const REFUSE_JOIN_AT = 8;

/** Positions and audio that took longer than this to come from another node are dropped. */
export const MAX_HOP_MS = 3000;
