import { Fragment } from 'react';

import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import { useMapColors } from '../../theme/map-colors';
import MapLine from '../map/MapLine';
import { WIDTH } from '../map/RouteLine';

/** Where the cars ahead of me have driven. It has a gap wherever they went unheard. */
export default function TrailAhead() {
  const colors = useMapColors();
  const pieces = useShown(convoy.live.cars, ({ trail }) => trail);
  return pieces.map((points, index) => (
    <Fragment key={index}>
      <MapLine points={points} color={colors.routeEdge} width={WIDTH.edge} level={0} />
      <MapLine points={points} color={colors.route} width={WIDTH.route} level={2} />
    </Fragment>
  ));
}
