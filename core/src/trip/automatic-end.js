import { AUTOMATIC_END_AFTER_MS } from './limits.js';

export const endedTrip = (trip, endReason, endedAt) => ({
  ...trip,
  status: 'ended',
  endedAt,
  endReason,
  route: null,
  routeProblem: null,
  closuresM: [],
  dueAt: null,
  dueReason: null,
});

/** Sets when, and why, an open trip ends by itself if nothing else happens after `now`. */
export function withDeadline(trip, now) {
  const due = (dueReason, since) => ({
    ...trip,
    dueReason,
    dueAt: since + AUTOMATIC_END_AFTER_MS[dueReason],
  });
  if (trip.status === 'draft') return due('expired', trip.createdAt);
  if (trip.members.some((member) => member.state === 'active')) return due('abandoned', now);
  return trip.dueReason === 'empty' ? trip : due('empty', now);
}

export const endIfDue = (trip, now) =>
  trip.dueAt !== null && trip.dueAt <= now ? endedTrip(trip, trip.dueReason, trip.dueAt) : trip;
