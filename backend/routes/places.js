import { point } from '@convoy/core/schemas/common';
import { searchRequest } from '@convoy/core/schemas/places';
import { placeAnswer, placesAnswer } from '../schemas/maps.js';

const tags = ['Map'];
const LIMIT = { max: 3000, windowMs: 60_000 };

export default async function placeRoutes(app) {
  app.addHook('preHandler', (request) => app.limits.hit('places', request.user.id, LIMIT));

  app.post(
    '/places/search',
    {
      schema: {
        tags,
        summary: 'Find towns, streets, addresses and places',
        body: searchRequest,
        response: { 200: placesAnswer },
      },
    },
    async (request) => ({ places: await app.roads.search(request.body) }),
  );

  app.post(
    '/places/reverse',
    { schema: { tags, summary: 'Name a point', body: point, response: { 200: placeAnswer } } },
    async (request) => ({ place: await app.roads.reverse(request.body) }),
  );
}
