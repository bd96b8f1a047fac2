import { findMember, isPresent } from '../trip/members.js';
import { isSameStop } from '../trip/same-stop.js';
import { withoutVias } from '../trip/stops.js';

const STOPS_NAMED = 2;

/** "Stop added: Lake", "Stops added: Lake and Inn", or "3 stops added". */
function stopsSentence(stops, verb) {
  if (stops.length === 0) return null;
  if (stops.length > STOPS_NAMED) return `${stops.length} stops ${verb}`;
  return `${stops.length > 1 ? 'Stops' : 'Stop'} ${verb}: ${stops.map(({ label }) => label).join(' and ')}`;
}

function stopSentences(before, after) {
  const twinIn = (stops, stop) => stops.find(({ id }) => id === stop.id);
  const onlyIn = (stops, others) => stops.filter((stop) => !twinIn(others, stop));
  const kept = after.filter((stop) => twinIn(before, stop));
  const keptBefore = before.filter((stop) => twinIn(after, stop));
  const moved = kept.filter((stop) => !isSameStop(stop, twinIn(before, stop)));
  const broughtForward = kept.findIndex(({ id }, index) => id !== keptBefore[index].id);
  return [
    stopsSentence(onlyIn(after, before), 'added'),
    stopsSentence(onlyIn(before, after), 'removed'),
    stopsSentence(moved, 'moved'),
    broughtForward >= 0 &&
      `${kept[broughtForward].label} now comes before ${keptBefore[broughtForward].label}`,
  ];
}

function itinerarySentences(before, after) {
  const [was, is] = [before, after].map((stops) => stops[stops.length - 1]);
  if (!is) return [was && 'The trip no longer has a destination'];
  if (!was) return [`Destination set to ${is.label}`];
  return isSameStop(was, is) ? stopSentences(before, after) : [`Destination changed to ${is.label}`];
}

function itineraryMessages(before, after) {
  const text = itinerarySentences(withoutVias(before.stops), withoutVias(after.stops))
    .filter(Boolean)
    .join('. ');
  return text ? [{ kind: 'destination', text }] : [];
}

/** Only the leader can act on a closure. Those of a new line are not news, since the leader has just seen it. */
function closureMessages(before, after, userId) {
  const isNew = (atM) => !before.closuresM?.includes(atM);
  const isNews =
    after.leaderId === userId && after.routeVersion === before.routeVersion && after.closuresM?.some(isNew);
  return isNews ? [{ kind: 'closure', text: 'A road on the route has closed.' }] : [];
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
  ...closureMessages(before, after, userId),
  ...memberMessages(before, after, userId),
  ...leaderMessages(before, after, userId),
];
