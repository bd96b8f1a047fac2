import { View } from 'react-native';

import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import AppText from './AppText';

const SIZE = 26;

const initialOf = (name) => [...(name ?? '?')][0].toUpperCase();

/** Stacked initials, one for each of `names`, with a count for those past `max`. */
export default function Avatars({ names, max = 5, ground = 'successSolid' }) {
  const styles = useStyles();
  const backgroundColor = usePalette()[ground];
  const shown = names.length > max ? max - 1 : max;
  const marks = names.slice(0, shown).map(initialOf);
  if (names.length > shown) marks.push(`+${names.length - shown}`);
  return (
    <View accessible role="img" aria-label={names.join(', ')} style={styles.stack}>
      {marks.map((mark, index) => (
        <View key={index} style={[styles.avatar, index > 0 && styles.tucked, { backgroundColor }]}>
          <AppText variant="tag" tone="onSolid" maxFontSizeMultiplier={1}>
            {mark}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { flexDirection: 'row' },
  avatar: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: palette.card,
  },
  tucked: { marginLeft: -space.xs - 1 },
}));
