import { useState } from 'react';

import useDrive from '../../hooks/useDrive';
import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import ConfirmDialog from '../base/ConfirmDialog';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import LoadingState from '../base/LoadingState';
import DriveReport from './DriveReport';

/** A drive that has just ended, with Save and Discard, or the `message` that says why there is none. */
export default function DriveReview({ driveId, message, onDone }) {
  const loaded = useDrive(driveId);
  const task = useTask();
  const [discarding, setDiscarding] = useState(false);
  const drive = loaded.data;

  const save = () => task.run(() => convoy.drives.save(driveId).then(onDone));
  const discard = () => convoy.drives.discard(driveId).then(onDone);

  if (loaded.pending) return <LoadingState />;
  return (
    <>
      {Boolean(message) && <Notice status="warning" text={message} />}
      <TaskError task={loaded} />
      {drive && <DriveReport drive={drive} />}
      <TaskError task={task} />
      {drive?.unreviewed ? (
        <Button label="Save" pending={task.pending} onPress={save} />
      ) : (
        <Button label="Done" onPress={onDone} />
      )}
      {drive && <Button kind="quietDanger" label="Discard" onPress={() => setDiscarding(true)} />}
      <ConfirmDialog
        visible={discarding}
        title="Discard this drive?"
        text="Its trace and figures are erased. The fuel that it used still counts."
        label="Discard drive"
        onConfirm={discard}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
