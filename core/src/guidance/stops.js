import { distanceM } from '../geo/distance.js';
import { DEFAULT_ARRIVE_RADIUS_M } from '../trip/limits.js';

const ARRIVE_BELOW_KMH = 15;
/** A road may wind this much further than the straight distance, inside a stop's radius. */
const WINDING_M = 150;
const DRIVEN_PAST_M = 50;
const NEAR_MISS_M = 100;

const radiusOf = (stop) => stop.arriveRadiusM ?? DEFAULT_ARRIVE_RADIUS_M;

// Below, `place` is `{stopsM, alongM}`: where the shared line passes each stop, and the car on that line.
// `alongM` is null for a car off route or with no line.

/** The stops still to drive to. One left out on the way to a later stop is behind us, unless it lies ahead. */
export function stopsToDo(stops, doneStopIds, { stopsM, alongM }) {
  const lastDone = stops.map((stop) => doneStopIds.includes(stop.id)).lastIndexOf(true);
  const liesAhead = (stop) => stopsM[stop.id] >= (alongM ?? stopsM[stops[lastDone].id] ?? 0);
  return stops.filter((stop, i) => !doneStopIds.includes(stop.id) && (i > lastDone || liesAhead(stop)));
}

/**
 * The stop that this fix reaches, or null. `startedAt` is the point where guidance began, for as long as the
 * car has stayed by it, and null once it has set off.
 */
export function stopReached({ stops, doneStopIds, fix, startedAt }, place) {
  if (fix.speedKmh === null || !(fix.speedKmh >= 0 && fix.speedKmh < ARRIVE_BELOW_KMH)) return null;
  const [next] = stopsToDo(stops, doneStopIds, place);
  const counts = (stop) => {
    const reachM = radiusOf(stop) + WINDING_M;
    const onEarlierPart = place.alongM !== null && place.alongM < place.stopsM[stop.id] - reachM;
    if (stop !== next && onEarlierPart) return false;
    const hasComeAWay = place.alongM > reachM && !onEarlierPart;
    return stop !== stops[stops.length - 1] || startedAt === null || hasComeAWay;
  };
  const isHere = (stop) => !doneStopIds.includes(stop.id) && distanceM(fix, stop) <= radiusOf(stop);
  return stops.find((stop) => isHere(stop) && counts(stop)) ?? null;
}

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

/** By the line where it can tell, and otherwise by a car that came close and is drawing away. */
export function hasDrivenPast(stop, approach, { stopsM, alongM }, onLine) {
  if (alongM !== null && alongM > stopsM[stop.id] + DRIVEN_PAST_M) return true;
  if (onLine) return false;
  return (
    approach.closestM <= radiusOf(stop) + NEAR_MISS_M && approach.awayM > approach.closestM + NEAR_MISS_M
  );
}
