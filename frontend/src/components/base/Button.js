import { ActivityIndicator } from 'react-native';

import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { CONTROL_HEIGHT, radius, space, TOUCH_TARGET } from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';
import AppText from './AppText';

const TONES = {
  primary: 'onAction',
  accent: 'onAccent',
  danger: 'onSolid',
  outline: 'ink',
  quiet: 'action',
  quietDanger: 'danger',
};

export default function Button({ label, icon, kind = 'primary', pending, disabled, style, ...rest }) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Touchable
      label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      {pending ? (
        <ActivityIndicator color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={16} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.action },
  accent: { backgroundColor: palette.accent },
  danger: { backgroundColor: palette.dangerSolid },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  quiet: { minHeight: TOUCH_TARGET },
  quietDanger: { minHeight: TOUCH_TARGET },
}));
