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

  // By request, the work that it has started. That goes on, and counts, after its caller has hung up.
  const imports = new Map();
  async function admit(request, reply) {
    if ([...imports.keys()].filter(({ user }) => user.id === request.user.id).length >= MAX_AT_ONCE) {
      throw new ApiError(429, 'too_many_requests', 'Wait for your other imports to finish.', {
        retryAfterS: 5,
      });
    }
    imports.set(request, null);
    reply.raw.once('close', () =>
      Promise.allSettled([imports.get(request)]).then(() => imports.delete(request)),
    );
    await app.limits.hit('gpx-import', request.user.id, LIMIT);
  }

  function importFile(request) {
    const work = itineraries.fromGpx(request.body ?? Buffer.alloc(0), { caller: request.user.id });
    if (imports.has(request)) imports.set(request, work);
    return work;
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
    importFile,
  );
}
