import { exitCall } from '@convoy/core/live/exits';
import { joinForm, newTripForm, previewForm } from '@convoy/core/schemas/trip';
import { createStore } from 'zustand/vanilla';
import { checkForm } from '../api/failure.js';
import { savedValue } from '../storage/saved-value.js';

const EMPTY = { loaded: false, list: [], error: null };

const savedList = (device, owner) => savedValue(device.prefs, `trips.${owner.key}`);

/** My drafts and running trips, and the calls about them that need no drive under way. */
export function createTrips({ device, api, account, garage, live, outbox, onError }) {
  const store = createStore(() => EMPTY);
  let saved = null;
  let revision = 0;

  const listed = (id) => store.getState().list.find((trip) => trip.id === id);
  const isOpen = (trip) => trip.status !== 'ended' && !outbox.holdsExit(trip.id);

  function setList(trips, more) {
    // Live Trip is taken down after this list, and must not leave its trip here for the next account.
    if (!saved) return;
    // Routes are large, and only Live Trip's own cache needs one.
    const list = trips.filter(isOpen).map((trip) => ({ ...trip, route: null }));
    store.setState({ list, ...more });
    saved.write(list).catch(onError);
  }

  function remember(trip) {
    const { list } = store.getState();
    if (!driven(trip.id)) revision++;
    setList(listed(trip.id) ? list.map((other) => (other.id === trip.id ? trip : other)) : [trip, ...list]);
    return trip;
  }

  function forget(id) {
    revision++;
    setList(store.getState().list.filter((trip) => trip.id !== id));
  }

  /** The trip that this phone is driving or has paused, which it knows better than any answer does. */
  function driven(id) {
    const { phase, trip } = live.store.getState();
    return (phase === 'live' || phase === 'paused') && trip.id === id ? trip : null;
  }

  /** An answer that set off before a change made here would undo it, so it is asked for again. */
  async function fetchList() {
    const asOf = revision;
    const { trips } = await api.get('/trips');
    return asOf === revision ? trips : fetchList();
  }

  async function refresh() {
    const list = saved;
    try {
      await outbox.flush();
      await live.recheck();
      const trips = await fetchList();
      if (list !== saved) return;
      setList(
        trips.map((trip) => driven(trip.id) ?? trip),
        { loaded: true, error: null },
      );
    } catch (failure) {
      if (list === saved) store.setState({ loaded: true, error: failure.message });
    }
  }

  async function enter(path, body) {
    await Promise.all([garage.ensureSynced(body.vehicleId), outbox.flush()]);
    return remember(await api.post(path, body));
  }

  async function exit(id, action) {
    if (driven(id)) return live[action]();
    const call = exitCall(listed(id) ?? { id, members: [] }, account.store.getState().owner.id, action);
    forget(id);
    await outbox.add(call);
  }

  account.on('opened', async (owner) => {
    saved = savedList(device, owner);
    const list = await saved.read();
    if (list) store.setState({ loaded: true, list: list.filter(isOpen) });
  });
  account.on('closing', () => {
    saved = null;
    store.setState(EMPTY);
  });
  for (const hook of ['signedOut', 'deleted']) account.on(hook, (owner) => savedList(device, owner).erase());

  const unsubscribe = live.store.subscribe(({ phase, trip }, before) => {
    if (!trip || trip === before.trip) return;
    if (phase === 'over') forget(trip.id);
    else remember(trip);
  });

  return {
    store,
    refresh,
    create: async (values) => enter('/trips', checkForm(newTripForm, values)),
    preview: async (code) => api.post('/trips/preview', checkForm(previewForm, { code })),
    join: async (values) => enter('/trips/join', checkForm(joinForm, values)),
    get: (id) => outbox.flush().then(() => api.get(`/trips/${id}`)),
    saveItinerary: async (trip, stops) => remember(await live.saveItinerary(trip, stops)),
    leave: (id) => exit(id, 'leave'),
    end: (id) => exit(id, 'end'),
    dispose: unsubscribe,
  };
}
