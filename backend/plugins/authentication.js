import { normalizeIP } from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { ApiError, unauthorized } from '../errors.js';

const IPV6_HOUSEHOLD_PREFIX = 64;

/** One key for a whole IPv6 subnet, whose owner can pick a new address for every request. */
export const networkOf = (ip) => normalizeIP(ip ?? '', IPV6_HOUSEHOLD_PREFIX);

export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

// The code is that of any dead token, so that a program which knows no reasons still asks for a sign-in.
const accountDeleted = () =>
  new ApiError(401, 'unauthorized', 'This account has been deleted.', { reason: 'account_deleted' });

/** Every route in this scope needs a session, unless it says `config: {public: true}`. */
export default fp(async (app) => {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('network', {
    getter() {
      return networkOf(this.ip);
    },
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    const token = bearerToken(request);
    const session = await app.sessions.verify(token);
    if (!session) throw (await app.sessions.wasOfDeletedAccount(token)) ? accountDeleted() : unauthorized();
    request.user = session.user;
    request.sessionId = session.sessionId;
  });
});
