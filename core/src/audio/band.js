// Which band one direction of a phone's link can carry. A link is too slow when chunk after chunk takes longer
// to arrive than to play, and waits longer than the one before. A stall is one long wait and then a rush, and
// a slow speaker's chunks do not wait on the listener's link, so neither counts.

// How long two slow chunks in a row must have waited, beyond the quickest of their press.
const [FIRST_WAIT_MS, SECOND_WAIT_MS] = [50, 120];
export const STAY_NARROW_MS = 120_000;

/** `press` holds the timing of the current press, and is set to null when another begins. */
export const BAND_START = { narrowUntilMs: -Infinity, press: null };

export const isNarrowAt = (band, nowMs) => nowMs < band.narrowUntilMs;

/** `sentAtMs` and `arrivedAtMs` are on the clocks at the link's two ends, which need not agree. */
export function timeChunk(band, { sentAtMs, arrivedAtMs, durationMs }, nowMs) {
  const transitMs = arrivedAtMs - sentAtMs;
  const last = band.press ?? { arrivedAtMs, transitMs, quickestMs: transitMs, isSlow: false };
  const isSlow = arrivedAtMs - last.arrivedAtMs > durationMs && transitMs > last.transitMs;
  const isTooSlow =
    isSlow &&
    last.isSlow &&
    last.transitMs - last.quickestMs > FIRST_WAIT_MS &&
    transitMs - last.quickestMs > SECOND_WAIT_MS;
  return {
    narrowUntilMs: isTooSlow ? nowMs + STAY_NARROW_MS : band.narrowUntilMs,
    press: { arrivedAtMs, transitMs, quickestMs: Math.min(last.quickestMs, transitMs), isSlow },
  };
}
