import { useStore } from 'zustand';

import { convoy } from '../services/convoy';

export default function useVehicle(vehicleId) {
  return useStore(convoy.garage.store, ({ vehicles }) => vehicles.find(({ id }) => id === vehicleId));
}
