import { findMember, updateMember } from '@convoy/core/trip/members';
import { ApiFailure } from '../api/failure.js';
import { openCache } from './cache.js';
import { driveToShow, FAREWELLS } from './farewell.js';
import { startRide } from './ride.js';
import { tearDown, tearDownSharing } from './teardown.js';
import { forSummary, withServerState } from './trip-copy.js';

export const IDLE = {
  phase: 'idle',
  trip: null,
  line: null,
  connection: 'offline',
  banner: null,
  skippedStopIds: [],
  canRerouteAll: false,
  pauseAt: null,
  countedDownStopId: null,
  outcome: null,
};

const MOMENTS_AGO_MS = 60_000;

/** One account's part in a trip, from phase to phase: idle, starting, live, paused and over. */
export function openSession(given, owner) {
  const { device, api, store, recorder, talk, outbox, banners, held, onError } = given;
  const cache = openCache({ device, owner });
  const parts = { ...given, cache, exit, recheck, pauseUnasked };
  let ride = null;
  let leaving = Promise.resolve();
  let stopMirroring = () => {};

  const me = (trip) => findMember(trip, owner.id);
  const withPaused = (trip, paused) => updateMember(trip, owner.id, { paused });

  async function leave({ reason, tell, at }, trip, ended) {
    const earlier = leaving;
    const pausing = reason === 'paused';
    const summary = forSummary(trip, { userId: owner.id, reason, at });
    const stopped = { connection: 'offline', canRerouteAll: false, pauseAt: null };
    const finished = await tearDown(
      { ...parts, ride: ended, tripId: trip.id, keepsOwnPlace: pausing },
      {
        phase: () =>
          held.hold(pausing ? withPaused(trip, true) : summary, {
            ...stopped,
            phase: pausing ? 'paused' : 'over',
          }),
        banners: banners.clear,
        server: () => tell && outbox.add(trip.id, tell, { joinedAt: me(trip).joinedAt }, Date.parse(at)),
      },
    );
    if (pausing) return;
    await earlier;
    const drive = await driveToShow(parts, trip, finished);
    store.setState({ outcome: { tripId: trip.id, trip: summary, reason, ...drive } });
    if (!tell && !device.appState.isActive()) held.notify(FAREWELLS[reason](trip));
  }

  /** `reason` is paused, ended, left or removed. `tell` is the call that the server has yet to get. */
  function exit({ reason, tell = null, at = new Date(device.clock.now()).toISOString() }) {
    const { phase, trip } = store.getState();
    if (phase === 'live' || (phase === 'paused' && reason !== 'paused')) {
      const ended = ride;
      ride = null;
      leaving = Promise.all([leaving, leave({ reason, tell, at }, trip, ended).catch(onError)]);
    }
    return leaving;
  }

  /**
   * The owner may have moved to another phone, which this one must not pause. So a replaced phone tells nobody,
   * and one that was off dates its pause to `lastRanAt`, which the server voids if a start came after it.
   */
  function pauseUnasked(lastRanAt = device.clock.now()) {
    const tell = store.getState().connection === 'replaced' ? null : 'pause';
    return exit({ reason: 'paused', tell, at: new Date(lastRanAt).toISOString() });
  }

  /** Asks the server about a trip whose room the phone is not in. */
  async function recheck() {
    const { trip } = store.getState();
    const isStillOut = () => store.getState().trip === trip && store.getState().connection !== 'online';
    try {
      await outbox.flush();
      const fresh = await api.get(`/trips/${trip.id}`);
      if (!isStillOut()) return;
      held.change(trip.id, (current) => withServerState(current, fresh, owner.id));
      if (fresh.status === 'ended') await exit({ reason: 'ended', at: fresh.endedAt });
      else if (me(fresh).paused) await exit({ reason: 'paused' });
    } catch (failure) {
      if (failure.code === 'not_found' && isStillOut()) await exit({ reason: 'removed' });
    }
  }

  const record = (trip) =>
    recorder.start({ vehicleId: me(trip).vehicleId, tripId: trip.id, title: trip.name });

  function beginRide(trip, savedCars, { replaced = false } = {}) {
    held.hold(withPaused(trip, false), { phase: 'live', connection: replaced ? 'replaced' : 'connecting' });
    ride = startRide(parts, savedCars);
    if (ride.pausedItself(savedCars?.savedAt)) return;
    if (replaced) talk.offline();
    else ride.share();
  }

  /** Starts recording in a trip that the server counts us active in, or will once the outbox is sent. */
  async function goLive(trip, { resumed }) {
    const savedCars = resumed ? await cache.cars.read() : null;
    try {
      await record(trip);
    } catch (error) {
      held.hold(withPaused(trip, true), { phase: 'paused' });
      if (!resumed) await outbox.add(trip.id, 'pause', { joinedAt: me(trip).joinedAt });
      throw error;
    }
    if (resumed) outbox.add(trip.id, 'start').catch(onError);
    beginRide(trip, savedCars);
  }

  async function restore() {
    const [saved, savedCars] = await Promise.all([cache.session.read(), cache.cars.read()]);
    const { trip, replaced, ...rest } = saved ?? {};
    // The app may have been killed halfway through a teardown, which is then finished here.
    const isOver = trip && (rest.phase === 'over' || outbox.holdsExit(trip.id));
    if (trip && (!isOver || rest.outcome)) held.hold(trip, rest);
    else await cache.erase();
    stopMirroring = cache.mirror(store, onError);

    const openTripId = recorder.store.getState().drive?.tripId;
    if (store.getState().phase !== 'live') {
      if (openTripId) await tearDown({ ...parts, ride: null, tripId: openTripId });
      return;
    }
    // The recorder closes a drive that was cut off long ago, and sharing must not then start again unasked.
    const isUnderWay = openTripId || device.clock.now() - savedCars?.savedAt < MOMENTS_AGO_MS;
    if (replaced) store.setState({ connection: 'replaced' });
    const pause = () => pauseUnasked(savedCars?.savedAt);
    if (!isUnderWay || outbox.lastMove(trip.id) === 'pause') return pause();
    await record(trip).then(() => beginRide(trip, savedCars, { replaced }), pause);
  }

  function refuseIfBusy(trip) {
    const { phase, trip: current } = store.getState();
    if ((phase === 'live' || phase === 'paused') && current.id !== trip.id) {
      throw new ApiFailure({ code: 'already_active', message: `Leave ${current.name} first.` });
    }
    if (phase !== 'live' && recorder.store.getState().drive) {
      throw new ApiFailure({ code: 'already_driving', message: 'Stop your solo drive first.' });
    }
  }

  return {
    exit,
    recheck,
    restore,
    cars: () => ride?.cars,
    savedCars: cache.cars.read,
    share: () => ride?.share(),
    /** `activate(trip)` makes us active on the server, and gives the trip as it then is. */
    async start(trip, activate) {
      await leaving;
      refuseIfBusy(trip);
      const { phase, trip: current } = store.getState();
      if (phase === 'live') return;
      if (phase === 'paused') {
        store.setState({ phase: 'starting' });
        return goLive(current, { resumed: true });
      }
      store.setState({ ...IDLE, phase: 'starting' });
      const started = await activate(trip).catch((failure) => {
        store.setState(IDLE);
        throw failure;
      });
      return goLive(started, { resumed: false });
    },
    async stopSharing() {
      if (!ride) return;
      store.setState({ connection: 'offline', canRerouteAll: false });
      await tearDownSharing({ ...parts, ride, keepsOwnPlace: true });
    },
    /** Lets go of the store and the device, and leaves the disk as it is. */
    close() {
      stopMirroring();
      ride?.halt();
      ride?.leaveRoom();
      ride = null;
    },
  };
}
