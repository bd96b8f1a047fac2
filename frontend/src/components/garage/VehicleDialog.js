import { changedFields, readVehicleForm, vehicleToForm } from '@convoy/core/input/forms';
import { isSameUnit } from '@convoy/core/units/convert';
import { amountLabel, consumptionUnit } from '@convoy/core/units/format';
import { useState } from 'react';

import useForm from '../../hooks/useForm';
import useFuelUnit from '../../hooks/useFuelUnit';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';
import Labelled from '../base/Labelled';
import Notice from '../base/Notice';
import Segmented from '../base/Segmented';
import { FUEL_TYPES } from './fuel-types';

const NEW_VEHICLE = { name: '', fuelType: 'petrol', capacity: '', seedConsumption: '' };
const FUEL_OPTIONS = Object.entries(FUEL_TYPES).map(([value, { label }]) => ({ value, label }));

/** Edits `vehicle`, or adds one and passes it to `onAdded`. */
export default function VehicleDialog({ vehicle, onAdded, onClose }) {
  const units = useUnits();
  const fuelUnit = useFuelUnit();
  const read = (typed) => readVehicleForm(typed, units, fuelUnit);
  const [initial] = useState(() => (vehicle ? vehicleToForm(vehicle, units, fuelUnit) : NEW_VEHICLE));
  const form = useForm({
    initial,
    read,
    async save(values) {
      if (vehicle)
        await convoy.garage.editVehicle(vehicle.id, changedFields(read(initial).values ?? {}, values));
      else await convoy.garage.addVehicle(values).then(onAdded);
      onClose();
    },
  });
  const { fuelType } = form.typed;
  const startsAfresh = Boolean(vehicle) && !isSameUnit(initial.fuelType, fuelType);

  // Figures in litres must not pass for kWh, so they are asked for again.
  function chooseFuel(chosen) {
    form.field('fuelType').onChange(chosen);
    if (!vehicle || isSameUnit(chosen, fuelType)) return;
    for (const name of ['capacity', 'seedConsumption'])
      form.field(name).onChange(isSameUnit(chosen, initial.fuelType) ? initial[name] : '');
  }

  return (
    <FormDialog
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      form={form}
      saveLabel="Save vehicle"
      onClose={onClose}
    >
      <Field label="Vehicle name" {...form.field('name')} />
      <Labelled label="Fuel type" error={form.field('fuelType').error}>
        <Segmented label="Fuel type" options={FUEL_OPTIONS} value={fuelType} onChange={chooseFuel} />
      </Labelled>
      {startsAfresh && (
        <Notice
          status="warning"
          text="Learning starts afresh. Earlier refuels stay in the log, but no longer count toward the level or the range."
        />
      )}
      <Field
        label={FUEL_TYPES[fuelType].store}
        unit={amountLabel(fuelType, fuelUnit)}
        inputMode="decimal"
        {...form.field('capacity')}
      />
      <Field
        label="Consumption (optional)"
        hint="A starting figure, until Convoy has learned it from your refuels."
        unit={consumptionUnit(fuelType, units, fuelUnit)}
        inputMode="decimal"
        {...form.field('seedConsumption')}
      />
    </FormDialog>
  );
}
