import { useMemo } from 'react';

import { device } from '../../device/device';
import { formatClock } from '../../services/dates';
import useShown from './useShown';

const MINUTE_MS = 60_000;

/** The time of day that the seconds which `etaOf` reads from `store` lead to, or null. It redraws when the minute changes. */
export default function useArrivalClock(store, etaOf) {
  const minute = useShown(store, (state) => {
    const etaS = etaOf(state);
    return etaS == null ? null : Math.round((device.clock.now() + etaS * 1000) / MINUTE_MS);
  });
  return useMemo(() => (minute === null ? null : formatClock(minute * MINUTE_MS)), [minute]);
}
