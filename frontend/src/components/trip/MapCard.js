import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import PlainMap from '../map/PlainMap';

const HEIGHT = 230;

export default function MapCard({ height = HEIGHT, ...map }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }]}>
      <PlainMap style={styles.map} {...map} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
  },
  map: { flex: 1 },
}));
