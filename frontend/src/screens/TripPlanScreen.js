import EmptyState from '../components/base/EmptyState';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import TripPlan from '../components/trip/TripPlan';
import useFreshTrips from '../hooks/useFreshTrips';

const REFRESH_MS = 5000;

export default function TripPlanScreen({ route }) {
  const trip = useFreshTrips(REFRESH_MS).find(({ id }) => id === route.params.tripId);
  return (
    <Page back title={trip?.name ?? 'Trip'}>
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
    </Page>
  );
}
