import { createListeners } from '@convoy/client/listeners';

/**
 * A GPS receiver fed by hand. `state` is the system's side of it, which outlives the app:
 * `{access, running, lastFix}`.
 */
export function createFedLocation(state, clock) {
  const listeners = createListeners();
  let alive = true;
  const toRawFix = (fix) => ({ ts: clock.now(), speedKmh: null, headingDeg: null, accuracyM: 5, ...fix });

  return {
    access: async () => state.access,
    async request() {
      if (state.access === 'undetermined') state.access = 'granted';
      return state.access;
    },
    async start() {
      if (state.access !== 'granted') throw new Error('Not authorized to use location services');
      if (alive) state.running = true;
    },
    async stop() {
      if (alive) state.running = false;
    },
    current: async () => (state.access === 'granted' ? state.lastFix : null),
    onFixes: listeners.add,

    isRunning: () => state.running,
    setAccess(access) {
      state.access = access;
    },
    /** Moves the phone. The app hears of it only while its location task runs, unless `force` is set. */
    async feed(fixOrFixes, { force = false } = {}) {
      const fixes = [fixOrFixes].flat().map(toRawFix);
      state.lastFix = fixes.at(-1) ?? state.lastFix;
      if (force || (state.running && state.access === 'granted')) await listeners.tell(fixes);
    },
    kill() {
      alive = false;
      listeners.clear();
    },
  };
}
