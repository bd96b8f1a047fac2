/** A listener that throws is reported, and costs neither the others nor the recording a fix. */
export function createListeners(onError) {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell(value) {
      for (const listener of [...listeners]) {
        try {
          if (listeners.has(listener)) listener(value);
        } catch (error) {
          onError(error);
        }
      }
    },
  };
}
