import { device } from '../../device/device';
import { convoy } from '../../services/convoy';
import useShown from './useShown';

const LOCATION_PROBLEMS = {
  approximate: 'Location is approximate.',
  whileUsing: 'Location is not set to Always.',
};

/** The banners that any drive can have: no location, a failure of `task`, and a full disk. */
export default function useDriveBanners(task) {
  const pausedBy = useShown(convoy.recorder.store, (recorder) => recorder.pausedBy);
  const saveError = useShown(convoy.recorder.store, (recorder) => recorder.saveError);
  return [
    pausedBy && {
      id: 'location',
      look: 'danger',
      icon: 'location-pin-lock',
      text: `${LOCATION_PROBLEMS[pausedBy] ?? 'Location is off.'} Recording is paused.`,
      action: { label: 'Open Settings', onPress: () => device.openSettings() },
    },
    task.error && {
      id: 'failure',
      look: 'danger',
      icon: 'circle-exclamation',
      text: task.error.message,
      action: task.error.retryable === false ? undefined : { label: 'Retry', onPress: () => task.retry() },
      onDismiss: task.reset,
    },
    saveError && { id: 'disk', look: 'danger', icon: 'hard-drive', text: saveError },
    task.pending && { id: 'pending', look: 'plain', icon: 'hourglass-half', text: 'One moment…' },
  ];
}
