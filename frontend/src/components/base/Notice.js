import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';
import { TINTS } from './tints';
import AppText from './AppText';

const ICONS = {
  success: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
  neutral: 'circle-info',
};

/** An inline message, with an optional `action` of `{ label, onPress }`. */
export default function Notice({ text, status = 'neutral', icon = ICONS[status], action, style }) {
  const { ground, tone } = TINTS[status];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: usePalette()[ground] }, style]}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="meta" tone={tone} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" tone={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: space.md },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
