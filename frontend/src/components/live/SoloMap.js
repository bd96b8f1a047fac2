import { useMemo } from 'react';

import useScene from '../../hooks/live/useScene';
import { convoy } from '../../services/convoy';
import { useMapColors } from '../../theme/map-colors';
import CarMarker from '../map/CarMarker';
import DriveMap from '../map/DriveMap';
import StopMarker from '../map/StopMarker';
import OwnRoute from './OwnRoute';

const ME = 'me';

const rowsOf = ({ fix }) => (fix ? [{ ...fix, userId: ME, isMe: true }] : []);

export default function SoloMap({ destination, frame, camera: { focus, free } }) {
  const colors = useMapColors();
  const scene = useScene(convoy.recorder.store, rowsOf);
  const places = useMemo(() => (destination ? [destination] : []), [destination]);
  return (
    <DriveMap scene={scene} frame={frame} focus={focus} places={places} onGrab={free}>
      <OwnRoute color={colors.route} />
      {destination && <StopMarker stop={destination} isDestination />}
      <CarMarker scene={scene} userId={ME} name="You" isMe />
    </DriveMap>
  );
}
