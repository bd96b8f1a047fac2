import { useShallow } from 'zustand/react/shallow';

import { convoy } from '../../services/convoy';
import useShown from './useShown';

/** The `kind` of signal that I last chose, or null, and its `delivery`: 'sent', 'sending', or 'unsent' with no connection. */
export default function useMySignal() {
  return useShown(
    convoy.live.store,
    useShallow(({ signals, unsentSignal, userId, connection }) =>
      unsentSignal
        ? { kind: unsentSignal.kind, delivery: connection === 'online' ? 'sending' : 'unsent' }
        : { kind: signals[userId] ?? null, delivery: 'sent' },
    ),
  );
}
