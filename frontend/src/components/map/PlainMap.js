import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import useMapInfo from '../../hooks/live/useMapInfo';
import useSize from '../../hooks/live/useSize';
import { useMapColors } from '../../theme/map-colors';
import { space } from '../../theme/tokens';
import MapCredit from './MapCredit';
import MapLine from './MapLine';
import MapPin, { PIN_REACH_PX } from './MapPin';
import MapSurface from './MapSurface';
import { cornersOf, shotFitting, shrink } from './viewport';

const CLOSEST_ZOOM = 15;
const TOWN_ZOOM = 13;
const EDGE_PX = 28;

function chooseView({ size, fit, center, info, pins }) {
  const inner = shrink({ x: 0, y: 0, ...size }, pins.length > 0 ? PIN_REACH_PX : EDGE_PX);
  if (fit?.length) return shotFitting(fit, inner, fit.length > 1 ? CLOSEST_ZOOM : TOWN_ZOOM);
  if (center) return shotFitting([center], inner, TOWN_ZOOM);
  return shotFitting(cornersOf(info?.bounds), size, TOWN_ZOOM);
}

/** A map with a line, pins and any other marks as `children`. It shows `fit`, or else `center`, or else the whole of the server's map. */
export default function PlainMap({ line, pins = [], fit, center, onLongPress, style, children }) {
  const colors = useMapColors();
  const info = useMapInfo();
  const [size, onLayout] = useSize();
  const surface = useRef(null);
  const view = size ? chooseView({ size, fit, center, info, pins }) : {};
  const { lat, lon, zoom } = view;

  useEffect(() => {
    surface.current?.show({ lat, lon, zoom, bearingDeg: 0 });
  }, [lat, lon, zoom]);

  return (
    <View testID="map" onLayout={onLayout} style={[styles.frame, { backgroundColor: colors.ground }, style]}>
      {size && (
        <MapSurface ref={surface} size={size} initialView={view} onLongPress={onLongPress}>
          {line?.length > 1 && <MapLine points={line} color={colors.route} width={5} level={1} />}
          {pins.map(({ id, ...pin }) => (
            <MapPin key={id} {...pin} />
          ))}
          {children}
        </MapSurface>
      )}
      <MapCredit style={styles.credit} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  credit: { position: 'absolute', right: space.lg, bottom: space.xs },
});
