import { findMember } from '@convoy/core/trip/members';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import SpeakerPill from './SpeakerPill';
import TripCard, { carsIn } from './TripCard';
import UnderWayCard from './UnderWayCard';
import UntoldNotice from './UntoldNotice';

/** The trip that another of the user's phones is sharing in, after this one lost the seat. */
const tripOnOtherPhone = ({ connection, trip, userId }) =>
  connection === 'replaced' && !findMember(trip, userId).paused ? trip : null;

/** What this phone is driving or has paused. */
export default function UnderWay() {
  const navigation = useNavigation();
  const liveTrip = useStore(convoy.live.store, ({ phase, trip }) => (phase === 'live' ? trip : null));
  const pausedTrip = useStore(convoy.live.store, ({ phase, trip }) => (phase === 'paused' ? trip : null));
  const replacedTrip = useStore(convoy.live.store, tripOnOtherPhone);
  const solo = useStore(convoy.solo.store, ({ active }) => active);

  return (
    <>
      <UntoldNotice />
      {liveTrip && (
        <UnderWayCard
          pill={{ status: 'success', label: `Live · ${carsIn(liveTrip)}` }}
          title={liveTrip.name}
          action={{ label: 'Return to trip', onPress: () => navigation.navigate('LiveTrip') }}
        >
          <SpeakerPill />
        </UnderWayCard>
      )}
      {replacedTrip && (
        <UnderWayCard
          pill={{ status: 'warning', icon: 'mobile-screen', label: 'On another phone' }}
          title={replacedTrip.name}
          text="This trip is open on another phone, so this one has stopped sharing and recording."
          action={{
            label: 'Take over',
            onPress: () => navigation.navigate('LocationGate', { trip: replacedTrip }),
          }}
        />
      )}
      {solo && (
        <UnderWayCard
          pill={{ status: 'success', label: 'Recording' }}
          title="Solo drive"
          action={{ label: 'Return to drive', onPress: () => navigation.navigate('SoloDrive') }}
        />
      )}
      {pausedTrip && !replacedTrip && <TripCard trip={pausedTrip} status="warning" standing="Paused" />}
    </>
  );
}
