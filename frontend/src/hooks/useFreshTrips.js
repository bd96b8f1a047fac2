import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { device } from '../device/device';
import { convoy } from '../services/convoy';

// The store keeps the last list, which is the thing to show when this fails.
const refresh = () => device.appState.isActive() && convoy.trips.refresh().catch(() => {});

/** The user's trips, asked for again every `everyMs` while the screen is in front. */
export default function useFreshTrips(everyMs) {
  useFocusEffect(
    useCallback(() => {
      refresh();
      const timer = setInterval(refresh, everyMs);
      return () => clearInterval(timer);
    }, [everyMs]),
  );
  return useStore(convoy.trips.store, ({ list }) => list);
}
