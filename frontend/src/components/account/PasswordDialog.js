import { useState } from 'react';

import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Dialog from '../base/Dialog';
import OwnerFormDialog from './OwnerFormDialog';
import PasswordField from './PasswordField';

const CHANGE = {
  title: 'Change password',
  text: 'This signs out your other phones and browsers.',
  done: {
    title: 'Password changed',
    text: 'Your other phones and browsers are signed out. This one stays signed in.',
  },
};
const SET = {
  title: 'Set a password',
  done: { title: 'Password set', text: 'You can now sign in with it, or with a code as before.' },
};

export default function PasswordDialog({ user, provedByCode, onClose }) {
  const [{ done, ...words }] = useState(user.hasPassword ? CHANGE : SET);
  const [saved, setSaved] = useState(false);
  const form = useForm({
    initial: { currentPassword: '', password: '' },
    save: (values) => convoy.account.setPassword(values).then(() => setSaved(true)),
  });
  if (saved) return <Dialog {...done} closeLabel="Done" onClose={onClose} />;
  return (
    <OwnerFormDialog
      {...words}
      email={user.email}
      needsProof={user.hasPassword}
      provedByCode={provedByCode}
      form={form}
      onClose={onClose}
    >
      <PasswordField
        isNew
        label="New password"
        {...form.field('password')}
        onSubmitEditing={() => form.submit()}
      />
    </OwnerFormDialog>
  );
}
