import { distanceM } from '../geo/distance.js';
import { kmhOver } from '../units/convert.js';
import { MOVING_KMH } from './motion.js';

const DRIFT_M = 30;
const GAP_MS = 10_000;
const STRAY_MS = 3000;
const CREEP_MS = 20_000;
const TOP_SPEED_POINTS = 3;
const MIN_DRIVE_M = 100;
const MIN_DRIVE_S = 60;

export const startMetrics = () => ({
  distanceM: 0,
  movingTimeS: 0,
  topSpeedKmh: 0,
  last: null,
  speeds: [],
  parked: true,
  anchor: null,
  sinceAnchorM: 0,
  creep: null,
});

/** Keeps the totals and forgets where the car was. */
export const breakMetrics = ({ distanceM, movingTimeS, topSpeedKmh }) => ({
  ...startMetrics(),
  distanceM,
  movingTimeS,
  topSpeedKmh,
});

const driftRadiusM = (a, b) => Math.max(DRIFT_M, a.accuracyM + b.accuracyM);
const secondsAtCrawl = (metres) => (metres / MOVING_KMH) * 3.6;

function isMoving(from, to) {
  const ms = to.ts - from.ts;
  const kmh =
    ms > GAP_MS ? kmhOver(distanceM(from, to), ms) : ((from.speedKmh ?? to.speedKmh) + to.speedKmh) / 2;
  return kmh >= MOVING_KMH;
}

// One stray fix is not a departure, and a position that wanders off while the car stands has further to go.
function hasLeft({ anchor, last, creep }, point) {
  const radii = (to) => distanceM(anchor, to) / driftRadiusM(anchor, to);
  if (radii(last) > 0.5) return radii(point) > (creep ? 1 : 2);
  return radii(point) > 2 && point.ts - last.ts >= STRAY_MS;
}

// Nothing counts until the car is further from where it stood than drift can take it. Then the way there does.
function whileParked(metrics, point) {
  const { last, anchor } = metrics;
  let { creep } = metrics;
  if (isMoving(last, point))
    creep = { since: creep?.since ?? last.ts, s: (creep?.s ?? 0) + (point.ts - last.ts) / 1000 };
  else if (creep && point.ts - creep.since > CREEP_MS) creep = null;

  const awayM = distanceM(anchor, point);
  if (!hasLeft({ anchor, last, creep }, point)) return { creep };
  return {
    distanceM: metrics.distanceM + awayM,
    movingTimeS: metrics.movingTimeS + Math.min(creep?.s ?? 0, secondsAtCrawl(awayM)),
    parked: false,
    anchor: point,
    sinceAnchorM: 0,
    creep: null,
  };
}

function whileMoving(metrics, point) {
  const { last, anchor } = metrics;
  const radiusM = driftRadiusM(anchor, point);
  const gotAway = distanceM(anchor, point) > radiusM;
  const goingNowhere = !gotAway && (point.ts - anchor.ts) / 1000 > secondsAtCrawl(radiusM);
  if (goingNowhere || !isMoving(last, point)) {
    // The last few metres before a halt may have been drift already, so they count as a straight line.
    const driftM = Math.max(0, metrics.sinceAnchorM - distanceM(anchor, last));
    const parked = { parked: true, anchor: last, distanceM: metrics.distanceM - driftM };
    return { ...parked, ...whileParked({ ...metrics, ...parked }, point) };
  }
  const stepM = distanceM(last, point);
  return {
    distanceM: metrics.distanceM + stepM,
    sinceAnchorM: gotAway ? 0 : metrics.sinceAnchorM + stepM,
    movingTimeS: metrics.movingTimeS + (point.ts - last.ts) / 1000,
    anchor: gotAway ? point : anchor,
  };
}

/** Adds one accepted point, in constant time and space. */
export function measurePoint(metrics, point) {
  const speeds = [...metrics.speeds, point.speedKmh ?? 0].slice(-TOP_SPEED_POINTS);
  if (!metrics.last) return { ...metrics, last: point, anchor: point, speeds };

  const next = {
    ...metrics,
    ...(metrics.parked ? whileParked : whileMoving)(metrics, point),
    last: point,
    speeds,
  };
  if (next.parked || speeds.length < TOP_SPEED_POINTS) return next;
  return { ...next, topSpeedKmh: Math.max(next.topSpeedKmh, Math.min(...speeds)) };
}

/** Why a drive is not worth saving, or null. */
export function reasonNotSaved({ last, distanceM, movingTimeS }) {
  if (!last) return 'Drive not saved: no GPS signal';
  return distanceM < MIN_DRIVE_M && movingTimeS < MIN_DRIVE_S ? 'Drive not saved: too short' : null;
}

export const averageSpeedKmh = ({ distanceKm, movingTimeS }) =>
  movingTimeS > 0 ? (distanceKm / movingTimeS) * 3600 : 0;
