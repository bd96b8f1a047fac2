import { useCallback } from 'react';

import TaskError from '../components/base/TaskError';
import LoadingState from '../components/base/LoadingState';
import Page from '../components/layout/Page';
import ItineraryForm from '../components/trip/ItineraryForm';
import useLoaded from '../hooks/useLoaded';
import { convoy } from '../services/convoy';

export default function ItineraryScreen({ navigation, route }) {
  const { tripId } = route.params;
  const trip = useLoaded(useCallback(() => convoy.trips.get(tripId), [tripId]));
  return (
    <Page back title="Itinerary" subtitle={trip.data?.name}>
      {trip.pending && <LoadingState />}
      <TaskError task={trip} />
      {trip.data && (
        <ItineraryForm
          key={trip.data.routeVersion}
          trip={trip.data}
          onSaved={() => navigation.goBack()}
          onReload={trip.retry}
        />
      )}
    </Page>
  );
}
