// Who is ahead of whom. Places change only on evidence: two cars' positions at one and the same instant,
// along the line if both are on it, or else along their trails.
import { angleBetweenDeg, bearingDeg, distanceM } from '../geo/distance.js';
import { clamp } from '../route/sorted.js';
import { isStopped } from './publishing.js';
import {
  estimateM,
  heardAt,
  isOnRoute,
  isSilent,
  knownUntil,
  latestOf,
  onLine,
  onTrail,
  placeAt,
  STALE_MS,
  unbrokenSince,
} from './track.js';
import { offTheTrail, trailOffsets } from './trails.js';

/** A lead this long is believed at once. A shorter one has to exceed the GPS error and last. */
const CLEAR_LEAD_M = 24;
const LEAST_LEAD_M = 6;
const LEAD_LASTS_MS = 2000;

const AS_RECENT_MS = 3000;

const NEWCOMER_FOR_M = 300;
const IN_LINE_DEG = 45;
const GUESS_BETWEEN_M = [100, 10_000];

/**
 * Gives `(aId, bId) => pair`, or null for two cars with nothing to measure them along. A pair is
 * `{a, b, scaleA, scaleB, doubtM}`: their tracks, a scale for each, and how far those may be out of step.
 */
export function pairsOf(state) {
  const offsetOf = trailOffsets(state);
  const line = state.line && onLine(state.line);
  return (aId, bId) => {
    const [a, b] = [state.tracks[aId], state.tracks[bId]];
    if (isOnRoute(a) !== isOnRoute(b)) return null;
    if (isOnRoute(a)) return { a, b, scaleA: line, scaleB: line, doubtM: 0 };
    const offset = offsetOf(aId, bId);
    return offset && { a, b, scaleA: onTrail(), scaleB: onTrail(offset.offsetM), doubtM: offset.doubtM };
  };
}

const estimatedLeadM = ({ a, b, scaleA, scaleB }, at) => estimateM(a, at, scaleA) - estimateM(b, at, scaleB);

function leadAt({ a, b, scaleA, scaleB, doubtM }, at) {
  const [placeA, placeB] = [placeAt(a, at, scaleA), placeAt(b, at, scaleB)];
  if (!placeA || !placeB) return null;
  return { leadM: placeA.alongM - placeB.alongM, doubtM: placeA.doubtM + placeB.doubtM + doubtM };
}

// Silence says something about a car only while the other is heard all along. In a tunnel, or when this
// phone is the one cut off, it says nothing.
function hasOutlasted(state, heard, silent) {
  if (state.link === null) return false;
  const from = Math.max(heardAt(silent), unbrokenSince(heard), state.link.unbrokenSince);
  return Math.min(heardAt(heard), state.link.heardAt) - from > STALE_MS;
}

const eitherOutlasted = (state, { a, b }) => hasOutlasted(state, a, b) || hasOutlasted(state, b, a);

/** `{sign, at}`: 1 if `a` is shown to be ahead of `b`, -1 if behind, and when. Null without evidence. */
function evidence(state, pair, now) {
  const { a, b } = pair;
  if (eitherOutlasted(state, pair)) {
    const at = Math.max(heardAt(a), heardAt(b));
    const leadM = estimatedLeadM(pair, at);
    return Math.abs(leadM) - pair.doubtM >= CLEAR_LEAD_M
      ? { sign: Math.sign(leadM), at: at - STALE_MS }
      : null;
  }
  if (Math.abs(heardAt(a) - heardAt(b)) > STALE_MS) return null;

  const at = Math.min(knownUntil(a, now), knownUntil(b, now));
  const lead = leadAt(pair, at);
  if (!lead) return null;
  const sign = Math.sign(lead.leadM);
  const exceeds = (measured, marginM) => measured && sign * measured.leadM - measured.doubtM >= marginM;
  const noiseM = clamp(
    0.8 * Math.hypot(latestOf(a).accuracyM, latestOf(b).accuracyM),
    LEAST_LEAD_M,
    CLEAR_LEAD_M,
  );
  const proven =
    exceeds(lead, CLEAR_LEAD_M) ||
    (exceeds(lead, noiseM) && exceeds(leadAt(pair, at - LEAD_LASTS_MS), noiseM));
  return proven ? { sign, at } : null;
}

