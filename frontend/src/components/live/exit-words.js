import { reasonNotSaved } from '@convoy/core/drives/metrics';
import { nextLeader } from '@convoy/core/trip/members';

/** Who leads once `userId` has left, as a sentence. It is empty if the lead stays where it is. */
export function leadAfterLeaving(trip, userId) {
  const successor = trip.leaderId === userId && nextLeader(trip);
  return successor ? `${successor.displayName} becomes the leader.` : '';
}

/** What stopping now does with the recorder's open drive. */
export function driveAfterStopping({ drive, fix }) {
  if (!drive) return '';
  const isTooShort = reasonNotSaved({ ...drive, last: fix ?? drive.distanceM > 0 });
  return isTooShort ? 'Your drive is too short to be saved.' : 'Your drive is saved.';
}
