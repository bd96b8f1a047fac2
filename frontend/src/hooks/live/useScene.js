import { useEffect, useState } from 'react';

import { createScene } from '../../components/map/scene';
import { watchShown } from './useShown';

/** A map scene that follows the rows that `rowsOf` finds in `store`, without redrawing the caller. */
export default function useScene(store, rowsOf, line = null) {
  const [scene] = useState(createScene);
  useEffect(() => {
    const update = () => scene.setCars(rowsOf(store.getState()), line);
    update();
    return watchShown(store, update);
  }, [scene, store, rowsOf, line]);
  return scene;
}
