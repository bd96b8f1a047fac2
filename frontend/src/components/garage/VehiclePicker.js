import { useState } from 'react';
import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import Choice from '../base/Choice';
import Labelled from '../base/Labelled';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import OnceRestored from '../drive/OnceRestored';
import { FUEL_TYPES } from './fuel-types';
import VehicleDialog from './VehicleDialog';

/** With `allowNone`, a drive may be in none of the user's vehicles, which is the value null. */
export default function VehiclePicker({ label = 'Vehicle', allowNone, value, error, onChange }) {
  const vehicles = useStore(convoy.garage.store, (garage) => garage.vehicles);
  const [adding, setAdding] = useState(false);
  return (
    <Labelled label={label} error={value ? undefined : error}>
      {vehicles.length === 0 && <OnceRestored things="vehicles" />}
      <ListCard>
        {vehicles.map(({ id, name, fuelType }) => (
          <Choice
            key={id}
            role="radio"
            icon={FUEL_TYPES[fuelType].icon}
            label={name}
            value={id === value}
            onChange={() => onChange(id)}
          />
        ))}
        {allowNone && (
          <Choice
            role="radio"
            icon="user"
            label="No vehicle"
            detail="A ride in someone else’s car"
            value={!value}
            onChange={() => onChange(null)}
          />
        )}
        <ListRow icon="plus" label="Add a vehicle" onPress={() => setAdding(true)} />
      </ListCard>
      {adding && <VehicleDialog onAdded={({ id }) => onChange(id)} onClose={() => setAdding(false)} />}
    </Labelled>
  );
}
