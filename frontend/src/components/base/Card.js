import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, shadows, space } from '../../theme/tokens';
import Touchable from './Touchable';

export default function Card({ style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    ...shadows.card,
  },
}));
