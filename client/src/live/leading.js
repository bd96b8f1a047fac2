import { rearmostAlongM } from '@convoy/core/order/rows';
import { MAX_STOPS } from '@convoy/core/trip/limits';
import { createTurns } from '../storage/turns.js';
import { hasSameStops, reachedStopIds, withItinerary } from './trip-copy.js';

const asStop = ({ id, label, lat, lon, arriveRadiusM }) => ({ id, label, lat, lon, arriveRadiusM });

/** What only the leader can do. `cars()` gives the running ride's cars, if there is one. */
export function createLeading({ api, store, held, outbox, myId, cars, whereAmI }) {
  // One at a time, or an automatic reroute could make the leader's own change out of date.
  const inTurn = createTurns();
  const heldTrip = () => store.getState().trip;

  function placesOnLine() {
    const progress = cars()?.progress();
    if (!progress) return {};
    return {
      alongRouteM: rearmostAlongM(cars().rows()) ?? undefined,
      leaderAlongRouteM: progress.alongRouteM ?? undefined,
    };
  }

  async function putItinerary(trip, stops, reason) {
    // The server plans around the stops that the leader has reached.
    await outbox.flush();
    const position = trip.status === 'active' ? await whereAmI() : null;
    const isHeld = heldTrip()?.id === trip.id;
    // A reroute while the editor was open moved the version on, but changed no stop that could be lost.
    const base = isHeld && hasSameStops(trip, heldTrip()) ? heldTrip() : trip;
    const saved = await api.put(`/trips/${trip.id}/itinerary`, {
      stops: stops.map(asStop),
      baseVersion: Math.max(base.routeVersion, trip.routeVersion),
      reason,
      ...position,
      ...(isHeld && { ...placesOnLine(), skippedStopIds: store.getState().skippedStopIds }),
    });
    held.change(trip.id, (current) => withItinerary(current, saved));
    return saved;
  }

  return {
    saveItinerary: (trip, stops) => inTurn(() => putItinerary(trip, stops, 'edit')),
    rerouteAll: () => inTurn(() => putItinerary(heldTrip(), heldTrip().stops, 'reroute')),
    changeDestination({ label, lat, lon }) {
      const trip = heldTrip();
      // A destination that was reached stays as a stop, with its arrivals.
      const stays = reachedStopIds(trip, myId()).includes(trip.destinationStopId);
      const kept = stays ? trip.stops.slice(1 - MAX_STOPS) : trip.stops.slice(0, -1);
      return inTurn(() => putItinerary(trip, [...kept, { label, lat, lon }], 'edit'));
    },
    transferLeader: (userId) => api.post(`/trips/${heldTrip().id}/leader`, { userId }),
    removeMember: (userId) => api.post(`/trips/${heldTrip().id}/remove`, { userId }),
  };
}
