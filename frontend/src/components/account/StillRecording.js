import { useStore } from 'zustand';

import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';

async function stopAndSave() {
  if (convoy.solo.store.getState().active) {
    const { drive } = await convoy.solo.stop();
    if (drive) await convoy.drives.save(drive.id);
  } else {
    await convoy.live.pause();
  }
}

/** Recording outlives a refused token, so Sign in needs its own way to stop it. */
export default function StillRecording() {
  const recording = useStore(convoy.recorder.store, ({ drive }) => Boolean(drive));
  const task = useTask();
  if (!recording) return null;
  return (
    <>
      <Notice
        icon="route"
        text="Your drive is still being recorded on this phone. Nothing is shared until you sign in."
        action={{ label: 'Stop', onPress: () => task.run(stopAndSave) }}
      />
      <TaskError task={task} />
    </>
  );
}
