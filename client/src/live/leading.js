import { hasSameStops, reachedStopIds } from '@convoy/core/live/trip-copy';
import { rearmostAlongM } from '@convoy/core/order/rows';
import { hasItinerary, withDestination, withStopOnWay } from '@convoy/core/planning/edits';
import { createSerialQueue } from '../serial-queue.js';

const asStop = ({ id, label, lat, lon, via, arriveRadiusM }) => ({ id, label, lat, lon, via, arriveRadiusM });

/** What only the leader can do. */
export function createLeading({ api, outbox, cars, disk, store, dispatch, whereAmI }) {
  // One at a time, or an automatic reroute could make the leader's own change out of date.
  const enqueue = createSerialQueue();
  // The saves whose replies were lost, any of which the server may have taken.
  let unanswered = [];
  const ownTrip = () => store.getState().trip;

  const isSharingIn = (trip) => store.getState().phase === 'live' && ownTrip().id === trip.id;

  async function placesWhileSharing(trip) {
    const position = await whereAmI();
    if (!isSharingIn(trip)) return placesWhileAway(trip);
    // Until the present line has arrived, the cars are measured on the one before it.
    if (store.getState().awaitedRoute) return { ...position, alongRouteM: 0 };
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

  async function bodyFor(trip, { stops, avoid, reason }) {
    // The server plans around the stops that the leader has reached.
    await outbox.flush();
    return {
      stops: stops.map(asStop),
      avoid,
      reason,
      ...(await (isSharingIn(trip) ? placesWhileSharing : placesWhileAway)(trip)),
      ...(ownTrip()?.id === trip.id && { skippedStopIds: store.getState().skippedStopIds }),
    };
  }

  async function send(trip, wanted) {
    const body = await bodyFor(trip, wanted);
    // A reroute while the editor was open moved the version on, but changed no stop that could be lost.
    const base = ownTrip()?.id === trip.id && hasSameStops(trip, ownTrip()) ? ownTrip() : trip;
    const baseVersion = Math.max(base.routeVersion, trip.routeVersion);
    try {
      return await api.put(`/trips/${trip.id}/itinerary`, { ...body, baseVersion });
    } catch (failure) {
      if (failure.retryable) unanswered.push(wanted);
      if (failure.code !== 'stale_version' || unanswered.length === 0) throw failure;
      const current = await api.get(`/trips/${trip.id}`);
      if (!unanswered.some((earlier) => hasItinerary(current, earlier))) throw failure;
      return hasItinerary(current, wanted) ? current : send(current, wanted);
    }
  }

  async function putItinerary(trip, wanted) {
    const saved = await send(trip, wanted);
    unanswered = [];
    dispatch({ type: 'itineraryChanged', tripId: trip.id, change: saved });
    return saved;
  }

  const saveItinerary = (trip, stops, avoid) =>
    enqueue(() => putItinerary(trip, { stops, avoid, reason: 'edit' }));

  const placeOf = ({ label, lat, lon }) => ({ label, lat, lon });

  function stopsWithDestination(place) {
    const { trip, userId } = store.getState();
    const wasReached = reachedStopIds(trip, userId).includes(trip.destinationStopId);
    return withDestination(trip.stops, placeOf(place), wasReached);
  }

  /** This car on the shared line, as search takes it, or undefined with no line. */
  function routePosition() {
    const { line } = store.getState();
    return line ? { line, alongM: cars.progress()?.alongRouteM ?? 0 } : undefined;
  }

  function stopsWithStop(place) {
    const { trip, userId, skippedStopIds } = store.getState();
    return withStopOnWay(trip.stops, placeOf(place), {
      ...routePosition(),
      from: cars.rows().find(({ isMe, lat }) => isMe && lat != null),
      stopsM: trip.stops.map(({ id }) => trip.route?.stopsM[id] ?? trip.route?.viasM?.[id]),
      doneStopIds: [...reachedStopIds(trip, userId), ...skippedStopIds],
    });
  }

  return {
    saveItinerary,
    routePosition,
    stopsWithDestination,
    stopsWithStop,
    /** What saving would do to a running trip's route, as a preview. */
    previewItinerary: async (trip, { signal, ...wanted }) =>
      api.post(`/trips/${trip.id}/itinerary/preview`, await bodyFor(trip, wanted), { signal, isLarge: true }),
    rerouteAll: () => enqueue(() => putItinerary(ownTrip(), { stops: ownTrip().stops, reason: 'reroute' })),
    changeDestination: (place) => saveItinerary(ownTrip(), stopsWithDestination(place)),
    transferLeader: (userId) => api.post(`/trips/${ownTrip().id}/leader`, { userId }),
    removeMember: (userId) => api.post(`/trips/${ownTrip().id}/remove`, { userId }),
  };
}
