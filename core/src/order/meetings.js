// Where two cars' trails meet, their odometers can be compared: the car that came second is behind by what
// the other has driven since. `meetings[a][b]`, for ids `a < b`, holds what is known of one pair:
//
// - `offsetM`: a's `drivenM` less b's, at one and the same place on the road. `varianceM2`: how sure that is.
// - `drivenM`, `driftM`: the sums of theirs when it was last confirmed. `agreedM`: how far it has held.
// - `stray`: `{userId, missedM}` while the car behind is not on the trail where it should be.
// - `rival`: another offset that keeps fitting, as on a road driven twice, a short cut or the next lap.
//   The first offset has to prove itself in the same way, and until then there is nothing else.
// - `offM`: how far to one side of each other they have lately driven.
import { spanM } from '../geo/distance.js';
import { covers, hasMoved, headOf, isHole, lastStepOf, middleOf, passesOf, trailPoint } from './trail.js';

const LANE_M = 5;
const ROAD_WIDTH_M = 15;
const AGREES_WITHIN_M = 30;
const FORGETS_OVER_M = 400;
const PARKED_WITHIN_M = 50;
const RIVAL_PROVEN_M = 30;
const PARTED_AFTER_M = 150;
const SAME_PACK_M = 300;
const TOGETHER_FOR_M = 500;
const ALONGSIDE_M = 80;
const CREEPING_KMH = 20;

const stored = (meetings, a, b) => (a < b ? meetings[a]?.[b] : meetings[b]?.[a]);

function store(meetings, a, b, meeting) {
  const [low, high] = a < b ? [a, b] : [b, a];
  return { ...meetings, [low]: { ...meetings[low], [high]: meeting } };
}

const hasMet = (meeting) => meeting?.offsetM !== undefined;
const signOf = (a, b) => (a < b ? 1 : -1);
const newMeeting = ({ offsetM, drivenM, driftM, varianceM2, offM = 0 }, agreedM = 0) => ({
  offM,
  offsetM,
  drivenM,
  driftM,
  varianceM2,
  agreedM,
  stray: null,
  rival: null,
});

/** The id of the car that left the other's trail, or null if they have not met or are still on one road. */
export function strayOf(meetings, a, b) {
  const stray = stored(meetings, a, b)?.stray;
  return stray?.missedM > PARTED_AFTER_M ? stray.userId : null;
}

function directOffset(meetings, a, b) {
  const meeting = stored(meetings, a, b);
  if (!hasMet(meeting) || strayOf(meetings, a, b)) return null;
  return { offsetM: signOf(a, b) * meeting.offsetM, driftM: meeting.driftM - Math.sqrt(meeting.varianceM2) };
}

/**
 * `{offsetM, doubtM}`: what to add to b's `drivenM` to compare it with a's, or null if nothing tells. Two cars
 * that have not met are compared through a third that has met both. `drifts` has each car's latest `driftM`.
 */
export function offsetBetween(meetings, drifts, a, b) {
  const direct = (from, to) => {
    const found = directOffset(meetings, from, to);
    return found && { offsetM: found.offsetM, doubtM: Math.max(0, drifts[from] + drifts[to] - found.driftM) };
  };
  if (hasMet(stored(meetings, a, b))) return direct(a, b);
  let best = null;
  for (const third of Object.keys(drifts)) {
    const [first, second] = [direct(a, third), direct(third, b)];
    if (!first || !second || first.doubtM + second.doubtM >= (best?.doubtM ?? Infinity)) continue;
    best = { offsetM: first.offsetM + second.offsetM, doubtM: first.doubtM + second.doubtM };
  }
  return best;
}

/** Takes two cars as met, because a line has shown how far apart they are. */
export function introduce(meetings, a, b, { offsetM, drivenM, driftM }) {
  if (directOffset(meetings, a, b)) return meetings;
  const meeting = newMeeting({
    offsetM: signOf(a, b) * offsetM,
    drivenM,
    driftM,
    varianceM2: AGREES_WITHIN_M ** 2,
  });
  return store(meetings, a, b, meeting);
}

