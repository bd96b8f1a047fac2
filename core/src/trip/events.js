import { findArrival } from './itinerary.js';
import { findMember, howMemberWent, isPresent } from './members.js';
import { arrivalView, itineraryView, memberView } from './view.js';

const LABELS = ['displayName', 'vehicleId', 'vehicleName', 'fuelType'];

const detailsOf = ({ name, closuresM }) => ({ name, closuresM: closuresM ?? [] });

function memberChange(before, after) {
  if (!after) return 'deleted';
  if (!isPresent(after)) {
    if (before?.leftAt === after.leftAt && before.removed === after.removed) return null;
    return howMemberWent(after);
  }
  if (before?.joinedAt !== after.joinedAt) return 'joined';
  if (before.state !== after.state || before.paused !== after.paused)
    return after.paused ? 'paused' : 'started';
  return LABELS.some((label) => before[label] !== after[label]) ? 'renamed' : null;
}

/** The `member` event about one user between two states of a trip, or null if nothing changed for them. */
export function memberEvent(before, after, userId) {
  const was = findMember(before, userId);
  const is = findMember(after, userId);
  const change = memberChange(was, is);
  if (!change) return null;
  return { member: memberView(after, is ?? { ...was, state: 'left' }), change, inviteCode: after.inviteCode };
}

/**
 * The `[name, payload]` events that take a phone from one state of a running trip to a later one. Working
 * them out from the states lets a node that missed some changes catch up in the same way as one that did not.
 */
export function tripEvents(before, after) {
  const userIds = new Set([...before.members, ...after.members].map(({ userId }) => userId));
  const members = [...userIds].map((userId) => memberEvent(before, after, userId)).filter(Boolean);
  // Departures go first, because a newcomer may have taken over a departed member's slot.
  const hasLeft = ({ member }) => member.state === 'left';
  const events = [...members.filter(hasLeft), ...members.filter((event) => !hasLeft(event))].map((event) => [
    'member',
    event,
  ]);

  if (after.leaderId !== before.leaderId) events.push(['leader', { userId: after.leaderId }]);
  if (after.routeVersion !== before.routeVersion) {
    events.push(['route', { ...itineraryView(after), reason: after.routeReason }]);
  }
  const [was, is] = [before, after].map(detailsOf);
  if (JSON.stringify(was) !== JSON.stringify(is)) events.push(['details', is]);
  const arrivals = after.arrivals.filter(({ stopId, userId }) => !findArrival(before, stopId, userId));
  return [...events, ...arrivals.map((arrival) => ['arrival', arrivalView(arrival)])];
}
