import { withoutVias } from '@convoy/core/trip/stops';

/** Each stop with the names of those who have reached it, and what it is to me: reached, skipped, next or later. */
export function stopStandings({ stops, arrivals, members }, { myId, skippedStopIds, nextStopId }) {
  const nameOf = (userId) => members.find((member) => member.userId === userId)?.displayName;
  return withoutVias(stops).map((stop) => {
    const reachedBy = arrivals.filter(({ stopId }) => stopId === stop.id).map(({ userId }) => userId);
    const standing = reachedBy.includes(myId)
      ? 'reached'
      : skippedStopIds.includes(stop.id)
        ? 'skipped'
        : stop.id === nextStopId
          ? 'next'
          : 'later';
    return { stop, standing, names: reachedBy.map(nameOf).filter(Boolean) };
  });
}
