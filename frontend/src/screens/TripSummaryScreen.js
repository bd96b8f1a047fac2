import { tripFigures } from '@convoy/core/trip/summary';
import { formatDuration } from '@convoy/core/units/format';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import FigureCards from '../components/base/FigureCards';
import Section from '../components/base/Section';
import TripDriveReview from '../components/drive/TripDriveReview';
import UntoldNotice from '../components/home/UntoldNotice';
import Page from '../components/layout/Page';
import DriveAgain from '../components/trip/DriveAgain';
import MemberList from '../components/trip/MemberList';
import StopArrivals from '../components/trip/StopArrivals';
import { useMyId } from '../hooks/live/useMember';
import useLoaded from '../hooks/useLoaded';
import { convoy } from '../services/convoy';

const REASONS = { ended: 'Trip ended', left: 'You left the trip', removed: 'The leader removed you' };

/** An End or Leave that arrives late can count for less than it did on this phone, which the server then shows. */
function headline(outcome, fresh) {
  if (fresh.data?.status === 'active') return 'The trip goes on from your other phone. This one has stopped.';
  return `${REASONS[fresh.error?.reason ?? outcome.reason]}. Sharing and voice are off.`;
}

export default function TripSummaryScreen({ navigation, route }) {
  const { outcome } = route.params;
  const isUntold = useStore(convoy.live.store, ({ untold }) =>
    untold.some(({ tripId }) => tripId === outcome.tripId),
  );
  // The server may know of arrivals that this phone missed; without it, the phone's copy serves.
  const fresh = useLoaded(
    useCallback(() => convoy.trips.get(outcome.tripId), [outcome.tripId]),
    isUntold,
  );
  const trip = fresh.data?.status === 'ended' ? fresh.data : outcome.trip;
  const { durationS, carCount } = tripFigures(trip, useMyId());
  const subtitle = isUntold ? 'Sharing and voice have stopped on this phone only.' : headline(outcome, fresh);

  useEffect(() => navigation.addListener('beforeRemove', () => convoy.live.dismissOutcome()), [navigation]);

  return (
    <Page back title={trip.name} subtitle={subtitle}>
      <UntoldNotice tripId={trip.id} />
      <FigureCards
        figures={[
          { label: 'Trip duration', value: formatDuration(durationS) },
          { label: carCount === 1 ? 'Car' : 'Cars', value: String(carCount) },
        ]}
      />
      <Section title="Stops">
        <StopArrivals trip={trip} unreached="Not reached" />
        {trip.stops.length > 0 && <DriveAgain load={async () => trip} />}
      </Section>
      <Section title="Members">
        <MemberList members={trip.members} isSummary />
      </Section>
      <Section title="Your drive">
        <TripDriveReview
          tripId={trip.id}
          laterDriveId={outcome.laterDriveId}
          message={outcome.driveMessage}
          onDone={() => navigation.popTo('Tabs')}
        />
      </Section>
    </Page>
  );
}
