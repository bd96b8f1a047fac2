import { useEffect, useState } from 'react';

import { convoy } from '../../services/convoy';

/** The server's description of its map, or null until it has answered. A map draws well enough without it. */
export default function useMapInfo() {
  const [info, setInfo] = useState(null);
  useEffect(() => {
    convoy.places.mapInfo().then(setInfo, () => {});
  }, []);
  return info;
}
