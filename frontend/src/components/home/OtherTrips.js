import { useStore } from 'zustand';

import useFreshTrips from '../../hooks/useFreshTrips';
import { convoy } from '../../services/convoy';
import TripCard from './TripCard';

const REFRESH_MS = 20_000;

/** The trips that the user is in, beside the one that this phone is driving or has paused. */
export default function OtherTrips() {
  const drivenId = useStore(
    convoy.live.store,
    ({ phase, trip }) => (phase === 'live' || phase === 'paused') && trip.id,
  );
  return useFreshTrips(REFRESH_MS)
    .filter(({ id }) => id !== drivenId)
    .map((trip) => (
      <TripCard key={trip.id} trip={trip} standing={trip.status === 'draft' ? 'Planned' : 'On the road'} />
    ));
}
