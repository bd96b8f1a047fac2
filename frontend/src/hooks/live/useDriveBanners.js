import { device } from '../../device/device';
import { convoy } from '../../services/convoy';
import useShown from './useShown';

const LOCATION_PROBLEMS = {
  approximate: 'Location is approximate.',
  whileUsing: 'Location is not set to Always.',
};

/** The banners that any drive can have: recording paused for want of location, and a failure of `task`. */
export default function useDriveBanners(task) {
  const pausedBy = useShown(convoy.recorder.store, (recorder) => recorder.pausedBy);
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
    task.pending && { id: 'pending', look: 'plain', icon: 'hourglass-half', text: 'One moment…' },
  ];
}
