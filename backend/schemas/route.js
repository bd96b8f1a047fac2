import { z } from 'zod';

const step = z.object({
  atM: z.number().describe('Where on the line the maneuver happens'),
  turn: z.string(),
  street: z.string().nullable(),
  exit: z.int().optional().describe('Which exit of a roundabout to take'),
  exitDeg: z.number().optional().describe('How far right of straight on that exit leads'),
  exitNumber: z.string().optional().describe('The number on the sign of a motorway exit'),
  instruction: z.string(),
});

const leg = z.object({
  to: z.int().describe('The index of the point that it leads to'),
  distanceM: z.number(),
  durationS: z.number(),
  has: z.array(z.string()).describe('Which of tolls, motorways, ferries and unpaved it uses'),
});

export const routeAnswer = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  line: z.string().describe('An encoded polyline with six decimals'),
  waypointsM: z
    .array(z.number().nullable())
    .describe('Where the line passes each requested point. Null for one that was left out'),
  unrouted: z
    .array(z.object({ index: z.int(), code: z.enum(['off_map', 'no_route']) }))
    .describe('The points that skipUnroutable left out, and why'),
  legs: z.array(leg).describe('From each stop to the next. Via points end no leg'),
  ferries: z.array(z.object({ fromM: z.number(), toM: z.number() })).describe('Ferries and car trains'),
  drivingSide: z.enum(['left', 'right']),
  traffic: z.enum(['typical', 'live']),
  times: z.array(z.array(z.number())).describe('[metres, seconds] from the start, in order'),
  steps: z.array(step),
});

export const importAnswer = z.object({
  name: z.string(),
  stops: z.array(z.object({ label: z.string(), lat: z.number(), lon: z.number(), via: z.boolean() })),
  strayM: z.number().describe('How much of the file’s track a route through these stops does not follow'),
});
