import { distanceM } from '../geo/distance.js';

const MIN_SPACING_M = 10;

/** Evenly spaced places along a trace of about `lengthM`, with both its ends, for drawing. */
export function thinTrace(points, { lengthM, count }) {
  const spacingM = Math.max(MIN_SPACING_M, lengthM / count);
  const kept = [];
  points.forEach((point, i) => {
    const isEnd = i === 0 || i === points.length - 1;
    if (isEnd || distanceM(kept[kept.length - 1], point) >= spacingM) kept.push(point);
  });
  return kept.map(({ lat, lon }) => ({ lat, lon }));
}
