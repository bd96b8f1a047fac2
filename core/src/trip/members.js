import { TripRefusal } from './refusal.js';

export const isPresent = (member) => member !== undefined && member.state !== 'left';

export const presentMembers = (trip) => trip.members.filter(isPresent);

export const findMember = (trip, userId) => trip.members.find((member) => member.userId === userId);

export const leads = (trip, userId) => trip.leaderId === userId && isPresent(findMember(trip, userId));

export const updateMember = (trip, userId, patch) => ({
  ...trip,
  members: trip.members.map((member) => (member.userId === userId ? { ...member, ...patch } : member)),
});

/** A caller that names no seat number is never refused for it. */
export const holdsSeat = (member, seat) => seat == null || seat === member.seat;

/** Why this user's phone may neither be seen nor heard, nor see or hear others; null when it may. */
export function whyNotSharing(trip, userId, seat) {
  const member = trip ? findMember(trip, userId) : undefined;
  if (!isPresent(member)) return 'not_found';
  if (trip.status === 'ended') return 'trip_ended';
  if (trip.status !== 'active' || member.state !== 'active') return 'not_active';
  if (!holdsSeat(member, seat)) return 'seat_taken';
  return member.paused ? 'paused' : null;
}

/** `left` or `removed` for someone who was a member, and undefined for anyone else. */
export function howMemberWent(member) {
  if (member?.state === 'left') return member.removed ? 'removed' : 'left';
}

/** What a refusal tells a former member: `{reason, leftAt}`, with an ISO time. Anyone else is told nothing. */
export const departureOf = (member) =>
  member?.state === 'left'
    ? { reason: howMemberWent(member), leftAt: new Date(member.leftAt).toISOString() }
    : {};

/** Also finds someone who has left, whose late calls still deserve an answer. */
export function requireKnown(trip, userId) {
  const member = findMember(trip, userId);
  if (!member) throw new TripRefusal('not_found');
  return member;
}

export function requirePresent(trip, userId) {
  const member = findMember(trip, userId);
  if (!isPresent(member)) throw new TripRefusal('not_found', departureOf(member));
  return member;
}

export function requireInOpenTrip(trip, userId) {
  const member = requirePresent(trip, userId);
  if (trip.status === 'ended') throw new TripRefusal('trip_ended');
  return member;
}

export function requireLeader(trip, userId) {
  requireInOpenTrip(trip, userId);
  if (trip.leaderId !== userId) throw new TripRefusal('not_leader');
}

export const handLeadTo = (trip, userId) => ({
  ...updateMember(trip, userId, { hasLed: true }),
  leaderId: userId,
});

/** Who leads after the leader: the earliest-joined who is driving, else who is paused, else who has joined. */
export function nextLeader(trip) {
  const others = presentMembers(trip).filter(({ userId }) => userId !== trip.leaderId);
  const bySeniority = others.sort((a, b) => new Date(a.joinedAt) - new Date(b.joinedAt));
  const active = bySeniority.filter(({ state }) => state === 'active');
  return active.find(({ paused }) => !paused) ?? active[0] ?? bySeniority[0];
}

export function withLeader(trip) {
  const successor = !leads(trip, trip.leaderId) && nextLeader(trip);
  return successor ? handLeadTo(trip, successor.userId) : trip;
}
