import { useState } from 'react';

import useAwaitedCode from '../../hooks/useAwaitedCode';
import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Dialog from '../base/Dialog';
import FormDialog from '../base/FormDialog';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import CodeEntry from './CodeEntry';
import PasswordField from './PasswordField';

/**
 * A FormDialog for a change that only the account's owner may make. If `needsProof`, it asks for the form's
 * `currentPassword`, or for a code sent to `email`. `provedByCode` says that one has just been used.
 */
export default function OwnerFormDialog({ email, needsProof, provedByCode = false, children, ...dialog }) {
  const awaited = useAwaitedCode('signIn');
  const task = useTask();
  const [proof, setProof] = useState(provedByCode ? 'code' : 'password');
  const field = dialog.form.field('currentPassword');

  const sendCode = () =>
    task.run(async () => {
      await convoy.account.codes.requestUnlessSent(email);
      setProof('awaitingCode');
    });

  async function verify(values) {
    await convoy.account.verifyCode(values);
    field.onChange('');
    setProof('code');
  }

  if (proof === 'awaitingCode' && awaited) {
    return (
      <Dialog title="Enter your code" closeLabel="Back" onClose={() => setProof('password')}>
        <CodeEntry awaited={awaited} verify={verify} />
      </Dialog>
    );
  }
  // A code stands for the password only for a while, and after that the server asks for it again.
  const asksPassword = needsProof && (proof !== 'code' || Boolean(field.error || field.value));
  return (
    <FormDialog {...dialog}>
      {asksPassword && (
        <>
          <PasswordField label="Current password" {...field} />
          <Button kind="outline" label="Forgot it? Use a code" pending={task.pending} onPress={sendCode} />
          <TaskError task={task} />
        </>
      )}
      {needsProof && !asksPassword && (
        <Notice status="success" text="Your code stands in for the current password." />
      )}
      {children}
    </FormDialog>
  );
}
