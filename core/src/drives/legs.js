import { MAX_LEGS } from '../schemas/drive.js';
import { roundTo } from '../units/convert.js';

// A leg is `[fromMs, toMs, metres]`: when a drive's distance was covered, with no word of where.
export const MAX_LEG_MS = 10 * 60_000;
const STANDSTILL_MS = 90_000;

/** By time, then length, so that equal logs sort alike whatever order they were entered in. */
export const compareLegs = (a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2];

/**
 * Adds the step between two fixes to the open leg, and gives `{leg, closed}`. A standstill closes a leg,
 * so a refuel dated within one splits the drive exactly. A withdrawn point makes a negative step.
 */
export function extendLeg(leg, step) {
  const [stepFrom, stepTo, stepM] = step;
  if (stepM === 0 || (!leg && stepM < 0)) return { leg, closed: null };
  if (!leg) return { leg: step, closed: null };
  const [from, to, metres] = leg;
  if (stepM > 0 && (stepFrom - to > STANDSTILL_MS || stepTo - from > MAX_LEG_MS))
    return { leg: step, closed: leg };
  return { leg: [from, Math.max(to, stepTo), Math.max(0, metres + stepM)], closed: null };
}

/** A finished drive's legs as the fuel log keeps them. Those past the limit become one. */
export function settleLegs(legs) {
  const excess = legs.slice(MAX_LEGS - 1);
  const merged = excess.length
    ? [excess.reduce(([from, , sum], [, to, metres]) => [from, Math.max(from, to), sum + metres])]
    : [];
  return [...legs.slice(0, MAX_LEGS - 1), ...merged].map(([from, to, metres]) => [
    from,
    to,
    roundTo(metres, 1),
  ]);
}

export const metresOf = (legs) => legs.reduce((sum, [, , metres]) => sum + metres, 0);

/** The legs up to `at`, and those after it. One that spans it is split in proportion. */
export function splitLegs(legs, at) {
  const [before, after] = [[], []];
  for (const [from, to, metres] of legs) {
    const share = to <= at ? 1 : Math.max(0, (at - from) / (to - from));
    if (share > 0) before.push([from, Math.min(to, at), metres * share]);
    if (share < 1) after.push([Math.max(from, at), to, metres * (1 - share)]);
  }
  return [before, after];
}
