import { endedTrip, endIfDue } from '@convoy/core/trip/automatic-end';
import { AUTOMATIC_END_AFTER_MS } from '@convoy/core/trip/limits';
import { TripRefusal } from '@convoy/core/trip/refusal';
import { eraseDeleted } from '../db/erase.js';
import { inChunks } from '../db/in-chunks.js';
import { dueTripIds, postponeAbandonment, tripRevisions } from '../models/trip-lookups.js';
import { loadTrip, lockTrip, saveTrip } from '../models/trips.js';

const POSTPONE_EVERY_MS = 60_000;
const UNSTORED_END = 'trip.unstoredEnd';

export const tripTopic = (tripId) => `trip:${tripId}`;

/** The one way in which a trip is read or changed. */
export function createTripStore({ db, config, clock, cluster, log }) {
  // When each trip ended whose End the database could not take, as on a full disk.
  const unstoredEnds = new Map();
  cluster.subscribe(UNSTORED_END, ({ id, endedAt }) => unstoredEnds.set(id, endedAt));

  const asItStands = (trip, now) =>
    trip.status !== 'ended' && unstoredEnds.has(trip.id)
      ? endedTrip(trip, 'leader', unstoredEnds.get(trip.id))
      : endIfDue(trip, now);

  /** A trip whose time is up reads as ended, whether or not a node has got round to ending it. */
  async function read(tripId, options) {
    const snapshot = db.transaction().setIsolationLevel('repeatable read');
    const trip = await snapshot.execute((trx) => loadTrip(trx, tripId, options));
    return trip && asItStands(trip, clock.now());
  }

  /**
   * Applies `rule(trip, now)` under the trip's lock. By the time it resolves, the change is committed and this
   * node's room has acted on it.
   */
  async function change(tripId, rule) {
    const { before, after } = await db.transaction().execute(async (trx) => {
      const before = await lockTrip(trx, tripId);
      if (!before) throw new TripRefusal('not_found');
      const now = clock.now();
      const next = rule(asItStands(before, now), now);
      return { before, after: next === before ? before : await saveTrip(trx, before, next) };
    });
    if (after !== before) cluster.publish(tripTopic(tripId), { type: 'state', trip: after });
    if (before.route && after.status === 'ended') {
      await eraseDeleted({ db, config }).catch((err) => log.warn({ err }, 'Could not flush an erased route'));
    }
    return after;
  }

  /**
   * As `change`, but an end that cannot be stored still closes the trip's rooms and keeps them shut. The call
   * fails all the same, so that the phone repeats it and a restart cannot bring the trip back.
   */
  async function end(tripId, rule) {
    try {
      return await change(tripId, rule);
    } catch (error) {
      if (error instanceof TripRefusal) throw error;
      const trip = rule(await read(tripId), clock.now());
      if (trip.endReason === 'leader') {
        cluster.publish(UNSTORED_END, { id: tripId, endedAt: trip.endedAt });
        cluster.publish(tripTopic(tripId), { type: 'state', trip });
      }
      throw error;
    }
  }

  /** For a trip that may have been deleted since it was looked up. */
  const changeIfThere = (tripId, rule) =>
    change(tripId, rule).catch((error) => {
      if (error.code !== 'not_found') throw error;
    });

  return {
    read,
    change,
    end,
    changeIfThere,
    create: (trip) => db.transaction().execute((trx) => saveTrip(trx, null, trip)),

    async revisionsOf(tripIds) {
      const rows = await inChunks(tripIds, (ids) => tripRevisions(db, ids));
      return new Map(rows.map(({ id, revision }) => [id, revision]));
    },

    /** Restarts the 72 hours of trips in which someone is connected. */
    async markConnected(tripIds) {
      const dueAt = clock.now() + AUTOMATIC_END_AFTER_MS.abandoned;
      await inChunks(tripIds, (ids) =>
        postponeAbandonment(db, ids, { dueAt, ifBefore: dueAt - POSTPONE_EVERY_MS }),
      );
    },

    async endThoseDue() {
      for (const tripId of [...unstoredEnds.keys(), ...(await dueTripIds(db, clock.now()))]) {
        await changeIfThere(tripId, (trip) => trip);
        unstoredEnds.delete(tripId);
      }
    },
  };
}
