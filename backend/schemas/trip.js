import { MAX_PIECE_POINTS } from '@convoy/core/wire/route';
import { z } from 'zod';
import { routeAnswer } from './route.js';

const id = z.string().meta({ format: 'uuid' });
const time = z.string().meta({ format: 'date-time' });

const member = z.object({
  tripId: id,
  userId: id,
  displayName: z.string().nullable(),
  vehicleId: id.nullable(),
  vehicleName: z.string().nullable(),
  fuelType: z.string().nullable(),
  role: z.enum(['leader', 'member']),
  state: z.enum(['joined', 'active', 'left']),
  paused: z.boolean(),
  removed: z.boolean().describe('Whether a member who has left was removed by the leader'),
  hasDriven: z.boolean().describe('Whether the member has ever started in this trip'),
  slot: z.int().describe('Names this car in position batches. Unique among those who have not left'),
  joinedAt: time,
  leftAt: time.nullable(),
});

const stop = z.object({
  id,
  tripId: id,
  order: z.int(),
  label: z.string(),
  lat: z.number(),
  lon: z.number(),
  via: z.boolean().describe('Only shapes the route, and is never reached'),
  arriveRadiusM: z.int(),
});

const route = z
  .looseObject({
    version: z.int(),
    distanceM: z.number(),
    durationS: z.number(),
    stopsM: z.record(z.string(), z.number()).describe('Where the line passes each stop, by stop id'),
  })
  .describe('The answer of POST /routes, with its version and stops. For active members only');

export const arrivalAnswer = z.object({ stopId: id, userId: id, arrivedAt: time });

export const tripAnswer = z.object({
  id,
  name: z.string(),
  leaderId: id.nullable(),
  inviteCode: z.string(),
  status: z.enum(['draft', 'active', 'ended']),
  destinationStopId: id.nullable().describe('Null in a trip with no stops'),
  avoid: z.array(z.string()),
  routeVersion: z.int(),
  createdAt: time,
  startedAt: time.nullable(),
  endedAt: time.nullable(),
  endReason: z.enum(['leader', 'empty', 'abandoned', 'expired']).nullable(),
  seat: z.int().nullable().describe("The number of the caller's seat. Keep the one that your own start gave"),
  enteredAt: time.nullable().describe('When an active caller last joined or started'),
  members: z.array(member),
  stops: z.array(stop),
  arrivals: z.array(arrivalAnswer),
  route: route.nullable(),
  routeProblem: z
    .object({ code: z.string(), message: z.string(), stopId: id.optional() })
    .nullable()
    .describe('Why there is no route'),
  closuresM: z.array(z.number()).describe('Where the line runs over a road that has been closed since'),
});

const length = z.object({ distanceM: z.number(), durationS: z.number() });

export const routePreviewAnswer = z.object({
  line: z.string().nullable().describe('An encoded polyline with six decimals'),
  fromM: z.number().describe('Where the leader is on the line'),
  stopsM: z.array(z.number().nullable()).describe('Where the line passes each stop'),
  legs: z.array(length.extend({ to: z.int().describe('The index of its stop'), has: z.array(z.string()) })),
  unrouted: z.array(z.int()).describe('The indexes of the stops that no road leads to'),
  problem: z.string().nullable().describe('Why no route can start where the leader is'),
  before: length.nullable().describe('What is left of the present route'),
});

export const tripsAnswer = z.object({ trips: z.array(tripAnswer) });

export const previewAnswer = z.object({ name: z.string(), leaderName: z.string().nullable() });

const whole = z.coerce.number().int().min(0);

export const lineVersion = whole.describe('The route’s lineVersion, or else its version');

export const linePieceQuery = z.object({
  from: whole.default(0).describe('The index of the first point'),
  count: whole.min(1).max(MAX_PIECE_POINTS).default(MAX_PIECE_POINTS),
});

export const linePieceAnswer = routeAnswer.pick({ steps: true, times: true }).extend({
  pointCount: z.int().describe('Of the whole line'),
  coarse: z.string().describe('Packed integers: each move in 0.00001°, less the move before it'),
  fine: z.string().describe('Packed integers: the rest of each move, in 0.000001°'),
});
