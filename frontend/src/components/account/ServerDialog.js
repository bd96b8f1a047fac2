import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Field from '../base/Field';
import FormDialog from '../base/FormDialog';

export default function ServerDialog({ onClose }) {
  const form = useForm({
    initial: { serverUrl: convoy.settings.store.getState().serverUrl ?? '' },
    async save({ serverUrl }) {
      await convoy.account.changeServer(serverUrl);
      onClose();
    },
  });
  return (
    <FormDialog
      title="Server"
      text="Everyone in a trip uses the same Convoy server. An account belongs to one server, so changing it signs you out."
      form={form}
      onClose={onClose}
    >
      <Field
        label="Server address"
        icon="server"
        placeholder="https://convoy.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('serverUrl')}
        onSubmitEditing={() => form.submit()}
      />
    </FormDialog>
  );
}
