import { hasRoomForStop } from '@convoy/core/planning/edits';
import { useNavigation } from '@react-navigation/native';

import { useMyId } from '../../hooks/live/useMember';
import { overHome } from '../../navigation/stack-state';
import MenuSheet from '../base/MenuSheet';
import NightModeSwitch from './NightModeSwitch';

/** `show` opens one of TripDialogs by name, or closes them with null. */
export default function TripMenu({ trip, show }) {
  const navigation = useNavigation();
  const leads = useMyId() === trip.leaderId;
  const hasStops = trip.stops.length > 0;
  const opening = (dialog, icon, label, rest) => ({ icon, label, onPress: () => show(dialog), ...rest });

  function editItinerary() {
    show(null);
    navigation.navigate('Itinerary', { tripId: trip.id });
  }

  const forLeader = [
    opening('destination', 'flag-checkered', hasStops ? 'Change destination' : 'Set a destination'),
    hasStops && hasRoomForStop(trip.stops) && opening('addStop', 'plus', 'Add a stop'),
    { icon: 'list-ol', label: 'Edit itinerary', onPress: editItinerary },
    opening('rename', 'pen', 'Rename trip'),
    opening('transfer', 'crown', 'Transfer leader'),
    opening('remove', 'user-minus', 'Remove member'),
  ];
  const items = [
    opening('invite', 'user-plus', 'Invite', { detail: `Code ${trip.inviteCode}` }),
    ...(leads ? forLeader : []),
    opening('pause', 'circle-pause', 'Pause'),
    {
      icon: 'house',
      label: 'Back to Home',
      detail: 'Sharing goes on',
      onPress: () => navigation.reset(overHome()),
    },
    opening('leave', 'arrow-right-from-bracket', 'Leave trip', { danger: true }),
    leads && opening('end', 'circle-stop', 'End trip', { danger: true }),
  ];
  return (
    <MenuSheet title={trip.name} items={items} onClose={() => show(null)}>
      <NightModeSwitch />
    </MenuSheet>
  );
}
