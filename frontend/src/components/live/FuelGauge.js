import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';

export default function FuelGauge({ pct, low }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, low && styles.lowTrack]}>
      <View style={[styles.fill, low && styles.lowFill, { width: `${pct ?? 0}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: space.xxl - space.hair,
    height: space.xs + 1,
    marginTop: space.xs + 1,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.grip,
  },
  lowTrack: { backgroundColor: palette.onSolid },
  fill: { flex: 1, backgroundColor: palette.action },
  lowFill: { backgroundColor: palette.dangerSolid },
}));
