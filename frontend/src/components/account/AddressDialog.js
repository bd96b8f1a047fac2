import { useState } from 'react';

import useAwaitedCode from '../../hooks/useAwaitedCode';
import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Dialog from '../base/Dialog';
import CodeEntry from './CodeEntry';
import EmailField from './EmailField';
import OwnerFormDialog from './OwnerFormDialog';

export default function AddressDialog({ user, onClose }) {
  const { codes } = convoy.account;
  const awaited = useAwaitedCode('newAddress');
  const [changed, setChanged] = useState(false);
  const form = useForm({
    initial: { currentPassword: '', email: awaited?.email ?? (user.emailVerified ? '' : user.email) },
    save: codes.requestForNewAddress,
  });

  // The password is not kept when this dialog closes, so another code may need the form again.
  const resend = () =>
    codes.requestForNewAddress(form.typed).catch((failure) => {
      if (failure.code !== 'wrong_password') throw failure;
      return codes.forget();
    });

  if (changed) {
    const text = `You now sign in as ${user.email}.`;
    return <Dialog title="Address changed" text={text} closeLabel="Done" onClose={onClose} />;
  }
  if (awaited) {
    const verify = (values) => convoy.account.changeAddress(values).then(() => setChanged(true));
    return (
      <Dialog title="Confirm the new address" closeLabel="Later" onClose={onClose}>
        <CodeEntry awaited={awaited} verify={verify} resend={resend} />
        <Button kind="outline" label="Use another address" onPress={codes.forget} />
      </Dialog>
    );
  }
  return (
    <OwnerFormDialog
      title="Change your address"
      text={`It is ${user.email} now, and changes once you enter the code that is sent to the new one.`}
      saveLabel="Send a code"
      email={user.email}
      needsProof={user.emailVerified && user.hasPassword}
      form={form}
      onClose={onClose}
    >
      <EmailField label="New e-mail address" {...form.field('email')} onSubmitEditing={() => form.submit()} />
    </OwnerFormDialog>
  );
}
