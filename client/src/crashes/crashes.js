import { redact } from '@convoy/core/privacy/redact';
import { createStore } from 'zustand/vanilla';
import { savedValue } from '../storage/saved-value.js';

const MAX_ENTRIES = 20;

/** The latest errors, newest first. They stay on the phone, and hold no address, place or token. */
export function createCrashLog({ device }) {
  const saved = savedValue(device.prefs, 'crashes');
  const store = createStore(() => ({ entries: [] }));
  let loading;

  const load = () => (loading ??= saved.read().then((entries) => store.setState({ entries: entries ?? [] })));

  async function add(entry) {
    await load();
    const { entries } = store.getState();
    // An error in a loop must not push out the one that started it.
    const same = entries.find(({ message, stack }) => message === entry.message && stack === entry.stack);
    const others = entries.filter((other) => other !== same);
    store.setState({
      entries: [{ ...entry, count: (same?.count ?? 0) + 1 }, ...others].slice(0, MAX_ENTRIES),
    });
    await saved.write(store.getState().entries);
  }

  return {
    store,
    load,

    /** Never rejects, since its caller is the handler of last resort. */
    record: (error) =>
      add({
        at: device.clock.now(),
        message: redact(error?.message ?? error),
        stack: redact(error?.stack ?? ''),
      }).catch(() => {}),

    asText() {
      const describe = ({ at, count, message, stack }) =>
        `${new Date(at).toISOString()}${count > 1 ? ` (${count} times)` : ''}\n${message}\n${stack}`.trim();
      return [`Convoy crash log (${device.platform})`, ...store.getState().entries.map(describe)].join(
        '\n\n',
      );
    },

    async clear() {
      await load();
      store.setState({ entries: [] });
      await saved.erase();
    },
  };
}
