import { formatDistance } from '@convoy/core/units/format';
import { useState } from 'react';

import useTask from '../../hooks/useTask';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import { formatClock, formatDay } from '../../services/dates';
import Button from '../base/Button';
import ConfirmDialog from '../base/ConfirmDialog';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import LoadingState from '../base/LoadingState';
import DriveReport from './DriveReport';

const nameOf = ({ startedAt, distanceKm }, units) =>
  `${formatDay(startedAt)}, ${formatClock(startedAt)} · ${formatDistance(distanceKm * 1000, units)}`;

function discardQuestion(drives, units) {
  const names = drives.map((drive) => nameOf(drive, units)).join('\n');
  if (drives.length === 1) {
    const text = `${names}\n\nIts trace and figures are erased. The fuel that it used still counts.`;
    return { title: 'Discard this drive?', text, label: 'Discard drive' };
  }
  const text = `${names}\n\nTheir traces and figures are erased. The fuel that they used still counts.`;
  return { title: `Discard these ${drives.length} drives?`, text, label: 'Discard drives' };
}

/** The `drives` that have just ended, with Save and Discard. `message` says why one was not saved. */
export default function SaveOrDiscard({ drives, loading, message, onDone }) {
  const units = useUnits();
  const task = useTask();
  const [discarding, setDiscarding] = useState(false);

  const forAll = (action) => Promise.all(drives.map(({ id }) => action(id))).then(onDone);

  if (loading.pending) return <LoadingState />;
  return (
    <>
      {Boolean(message) && <Notice status="warning" text={message} />}
      <TaskError task={loading} />
      {drives.length > 0 && <DriveReport drives={drives} />}
      <TaskError task={task} />
      {drives.some(({ unreviewed }) => unreviewed) ? (
        <Button
          label="Save"
          pending={task.pending}
          onPress={() => task.run(() => forAll(convoy.drives.save))}
        />
      ) : (
        <Button label="Done" onPress={onDone} />
      )}
      {drives.length > 0 && <Button kind="quietDanger" label="Discard" onPress={() => setDiscarding(true)} />}
      <ConfirmDialog
        visible={discarding}
        {...discardQuestion(drives, units)}
        onConfirm={() => forAll(convoy.drives.discard)}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
