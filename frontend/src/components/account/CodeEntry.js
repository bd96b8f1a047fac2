import { useState } from 'react';

import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import AppText from '../base/AppText';
import LoadingState from '../base/LoadingState';
import CodeBoxes from './CodeBoxes';

/** Takes the one-time code that was sent to `email`, by the `delivery` that the server named. */
export default function CodeEntry({ email, delivery, onProved }) {
  const task = useTask();
  const [round, setRound] = useState(0);
  const [resent, setResent] = useState(false);
  const emptyBoxes = () => setRound((count) => count + 1);

  const verify = (code) =>
    task.run(async () => {
      setResent(false);
      await convoy.account.verifyCode({ email, code }).finally(emptyBoxes);
      onProved?.();
    });

  const resend = () =>
    task.run(async () => {
      await convoy.account.requestCode(email);
      emptyBoxes();
      setResent(true);
    });

  return (
    <>
      <AppText tone="inkSoft">
        {delivery === 'terminal'
          ? `This server sends no mail. The six-digit code for ${email} is printed in its terminal.`
          : `Enter the six-digit code that was sent to ${email}.`}{' '}
        It works for 10 minutes.
      </AppText>
      <CodeBoxes key={round} onComplete={verify} />
      {task.pending && <LoadingState text="One moment…" />}
      <TaskError task={task} />
      {resent && !task.error && <Notice status="success" text="A new code is on its way." />}
      <Button kind="outline" label="Send a new code" disabled={task.pending} onPress={resend} />
    </>
  );
}
