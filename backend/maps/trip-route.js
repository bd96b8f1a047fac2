// A trip's route is a Route (schemas/route.js) that names its points by stop id:
//
// - `stopsM`, `viasM`: where the line passes each stop and each via point. A via point that the line has left
//   behind has a negative distance, so that no later line goes back to it.
// - `legs: [{stopId, distanceM, durationS, has}]`: the way to each stop that the leader has yet to drive to
// - `unrouted: [{stopId, code}]`: the stops and via points that no road leads to
// - `addedBehindIds`: stops that were added where the leader had already driven. The line passes them for the
//   cars behind, and those beyond go back on routes of their own.
// - `turnOff: {stopId, atM}`: a new next stop that the leader has to turn back for. Cars that have yet to pass `atM`
//   go straight to it, on routes of their own.
import { angleBetweenDeg } from '@convoy/core/geo/distance';
import { pointAlong } from '@convoy/core/route/line';
import { OFF_ROUTE_M } from '@convoy/core/route/progress';
import { isUnroutable } from './route-errors.js';
import { toTenth } from './routing/build-route.js';
import { stepAt } from './routing/instructions.js';
import {
  findFork,
  findTurnOff,
  lineOf,
  locateLeader,
  nearestBetween,
  ON_LINE_M,
  passedOnLineM,
  progressBesideLineM,
  roundaboutBefore,
  ROUNDABOUT_M,
  SAME_ROAD_M,
  servedAtM,
} from './routing/old-line.js';
import { spliceRoutes } from './routing/splice.js';

const BEHIND_REAR_M = 200;
const BEFORE_FORK_M = 40;
const PASSED_STOP_M = 150;
const LEFT_BEHIND_M = -1;

/** Splits the stops into those that the leader is still to drive to and the rest. The destination is always ahead. */
async function splitStops(stops, hasPassed = () => false) {
  let doneCount = 0;
  for (const [index, stop] of stops.slice(0, -1).entries()) {
    if (stop.reached || (await hasPassed(stop))) doneCount = index + 1;
    // A via point that was not passed still counts as done if a later point is.
    else if (!stop.via) break;
  }
  const isAhead = (stop, index) => index === stops.length - 1 || (index >= doneCount && !stop.reached);
  return { ahead: stops.filter(isAhead), behind: stops.filter((stop, index) => !isAhead(stop, index)) };
}

/** `route` was planned through some points and then the stops `ahead`. `behindM` places others, by id. */
function withStops(route, { ahead, behind }, behindM = {}, addedBehindIds = []) {
  const idAt = (index) => ahead.at(index - route.waypointsM.length).id;
  const aheadM = route.waypointsM.slice(-ahead.length);
  const placed = [
    ...behind.map((stop) => [stop, behindM[stop.id] ?? (stop.via ? LEFT_BEHIND_M : null)]),
    ...ahead.map((stop, index) => [stop, aheadM[index]]),
  ].filter(([, atM]) => atM !== null);
  const byId = (entries) => Object.fromEntries(entries.map(([{ id }, atM]) => [id, atM]));
  const isVia = ([stop]) => stop.via && stop !== ahead.at(-1);
  return {
    ...route,
    stopsM: byId(placed.filter((entry) => !isVia(entry))),
    addedBehindIds,
    viasM: byId(placed.filter(isVia)),
    legs: route.legs.map(({ to, ...leg }) => ({ stopId: idAt(to), ...leg })),
    unrouted: route.unrouted.map(({ index, code }) => ({ stopId: idAt(index), code })),
  };
}

async function fromLeaderOnLine(plan, old, { from, leaderM, ahead }) {
  // A roundabout that the leader has entered keeps its exit, which the followers have been told.
  const entered = roundaboutBefore(old, leaderM);
  const seamM = entered ? Math.min(entered.atM + ROUNDABOUT_M, old.line.lengthM) : leaderM;
  const seam = pointAlong(old.line, seamM);
  const followsLine =
    entered || (from.headingDeg != null && angleBetweenDeg(from.headingDeg, seam.headingDeg) < 90);
  const start = followsLine ? seam : { ...seam, headingDeg: from.headingDeg, onRoad: true };
  return { seamM, tail: await plan([start, ...ahead]) };
}

/** Whether the route goes out to its second point and straight back, as to a car park beside the road. */
function isSpur(route, forkM) {
  const [, leaderM, nextM] = route.waypointsM.filter((atM) => atM !== null);
  if (leaderM > forkM + OFF_ROUTE_M) return false;
  const line = lineOf(route);
  const back = nearestBetween(line, leaderM, Math.min(nextM, 3 * leaderM), pointAlong(line, forkM));
  return back.offM <= SAME_ROAD_M;
}

