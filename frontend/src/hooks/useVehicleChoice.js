import { useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { convoy } from '../services/convoy';

export const chosenVehicle = z.string('Add the vehicle that you will drive.');

/** The id of the vehicle that the user picked (null for none), or else of the one last driven, and its setter. */
export default function useVehicleChoice() {
  const [pickedId, pick] = useState();
  const vehicleId = useStore(convoy.garage.store, ({ vehicles, lastUsedId }) => {
    if (pickedId === null) return null;
    const ids = vehicles.map(({ id }) => id);
    return [pickedId, lastUsedId, ids[0]].find((id) => ids.includes(id));
  });
  return [vehicleId, pick];
}
