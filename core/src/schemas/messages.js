// What a phone may send over the socket. A position's fields are in wire/position.js.
import { z } from 'zod';
import { id } from './common.js';
import { seat } from './trip.js';

export const joinMessage = z.object({ tripId: id, seat: seat.nullish() });
