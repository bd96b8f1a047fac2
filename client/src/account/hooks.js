// Parts register in the order they depend on each other, so they are taken down in the other.
const LAST_FIRST = ['closing', 'deleting'];

export function createHooks() {
  const listeners = { opened: [], signedIn: [], refused: [], closing: [], deleting: [], deleted: [] };

  return {
    on(name, listener) {
      listeners[name] = LAST_FIRST.includes(name)
        ? [listener, ...listeners[name]]
        : [...listeners[name], listener];
      return () => void (listeners[name] = listeners[name].filter((other) => other !== listener));
    },

    /** Awaits each listener in turn, and gives their errors: one that fails must not stop the rest. */
    async run(name, owner) {
      const errors = [];
      for (const listener of listeners[name]) {
        try {
          await listener(owner);
        } catch (error) {
          errors.push(error);
        }
      }
      return errors;
    },
  };
}
