import { ApiFailure } from '../api/failure.js';
import { createCars } from './cars.js';
import { createTripDisk } from './disk.js';
import { createDriving } from './driving.js';
import { createEffects } from './effects.js';
import { createLeading } from './leading.js';
import { createLineFetcher } from './line-fetcher.js';
import { createLink } from './link.js';
import { createRunner } from './runner.js';
import { createSeat } from './seat.js';
import { createTripDrive } from './trip-drive.js';

/** Live Trip without its screen: builds its parts, and turns taps and what the phone does into events. */
export function createLive({
  device,
  api,
  settings,
  account,
  recorder,
  drives,
  talk,
  guide,
  outbox,
  onError,
}) {
  const perform = (effect) => effects[effect.type](effect);
  const { store, dispatch, stop } = createRunner({ clock: device.clock, perform, onError });
  const disk = createTripDisk(device);
  const seat = createSeat({ device, api, outbox, store, dispatch, whereAmI });
  const link = createLink({ device, api, settings, outbox, store, dispatch });
  const lines = createLineFetcher({ device, api, talk, store, dispatch });
  const cars = createCars({ device, account, disk, store, dispatch, onError });
  const driving = createDriving({ device, recorder, guide, cars, store, dispatch });
  const tripDrive = createTripDrive({ recorder, drives, disk, store, dispatch, onError });
  const leading = createLeading({ api, outbox, cars, disk, store, dispatch, whereAmI });
  const effects = createEffects(
    { device, store, talk, guide, outbox },
    { seat, link, lines, cars, driving, tripDrive, leading, disk },
  );
  let starting = null;

  async function whereAmI() {
    const fix = recorder.store.getState().fix ?? (await device.location.current());
    return fix && { lat: fix.lat, lon: fix.lon, headingDeg: fix.headingDeg ?? undefined };
  }

  async function tapStart(trip) {
    const { drive } = recorder.store.getState();
    await dispatch({ type: 'startTapped', trip, isOnSoloDrive: Boolean(drive && !drive.tripId) });
    const { startFailure } = store.getState();
    if (startFailure) throw startFailure instanceof Error ? startFailure : new ApiFailure(startFailure);
  }

  const start = (trip) => (starting ??= tapStart(trip).finally(() => (starting = null)));

  /** A way out that is tapped during a start waits for it, since the server may be about to give the seat. */
  function afterStart(type) {
    const send = () => dispatch({ type });
    return starting ? starting.then(send, send) : send();
  }

  const isSignedIn = ({ status }) => status === 'signedIn';

  account.on('opened', async (owner) => {
    disk.open(owner);
    const [saved, savedCars] = await Promise.all([disk.readTrip(), disk.readCars(), outbox.open(owner)]);
    await dispatch({
      type: 'accountOpened',
      userId: owner.id,
      signedIn: isSignedIn(account.store.getState()),
      saved,
      lastCall: outbox.lastCall(saved?.trip?.id),
      openDriveTripId: recorder.store.getState().drive?.tripId,
      lastRanAtMs: savedCars?.savedAt,
    });
  });
  account.on('closing', async () => {
    outbox.close();
    await afterStart('accountClosing');
    await dispatch({ type: 'accountClosed' });
  });
  account.on('signedOut', (owner) => disk.eraseFor(owner).then(() => outbox.holdsAnyFor(owner)));
  account.on('deleted', (owner) => Promise.all([disk.eraseFor(owner), outbox.erase(owner)]));

  dispatch({ type: 'appStateChanged', inFront: device.appState.isActive() });
  const unsubscribes = [
    account.store.subscribe((now, before) => {
      if (isSignedIn(now) !== isSignedIn(before))
        dispatch({ type: isSignedIn(now) ? 'signedIn' : 'signedOut' });
    }),
    outbox.store.subscribe(({ entries }) => dispatch({ type: 'outboxChanged', entries })),
    device.appState.onChange((inFront) => void dispatch({ type: 'appStateChanged', inFront })),
    device.network.onChange((online) => void dispatch({ type: online ? 'networkReturned' : 'networkLost' })),
  ];

  return {
    ...leading,
    store,
    cars: cars.store,
    start,
    takeOver: () => start(store.getState().trip),
    pause: () => afterStart('pauseTapped'),
    leave: () => afterStart('leaveTapped'),
    async end() {
      const { trip, userId } = store.getState();
      if (trip?.leaderId === userId) return afterStart('endTapped');
      throw new ApiFailure({ code: 'not_leader', message: 'Only the leader can end the trip.' });
    },
    recheck: () => dispatch({ type: 'recheckFellDue' }),
    sendOutbox: outbox.flush,
    signal: (kind) => dispatch({ type: 'signalTapped', kind }),
    guideToCar: (userId) => dispatch({ type: 'carChosen', userId }),
    skipStop: (stopId) => dispatch({ type: 'stopSkipped', stopId }),
    keepSharing: () => dispatch({ type: 'keepSharingTapped' }),
    dismissBanner: () => dispatch({ type: 'bannerDismissed' }),
    dismissOutcome: () => dispatch({ type: 'outcomeDismissed' }),
    /** Lets go of the device, and leaves the disk as it is. */
    dispose() {
      stop();
      unsubscribes.forEach((off) => off());
      link.close();
      driving.stop();
      seat.stopRechecks();
    },
  };
}
