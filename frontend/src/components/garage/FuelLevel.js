import { isLowRange } from '@convoy/core/fuel/range';
import { formatRange } from '@convoy/core/units/format';
import { View } from 'react-native';

import useUnits from '../../hooks/useUnits';
import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import Pill from '../base/Pill';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';

export default function FuelLevel({ vehicle: { pct, rangeKm } }) {
  const styles = useStyles();
  const units = useUnits();
  const low = isLowRange(rangeKm);
  return (
    <View style={styles.level}>
      <Row>
        <AppText variant="strong" style={GROW}>
          {Math.round(pct)}% · {formatRange(rangeKm, units)} range
        </AppText>
        {low && <Pill status="danger" icon="triangle-exclamation" label="Low" />}
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, low && styles.low, { width: `${pct}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  level: { gap: space.sm },
  track: { height: space.sm, overflow: 'hidden', borderRadius: radius.round, backgroundColor: palette.line },
  fill: { flex: 1, borderRadius: radius.round, backgroundColor: palette.action },
  low: { backgroundColor: palette.danger },
}));
