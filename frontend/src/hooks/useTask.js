import { useCallback, useRef, useState } from 'react';

/**
 * Runs one async job at a time: `run(() => convoy.live.end())`.
 * `error` is what the last job threw, and `retry` runs that job again.
 */
export default function useTask() {
  const [state, setState] = useState({ pending: false, error: null });
  const last = useRef({ job: null, running: false });

  const run = useCallback(async (job) => {
    if (last.current.running) return;
    last.current = { job, running: true };
    setState({ pending: true, error: null });
    try {
      await job();
      setState({ pending: false, error: null });
    } catch (error) {
      setState({ pending: false, error });
    } finally {
      last.current.running = false;
    }
  }, []);

  const retry = useCallback(() => run(last.current.job), [run]);
  const reset = useCallback(() => setState((current) => ({ ...current, error: null })), []);
  return { ...state, run, retry, reset };
}
