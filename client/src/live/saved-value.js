/** One JSON value in the phone's preferences. Writes land in the order they were made. */
export function savedValue(prefs, key) {
  let lastWrite = Promise.resolve();

  function inTurn(write) {
    const done = lastWrite.then(write);
    lastWrite = done.catch(() => {});
    return done;
  }

  return {
    async read() {
      await lastWrite;
      const text = await prefs.get(key);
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
