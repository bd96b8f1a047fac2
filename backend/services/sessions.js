import { randomUUID } from 'node:crypto';
import { inChunks } from '../db/in-chunks.js';
import {
  deleteSession,
  deleteSessionsOf,
  findLiveSession,
  findLiveSessionIds,
  insertSession,
  updateSession,
} from '../models/sessions.js';
import { digest, newToken } from './secrets.js';

const DAY_MS = 24 * 60 * 60 * 1000;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function createSessions({ db, clock, cluster }) {
  /** Tells every node to close these sessions' sockets. Call it once their deletion is committed. */
  async function announceRevoked(sessionIds) {
    if (sessionIds.length > 0) await cluster.publish('sessions.revoked', { sessionIds });
  }

  return {
    announceRevoked,

    /** Gives the new session's token, which is stored only as a digest. */
    async open(trx, userId, { codeUsedAt = null } = {}) {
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
      if (expiresAt - session.expiresAt > DAY_MS) await updateSession(db, session.id, { expiresAt });
      return { sessionId: session.id, user: { id: session.userId, displayName: session.displayName } };
    },

    /** Those of `ids` that have been neither revoked nor left to expire. */
    stillValid: (ids) => inChunks(ids, (chunk) => findLiveSessionIds(db, chunk, clock.now())),

    revoke: async (sessionId) => announceRevoked(await deleteSession(db, sessionId)),

    revokeAllOf: async (userId) => announceRevoked(await deleteSessionsOf(db, userId)),
  };
}
