// What a phone may send over the socket. A position's fields are in wire/position.js.
import { z } from 'zod';
import { id } from './common.js';
import { seat } from './trip.js';

export const joinMessage = z.object({ tripId: id, seat: seat.nullish(), routeVersion: z.int().nullish() });

/** The server relays any short word, so that a later app can add kinds. Null clears the signal. */
export const signalMessage = z.object({
  kind: z
    .string()
    .regex(/^[a-z]{1,20}$/i)
    .nullable(),
});
