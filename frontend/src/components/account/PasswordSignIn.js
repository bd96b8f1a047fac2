import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import TaskError from '../base/TaskError';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const WAYS = {
  signIn: { label: 'Sign in', codeLabel: 'E-mail me a code instead' },
  signUp: { label: 'Create account', codeLabel: 'Sign up with a code instead' },
};

/** `way` is signIn or signUp. Either can mail a one-time code instead, and then calls `onCodeSent`. */
export default function PasswordSignIn({ way, initialEmail, onCodeSent }) {
  const { label, codeLabel } = WAYS[way];
  const form = useForm({
    initial: { email: initialEmail, password: '' },
    async save(values, byCode) {
      if (byCode)
        onCodeSent({ email: values.email.trim(), ...(await convoy.account.requestCode(values.email)) });
      else await convoy.account[way](values);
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
