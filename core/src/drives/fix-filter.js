// A raw fix is `{ts, lat, lon, accuracyM, speedKmh, headingDeg}`, with `ts` in epoch milliseconds by the
// receiver's clock. An accepted fix has its speed and heading filled in, or null while nothing can tell them.
import { distanceM } from '../geo/distance.js';
import { LATEST_TIME } from '../schemas/drive.js';
import { extendTrail, withMotion } from './motion.js';

export const MAX_ACCURACY_M = 50;

export const MAX_CAR_M_PER_S = 90;
const SPRINT_S = 10 * 60;
const CRUISE_M_PER_S = 45;
const ACCELERATION_M_PER_S2 = 5;
const SPIKE_M = 30;
const LONG_SILENCE_MS = 30 * 60_000;
const CACHED_AFTER_MS = 15_000;
const CLOCK_STEP_MS = 60_000;
const CLOCK_STEP_REACH_M = 200;
const MAX_HELD_MS = 2 * 60_000;
const FIXES_TO_OVERRULE = 3;

/** `startedAt`, when known, lets the filter doubt a cached first fix. The state is plain JSON. */
export const startFixFilter = (startedAt = null) => ({
  startedAt,
  last: null,
  previous: null,
  heldSince: null,
  trail: [],
  doubted: [],
});

const isUsable = ({ ts, lat, lon, accuracyM }) =>
  [ts, lat, lon, accuracyM].every(Number.isFinite) &&
  ts >= 0 &&
  ts < LATEST_TIME &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0) &&
  accuracyM >= 0 &&
  accuracyM <= MAX_ACCURACY_M;

// No car holds its top speed in a straight line for long. What does is an aeroplane.
const furthestM = (s) => MAX_CAR_M_PER_S * Math.min(s, SPRINT_S) + CRUISE_M_PER_S * Math.max(0, s - SPRINT_S);

const canReach = (from, to) =>
  to.ts > from.ts &&
  distanceM(from, to) <= furthestM((to.ts - from.ts) / 1000) + from.accuracyM + to.accuracyM;

const follows = (from, to) => to.ts - from.ts <= LONG_SILENCE_MS && canReach(from, to);

function accept(state, raw, link) {
  const fix = withMotion(state.last, state.trail, raw);
  const { last: previous, trail } = state;
  const heldSince = previous?.lat === fix.lat && previous.lon === fix.lon ? state.heldSince : fix.ts;
  return {
    state: { ...state, last: fix, previous, heldSince, trail: extendTrail(trail, fix), doubted: [] },
    fix,
    link,
  };
}

/** Whether the last fix lay off to one side of its neighbours, further than the car could have come back from. */
function lastWasSpike({ previous, last }, raw) {
  if (!previous || !follows(previous, raw)) return false;
  const [directM, backM] = [distanceM(previous, raw), distanceM(last, raw)];
  if (distanceM(previous, last) + backM - directM <= SPIKE_M) return false;
  const mPerS = Math.max(
    (directM * 1000) / (raw.ts - previous.ts),
    ...[previous, raw].map(({ speedKmh }) => (speedKmh || 0) / 3.6),
  );
  const s = (raw.ts - last.ts) / 1000;
  return backM > mPerS * s + (ACCELERATION_M_PER_S2 * s * s) / 2 + SPIKE_M + last.accuracyM + raw.accuracyM;
}

function acceptInPlaceOfLast(state, raw) {
  const { previous } = state;
  const earlier = state.trail.filter(({ ts }) => ts < previous.ts);
  return accept({ ...state, last: previous, trail: extendTrail(earlier, previous) }, raw, 'replaces');
}

function acceptRun(state, run, link) {
  let result = { state: { ...state, last: null, trail: [] } };
  for (const raw of run) result = accept(result.state, raw, link);
  return result;
}

function extendRun(doubted, raw, maxGapMs = LONG_SILENCE_MS) {
  const newest = doubted[doubted.length - 1];
  if (newest?.ts === raw.ts) return doubted;
  return newest && raw.ts - newest.ts <= maxGapMs && canReach(newest, raw) ? [...doubted, raw] : [raw];
}

function acceptFirst(state, raw) {
  const sinceStartMs = raw.ts - (state.startedAt ?? raw.ts);
  if (sinceStartMs >= -CACHED_AFTER_MS && sinceStartMs <= LONG_SILENCE_MS)
    return accept(state, raw, 'restart');
  // Either a cached fix or a clock that is off: only in the second case do more like it follow.
  const doubted = extendRun(state.doubted, raw, sinceStartMs < 0 ? CACHED_AFTER_MS : LONG_SILENCE_MS);
  return doubted.length > 1
    ? acceptRun(state, doubted, 'restart')
    : { state: { ...state, doubted }, fix: null };
}

// Old fixes come again all the time. They differ from a clock set back in not carrying on from where the car is.
function isRepeat({ last, previous, doubted }, raw) {
  if (raw.ts > last.ts) return false;
  if (raw.ts === last.ts) return true;
  if (!previous || raw.ts > previous.ts) return false;
  if (last.ts - raw.ts <= CLOCK_STEP_MS) return true;
  return distanceM(last, raw) > CLOCK_STEP_REACH_M && extendRun(doubted, raw).length === 1;
}

function linkAfterOverruling({ last, previous, heldSince }, first) {
  if (!previous || follows(previous, first)) return 'replaces';
  // In a tunnel some receivers repeat their last position, and then leap to the exit.
  const wasHeld = first.ts > last.ts && last.ts - heldSince <= MAX_HELD_MS;
  return wasHeld && canReach({ ...last, ts: heldSince }, first) ? 'continues' : 'restart';
}

function weighDoubt(state, raw) {
  const { last, previous } = state;
  const doubted = extendRun(state.doubted, raw);
  const [first] = doubted;
  if (doubted.length > 1 && first.ts - last.ts > LONG_SILENCE_MS && canReach(last, first)) {
    return acceptRun(state, doubted, 'continues');
  }
  const loneFixIsMisdated = !previous && last.ts - raw.ts > LONG_SILENCE_MS;
  if (loneFixIsMisdated || doubted.length >= FIXES_TO_OVERRULE) {
    return acceptRun(state, doubted, linkAfterOverruling(state, first));
  }
  const late = previous && canReach(previous, raw) && canReach(raw, last);
  return { state: { ...state, doubted }, fix: null, ...(late && { late: raw }) };
}

/**
 * Takes one raw fix and gives `{state, fix}`, where `fix` is null if it was dropped.
 *
 * A fix that no car could have reached is doubted rather than forgotten: a few that agree with each
 * other overrule the last accepted one. `link` says how `fix` joins what came before: it `continues`
 * the track, `replaces` the last fix, or is a `restart` with an unknown way between. `late` is a fix
 * that belongs between the last two.
 */
export function acceptFix(state, raw) {
  if (!isUsable(raw)) return { state, fix: null };
  if (!state.last) return acceptFirst(state, raw);
  if (follows(state.last, raw))
    return lastWasSpike(state, raw) ? acceptInPlaceOfLast(state, raw) : accept(state, raw, 'continues');
  if (isRepeat(state, raw)) return { state, fix: null };
  return weighDoubt(state, raw);
}

export const inTimeOrder = (fixes) => [...fixes].sort((a, b) => a.ts - b.ts);
