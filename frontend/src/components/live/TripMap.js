import { withoutVias } from '@convoy/core/trip/stops';
import { useMemo } from 'react';

import { useCarOrder } from '../../hooks/live/useMember';
import useScene from '../../hooks/live/useScene';
import useShown from '../../hooks/live/useShown';
import useStopStandings from '../../hooks/live/useStopStandings';
import { convoy } from '../../services/convoy';
import { useMapColors } from '../../theme/map-colors';
import DriveMap from '../map/DriveMap';
import RouteLine from '../map/RouteLine';
import StopMarker from '../map/StopMarker';
import EdgePointer from './EdgePointer';
import OwnRoute from './OwnRoute';
import TrailAhead from './TrailAhead';
import TripCar from './TripCar';

const rowsOf = ({ rows }) => Object.values(rows);

export default function TripMap({ trip, frame, camera: { focus, free, find } }) {
  const colors = useMapColors();
  const line = useShown(convoy.live.store, (live) => live.line);
  // In a fixed order, so that an overtake does not take markers off the map and put them back.
  const userIds = [...useCarOrder()].sort();
  const places = useMemo(() => withoutVias(trip.stops), [trip.stops]);
  const standings = useStopStandings(trip);
  const scene = useScene(convoy.live.cars, rowsOf, line);
  return (
    <>
      <DriveMap scene={scene} frame={frame} focus={focus} places={places} onGrab={free}>
        {line ? <RouteLine scene={scene} line={line} /> : <TrailAhead />}
        <OwnRoute color={colors.ownRoute} />
        {standings.map(({ stop, standing }, index) => (
          <StopMarker
            key={stop.id}
            stop={stop}
            isDestination={index === standings.length - 1}
            reached={standing === 'reached'}
          />
        ))}
        {userIds.map((userId) => (
          <TripCar key={userId} scene={scene} userId={userId} found={userId === focus.userId} />
        ))}
      </DriveMap>
      {userIds.map((userId) => (
        <EdgePointer key={userId} scene={scene} userId={userId} onFind={find} />
      ))}
    </>
  );
}
