import { findMember, isPresent } from '../trip/members.js';
import { isSameStop } from '../trip/same-stop.js';
import { hasSameStops } from './trip-copy.js';

function itineraryMessages(before, after) {
  if (hasSameStops(before, after)) return [];
  const destination = after.stops[after.stops.length - 1];
  const text = isSameStop(destination, before.stops[before.stops.length - 1])
    ? 'The stops have changed'
    : `Destination changed to ${destination.label}`;
  return [{ kind: 'destination', text }];
}

function memberSentence(was, is) {
  if (isPresent(is) && was?.joinedAt !== is.joinedAt) return `${is.displayName} joined`;
  if (!isPresent(was)) return null;
  if (!isPresent(is)) return `${was.displayName} ${is?.removed ? 'was removed' : 'left'}`;
  return is.paused && !was.paused ? `${is.displayName} paused` : null;
}

function memberMessages(before, after, userId) {
  const others = new Set([...before.members, ...after.members].map((member) => member.userId));
  others.delete(userId);
  const lines = [...others].map((id) => memberSentence(findMember(before, id), findMember(after, id)));
  const text = lines.filter(Boolean).join('. ');
  return text ? [{ kind: 'member', text }] : [];
}

function leaderMessages(before, after, userId) {
  const leader = after.leaderId !== before.leaderId && findMember(after, after.leaderId);
  if (!leader) return [];
  const text =
    leader.userId === userId ? 'You now lead the trip' : `${leader.displayName} now leads the trip`;
  return [{ kind: 'leader', text }];
}

/**
 * What to tell the driver, as `{kind, text}`. It compares two copies of the trip instead of reading events,
 * so a phone that was offline hears the same, and a new line through the same stops is not announced.
 */
export const changeMessages = (before, after, userId) => [
  ...itineraryMessages(before, after),
  ...memberMessages(before, after, userId),
  ...leaderMessages(before, after, userId),
];
