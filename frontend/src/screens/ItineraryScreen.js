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
  if (trip.data) {
    return (
      <ItineraryForm
        key={trip.data.routeVersion}
        trip={trip.data}
        onSaved={() => navigation.goBack()}
        onReload={trip.retry}
      />
    );
  }
  return (
    <Page back title="Itinerary">
      {trip.pending && <LoadingState />}
      <TaskError task={trip} />
    </Page>
  );
}
