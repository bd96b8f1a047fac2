import { z } from 'zod';
import { decodePolyline } from '../geo/polyline.js';
import { prepareLine } from '../route/line.js';
import { optional, point, text } from './common.js';

export const MAX_SEARCH_LENGTH = 200;
export const MAX_LINK_LENGTH = 2000;
export const MAX_PLACES = 10;
export const MAX_PLACES_AHEAD = 30;
export const MAX_AHEAD_M = 2_000_000;
export const NEAR_LINE_M = 1500;
export const MAX_OFF_LINE_M = 5000;
const MAX_OUTLINE_LENGTH = 20_000;

const LINK = /\bgeo:.*|\b[a-z][a-z.]{1,20}:\/\/\S+|(?<!\S)(?:[a-z\d-]+\.)+(?:[a-z]{2,3}|apple|google)\/\S+/;

/** The first link in a text, with or without its "https://", or undefined. */
export const findLink = (typed) =>
  LINK.exec(typed.replace(/\b(geo|https?):/i, (scheme) => scheme.toLowerCase()))?.[0];

export const searchRequest = z.object({
  text: text(0, MAX_LINK_LENGTH)
    .refine(
      (typed) => [...typed].length <= MAX_SEARCH_LENGTH || findLink(typed.slice(0, MAX_LINK_LENGTH)),
      `Use at most ${MAX_SEARCH_LENGTH} characters.`,
    )
    .describe('Words, coordinates or a map link'),
  near: point.nullish(),
});

function isUsableLine(encoded) {
  try {
    const points = decodePolyline(encoded);
    const isOnEarth = points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
    return isOnEarth && prepareLine(points).lengthM <= MAX_AHEAD_M + NEAR_LINE_M;
  } catch {
    return false;
  }
}

export const placesAlongRequest = z.object({
  kind: z.enum(['fuel', 'charging']),
  line: z
    .string()
    .max(MAX_OUTLINE_LENGTH, { abort: true, error: `Thin the line to ${MAX_OUTLINE_LENGTH} characters.` })
    .refine(isUsableLine, `Give an encoded polyline of at most ${MAX_AHEAD_M / 1000} km.`)
    .describe('The road ahead, as far as the range goes, as an encoded polyline with six decimals'),
  maxOffM: optional(z.number().min(1).max(MAX_OFF_LINE_M), NEAR_LINE_M),
});
