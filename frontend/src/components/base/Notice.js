import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { corner, space, TOUCH_TARGET } from '../../theme/tokens';
import Icon from './Icon';
import Tap from './Tap';
import { TINTS } from './tints';
import Txt from './Txt';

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
      <Txt variant="meta" tone={tone} style={styles.text}>
        {text}
      </Txt>
      {action && (
        <Tap label={action.label} onPress={action.onPress} style={styles.action}>
          <Txt variant="strong" tone={tone}>
            {action.label}
          </Txt>
        </Tap>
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
    borderRadius: corner.md,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
