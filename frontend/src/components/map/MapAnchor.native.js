import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { middleOf } from './viewport';

/** Pins its children to `point`. `box` is the area they fill, in pixels from that point. */
export default function MapAnchor({ point, box, level, children }) {
  return (
    <Marker
      coordinate={{ latitude: point.lat, longitude: point.lon }}
      // Google's map reads `anchor`, and Apple's reads `centerOffset`.
      anchor={{ x: -box.x / box.width, y: -box.y / box.height }}
      centerOffset={middleOf(box)}
      zIndex={level}
      tappable={false}
    >
      <View collapsable={false} style={{ width: box.width, height: box.height }}>
        {children}
      </View>
    </Marker>
  );
}
