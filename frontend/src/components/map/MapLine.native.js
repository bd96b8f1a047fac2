import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';

/** A line on the map. Higher levels, from 0 to 3, are drawn on top. */
export default function MapLine({ points, color, width, level }) {
  const coordinates = useMemo(
    () => points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
    [points],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={level}
    />
  );
}
