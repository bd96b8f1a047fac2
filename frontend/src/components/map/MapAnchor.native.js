import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { middleOf } from './viewport';

/** Pins its children to `point`. `box` is the area they fill, in pixels from that point. */
export default function MapAnchor({ point, box, level, children }) {
  const marker = useRef(null);
  // Google's map shows a picture of the children. Left to itself, it retakes that every 40 ms while the marker moves.
  useEffect(() => {
    if (Platform.OS === 'android') marker.current.redraw();
  }, [children]);
  return (
    <Marker
      // Apple's marker grows with its children but never shrinks, which would shift them off the point.
      key={Platform.OS === 'ios' ? `${box.width} ${box.height}` : undefined}
      ref={marker}
      coordinate={{ latitude: point.lat, longitude: point.lon }}
      // Google's map reads `anchor`, and Apple's reads `centerOffset`.
      anchor={{ x: -box.x / box.width, y: -box.y / box.height }}
      centerOffset={middleOf(box)}
      zIndex={level}
      tappable={false}
      tracksViewChanges={false}
    >
      <View collapsable={false} style={{ width: box.width, height: box.height }}>
        {children}
      </View>
    </Marker>
  );
}
