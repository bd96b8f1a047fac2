import { decodePolyline } from '@convoy/core/geo/polyline';
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import { BRAKING_MS2, speedProfile } from './speed-profile.js';

const ACCELERATION_MS2 = 1.5;
const LONGEST_STEP_S = 0.25;
const KMH_PER_MS = 3.6;

/**
 * Someone driving along a route, with no phone and no clock. `drive(seconds)` moves on and gives the fix there.
 * `pace` scales the road's speed, and the car halts at `haltAtM`.
 */
export function createDriver(route, { atM = 0, speedKmh = 0 } = {}) {
  const line = prepareLine(decodePolyline(route.line));
  const speedAt = speedProfile(route, line);
  let alongM = atM;
  let speedMs = speedKmh / KMH_PER_MS;

  function step(seconds, pace, haltAtM) {
    const leftM = Math.max(0, haltAtM - alongM);
    const wantedMs = Math.min(speedAt(alongM) * pace, Math.sqrt(2 * BRAKING_MS2 * leftM));
    speedMs = Math.min(wantedMs, speedMs + ACCELERATION_MS2 * seconds);
    alongM += Math.min(leftM, speedMs * seconds);
  }

  const fix = () => ({ ...pointAlong(line, alongM), speedKmh: speedMs * KMH_PER_MS, accuracyM: 5 });

  return {
    line,
    fix,
    alongM: () => alongM,
    drive(seconds, { pace = 1, haltAtM = Infinity } = {}) {
      const steps = Math.ceil(seconds / LONGEST_STEP_S);
      for (let done = 0; done < steps; done++) step(seconds / steps, pace, Math.min(haltAtM, line.lengthM));
      return fix();
    },
  };
}

/** Drives a recording instead: `drive(seconds)` gives the fixes of that time, dated from `startTs`. */
export function createReplayDriver(fixes, startTs) {
  let next = 0;
  let elapsedMs = 0;
  const offsetOf = (fix) => fix.ts - fixes[0].ts;

  return {
    isFinished: () => next === fixes.length,
    drive(seconds) {
      elapsedMs += seconds * 1000;
      const first = next;
      while (next < fixes.length && offsetOf(fixes[next]) <= elapsedMs) next++;
      return fixes.slice(first, next).map((fix) => ({ ...fix, ts: startTs + offsetOf(fix) }));
    },
  };
}