/** Until a newcomer's trail meets another's, the way that they point is a hint, which any evidence beats. */
function hint(trackA, trackB, now) {
  const [a, b] = [latestOf(trackA), latestOf(trackB)];
  if (Math.min(a.drivenM, b.drivenM) > NEWCOMER_FOR_M || isSilent(trackA, now) || isSilent(trackB, now))
    return null;
  const apartM = distanceM(a, b);
  if (apartM < GUESS_BETWEEN_M[0] || apartM > GUESS_BETWEEN_M[1]) return null;
  const angles = [a, b]
    .filter(({ speedKmh, headingDeg }) => !isStopped(speedKmh) && Number.isFinite(headingDeg))
    .map(({ headingDeg }) => angleBetweenDeg(headingDeg, bearingDeg(b, a)));
  const sign = angles.every((deg) => deg < IN_LINE_DEG) - angles.every((deg) => deg > 180 - IN_LINE_DEG);
  return sign ? { sign, at: -Number.MAX_VALUE } : null;
}

/**
 * Whether a car goes before one that it cannot be compared with. Each phone hears of itself first, so they agree
 * only by a rule: a car that is under way keeps its place, then moving goes before parked, then the lower slot.
 */
function goesBefore({ tracks, members }, userId, otherId) {
  const [car, other] = [latestOf(tracks[userId]), latestOf(tracks[otherId])];
  if (other.drivenM > NEWCOMER_FOR_M) return false;
  if (isStopped(car.speedKmh) !== isStopped(other.speedKmh)) return isStopped(other.speedKmh);
  return members.find((member) => [userId, otherId].includes(member.userId))?.userId === userId;
}

/** The last order, less the cars that have gone, and with newcomers where they seem to be. */
function startingOrder(state, last, userIds, pairOf, now) {
  const order = last.filter((userId) => userIds.includes(userId));
  for (const userId of userIds) {
    if (order.includes(userId)) continue;
    const behind = order.findIndex((otherId) => {
      const pair = pairOf(userId, otherId);
      return pair ? estimatedLeadM(pair, now) > 0 : goesBefore(state, userId, otherId);
    });
    order.splice(behind < 0 ? order.length : behind, 0, userId);
  }
  return order;
}

function rank(state, last, userIds, pairOf, now) {
  const order = startingOrder(state, last, userIds, pairOf, now);
  const behindAt = order.map(() => order.map(() => -Infinity));
  for (let i = 0; i < order.length; i++) {
    for (let j = i + 1; j < order.length; j++) {
      const pair = pairOf(order[i], order[j]);
      const proof = pair
        ? evidence(state, pair, now)
        : hint(state.tracks[order[i]], state.tracks[order[j]], now);
      if (proof) behindAt[proof.sign > 0 ? j : i][proof.sign > 0 ? i : j] = proof.at;
    }
  }
  // Each place goes to the first car that nobody left is known to lead. Evidence from different moments
  // can run in a circle, and then the oldest gives way or, if all is as recent, nothing changes.
  const waiting = order.map((_, i) => i);
  return order.map(() => {
    const ledAt = waiting.map((i) => Math.max(...waiting.map((j) => behindAt[i][j])));
    const oldest = Math.min(...ledAt);
    return order[
      waiting.splice(
        ledAt.findIndex((at) => at <= oldest + AS_RECENT_MS),
        1,
      )[0]
    ];
  });
}

/** Ids, front first: `order` of the cars on the line or the convoy's trail, and `offOrder` of those off it. */
export function rankCars(state, now) {
  const known = [...state.order, ...state.offOrder, ...state.members.map((member) => member.userId)];
  const userIds = [...new Set(known)].filter((userId) => state.tracks[userId]);
  const off = state.line
    ? userIds.filter((userId) => !isOnRoute(state.tracks[userId]))
    : offTheTrail(state, now);
  const pairOf = pairsOf(state);
  const rankThose = (last, isOff) =>
    rank(
      state,
      last,
      userIds.filter((userId) => off.includes(userId) === isOff),
      pairOf,
      now,
    );
  return { order: rankThose(state.order, false), offOrder: rankThose(state.offOrder, true) };
}

/** How far a pair's `a` is ahead of its `b`, which it is shown to lead. Null when silence has left no fair figure. */
export function gapOfM(state, pair, now) {
  const estimatedM = estimatedLeadM(pair, now);
  const bothHeard = !isSilent(pair.a, now) && !isSilent(pair.b, now);
  if (bothHeard || eitherOutlasted(state, pair)) return Math.max(0, estimatedM);
  // Two guesses drift apart, so the gap last measured is the better figure.
  const measured = leadAt(pair, Math.min(knownUntil(pair.a, now), knownUntil(pair.b, now)));
  const gapM = [measured?.leadM, estimatedM].find((figure) => figure > -CLEAR_LEAD_M);
  return gapM === undefined ? null : Math.max(0, gapM);
}
