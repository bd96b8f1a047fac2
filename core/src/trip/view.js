// What members are told about a trip, over REST and over the socket alike. backend/schemas/trip.js lists
// the fields.
import { findMember, leads } from './members.js';

const iso = (ms) => (ms == null ? null : new Date(ms).toISOString());

export const arrivalView = ({ stopId, userId, arrivedAt }) => ({ stopId, userId, arrivedAt: iso(arrivedAt) });

export const endView = (trip) => ({ endedAt: iso(trip.endedAt), reason: trip.endReason });

export const memberView = (trip, member) => ({
  tripId: trip.id,
  userId: member.userId,
  displayName: member.displayName,
  vehicleId: member.vehicleId,
  vehicleName: member.vehicleName,
  fuelType: member.fuelType,
  role: leads(trip, member.userId) ? 'leader' : 'member',
  state: member.state,
  paused: member.paused,
  removed: member.removed,
  hasDriven: member.hasDriven,
  slot: member.slot,
  joinedAt: iso(member.joinedAt),
  leftAt: iso(member.leftAt),
});

export const itineraryView = (trip) => ({
  routeVersion: trip.routeVersion,
  stops: trip.stops.map((stop) => ({ ...stop, tripId: trip.id })),
  destinationStopId: trip.stops.at(-1)?.id ?? null,
  avoid: trip.avoid,
  route: trip.route,
  routeProblem: trip.routeProblem,
  closuresM: trip.closuresM,
});

const viewerView = (trip, viewer) => ({
  seat: viewer?.seat ?? null,
  enteredAt: viewer?.state === 'active' ? iso(viewer.enteredAt) : null,
  // The line starts where the leader stood, so it is a location like any other.
  route: viewer?.state === 'active' ? trip.route : null,
});

export const tripView = (trip, viewerId) => ({
  id: trip.id,
  name: trip.name,
  leaderId: trip.leaderId,
  inviteCode: trip.inviteCode,
  status: trip.status,
  createdAt: iso(trip.createdAt),
  startedAt: iso(trip.startedAt),
  endedAt: iso(trip.endedAt),
  endReason: trip.endReason,
  members: trip.members.map((member) => memberView(trip, member)),
  arrivals: trip.arrivals.map(arrivalView),
  ...itineraryView(trip),
  ...viewerView(trip, findMember(trip, viewerId)),
});

export const previewView = (trip) => ({
  name: trip.name,
  leaderName: findMember(trip, trip.leaderId)?.displayName ?? null,
});
