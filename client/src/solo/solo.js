import { DEFAULT_ARRIVE_RADIUS_M } from '@convoy/core/trip/limits';
import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../api/failure.js';
import { startHeartbeat } from '../heartbeat.js';
import { savedValue } from '../storage/saved-value.js';

/** `{label, lat, lon, reached?, ownRoute?}`, so that a restart with no connection loses no guidance. */
const savedDestination = (device, owner) => savedValue(device.prefs, `solo-destination.${owner.key}`);

/** A private drive: the recorder and, once a destination is set, the guide. It has no socket to open. */
export function createSolo({ device, account, recorder, guide, onError }) {
  const store = createStore(() => ({ active: false, destination: null }));
  let saved = null;
  let stopHeartbeat = null;

  function guideTo(kept) {
    const { reached, ownRoute, ...destination } = kept ?? {};
    stopHeartbeat?.();
    store.setState({ destination: kept ? destination : null });
    guide.stop();
    if (!kept) return;
    const stop = { id: 'destination', arriveRadiusM: DEFAULT_ARRIVE_RADIUS_M, ...destination };
    guide.follow({ route: null, line: null, stops: [stop], doneStopIds: reached ? [stop.id] : [] }, ownRoute);
    stopHeartbeat = startHeartbeat({ clock: device.clock, recorder }, guide.tick);
    const { fix } = recorder.store.getState();
    if (fix) guide.onFix(fix, null);
  }

  async function setDestination(place) {
    const destination = place && { label: place.label, lat: place.lat, lon: place.lon };
    guideTo(destination);
    await (destination ? saved?.write(destination) : saved?.erase());
  }

  function saveProgress({ mode, ownLine }, before) {
    const { destination } = store.getState();
    const reached = mode === 'arrived';
    const isNews = reached ? before.mode !== 'arrived' : ownLine && ownLine !== before.ownLine;
    if (destination && isNews)
      saved.write({ ...destination, reached, ownRoute: reached ? null : guide.ownRoute() }).catch(onError);
  }

  function followRecorder({ drive }) {
    const active = drive !== null && !drive.tripId;
    if (active === store.getState().active) return;
    store.setState({ active });
    if (!active) setDestination(null).catch(onError);
  }

  const unsubscribes = [
    recorder.store.subscribe(followRecorder),
    guide.store.subscribe(saveProgress),
    () => stopHeartbeat?.(),
    recorder.onFix((fix) => {
      if (store.getState().destination) guide.onFix(fix, null);
    }),
  ];

  account.on('opened', async (owner) => {
    saved = savedDestination(device, owner);
    if (store.getState().active) guideTo(await saved.read());
    else await saved.erase();
  });
  account.on('deleted', (owner) => savedDestination(device, owner).erase());

  return {
    store,
    setDestination,
    async start({ vehicleId }) {
      const { drive } = recorder.store.getState();
      if (drive?.tripId) {
        throw new ApiFailure({ code: 'already_driving', message: 'Pause or leave your trip first.' });
      }
      if (!drive) await recorder.start({ vehicleId });
    },
    stop: () => recorder.finish({ save: false }),
    dispose: () => unsubscribes.forEach((off) => off()),
  };
}
