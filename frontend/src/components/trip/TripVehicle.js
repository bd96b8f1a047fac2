import { useStore } from 'zustand';

import useMyMembership from '../../hooks/useMyMembership';
import useVehicle from '../../hooks/useVehicle';
import { convoy } from '../../services/convoy';
import VehiclePicker from '../garage/VehiclePicker';

const GONE =
  'Your vehicle for this trip is not in your garage. Choose one, or the convoy sees no fuel level.';

/** Which vehicle the user drives in a trip, where there is a choice to make. A change runs as `task`. */
export default function TripVehicle({ trip, task }) {
  const vehicle = useVehicle(useMyMembership(trip)?.vehicleId);
  const hasOthers = useStore(convoy.garage.store, ({ vehicles }) => vehicles.length > 1);
  if (vehicle && !hasOthers) return null;
  const choose = (vehicleId) => task.run(() => convoy.trips.chooseVehicle(trip.id, vehicleId));
  return <VehiclePicker label="Your vehicle" value={vehicle?.id} error={GONE} onChange={choose} />;
}
