import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import useForm, { readerFor } from '../../hooks/useForm';
import useLoaded from '../../hooks/useLoaded';
import useVehicleChoice, { chosenVehicle } from '../../hooks/useVehicleChoice';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Card from '../base/Card';
import TaskError from '../base/TaskError';
import AppText from '../base/AppText';
import LoadingState from '../base/LoadingState';
import VehiclePicker from '../garage/VehiclePicker';

const read = readerFor({ vehicleId: chosenVehicle });

/** Shows whose trip a well-formed `code` opens, and joins it. */
export default function JoinForm({ code }) {
  const navigation = useNavigation();
  const preview = useLoaded(useCallback(() => convoy.trips.preview(code), [code]));
  const [vehicleId, pickVehicle] = useVehicleChoice();
  const form = useForm({
    initial: {},
    read: () => read({ vehicleId }),
    async save(values) {
      const trip = await convoy.trips.join({ ...values, code });
      navigation.replace('TripPlan', { tripId: trip.id });
      if (trip.status === 'active') navigation.navigate('LocationGate', { trip });
    },
  });

  if (preview.pending) return <LoadingState text="Looking for the trip…" />;
  if (!preview.data) return <TaskError task={preview} />;
  return (
    <>
      <Card>
        <AppText variant="heading">{preview.data.name}</AppText>
        <AppText tone="inkSoft">Led by {preview.data.leaderName}</AppText>
      </Card>
      <VehiclePicker value={vehicleId} error={form.field('vehicleId').error} onChange={pickVehicle} />
      <TaskError task={form.task} />
      <Button label="Join" pending={form.task.pending} onPress={() => form.submit()} />
    </>
  );
}
