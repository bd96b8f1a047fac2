import { CODE_LIFETIME_MINUTES } from '@convoy/core/schemas/account';
import { useState } from 'react';

import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import AppText from '../base/AppText';
import LoadingState from '../base/LoadingState';
import CodeBoxes from './CodeBoxes';

/** Takes the `awaited` one-time code, and hands it to `verify`. */
export default function CodeEntry({
  awaited: { email, delivery, inviteCode },
  verify,
  resend = () => convoy.account.requestCode(email, inviteCode),
}) {
  const task = useTask();
  const [round, setRound] = useState(0);
  const [resent, setResent] = useState(false);
  const emptyBoxes = () => setRound((count) => count + 1);

  const submit = (code) =>
    task.run(async () => {
      setResent(false);
      await verify({ email, code }).finally(emptyBoxes);
    });

  const sendAgain = () =>
    task.run(async () => {
      await resend();
      emptyBoxes();
      setResent(true);
    });

  return (
    <>
      <AppText tone="inkSoft">
        {delivery === 'terminal'
          ? `This server sends no mail. The six-digit code for ${email} is printed in its terminal.`
          : `Enter the six-digit code that was sent to ${email}.`}{' '}
        It works for {CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <CodeBoxes key={round} onComplete={submit} />
      {task.pending && <LoadingState text="One moment…" />}
      <TaskError task={task} />
      {resent && !task.error && <Notice status="success" text="A new code is on its way." />}
      <Button kind="outline" label="Send a new code" disabled={task.pending} onPress={sendAgain} />
    </>
  );
}
