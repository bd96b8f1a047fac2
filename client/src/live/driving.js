import { routedStops } from '@convoy/core/live/awaited-route';
import { reachedStopIds } from '@convoy/core/live/trip-copy';
import { watchDiversion } from '@convoy/core/order/diversion';
import { findMember } from '@convoy/core/trip/members';
import { startHeartbeat } from '../heartbeat.js';

const FIRST_ROUTE_RETRY_MS = 15_000;

/** This car on the road, from `start` until `stop`: takes its fixes to the running order and to guidance. */
export function createDriving({ device, recorder, guide, cars, store, dispatch }) {
  const { clock } = device;
  let unsubscribes = [];
  let guidedBy = null;
  let diversion = null;
  let firstRouteAt = 0;

  function reportStatus() {
    const { fuel } = recorder.store.getState();
    const etaS = guide.store.getState().nextEtaS ?? null;
    cars.apply({ type: 'status', fuelPct: fuel?.pct ?? null, rangeKm: fuel?.rangeKm ?? null, etaS });
  }

  function guideThroughStops() {
    const { trip, line, userId, skippedStopIds, awaitedRoute } = store.getState();
    const doneStopIds = [...reachedStopIds(trip, userId), ...skippedStopIds];
    const plan = [trip.routeVersion, Boolean(awaitedRoute), ...[...doneStopIds].sort()].join();
    if (plan === guidedBy) return;
    guidedBy = plan;
    guide.follow({
      route: trip.route,
      line,
      stops: routedStops(store.getState()),
      doneStopIds,
      avoid: trip.avoid,
    });
  }

  /** A trip that was started with no fix gets its route from the first one. */
  function needsFirstRoute() {
    const { trip, link } = store.getState();
    const isDue = trip.routeProblem?.code === 'no_position' && clock.monotonic() >= firstRouteAt;
    if (!isDue || link !== 'online' || !recorder.store.getState().fix) return false;
    firstRouteAt = clock.monotonic() + FIRST_ROUTE_RETRY_MS;
    return true;
  }

  /** Guides to where another car last was, or back to the trip's own way if it has no position. */
  function guideToCar(userId, rows = cars.rows()) {
    const row = rows.find((other) => other.userId === userId && other.lat != null);
    const label = row && findMember(store.getState().trip, userId).displayName;
    guide.divert(row ? { id: userId, label, lat: row.lat, lon: row.lon } : null);
  }

  return {
    guideToCar,

    start(savedCars) {
      guidedBy = diversion = null;
      unsubscribes = [
        recorder.onFix((fix) => dispatch({ type: 'fixRecorded', fix })),
        startHeartbeat({ clock, recorder }, () => dispatch({ type: 'secondPassed' })),
      ];
      return cars.start(savedCars);
    },

    stop() {
      unsubscribes.splice(0).forEach((off) => off());
      cars.stop();
    },

    followTrip() {
      cars.followTrip();
      guideThroughStops();
      cars.show();
    },

    followFix(fix) {
      reportStatus();
      cars.apply({ type: 'fix', fix });
      const { arrivedStopId } = guide.onFix(fix, cars.progress());
      if (arrivedStopId) dispatch({ type: 'stopReached', stopId: arrivedStopId });
      cars.show({ reportedOnly: true });
    },

    tick() {
      reportStatus();
      const rows = cars.tick();
      const { toCar } = guide.store.getState();
      if (toCar) guideToCar(toCar.id, rows);
      guide.onTraffic(rows);
      const watched = watchDiversion(diversion, { rows, progress: cars.progress() }, clock.monotonic());
      diversion = watched.watch;
      const needsRoute = watched.rerouteNow || needsFirstRoute();
      dispatch({ type: 'routeChecked', isOffLine: watched.canReroute, needsRoute });
    },
  };
}
