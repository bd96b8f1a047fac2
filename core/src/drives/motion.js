import { bearingDeg, distanceM } from '../geo/distance.js';
import { kmhOver } from '../units/convert.js';

export const MOVING_KMH = 3;

const TRAIL_MS = 10_000;
const TRAIL_LENGTH = 11;
const MIN_STEP_MS = 900;
const STRAIGHT_STEPS = 4;
const STRAIGHTNESS = 0.8;
const CLEARLY_MOVING_KMH = 8;
const MAX_CHANGE_KMH_PER_S = 30;
export const MAX_SPEED_KMH = 400;

const speedBetween = (from, to) => kmhOver(distanceM(from, to), to.ts - from.ts);

/** The recent fixes that speed and heading are derived from, oldest first. */
export const extendTrail = (trail, { ts, lat, lon }) =>
  [...trail.filter((point) => ts - point.ts < TRAIL_MS), { ts, lat, lon }].slice(-TRAIL_LENGTH);

function isStraight(points) {
  let pathM = 0;
  for (let i = 1; i < points.length; i += 1) pathM += distanceM(points[i - 1], points[i]);
  return distanceM(points[0], points[points.length - 1]) >= STRAIGHTNESS * pathM;
}

const stepStart = (trail, fix) => trail.filter((point) => fix.ts - point.ts >= MIN_STEP_MS).pop() ?? trail[0];

// A moving car's fixes line up. A parked car's jump to and fro, so only their net travel counts.
function derivedSpeed(trail, fix) {
  const stepKmh = Math.min(MAX_SPEED_KMH, speedBetween(stepStart(trail, fix), fix));
  if (isStraight([...trail.slice(-STRAIGHT_STEPS), fix])) return stepKmh;
  if (distanceM(trail[0], fix) <= fix.accuracyM) return 0;
  return Math.min(stepKmh, speedBetween(trail[0], fix));
}

const maxChangeKmh = (last, fix) => (MAX_CHANGE_KMH_PER_S * (fix.ts - last.ts)) / 1000;

// Receivers now and then repeat a position and catch up with the next, which is neither a halt nor a sprint.
function withinReach(last, fix, kmh) {
  if (last.speedKmh === null) return kmh;
  const change = maxChangeKmh(last, fix);
  return Math.min(last.speedKmh + change, Math.max(last.speedKmh - change, kmh));
}

// Android reports 0 when it does not know, so a 0 has to agree with the positions.
function isRealZero(last, trail, fix, derivedKmh) {
  const couldBrake = last.speedKmh <= maxChangeKmh(last, fix);
  if (last.speedMeasured && last.speedKmh > 0 && couldBrake) return true;
  return derivedKmh < CLEARLY_MOVING_KMH || distanceM(trail[0], fix) <= last.accuracyM + fix.accuracyM;
}

function speedOf(last, trail, fix) {
  const reported = { speedKmh: fix.speedKmh, speedMeasured: true };
  if (fix.speedKmh > 0 && fix.speedKmh <= MAX_SPEED_KMH) return reported;
  if (!last) return fix.speedKmh === 0 ? reported : { speedKmh: null, speedMeasured: false };
  const speedKmh = derivedSpeed(trail, fix);
  if (fix.speedKmh === 0 && isRealZero(last, trail, fix, speedKmh)) return reported;
  return { speedKmh: withinReach(last, fix, speedKmh), speedMeasured: false };
}

function headingOf(last, trail, fix, { speedKmh, speedMeasured }) {
  const reported = fix.headingDeg > 0 && fix.headingDeg <= 360 ? fix.headingDeg % 360 : null;
  if (!last) return fix.headingDeg === 0 && speedKmh > 0 ? 0 : reported;
  if (speedKmh < MOVING_KMH) return last.headingDeg ?? reported;
  if (reported !== null) return reported;
  const from = trail.filter((point) => distanceM(point, fix) > fix.accuracyM).pop();
  if (from) return bearingDeg(from, fix);
  return last.headingDeg ?? (fix.headingDeg === 0 && speedMeasured ? 0 : null);
}

/** The fix with its speed and heading filled in. Either stays null only while nothing can tell it. */
export function withMotion(last, trail, fix) {
  const speed = speedOf(last, trail, fix);
  const { ts, lat, lon, accuracyM } = fix;
  return { ts, lat, lon, accuracyM, ...speed, headingDeg: headingOf(last, trail, fix, speed) };
}