async function fromLeaderOffLine(plan, old, { from, nearestM, ahead }) {
  const forkM = await findFork(plan, old, { from, nearestM });
  // The new line starts before the junction, so that it has its own instruction for it.
  const seamM = Math.max((roundaboutBefore(old, forkM)?.atM ?? forkM) - BEFORE_FORK_M, 0);
  const seam = pointAlong(old.line, seamM);
  const tail = await plan([seam, { ...from, via: true }, ...ahead]);
  if (tail.waypointsM[1] === null) return null;
  return { seamM, tail: isSpur(tail, forkM - seamM) ? await plan([seam, ...ahead]) : tail };
}

function withArrivals(route, stopsM) {
  const arrivals = stopsM.map((atM) => stepAt(atM, { turn: 'arrive' }));
  const [depart, ...steps] = route.steps;
  return { ...route, steps: [depart, ...[...arrivals, ...steps].sort((a, b) => a.atM - b.atM)] };
}

/** Only for a new stop, since the way to an old one may be a loop that everyone means to drive. */
async function turnOffBehindLeader(plan, old, { seamM, tail, fromM, ahead }) {
  const [next] = ahead;
  const isNew = servedAtM(old, next) === undefined || old.route.turnOff?.stopId === next.id;
  if (!isNew || (next.via && ahead.length > 1)) return undefined;
  const turnOff = await findTurnOff(plan, old, seamM, next);
  const leadersWayM = tail.waypointsM.at(-ahead.length) ?? 0;
  if (!turnOff || turnOff.restM + PASSED_STOP_M > leadersWayM) return undefined;
  return { stopId: next.id, atM: toTenth(turnOff.atM - fromM) };
}

async function planFromOldLine(plan, { from, stops, previous }) {
  const old = { ...previous, line: lineOf(previous.route) };
  const { alongM, offM } = locateLeader(old, from);
  const isOnLine = offM <= ON_LINE_M;
  const drivenM = isOnLine ? alongM : (old.leaderM ?? old.rearM ?? 0);
  const bypassedM = isOnLine ? alongM : progressBesideLineM(old, drivenM, from);

  const oldM = new Map(stops.map((stop) => [stop, servedAtM(old, stop)]));
  const isNew = (stop) => servedAtM(old, stop) === undefined || old.route.addedBehindIds?.includes(stop.id);
  const split = await splitStops(stops, async (stop) => {
    if (stop.via) return oldM.get(stop) <= bypassedM;
    // A new stop on the road between the last car and the leader is for the cars that have yet to pass it.
    if (oldM.get(stop) === undefined) oldM.set(stop, await passedOnLineM(plan, old, drivenM, stop));
    return oldM.get(stop) + PASSED_STOP_M < drivenM;
  });
  const { ahead, behind } = split;
  const joined = isOnLine
    ? await fromLeaderOnLine(plan, old, { from, leaderM: alongM, ahead })
    : await fromLeaderOffLine(plan, old, { from, nearestM: alongM, ahead });
  if (!joined) return null;

  const { seamM, tail } = joined;
  const fromM = Math.max(Math.min(old.rearM ?? seamM, seamM) - BEHIND_REAR_M, 0);
  if (seamM - fromM < 1) return withStops(tail, split);
  const kept = behind.filter((stop) => oldM.get(stop) >= fromM && oldM.get(stop) <= seamM + PASSED_STOP_M);
  const keptM = (stop) => toTenth(Math.min(oldM.get(stop), seamM) - fromM);
  const turnOff = await turnOffBehindLeader(plan, old, { seamM, tail, fromM, ahead });
  const route = { ...spliceRoutes({ ...old, fromM, toM: seamM }, tail), ...(turnOff && { turnOff }) };
  return withStops(
    withArrivals(route, kept.filter(({ via }) => !via).map(keptM)),
    split,
    Object.fromEntries(kept.map((stop) => [stop.id, keptM(stop)])),
    kept.filter(isNew).map(({ id }) => id),
  );
}

/**
 * Plans a trip's shared line from the leader (`from`) through `stops`, each `{id, lat, lon, via?, reached?}`.
 * It leaves out those that no road leads to, and fails only if that is all of them, with the destination's `stopId`
 * on the error, or if the leader is off the map.
 *
 * With `previous`, the line starts behind the rearmost car (`rearM`) and keeps the old line up to the leader
 * (`leaderM`), or up to where the leader left it. Stops marked `reached`, and those that the leader has driven
 * past, are not driven to again.
 */
export async function planTripRoute(roads, { from, stops, previous, avoid, caller }) {
  const plan = (points) => roads.route(points, { avoid, caller, skipUnroutable: true });
  if (previous?.route) {
    // No road may lead from the old line to the leader, who can still be routed onward.
    const route = await planFromOldLine(plan, { from, stops, previous }).catch((error) => {
      if (!isUnroutable(error)) throw error;
    });
    if (route) return route;
  }
  const split = await splitStops(stops, ({ id }) => previous?.route?.viasM?.[id] <= (previous?.leaderM ?? 0));
  const route = await plan([from, ...split.ahead]).catch((error) => {
    throw Object.assign(error, { stopId: split.ahead[error.index - 1]?.id });
  });
  return withStops(route, split);
}
