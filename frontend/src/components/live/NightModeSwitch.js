import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import Segmented from '../base/Segmented';

const OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];

export default function NightModeSwitch() {
  const nightMode = useShown(convoy.settings.store, (settings) => settings.nightMode);
  return (
    <Segmented
      label="Day or night colours"
      options={OPTIONS}
      value={nightMode}
      onChange={(chosen) => convoy.settings.update({ nightMode: chosen })}
    />
  );
}
