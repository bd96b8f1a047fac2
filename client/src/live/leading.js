import { hasSameStops, reachedStopIds } from '@convoy/core/live/trip-copy';
import { rearmostAlongM } from '@convoy/core/order/rows';
import { MAX_STOPS } from '@convoy/core/trip/limits';
import { createSerialQueue } from '../serial-queue.js';

const asStop = ({ id, label, lat, lon, via, arriveRadiusM }) => ({ id, label, lat, lon, via, arriveRadiusM });

/** What only the leader can do. */
export function createLeading({ api, outbox, cars, disk, store, dispatch, whereAmI }) {
  // One at a time, or an automatic reroute could make the leader's own change out of date.
  const enqueue = createSerialQueue();
  const ownTrip = () => store.getState().trip;

  const isSharingIn = (trip) => store.getState().phase === 'live' && ownTrip().id === trip.id;

  async function placesWhileSharing(trip) {
    const position = await whereAmI();
    if (!isSharingIn(trip)) return placesWhileAway(trip);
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
    const saved = ownTrip()?.id === trip.id ? await disk.readCars() : null;
    const pausedAtM = saved?.routeVersion === trip.routeVersion ? saved.progress?.alongRouteM : null;
    return { alongRouteM: 0, leaderAlongRouteM: pausedAtM ?? undefined };
  }

  async function putItinerary(trip, stops, reason) {
    // The server plans around the stops that the leader has reached.
    await outbox.flush();
    const places = await (isSharingIn(trip) ? placesWhileSharing : placesWhileAway)(trip);
    const isOwn = ownTrip()?.id === trip.id;
    // A reroute while the editor was open moved the version on, but changed no stop that could be lost.
    const base = isOwn && hasSameStops(trip, ownTrip()) ? ownTrip() : trip;
    const saved = await api.put(`/trips/${trip.id}/itinerary`, {
      stops: stops.map(asStop),
      baseVersion: Math.max(base.routeVersion, trip.routeVersion),
      reason,
      ...places,
      ...(isOwn && { skippedStopIds: store.getState().skippedStopIds }),
    });
    dispatch({ type: 'itineraryChanged', tripId: trip.id, change: saved });
    return saved;
  }

  return {
    saveItinerary: (trip, stops) => enqueue(() => putItinerary(trip, stops, 'edit')),
    rerouteAll: () => enqueue(() => putItinerary(ownTrip(), ownTrip().stops, 'reroute')),
    changeDestination({ label, lat, lon }) {
      const trip = ownTrip();
      // A destination that was reached stays as a stop, with its arrivals.
      const stays = reachedStopIds(trip, store.getState().userId).includes(trip.destinationStopId);
      const kept = stays ? trip.stops.slice(1 - MAX_STOPS) : trip.stops.slice(0, -1);
      return enqueue(() => putItinerary(trip, [...kept, { label, lat, lon }], 'edit'));
    },
    transferLeader: (userId) => api.post(`/trips/${ownTrip().id}/leader`, { userId }),
    removeMember: (userId) => api.post(`/trips/${ownTrip().id}/remove`, { userId }),
  };
}
