import { useMemo } from 'react';

import { useMapColors } from '../../theme/map-colors';
import MapLine from './MapLine';

/** The box in which the server's map ends. Zoomed far out, it is all that shows where that map is. */
export default function MapEdge({ bounds: { south, west, north, east } }) {
  const points = useMemo(
    () => [
      { lat: south, lon: west },
      { lat: north, lon: west },
      { lat: north, lon: east },
      { lat: south, lon: east },
      { lat: south, lon: west },
    ],
    [south, west, north, east],
  );
  return <MapLine points={points} color={useMapColors().name} width={2} level={0} />;
}
