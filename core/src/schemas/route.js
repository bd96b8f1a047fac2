import { z } from 'zod';
import { MAX_STOPS } from '../trip/limits.js';
import { optional, point } from './common.js';

/** A start and a full itinerary, not counting via points. */
export const MAX_ROUTE_POINTS = MAX_STOPS + 1;
export const MAX_VIA_POINTS = 200;
export const MAX_GPX_BYTES = 20 * 2 ** 20;
export const AVOIDABLE = ['tolls', 'motorways', 'ferries', 'unpaved'];

const AVOID_MESSAGE = `Give a list of any of ${AVOIDABLE.join(', ')}.`;

export const avoidList = z
  .array(z.enum(AVOIDABLE, AVOID_MESSAGE), AVOID_MESSAGE)
  .overwrite((kinds) => AVOIDABLE.filter((kind) => kinds.includes(kind)))
  .describe('Kinds of road to use only where there is no other way');

const routePoint = point.extend({
  headingDeg: z.number().min(0).max(360).nullish().describe('Which way a moving car faces'),
  via: z.boolean().nullish().describe('Only shapes the route. Ignored on the first and the last point'),
  onRoad: z
    .boolean()
    .nullish()
    .describe('A car rather than a place, so it may be in a tunnel or on a motorway'),
});

const countVias = (points) => points.slice(1, -1).filter(({ via }) => via).length;

export const routeRequest = z.object({
  points: z
    .array(routePoint)
    .min(2, 'Give at least two points.')
    .refine((points) => countVias(points) <= MAX_VIA_POINTS, `Give at most ${MAX_VIA_POINTS} via points.`)
    .refine(
      (points) => points.length - countVias(points) <= MAX_ROUTE_POINTS,
      `Give at most ${MAX_ROUTE_POINTS} points, beside via points.`,
    ),
  avoid: optional(avoidList),
  skipUnroutable: optional(z.boolean()).describe(
    'Leaves out points that cannot be reached, rather than fail',
  ),
});
