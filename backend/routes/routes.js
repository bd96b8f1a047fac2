import { routeRequest } from '@convoy/core/schemas/route';
import { routeAnswer } from '../schemas/route.js';

const LIMIT = { max: 3000, windowMs: 60_000 };

export default async function routeRoutes(app) {
  const schema = {
    tags: ['Map'],
    summary: 'Plan a car route through points',
    body: routeRequest,
    response: { 200: routeAnswer },
  };

  app.post('/routes', { schema }, async (request) => {
    await app.limits.hit('routes', request.user.id, LIMIT);
    const { points, ...options } = request.body;
    return app.roads.route(points, { ...options, caller: request.user.id });
  });
}
