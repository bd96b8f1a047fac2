import { alertText } from '@convoy/core/order/alert-text';
import { restoreAlerts, watchConvoy } from '@convoy/core/order/alerts';
import { reduceConvoy, startConvoy } from '@convoy/core/order/convoy';
import { runningOrder } from '@convoy/core/order/rows';
import { restoreConvoy, saveConvoy } from '@convoy/core/order/saved';
import { trailAhead } from '@convoy/core/order/trails';
import { findMember } from '@convoy/core/trip/members';
import { withoutVias } from '@convoy/core/trip/stops';
import { createCarsStore } from './cars-store.js';

const SAVE_EVERY_MS = 10_000;
const TRAIL_EVERY_MS = 1900;

/** Runs core's convoy reducer from `start` until `stop`, and shows and saves its cars. */
export function createCars({ device, account, disk, store, dispatch, onError }) {
  const { clock } = device;
  const carsStore = createCarsStore();
  const trip = () => store.getState().trip;
  let state = null;
  let alerts = null;
  let savedAt;
  let trailShownAt = -Infinity;

  const rows = () => runningOrder(state, clock.monotonic(), alerts);

  function apply(event) {
    const next = reduceConvoy(state, event, clock.monotonic());
    state = next.state;
    if (next.publish) dispatch({ type: 'positionFellDue', position: next.publish });
  }

  function show(options) {
    if (device.appState.isActive()) carsStore.show(rows(), options);
  }

  function showTrail() {
    if (clock.monotonic() - trailShownAt < TRAIL_EVERY_MS) return;
    trailShownAt = clock.monotonic();
    carsStore.showTrail(trailAhead(state));
  }

  function followTrip() {
    apply({ type: 'members', members: trip().members });
    apply({
      type: 'route',
      routeVersion: trip().route?.version ?? trip().routeVersion,
      line: store.getState().line,
    });
  }

  function save() {
    savedAt = clock.monotonic();
    return disk.writeCars(saveConvoy(state, savedAt, clock.now(), alerts));
  }

  function watch(order) {
    const online = store.getState().link === 'online';
    const stops = withoutVias(trip().stops);
    const watched = watchConvoy(alerts, { rows: order, online, stops }, clock.monotonic());
    alerts = watched.alerts;
    if (!watched.alert) return;
    const nameOf = (userId) => findMember(trip(), userId).displayName;
    const text = alertText(watched.alert, nameOf, account.store.getState().user?.units);
    dispatch({ type: 'alertRaised', text, lostIds: watched.alert.lost.map((car) => car.userId) });
    save().catch(onError);
  }

  return {
    store: carsStore.store,
    apply,
    rows,
    show,
    followTrip,
    progress: () => state.progress,

    start(saved) {
      state = startConvoy({ tripId: trip().id, userId: store.getState().userId });
      followTrip();
      if (saved) state = restoreConvoy(state, saved, clock.monotonic(), clock.now());
      alerts = restoreAlerts(saved);
      show();
      return save();
    },

    stop() {
      state = alerts = null;
      carsStore.clear();
    },

    /** Gives the running order that it worked out. */
    tick() {
      apply({ type: 'tick' });
      const order = rows();
      if (device.appState.isActive()) {
        carsStore.show(order);
        showTrail();
      }
      watch(order);
      if (clock.monotonic() - savedAt >= SAVE_EVERY_MS) save().catch(onError);
      return order;
    },

    /** My own progress stays, since it tells a resumed drive which pass of a road driven twice it is on. */
    forgetOthers() {
      carsStore.clear();
      alerts = null;
      apply({ type: 'disconnected' });
      apply({ type: 'members', members: [findMember(trip(), store.getState().userId)] });
      apply({ type: 'members', members: trip().members });
      // Erased first, in case the disk is too full to write.
      return Promise.all([disk.eraseCars(), store.getState().phase !== 'over' && save()]);
    },
  };
}
