import { useCallback, useEffect, useState } from 'react';

/**
 * Calls `load` (a stable function) on mount, and again when it or `revision` changes.
 * The last `data` stays while the next loads. Fits TaskError as its `task`.
 */
export default function useLoaded(load, revision) {
  const [state, setState] = useState({ data: undefined, error: null, pending: true });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    load().then(
      (data) => wanted && setState({ data, error: null, pending: false }),
      (error) => wanted && setState(({ data }) => ({ data, error, pending: false })),
    );
    return () => {
      wanted = false;
    };
  }, [load, revision, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  return { ...state, retry };
}
