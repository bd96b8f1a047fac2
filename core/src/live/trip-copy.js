// The phone's copy of a trip. Each function returns the next copy, or the same one when nothing changes.
import { findArrival } from '../trip/itinerary.js';
import { findMember, updateMember } from '../trip/members.js';
import { isSameStop } from '../trip/same-stop.js';

export function withItinerary(trip, change) {
  const { routeVersion, stops, destinationStopId, avoid, route, routeProblem, closuresM } = change;
  if (routeVersion <= trip.routeVersion) return trip;
  const arrivals = trip.arrivals.filter(({ stopId }) => stops.some(({ id }) => id === stopId));
  return { ...trip, routeVersion, stops, destinationStopId, avoid, route, routeProblem, closuresM, arrivals };
}

export const withDetails = (trip, { name, closuresM }) => ({ ...trip, name, closuresM });

export function withArrival(trip, arrival) {
  if (!trip.stops.some(({ id }) => id === arrival.stopId)) return trip;
  const earlier = findArrival(trip, arrival.stopId, arrival.userId);
  return { ...trip, arrivals: [...trip.arrivals.filter((other) => other !== earlier), arrival] };
}

export function withLeaderId(trip, { userId }) {
  const members = trip.members.map((member) => ({
    ...member,
    role: member.userId === userId ? 'leader' : 'member',
  }));
  return { ...trip, leaderId: userId, members };
}

export function withMemberChange(trip, { member, change, inviteCode }) {
  const next = { ...trip, inviteCode: inviteCode ?? trip.inviteCode };
  if (change === 'deleted') {
    const isOthers = ({ userId }) => userId !== member.userId;
    return { ...next, members: trip.members.filter(isOthers), arrivals: trip.arrivals.filter(isOthers) };
  }
  if (findMember(trip, member.userId)) return updateMember(next, member.userId, member);
  return { ...next, members: [...trip.members, member] };
}

/** The server's whole trip, keeping what it may not have yet: my own arrivals, and a newer itinerary. */
export function withServerState(trip, state, userId) {
  const unheard = trip.arrivals.filter(
    (arrival) => arrival.userId === userId && !findArrival(state, arrival.stopId, userId),
  );
  return unheard.reduce(withArrival, withItinerary(state, trip));
}

export const hasSameStops = (a, b) =>
  a.stops.length === b.stops.length && a.stops.every((stop, index) => isSameStop(stop, b.stops[index]));

export const reachedStopIds = (trip, userId) =>
  trip.arrivals.filter((arrival) => arrival.userId === userId).map(({ stopId }) => stopId);

/** What Trip Summary keeps. The line is left out: it starts where the leader stood. */
export function forSummary(trip, { userId, reason, at }) {
  const kept = { ...trip, route: null };
  if (reason !== 'ended') {
    return updateMember(kept, userId, {
      state: 'left',
      role: 'member',
      leftAt: at,
      removed: reason === 'removed',
    });
  }
  const arrivals = trip.arrivals.filter(({ arrivedAt }) => Date.parse(arrivedAt) <= Date.parse(at));
  return { ...kept, status: 'ended', endedAt: at, arrivals };
}
