import { formatConsumption } from '@convoy/core/units/format';

import useUnits from '../../hooks/useUnits';
import Card from '../base/Card';
import AppText from '../base/AppText';

function basisOf({ sampleCount }) {
  if (sampleCount === 0) return 'Log two full refuels, and Convoy learns the real figure.';
  return sampleCount === 1 ? 'From 1 sample' : `From ${sampleCount} samples`;
}

export default function ConsumptionCard({ vehicle }) {
  const units = useUnits();
  return (
    <Card>
      <AppText variant="label" tone="inkSoft">
        {vehicle.sampleCount > 0 ? 'Learned consumption' : 'Assumed consumption'}
      </AppText>
      <AppText testID="consumption" variant="figure">
        {formatConsumption(vehicle.consumption, vehicle.fuelType, units)}
      </AppText>
      <AppText variant="meta" tone="inkSoft">
        {basisOf(vehicle)}
      </AppText>
    </Card>
  );
}
