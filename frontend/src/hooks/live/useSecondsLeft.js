import { useCallback, useSyncExternalStore } from 'react';

import { device } from '../../device/device';

const CHECK_MS = 250;

export default function useSecondsLeft(endsAt) {
  const subscribe = useCallback(
    (listener) => {
      const timer = endsAt == null ? undefined : setInterval(listener, CHECK_MS);
      return () => clearInterval(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () =>
    endsAt == null ? null : Math.max(0, Math.ceil((endsAt - device.clock.now()) / 1000)),
  );
}
