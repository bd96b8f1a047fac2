import { hasItinerary } from '@convoy/core/planning/edits';
import { newTripForm } from '@convoy/core/schemas/trip';
import { findMember } from '@convoy/core/trip/members';
import { checkForm } from '../api/failure.js';

/** One form's tries at creating a trip. However many replies are lost, they make one trip, as last described. */
export function createTripSetup({ device, api, outbox, prepare, remember, isSameAccount }) {
  const id = device.randomId();
  // The least that makes the trip, once a call that may have made it has set off.
  let bare = null;
  let isDiscarded = false;
  let isDone = false;

  // The server answers a repeated id with the trip as first made, which the form may have moved on from.
  async function send({ name, vehicleId, stops, avoid }) {
    await prepare(vehicleId);
    if (isDiscarded) return null;
    if (device.network.isOnline()) bare = { id, name, vehicleId, stops: [] };
    let trip = await api.post('/trips', { id, name, vehicleId, stops, avoid });
    if (isDiscarded) return null;
    if (trip.name !== name) trip = await api.patch(`/trips/${id}`, { name });
    if (findMember(trip, trip.leaderId).vehicleId !== vehicleId) {
      trip = await api.put(`/trips/${id}/vehicle`, { vehicleId });
    }
    if (hasItinerary(trip, { stops, avoid })) return trip;
    return api.put(`/trips/${id}/itinerary`, { stops, avoid, baseVersion: trip.routeVersion });
  }

  return {
    /** Resolves to the trip, or to null if the form was discarded meanwhile. */
    async save(values) {
      const trip = await send(checkForm(newTripForm, values));
      isDone = !isDiscarded;
      return isDone ? remember(trip) : null;
    },

    /**
     * Ends whatever an unfinished save has made. Its call may reach the server at any later time, so the trip is
     * first made for certain, and that call then finds it ended.
     */
    async discard() {
      if (isDone || isDiscarded) return;
      isDiscarded = true;
      if (!bare || !isSameAccount()) return;
      await Promise.all([
        outbox.add({ tripId: id, action: 'create', body: bare }),
        // With its real age, the End would be older than the trip, and so void.
        outbox.add({ tripId: id, action: 'end', body: { ageMs: 0 }, silent: true }),
      ]);
    },
  };
}