export function meetingsAmong(meetings, isKept) {
  const among = (record) => Object.entries(record).filter(([userId]) => isKept(userId));
  return Object.fromEntries(among(meetings).map(([userId, row]) => [userId, Object.fromEntries(among(row))]));
}

/** What each pass of the other's trail by `spot` would mean for the pair, the latest pass last. */
const sightingsOf = (passes, spot, { sign, trail }) =>
  passes.map((pass) => ({
    offsetM: sign * (spot.drivenM - pass.drivenM),
    drivenM: spot.drivenM + headOf(trail).drivenM,
    driftM: spot.driftM + pass.driftM,
    varianceM2: spot.accuracyM ** 2 + pass.accuracyM ** 2,
    offM: pass.offM,
    behindM: headOf(trail).drivenM - pass.drivenM,
    atItsStart: pass.drivenM - trail[0].points[0].drivenM < PARTED_AFTER_M,
  }));

const isOnTheRoad = ({ offM, varianceM2 }) => offM <= ROAD_WIDTH_M + 0.7 * Math.sqrt(varianceM2);

function agreeing(known, sightings) {
  const surpriseM = (sighting) => Math.abs(sighting.offsetM - known.offsetM);
  const fits = (sighting) =>
    surpriseM(sighting) <=
    AGREES_WITHIN_M +
      Math.sqrt(known.varianceM2 + sighting.varianceM2) +
      2 * Math.abs(sighting.driftM - known.driftM);
  return sightings.filter(fits).sort((a, b) => surpriseM(a) - surpriseM(b))[0];
}

// As in a Kalman filter: the further the odometers may have drifted, the more a new sighting counts.
function confirm(known, sighting, stepM) {
  const priorM2 =
    known.varianceM2 + (sighting.driftM - known.driftM) ** 2 + (sighting.varianceM2 * stepM) / FORGETS_OVER_M;
  const gain = priorM2 / (priorM2 + sighting.varianceM2);
  return {
    ...known,
    offsetM: known.offsetM + gain * (sighting.offsetM - known.offsetM),
    varianceM2: (1 - gain) * priorM2,
    drivenM: sighting.drivenM,
    driftM: sighting.driftM,
    agreedM: known.agreedM + stepM,
    offM: known.offM + (sighting.offM - known.offM) / 4,
  };
}

/** A car that is not where the meeting says has strayed, unless the trail cannot tell where that is. */
function noteMiss(meeting, { userId, sign, trail, spot, stepM }) {
  if (meeting.stray?.userId !== userId) {
    const expectedM = spot.drivenM - sign * meeting.offsetM;
    const doubtM = Math.max(0, spot.driftM + headOf(trail).driftM - meeting.driftM);
    const fromM = Math.max(expectedM - doubtM, Math.min(expectedM, trail[0].points[0].drivenM));
    if (!covers(trail, fromM - ROAD_WIDTH_M, expectedM + doubtM + ROAD_WIDTH_M)) return meeting;
  }
  const stray = { userId: meeting.stray?.userId ?? userId, missedM: (meeting.stray?.missedM ?? 0) + stepM };
  return { ...meeting, stray };
}

/** Of the passes that might compete, the latest is followed, since it puts the two cars nearest. */
function noteRival(meeting, sightings, { userId, stepM }) {
  const { rival } = meeting;
  const latest = sightings[sightings.length - 1];
  if (!latest) return rival?.userId === userId ? { ...meeting, rival: null } : meeting;
  if (rival && agreeing(rival, [latest])) {
    return { ...meeting, rival: { ...confirm(rival, latest, stepM), userId, behindM: latest.behindM } };
  }
  if (rival && rival.userId !== userId && rival.behindM < latest.behindM) return meeting;
  return { ...meeting, rival: { ...latest, userId, agreedM: 0 } };
}

