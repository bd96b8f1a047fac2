import { createTurns } from './turns.js';

/** One JSON value in the phone's preferences. Writes land in the order they were made. */
export function savedValue(prefs, key) {
  const inTurn = createTurns();

  return {
    async read() {
      const text = await inTurn(() => prefs.get(key));
      try {
        return JSON.parse(text);
      } catch {
        // A half-written cache must not keep the app from starting.
        return null;
      }
    },
    write: (value) => inTurn(() => prefs.set(key, JSON.stringify(value))),
    erase: () => inTurn(() => prefs.remove(key)),
  };
}
