import { useState } from 'react';
import { useStore } from 'zustand';

import EmptyState from '../components/base/EmptyState';
import Button from '../components/base/Button';
import LoadingState from '../components/base/LoadingState';
import OnceRestored from '../components/drive/OnceRestored';
import VehicleCard from '../components/garage/VehicleCard';
import VehicleDialog from '../components/garage/VehicleDialog';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import { convoy } from '../services/convoy';

export default function GarageScreen({ navigation }) {
  const { loaded, vehicles } = useStore(convoy.garage.store);
  const [adding, setAdding] = useState(false);
  return (
    <Page title="Garage">
      <OfflineNotice text="Changes are kept on this phone and backed up later." />
      {!loaded && <LoadingState />}
      {loaded && vehicles.length === 0 && (
        <OnceRestored things="vehicles">
          <EmptyState
            icon="car"
            title="No vehicles yet"
            text="Add yours, and Convoy keeps track of its fuel and range."
          />
        </OnceRestored>
      )}
      {vehicles.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => navigation.navigate('RefuelLog', { vehicleId: vehicle.id })}
        />
      ))}
      <Button icon="plus" label="Add a vehicle" onPress={() => setAdding(true)} />
      {adding && <VehicleDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
