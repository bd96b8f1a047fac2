import { clamp, lastAtOrBelow } from './sorted.js';

/** The planned driving time from the start of a route to `alongM`. `times` is `[[atM, atS], …]`. */
export function plannedS(times, alongM) {
  const i = lastAtOrBelow(times.length - 1, (index) => times[index][0], alongM);
  const [fromM, fromS] = times[i];
  const [toM, toS] = times[i + 1] ?? times[i];
  return toM > fromM ? fromS + (toS - fromS) * clamp((alongM - fromM) / (toM - fromM), 0, 1) : toS;
}
