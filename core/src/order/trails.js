// The convoy's trails together: laying them, telling who has left the convoy's, and the part to draw.
import { BACK_ON_ROUTE_M, OFF_ROUTE_M } from '../route/progress.js';
import { introduce, meetAfterStep, meetWhileParked, offsetBetween, strayOf } from './meetings.js';
import { isStopped } from './publishing.js';
import { estimateM, isOnRoute, isSilent, isStale, latestOf, onLine, onTrail } from './track.js';
import { covers, extendTrail, headOf, isNearTrail, piecesOf, trailPoint } from './trail.js';

const latestOfEach = (tracks, field) =>
  Object.fromEntries(Object.entries(tracks).map(([userId, track]) => [userId, latestOf(track)[field]]));

/** Adds a car's latest report to its trail, and learns what that shows of the others. */
export function layTrail(state, userId) {
  const report = latestOf(state.tracks[userId]);
  const before = state.trails[userId];
  const trail = extendTrail(before, report);
  const trails = { ...state.trails, [userId]: trail };
  if (before && trail !== before) {
    const speeds = latestOfEach(state.tracks, 'speedKmh');
    return { ...state, trails, meetings: meetAfterStep(state.meetings, trails, speeds, userId) };
  }
  if (!isStopped(report.speedKmh)) return { ...state, trails };
  return { ...state, trails, meetings: meetWhileParked(state.meetings, trails, report, userId) };
}

/** Gives `(a, b) => {offsetM, doubtM} | null` for comparing any two cars' distances driven. */
export function trailOffsets({ meetings, tracks }) {
  const drifts = latestOfEach(tracks, 'driftM');
  return (a, b) => (a === b ? { offsetM: 0, doubtM: 0 } : offsetBetween(meetings, drifts, a, b));
}

/** What the line has shown of cars whose trails have not met yet, kept for when it goes. */
export function meetingsFromLine(state, now) {
  const cars = Object.entries(state.tracks)
    .filter(([, track]) => isOnRoute(track) && !isSilent(track, now))
    .map(([userId, track]) => ({
      userId,
      drivenM: latestOf(track).drivenM,
      driftM: latestOf(track).driftM,
      aheadM: estimateM(track, now, onTrail()) - estimateM(track, now, onLine(state.line)),
    }));
  let { meetings } = state;
  cars.forEach((a, i) => {
    for (const b of cars.slice(i + 1)) {
      const found = {
        offsetM: a.aheadM - b.aheadM,
        drivenM: a.drivenM + b.drivenM,
        driftM: a.driftM + b.driftM,
      };
      meetings = introduce(meetings, a.userId, b.userId, found);
    }
  });
  return meetings;
}

/** Whether a car and the one that it is judged by have taken different roads, and are well on their way. */
function hasLeft(state, userId, guideId) {
  const strayId = strayOf(state.meetings, userId, guideId);
  if (!strayId) return false;
  const withinM = state.offOrder.includes(userId) ? BACK_ON_ROUTE_M : OFF_ROUTE_M;
  const isAway = (from, to) =>
    !state.trails[to] || !isNearTrail(state.trails[to], trailPoint(latestOf(state.tracks[from])), withinM);
  // A leader who pulls into a car park has not taken another road.
  return isAway(userId, guideId) && (strayId === userId || isAway(guideId, userId));
}

/** With no line, the ids of the cars that have left the convoy's trail. */
export function offTheTrail(state, now) {
  const ids = Object.keys(state.tracks);
  const leftBy = (guideId) => ids.filter((userId) => hasLeft(state, userId, guideId));
  const leader = state.tracks[state.leaderId];
  const leftTheLeader = leader ? leftBy(state.leaderId) : [];
  if (leader && !isStale(leader, now)) return leftTheLeader;
  // With no word from the leader, the branch that most cars took is the convoy's.
  const [leftTheMost = []] = state.order
    .filter((userId) => state.tracks[userId] && !leftTheLeader.includes(userId))
    .map(leftBy)
    .sort((a, b) => a.length - b.length);
  return ids.filter((userId) => leftTheLeader.includes(userId) || leftTheMost.includes(userId));
}

/**
 * With no line, the way ahead of me to draw, as lists of `{lat, lon}`, as far as the first car. Each stretch is the
 * leader's trail where the leader drove it, or else that of the foremost car that did. For a car that has left
 * the convoy's trail or not yet met it, all that is known of that trail.
 */
export function trailAhead(state) {
  if (state.line) return [];
  const { trails, leaderId, userId } = state;
  const offsetOf = trailOffsets(state);

  function onwardFrom(followerId, ahead) {
    if (ahead.length === 0) return [];
    const joinsAtM = (guideId) => {
      const offset = trails[followerId] && offsetOf(guideId, followerId);
      return offset ? headOf(trails[followerId]).drivenM + offset.offsetM : -Infinity;
    };
    const guides = ahead.includes(leaderId) ? [leaderId, ...ahead] : ahead;
    const guideId = guides.find((id) => covers(trails[id], joinsAtM(id), joinsAtM(id))) ?? guides[0];
    const beyond = ahead.slice(0, ahead.indexOf(guideId));
    return [...piecesOf(trails[guideId], joinsAtM(guideId)), ...onwardFrom(guideId, beyond)];
  }

  const order = state.order.filter((id) => trails[id]);
  const myPlace = order.indexOf(userId);
  const isOnIt = myPlace >= 0 && offsetOf(order[0], userId);
  return onwardFrom(userId, isOnIt ? order.slice(0, myPlace) : order.filter((id) => id !== userId));
}
