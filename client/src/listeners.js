export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Calls each listener at once, bar one that an earlier one removed, and resolves when all have finished. */
    tell: (news) => Promise.all([...listeners].map((listener) => listeners.has(listener) && listener(news))),
    clear: () => listeners.clear(),
  };
}
