import { randomUUID } from 'node:crypto';
import { isDiskFull } from '../db/disk-full.js';
import { inChunks } from '../db/in-chunks.js';
import { isMarked } from '../models/deletion-marks.js';
import {
  deleteSession,
  deleteSessionsOf,
  findLiveSession,
  findLiveSessionIds,
  insertSession,
  listSessionsOf,
  updateSession,
} from '../models/sessions.js';
import { digest, newToken } from './secrets.js';

const DAY_MS = 24 * 60 * 60 * 1000;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;
export const MAX_SESSIONS = 100;

export function createSessions({ db, clock, cluster }) {
  /** Tells every node to close these sessions' sockets. Call it once their deletion is committed. */
  async function announceRevoked(sessionIds) {
    if (sessionIds.length > 0) await cluster.publish('sessions.revoked', { sessionIds });
  }

  /** A full disk must not fail the call that happened to renew the session. The next one tries again. */
  const renew = (id, expiresAt) =>
    updateSession(db, id, { expiresAt }).catch((error) => isDiskFull(error) || Promise.reject(error));

  return {
    announceRevoked,

    /** Gives the new session's token, which is stored only as a digest. Past the limit, the least used session ends. */
    async open(trx, userId, { codeUsedAt = null } = {}) {
      for (const { id } of (await listSessionsOf(trx, userId)).slice(MAX_SESSIONS - 1))
        await deleteSession(trx, id);
      const token = newToken();
      const expiresAt = clock.now() + SESSION_LIFETIME_MS;
      await insertSession(trx, { id: randomUUID(), userId, tokenHash: digest(token), codeUsedAt, expiresAt });
      return token;
    },

    /** Gives `{sessionId, user}` or null. Use renews a session, with at most one write a day. */
    async verify(token) {
      if (typeof token !== 'string') return null;
      const now = clock.now();
      const session = await findLiveSession(db, digest(token), now);
      if (!session) return null;
      const expiresAt = now + SESSION_LIFETIME_MS;
      if (expiresAt - session.expiresAt > DAY_MS) await renew(session.id, expiresAt);
      return { sessionId: session.id, user: { id: session.userId, displayName: session.displayName } };
    },

    wasOfDeletedAccount: async (token) => typeof token === 'string' && isMarked(db, digest(token)),

    /** Those of `ids` that have been neither revoked nor left to expire. */
    stillValid: (ids) => inChunks(ids, (chunk) => findLiveSessionIds(db, chunk, clock.now())),

    revoke: async (sessionId) => announceRevoked(await deleteSession(db, sessionId)),

    revokeAllOf: async (userId) => announceRevoked(await deleteSessionsOf(db, userId)),
  };
}
