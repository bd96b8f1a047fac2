import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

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

async function lookUp(code) {
  const [own, preview] = await Promise.all([convoy.trips.ownWithCode(code), convoy.trips.preview(code)]);
  return { ...preview, ownTripId: own?.id };
}

/** Shows whose trip a well-formed `code` opens, and joins it. A trip that the user is in already just opens. */
export default function JoinForm({ code }) {
  const navigation = useNavigation();
  const preview = useLoaded(useCallback(() => lookUp(code), [code]));
  const ownTripId = preview.data?.ownTripId;
  const [vehicleId, pickVehicle, awaitsVehicles] = useVehicleChoice();
  const form = useForm({
    initial: {},
    read: () => read({ vehicleId }),
    async save(values) {
      const trip = await convoy.trips.join({ ...values, code });
      navigation.replace('TripPlan', { tripId: trip.id });
      if (trip.status === 'active') navigation.navigate('LocationGate', { trip });
    },
  });

  useEffect(() => {
    if (ownTripId) navigation.replace('TripPlan', { tripId: ownTripId });
  }, [navigation, ownTripId]);

  if (preview.pending || ownTripId) return <LoadingState text="Looking for the trip…" />;
  if (!preview.data) return <TaskError task={preview} />;
  return (
    <>
      <Card>
        <AppText variant="heading">{preview.data.name}</AppText>
        <AppText tone="inkSoft">Led by {preview.data.leaderName}</AppText>
      </Card>
      <VehiclePicker value={vehicleId} error={form.field('vehicleId').error} onChange={pickVehicle} />
      <TaskError task={form.task} />
      <Button
        label="Join"
        pending={form.task.pending}
        disabled={awaitsVehicles}
        onPress={() => form.submit()}
      />
    </>
  );
}
