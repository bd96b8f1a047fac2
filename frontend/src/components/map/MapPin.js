import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import AppText from '../base/AppText';
import MapAnchor from './MapAnchor';

const DOT = 18;
const BOX = { x: -90, y: -48, width: 180, height: 48 + DOT / 2 };
/** How far a `brief` label reaches to each side, and so how far from its edge a map keeps its pins. */
export const PIN_REACH_PX = 52;

/** A dot on a place, with its label above. */
export default function MapPin({ lat, lon, label, brief }) {
  const styles = useStyles();
  return (
    <MapAnchor point={{ lat, lon }} box={BOX} level={1}>
      <View testID="map-pin" style={styles.pin}>
        {Boolean(label) && (
          <View style={[styles.label, brief && styles.brief]}>
            <AppText variant="tag" tone="onAction" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </View>
        )}
        <View style={styles.dot} />
      </View>
    </MapAnchor>
  );
}

const useStyles = themedStyles((palette) => ({
  pin: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  label: {
    maxWidth: BOX.width,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.action,
  },
  brief: { maxWidth: 2 * PIN_REACH_PX, paddingHorizontal: space.sm },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: palette.header,
    backgroundColor: palette.accent,
  },
}));
