import useTask from '../../hooks/useTask';
import Dialog from './Dialog';

/** Asks before `onConfirm`, which cannot be undone, and closes once that has succeeded. */
export default function ConfirmDialog({ label, kind = 'danger', onConfirm, onClose, ...dialog }) {
  const task = useTask();
  const confirm = () =>
    task.run(async () => {
      await onConfirm();
      onClose();
    });
  return <Dialog task={task} confirm={{ label, kind, onPress: confirm }} onClose={onClose} {...dialog} />;
}
