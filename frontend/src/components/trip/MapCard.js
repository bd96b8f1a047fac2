import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import PlainMap from '../map/PlainMap';

const HEIGHT = 230;

export default function MapCard(props) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <PlainMap style={styles.map} {...props} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
  },
  map: { flex: 1 },
}));
