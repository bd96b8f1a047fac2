import { shallow } from 'zustand/vanilla/shallow';
import { savedValue } from '../storage/saved-value.js';

const lasting = ({ phase, trip, skippedStopIds, pauseAt, countedDownStopId, outcome, connection }) => ({
  phase,
  trip,
  skippedStopIds,
  pauseAt,
  countedDownStopId,
  outcome,
  replaced: connection === 'replaced',
});

/** One account's trip on disk. The cars are kept apart, since they change often and the route is large. */
export function openCache({ device, owner }) {
  const session = savedValue(device.prefs, `trip.${owner.key}`);
  const cars = savedValue(device.prefs, `trip-cars.${owner.key}`);
  const erase = () => Promise.all([session.erase(), cars.erase()]);

  return {
    session,
    cars,
    erase,
    /** Keeps the disk in step with the store, until the returned function is called. */
    mirror: (store, onError) =>
      store.subscribe((state, before) => {
        if (state.phase === 'starting' || shallow(lasting(state), lasting(before))) return;
        (state.phase === 'idle' ? erase() : session.write(lasting(state))).catch(onError);
      }),
  };
}
