// A car away from the shared line, or on a drive that has none, is guided along a route of its own.
import { bearingDeg, distanceM } from '../geo/distance.js';
import { decodePolyline } from '../geo/polyline.js';
import { nearestOnLine, pointAlong, prepareLine } from '../route/line.js';
import { trackProgress } from '../route/progress.js';
import { isSameStop } from '../trip/same-stop.js';

const ASK_AGAIN_AFTER_M = 50;
const LOOK_BACK_M = 500;
const ON_THE_ROAD_M = 30;
const POINT_AHEAD_M = 100;
const VIA_WELL_AHEAD_M = 500;

export const isFollowing = (progress) => Boolean(progress) && !progress.offLine && !progress.wrongWay;

/** The stops to ask a route for: up to the first that the shared line passes, which serves the rest. */
export function stopsToRoute(toDo, shared) {
  const served = toDo.findIndex((stop) => shared?.stopsM[stop.id] !== undefined);
  return served < 0 ? toDo : toDo.slice(0, served + 1);
}

/**
 * The via points that bring a car back onto the shared way to `stop`. It is taken to have got as far along the
 * line as it has come since leaving it, so that it is never sent back to one.
 */
export function viasAhead({ route, line, vias }, progress, stop) {
  if (!route?.viasM || !progress) return [];
  const leftAtM = progress.alongRouteM;
  const fromM = leftAtM + distanceM(pointAlong(line, leftAtM), progress) + VIA_WELL_AHEAD_M;
  return vias.filter(({ id }) => route.viasM[id] > fromM && route.viasM[id] < route.stopsM[stop.id]);
}

/** `route` is the server's answer for the points `[from, ...vias, ...stops]`, and `fix` where the car is by now. */
export function ownRouteOf(route, { from, vias, stops }, fix) {
  const line = prepareLine(decodePolyline(route.line));
  const placed = stops.map((stop, i) => [stop.id, route.waypointsM[1 + vias.length + i]]);
  const stopsM = Object.fromEntries(placed.filter(([, atM]) => atM !== null));
  const progress = trackProgress(line, null, from);
  return {
    route: { ...route, stopsM },
    line,
    stops,
    from,
    progress: from === fix ? progress : trackProgress(line, progress, fix),
  };
}

/** Whether what is left of the route goes through exactly these stops. */
export function serves(own, stops) {
  const rest = own.stops.slice(-stops.length);
  return rest.length === stops.length && rest.every((stop, i) => isSameStop(stop, stops[i]));
}

/** A car far from any road is off every route from where it stands, so it has to move before asking again. */
export const isWorthReplacing = (own, fix) =>
  !isFollowing(own.progress) && distanceM(own.from, fix) > ASK_AGAIN_AFTER_M;

/** The direction and distance to the nearest line, leaving out the parts long since driven. */
export function wayBack(courses, fix) {
  const ways = courses.map(({ line, progress }) => {
    const { alongM, offM } = nearestOnLine(line, fix, progress.alongRouteM - LOOK_BACK_M);
    // On the road but facing the wrong way, the way back is the way the line goes.
    const target = pointAlong(line, alongM + (offM < ON_THE_ROAD_M ? POINT_AHEAD_M : 0));
    return { bearingDeg: bearingDeg(fix, target), distanceM: offM };
  });
  return ways.reduce((a, b) => (b.distanceM < a.distanceM ? b : a));
}
