export function createHooks() {
  const listeners = { opened: [], signedIn: [], refused: [], closing: [], deleted: [] };

  return {
    on(name, listener) {
      // Parts register in the order they depend on each other, so they are taken down in the other.
      listeners[name] = name === 'closing' ? [listener, ...listeners[name]] : [...listeners[name], listener];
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
