import { randomUUID } from 'node:crypto';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { previewOfPlan, restOf } from '@convoy/core/planning/preview';
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import * as itinerary from '@convoy/core/trip/itinerary';
import * as life from '@convoy/core/trip/life';
import {
  findMember,
  isPresent,
  presentMembers,
  requireLeader,
  requirePresent,
} from '@convoy/core/trip/members';
import { TripRefusal } from '@convoy/core/trip/refusal';
import { arrivalView, previewView, tripView } from '@convoy/core/trip/view';
import { ApiError } from '../errors.js';
import {
  allTripIdsOf,
  countLedRows,
  openTripIdsOf,
  ownedVehicle,
  tripUnderWay,
} from '../models/trip-lookups.js';
import { deleteTrip } from '../models/trips.js';
import { idTaken } from './record-errors.js';
import { watchClosures } from './trip-closures.js';
import { createInvites } from './trip-invites.js';
import { createTripLines } from './trip-lines.js';
import { planRoute } from './trip-planner.js';

export const MAX_OPEN_TRIPS = 50;
const NEW_TRIPS_PER_ACCOUNT = { max: 600, windowMs: 60 * 60_000 };
const NEW_TRIPS_A_DAY = { max: 1000, windowMs: 24 * 60 * 60_000 };
const REPLANS_PER_ACCOUNT = { max: 120, windowMs: 60_000 };
// Trips have a quarter as much room again as the account's records, so that a full history stops no trip.
// A trip or a stop takes about 500 bytes.
const TRIP_ROWS_PER_QUOTA_MB = 500;
const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

const positionIn = ({ lat, lon, headingDeg }) =>
  lat == null || lon == null ? null : { lat, lon, headingDeg: headingDeg ?? undefined };

/** Stands in for a leader whose phone has no position to send. */
const pointOnRoute = (route, alongM) =>
  route && pointAlong(prepareLine(decodePolyline(route.line)), alongM ?? 0);

