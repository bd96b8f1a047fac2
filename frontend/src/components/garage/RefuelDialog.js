import { changedFields, readRefuelForm, refuelToForm } from '@convoy/core/input/forms';
import { amountLabel } from '@convoy/core/units/format';
import { useState } from 'react';
import { View } from 'react-native';

import useForm from '../../hooks/useForm';
import useFuelUnit from '../../hooks/useFuelUnit';
import useUnits from '../../hooks/useUnits';
import useVehicle from '../../hooks/useVehicle';
import { convoy } from '../../services/convoy';
import Choice from '../base/Choice';
import DateField from '../base/DateField';
import Dialog from '../base/Dialog';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';
import Labelled from '../base/Labelled';
import Segmented from '../base/Segmented';
import { FUEL_TYPES } from './fuel-types';

const newRefuel = () => ({
  at: new Date(),
  amount: '',
  full: true,
  percentAfter: '',
  odometer: '',
  price: '',
  missedPrevious: false,
  drivenUnrecorded: null,
});

const UNRECORDED = 'Was the car driven without Convoy?';
const NO_OR_YES = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];

const unanswered = () =>
  Object.assign(new Error('Unanswered'), {
    fields: {
      drivenUnrecorded: 'This is far more than the recorded driving explains. Choose one, then save.',
    },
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
  const fuelUnit = useFuelUnit();
  const read = (typed) => readRefuelForm(typed, { vehicle, units, fuelUnit });
  const [initial] = useState(() =>
    refuel ? refuelToForm(refuel, { vehicle, units, fuelUnit }) : newRefuel(),
  );
  const form = useForm({
    initial,
    read,
    async save(values) {
      const { garage } = convoy;
      if (
        values.drivenUnrecorded === null &&
        (await garage.suggestsUnrecordedDriving(vehicle.id, values, refuel?.id))
      )
        throw unanswered();
      await (refuel
        ? garage.editRefuel(refuel.id, changedFields(read(initial).values ?? {}, values))
        : garage.addRefuel(vehicle.id, values));
      onClose();
    },
  });
  const unrecorded = form.field('drivenUnrecorded');
  return (
    <FormDialog
      title={refuel ? 'Edit refuel' : 'New refuel'}
      form={form}
      saveLabel="Save refuel"
      onClose={onClose}
    >
      <Field
        label="Amount"
        unit={amountLabel(vehicle.fuelType, fuelUnit)}
        inputMode="decimal"
        {...form.field('amount')}
      />
      <View>
        <Choice label={FUEL_TYPES[vehicle.fuelType].full} {...form.field('full')} />
        <Choice label="Missed one before this" {...form.field('missedPrevious')} />
      </View>
      {!form.typed.full && (
        <Field
          label="Level after (optional)"
          hint="With it, Convoy learns from this refuel too."
          unit="%"
          inputMode="decimal"
          {...form.field('percentAfter')}
        />
      )}
      <DateField label="Date" {...form.field('at')} />
      <Field label="Odometer (optional)" unit={units} inputMode="decimal" {...form.field('odometer')} />
      <Field label="Price (optional)" inputMode="decimal" {...form.field('price')} />
      {(unrecorded.error || unrecorded.value !== null) && (
        <Labelled
          label={UNRECORDED}
          error={unrecorded.error}
          hint="If it was, Convoy learns nothing from this refuel without odometer readings."
        >
          <Segmented label={UNRECORDED} options={NO_OR_YES} {...unrecorded} />
        </Labelled>
      )}
    </FormDialog>
  );
}
