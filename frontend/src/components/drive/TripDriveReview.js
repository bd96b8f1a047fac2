import { useCallback } from 'react';
import { useStore } from 'zustand';

import useLoaded from '../../hooks/useLoaded';
import { convoy } from '../../services/convoy';
import Notice from '../base/Notice';
import SaveOrDiscard from './SaveOrDiscard';

/** All of the user's drives on a trip, as one. `message` says why the last was not saved. */
export default function TripDriveReview({ tripId, message, laterDriveId, onDone }) {
  const revision = useStore(convoy.drives.store, (drives) => drives.revision);
  const loading = useLoaded(
    useCallback(() => convoy.drives.ofTrip(tripId), [tripId]),
    revision,
  );
  const drives = loading.data ?? [];
  return (
    <>
      {Boolean(laterDriveId) && <Notice text="What you drove afterwards is in History as a solo drive." />}
      <SaveOrDiscard drives={drives} loading={loading} message={!drives.length && message} onDone={onDone} />
    </>
  );
}
