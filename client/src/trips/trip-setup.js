import { hasItinerary } from '@convoy/core/planning/edits';
import { newTripForm } from '@convoy/core/schemas/trip';
import { findMember } from '@convoy/core/trip/members';
import { checkForm } from '../api/failure.js';

/** One form's tries at creating a trip. However many replies are lost, they make one trip, as last described. */
export function createTripSetup({ device, api, outbox, prepare, remember, isSameAccount }) {
  const id = device.randomId();
  let mayExist = false;
  let isDiscarded = false;
  let isDone = false;
  let saving = Promise.resolve();

  // The server answers a repeated id with the trip as first made, which the form may have moved on from.
  async function send({ name, vehicleId, stops, avoid }) {
    await prepare(vehicleId);
    if (isDiscarded) return null;
    mayExist ||= device.network.isOnline();
    let trip = await api.post('/trips', { id, name, vehicleId, stops, avoid });
    if (trip.name !== name) trip = await api.patch(`/trips/${id}`, { name });
    if (findMember(trip, trip.leaderId).vehicleId !== vehicleId) {
      trip = await api.put(`/trips/${id}/vehicle`, { vehicleId });
    }
    if (hasItinerary(trip, { stops, avoid })) return trip;
    return api.put(`/trips/${id}/itinerary`, { stops, avoid, baseVersion: trip.routeVersion });
  }

  const end = () =>
    mayExist && isSameAccount() && outbox.add({ tripId: id, action: 'end', body: {}, silent: true });

  return {
    /** Resolves to the trip, or to null if the form was discarded meanwhile. */
    async save(values) {
      saving = send(checkForm(newTripForm, values));
      const trip = await saving;
      isDone = !isDiscarded;
      return isDone ? remember(trip) : null;
    },

    /** Ends whatever an unfinished save has made: at once, and again after a call that is still on its way. */
    async discard() {
      if (isDone) return;
      isDiscarded = true;
      await end();
      await saving.then(end, end);
    },
  };
}
