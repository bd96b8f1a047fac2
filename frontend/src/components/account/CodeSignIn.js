import { useState } from 'react';

import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import AppText from '../base/AppText';
import Button from '../base/Button';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import CodeEntry from './CodeEntry';
import InviteField from './InviteField';
import { withInvite } from './newcomer-invite';

const signIn = (values, typedInvite) =>
  withInvite(typedInvite, (inviteCode) => convoy.account.verifyCode({ ...values, inviteCode }));

/** Signs in by the `awaited` code. An invite-only server then asks a newcomer for an invite too. */
export default function CodeSignIn({ awaited, onBack }) {
  const [held, setHeld] = useState(null);
  const form = useForm({
    initial: { inviteCode: '' },
    save: ({ inviteCode }) => signIn(held.values, inviteCode),
  });

  const verify = (values) =>
    signIn(values, awaited.inviteCode).catch((failure) => {
      if (!failure.fields?.inviteCode) throw failure;
      setHeld({ values, reason: failure.fields.inviteCode });
    });

  return (
    <>
      <AppText variant="heading">{held ? 'Enter your invite' : 'Enter your code'}</AppText>
      {held ? (
        <>
          <Notice text={held.reason} />
          <InviteField autoFocus {...form.field('inviteCode')} onSubmitEditing={() => form.submit()} />
          <TaskError task={form.task} />
          <Button label="Create account" pending={form.task.pending} onPress={() => form.submit()} />
        </>
      ) : (
        <CodeEntry awaited={awaited} verify={verify} />
      )}
      <Button kind="quiet" label="Back" onPress={onBack} />
    </>
  );
}