// While a meeting keeps being confirmed, another pass of the same road means nothing.
function givesWay(meeting, { userId, sign, trail, spot, creeping }) {
  const { rival, stray, agreedM } = meeting;
  if (rival?.userId !== userId || rival.agreedM < RIVAL_PROVEN_M) return false;
  const headM = headOf(trail).drivenM;
  const behindM = headM - (spot.drivenM - sign * meeting.offsetM);
  if (stray?.missedM >= RIVAL_PROVEN_M) {
    // No car falls further back than has been driven since, so a visit to the pits does not cost a lap.
    return rival.behindM - Math.max(0, behindM) <= headM + spot.drivenM - meeting.drivenM + SAME_PACK_M;
  }
  if (rival.offM > meeting.offM + LANE_M) return false;
  if (rival.behindM + SAME_PACK_M > Math.abs(behindM)) return agreedM === 0;
  // On laps a newcomer is on everyone's trail, and the shorter way round takes longer to show.
  if (rival.atItsStart && agreedM <= 2 * rival.behindM + SAME_PACK_M) return true;
  // A car that has come round, or come back, to join another is with it, whatever it has driven meanwhile.
  const isAlongside = creeping && rival.behindM < ALONGSIDE_M;
  return isAlongside || (rival.behindM < SAME_PACK_M && rival.agreedM > TOGETHER_FOR_M);
}

function afterStep(meeting, sightings, scene) {
  if (!hasMet(meeting)) {
    const { rival } = noteRival(meeting ?? {}, sightings.filter(isOnTheRoad), scene);
    // Right behind another in its lane, as in a queue, a car needs no more proof.
    const isQueuing = rival?.behindM < ALONGSIDE_M && rival.offM <= LANE_M;
    return isQueuing || rival?.agreedM >= RIVAL_PROVEN_M ? newMeeting(rival, rival.agreedM) : { rival };
  }
  const seen = agreeing(meeting, sightings);
  const checked = seen ? { ...confirm(meeting, seen, scene.stepM), stray: null } : noteMiss(meeting, scene);
  const others = sightings.filter((sighting) => sighting !== seen && isOnTheRoad(sighting));
  const next = noteRival(checked, others, scene);
  return givesWay(next, scene) ? newMeeting(next.rival, next.rival.agreedM) : next;
}

/** Looks for a car's newest step on every other trail. `speeds` has each car's latest speed. */
export function meetAfterStep(meetings, trails, speeds, userId) {
  const step = lastStepOf(trails[userId]);
  if (isHole(...step)) return meetings;
  // Two cars side by side are each newer than the other in turn, but the middle of a step is not.
  const spot = middleOf(...step);
  const stepM = spanM(...step);
  let next = meetings;
  for (const [otherId, trail] of Object.entries(trails)) {
    if (otherId === userId) continue;
    const creeping = Math.max(speeds[userId], speeds[otherId]) < CREEPING_KMH;
    const scene = { userId, sign: signOf(userId, otherId), trail, spot, stepM, creeping };
    const passes = passesOf(trail, spot, 2 * ROAD_WIDTH_M + 1.5 * spot.accuracyM, step);
    const meeting = afterStep(stored(meetings, userId, otherId), sightingsOf(passes, spot, scene), scene);
    next = store(next, userId, otherId, meeting);
  }
  return next;
}

/** A car that has not moved yet has no direction, and is taken to stand where another last drove by it. */
export function meetWhileParked(meetings, trails, report, userId) {
  if (hasMoved(trails[userId])) return meetings;
  const spot = trailPoint(report);
  let next = meetings;
  for (const [otherId, trail] of Object.entries(trails)) {
    if (otherId === userId || hasMet(stored(meetings, userId, otherId))) continue;
    const scene = { sign: signOf(userId, otherId), trail };
    const latest = sightingsOf(passesOf(trail, spot, PARKED_WITHIN_M), spot, scene).pop();
    if (!latest) continue;
    const roughly = { ...latest, driftM: latest.driftM - latest.offM, varianceM2: PARKED_WITHIN_M ** 2 };
    next = store(next, userId, otherId, newMeeting(roughly));
  }
  return next;
}
