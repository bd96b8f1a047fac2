import { angleBetweenDeg, distanceM } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { nearestOnLine, pointAlong, prepareLine, sliceLine } from '@convoy/core/route/line';
import { OFF_ROUTE_M } from '@convoy/core/route/progress';
import { toTenth } from './routing/build-route.js';
import { stepAt } from './routing/instructions.js';
import { spliceRoutes } from './routing/splice.js';

const BEHIND_REAR_M = 200;
const ON_LINE_M = 50;
const SAME_ROAD_M = 5;
const BEFORE_FORK_M = 40;
const ROUNDABOUT_M = 150;
const PASSED_STOP_M = 150;

const lineOf = (route) => prepareLine(decodePolyline(route.line));

function nearestBetween(line, fromM, toM, point) {
  const startM = Math.min(Math.max(fromM, 0), line.lengthM);
  const { alongM, offM } = nearestOnLine(prepareLine(sliceLine(line, startM, toM)), point);
  return { alongM: startM + alongM, offM };
}

function locateLeader({ line, rearM, leaderM }, from) {
  if (leaderM != null) return nearestBetween(line, leaderM - OFF_ROUTE_M, leaderM + OFF_ROUTE_M, from);
  return nearestBetween(line, (rearM ?? 0) - OFF_ROUTE_M, line.lengthM, from);
}

/** How many stops at the head of the list the leader has left behind. The destination is never one. */
function countDone(stops, hasPassed) {
  const firstToDo = stops.findIndex((stop) => !stop.reached && !hasPassed(stop));
  return firstToDo === -1 ? stops.length - 1 : Math.min(firstToDo, stops.length - 1);
}

/** Where the old line served this stop, unless the stop has been moved since. */
function oldStopM({ route, line }, stop) {
  const atM = route.stopsM?.[stop.id];
  if (atM === undefined) return undefined;
  const servedFromM = distanceM(pointAlong(line, atM), stop);
  return servedFromM <= Math.min(nearestOnLine(line, stop).offM + ON_LINE_M, 1000) ? atM : undefined;
}

function splitStops(stops, hasPassed = () => false) {
  const doneCount = countDone(stops, hasPassed);
  const ahead = stops.filter(
    (stop, index) => index >= doneCount && (!stop.reached || index === stops.length - 1),
  );
  return { ahead, behind: stops.filter((stop) => !ahead.includes(stop)) };
}

function withStops(route, ahead, behindM = {}) {
  const stopsM = route.waypointsM.slice(-ahead.length);
  const aheadM = Object.fromEntries(ahead.map((stop, index) => [stop.id, stopsM[index]]));
  return { ...route, stopsM: { ...behindM, ...aheadM } };
}

/** The roundabout that a car may still be in, `alongM` along the old line. */
const roundaboutBefore = ({ route }, alongM) =>
  route.steps.findLast(
    ({ turn, atM }) => turn === 'roundabout' && atM <= alongM && alongM - atM < ROUNDABOUT_M,
  );

async function fromLeaderOnLine(roads, old, { from, leaderM, ahead }) {
  // A roundabout that the leader has entered keeps its exit, which the followers have been told.
  const entered = roundaboutBefore(old, leaderM);
  const seamM = entered ? Math.min(entered.atM + ROUNDABOUT_M, old.line.lengthM) : leaderM;
  const seam = pointAlong(old.line, seamM);
  const followsLine =
    entered || (from.headingDeg != null && angleBetweenDeg(from.headingDeg, seam.headingDeg) < 90);
  const start = followsLine ? seam : { ...seam, headingDeg: from.headingDeg };
  return { seamM, tail: await roads.route([start, ...ahead]) };
}

/** Where the way to the leader last touches the old line. */
async function findFork(roads, { line, rearM, leaderM }, { from, nearestM }) {
  const startM = Math.max(Math.min(rearM ?? Infinity, leaderM ?? nearestM) - OFF_ROUTE_M, 0);
  const { lat, lon } = pointAlong(line, startM);
  const approach = decodePolyline((await roads.route([{ lat, lon }, from])).line);
  const driven = prepareLine(sliceLine(line, 0, (leaderM ?? nearestM) + OFF_ROUTE_M));
  const touch = approach.findLast((point) => nearestOnLine(driven, point).offM <= SAME_ROAD_M);
  const forkM = touch ? nearestOnLine(driven, touch).alongM : startM;
  // On a road that the line drives twice, the fork is on the pass that the convoy is on.
  const later = touch && nearestBetween(line, startM, driven.lengthM, touch);
  return later?.offM <= SAME_ROAD_M ? later.alongM : forkM;
}

