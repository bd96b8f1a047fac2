import { formatDuration } from '@convoy/core/units/format';
import { useCallback, useEffect } from 'react';

import FigureCards from '../components/base/FigureCards';
import Section from '../components/base/Section';
import DriveReview from '../components/drive/DriveReview';
import Page from '../components/layout/Page';
import MemberList from '../components/trip/MemberList';
import StopArrivals from '../components/trip/StopArrivals';
import useLoaded from '../hooks/useLoaded';
import { convoy } from '../services/convoy';

const REASONS = { ended: 'Trip ended', left: 'You left the trip', removed: 'The leader removed you' };

const secondsLong = ({ startedAt, createdAt, endedAt }) =>
  (new Date(endedAt ?? Date.now()) - new Date(startedAt ?? createdAt)) / 1000;

export default function TripSummaryScreen({ navigation, route }) {
  const { outcome } = route.params;
  // The server may know of arrivals that this phone missed; without it, the phone's copy serves.
  const fresh = useLoaded(useCallback(() => convoy.trips.get(outcome.tripId), [outcome.tripId]));
  const trip = fresh.data ?? outcome.trip;

  useEffect(() => navigation.addListener('beforeRemove', () => convoy.live.dismissOutcome()), [navigation]);

  return (
    <Page back title={trip.name} subtitle={`${REASONS[outcome.reason]}. Sharing and voice are off.`}>
      <FigureCards
        figures={[
          { label: 'Trip duration', value: formatDuration(secondsLong(trip)) },
          { label: 'Cars', value: String(trip.members.length) },
        ]}
      />
      <Section title="Stops">
        <StopArrivals trip={trip} unreached="Not reached" />
      </Section>
      <Section title="Members">
        <MemberList members={trip.members} />
      </Section>
      <Section title="Your drive">
        <DriveReview
          driveId={outcome.driveId}
          message={outcome.driveMessage}
          onDone={() => navigation.popTo('Tabs')}
        />
      </Section>
    </Page>
  );
}
