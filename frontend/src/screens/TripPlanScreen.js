import { useState } from 'react';

import EmptyState from '../components/base/EmptyState';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import TripNameDialog from '../components/trip/TripNameDialog';
import TripPlan from '../components/trip/TripPlan';
import useFreshTrips from '../hooks/useFreshTrips';
import useMyMembership from '../hooks/useMyMembership';

const REFRESH_MS = 5000;

export default function TripPlanScreen({ route }) {
  const trip = useFreshTrips(REFRESH_MS).find(({ id }) => id === route.params.tripId);
  const leads = useMyMembership(trip)?.role === 'leader';
  const [renaming, setRenaming] = useState(false);
  const rename = { icon: 'pen', label: 'Rename trip', onPress: () => setRenaming(true) };
  return (
    <Page back title={trip?.name ?? 'Trip'} action={leads ? rename : undefined}>
      <OfflineNotice text="This is the trip as it last was." />
      {trip ? (
        <TripPlan trip={trip} />
      ) : (
        <EmptyState
          icon="flag-checkered"
          title="This trip is over for you"
          text="It has ended, or you are no longer a member."
        />
      )}
      {leads && renaming && <TripNameDialog trip={trip} onClose={() => setRenaming(false)} />}
    </Page>
  );
}
