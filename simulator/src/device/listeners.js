export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => Promise.all([...listeners].map((listener) => listener(value))),
    clear: () => listeners.clear(),
  };
}
