import { reachedStopIds, withArrival } from './trip-copy.js';

const SELF_PAUSE_AFTER_MIN = 15;

/** This car's way through the itinerary: guidance, arrivals, and the countdown after the destination. */
export function startStops({ device, store, guide, held, outbox, myId, onError }) {
  let followed = {};

  function guideThrough({ trip, line, skippedStopIds }) {
    const doneStopIds = [...reachedStopIds(trip, myId()), ...skippedStopIds];
    const done = [...doneStopIds].sort().join();
    if (trip.routeVersion === followed.routeVersion && done === followed.done) return;
    followed = { routeVersion: trip.routeVersion, done };
    guide.follow({ route: trip.route, line, stops: trip.stops, doneStopIds });
  }

  function countDown({ trip, countedDownStopId }) {
    const stopId = reachedStopIds(trip, myId()).find((id) => id === trip.destinationStopId) ?? null;
    if (stopId === countedDownStopId) return;
    const pauseAt = stopId ? device.clock.now() + SELF_PAUSE_AFTER_MIN * 60_000 : null;
    store.setState({ countedDownStopId: stopId, pauseAt });
    if (stopId && !device.appState.isActive()) {
      held.notify(`You have arrived. Sharing pauses in ${SELF_PAUSE_AFTER_MIN} minutes.`);
    }
  }

  function arrive(stopId) {
    const { trip } = store.getState();
    if (reachedStopIds(trip, myId()).includes(stopId)) return;
    const arrival = { stopId, userId: myId(), arrivedAt: new Date(device.clock.now()).toISOString() };
    outbox.add(trip.id, 'arrivals', { stopId }).catch(onError);
    held.change(trip.id, (current) => withArrival(current, arrival));
  }

  return {
    followTrip() {
      guideThrough(store.getState());
      countDown(store.getState());
    },
    onFix(fix, progress) {
      const { arrivedStopId } = guide.onFix(fix, progress);
      if (arrivedStopId) arrive(arrivedStopId);
    },
    isPauseDue() {
      const { pauseAt } = store.getState();
      return pauseAt !== null && device.clock.now() >= pauseAt;
    },
  };
}
