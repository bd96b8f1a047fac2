import { StyleSheet } from 'react-native';

import useMySignal from '../../hooks/live/useMySignal';
import { usePalette } from '../../theme/ThemeContext';
import { CONTROL_HEIGHT, radius, space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import { MARK_LOOKS } from '../map/mark-looks';
import { SIGNAL_MARKS } from './car-marks';

const WIDTH = 62;
const DELIVERIES = { sent: 'Sent', sending: 'Sending', unsent: 'Not sent' };
const QUIET = { ground: 'well', tone: 'ink' };

/** Opens the signals, and shows mine and whether it has gone out. */
export default function SignalButton({ onPress }) {
  const palette = usePalette();
  const { kind, delivery } = useMySignal();
  const mark = SIGNAL_MARKS[kind];
  const isSent = delivery === 'sent';
  const isIdle = isSent && !mark;
  const { ground, tone } = mark && isSent ? MARK_LOOKS[mark.status] : QUIET;
  return (
    <Touchable
      label={isIdle ? 'Signal' : `Signal: ${mark?.label ?? 'All clear'}, ${DELIVERIES[delivery]}`}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: palette[ground], borderColor: palette[isIdle ? 'line' : tone] },
        !isSent && styles.unsent,
      ]}
    >
      <Icon name={mark?.icon ?? 'hand'} tone={tone} />
      <AppText variant="smallMark" tone={tone} numberOfLines={1} allowFontScaling={false}>
        {isIdle ? 'Signal' : DELIVERIES[delivery]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: WIDTH,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  unsent: { borderStyle: 'dashed' },
});
