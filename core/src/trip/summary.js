import { findMember } from './members.js';

// A trip that a phone saved before members had `hasDriven` can only go by their state.
export const hasDriven = (member) => member.hasDriven ?? member.state !== 'joined';

/** Trip Summary's figures for a member who is out of the trip. For a leaver, time stops when they left. */
export function tripFigures(trip, userId) {
  const overAt = findMember(trip, userId)?.leftAt ?? trip.endedAt ?? trip.startedAt;
  return {
    durationS: Math.max(0, Date.parse(overAt) - Date.parse(trip.startedAt ?? overAt)) / 1000,
    carCount: trip.members.filter(hasDriven).length,
  };
}
