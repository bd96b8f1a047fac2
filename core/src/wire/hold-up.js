// A dip in the signal holds a position up on its way, and `ageMs` cannot know of that. At 130 km/h each second
// unnoticed puts the car 36 m back. Only differences on the phone's clock are used, so it may be set to anything.
import { median } from '../route/sorted.js';

const LAGS_KEPT = 9;
const JITTER_MS = 200;
// A connection that stalls for longer has timed out, so anything beyond is a clock that was changed.
const LONGEST_HOLD_UP_MS = 45_000;

/**
 * How much longer than usual this message took to arrive. `lags` is what the last call for this car gave.
 * The usual lag is a median, so neither a burst of late messages nor one misdated fix moves it.
 */
export function timeHoldUp(lags = [], { fixClockMs, ageMs }, now) {
  if (fixClockMs == null) return { lags, heldUpMs: 0 };
  const lagMs = now - (ageMs ?? 0) - fixClockMs;
  const usualMs = median(lags) ?? lagMs;
  const overMs = lagMs - usualMs;
  return {
    lags: [...lags.slice(1 - LAGS_KEPT), lagMs],
    heldUpMs: overMs > JITTER_MS && overMs <= LONGEST_HOLD_UP_MS ? overMs : 0,
  };
}
