import { alertText } from '@convoy/core/order/alert-text';
import { watchConvoy } from '@convoy/core/order/alerts';
import { reduceConvoy, startConvoy } from '@convoy/core/order/convoy';
import { runningOrder } from '@convoy/core/order/rows';
import { restoreConvoy, saveConvoy } from '@convoy/core/order/saved';
import { findMember } from '@convoy/core/trip/members';

const SAVE_EVERY_MS = 10_000;

/** Runs core's convoy reducer for one ride: publishes what it says is due, and shows and saves its cars. */
export function startCars({ device, store, carsStore, held, cache, myId, onError }, { saved, publish }) {
  const { clock } = device;
  const trip = () => store.getState().trip;
  let state = startConvoy({ tripId: trip().id, userId: myId() });
  let alerts = null;
  let savedAt;

  const rows = () => runningOrder(state, clock.monotonic());

  function apply(event) {
    const next = reduceConvoy(state, event, clock.monotonic());
    state = next.state;
    if (next.publish) publish(next.publish);
  }

  function show(options) {
    if (device.appState.isActive()) carsStore.show(rows(), options);
  }

  function followTrip() {
    apply({ type: 'members', members: trip().members });
    apply({ type: 'route', routeVersion: trip().routeVersion, line: store.getState().line });
  }

  function save() {
    savedAt = clock.monotonic();
    return cache.cars.write(saveConvoy(state, savedAt, clock.now()));
  }

  function watch(order) {
    const online = store.getState().connection === 'online';
    const watched = watchConvoy(alerts, { rows: order, online, stops: trip().stops }, clock.monotonic());
    alerts = watched.alerts;
    if (!watched.alert) return;
    const text = alertText(watched.alert, (userId) => findMember(trip(), userId).displayName);
    held.tell({ kind: 'alert', text });
  }

  followTrip();
  if (saved) state = restoreConvoy(state, saved, clock.monotonic(), clock.now());
  show();
  save().catch(onError);

  return {
    apply,
    rows,
    show,
    save,
    followTrip,
    progress: () => state.progress,
    /** Gives the running order that it worked out. */
    tick() {
      apply({ type: 'tick' });
      const order = rows();
      if (device.appState.isActive()) carsStore.show(order);
      watch(order);
      if (clock.monotonic() - savedAt >= SAVE_EVERY_MS) save().catch(onError);
      return order;
    },
    forgetOthers() {
      carsStore.clear();
      alerts = null;
      apply({ type: 'disconnected' });
      apply({ type: 'members', members: [findMember(trip(), myId())] });
      followTrip();
    },
  };
}
