import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useInForeground } from '../../hooks/live/useShown';
import useMapInfo from '../../hooks/live/useMapInfo';
import MapSurface from './MapSurface';
import { cornersOf } from './viewport';

/**
 * The map of a drive, moved by `scene`. `frame` says which part of it no panel covers.
 * `places` are shown until a car has a position, or else the whole of the server's map.
 */
export default function DriveMap({ scene, frame, focus, places, onGrab, children }) {
  const surface = useRef(null);
  const firstView = useStore(scene.store, (state) => state.firstView);
  const onScreen = useIsFocused();
  const active = useInForeground() && onScreen;
  const still = useReducedMotion();
  const bounds = useMapInfo()?.bounds;
  const fallback = useMemo(() => (places.length > 0 ? places : cornersOf(bounds)), [places, bounds]);

  useEffect(() => {
    scene.direct({
      active,
      still,
      frame,
      focus,
      places,
      fallback,
      showView: (view) => surface.current?.show(view),
    });
    return () => scene.direct({ active: false, still, focus });
  }, [scene, active, still, frame, focus, places, fallback]);

  if (!firstView) return null;
  return (
    <MapSurface
      ref={surface}
      size={frame.size}
      covered={frame.covered}
      initialView={firstView}
      onGrab={onGrab}
      onUserView={scene.setUserView}
    >
      {children}
    </MapSurface>
  );
}
