import { readVehicleForm, vehicleToForm } from '@convoy/core/input/forms';
import { consumptionUnit, fuelUnit } from '@convoy/core/units/format';

import useForm from '../../hooks/useForm';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';
import Labelled from '../base/Labelled';
import Segmented from '../base/Segmented';
import { FUEL_TYPES } from './fuel-types';

const NEW_VEHICLE = { name: '', fuelType: 'petrol', capacity: '', seedConsumption: '' };
const FUEL_OPTIONS = Object.entries(FUEL_TYPES).map(([value, { label }]) => ({ value, label }));

/** Edits `vehicle`, or adds one and passes it to `onAdded`. */
export default function VehicleDialog({ vehicle, onAdded, onClose }) {
  const units = useUnits();
  const form = useForm({
    initial: vehicle ? vehicleToForm(vehicle, units) : NEW_VEHICLE,
    read: (typed) => readVehicleForm(typed, units),
    async save(values) {
      if (vehicle) await convoy.garage.editVehicle(vehicle.id, values);
      else await convoy.garage.addVehicle(values).then(onAdded);
      onClose();
    },
  });
  const { fuelType } = form.typed;
  return (
    <FormDialog
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      form={form}
      saveLabel="Save vehicle"
      onClose={onClose}
    >
      <Field label="Vehicle name" {...form.field('name')} />
      <Labelled label="Fuel type" error={form.field('fuelType').error}>
        <Segmented label="Fuel type" options={FUEL_OPTIONS} {...form.field('fuelType')} />
      </Labelled>
      <Field
        label={FUEL_TYPES[fuelType].store}
        unit={fuelUnit(fuelType)}
        inputMode="decimal"
        {...form.field('capacity')}
      />
      <Field
        label="Consumption (optional)"
        hint="A starting figure, until Convoy has learned it from your refuels."
        unit={consumptionUnit(fuelType, units)}
        inputMode="decimal"
        {...form.field('seedConsumption')}
      />
    </FormDialog>
  );
}
