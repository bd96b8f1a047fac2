import useNameForm from '../../hooks/useNameForm';
import NameField from '../account/NameField';
import FormDialog from '../base/FormDialog';

export default function NameDialog({ onClose }) {
  const form = useNameForm(onClose);
  return (
    <FormDialog title="Profile name" form={form} onClose={onClose}>
      <NameField {...form.field('displayName')} onSubmitEditing={() => form.submit()} />
    </FormDialog>
  );
}
