import { createSerialQueue } from '../serial-queue.js';

/** One JSON value in the phone's preferences. Writes land in the order they were made. */
export function savedValue(prefs, key) {
  const enqueue = createSerialQueue();

  return {
    async read() {
      const text = await enqueue(() => prefs.get(key));
      try {
        return JSON.parse(text);
      } catch {
        // A half-written cache must not keep the app from starting.
        return null;
      }
    },
    write: (value) => enqueue(() => prefs.set(key, JSON.stringify(value))),
    erase: () => enqueue(() => prefs.remove(key)),
  };
}
