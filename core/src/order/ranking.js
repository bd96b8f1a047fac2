// Who is ahead of whom. Places change only on evidence: two cars' positions at one and the same instant.
import { clamp } from '../route/sorted.js';
import {
  estimateM,
  heardAt,
  isOnRoute,
  isSilent,
  knownUntil,
  latestOf,
  placeAt,
  STALE_MS,
  unbrokenSince,
} from './track.js';

/** A lead this long is believed at once. A shorter one has to exceed the GPS error and last. */
const CLEAR_LEAD_M = 24;
const LEAST_LEAD_M = 6;
const LEAD_LASTS_MS = 2000;

function leadAt(a, b, at) {
  const [placeA, placeB] = [placeAt(a, at), placeAt(b, at)];
  return placeA && placeB && { leadM: placeA.alongM - placeB.alongM, doubtM: placeA.doubtM + placeB.doubtM };
}

// Silence says something about a car only while the other is heard all along. In a tunnel, or when this
// phone is the one cut off, it says nothing.
function hasOutlasted(state, heard, silent) {
  if (state.link === null) return false;
  const from = Math.max(heardAt(silent), unbrokenSince(heard), state.link.unbrokenSince);
  return Math.min(heardAt(heard), state.link.heardAt) - from > STALE_MS;
}

const eitherOutlasted = (state, a, b) => hasOutlasted(state, a, b) || hasOutlasted(state, b, a);

/** `{sign, at}`: 1 if `a` is shown to be ahead of `b`, -1 if behind, and when. Null without evidence. */
function evidence(state, a, b, now) {
  if (eitherOutlasted(state, a, b)) {
    const at = Math.max(heardAt(a), heardAt(b));
    const leadM = estimateM(a, at, state.line.lengthM) - estimateM(b, at, state.line.lengthM);
    return Math.abs(leadM) >= CLEAR_LEAD_M ? { sign: Math.sign(leadM), at: at - STALE_MS } : null;
  }
  if (Math.abs(heardAt(a) - heardAt(b)) > STALE_MS) return null;

  const at = Math.min(knownUntil(a, now), knownUntil(b, now));
  const lead = leadAt(a, b, at);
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
    (exceeds(lead, noiseM) && exceeds(leadAt(a, b, at - LEAD_LASTS_MS), noiseM));
  return proven ? { sign, at } : null;
}

/** The last order, less the cars that left the route, and with newcomers where they seem to be. */
function startingOrder(state, now) {
  const estimate = (userId) => estimateM(state.tracks[userId], now, state.line.lengthM);
  const order = state.order.filter((userId) => isOnRoute(state.tracks[userId]));
  for (const { userId } of state.members) {
    if (order.includes(userId) || !isOnRoute(state.tracks[userId])) continue;
    const behind = order.findIndex((other) => estimate(other) < estimate(userId));
    order.splice(behind < 0 ? order.length : behind, 0, userId);
  }
  return order;
}

/** The ids of the cars on the route, front first. */
export function rankCars(state, now) {
  if (!state.line) return [];
  const order = startingOrder(state, now);
  const behindAt = order.map(() => order.map(() => -Infinity));
  for (let i = 0; i < order.length; i++) {
    for (let j = i + 1; j < order.length; j++) {
      const proof = evidence(state, state.tracks[order[i]], state.tracks[order[j]], now);
      if (proof) behindAt[proof.sign > 0 ? j : i][proof.sign > 0 ? i : j] = proof.at;
    }
  }
  // Each place goes to the first car that nobody left is known to lead. Evidence from different moments
  // can run in a circle, and then the oldest gives way.
  const waiting = order.map((_, i) => i);
  return order.map(() => {
    const ledAt = waiting.map((i) => Math.max(...waiting.map((j) => behindAt[i][j])));
    return order[waiting.splice(ledAt.indexOf(Math.min(...ledAt)), 1)[0]];
  });
}

/** The distance from a car to one shown ahead of it, or null when silence has left no fair figure. */
export function gapBetweenM(state, ahead, behind, now) {
  const estimatedM = estimateM(ahead, now, state.line.lengthM) - estimateM(behind, now, state.line.lengthM);
  const bothHeard = !isSilent(ahead, now) && !isSilent(behind, now);
  if (bothHeard || eitherOutlasted(state, ahead, behind)) return Math.max(0, estimatedM);
  // Two guesses drift apart, so the gap last measured is the better figure.
  const measured = leadAt(ahead, behind, Math.min(knownUntil(ahead, now), knownUntil(behind, now)));
  const gapM = [measured?.leadM, estimatedM].find((figure) => figure > -CLEAR_LEAD_M);
  return gapM === undefined ? null : Math.max(0, gapM);
}
