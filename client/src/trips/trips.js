import { inviteCode } from '@convoy/core/schemas/trip';
import { findMember } from '@convoy/core/trip/members';
import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../api/failure.js';
import { isExit } from '../live/outbox.js';
import { savedValue } from '../live/saved-value.js';

const EMPTY = { loaded: false, list: [], error: null };

const savedList = (device, owner) => savedValue(device.prefs, `trips.${owner.key}`);

function readCode(typed) {
  const { data, error } = inviteCode.safeParse(typed);
  if (!error) return data;
  const { message } = error.issues[0];
  throw new ApiFailure({ code: 'invalid_code', message, fields: { code: message } });
}

/** My drafts and running trips, and the calls about them that need no drive under way. */
export function createTrips({ device, api, account, garage, live, outbox, onError }) {
  const store = createStore(() => EMPTY);
  let saved = null;
  let revision = 0;

  const listed = (id) => store.getState().list.find((trip) => trip.id === id);
  const isOpen = (trip) => trip.status !== 'ended' && !outbox.holds(trip.id, isExit);

  function setList(trips, more) {
    revision++;
    // Routes are large, and only Live Trip's own cache needs one.
    const list = trips.filter(isOpen).map((trip) => ({ ...trip, route: null }));
    store.setState({ list, ...more });
    saved?.write(list).catch(onError);
  }

  function remember(trip) {
    const { list } = store.getState();
    setList(listed(trip.id) ? list.map((other) => (other.id === trip.id ? trip : other)) : [trip, ...list]);
    return trip;
  }

  const forget = (id) => setList(store.getState().list.filter((trip) => trip.id !== id));

  /** The trip that this phone is driving or has paused, which it knows better than any answer does. */
  function driven(id) {
    const { phase, trip } = live.store.getState();
    return (phase === 'live' || phase === 'paused') && trip.id === id ? trip : null;
  }

  async function refresh() {
    const [list, asOf] = [saved, revision];
    try {
      await outbox.flush();
      const [{ trips }] = await Promise.all([api.get('/trips'), live.recheck()]);
      if (list !== saved) return;
      // An answer that set off before a change made here would undo it.
      const current = asOf === revision ? trips : store.getState().list;
      setList(
        current.map((trip) => driven(trip.id) ?? trip),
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
    const me = listed(id) && findMember(listed(id), account.store.getState().owner.id);
    forget(id);
    await outbox.add(id, action, { joinedAt: me?.joinedAt });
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
  account.on('deleted', (owner) => savedList(device, owner).erase());

  const unsubscribe = live.store.subscribe(({ phase, trip }, before) => {
    if (!trip || trip === before.trip) return;
    if (phase === 'over') forget(trip.id);
    else remember(trip);
  });

  return {
    store,
    refresh,
    create: ({ name, vehicleId, stops }) =>
      enter('/trips', { name, vehicleId, stops: stops.map(({ label, lat, lon }) => ({ label, lat, lon })) }),
    preview: async (code) => api.post('/trips/preview', { code: readCode(code) }),
    join: async ({ code, vehicleId }) => enter('/trips/join', { code: readCode(code), vehicleId }),
    get: (id) => api.get(`/trips/${id}`),
    saveItinerary: async (trip, stops) => remember(await live.saveItinerary(trip, stops)),
    leave: (id) => exit(id, 'leave'),
    end: (id) => exit(id, 'end'),
    dispose: unsubscribe,
  };
}
