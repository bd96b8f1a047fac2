import { useNavigation } from '@react-navigation/native';

import useShown from '../../hooks/live/useShown';
import { overHome } from '../../navigation/stack-state';
import { convoy } from '../../services/convoy';
import MenuSheet from '../base/MenuSheet';
import RefuelDialog from '../garage/RefuelDialog';
import PlacePicker from '../trip/PlacePicker';
import NightModeSwitch from './NightModeSwitch';

/** Whichever menu or dialog `shown` names: 'menu', 'destination' or 'refuel'. */
export default function SoloDialogs({ destination, shown, show, task }) {
  const navigation = useNavigation();
  const vehicleId = useShown(convoy.recorder.store, ({ drive }) => drive?.vehicleId);
  const onClose = () => show(null);

  function guideTo(place) {
    onClose();
    task.run(() => convoy.solo.setDestination(place));
  }

  if (shown === 'destination') return <PlacePicker title="Destination" onPick={guideTo} onClose={onClose} />;
  if (shown === 'refuel') return <RefuelDialog vehicleId={vehicleId} onClose={onClose} />;

  const items = [
    {
      icon: 'flag-checkered',
      label: destination ? 'Change destination' : 'Set a destination',
      onPress: () => show('destination'),
    },
    destination && { icon: 'xmark', label: 'Stop guidance', onPress: () => guideTo(null) },
    vehicleId && { icon: 'gas-pump', label: 'Log a refuel', onPress: () => show('refuel') },
    {
      icon: 'house',
      label: 'Back to Home',
      detail: 'Recording goes on',
      onPress: () => navigation.reset(overHome()),
    },
  ];
  return (
    <MenuSheet title="Solo drive" items={items} onClose={onClose}>
      <NightModeSwitch />
    </MenuSheet>
  );
}
