import { findMember, requirePresent } from '@convoy/core/trip/members';
import { TripRefusal } from '@convoy/core/trip/refusal';
import { cutPiece, lineVersionOf, unpackRoute } from '@convoy/core/wire/route';
import { Lru } from 'toad-cache';
import { ApiError } from '../errors.js';

const KEPT_LINES = 16;
const KEPT_MS = 60_000;

/** Serves a trip's line in pieces. Every car asks for every piece at once, so a line is unpacked once for all. */
export function createTripLines(store) {
  const unpacked = new Lru(KEPT_LINES, KEPT_MS);

  async function routeOf({ id, startedAt, routeVersion }) {
    // A deleted trip's id can be used again, but not with the same start.
    const key = `${id} ${startedAt} ${routeVersion}`;
    const kept = unpacked.get(key);
    if (kept) return kept;
    const route = (await store.read(id))?.route;
    if (route) unpacked.set(key, unpackRoute(route));
    return unpacked.get(key);
  }

  return async function linePiece(tripId, userId, { version, from, count }) {
    const trip = await store.read(tripId, { withPlan: false });
    if (!trip) throw new TripRefusal('not_found');
    requirePresent(trip, userId);
    const isDriving = trip.status === 'active' && findMember(trip, userId).state === 'active';
    const route = isDriving && (await routeOf(trip));
    if (route && lineVersionOf(route) === version) return cutPiece(route, from, count);
    throw new ApiError(409, 'no_such_line', 'The trip has another route by now, or you have not started.');
  };
}
