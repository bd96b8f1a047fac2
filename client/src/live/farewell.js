const DRIVE_WAITS = 'Your drive is not saved yet. Free some storage space, then come back to Convoy.';

export const FAREWELLS = {
  ended: (trip) => `${trip.name} has ended. Your location is no longer shared.`,
  left: (trip) => `You have left ${trip.name}.`,
  removed: (trip) => `You are no longer in ${trip.name}. Your location is no longer shared.`,
};

/** Trip Summary's drive, or why there is none. `finished` is the teardown's answer. */
export async function driveToShow({ drives, onError }, trip, finished) {
  if (finished?.failure) return { driveId: null, driveMessage: DRIVE_WAITS };
  // After a pause, the drive to show was saved earlier.
  const drive = finished?.drive ?? (await drives.ofTrip(trip.id).catch(onError))?.pop();
  return { driveId: drive?.id ?? null, driveMessage: drive ? null : (finished?.message ?? null) };
}
