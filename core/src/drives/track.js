import { roundTo } from '../units/convert.js';
import { acceptFix, startFixFilter } from './fix-filter.js';
import { breakMetrics, measurePoint, startMetrics } from './metrics.js';

/** A drive being recorded, as plain JSON of a fixed size. */
export const startTrack = (startedAt) => ({
  filter: startFixFilter(startedAt),
  metrics: startMetrics(),
  metricsBeforeLast: startMetrics(),
  clockShiftMs: 0,
});

const toPoint = ({ ts, lat, lon, speedKmh, accuracyM }, shiftMs) => ({
  ts: Math.round(ts) + shiftMs,
  lat,
  lon,
  speedKmh: speedKmh >= 0 ? speedKmh : null,
  accuracyM,
});

function metricsToExtend(track, link) {
  if (link === 'continues') return track.metrics;
  return link === 'replaces' ? track.metricsBeforeLast : breakMetrics(track.metrics);
}

/**
 * Gives `{track, fix, link, point, withdrawnTs}`: the accepted `fix` if any, a `point` to add to the
 * trace, and the time of a point to take out of it. Points' times ascend even if the clock is set back.
 */
export function advanceTrack(track, raw) {
  const { state: filter, fix, link, late } = acceptFix(track.filter, raw);
  if (!fix)
    return { track: { ...track, filter }, fix, point: late ? toPoint(late, track.clockShiftMs) : null };

  const before = metricsToExtend(track, link);
  const newestTs = (link === 'replaces' ? before : track.metrics).last?.ts ?? -Infinity;
  const clockShiftMs = Math.max(track.clockShiftMs, newestTs + 1 - Math.round(fix.ts));
  const point = toPoint(fix, clockShiftMs);
  return {
    track: { filter, metrics: measurePoint(before, point), metricsBeforeLast: before, clockShiftMs },
    fix,
    link,
    point,
    withdrawnTs: link === 'replaces' ? track.metrics.last.ts : null,
  };
}

export const figuresOf = ({ distanceM, movingTimeS, topSpeedKmh }) => ({
  distanceKm: roundTo(distanceM / 1000, 3),
  movingTimeS: Math.round(movingTimeS),
  topSpeedKmh: roundTo(topSpeedKmh, 1),
});
