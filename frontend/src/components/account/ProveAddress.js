import { useState } from 'react';
import { useStore } from 'zustand';

import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Dialog from '../base/Dialog';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import CodeEntry from './CodeEntry';

/** Asks for a mailed code until the address is proved, without blocking anything. */
export default function ProveAddress() {
  const user = useStore(convoy.account.store, (account) => account.user);
  const task = useTask();
  const [sent, setSent] = useState(null);
  if (!user || user.emailVerified) return null;

  const send = () => task.run(async () => setSent(await convoy.account.requestCode(user.email)));
  const close = () => setSent(null);
  return (
    <>
      <Notice
        icon="envelope"
        text="Confirm your e-mail address to keep this account yours."
        action={{ label: task.pending ? 'Sending…' : 'Confirm', onPress: send }}
      />
      <TaskError task={task} />
      <Dialog visible={Boolean(sent)} title="Confirm your address" closeLabel="Later" onClose={close}>
        <CodeEntry email={user.email} delivery={sent?.delivery} onProved={close} />
      </Dialog>
    </>
  );
}
