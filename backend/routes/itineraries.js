import { MAX_GPX_BYTES } from '@convoy/core/schemas/route';
import { ApiError } from '../errors.js';
import { handleError } from '../plugins/error-handler.js';
import { importAnswer } from '../schemas/route.js';
import { createItineraryImport } from '../services/itinerary-import.js';

const LIMIT = { max: 120, windowMs: 60_000 };
/** Each upload is held in memory until it has been read. */
const MAX_AT_ONCE = 3;

const tooLarge = () =>
  new ApiError(
    413,
    'too_large',
    `A GPX file can be at most ${MAX_GPX_BYTES / 2 ** 20} MB. Export fewer points.`,
  );

export default async function itineraryRoutes(app) {
  const itineraries = createItineraryImport(app);
  app.addHook('onClose', itineraries.close);

  // Phones and browsers label a picked file as they please, so its contents decide.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  const uploads = new Set();
  async function admit({ user }, reply) {
    if ([...uploads].filter(({ userId }) => userId === user.id).length >= MAX_AT_ONCE) {
      throw new ApiError(429, 'too_many_requests', 'Wait for your other imports to finish.', {
        retryAfterS: 5,
      });
    }
    const upload = { userId: user.id };
    uploads.add(upload);
    reply.raw.once('close', () => uploads.delete(upload));
    await app.limits.hit('gpx-import', user.id, LIMIT);
  }

  app.post(
    '/itineraries/import',
    {
      schema: {
        tags: ['Trips'],
        summary: 'Turn a GPX file into stops and via points',
        description: 'The body is the file, as application/gpx+xml. Nothing is stored.',
        response: { 200: importAnswer },
      },
      bodyLimit: MAX_GPX_BYTES,
      onRequest: admit,
      errorHandler: (error, request, reply) =>
        handleError(error.statusCode === 413 ? tooLarge() : error, request, reply),
    },
    (request) => itineraries.fromGpx(request.body ?? Buffer.alloc(0), { caller: request.user.id }),
  );
}
