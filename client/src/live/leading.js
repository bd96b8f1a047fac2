import { rearmostAlongM } from '@convoy/core/order/rows';
import { MAX_STOPS } from '@convoy/core/trip/limits';
import { createSerialQueue } from '../serial-queue.js';
import { hasSameStops, reachedStopIds, withItinerary } from './trip-copy.js';

const asStop = ({ id, label, lat, lon, arriveRadiusM }) => ({ id, label, lat, lon, arriveRadiusM });

/** What only the leader can do. `session()` gives the open account's session. */
export function createLeading({ api, store, held, outbox, myId, session, whereAmI }) {
  // One at a time, or an automatic reroute could make the leader's own change out of date.
  const enqueue = createSerialQueue();
  const heldTrip = () => store.getState().trip;

  function isSharingIn(trip) {
    const { phase, connection } = store.getState();
    return phase === 'live' && connection !== 'replaced' && heldTrip().id === trip.id;
  }

  async function placesWhileSharing(trip) {
    const position = await whereAmI();
    if (!isSharingIn(trip)) return placesWhileAway(trip);
    const cars = session().cars();
    return {
      ...position,
      alongRouteM: rearmostAlongM(cars.rows()) ?? undefined,
      leaderAlongRouteM: cars.progress()?.alongRouteM ?? undefined,
    };
  }

  /**
   * Everyone sees the new line, so it must not pass a phone that is not sharing. It keeps the old line up to
   * where this car paused, and all of it behind, since a follower may be anywhere there.
   */
  async function placesWhileAway(trip) {
    const saved = heldTrip()?.id === trip.id ? await session().savedCars() : null;
    const pausedAtM = saved?.routeVersion === trip.routeVersion ? saved.progress?.alongRouteM : null;
    return { alongRouteM: 0, leaderAlongRouteM: pausedAtM ?? undefined };
  }

  async function putItinerary(trip, stops, reason) {
    // The server plans around the stops that the leader has reached.
    await outbox.flush();
    const places = await (isSharingIn(trip) ? placesWhileSharing : placesWhileAway)(trip);
    const isHeld = heldTrip()?.id === trip.id;
    // A reroute while the editor was open moved the version on, but changed no stop that could be lost.
    const base = isHeld && hasSameStops(trip, heldTrip()) ? heldTrip() : trip;
    const saved = await api.put(`/trips/${trip.id}/itinerary`, {
      stops: stops.map(asStop),
      baseVersion: Math.max(base.routeVersion, trip.routeVersion),
      reason,
      ...places,
      ...(isHeld && { skippedStopIds: store.getState().skippedStopIds }),
    });
    held.change(trip.id, (current) => withItinerary(current, saved));
    return saved;
  }

  return {
    saveItinerary: (trip, stops) => enqueue(() => putItinerary(trip, stops, 'edit')),
    rerouteAll: () => enqueue(() => putItinerary(heldTrip(), heldTrip().stops, 'reroute')),
    changeDestination({ label, lat, lon }) {
      const trip = heldTrip();
      // A destination that was reached stays as a stop, with its arrivals.
      const stays = reachedStopIds(trip, myId()).includes(trip.destinationStopId);
      const kept = stays ? trip.stops.slice(1 - MAX_STOPS) : trip.stops.slice(0, -1);
      return enqueue(() => putItinerary(trip, [...kept, { label, lat, lon }], 'edit'));
    },
    transferLeader: (userId) => api.post(`/trips/${heldTrip().id}/leader`, { userId }),
    removeMember: (userId) => api.post(`/trips/${heldTrip().id}/remove`, { userId }),
  };
}
