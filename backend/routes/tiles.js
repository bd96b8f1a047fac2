import { noContent } from '../schemas/common.js';
import { mapAnswer, tileAddress } from '../schemas/maps.js';

const tags = ['Map'];
const config = { public: true };
// Private, so that no shared cache keeps a record of where people look.
const TILE_CACHING = 'private, max-age=3600';

export default async function tileRoutes(app) {
  app.get(
    '/map',
    { config, schema: { tags, summary: 'Describe this server’s map', response: { 200: mapAnswer } } },
    async () => app.roads.info,
  );

  app.get(
    '/tiles/:z/:x/:y',
    {
      config,
      schema: {
        tags,
        summary: 'A gzipped vector tile of the base map, or 204 where it is empty',
        params: tileAddress,
        response: noContent,
      },
    },
    async ({ params: { z, x, y }, network }, reply) => {
      const tile = await app.roads.tile(z, x, y, { caller: network });
      reply.header('cache-control', TILE_CACHING);
      if (!tile) return reply.code(204).send();
      return reply.type('application/vnd.mapbox-vector-tile').header('content-encoding', 'gzip').send(tile);
    },
  );
}
