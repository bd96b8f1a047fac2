import { useState } from 'react';
import { useStore } from 'zustand';

import useAwaitedCode from '../../hooks/useAwaitedCode';
import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Dialog from '../base/Dialog';
import { SharedLayer } from '../base/ModalLayer';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import AddressDialog from './AddressDialog';
import CodeEntry from './CodeEntry';

/** Asks for a mailed code until the address is proved, without blocking anything. */
export default function ProveAddress() {
  const user = useStore(convoy.account.store, (account) => account.user);
  const awaited = useAwaitedCode('signIn');
  const awaitedElsewhere = useAwaitedCode('newAddress');
  const task = useTask();
  const [step, setStep] = useState(null);
  if (!user) return null;

  const open = () =>
    task.run(async () => {
      if (awaitedElsewhere) return setStep('address');
      await convoy.account.codes.requestUnlessSent(user.email);
      setStep('code');
    });
  const close = () => setStep(null);
  const label = awaited || awaitedElsewhere ? 'Enter code' : 'Confirm';
  return (
    <>
      {!user.emailVerified && (
        <Notice
          icon="envelope"
          text={`Confirm your e-mail address, ${(awaitedElsewhere ?? user).email}, to keep this account yours.`}
          action={{ label: task.pending ? 'Sending…' : label, onPress: open }}
        />
      )}
      <TaskError task={task} />
      {(step === 'address' || (step === 'code' && awaited)) && (
        <SharedLayer>
          {step === 'address' ? (
            <AddressDialog user={user} onClose={close} />
          ) : (
            <Dialog title="Confirm your address" closeLabel="Later" onClose={close}>
              <CodeEntry
                awaited={awaited}
                verify={(values) => convoy.account.verifyCode(values).then(close)}
              />
              <Button kind="outline" label="Use another address" onPress={() => setStep('address')} />
            </Dialog>
          )}
        </SharedLayer>
      )}
    </>
  );
}
