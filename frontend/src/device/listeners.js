export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Resolves once every listener has finished. */
    tell: (news) => Promise.all([...listeners].map((listener) => listener(news))),
  };
}
