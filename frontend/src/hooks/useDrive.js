import { useCallback } from 'react';
import { useStore } from 'zustand';

import { convoy } from '../services/convoy';
import useLoaded from './useLoaded';

export default function useDrive(driveId) {
  const revision = useStore(convoy.drives.store, (drives) => drives.revision);
  return useLoaded(
    useCallback(async () => driveId && convoy.drives.get(driveId), [driveId]),
    revision,
  );
}
