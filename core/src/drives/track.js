import { roundTo } from '../units/convert.js';
import { acceptFix, startFixFilter } from './fix-filter.js';
import { averageSpeedKmh, breakMetrics, measurePoint, startMetrics } from './metrics.js';

const CLOCK_SLACK_MS = 60_000;

/**
 * A drive being measured, as plain JSON of a fixed size. Its trace is points, each
 * `{ts, lat, lon, speedKmh, accuracyM}`, whose `ts` is the fix's plus `clockShiftMs`.
 */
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

/** The receiver's time is kept while it ascends and fits the phone's, which dates the drive and its refuels. */
function clockShiftFor(track, ts, previousTs, phone) {
  if (!phone) return Math.max(track.clockShiftMs, (previousTs ?? -Infinity) + 1 - ts);
  const earliest = (previousTs ?? track.filter.startedAt - CLOCK_SLACK_MS) + 1;
  const fits = (shiftMs) => ts + shiftMs >= earliest && ts + shiftMs <= phone.nowTs + CLOCK_SLACK_MS;
  return [track.clockShiftMs, 0].find(fits) ?? Math.round(Math.max(earliest, phone.fixTs)) - ts;
}

/**
 * Gives `{track, fix, link, point, withdrawnTs}`: the accepted `fix` if any, a `point` to add to the
 * trace, and the time of a point to take out of it. `phone`, when recording, is `{nowTs, fixTs}`: the
 * time now, and the fix's, by the phone's clock.
 */
export function advanceTrack(track, raw, phone) {
  const { state: filter, fix, link, late } = acceptFix(track.filter, raw);
  if (!fix)
    return { track: { ...track, filter }, fix, point: late ? toPoint(late, track.clockShiftMs) : null };

  const before = metricsToExtend(track, link);
  const previous = (link === 'replaces' ? before : track.metrics).last;
  const clockShiftMs = clockShiftFor(track, Math.round(fix.ts), previous?.ts, phone);
  const point = toPoint(fix, clockShiftMs);
  return {
    track: { filter, metrics: measurePoint(before, point), metricsBeforeLast: before, clockShiftMs },
    fix,
    link,
    point,
    withdrawnTs: link === 'replaces' ? track.metrics.last.ts : null,
  };
}

/** A drive with too few points to hold a top speed went at least as fast as its average. */
export function figuresOf({ distanceM, movingTimeS, topSpeedKmh }) {
  const figures = { distanceKm: roundTo(distanceM / 1000, 3), movingTimeS: Math.round(movingTimeS) };
  return { ...figures, topSpeedKmh: roundTo(topSpeedKmh, 1) || roundTo(averageSpeedKmh(figures), 1) };
}
