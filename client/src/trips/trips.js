import { exitCall } from '@convoy/core/live/exits';
import { joinForm, previewForm, renameForm } from '@convoy/core/schemas/trip';
import { createStore } from 'zustand/vanilla';
import { checkForm } from '../api/failure.js';
import { savedValue } from '../storage/saved-value.js';
import { createPlanning } from './planning.js';
import { createTripSetup } from './trip-setup.js';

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

  const prepare = (vehicleId) => Promise.all([garage.ensureSynced(vehicleId), outbox.flush()]);

  function beginSetup() {
    const list = saved;
    return createTripSetup({ device, api, outbox, prepare, remember, isSameAccount: () => saved === list });
  }

  async function join(values) {
    const body = checkForm(joinForm, values);
    await prepare(body.vehicleId);
    return remember(await api.post('/trips/join', body));
  }

  /** A paused trip's own copy has no socket to hear of the change. */
  async function change(call) {
    const trip = remember(await call);
    await live.recheck();
    return trip;
  }

  async function chooseVehicle(id, vehicleId) {
    await prepare(vehicleId);
    return change(api.put(`/trips/${id}/vehicle`, { vehicleId }));
  }

  /** The trip with this invite code, if the user is in it already. */
  async function ownWithCode(code) {
    await refresh();
    return store.getState().list.find(({ inviteCode }) => inviteCode === code);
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
    ...createPlanning({ api }),
    beginSetup,
    create: (values) => beginSetup().save(values),
    preview: async (code) => api.post('/trips/preview', checkForm(previewForm, { code })),
    ownWithCode,
    join,
    get: (id) => outbox.flush().then(() => api.get(`/trips/${id}`)),
    saveItinerary: async (trip, stops, avoid) => remember(await live.saveItinerary(trip, stops, avoid)),
    rename: async (id, values) => change(api.patch(`/trips/${id}`, checkForm(renameForm, values))),
    chooseVehicle,
    transferLeader: (id, userId) => change(api.post(`/trips/${id}/leader`, { userId })),
    removeMember: (id, userId) => change(api.post(`/trips/${id}/remove`, { userId })),
    leave: (id) => exit(id, 'leave'),
    end: (id) => exit(id, 'end'),
    dispose: unsubscribe,
  };
}
