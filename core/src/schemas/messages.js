// What a phone may send over the socket.
import { z } from 'zod';
import { id, latitude, longitude } from './common.js';

const YEAR_S = 365 * 24 * 60 * 60;
const LONGEST_ROUTE_M = 1e8;

const upTo = (max) => z.number().min(0).max(max).nullish();

export const joinMessage = z.object({ tripId: id });

/** `tripId`, `userId` and `ts` may be sent, and are ignored: the server goes by the connection and its own clock. */
export const positionMessage = z.object({
  lat: latitude,
  lon: longitude,
  speedKmh: upTo(1000),
  headingDeg: upTo(360),
  accuracyM: upTo(1e7),
  alongRouteM: z.number().min(-LONGEST_ROUTE_M).max(LONGEST_ROUTE_M).nullish(),
  routeVersion: z.int().min(0).max(1e9).nullish(),
  offRoute: z.boolean().nullish(),
  fuelPct: upTo(100),
  rangeKm: upTo(1e6),
  ageMs: upTo(YEAR_S * 1000),
  fixClockMs: z.number().nullish(),
  etaS: upTo(YEAR_S),
});