/** What members do with trips. The rules are core's; this finds what they need and stores what they decide. */
export function createTrips(app, store) {
  const { db, clock, limits } = app;
  const invites = createInvites(app);
  // The operator's commands run with no map.
  if (app.roads) watchClosures(app, store);

  async function readAsMember(tripId, userId) {
    const trip = await store.read(tripId);
    if (!trip) throw new TripRefusal('not_found');
    requirePresent(trip, userId);
    return trip;
  }

  async function requireVehicle(userId, vehicleId) {
    if (!(await ownedVehicle(db, userId, vehicleId))) {
      throw new ApiError(404, 'vehicle_not_found', 'That vehicle is not in your garage.');
    }
  }

  async function requireRoomForTrip(userId, vehicleId, tripId) {
    await requireVehicle(userId, vehicleId);
    if ((await openTripIdsOf(db, userId)).filter((id) => id !== tripId).length >= MAX_OPEN_TRIPS) {
      throw new ApiError(
        409,
        'too_many_trips',
        `You are in ${MAX_OPEN_TRIPS} trips. End or leave one first.`,
      );
    }
  }

  async function requireDiskForTrip(userId) {
    if ((await countLedRows(db, userId)) < app.config.accountQuotaMb * TRIP_ROWS_PER_QUOTA_MB) return;
    const message = 'Your account has used its space for trips on this server. Ask whoever runs it for more.';
    throw new ApiError(409, 'quota_reached', message);
  }

  /** The database allows a user one trip under way, which also settles two starts at once. */
  async function explainSecondTrip(error, userId) {
    if (!UNIQUE_VIOLATIONS.includes(error.code)) throw error;
    const other = await tripUnderWay(db, userId);
    const name = other ? `“${other.name}”` : 'another trip';
    throw new ApiError(409, 'already_active', `You are still in ${name}. Leave or end it first.`);
  }

  async function createDraft(userId, id, { name, vehicleId, stops, avoid }) {
    await limits.hit('new-trip', userId, NEW_TRIPS_PER_ACCOUNT);
    await limits.hit('new-trip-today', userId, NEW_TRIPS_A_DAY);
    await requireRoomForTrip(userId, vehicleId);
    await requireDiskForTrip(userId);
    return store.create(
      life.draftTrip({
        id,
        name,
        inviteCode: await invites.newCode(),
        stops: itinerary.numberStops(stops, [], randomUUID),
        avoid,
        userId,
        vehicleId,
        now: clock.now(),
      }),
    );
  }

  const resume = (tripId, userId, seat) =>
    changeAndView(tripId, userId, (trip, now) => life.resume(trip, { userId, seat, now }));

  async function start(tripId, userId, body) {
    if (body.seat != null && !body.takeSeat) return resume(tripId, userId, body.seat);
    const seen = await readAsMember(tripId, userId);
    let plan;
    if (life.wouldActivate(seen, userId)) {
      const from = positionIn(body);
      if (!from && !body.noFix) throw new TripRefusal('position_needed');
      plan = await planRoute(app, {
        from,
        stops: seen.stops,
        avoid: seen.avoid,
        version: seen.routeVersion,
        caller: userId,
      });
    }
    // Planning happens outside the lock, so the draft may have changed meanwhile.
    const isPlanOutdated = (trip) =>
      life.wouldActivate(trip, userId) && (!plan || trip.routeVersion !== seen.routeVersion);
    // No revision comes twice, so neither does a seat number.
    const started = (trip, now) =>
      life.start(trip, { userId, newSeat: body.takeSeat ? trip.revision : 0, plan, now });
    const trip = await store
      .change(tripId, (trip, now) => (isPlanOutdated(trip) ? trip : started(trip, now)))
      .catch((error) => explainSecondTrip(error, userId));
    return isPlanOutdated(trip) ? start(tripId, userId, body) : tripView(trip, userId);
  }

  async function readChange(seen, userId, { stops, avoid = seen.avoid, reason }) {
    await limits.hit('itinerary', userId, REPLANS_PER_ACCOUNT);
    return { stops: itinerary.numberStops(stops, seen.stops, randomUUID), avoid, reason };
  }

  function replan(seen, { stops, avoid }, body) {
    if (seen.status === 'draft') return {};
    const { alongRouteM: rearM, leaderAlongRouteM: leaderM } = body;
    return planRoute(app, {
      from: positionIn(body) ?? pointOnRoute(seen.route, leaderM ?? rearM),
      stops: itinerary.markReached(seen, stops, body.skippedStopIds),
      previous: seen.route ? { route: seen.route, rearM, leaderM } : undefined,
      avoid,
      version: seen.routeVersion + 1,
      caller: seen.leaderId,
    });
  }

  async function saveItinerary(tripId, userId, body) {
    const { baseVersion } = body;
    const seen = await readAsMember(tripId, userId);
    itinerary.requireEditable(seen, { userId, baseVersion });
    const change = await readChange(seen, userId, body);
    const plan = itinerary.keepsLine(seen, change)
      ? itinerary.keptPlan(seen)
      : await replan(seen, change, body);
    const trip = await store.change(tripId, (trip) =>
      trip.status === seen.status
        ? itinerary.changeItinerary(trip, { userId, baseVersion, plan, ...change })
        : trip,
    );
    return trip.status === seen.status ? tripView(trip, userId) : saveItinerary(tripId, userId, body);
  }

  /** The line is for active members, and a leader who has not set off is not one yet. */
  async function previewItinerary(tripId, userId, body) {
    const seen = await readAsMember(tripId, userId);
    requireLeader(seen, userId);
    const change = await readChange(seen, userId, body);
    const preview = previewOfPlan(await replan(seen, change, body), change.stops);
    const replaces = seen.route && !itinerary.keepsLine(seen, change);
    return {
      ...preview,
      line: findMember(seen, userId).state === 'active' ? preview.line : null,
      before: replaces ? restOf(seen.route, body.leaderAlongRouteM ?? body.alongRouteM ?? 0) : null,
    };
  }

  const changeAndView = async (tripId, userId, rule) => tripView(await store.change(tripId, rule), userId);

  /** Leave, End and Pause. The tap's age counts from when the call came in, not from when it got the lock. */
  const lateCall = (rule, change) => async (tripId, userId, body) => {
    const call = {
      userId,
      seat: body.seat,
      joinedAt: body.joinedAt && Date.parse(body.joinedAt),
      enteredAt: body.enteredAt && Date.parse(body.enteredAt),
      tappedAt: body.ageMs == null ? null : clock.now() - body.ageMs,
    };
    await change(tripId, (trip, now) => rule(trip, { ...call, now }));
  };

  return {
    start,
    saveItinerary,
    previewItinerary,
    pause: lateCall(life.pause, store.change),
    leave: lateCall(life.leave, store.change),
    end: lateCall(life.end, store.end),

    get: async (tripId, userId) => tripView(await readAsMember(tripId, userId), userId),

    linePiece: createTripLines(store),

    async list(userId) {
      const trips = [];
      for (const tripId of await openTripIdsOf(db, userId)) trips.push(await store.read(tripId));
      return trips
        .filter((trip) => trip && trip.status !== 'ended' && isPresent(findMember(trip, userId)))
        .map((trip) => tripView(trip, userId));
    },

    async create(userId, { id = randomUUID(), ...wanted }) {
      const trip =
        (await store.read(id)) ??
        // Of two calls at once with one id, the second finds what the first has made.
        (await createDraft(userId, id, wanted).catch(
          async (error) => (await store.read(id)) ?? Promise.reject(error),
        ));
      const member = findMember(trip, userId);
      if (!isPresent(member) || !member.hasLed) throw idTaken();
      return tripView(trip, userId);
    },

    async preview(caller, { code }) {
      const trip = await store.read(await invites.tripIdFor(code, caller));
      if (!trip || trip.status === 'ended') throw new TripRefusal('invalid_code');
      return previewView(trip);
    },

    async join(caller, { code, vehicleId }) {
      const { userId } = caller;
      const tripId = await invites.tripIdFor(code, caller);
      await requireRoomForTrip(userId, vehicleId, tripId);
      const trip = await store.change(tripId, (trip, now) =>
        life.join(trip, { code, userId, vehicleId, now }),
      );
      return tripView(trip, userId);
    },

    async arrive(tripId, userId, { stopId, ageMs }) {
      const trip = await store.change(tripId, (trip, now) =>
        itinerary.arrive(trip, { userId, stopId, ageMs, now }),
      );
      return arrivalView(itinerary.findArrival(trip, stopId, userId));
    },

    transferLead: (tripId, userId, { userId: targetId }) =>
      changeAndView(tripId, userId, (trip) => life.transferLead(trip, { userId, targetId })),

    rename: (tripId, userId, { name }) =>
      changeAndView(tripId, userId, (trip) => life.rename(trip, { userId, name })),

    async chooseVehicle(tripId, userId, { vehicleId }) {
      await readAsMember(tripId, userId);
      await requireVehicle(userId, vehicleId);
      return changeAndView(tripId, userId, (trip) => life.chooseVehicle(trip, { userId, vehicleId }));
    },

    async removeMember(tripId, userId, { userId: targetId }) {
      const inviteCode = await invites.newCode();
      const remove = (trip, now) => life.removeMember(trip, { userId, targetId, inviteCode, now });
      return changeAndView(tripId, userId, remove);
    },

    /** Takes a user out of every trip before their account goes. A trip that nobody else can see goes too. */
    async releaseUser(userId) {
      for (const tripId of await allTripIdsOf(db, userId)) {
        const trip = await store.changeIfThere(tripId, (trip, now) =>
          life.forgetMember(trip, { userId, now }),
        );
        if (trip && presentMembers(trip).length === 0) await deleteTrip(db, tripId, trip.revision);
      }
    },
  };
}
