import { formatConsumption, formatFuel } from '@convoy/core/units/format';
import { View } from 'react-native';

import useFuelUnit from '../../hooks/useFuelUnit';
import useUnits from '../../hooks/useUnits';
import Card from '../base/Card';
import Icon from '../base/Icon';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';
import NotBackedUp from '../drive/NotBackedUp';
import { FUEL_TYPES } from './fuel-types';
import FuelLevel from './FuelLevel';

export default function VehicleCard({ vehicle, onPress }) {
  const units = useUnits();
  const fuelUnit = useFuelUnit();
  const { name, fuelType, capacity, consumption } = vehicle;
  const facts = [
    FUEL_TYPES[fuelType].label,
    formatFuel(capacity, fuelType, fuelUnit),
    formatConsumption(consumption, fuelType, units, fuelUnit),
  ];
  return (
    <Card onPress={onPress}>
      <Row>
        <View style={GROW}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="meta" tone="inkSoft">
            {facts.join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-right" size={16} tone="inkSoft" />
      </Row>
      <FuelLevel vehicle={vehicle} />
      <NotBackedUp record={vehicle} />
    </Card>
  );
}
