import { useMemo, useState } from 'react';

/** What the camera looks at. `home`, 'convoy' or 'me', is where it returns after a drag or after finding a car. */
export default function useFocus(firstHome) {
  const [{ focus, home }, setState] = useState({ focus: { kind: firstHome }, home: firstHome });
  const actions = useMemo(() => {
    const stray = (next) => setState((state) => ({ ...state, focus: next }));
    return {
      settle: (kind) => setState({ focus: { kind }, home: kind }),
      find: (userId) => stray({ kind: 'car', userId }),
      free: () =>
        setState((state) => (state.focus.kind === 'free' ? state : { ...state, focus: { kind: 'free' } })),
    };
  }, []);
  return { focus, home, ...actions };
}
