import { View } from 'react-native';

import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import { MARK_LOOKS } from './mark-looks';

/** Place, name and speed beside a car. Each is a text of its own, so a right-to-left name cannot reorder the figures. */
export default function CarLabel({ place, name, detail, mark, isMe, found, sizes, onWidth }) {
  const styles = useStyles();
  const palette = usePalette();
  const { nameWidth, tight, wordless } = sizes;
  const look = mark && MARK_LOOKS[mark.status];
  const tone = look?.tone ?? (isMe ? 'onAccent' : found ? 'onAction' : 'ink');
  const text = { variant: tight ? 'smallMark' : 'mark', tone, numberOfLines: 1, allowFontScaling: false };
  return (
    <View
      testID="car-label"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(Math.ceil(layout.width))}
      style={[
        styles.label,
        tight && styles.tight,
        found && styles.found,
        isMe && styles.mine,
        look && { backgroundColor: palette[look.ground], borderColor: palette[look.tone] },
      ]}
    >
      {place != null && (
        <AppText {...text} style={styles.figure}>
          {tight ? place : `${place} ·`}
        </AppText>
      )}
      <AppText {...text} style={[styles.name, { maxWidth: nameWidth }]}>
        {name}
      </AppText>
      <AppText {...text} style={styles.figure}>{`· ${detail}`}</AppText>
      {mark && <Icon name={mark.icon} size={tight ? 10 : 13} tone={tone} style={styles.icon} />}
      {mark && !wordless && (
        <AppText {...text} style={styles.figure}>
          {mark.label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  label: {
    flex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.hair,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.grip,
    backgroundColor: palette.card,
  },
  tight: { gap: space.hair + 1, paddingHorizontal: space.xs + 1 },
  figure: { flexShrink: 0 },
  name: { flexShrink: 1 },
  icon: { marginLeft: space.hair },
  found: { backgroundColor: palette.action, borderColor: palette.action },
  mine: { backgroundColor: palette.accent, borderColor: palette.onAccent },
}));
