/**
 * What the other parts do as an account comes and goes. Each listener gets the owner, `{id, key}`.
 *
 * - `opened`: read the owner's data from the phone. The session may have ended.
 * - `signedIn`, `refused`: the server can now be called, or no longer can.
 * - `closing`: stop, and let go of the data.
 * - `signedOut`: erase what the server has too. Resolve to true if anything stays.
 * - `deleted`: erase everything. The owner may be one whose data is not open.
 */
export function createHooks() {
  const listeners = { opened: [], signedIn: [], refused: [], closing: [], signedOut: [], deleted: [] };

  return {
    on(name, listener) {
      // Parts register in the order they depend on each other, so they are taken down in the other.
      listeners[name] = name === 'closing' ? [listener, ...listeners[name]] : [...listeners[name], listener];
      return () => void (listeners[name] = listeners[name].filter((other) => other !== listener));
    },

    /** Awaits each listener in turn, and gives `{value}` or `{error}` for each: a failure must not stop the rest. */
    async run(name, owner) {
      const outcomes = [];
      for (const listener of listeners[name]) {
        try {
          outcomes.push({ value: await listener(owner) });
        } catch (error) {
          outcomes.push({ error });
        }
      }
      return outcomes;
    },
  };
}

export function throwFirstError(outcomes) {
  const failed = outcomes.find(({ error }) => error);
  if (failed) throw failed.error;
}
