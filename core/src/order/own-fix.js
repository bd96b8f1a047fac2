import { distanceM } from '../geo/distance.js';

const SPIKE_WITHIN_S = 3.5;
const SPIKE_M = 30;
const MAX_ACCELERATION = 5;
const DERIVED_SPEED_GAIN = 0.6;

/**
 * A fix that a racing car could have reached, and so is recorded, but this car at its speed could not.
 * It would show as a pass that never happened. Only one in a row is doubted.
 */
export function isSpike(last, fix) {
  const elapsedS = last ? (fix.ts - last.ts) / 1000 : Infinity;
  if (!(elapsedS > 0 && elapsedS <= SPIKE_WITHIN_S) || last.speedKmh === null) return false;
  const speed = Math.max(last.speedKmh, fix.speedMeasured === false ? 0 : (fix.speedKmh ?? 0)) / 3.6;
  return distanceM(last, fix) > (speed + MAX_ACCELERATION * elapsedS) * elapsedS + SPIKE_M;
}

/** The speed to share, to a tenth. One derived from positions is as noisy as they are, so it is smoothed. */
export function sharedSpeedKmh(last, fix) {
  if (!(fix.speedKmh >= 0) || fix.speedKmh === null) return null;
  let speedKmh = fix.speedKmh;
  const elapsedS = last ? (fix.ts - last.ts) / 1000 : Infinity;
  if (fix.speedMeasured === false && speedKmh > 0 && elapsedS > 0 && elapsedS <= SPIKE_WITHIN_S) {
    const stepKmh = Math.min(speedKmh, (3.6 * distanceM(last, fix)) / elapsedS);
    speedKmh = stepKmh + (1 - DERIVED_SPEED_GAIN) * ((last.speedKmh ?? stepKmh) - stepKmh);
  }
  return Math.round(speedKmh * 10) / 10;
}