/** Whether the route goes out to its second point and straight back, as to a car park beside the road. */
function isSpur(route, forkM) {
  const [, leaderM, nextM] = route.waypointsM;
  if (leaderM > forkM + OFF_ROUTE_M) return false;
  const line = lineOf(route);
  const back = nearestBetween(line, leaderM, Math.min(nextM, 3 * leaderM), pointAlong(line, forkM));
  return back.offM <= SAME_ROAD_M;
}

async function fromLeaderOffLine(roads, old, { from, nearestM, ahead }) {
  const forkM = await findFork(roads, old, { from, nearestM });
  // The new line starts before the junction, so that it has its own instruction for it.
  const seamM = Math.max((roundaboutBefore(old, forkM)?.atM ?? forkM) - BEFORE_FORK_M, 0);
  const seam = pointAlong(old.line, seamM);
  const tail = await roads.route([seam, from, ...ahead]);
  if (isSpur(tail, forkM - seamM)) return { seamM, tail: await roads.route([seam, ...ahead]) };
  const atLeader = tail.steps.find((step) => step.turn === 'arrive');
  return { seamM, tail: { ...tail, steps: tail.steps.filter((step) => step !== atLeader) } };
}

function withArrivals(route, stopsM) {
  const arrivals = Object.values(stopsM).map((atM) => stepAt(atM, { turn: 'arrive' }));
  const [depart, ...steps] = route.steps;
  return { ...route, steps: [depart, ...[...arrivals, ...steps].sort((a, b) => a.atM - b.atM)] };
}

async function planFromOldLine(roads, { from, stops, previous }) {
  const old = { ...previous, line: lineOf(previous.route) };
  const { alongM, offM } = locateLeader(old, from);
  const isOnLine = offM <= ON_LINE_M;
  const drivenM = isOnLine ? alongM : (old.leaderM ?? old.rearM ?? 0);
  const { ahead, behind } = splitStops(stops, (stop) => oldStopM(old, stop) + PASSED_STOP_M < drivenM);
  const { seamM, tail } = isOnLine
    ? await fromLeaderOnLine(roads, old, { from, leaderM: alongM, ahead })
    : await fromLeaderOffLine(roads, old, { from, nearestM: alongM, ahead });

  const fromM = Math.max(Math.min(old.rearM ?? seamM, seamM) - BEHIND_REAR_M, 0);
  if (seamM - fromM < 1) return withStops(tail, ahead);
  const behindM = Object.fromEntries(
    behind
      .map((stop) => [stop.id, oldStopM(old, stop)])
      .filter(([, atM]) => atM >= fromM && atM <= seamM + PASSED_STOP_M)
      .map(([id, atM]) => [id, toTenth(Math.min(atM, seamM) - fromM)]),
  );
  const route = spliceRoutes({ ...old, fromM, toM: seamM }, tail);
  return withStops(withArrivals(route, behindM), ahead, behindM);
}

/**
 * Plans a trip's shared line from the leader (`from`) through `stops`, and adds `stopsM`.
 *
 * With `previous`, the line starts behind the rearmost car (`rearM`) and keeps the old line up to the leader
 * (`leaderM`), or up to where the leader left it. Stops marked `reached`, and those that the leader has driven
 * past, are not driven to again.
 */
export async function planTripRoute(roads, { from, stops, previous }) {
  if (previous?.route) {
    try {
      return await planFromOldLine(roads, { from, stops, previous });
    } catch (error) {
      // No road may lead from the old line to the leader, who can still be routed onward.
      if (error.code !== 'no_route' && error.code !== 'off_map') throw error;
    }
  }
  const { ahead } = splitStops(stops);
  return withStops(await roads.route([from, ...ahead]), ahead);
}
