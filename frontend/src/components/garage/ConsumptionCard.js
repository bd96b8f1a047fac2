import { formatConsumption } from '@convoy/core/units/format';

import useFuelUnit from '../../hooks/useFuelUnit';
import useUnits from '../../hooks/useUnits';
import Card from '../base/Card';
import AppText from '../base/AppText';

function basisOf({ sampleCount }) {
  if (sampleCount === 0)
    return 'Log two full refuels, or give the level after each, and Convoy learns the real figure.';
  return sampleCount === 1 ? 'From 1 sample' : `From ${sampleCount} samples`;
}

export default function ConsumptionCard({ vehicle }) {
  const units = useUnits();
  const fuelUnit = useFuelUnit();
  return (
    <Card>
      <AppText variant="label" tone="inkSoft">
        {vehicle.sampleCount > 0 ? 'Learned consumption' : 'Assumed consumption'}
      </AppText>
      <AppText testID="consumption" variant="figure">
        {formatConsumption(vehicle.consumption, vehicle.fuelType, units, fuelUnit)}
      </AppText>
      <AppText variant="meta" tone="inkSoft">
        {basisOf(vehicle)}
      </AppText>
    </Card>
  );
}
