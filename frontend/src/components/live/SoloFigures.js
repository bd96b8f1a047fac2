import { isLowRange } from '@convoy/core/fuel/range';
import { formatDistance, formatDuration, formatRange, formatSpeed } from '@convoy/core/units/format';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import { space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Figure from './Figure';

function figuresOf({ drive, fix, fuel, pausedBy }, units) {
  return {
    speed: formatSpeed(pausedBy ? null : fix?.speedKmh, units),
    distance: formatDistance(drive?.distanceM, units),
    moving: formatDuration(drive?.movingTimeS),
    fuel: fuel ? `${Math.round(fuel.pct)}%` : '—',
    range: formatRange(fuel?.rangeKm, units),
    low: isLowRange(fuel?.rangeKm),
  };
}

export default function SoloFigures() {
  const units = useUnits();
  const { speed, distance, moving, fuel, range, low } = useShown(
    convoy.recorder.store,
    useShallow((recorder) => figuresOf(recorder, units)),
  );
  return (
    <View style={styles.figures}>
      <View style={styles.row}>
        <Reading large label="Speed" value={speed} />
        <Reading large label="Distance" value={distance} align="flex-end" />
      </View>
      <View style={styles.row}>
        <Reading label="Moving" value={moving} />
        <Reading label="Fuel" value={fuel} align="center" />
        <Reading label={low ? 'Low range' : 'Range'} value={range} align="flex-end" warned={low} />
      </View>
    </View>
  );
}

function Reading({ label, value, large, warned, align = 'flex-start' }) {
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={{ flex: align === 'center' ? 0.6 : 1, alignItems: align }}
    >
      <AppText variant="label" tone={warned ? 'danger' : 'inkSoft'} {...line}>
        {label}
      </AppText>
      {large ? (
        <Figure text={value} />
      ) : (
        <AppText variant="gap" tone={warned ? 'danger' : 'ink'} {...line}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
  row: { flexDirection: 'row' },
});
