import { presentMembers } from '@convoy/core/trip/members';
import { useNavigation } from '@react-navigation/native';

import UnderWayCard from './UnderWayCard';

export function carsIn(trip) {
  const count = presentMembers(trip).length;
  return count === 1 ? '1 car' : `${count} cars`;
}

/** Opens the plan of a trip that this phone is not sharing in. */
export default function TripCard({ trip, status, standing }) {
  const navigation = useNavigation();
  return (
    <UnderWayCard
      pill={{ status, label: `${standing} · ${carsIn(trip)}` }}
      title={trip.name}
      action={{ label: 'Open trip', onPress: () => navigation.navigate('TripPlan', { tripId: trip.id }) }}
    />
  );
}
