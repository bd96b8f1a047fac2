import { Readable } from 'node:stream';
import { setImmediate as otherWork } from 'node:timers/promises';
import fp from 'fastify-plugin';
import { ApiError } from '../errors.js';
import { storedBytes } from '../models/revisions.js';
import { createKeyedQueue } from '../queues.js';

const MB = 1_000_000;
// A trip needs a vehicle, so an account that drives have filled can still add some.
const ROOM_FOR_VEHICLES = 2 * MB;

const RECORD_ROUTE = /^\/api\/v1\/(vehicles|drives|changes|me\/export)\b/;

const quotaReached = (quotaMb) =>
  new ApiError(
    409,
    'quota_reached',
    `Your account has used its ${quotaMb} MB on this server. Delete some old drives to back up more.`,
  );

/** Keeps each account to its share of the server's time and disk, in the calls on its own records. */
export default fp(async (app) => {
  const { accountQuotaMb } = app.config;
  const enqueue = createKeyedQueue();
  app.decorateRequest('endTurn', null);

  /** An account's calls run one at a time, with everyone else's work in between. */
  const takeTurn = (request) =>
    new Promise((begin) => {
      enqueue(request.user.id, async () => {
        await new Promise((end) => begin((request.endTurn = end)));
        await otherWork();
      });
    });

  /** A download takes a turn for each part, so that a slow reader holds none and many at once cost no more. */
  async function* partsInTurns(request, stream) {
    for await (const part of stream) {
      yield part;
      await takeTurn(request);
      request.endTurn();
    }
  }

  /** The call that crosses the quota is kept, so an account can exceed it by one request. */
  async function requireRoom({ method, user, routeOptions }) {
    if (method !== 'POST' && method !== 'PUT') return;
    const allowed = accountQuotaMb * MB + (routeOptions.url.endsWith('/vehicles') ? ROOM_FOR_VEHICLES : 0);
    if ((await storedBytes(app.db, user.id)) >= allowed) throw quotaReached(accountQuotaMb);
  }

  // Bodies that arrive together would otherwise all be read and parsed in one go. A slow one holds no turn.
  app.addHook('preParsing', async (request) => {
    if (request.method === 'GET' || !RECORD_ROUTE.test(request.routeOptions.url)) return;
    await takeTurn(request);
    request.endTurn();
  });
  app.addHook('preValidation', async (request) => {
    if (!RECORD_ROUTE.test(request.routeOptions.url)) return;
    await takeTurn(request);
    await requireRoom(request);
  });
  app.addHook('onSend', async (request, reply, payload) => {
    if (!request.endTurn) return payload;
    request.endTurn();
    return payload instanceof Readable
      ? Readable.from(partsInTurns(request, payload), { objectMode: false })
      : payload;
  });
});
