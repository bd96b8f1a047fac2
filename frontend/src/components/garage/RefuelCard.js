import { formatConsumption, formatFuel, formatRange } from '@convoy/core/units/format';
import { View } from 'react-native';

import useUnits from '../../hooks/useUnits';
import { formatDateAndClock } from '../../services/dates';
import Card from '../base/Card';
import Notice from '../base/Notice';
import RoundButton from '../base/RoundButton';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';

export default function RefuelCard({ refuel, fuelType, onEdit, onDelete }) {
  const units = useUnits();
  const { at, amount, full, odometerKm, price, sample } = refuel;
  const facts = [
    formatDateAndClock(at),
    odometerKm != null && `odometer ${formatRange(odometerKm, units)}`,
    price != null && `paid ${price.toFixed(2)}`,
    sample && !sample.rejected && formatConsumption(sample.value, fuelType, units),
  ];
  return (
    <Card>
      <Row style={{ gap: 0 }}>
        <View style={GROW}>
          <AppText variant="strong">
            {formatFuel(amount, fuelType)} · {full ? 'Full' : 'Partial'}
          </AppText>
          <AppText variant="meta" tone="inkSoft">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <RoundButton icon="pen" label="Edit refuel" onPress={onEdit} />
        <RoundButton icon="trash" label="Delete refuel" onPress={onDelete} />
      </Row>
      {sample?.rejected && <Notice status="warning" text={sample.rejected} />}
    </Card>
  );
}
