import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import useMySignal from '../../hooks/live/useMySignal';
import { convoy } from '../../services/convoy';
import { usePalette } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Button from '../base/Button';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import { MARK_LOOKS } from '../map/mark-looks';
import { SIGNAL_MARKS } from './car-marks';
import { GLANCE_HEIGHT } from './Glance';

/** It stands where the gaps are read, so it gives way to them by itself. */
const CLOSES_AFTER_MS = 20_000;

/** The four signals, and clearing mine. Each takes one tap. `onClose` must keep its identity. */
export default function SignalChooser({ onClose }) {
  const palette = usePalette();
  const mine = useMySignal().kind;
  useEffect(() => {
    const timer = setTimeout(onClose, CLOSES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [onClose]);

  function send(kind) {
    convoy.live.signal(kind);
    onClose();
  }

  return (
    <View testID="signal-chooser">
      <View style={[styles.row, styles.signals]}>
        {Object.entries(SIGNAL_MARKS).map(([kind, { label, icon, status }]) => {
          const { ground, tone } = MARK_LOOKS[status];
          return (
            <Touchable
              key={kind}
              label={label}
              onPress={() => send(kind)}
              style={[styles.signal, { backgroundColor: palette[ground], borderColor: palette.outline }]}
            >
              <Icon name={icon} size={26} tone={tone} />
              <AppText variant="mark" tone={tone} centered allowFontScaling={false} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.row}>
        {mine && (
          <Button icon="check" label="Clear my signal" onPress={() => send(null)} style={styles.wide} />
        )}
        <Button kind="outline" label="Close" onPress={onClose} style={!mine && styles.wide} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs + space.hair },
  signals: { height: GLANCE_HEIGHT, paddingVertical: space.xs + space.hair },
  signal: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  label: { maxWidth: 62 },
  wide: { flex: 1 },
});
