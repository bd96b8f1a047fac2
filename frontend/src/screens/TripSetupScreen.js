import { tripName } from '@convoy/core/schemas/trip';
import { useState } from 'react';
import { z } from 'zod';

import Button from '../components/base/Button';
import Field from '../components/base/Field';
import Labelled from '../components/base/Labelled';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import TaskError from '../components/base/TaskError';
import VehiclePicker from '../components/garage/VehiclePicker';
import LeaveGuard from '../components/layout/LeaveGuard';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import PlacePicker from '../components/trip/PlacePicker';
import useForm, { readerFor } from '../hooks/useForm';
import useVehicleChoice, { chosenVehicle } from '../hooks/useVehicleChoice';
import { convoy } from '../services/convoy';

const read = readerFor({
  name: tripName,
  vehicleId: chosenVehicle,
  destination: z.looseObject({}, 'Choose where the trip goes.'),
});

export default function TripSetupScreen({ navigation }) {
  const [vehicleId, pickVehicle] = useVehicleChoice();
  const [choosing, setChoosing] = useState(false);
  const form = useForm({
    initial: { name: '', destination: null },
    read: (typed) => read({ ...typed, vehicleId }),
    async save({ destination, ...values }, { startNow }) {
      const trip = await convoy.trips.create({ ...values, stops: [destination] });
      navigation.replace('TripPlan', { tripId: trip.id });
      if (startNow) navigation.navigate('LocationGate', { trip });
    },
  });
  const destination = form.field('destination');

  function choose(place) {
    destination.onChange(place);
    setChoosing(false);
  }

  return (
    <Page back title="New trip">
      <OfflineNotice text="Creating a trip needs one." />
      <Field label="Trip name" {...form.field('name')} />
      <Labelled label="Destination" error={destination.error}>
        <ListCard>
          <ListRow
            icon={destination.value ? 'flag-checkered' : 'magnifying-glass'}
            label={destination.value?.label ?? 'Choose a destination'}
            detail={destination.value && 'Tap to change'}
            onPress={() => setChoosing(true)}
          />
        </ListCard>
      </Labelled>
      <VehiclePicker value={vehicleId} error={form.field('vehicleId').error} onChange={pickVehicle} />
      <TaskError task={form.task} />
      <Button
        label="Create and start"
        pending={form.task.pending}
        onPress={() => form.submit({ startNow: true })}
      />
      <Button
        kind="outline"
        label="Plan for later"
        disabled={form.task.pending}
        onPress={() => form.submit({ startNow: false })}
      />
      {choosing && <PlacePicker title="Destination" onPick={choose} onClose={() => setChoosing(false)} />}
      <LeaveGuard when={form.dirty} />
    </Page>
  );
}
