// Each rule takes a trip and returns the next one, or the same object when nothing changes.
import { endedTrip, withDeadline } from './automatic-end.js';
import { MAX_MEMBERS } from './limits.js';
import {
  findMember,
  handLeadTo,
  holdsSeat,
  isPresent,
  presentMembers,
  requireInOpenTrip,
  requireKnown,
  requireLeader,
  requirePresent,
  updateMember,
  withLeader,
} from './members.js';
import { TripRefusal } from './refusal.js';

const settled = (trip, now) => withDeadline(withLeader(trip), now);

const withoutUser = (records, userId) => records.filter((record) => record.userId !== userId);

/**
 * A phone sends Leave, End and Pause when it can, and one from before the latest join or start is void.
 * The phone's clock is asked only if there has been a join or start that the phone did not know of.
 */
function isOvertaken(member, { joinedAt, enteredAt, tappedAt }) {
  if (joinedAt != null && joinedAt !== member.joinedAt) return true;
  return enteredAt !== member.enteredAt && tappedAt != null && tappedAt < member.enteredAt;
}

function withMemberGone(trip, member, { now, removed }) {
  const gone = { state: 'left', paused: false, leftAt: member.leftAt ?? now, removed };
  return settled(updateMember(trip, member.userId, gone), now);
}

function lowestFreeSlot(members) {
  let slot = 0;
  while (members.some((member) => member.slot === slot)) slot += 1;
  return slot;
}

export function draftTrip({ id, name, inviteCode, stops, avoid = [], userId, vehicleId, now }) {
  const empty = {
    id,
    name,
    inviteCode,
    status: 'draft',
    leaderId: null,
    routeVersion: 1,
    routeReason: 'start',
    route: null,
    routeProblem: null,
    closuresM: [],
    createdAt: now,
    startedAt: null,
    endedAt: null,
    endReason: null,
    members: [],
    stops,
    avoid,
    arrivals: [],
  };
  return join(empty, { code: inviteCode, userId, vehicleId, now });
}

export function join(trip, { code, userId, vehicleId, now }) {
  if (trip.status === 'ended' || trip.inviteCode !== code) throw new TripRefusal('invalid_code');
  const earlier = findMember(trip, userId);
  if (isPresent(earlier)) return updateMember(trip, userId, { vehicleId, enteredAt: now });

  const others = presentMembers(trip);
  if (others.length >= MAX_MEMBERS) throw new TripRefusal('trip_full');
  const member = {
    hasLed: false,
    hasDriven: false,
    ...earlier,
    userId,
    vehicleId,
    state: 'joined',
    paused: false,
    removed: false,
    slot: lowestFreeSlot(others),
    seat: null,
    // Strictly increasing, so seniority has no ties and a rejoin is told apart from the stay before it.
    joinedAt: trip.members.reduce((latest, { joinedAt }) => Math.max(latest, joinedAt + 1), now),
    enteredAt: now,
    leftAt: null,
  };
  return settled({ ...trip, members: [...withoutUser(trip.members, userId), member] }, now);
}

export function rename(trip, { userId, name }) {
  requireLeader(trip, userId);
  return { ...trip, name };
}

export function chooseVehicle(trip, { userId, vehicleId }) {
  requireInOpenTrip(trip, userId);
  return updateMember(trip, userId, { vehicleId });
}

export const wouldActivate = (trip, userId) => trip.status === 'draft' && trip.leaderId === userId;

/**
 * Moves the seat to `newSeat`, which is 0 for a caller that asked for no number. `plan` is
 * `{ route, routeProblem, closuresM }`, and is needed only when this start activates the trip.
 */
export function start(trip, { userId, newSeat = 0, plan, now }) {
  requireInOpenTrip(trip, userId);
  const entered = updateMember(trip, userId, {
    state: 'active',
    paused: false,
    hasDriven: true,
    seat: newSeat,
    enteredAt: now,
  });
  const activation = wouldActivate(trip, userId) ? { ...plan, status: 'active', startedAt: now } : {};
  return settled({ ...entered, ...activation }, now);
}

/** Ends a pause for the phone that holds `seat`, and for no other. It is safe to send late, or twice. */
export function resume(trip, { userId, seat, now }) {
  const member = requireInOpenTrip(trip, userId);
  if (!holdsSeat(member, seat)) throw new TripRefusal('seat_taken');
  return member.paused ? settled(updateMember(trip, userId, { paused: false }), now) : trip;
}

export function pause(trip, call) {
  const member = requirePresent(trip, call.userId);
  if (trip.status === 'ended' || member.paused || isOvertaken(member, call)) return trip;
  if (!holdsSeat(member, call.seat)) return trip;
  if (member.state !== 'active') throw new TripRefusal('not_active');
  return settled(updateMember(trip, call.userId, { paused: true }), call.now);
}

export function leave(trip, call) {
  const member = requireKnown(trip, call.userId);
  if (trip.status === 'ended' || !isPresent(member) || isOvertaken(member, call)) return trip;
  return withMemberGone(trip, member, { now: call.now, removed: false });
}

export function end(trip, call) {
  const member = requireKnown(trip, call.userId);
  if (trip.status === 'ended' || !isPresent(member) || isOvertaken(member, call)) return trip;
  if (trip.leaderId === call.userId) return endedTrip(trip, 'leader', call.now);
  if (member.hasLed) return leave(trip, call);
  throw new TripRefusal('not_leader');
}

function requireOther(trip, userId) {
  const member = findMember(trip, userId);
  if (!isPresent(member)) throw new TripRefusal('member_not_found');
  return member;
}

export function transferLead(trip, { userId, targetId }) {
  requireLeader(trip, userId);
  const target = requireOther(trip, targetId);
  if (targetId === userId) return trip;
  if (trip.status === 'active' && target.state !== 'active') throw new TripRefusal('member_not_active');
  return handLeadTo(trip, targetId);
}

/** Someone who left a moment ago can still be removed, or leaving first would keep the code working. */
export function removeMember(trip, { userId, targetId, inviteCode, now }) {
  requireLeader(trip, userId);
  if (targetId === userId) throw new TripRefusal('cannot_remove_self');
  const target = findMember(trip, targetId);
  if (!target) throw new TripRefusal('member_not_found');
  if (target.removed) return trip;
  return withMemberGone({ ...trip, inviteCode }, target, { now, removed: true });
}

/** For a deleted account: no trace of the user stays in the trip. */
export function forgetMember(trip, { userId, now }) {
  const rest = {
    ...trip,
    leaderId: trip.leaderId === userId ? null : trip.leaderId,
    members: withoutUser(trip.members, userId),
    arrivals: withoutUser(trip.arrivals, userId),
  };
  return trip.status === 'ended' ? rest : settled(rest, now);
}
