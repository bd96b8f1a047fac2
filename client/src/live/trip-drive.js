import { findMember } from '@convoy/core/trip/members';

/** The drive that this phone records in a trip: one for each stretch between pauses. */
export function createTripDrive({ recorder, drives, disk, store, dispatch, onError }) {
  return {
    async start() {
      const { trip, userId } = store.getState();
      let savedCars;
      try {
        savedCars = await disk.readCars();
        await recorder.start({
          vehicleId: findMember(trip, userId).vehicleId,
          tripId: trip.id,
          title: trip.name,
        });
      } catch (failure) {
        return dispatch({ type: 'recordingFailed', failure });
      }
      return dispatch({ type: 'recordingStarted', savedCars });
    },

    finish: ({ tripId }) => recorder.finishTrip(tripId),

    async summarise({ tripId, endedAtMs }) {
      const summarised = (result) =>
        dispatch({ type: 'driveSummarised', tripId, driveId: null, laterDriveId: null, ...result });
      try {
        const { message, laterDrive } = await recorder.finishTrip(tripId, { endedAt: endedAtMs });
        const last = (await drives.ofTrip(tripId)).pop();
        await summarised({ driveId: last?.id ?? null, message, laterDriveId: laterDrive?.id ?? null });
      } catch (error) {
        onError(error);
        await summarised({ failed: true });
      }
    },
  };
}
