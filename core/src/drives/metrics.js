import { distanceM } from '../geo/distance.js';
import { kmhOver } from '../units/convert.js';
import { MOVING_KMH } from './motion.js';

const DRIFT_M = 30;
const GAP_MS = 10_000;
const CREEP_MS = 60_000;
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

// Nothing counts until the car is further from where it stood than drift can take it. Then the way there does.
function whileParked(metrics, point) {
  const { last, anchor } = metrics;
  let { creep } = metrics;
  if (isMoving(last, point))
    creep = { since: creep?.since ?? last.ts, s: (creep?.s ?? 0) + (point.ts - last.ts) / 1000 };
  else if (creep && point.ts - creep.since > CREEP_MS) creep = null;

  const awayM = distanceM(anchor, point);
  if (awayM <= driftRadiusM(anchor, point)) return { creep };
  // One stray fix is not a departure, nor is a position that wanders off while the car stands.
  const lastWasAway = distanceM(anchor, last) > driftRadiusM(anchor, last) / 2;
  if (!(lastWasAway && creep) && awayM <= 2 * driftRadiusM(anchor, point)) return { creep };
  return {
    distanceM: metrics.distanceM + awayM,
    movingTimeS: metrics.movingTimeS + Math.min(creep?.s ?? 0, secondsAtCrawl(awayM)),
    parked: false,
    anchor: point,
    creep: null,
  };
}

function whileMoving(metrics, point) {
  const { last, anchor } = metrics;
  const radiusM = driftRadiusM(anchor, point);
  const gotAway = distanceM(anchor, point) > radiusM;
  const goingNowhere = !gotAway && (point.ts - anchor.ts) / 1000 > secondsAtCrawl(radiusM);
  if (goingNowhere || !isMoving(last, point)) {
    const parked = { parked: true, anchor: last };
    return { ...parked, ...whileParked({ ...metrics, ...parked }, point) };
  }
  return {
    distanceM: metrics.distanceM + distanceM(last, point),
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
