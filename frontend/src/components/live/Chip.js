import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { corner, space, TOUCH_TARGET } from '../../theme/tokens';
import Faces from '../base/Faces';
import Icon from '../base/Icon';
import Tap from '../base/Tap';
import Txt from '../base/Txt';

const TONES = { plain: ['ink', 'inkSoft'], next: ['onAccent', 'onAccent'], action: ['onAction', 'onAction'] };
const LONGEST_NAME = 104;

/** A pill over the map: a `title` with a small `note` above it, and the initials of `names`. */
export default function Chip({ kind = 'plain', icon, title, note, names = [], wide, style, ...tap }) {
  const styles = useStyles();
  const [tone, softTone] = TONES[kind];
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };
  return (
    <Tap style={[styles.chip, styles[kind], style]} {...tap}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <View style={wide ? styles.wide : styles.narrow}>
        {Boolean(note) && (
          <Txt variant="smallMark" tone={softTone} {...line}>
            {note}
          </Txt>
        )}
        <Txt variant={note ? 'strong' : 'mark'} tone={tone} {...line} style={styles.title}>
          {title}
        </Txt>
      </View>
      {names.length > 0 && <Faces names={names} max={3} />}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.grip,
  },
  plain: { backgroundColor: palette.card },
  next: { backgroundColor: palette.accent, borderColor: palette.accent },
  action: { backgroundColor: palette.action },
  narrow: { flexShrink: 1, maxWidth: LONGEST_NAME },
  wide: { flexShrink: 1 },
  title: { lineHeight: 19 },
}));
