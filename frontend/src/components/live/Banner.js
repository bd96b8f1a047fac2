import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { radius, shadows, space, TOUCH_TARGET } from '../../theme/tokens';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import { TINTS } from '../base/tints';
import AppText from '../base/AppText';
import { EDGE } from './driving-frame';

const LOOKS = {
  danger: { ground: 'dangerSolid', tone: 'onSolid' },
  warning: TINTS.warning,
  good: TINTS.success,
  news: { ground: 'accent', tone: 'onAccent' },
  plain: { ground: 'card', tone: 'ink' },
};
const ACTION_WIDTH = { alone: 136, besideDismiss: 92 };

/** A message over the map, with one `action` of `{label, onPress}`, a way to dismiss it, or both. */
export default function Banner({ id, look, icon, text, action, onDismiss }) {
  const palette = usePalette();
  const { ground, tone } = LOOKS[look];
  const words = { tone, maxFontSizeMultiplier: 1.3 };
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" testID={`banner-${id}`} style={[styles.banner, { backgroundColor: palette[ground] }]}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="banner" numberOfLines={4} {...words} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          {...action}
          style={[
            styles.button,
            styles.action,
            onDismiss && styles.narrowAction,
            { backgroundColor: palette[tone] },
          ]}
        >
          <AppText variant="mark" centered {...words} tone={ground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable label="Dismiss" onPress={onDismiss} style={styles.button}>
          <Icon name="xmark" size={16} tone={tone} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: EDGE,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    ...shadows.floating,
  },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.xs + space.hair,
    paddingLeft: space.sm + space.hair,
    paddingRight: space.xs,
  },
  button: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  action: {
    maxWidth: ACTION_WIDTH.alone,
    margin: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.md - space.xs,
  },
  narrowAction: { maxWidth: ACTION_WIDTH.besideDismiss, marginRight: 0, paddingHorizontal: space.sm },
});
