import { useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { convoy } from '../services/convoy';

export const chosenVehicle = z.string('Add the vehicle that you will drive.');

/**
 * The id of the vehicle that the user picked (null for none), or else of the one last driven, its setter, and
 * whether there is none only because a new install's vehicles have yet to arrive.
 */
export default function useVehicleChoice() {
  const [pickedId, pick] = useState();
  const vehicleId = useStore(convoy.garage.store, ({ vehicles, lastUsedId }) => {
    if (pickedId === null) return null;
    const ids = vehicles.map(({ id }) => id);
    return [pickedId, lastUsedId, ids[0]].find((id) => ids.includes(id));
  });
  const isRestoring = useStore(convoy.sync.store, ({ restored, error }) => !restored && !error);
  return [vehicleId, pick, isRestoring && vehicleId === undefined];
}
