import { useCallback, useSyncExternalStore } from 'react';

import { device } from '../../device/device';

const { appState } = device;

/** Like `store.subscribe`, but silent while the app is in the background, and called once on its return. */
export function watchShown(store, listener) {
  const whenShown = () => appState.isActive() && listener();
  const stops = [store.subscribe(whenShown), appState.onChange(whenShown)];
  return () => stops.forEach((stop) => stop());
}

/** Reads a store as `useStore` does, but never causes a redraw in the background. */
export default function useShown(store, selector) {
  const subscribe = useCallback((listener) => watchShown(store, listener), [store]);
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

const watchAppState = (listener) => appState.onChange(listener);

export const useInForeground = () => useSyncExternalStore(watchAppState, () => appState.isActive());
