import { useStore } from 'zustand';

import Button from '../components/base/Button';
import Notice from '../components/base/Notice';
import Section from '../components/base/Section';
import TaskError from '../components/base/TaskError';
import { locationAdvice } from '../components/drive/location-advice';
import LocationCard from '../components/drive/LocationCard';
import LevelCard from '../components/garage/LevelCard';
import VehiclePicker from '../components/garage/VehiclePicker';
import Page from '../components/layout/Page';
import InviteCard from '../components/trip/InviteCard';
import TripVehicle from '../components/trip/TripVehicle';
import { device } from '../device/device';
import useLoaded from '../hooks/useLoaded';
import useMyMembership from '../hooks/useMyMembership';
import useTask from '../hooks/useTask';
import useVehicle from '../hooks/useVehicle';
import useVehicleChoice from '../hooks/useVehicleChoice';
import { overHome } from '../navigation/stack-state';
import { convoy } from '../services/convoy';

const checkAccess = () => convoy.location.check();

export default function LocationGateScreen({ navigation, route }) {
  const given = route.params.trip;
  const trip = useStore(convoy.trips.store, ({ list }) => list.find(({ id }) => id === given?.id) ?? given);
  const checked = useLoaded(checkAccess);
  const access = useStore(convoy.location.store, (location) => location.access);
  const me = useMyMembership(trip);
  const [soloVehicleId, pickVehicle, awaitsVehicles] = useVehicleChoice();
  const vehicle = useVehicle(trip ? me?.vehicleId : soloVehicleId);
  const task = useTask();
  const blocked = Boolean(locationAdvice(access, device.platform));

  const start = () =>
    task.run(async () => {
      if ((await convoy.location.request()) !== 'granted') return;
      await (trip ? convoy.live.start(trip) : convoy.solo.start({ vehicleId: soloVehicleId }));
      navigation.reset(overHome(trip ? 'LiveTrip' : 'SoloDrive'));
    });

  const footer = (
    <>
      <TaskError task={checked} />
      <TaskError task={task} />
      <Button
        icon="play"
        label={access === 'undetermined' ? 'Allow location and start' : 'Start'}
        pending={task.pending}
        disabled={checked.pending || blocked || (!trip && awaitsVehicles)}
        onPress={start}
      />
    </>
  );
  return (
    <Page footer={footer} back title="Before you set off" subtitle={trip?.name ?? 'Solo drive'}>
      {trip && device.platform === 'web' && (
        <Notice
          status="warning"
          text="A browser shares your position only while this page is on screen. Sharing and voice stop when you lock the phone or change apps."
        />
      )}
      {trip && !blocked && <TripVehicle trip={trip} task={task} />}
      {trip?.status === 'draft' && !blocked && <InviteCard trip={trip} />}
      <LocationCard
        access={access}
        audience={
          trip ? 'Only this trip’s members see it, until you leave or it ends.' : 'Nobody else sees it.'
        }
      />
      {!trip && <VehiclePicker allowNone value={soloVehicleId} onChange={pickVehicle} />}
      {vehicle && (
        <Section title={`Fuel · ${vehicle.name}`}>
          <LevelCard vehicle={vehicle} />
        </Section>
      )}
    </Page>
  );
}
