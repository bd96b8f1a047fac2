// Questions about the line that a trip is leaving. `old` is `{route, line, rearM, leaderM}`: the stored route,
// its prepared line, and where the rearmost car and the leader last were on it, if known.
import { distanceM } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { nearestOnLine, pointAlong, prepareLine, sliceLine } from '@convoy/core/route/line';
import { OFF_ROUTE_M } from '@convoy/core/route/progress';
import { isUnroutable } from '../route-errors.js';

export const ON_LINE_M = 50;
export const SAME_ROAD_M = 5;
export const ROUNDABOUT_M = 150;
const MAX_SNAP_M = 1000;
const BESIDE_THE_ROAD_M = 100;
/** A road is taken to be at most this many times as long as the straight line. */
const WINDING = 3;

export const lineOf = (route) => prepareLine(decodePolyline(route.line));

const planIfRoutable = (plan, points) =>
  plan(points).catch((error) => {
    if (!isUnroutable(error)) throw error;
  });

export function nearestBetween(line, fromM, toM, point) {
  const startM = Math.min(Math.max(fromM, 0), line.lengthM);
  const { alongM, offM } = nearestOnLine(prepareLine(sliceLine(line, startM, toM)), point);
  return { alongM: startM + alongM, offM };
}

export function locateLeader({ line, rearM, leaderM }, from) {
  if (leaderM != null) return nearestBetween(line, leaderM - OFF_ROUTE_M, leaderM + OFF_ROUTE_M, from);
  return nearestBetween(line, (rearM ?? 0) - OFF_ROUTE_M, line.lengthM, from);
}

/** How far along the line a car has come by other roads, since it left the line at `leftAtM`. */
export function progressBesideLineM({ line }, leftAtM, car) {
  const mostM = WINDING * distanceM(pointAlong(line, leftAtM), car);
  return nearestBetween(line, leftAtM, leftAtM + mostM, car).alongM;
}

/** Where the old line served this stop or via point, unless it has been moved since. */
export function servedAtM({ route, line }, stop) {
  const atM = route.stopsM?.[stop.id] ?? route.viasM?.[stop.id];
  if (!(atM >= 0)) return atM;
  const servedFromM = distanceM(pointAlong(line, atM), stop);
  return servedFromM <= Math.min(nearestOnLine(line, stop).offM + ON_LINE_M, MAX_SNAP_M) ? atM : undefined;
}

/** Where the line leads past a new stop, between the rearmost car and `toM`. Undefined if it does not. */
export async function passedOnLineM(plan, { line, rearM }, toM, stop) {
  if (rearM == null || rearM >= toM) return undefined;
  const { alongM, offM } = nearestBetween(line, rearM, toM, stop);
  if (offM > MAX_SNAP_M) return undefined;
  // Being near is not enough: the stop may be across a motorway, or above a tunnel.
  const fromM = Math.max(alongM - OFF_ROUTE_M, 0);
  const way = await planIfRoutable(plan, [pointAlong(line, fromM), stop]);
  if (!way) return undefined;
  const end = nearestBetween(line, fromM, toM, lineOf(way).points.at(-1));
  const detourM = way.distanceM - (end.alongM - fromM);
  const isBeside = end.offM <= BESIDE_THE_ROAD_M && detourM <= 2 * BESIDE_THE_ROAD_M;
  return isBeside && end.alongM > rearM ? end.alongM : undefined;
}

/**
 * Where the rearmost car's own way to a stop leaves the line, as `{atM, restM}`, with the distance left from there.
 * Undefined unless that is ahead of the car, and at `toM` at the latest.
 */
export async function findTurnOff(plan, { line, rearM }, toM, stop) {
  if (rearM == null || rearM >= toM) return undefined;
  const { lat, lon } = pointAlong(line, rearM);
  const way = await planIfRoutable(plan, [{ lat, lon, onRoad: true }, stop]);
  if (!way) return undefined;
  const between = prepareLine(sliceLine(line, rearM, toM));
  let sharedM = 0;
  for (const point of decodePolyline(way.line)) {
    const { alongM, offM } = nearestOnLine(between, point);
    if (offM > SAME_ROAD_M) break;
    sharedM = alongM;
  }
  return sharedM > SAME_ROAD_M ? { atM: rearM + sharedM, restM: way.distanceM - sharedM } : undefined;
}

/** The roundabout that a car may still be in, `alongM` along the old line. */
export const roundaboutBefore = ({ route }, alongM) =>
  route.steps.findLast(
    ({ turn, atM }) => turn === 'roundabout' && atM <= alongM && alongM - atM < ROUNDABOUT_M,
  );

/** Where the way to the leader last touches the old line. */
export async function findFork(plan, { line, rearM, leaderM }, { from, nearestM }) {
  const startM = Math.max(Math.min(rearM ?? Infinity, leaderM ?? nearestM) - OFF_ROUTE_M, 0);
  const { lat, lon } = pointAlong(line, startM);
  const ends = [{ lat, lon }, from].map((point) => ({ ...point, onRoad: true }));
  const approach = decodePolyline((await plan(ends)).line);
  const driven = prepareLine(sliceLine(line, 0, (leaderM ?? nearestM) + OFF_ROUTE_M));
  const touch = approach.findLast((point) => nearestOnLine(driven, point).offM <= SAME_ROAD_M);
  const forkM = touch ? nearestOnLine(driven, touch).alongM : startM;
  // On a road that the line drives twice, the fork is on the pass that the convoy is on.
  const later = touch && nearestBetween(line, startM, driven.lengthM, touch);
  return later?.offM <= SAME_ROAD_M ? later.alongM : forkM;
}
