import { distanceM } from '../geo/distance.js';

const MIN_SPACING_M = 10;

/** Evenly spaced places along a trace of about `lengthM`, with both its ends, for drawing. */
export function thinTrace(points, { lengthM, count }) {
  const spacingM = Math.max(MIN_SPACING_M, lengthM / count);
  const kept = [];
  points.forEach(({ lat, lon }, i) => {
    const isEnd = i === 0 || i === points.length - 1;
    if (isEnd || distanceM(kept[kept.length - 1], { lat, lon }) >= spacingM) kept.push({ lat, lon });
  });
  return kept;
}
