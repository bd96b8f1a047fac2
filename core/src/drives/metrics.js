import { distanceM } from '../geo/distance.js';
import { isSameUnit, kmhOver } from '../units/convert.js';
import { MAX_SPEED_KMH, MOVING_KMH } from './motion.js';

const DRIFT_M = 30;
const GAP_MS = 10_000;
const STRAY_MS = 3000;
const GAP_KMH = 30;
const LEAP_M = 300;
const TOP_SPEED_POINTS = 3;
const MIN_DRIVE_M = 100;
const MIN_DRIVE_S = 60;

/**
 * A drive's running figures. `anchor` is the last place that the car clearly was at, and `creep` is
 * `{s, m, topKmh}`: what it seems to have driven since, while it still counts as `parked`.
 */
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
const secondsAt = (kmh, metres) => (metres / kmh) * 3.6;
const secondsBetween = (from, to) => (to.ts - from.ts) / 1000;
const isGap = (from, to) => to.ts - from.ts > GAP_MS;
const meanSpeedKmh = (from, to) => ((from.speedKmh ?? to.speedKmh) + to.speedKmh) / 2;

const isMoving = (from, to) =>
  (isGap(from, to) ? kmhOver(distanceM(from, to), to.ts - from.ts) : meanSpeedKmh(from, to)) >= MOVING_KMH;

// The car may have stood for most of a gap, so only the time that its distance takes counts.
const gapSeconds = (from, to) =>
  Math.min(
    secondsBetween(from, to),
    secondsAt(Math.max(GAP_KMH, from.speedKmh, to.speedKmh), distanceM(from, to)),
  );

function movingSeconds(from, to) {
  if (isGap(from, to)) return gapSeconds(from, to);
  return isMoving(from, to) ? secondsBetween(from, to) : 0;
}

// One stray fix is not a departure, and a position that wanders off while the car stands has further to go.
function hasLeft({ anchor, last, creep }, point) {
  const radii = (to) => distanceM(anchor, to) / driftRadiusM(anchor, to);
  if (radii(last) > 0.5) return radii(point) > (creep ? 1 : 2);
  return radii(point) > 2 && point.ts - last.ts >= STRAY_MS;
}

function extendCreep({ creep, last }, point, heldKmh) {
  const s = movingSeconds(last, point);
  const m = isGap(last, point) ? distanceM(last, point) : (s * meanSpeedKmh(last, point)) / 3.6;
  return { s: (creep?.s ?? 0) + s, m: (creep?.m ?? 0) + m, topKmh: Math.max(creep?.topKmh ?? 0, heldKmh) };
}

// A queue gets somewhere and drift does not, so a creep is believed only as far as the car has come.
function borneOut(creep, awayM) {
  if (creep.s === 0) return null;
  const share = Math.min(1, awayM / creep.m);
  return { s: creep.s * share, m: creep.m * share, topKmh: creep.topKmh * share };
}

// Nothing counts until the car is further from where it stood than drift can take it. Then the way there does.
function whileParked(metrics, point, heldKmh) {
  const { last, anchor } = metrics;
  const awayM = distanceM(anchor, point);
  const creep = borneOut(extendCreep(metrics, point, heldKmh), awayM + point.accuracyM);
  if (!hasLeft({ anchor, last, creep }, point)) return { creep };
  // A receiver that repeats its position through a tunnel leaves a gap like one that falls silent.
  const leapt = distanceM(last, point) > LEAP_M;
  const movingS = Math.min(creep?.s ?? 0, secondsAt(MOVING_KMH, awayM));
  return {
    distanceM: metrics.distanceM + awayM,
    movingTimeS: metrics.movingTimeS + Math.max(movingS, leapt ? gapSeconds(anchor, point) : 0),
    topSpeedKmh: Math.max(metrics.topSpeedKmh, creep?.topKmh ?? 0, heldKmh),
    parked: false,
    anchor: point,
    sinceAnchorM: 0,
    creep: null,
  };
}

function whileMoving(metrics, point, heldKmh) {
  const { last, anchor } = metrics;
  const radiusM = driftRadiusM(anchor, point);
  const gotAway = distanceM(anchor, point) > radiusM;
  const goingNowhere = !gotAway && secondsBetween(anchor, point) > secondsAt(MOVING_KMH, radiusM);
  if (goingNowhere || !isMoving(last, point)) {
    // The last few metres before a halt may have been drift already, so they count as a straight line.
    const driftM = Math.max(0, metrics.sinceAnchorM - distanceM(anchor, last));
    const parked = { parked: true, anchor: last, distanceM: metrics.distanceM - driftM };
    return { ...parked, ...whileParked({ ...metrics, ...parked }, point, heldKmh) };
  }
  const stepM = distanceM(last, point);
  return {
    distanceM: metrics.distanceM + stepM,
    sinceAnchorM: gotAway ? 0 : metrics.sinceAnchorM + stepM,
    movingTimeS: metrics.movingTimeS + movingSeconds(last, point),
    topSpeedKmh: Math.max(metrics.topSpeedKmh, heldKmh),
    anchor: gotAway ? point : anchor,
  };
}

/** Adds one accepted point, in constant time and space. */
export function measurePoint(metrics, point) {
  const speeds = [...metrics.speeds, point.speedKmh ?? 0].slice(-TOP_SPEED_POINTS);
  if (!metrics.last) return { ...metrics, last: point, anchor: point, speeds };

  const heldKmh = speeds.length < TOP_SPEED_POINTS ? 0 : Math.min(...speeds);
  const changes = (metrics.parked ? whileParked : whileMoving)(metrics, point, heldKmh);
  return { ...metrics, ...changes, last: point, speeds };
}

/** Why a drive is not worth saving, or null. */
export function reasonNotSaved({ last, distanceM, movingTimeS }) {
  if (!last) return 'Drive not saved: no GPS signal';
  return distanceM < MIN_DRIVE_M && movingTimeS < MIN_DRIVE_S ? 'Drive not saved: too short' : null;
}

/**
 * A crawl under 3 km/h is distance but not moving time, so the plain quotient can pass the top speed. A top speed
 * of 0 was never measured.
 */
export const averageSpeedKmh = ({ distanceKm, movingTimeS, topSpeedKmh }) =>
  movingTimeS > 0 ? Math.min(topSpeedKmh || MAX_SPEED_KMH, (distanceKm / movingTimeS) * 3600) : 0;

/** The figures of several drives taken as one. Fuel adds up only where all have it in one unit. */
export function totalOf(drives) {
  const sum = (name) => drives.reduce((total, drive) => total + drive[name], 0);
  const figures = {
    distanceKm: sum('distanceKm'),
    movingTimeS: sum('movingTimeS'),
    topSpeedKmh: Math.max(0, ...drives.map(({ topSpeedKmh }) => topSpeedKmh)),
  };
  const fuelType = drives[0]?.fuelType ?? null;
  const addsUp = drives.every((drive) => drive.fuelUsed != null && isSameUnit(drive.fuelType, fuelType));
  const fuelUsed = addsUp ? sum('fuelUsed') : null;
  return { ...figures, averageSpeedKmh: averageSpeedKmh(figures), fuelUsed, fuelType };
}
