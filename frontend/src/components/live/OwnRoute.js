import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import MapLine from '../map/MapLine';

/** The route that guides this car alone: back to the convoy's next stop, or to a solo destination. */
export default function OwnRoute({ color }) {
  const points = useShown(convoy.guide.store, ({ ownLine }) => ownLine);
  return points ? <MapLine points={points} color={color} width={6.5} level={3} /> : null;
}
