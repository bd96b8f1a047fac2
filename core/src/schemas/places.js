import { z } from 'zod';
import { MAX_STOPS } from '../trip/limits.js';
import { point, text } from './common.js';

/** A start and a full itinerary. */
export const MAX_ROUTE_POINTS = MAX_STOPS + 1;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_PLACES = 10;

export const routeRequest = z.object({
  points: z
    .array(point.extend({ headingDeg: z.number().min(0).max(360).nullish() }))
    .min(2, 'Give at least two points.')
    .max(MAX_ROUTE_POINTS, `Give at most ${MAX_ROUTE_POINTS} points.`),
});

export const searchRequest = z.object({ text: text(0, MAX_SEARCH_LENGTH), near: point.nullish() });
