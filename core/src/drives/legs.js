const MAX_LEG_MS = 10 * 60_000;
const STANDSTILL_MS = 90_000;

/**
 * Adds `metres` driven by the time `at` to the open leg `[fromMs, toMs, metres]`, and gives
 * `{leg, closed}`. A standstill closes a leg, so a refuel dated within one splits the drive exactly.
 */
export function extendLeg(leg, at, metres) {
  if (metres === 0) return { leg, closed: null };
  if (!leg) return { leg: metres > 0 ? [at, at, metres] : null, closed: null };
  const [from, to, legM] = leg;
  if (metres > 0 && (at - to > STANDSTILL_MS || at - from > MAX_LEG_MS))
    return { leg: [at, at, metres], closed: leg };
  return { leg: [from, Math.max(to, at), Math.max(0, legM + metres)], closed: null };
}
