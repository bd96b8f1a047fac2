import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';

export default function TripNameDialog({ trip, onClose }) {
  const form = useForm({
    initial: { name: trip.name },
    save: (values) => convoy.trips.rename(trip.id, values).then(onClose),
  });
  return (
    <FormDialog title="Rename trip" form={form} onClose={onClose}>
      <Field autoFocus label="Trip name" {...form.field('name')} onSubmitEditing={() => form.submit()} />
    </FormDialog>
  );
}
