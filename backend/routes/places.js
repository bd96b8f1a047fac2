import { point } from '@convoy/core/schemas/common';
import { placesAlongRequest, searchRequest } from '@convoy/core/schemas/places';
import { placeAnswer, placesAheadAnswer, placesAnswer } from '../schemas/maps.js';

const tags = ['Map'];
const LIMIT = { max: 3000, windowMs: 60_000 };

const callerOf = (request) => ({ caller: request.user.id });

export default async function placeRoutes(app) {
  app.addHook('preHandler', (request) => app.limits.hit('places', request.user.id, LIMIT));

  app.post(
    '/places/search',
    {
      schema: {
        tags,
        summary: 'Find places by words, coordinates or a map link',
        body: searchRequest,
        response: { 200: placesAnswer },
      },
    },
    async (request) => ({ places: await app.roads.search(request.body, callerOf(request)) }),
  );

  app.post(
    '/places/along',
    {
      schema: {
        tags,
        summary: 'Find fuel stations or chargers along a line',
        body: placesAlongRequest,
        response: { 200: placesAheadAnswer },
      },
    },
    async (request) => ({ places: await app.roads.placesAlong(request.body, callerOf(request)) }),
  );

  app.post(
    '/places/reverse',
    { schema: { tags, summary: 'Name a point', body: point, response: { 200: placeAnswer } } },
    async (request) => ({ place: await app.roads.reverse(request.body, callerOf(request)) }),
  );
}
