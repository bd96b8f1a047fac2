import { useStore } from 'zustand';

import MapAnchor from './MapAnchor';

/** Carries its children along with a gliding car. Only this redraws on each frame, and they do not. */
export default function SpotAnchor({ scene, userId, ...anchor }) {
  const spot = useStore(scene.store, ({ spots }) => spots[userId]);
  return spot ? <MapAnchor point={spot} {...anchor} /> : null;
}
