import { tripName } from '@convoy/core/schemas/trip';
import { useEffect, useState } from 'react';

import Button from '../components/base/Button';
import Choice from '../components/base/Choice';
import Field from '../components/base/Field';
import Notice from '../components/base/Notice';
import Row, { GROW } from '../components/base/Row';
import TaskError from '../components/base/TaskError';
import VehiclePicker from '../components/garage/VehiclePicker';
import LeaveGuard from '../components/layout/LeaveGuard';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import { editable, editedStops } from '../components/trip/edited-stops';
import ItineraryEditor from '../components/trip/ItineraryEditor';
import RouteWarnings from '../components/trip/RouteWarnings';
import useForm, { readerFor } from '../hooks/useForm';
import useRoutePreview from '../hooks/useRoutePreview';
import useVehicleChoice, { chosenVehicle } from '../hooks/useVehicleChoice';
import useWhereAmI from '../hooks/useWhereAmI';
import { convoy } from '../services/convoy';

const SHARED = { name: tripName, vehicleId: chosenVehicle };
const readFollowing = readerFor({ ...SHARED, stops: editedStops });
const readPlanned = readerFor({
  ...SHARED,
  stops: editedStops.refine((stops) => stops.length > 0, 'Choose where the trip goes.'),
});

/** With a `plan` of `{name, stops, avoid}`, the form starts from that. */
export default function TripSetupScreen({ navigation, route }) {
  const { name = '', stops = [], avoid = [] } = route.params?.plan ?? {};
  const [setup] = useState(convoy.trips.beginSetup);
  const [vehicleId, pickVehicle, awaitsVehicles] = useVehicleChoice();
  const [follows, setFollows] = useState(false);
  const form = useForm({
    initial: { name, avoid, stops: editable(stops) },
    read: (typed) => (follows ? readFollowing : readPlanned)({ ...typed, vehicleId }),
    async save(values, { startNow }) {
      const trip = await setup.save({ ...values, avoid: form.typed.avoid });
      if (!trip) return;
      navigation.replace('TripPlan', { tripId: trip.id });
      if (startNow) navigation.navigate('LocationGate', { trip });
    },
  });
  const here = useWhereAmI();
  const preview = useRoutePreview({ ...form.typed, from: here });
  const isChecking = awaitsVehicles || (preview.pending && form.typed.stops.length > 0);

  useEffect(() => () => void setup.discard(), [setup]);

  function follow(value) {
    setFollows(value);
    form.field('stops').onChange(form.typed.stops);
  }

  const vehicleError = vehicleId ? undefined : form.field('vehicleId').error;
  const error = form.field('stops').error ?? vehicleError;
  const footer = (
    <>
      {error ? (
        <Notice status="danger" text={error} />
      ) : (
        <RouteWarnings stops={form.typed.stops} preview={preview.data} />
      )}
      <TaskError task={form.task} />
      <Row>
        <Button
          kind="outline"
          label="Plan for later"
          style={GROW}
          disabled={form.task.pending || isChecking}
          onPress={() => form.submit({ startNow: false })}
        />
        <Button
          label="Create and start"
          style={GROW}
          pending={form.task.pending}
          disabled={isChecking}
          onPress={() => form.submit({ startNow: true })}
        />
      </Row>
    </>
  );
  return (
    <Page back title="New trip" footer={footer}>
      <OfflineNotice text="Creating a trip needs one." />
      <Field label="Trip name" {...form.field('name')} />
      <ItineraryEditor
        form={form}
        preview={preview}
        here={here}
        onImported={(file) => form.typed.name || form.field('name').onChange(file.name)}
        whenEmpty={
          <Choice
            icon="people-line"
            label="Follow the leader"
            detail="No destination, for now"
            value={follows}
            onChange={follow}
          />
        }
      />
      <VehiclePicker value={vehicleId} error={vehicleError} onChange={pickVehicle} />
      <LeaveGuard when={form.dirty} />
    </Page>
  );
}
