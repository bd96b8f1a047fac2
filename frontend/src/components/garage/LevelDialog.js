import { readLevelForm } from '@convoy/core/input/forms';

import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';

export default function LevelDialog({ vehicle, onClose }) {
  const form = useForm({
    initial: { percent: String(Math.round(vehicle.pct)) },
    read: (typed) => readLevelForm(typed, vehicle),
    async save({ level }) {
      await convoy.garage.correctLevel(vehicle.id, level);
      onClose();
    },
  });
  return (
    <FormDialog
      title="Correct the level"
      text="Enter what the car's gauge shows."
      form={form}
      onClose={onClose}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label="Level"
        unit="%"
        inputMode="decimal"
        {...form.field('percent')}
        onSubmitEditing={() => form.submit()}
      />
    </FormDialog>
  );
}
