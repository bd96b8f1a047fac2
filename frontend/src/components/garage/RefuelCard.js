import { countsFor } from '@convoy/core/fuel/log';
import { formatConsumption, formatFuel, formatRange } from '@convoy/core/units/format';
import { View } from 'react-native';

import useFuelUnit from '../../hooks/useFuelUnit';
import useUnits from '../../hooks/useUnits';
import { formatDateAndClock } from '../../services/dates';
import Card from '../base/Card';
import Notice from '../base/Notice';
import RoundButton from '../base/RoundButton';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';
import NotBackedUp from '../drive/NotBackedUp';

function fillOf({ full, levelAfter }, { capacity }) {
  if (full) return 'Full';
  return levelAfter == null ? 'Partial' : `To ${Math.round(Math.min(1, levelAfter / capacity) * 100)}%`;
}

export default function RefuelCard({ refuel, vehicle, onEdit, onDelete }) {
  const units = useUnits();
  const fuelUnit = useFuelUnit();
  const { at, amount, fuelType = vehicle.fuelType, odometerKm, price, sample } = refuel;
  const counts = countsFor(vehicle, refuel);
  const facts = [
    formatDateAndClock(at),
    odometerKm != null && `odometer ${formatRange(odometerKm, units)}`,
    price != null && `paid ${price.toFixed(2)}`,
    sample && !sample.rejected && formatConsumption(sample.value, fuelType, units, fuelUnit),
    !counts && 'from before the change of fuel',
  ];
  return (
    <Card>
      <Row style={{ gap: 0 }}>
        <View style={GROW}>
          <AppText variant="strong">
            {formatFuel(amount, fuelType, fuelUnit)} · {fillOf(refuel, vehicle)}
          </AppText>
          <AppText variant="meta" tone="inkSoft">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          <NotBackedUp record={refuel} />
        </View>
        {counts && <RoundButton icon="pen" label="Edit refuel" onPress={onEdit} />}
        <RoundButton icon="trash" label="Delete refuel" onPress={onDelete} />
      </Row>
      {sample?.rejected && <Notice status="warning" text={sample.rejected} />}
    </Card>
  );
}
