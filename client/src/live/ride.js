import { watchDiversion } from '@convoy/core/order/diversion';
import { startCars } from './cars.js';
import { startHeartbeat } from './heartbeat.js';
import { enterRoom } from './room.js';
import { startStops } from './stops.js';

const RECHECK_EVERY_MS = 60_000;
const FIRST_ROUTE_RETRY_MS = 15_000;

/** Everything that runs while the trip is live on this phone. Only the teardown stops it. */
export function startRide(parts, savedCars) {
  const { device, store, recorder, guide, outbox, banners, held, myId, reroute, recheck } = parts;
  const { clock } = device;
  const cars = startCars(parts, { saved: savedCars, publish: (position) => room?.publish(position) });
  const stops = startStops(parts);
  let room = null;
  let diversion = null;
  let recheckAt = 0;
  let firstRouteAt = 0;

  function pausedItself(lastRanAt) {
    if (!stops.isPauseDue()) return false;
    parts.pauseUnasked(lastRanAt);
    held.notify('Sharing is paused, because you reached the destination.');
    return true;
  }

  function reportStatus() {
    const { fuel } = recorder.store.getState();
    const etaS = guide.store.getState().nextEtaS ?? null;
    cars.apply({ type: 'status', fuelPct: fuel?.pct ?? null, rangeKm: fuel?.rangeKm ?? null, etaS });
  }

  function onFix(fix) {
    if (pausedItself()) return;
    reportStatus();
    cars.apply({ type: 'fix', fix });
    stops.onFix(fix, cars.progress());
    cars.show({ reportedOnly: true });
  }

  function needsFirstRoute({ routeProblem }) {
    const isDue = routeProblem?.code === 'no_position' && clock.monotonic() >= firstRouteAt;
    if (!isDue || !recorder.store.getState().fix) return false;
    firstRouteAt = clock.monotonic() + FIRST_ROUTE_RETRY_MS;
    return true;
  }

  function watchRoute(rows) {
    const { trip, connection, canRerouteAll } = store.getState();
    const watched = watchDiversion(diversion, { rows, progress: cars.progress() }, clock.monotonic());
    diversion = watched.watch;
    const canAct = trip.leaderId === myId() && connection === 'online';
    const offered = canAct && (watched.canReroute || !trip.route);
    if (offered !== canRerouteAll) store.setState({ canRerouteAll: offered });
    // Nobody asked for this one, so a failure shows nothing: the offer stays, and it is tried again.
    if (canAct && (watched.rerouteNow || needsFirstRoute(trip))) reroute().catch(() => {});
  }

  // A replaced phone is not in the room, and would otherwise record on after the trip's end.
  function recheckIfReplaced() {
    if (store.getState().connection !== 'replaced' || clock.monotonic() < recheckAt) return;
    recheckAt = clock.monotonic() + RECHECK_EVERY_MS;
    recheck();
  }

  function beat() {
    if (pausedItself()) return;
    room?.tick();
    outbox.tick();
    banners.tick();
    reportStatus();
    const rows = cars.tick();
    guide.onTraffic(rows);
    watchRoute(rows);
    recheckIfReplaced();
  }

  function followStore(state, before) {
    if (state.phase !== 'live') return;
    if (state.trip === before.trip && state.skippedStopIds === before.skippedStopIds) return;
    cars.followTrip();
    stops.followTrip();
    cars.show();
  }

  function leaveRoom() {
    const leaving = room;
    room = null;
    leaving?.close();
  }

  stops.followTrip();
  const unsubscribes = [
    store.subscribe(followStore),
    recorder.onFix(onFix),
    device.appState.onChange(() => cars.show()),
    startHeartbeat({ clock, recorder }, beat),
  ];

  return {
    cars,
    leaveRoom,
    pausedItself,
    share() {
      leaveRoom();
      room = enterRoom(parts, cars);
    },
    halt: () => unsubscribes.forEach((off) => off()),
  };
}
