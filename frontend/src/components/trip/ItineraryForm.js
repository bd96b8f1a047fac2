import { reachedStopIds } from '@convoy/core/live/trip-copy';

import useForm, { readerFor } from '../../hooks/useForm';
import useRoutePreview from '../../hooks/useRoutePreview';
import useWhereAmI from '../../hooks/useWhereAmI';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import LeaveGuard from '../layout/LeaveGuard';
import Page from '../layout/Page';
import { editable, editedStops } from './edited-stops';
import ItineraryEditor from './ItineraryEditor';
import RouteWarnings from './RouteWarnings';

const read = readerFor({ stops: editedStops });

export default function ItineraryForm({ trip, onSaved, onReload }) {
  const form = useForm({
    initial: { stops: editable(trip.stops), avoid: trip.avoid },
    read,
    async save({ stops }) {
      await convoy.trips.saveItinerary(trip, stops, form.typed.avoid);
      onSaved();
    },
  });
  const runningTrip = trip.status === 'active' ? trip : undefined;
  const here = useWhereAmI();
  const preview = useRoutePreview({ ...form.typed, runningTrip, from: here });
  const { error } = form.field('stops');
  const failure = form.task.error;

  const footer = (
    <>
      {error ? (
        <Notice status="danger" text={error} />
      ) : (
        <RouteWarnings stops={form.typed.stops} preview={preview.data} />
      )}
      {failure?.code === 'stale_version' ? (
        <Notice status="danger" text={failure.message} action={{ label: 'Reload', onPress: onReload }} />
      ) : (
        <TaskError task={failure ? form.task : preview} />
      )}
      <Button
        label="Save for everyone"
        pending={form.task.pending}
        // The leader sees a route before it replaces another.
        disabled={preview.pending || Boolean(runningTrip && !preview.data)}
        onPress={() => form.submit()}
      />
    </>
  );
  return (
    <Page back title="Itinerary" subtitle={trip.name} footer={footer}>
      <ItineraryEditor
        form={form}
        preview={{ ...preview, error: null }}
        here={here}
        doneStopIds={runningTrip && reachedStopIds(trip, trip.leaderId)}
      />
      <LeaveGuard when={form.dirty && !form.task.pending} />
    </Page>
  );
}
