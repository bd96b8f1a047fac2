import { id } from '@convoy/core/schemas/common';
import { TripRefusal } from '@convoy/core/trip/refusal';
import { cutPiece, lineVersionOf, MAX_PIECE_POINTS } from '@convoy/core/wire/route';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { routeAnswer } from '../schemas/route.js';

const whole = z.coerce.number().int().min(0);

const schema = {
  tags: ['Trips'],
  summary: 'A piece of my trip’s line, for a weak link',
  params: z.object({ id, version: whole.describe('The route’s lineVersion, or else its version') }),
  querystring: z.object({
    from: whole.default(0).describe('The index of the first point'),
    count: whole.min(1).max(MAX_PIECE_POINTS).default(MAX_PIECE_POINTS),
  }),
  response: {
    200: routeAnswer.pick({ steps: true, times: true }).extend({
      pointCount: z.int().describe('Of the whole line'),
      coarse: z.string().describe('Packed integers: each move in 0.00001°, less the move before it'),
      fine: z.string().describe('Packed integers: the rest of each move, in 0.000001°'),
    }),
  },
};

export default async function tripLineRoutes(app) {
  app.setErrorHandler((error) => {
    if (!(error instanceof TripRefusal)) throw error;
    throw new ApiError(404, error.code, error.message, error.departure);
  });

  // A page's security headers would be a third of a small piece.
  app.get('/trips/:id/lines/:version', { schema, helmet: false }, async ({ params, query, user }) => {
    const { route } = await app.trips.get(params.id, user.id);
    if (!route || lineVersionOf(route) !== params.version)
      throw new ApiError(409, 'no_such_line', 'The trip has another route by now, or you have not started.');
    return cutPiece(route, query.from, query.count);
  });
}
