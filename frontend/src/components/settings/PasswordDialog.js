import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import PasswordField from '../account/PasswordField';
import FormDialog from '../base/FormDialog';

export default function PasswordDialog({ user, onClose }) {
  const form = useForm({
    initial: { currentPassword: '', password: '' },
    async save(values) {
      await convoy.account.setPassword({
        ...values,
        currentPassword: values.currentPassword || undefined,
      });
      onClose();
    },
  });
  return (
    <FormDialog title={user.hasPassword ? 'Change password' : 'Set a password'} form={form} onClose={onClose}>
      {user.hasPassword && (
        <PasswordField
          label="Current password"
          hint="Leave it empty if you have just signed in with a code."
          {...form.field('currentPassword')}
        />
      )}
      <PasswordField
        isNew
        label="New password"
        {...form.field('password')}
        onSubmitEditing={() => form.submit()}
      />
    </FormDialog>
  );
}
