import { lineVersionOf } from '../wire/route.js';
import { DEFAULT_ARRIVE_RADIUS_M } from './limits.js';
import { requireKnown, requireLeader } from './members.js';
import { TripRefusal } from './refusal.js';
import { isSameStop } from './same-stop.js';
import { withoutVias } from './stops.js';

export const findArrival = (trip, stopId, userId) =>
  trip.arrivals.find((arrival) => arrival.stopId === stopId && arrival.userId === userId);

// The line remembers a via point by its id, so one that has moved must not keep it.
const canKeepId = (stop, { via, lat, lon }) =>
  stop?.via === via && (!via || (stop.lat === lat && stop.lon === lon));

/** A stop keeps its id only if the trip has it. Any other, and a second use of one, is a new stop. */
export function numberStops(wanted, currentStops, newId) {
  const unclaimed = new Map(currentStops.map((stop) => [stop.id, stop]));
  return wanted.map(({ id, label, lat, lon, arriveRadiusM, ...stop }, order) => {
    const via = Boolean(stop.via) && order < wanted.length - 1;
    const kept = canKeepId(unclaimed.get(id), { via, lat, lon }) ? unclaimed.get(id) : undefined;
    unclaimed.delete(id);
    return {
      id: kept ? id : newId(),
      order,
      label,
      lat,
      lon,
      via,
      arriveRadiusM: arriveRadiusM ?? kept?.arriveRadiusM ?? DEFAULT_ARRIVE_RADIUS_M,
    };
  });
}

export function requireEditable(trip, { userId, baseVersion }) {
  requireLeader(trip, userId);
  if (baseVersion !== trip.routeVersion) throw new TripRefusal('stale_version');
}

/** Marks the stops that a new line need not lead to: those the leader has reached or skipped. */
export const markReached = (trip, stops, skippedStopIds = []) =>
  stops.map((stop) => ({
    ...stop,
    reached: skippedStopIds.includes(stop.id) || Boolean(findArrival(trip, stop.id, trip.leaderId)),
  }));

/** An edit that only relabels stops keeps the line, which phones then need not fetch again. */
export const keepsLine = (trip, { stops, avoid, reason }) =>
  trip.route !== null &&
  reason === 'edit' &&
  String(avoid) === String(trip.avoid) &&
  stops.length === trip.stops.length &&
  stops.every((stop, index) => isSameStop(stop, trip.stops[index]));

export const keptPlan = ({ route, routeVersion }) => ({
  route: { ...route, version: routeVersion + 1, lineVersion: lineVersionOf(route) },
});

export function changeItinerary(trip, { userId, baseVersion, stops, avoid, reason, plan }) {
  requireEditable(trip, { userId, baseVersion });
  return {
    ...trip,
    ...plan,
    stops,
    avoid,
    arrivals: trip.arrivals.filter(({ stopId }) => stops.some(({ id }) => id === stopId)),
    routeVersion: trip.routeVersion + 1,
    routeReason: reason,
  };
}

/** Arrivals count once, and may come in after the member has left or the trip has ended, if made before the end. */
export function arrive(trip, { userId, stopId, ageMs, now }) {
  const member = requireKnown(trip, userId);
  if (trip.startedAt === null || !member.hasDriven) throw new TripRefusal('not_active');
  if (!withoutVias(trip.stops).some(({ id }) => id === stopId)) throw new TripRefusal('stop_not_found');
  if (findArrival(trip, stopId, userId)) return trip;

  const arrivedAt = now - Math.round(ageMs);
  if (trip.status === 'ended' && arrivedAt > trip.endedAt) throw new TripRefusal('trip_ended');
  return { ...trip, arrivals: [...trip.arrivals, { stopId, userId, arrivedAt }] };
}
