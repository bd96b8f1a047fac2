import { View } from 'react-native';

import { themedStyles } from '../../theme/ThemeContext';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import Avatars from '../base/Avatars';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import AppText from '../base/AppText';

const TONES = { plain: ['ink', 'inkSoft'], next: ['onAccent', 'onAccent'], action: ['onAction', 'onAction'] };
const LONGEST_NAME = 104;

/**
 * A pill over the map: a `title` with a small `note` above it, and the initials of `names`. The first of those two
 * lines holds a place's name, and is cut at `maxNameWidth`.
 */
export default function Chip({
  kind = 'plain',
  icon,
  title,
  note,
  names = [],
  maxNameWidth = LONGEST_NAME,
  style,
  ...tap
}) {
  const styles = useStyles();
  const [tone, softTone] = TONES[kind];
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };
  const name = { maxWidth: maxNameWidth };
  return (
    <Touchable style={[styles.chip, styles[kind], style]} {...tap}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <View style={styles.words}>
        {Boolean(note) && (
          <AppText variant="smallMark" tone={softTone} {...line} style={name}>
            {note}
          </AppText>
        )}
        <AppText
          variant={note ? 'strong' : 'mark'}
          tone={tone}
          {...line}
          style={[styles.title, !note && name]}
        >
          {title}
        </AppText>
      </View>
      {names.length > 0 && <Avatars names={names} max={3} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.grip,
  },
  plain: { backgroundColor: palette.card },
  next: { backgroundColor: palette.accent, borderColor: palette.accent },
  action: { backgroundColor: palette.action },
  words: { flexShrink: 1 },
  title: { lineHeight: 19 },
}));
