import { angleBetweenDeg, bearingDeg } from '@convoy/core/geo/distance';
import { pointAlong } from '@convoy/core/route/line';
import { clamp, lastAtOrBelow } from '@convoy/core/route/sorted';

const STEP_M = 10;
const BEND_SPAN_M = 15;
const CORNERING_MS2 = 2.2;
const SLOWEST_BEND_MS = 4;
export const BRAKING_MS2 = 1.8;

function roadSpeedMs({ times }, atM) {
  const index = lastAtOrBelow(times.length - 1, (i) => times[i][0], atM);
  const [[fromM, fromS], [toM, toS]] = [times[index], times[index + 1]];
  return toS > fromS ? (toM - fromM) / (toS - fromS) : Infinity;
}

function bendSpeedMs(line, atM) {
  if (atM < BEND_SPAN_M || atM > line.lengthM - BEND_SPAN_M) return Infinity;
  const [before, here, after] = [-BEND_SPAN_M, 0, BEND_SPAN_M].map((offsetM) =>
    pointAlong(line, atM + offsetM),
  );
  const turnRad = (angleBetweenDeg(bearingDeg(before, here), bearingDeg(here, after)) * Math.PI) / 180;
  return Math.sqrt((CORNERING_MS2 * BEND_SPAN_M) / turnRad);
}

/** The speed in m/s that a careful driver holds at each point: the road's, less for a bend, braking before it. */
export function speedProfile(route, line) {
  const speeds = Float64Array.from({ length: Math.ceil(line.lengthM / STEP_M) + 1 }, (_, step) =>
    Math.max(SLOWEST_BEND_MS, Math.min(roadSpeedMs(route, step * STEP_M), bendSpeedMs(line, step * STEP_M))),
  );
  for (let step = speeds.length - 2; step >= 0; step--) {
    speeds[step] = Math.min(speeds[step], Math.sqrt(speeds[step + 1] ** 2 + 2 * BRAKING_MS2 * STEP_M));
  }
  return (atM) => speeds[clamp(Math.ceil(atM / STEP_M), 0, speeds.length - 1)];
}
