import { useCarOrder } from '../../hooks/live/useMember';
import useScene from '../../hooks/live/useScene';
import useShown from '../../hooks/live/useShown';
import useStopStandings from '../../hooks/live/useStopStandings';
import { convoy } from '../../services/convoy';
import { useMapColors } from '../../theme/map-colors';
import DriveMap from '../map/DriveMap';
import RouteLine from '../map/RouteLine';
import StopMarker from '../map/StopMarker';
import OwnRoute from './OwnRoute';
import TripCar from './TripCar';

const rowsOf = ({ rows }) => Object.values(rows);

export default function TripMap({ trip, frame, camera: { focus, free } }) {
  const colors = useMapColors();
  const line = useShown(convoy.live.store, (live) => live.line);
  const order = useCarOrder();
  const standings = useStopStandings(trip);
  const scene = useScene(convoy.live.cars, rowsOf, line);
  return (
    <DriveMap scene={scene} frame={frame} focus={focus} places={trip.stops} onGrab={free}>
      {line && <RouteLine scene={scene} line={line} />}
      <OwnRoute color={colors.ownRoute} />
      {standings.map(({ stop, standing }, index) => (
        <StopMarker
          key={stop.id}
          stop={stop}
          isDestination={index === standings.length - 1}
          reached={standing === 'reached'}
        />
      ))}
      {/* In a fixed order, so that an overtake does not take markers off the map and put them back. */}
      {[...order].sort().map((userId) => (
        <TripCar key={userId} scene={scene} userId={userId} found={userId === focus.userId} />
      ))}
    </DriveMap>
  );
}
