import { readDriveTitleForm } from '@convoy/core/input/forms';

import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';

export default function RenameDialog({ drive, onClose }) {
  const form = useForm({
    initial: { title: drive.title },
    read: readDriveTitleForm,
    save: ({ title }) => convoy.drives.rename(drive.id, title).then(onClose),
  });
  return (
    <FormDialog title="Rename drive" form={form} onClose={onClose}>
      <Field
        autoFocus
        selectTextOnFocus
        label="Title"
        {...form.field('title')}
        onSubmitEditing={() => form.submit()}
      />
    </FormDialog>
  );
}
