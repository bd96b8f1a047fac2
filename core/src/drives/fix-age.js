const LAGS_KEPT = 10;
const DELIVERY_LAG_MS = 2000;

/** Notes how far the newest fix of a delivery lies behind the phone's clock. */
export const noteLag = (lags, lagMs) => [...lags, lagMs].slice(-LAGS_KEPT);

/**
 * How old a fix is. Fixes may be stamped by the satellites while the phone's clock is off, so a lag
 * that even the promptest recent delivery had is put down to the clock.
 */
export function fixAgeMs(lags, lagMs) {
  const least = Math.min(lagMs, ...lags);
  return Math.round(least >= 0 && least <= DELIVERY_LAG_MS ? lagMs : lagMs - least);
}
