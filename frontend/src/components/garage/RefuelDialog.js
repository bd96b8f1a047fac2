import { readRefuelForm, refuelToForm } from '@convoy/core/input/forms';
import { fuelUnit } from '@convoy/core/units/format';
import { View } from 'react-native';

import useForm from '../../hooks/useForm';
import useUnits from '../../hooks/useUnits';
import useVehicle from '../../hooks/useVehicle';
import { convoy } from '../../services/convoy';
import Choice from '../base/Choice';
import DateField from '../base/DateField';
import Dialog from '../base/Dialog';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';
import { FUEL_TYPES } from './fuel-types';

const newRefuel = () => ({
  at: new Date(),
  amount: '',
  full: true,
  odometer: '',
  price: '',
  missedPrevious: false,
});

/** Edits `refuel`, or logs a new one. */
export default function RefuelDialog({ vehicleId, ...rest }) {
  const vehicle = useVehicle(vehicleId);
  if (vehicle) return <RefuelForm vehicle={vehicle} {...rest} />;
  return (
    <Dialog
      title="This vehicle was deleted"
      text="It has no refuel log any more."
      closeLabel="Close"
      onClose={rest.onClose}
    />
  );
}

function RefuelForm({ vehicle, refuel, onClose }) {
  const units = useUnits();
  const form = useForm({
    initial: refuel ? refuelToForm(refuel, units) : newRefuel(),
    read: (typed) => readRefuelForm(typed, { vehicle, units }),
    async save(values) {
      await (refuel
        ? convoy.garage.editRefuel(refuel.id, values)
        : convoy.garage.addRefuel(vehicle.id, values));
      onClose();
    },
  });
  return (
    <FormDialog
      title={refuel ? 'Edit refuel' : 'New refuel'}
      form={form}
      saveLabel="Save refuel"
      onClose={onClose}
    >
      <Field label="Amount" unit={fuelUnit(vehicle.fuelType)} inputMode="decimal" {...form.field('amount')} />
      <View>
        <Choice label={FUEL_TYPES[vehicle.fuelType].full} {...form.field('full')} />
        <Choice label="Missed one before this" {...form.field('missedPrevious')} />
      </View>
      <DateField label="Date" {...form.field('at')} />
      <Field label="Odometer (optional)" unit={units} inputMode="decimal" {...form.field('odometer')} />
      <Field label="Price (optional)" inputMode="decimal" {...form.field('price')} />
    </FormDialog>
  );
}
