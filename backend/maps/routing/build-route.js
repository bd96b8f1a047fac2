import {
  angleBetweenDeg,
  bearingDeg,
  distanceM,
  runningDistancesM,
  wrapLon,
} from '@convoy/core/geo/distance';
import { encodePolyline } from '@convoy/core/geo/polyline';
import { lastAtOrBelow } from '@convoy/core/route/sorted';
import { stepAt } from './instructions.js';

const U_TURN_DEG = 160;
// Points nearer to one another than this give no reliable direction.
const ROUNDING_M = 3;
const ROUNDABOUT_U_TURN_DEG = 150;
// A road flares where it meets the ring, so its direction is taken over this length.
const ROUNDABOUT_ARM_M = 50;
// Neighbouring stretches whose paces differ by less than this share one entry of `times`.
const SAME_PACE_SHARE = 0.1;

export const toTenth = (value) => Math.round(value * 10) / 10;

/** Whether a car that arrives along `before` must turn round to leave along `after`. */
export function turnsBack(before, after) {
  const joint = after[0];
  const behind = before.findLast((point) => distanceM(point, joint) > ROUNDING_M);
  const ahead = after.find((point) => distanceM(point, joint) > ROUNDING_M);
  if (!behind || !ahead) return false;
  return angleBetweenDeg(bearingDeg(behind, joint), bearingDeg(joint, ahead)) > U_TURN_DEG;
}

/** How far right of straight on a roundabout is left. A U-turn goes all the way round, so its side is the ring's. */
function exitDegOf(points, pointsM, { index, exitIndex }, drivingSide) {
  if (exitIndex === undefined) return undefined;
  const lastBy = (atM) => lastAtOrBelow(points.length, (at) => pointsM[at], atM);
  const before = points[lastBy(pointsM[index] - ROUNDABOUT_ARM_M)];
  const after = points[lastBy(pointsM[exitIndex] + ROUNDABOUT_ARM_M) + 1] ?? points.at(-1);
  const deg = wrapLon(bearingDeg(points[exitIndex], after) - bearingDeg(before, points[index]));
  if (Math.abs(deg) > ROUNDABOUT_U_TURN_DEG) return drivingSide === 'left' ? 180 : -180;
  return Math.round(deg);
}

function addTime(times, atM, atS) {
  const [lastM, lastS] = times.at(-1);
  if (times.length > 1) {
    const [earlierM, earlierS] = times.at(-2);
    const pace = (lastS - earlierS) / (lastM - earlierM);
    const expectedS = (atM - lastM) * pace;
    if (atM === lastM || Math.abs(atS - lastS - expectedS) <= expectedS * SAME_PACE_SHARE) times.pop();
  } else if (atM === lastM) {
    return;
  }
  times.push([atM, atS]);
}

/**
 * Joins legs into the API's Route. Distances are measured on the points, as a phone measures them. A leg is:
 *
 * - `points`, and by index into them `stretches: [{endIndex, seconds}]`, `maneuvers: [{index, turn, …}]` and
 *   `ferries: [{index, endIndex}]`
 * - `has`: the avoidable kinds of road that it uses
 * - `passes: [{waypoint, index}]`: each requested point after its start, by its place in the request
 */
export function buildRoute(legs, { drivingSide, traffic, unrouted }) {
  const points = [legs[0].points[0]];
  const waypointsM = [0];
  for (const { index } of unrouted) waypointsM[index] = null;
  const summaries = [];
  const ferries = [];
  const times = [[0, 0]];
  const steps = [];
  let totalM = 0;
  let totalS = 0;

  legs.forEach((leg, legIndex) => {
    const [startM, startS] = times.at(-1);
    const isUTurn = turnsBack(points, leg.points);
    const drivenM = runningDistancesM([points.at(-1), ...leg.points]);
    const pointsM = leg.points.map((point, index) => {
      if (drivenM[index + 1] > drivenM[index]) points.push(point);
      return toTenth(totalM + drivenM[index + 1]);
    });
    totalM += drivenM.at(-1);
    for (const { endIndex, seconds } of leg.stretches) {
      totalS += seconds;
      addTime(times, pointsM[endIndex], toTenth(totalS));
    }
    for (const maneuver of leg.maneuvers) {
      const atM = pointsM[maneuver.index];
      const exitDeg = exitDegOf(leg.points, pointsM, maneuver, drivingSide);
      if (maneuver.turn !== 'depart' || legIndex === 0) steps.push(stepAt(atM, { ...maneuver, exitDeg }));
      else if (isUTurn) steps.push(stepAt(atM, { turn: 'uturn', street: maneuver.street }));
    }
    steps.push(stepAt(pointsM.at(-1), { turn: 'arrive', isLast: legIndex === legs.length - 1 }));
    for (const { waypoint, index } of leg.passes) waypointsM[waypoint] = pointsM[index];
    for (const { index, endIndex } of leg.ferries)
      ferries.push({ fromM: pointsM[index], toM: pointsM[endIndex] });
    summaries.push({
      to: leg.passes.at(-1).waypoint,
      distanceM: toTenth(pointsM.at(-1) - startM),
      durationS: toTenth(totalS - startS),
      has: leg.has,
    });
  });

  if (points.length === 1) points.push(points[0]);
  if (times.length === 1) times.push([0, 0]);
  const [lengthM, durationS] = times.at(-1);
  return {
    distanceM: lengthM,
    durationS,
    line: encodePolyline(points),
    waypointsM,
    unrouted,
    legs: summaries,
    ferries,
    drivingSide,
    traffic,
    times,
    steps,
  };
}
