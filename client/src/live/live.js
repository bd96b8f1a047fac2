import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../api/failure.js';
import { createBanners } from './banners.js';
import { openCache } from './cache.js';
import { createCarsStore } from './cars-store.js';
import { createHeldTrip } from './held-trip.js';
import { createLeading } from './leading.js';
import { IDLE, openSession } from './session.js';

/** Live Trip without its screen. See docs/live-trip.md for how its parts fit. */
export function createLive(deps) {
  const { device, api, account, recorder, guide, outbox, onError } = deps;
  const store = createStore(() => IDLE);
  const carsStore = createCarsStore();
  const banners = createBanners({ device, store });
  let owner = null;
  let session = null;
  let starting = null;

  const myId = () => owner.id;
  const held = createHeldTrip({ device, store, myId, banners, guide, onError });
  const leading = createLeading({ api, store, held, outbox, myId, session: () => session, whereAmI });

  async function whereAmI() {
    const fix = recorder.store.getState().fix ?? (await device.location.current());
    return fix && { lat: fix.lat, lon: fix.lon, headingDeg: fix.headingDeg ?? undefined };
  }

  async function activate(given) {
    // An unsent Leave would count as being active in another trip.
    await outbox.flush();
    const trip = given.status === 'draft' ? await api.get(`/trips/${given.id}`) : given;
    if (trip.status !== 'draft') return api.post(`/trips/${trip.id}/start`, {});
    if (trip.leaderId !== myId()) {
      throw new ApiFailure({ code: 'not_started', message: 'The leader has not started this trip yet.' });
    }
    return api.post(`/trips/${trip.id}/start`, (await whereAmI()) ?? { noFix: true });
  }

  const afterStart = (action) => (starting ? starting.then(action, action) : action());
  const exit = (how) => afterStart(() => session?.exit(how));

  async function recheck() {
    const { phase, connection } = store.getState();
    const isOutOfRoom = phase === 'paused' || connection === 'replaced';
    if (isOutOfRoom && account.store.getState().status === 'signedIn') await session.recheck();
  }

  account.on('opened', async (opened) => {
    owner = opened;
    await outbox.open(owner);
    const reroute = leading.rerouteAll;
    session = openSession({ ...deps, store, carsStore, banners, held, myId, reroute }, owner);
    await session.restore();
  });
  account.on('refused', () => afterStart(() => session?.stopSharing()));
  account.on('deleted', (gone) =>
    Promise.all([openCache({ device, owner: gone }).erase(), outbox.erase(gone)]),
  );
  // Also on deletion. The server is told nothing, since the token is already gone.
  account.on('closing', async () => {
    outbox.close();
    await exit({ reason: 'paused' });
    session?.close();
    session = null;
    store.setState(IDLE);
  });

  function followAccount({ status }, before) {
    if (status !== 'signedIn' || before.status === 'signedIn') return;
    outbox.nudge();
    if (store.getState().connection !== 'replaced') session?.share();
    recheck();
  }

  const unsubscribes = [
    account.store.subscribe(followAccount),
    device.appState.onChange((active) => void (active && recheck())),
    device.network.onChange((online) => void (online && recheck())),
  ];

  return {
    ...leading,
    store,
    cars: carsStore.store,
    recheck,
    start(trip) {
      starting ??= session.start(trip, activate).finally(() => (starting = null));
      return starting;
    },
    pause: () => exit({ reason: 'paused', tell: 'pause' }),
    leave: () => exit({ reason: 'left', tell: 'leave' }),
    async end() {
      if (store.getState().trip?.leaderId === myId()) return exit({ reason: 'ended', tell: 'end' });
      throw new ApiFailure({ code: 'not_leader', message: 'Only the leader can end the trip.' });
    },
    skipStop(stopId) {
      const { skippedStopIds } = store.getState();
      if (!skippedStopIds.includes(stopId)) store.setState({ skippedStopIds: [...skippedStopIds, stopId] });
    },
    keepSharing: () => store.setState({ pauseAt: null }),
    takeOver: () => session.share(),
    dismissBanner: banners.dismiss,
    dismissOutcome() {
      if (store.getState().phase === 'over') store.setState(IDLE);
    },
    dispose() {
      unsubscribes.forEach((off) => off());
      session?.close();
    },
  };
}
