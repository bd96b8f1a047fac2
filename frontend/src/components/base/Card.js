import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { corner, lift, space } from '../../theme/tokens';
import Tap from './Tap';

export default function Card({ style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Tap : View;
  return <Surface style={[styles.card, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    ...lift.card,
  },
}));
