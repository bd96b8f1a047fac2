import { angleBetweenDeg, distanceM } from '../geo/distance.js';
import { passesNear, pointAlong } from '../route/line.js';
import { DEFAULT_ARRIVE_RADIUS_M } from '../trip/limits.js';
import { isFollowing } from './own-route.js';

const ARRIVE_BELOW_KMH = 15;
/** A road may wind this much further than the straight distance, inside a stop's radius. */
const WINDING_M = 150;
const DRIVEN_PAST_M = 50;
const NEAR_MISS_M = 100;
const STAY_ACROSS_MS = 3 * 60_000;
const PARKED_DRIFT_M = 40;
const SAME_ROAD_M = 2;
const OPPOSITE_DEG = 135;

const radiusOf = (stop) => stop.arriveRadiusM ?? DEFAULT_ARRIVE_RADIUS_M;
const reachOf = (stop) => radiusOf(stop) + WINDING_M;

// Below, `place` is `{stopsM, alongM}`: where the shared line passes each stop, and the car on that line.
// `alongM` is null for a car off route or with no line.

/** The stops still to drive to. One left out on the way to a later stop is behind us, unless it lies ahead. */
export function stopsToDo(stops, doneStopIds, { stopsM, alongM }) {
  const lastDone = stops.map((stop) => doneStopIds.includes(stop.id)).lastIndexOf(true);
  const liesAhead = (stop) => stopsM[stop.id] >= (alongM ?? stopsM[stops[lastDone].id] ?? 0);
  return stops.filter((stop, i) => !doneStopIds.includes(stop.id) && (i > lastDone || liesAhead(stop)));
}

/** Within the stop's radius of the place itself, or of where a route passes it, which may be as near as cars get. */
function isAt(stop, fix, courses) {
  const passes = courses
    .filter(({ route }) => route.stopsM[stop.id] !== undefined)
    .map(({ route, line }) => pointAlong(line, route.stopsM[stop.id]));
  return [stop, ...passes].some((point) => distanceM(fix, point) <= radiusOf(stop));
}

/** Whether the course reaches the stop only by turning round further on and coming back on another carriageway. */
function isAcrossTheRoad(stop, fix, { route, line, progress: { alongRouteM: carM } }) {
  const reachM = reachOf(stop);
  const { headingDeg } = pointAlong(line, carM);
  return passesNear(line, fix, reachM).some(({ alongM }) => {
    if (!(alongM > carM + reachM && alongM <= route.stopsM[stop.id] + reachM)) return false;
    const wayBack = pointAlong(line, alongM);
    const isOwnRoad = passesNear(line, wayBack, SAME_ROAD_M).some((pass) => pass.alongM <= carM + reachM);
    return !isOwnRoad && angleBetweenDeg(headingDeg, wayBack.headingDeg) > OPPOSITE_DEG;
  });
}

/**
 * The stop that this fix reaches, or null.
 *
 * - `startedAt`: the point where guidance began, for as long as the car has stayed by it, and null once it has
 *   set off
 * - `halt`: see haltAt
 * - `courses`: the shared route and the car's own, each `{route, line, progress}`, where it has them
 */
export function stopReached({ stops, doneStopIds, fix, startedAt, halt, courses }, place) {
  if (fix.speedKmh === null || !(fix.speedKmh >= 0 && fix.speedKmh < ARRIVE_BELOW_KMH)) return null;
  const [next] = stopsToDo(stops, doneStopIds, place);
  const course = courses.find(({ progress }) => isFollowing(progress));

  function counts(stop) {
    const reachM = reachOf(stop);
    const onEarlierPart = place.alongM !== null && place.alongM < place.stopsM[stop.id] - reachM;
    const isStillToShape = (viaM) => viaM > place.alongM + reachM && viaM < place.stopsM[stop.id];
    const isLater = stop !== next || Object.values(courses[0]?.route.viasM ?? {}).some(isStillToShape);
    if (isLater && onEarlierPart) return false;
    if (course && isAcrossTheRoad(stop, fix, course)) {
      const hasSetOff = startedAt === null || place.alongM > reachM;
      return hasSetOff && fix.ts - halt.ts >= STAY_ACROSS_MS;
    }
    const hasComeAWay = place.alongM > reachM && !onEarlierPart;
    return stop !== stops[stops.length - 1] || startedAt === null || hasComeAWay;
  }

  return (
    stops.find((stop) => !doneStopIds.includes(stop.id) && isAt(stop, fix, courses) && counts(stop)) ?? null
  );
}

/** Follows where the car has been standing, and since when, as `{lat, lon, ts}`. A queue that creeps is no halt. */
export const haltAt = (halt, fix) =>
  halt && fix.ts >= halt.ts && distanceM(halt, fix) <= PARKED_DRIFT_M
    ? halt
    : { lat: fix.lat, lon: fix.lon, ts: fix.ts };

/** Follows `startedAt` from fix to fix; undefined before the first. */
export function stayedAt(startedAt, fix) {
  if (startedAt === undefined) return { lat: fix.lat, lon: fix.lon };
  return startedAt && distanceM(startedAt, fix) <= DEFAULT_ARRIVE_RADIUS_M ? startedAt : null;
}

/** Remembers how near the car has come to its next stop. */
export function approachTo(approach, stop, fix) {
  const awayM = distanceM(fix, stop);
  return {
    stopId: stop.id,
    awayM,
    closestM: approach?.stopId === stop.id ? Math.min(approach.closestM, awayM) : awayM,
  };
}

/** Whether the stop was put on the line for the cars behind, after this one had gone by. It has to go back. */
export const wasAddedBehind = (stop, approach, { stopsM, alongM }, route) =>
  Boolean(route?.addedBehindIds?.includes(stop.id)) &&
  alongM > stopsM[stop.id] &&
  approach.closestM > radiusOf(stop);

/** Whether the line goes on to where the leader turned back for the stop, while this car can still go straight there. */
export const canTurnOffFor = (stop, { alongM }, route) =>
  route?.turnOff?.stopId === stop.id && alongM < route.turnOff.atM + DRIVEN_PAST_M;

/** By the line where it can tell, and otherwise by a car that came close and is drawing away. */
export function hasDrivenPast(stop, approach, { stopsM, alongM }, onLine) {
  if (alongM !== null && alongM > stopsM[stop.id] + DRIVEN_PAST_M) return true;
  if (onLine) return false;
  return (
    approach.closestM <= radiusOf(stop) + NEAR_MISS_M && approach.awayM > approach.closestM + NEAR_MISS_M
  );
}
