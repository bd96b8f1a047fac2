import { useCallback, useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;
const SLOW_AFTER_MS = 1500;

/**
 * Asks `ask(signal)`, a stable function, whenever it changes, and cancels the question before. While it is
 * `pending`, `data` is the earlier answer, until this one turns out `slow`. Fits TaskError as its `task`.
 */
export default function useAnswer(ask) {
  const [state, setState] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const asking = new AbortController();
    const slowTimer = setTimeout(() => setState({ slow: true }), SLOW_AFTER_MS);
    function settle(outcome) {
      clearTimeout(slowTimer);
      if (!asking.signal.aborted) setState({ ...outcome, ask, attempt });
    }
    const askTimer = setTimeout(
      () =>
        ask(asking.signal).then(
          (data) => settle({ data }),
          (error) => settle({ error }),
        ),
      TYPING_PAUSE_MS,
    );
    return () => {
      [slowTimer, askTimer].forEach(clearTimeout);
      asking.abort();
    };
  }, [ask, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const pending = state.ask !== ask || state.attempt !== attempt;
  return { data: state.data, error: pending ? null : state.error, pending, slow: Boolean(state.slow), retry };
}
