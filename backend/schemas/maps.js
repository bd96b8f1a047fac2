import { z } from 'zod';
import { MAX_ZOOM } from '../maps/tiles/features.js';

const coordinates = { lat: z.number(), lon: z.number() };
const drivingSide = z.enum(['left', 'right']);

const place = z.object({
  label: z.string(),
  detail: z.string().nullish(),
  kind: z.string(),
  ...coordinates,
  distanceM: z.number().optional().describe('In a straight line from `near`'),
  offMap: z.literal(true).optional().describe('On a given point that has no road of this map within 1 km'),
});

const placeAhead = place.extend({
  aheadM: z.number().describe('How far along the line it is passed'),
  offM: z.number().describe('How far it is from the line there'),
});

export const placesAnswer = z.object({ places: z.array(place) });
export const placesAheadAnswer = z.object({ places: z.array(placeAhead) });
export const placeAnswer = z.object({ place });

export const mapAnswer = z.object({
  name: z.string(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  center: z.object(coordinates),
  drivingSide,
  sample: z.boolean().describe('Whether this is the invented sample region'),
  credit: z.string().describe('To be shown wherever the map’s data is'),
});

const upTo = (max) => z.coerce.number().int().min(0).max(max);

export const tileAddress = z
  .object({ z: upTo(MAX_ZOOM), x: upTo(2 ** MAX_ZOOM), y: upTo(2 ** MAX_ZOOM) })
  .refine(({ z: zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'There is no such tile at this zoom.');
