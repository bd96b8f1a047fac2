import { z } from 'zod';
import { INVITE_CODE_LENGTH, normaliseInviteCode } from '../trip/invite-code.js';
import { MAX_MEMBERS, MAX_STOPS } from '../trip/limits.js';
import { withoutVias } from '../trip/stops.js';
import { id, latitude, longitude, optional, text } from './common.js';
import { avoidList, MAX_VIA_POINTS } from './route.js';

export { MAX_MEMBERS, MAX_STOPS };

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const CODE_MESSAGE = `An invite code is ${INVITE_CODE_LENGTH} letters and digits.`;

export const tripName = text(1, 80);
export const stopLabel = text(1, 120);

export const seat = z.int().min(0);

export const inviteCode = z
  .string(CODE_MESSAGE)
  .overwrite(normaliseInviteCode)
  .refine((code) => code.length === INVITE_CODE_LENGTH && /^[A-Z\d]+$/.test(code), CODE_MESSAGE);

const countVias = (stops) => stops.slice(0, -1).length - withoutVias(stops.slice(0, -1)).length;

const stops = z
  .array(
    z.object({
      id: z.string().max(64).toLowerCase().nullish().describe('Keeps an existing stop and its arrivals'),
      label: stopLabel,
      lat: latitude,
      lon: longitude,
      via: z.boolean().nullish().describe('Only shapes the route. Ignored on the last stop'),
      arriveRadiusM: z.int().min(20).max(5000).nullish(),
    }),
    'Give a list of stops, which may be empty.',
  )
  .refine((list) => countVias(list) <= MAX_VIA_POINTS, `A trip has at most ${MAX_VIA_POINTS} via points.`)
  .refine((list) => list.length - countVias(list) <= MAX_STOPS, `A trip has at most ${MAX_STOPS} stops.`);

const ageMs = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

const callerPosition = {
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  headingDeg: z.number().min(0).max(360).nullish(),
};

export const newTripForm = z.object({
  id: optional(id).describe('Made by the client, so that repeating the call changes nothing'),
  name: tripName,
  vehicleId: id,
  avoid: optional(avoidList),
  stops,
});
export const previewForm = z.object({ code: inviteCode });
export const joinForm = z.object({ code: inviteCode, vehicleId: id });
export const renameForm = z.object({ name: tripName });
export const vehicleChoiceForm = z.object({ vehicleId: id });
export const memberForm = z.object({ userId: id });
export const arrivalForm = z.object({
  stopId: id,
  ageMs: optional(ageMs.max(YEAR_MS, 'An arrival is at most a year old.'), 0).describe(
    'How long ago the car arrived',
  ),
});

export const startForm = z.object({
  ...callerPosition,
  noFix: z.boolean().nullish().describe('Lets a leader with no position start the trip, without a route'),
  takeSeat: z.boolean().nullish().describe('Moves the seat to this phone, under a new number'),
  seat: seat.nullish().describe('Resumes only if this seat number still holds, and moves nothing'),
});

export const itineraryForm = z.object({
  stops,
  avoid: optional(avoidList).describe('Stays as it is when left out'),
  baseVersion: z.int().describe('The routeVersion that this change was made on'),
  reason: optional(z.enum(['edit', 'reroute']), 'edit'),
  ...callerPosition,
  alongRouteM: z.number().nullish().describe('Where the rearmost car is on the present line'),
  leaderAlongRouteM: z.number().nullish().describe('Where the leader is, or last was, on the present line'),
  skippedStopIds: optional(z.array(id).max(MAX_STOPS)),
});

export const itineraryPreviewForm = itineraryForm.omit({ baseVersion: true });

export const lateCallForm = z.object({
  joinedAt: z.iso
    .datetime({ offset: true })
    .nullish()
    .describe("The caller's joinedAt when they tapped. After a rejoin, the call does nothing"),
  ageMs: ageMs
    .nullish()
    .describe('How long ago they tapped. After a later join or start, the call does nothing'),
  enteredAt: z.iso
    .datetime({ offset: true })
    .nullish()
    .describe("The trip's enteredAt when they tapped. While it is the same, ageMs is not looked at"),
  seat: seat.nullish().describe('For a pause, which does nothing once the seat has moved'),
});
