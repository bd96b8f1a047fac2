import { useState } from 'react';

import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import TaskError from '../base/TaskError';
import EmailField from './EmailField';
import InviteField from './InviteField';
import { inviteCodeFor, withInvite } from './newcomer-invite';
import PasswordField from './PasswordField';

const WAYS = {
  signIn: { label: 'Sign in', codeLabel: 'E-mail me a code instead' },
  signUp: { label: 'Create account', codeLabel: 'Sign up with a code instead' },
};

/** `way` is signIn or signUp. Either can mail a one-time code instead, and then calls `onCodeSent`. */
export default function PasswordSignIn({ way, initialEmail, onCodeSent }) {
  const { label, codeLabel } = WAYS[way];
  const [needsInvite, setNeedsInvite] = useState(false);

  const signUp = (values) =>
    withInvite(values.inviteCode, (inviteCode) => convoy.account.signUp({ ...values, inviteCode })).catch(
      (failure) => {
        if (failure.fields?.inviteCode) setNeedsInvite(true);
        throw failure;
      },
    );

  const form = useForm({
    initial: { email: initialEmail, password: '', inviteCode: '' },
    async save(values, byCode) {
      if (!byCode) return (way === 'signUp' ? signUp : convoy.account.signIn)(values);
      await convoy.account.codes.requestUnlessSent(values.email, inviteCodeFor(values.inviteCode));
      onCodeSent();
    },
  });
  return (
    <>
      <EmailField {...form.field('email')} />
      <PasswordField
        isNew={way === 'signUp'}
        {...form.field('password')}
        onSubmitEditing={() => form.submit()}
      />
      {needsInvite && way === 'signUp' && (
        <InviteField {...form.field('inviteCode')} onSubmitEditing={() => form.submit()} />
      )}
      <TaskError task={form.task} />
      <Button label={label} pending={form.task.pending} onPress={() => form.submit()} />
      <Button
        kind="outline"
        label={codeLabel}
        disabled={form.task.pending}
        onPress={() => form.submit(true)}
      />
    </>
  );
}
