import { findMember } from '@convoy/core/trip/members';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import useFreshTrips from '../../hooks/useFreshTrips';
import { convoy } from '../../services/convoy';
import SpeakerPill from './SpeakerPill';
import UnderWayCard from './UnderWayCard';
import UntoldNotice from './UntoldNotice';

const REFRESH_MS = 20_000;

function carsIn({ members }) {
  const count = members.filter(({ state }) => state !== 'left').length;
  return count === 1 ? '1 car' : `${count} cars`;
}

/** The trip that another of the user's phones is sharing in, after this one lost the seat. */
const tripOnOtherPhone = ({ connection, trip, userId }) =>
  connection === 'replaced' && !findMember(trip, userId).paused ? trip : null;

/** The active trip or solo drive first, then the other trips that the user is in. */
export default function UnderWay() {
  const navigation = useNavigation();
  const trips = useFreshTrips(REFRESH_MS);
  const liveTrip = useStore(convoy.live.store, ({ phase, trip }) => (phase === 'live' ? trip : null));
  const pausedId = useStore(convoy.live.store, ({ phase, trip }) => phase === 'paused' && trip.id);
  const replacedTrip = useStore(convoy.live.store, tripOnOtherPhone);
  const solo = useStore(convoy.solo.store, ({ active }) => active);

  function pillOf(trip) {
    if (trip.id === pausedId) return { status: 'warning', label: `Paused · ${carsIn(trip)}` };
    return { label: `${trip.status === 'draft' ? 'Planned' : 'On the road'} · ${carsIn(trip)}` };
  }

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
      {trips
        .filter(({ id }) => id !== (liveTrip ?? replacedTrip)?.id)
        .map((trip) => (
          <UnderWayCard
            key={trip.id}
            pill={pillOf(trip)}
            title={trip.name}
            action={{
              label: 'Open trip',
              onPress: () => navigation.navigate('TripPlan', { tripId: trip.id }),
            }}
          />
        ))}
    </>
  );
}
