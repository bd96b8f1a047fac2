import { TripRefusal } from './refusal.js';

export const isPresent = (member) => member !== undefined && member.state !== 'left';

export const presentMembers = (trip) => trip.members.filter(isPresent);

export const findMember = (trip, userId) => trip.members.find((member) => member.userId === userId);

export const leads = (trip, userId) => trip.leaderId === userId && isPresent(findMember(trip, userId));

export const updateMember = (trip, userId, patch) => ({
  ...trip,
  members: trip.members.map((member) => (member.userId === userId ? { ...member, ...patch } : member)),
});

/** Why this user may neither be seen nor heard, nor see or hear others; null when they may. */
export function whyNotSharing(trip, userId) {
  const member = trip ? findMember(trip, userId) : undefined;
  if (!isPresent(member)) return 'not_found';
  if (trip.status === 'ended') return 'trip_ended';
  if (trip.status !== 'active' || member.state !== 'active') return 'not_active';
  return member.paused ? 'paused' : null;
}

/** Also finds someone who has left, whose late calls still deserve an answer. */
export function requireKnown(trip, userId) {
  const member = findMember(trip, userId);
  if (!member) throw new TripRefusal('not_found');
  return member;
}

export function requirePresent(trip, userId) {
  const member = findMember(trip, userId);
  if (!isPresent(member)) throw new TripRefusal('not_found');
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

/** Fills a vacant lead with the earliest-joined active member or, failing that, the earliest joined. */
export function withLeader(trip) {
  if (leads(trip, trip.leaderId)) return trip;
  const bySeniority = presentMembers(trip).sort((a, b) => a.joinedAt - b.joinedAt);
  const successor = bySeniority.find((member) => member.state === 'active') ?? bySeniority[0];
  return successor ? handLeadTo(trip, successor.userId) : trip;
}
