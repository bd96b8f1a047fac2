import { FIRST_PROTOCOL, PROTOCOL } from '@convoy/core/wire/protocol';
import { LINK_RESTORED } from '../cluster/cluster.js';
import { CONNECTS_PER_ACCOUNT } from './limits.js';
import { leaveRoom } from './rooms.js';

const CLAIMS = 'user.connected';

const claimOf = ({ id, data }) => ({ userId: data.userId, socketId: id, connectedAt: data.connectedAt });

const isNewer = (a, b) =>
  a.connectedAt === b.connectedAt ? a.socketId > b.socketId : a.connectedAt > b.connectedAt;

const refusal = (code, message) => Object.assign(new Error(message), { data: { code, message } });

/** A socket.io client does not reconnect after the server has disconnected it. */
function dismiss(socket, event) {
  leaveRoom(socket);
  socket.emit(event);
  socket.disconnect(true);
}

/** Admits sockets, and keeps each user to one, across nodes, for as long as their session lasts. */
export function createConnections({ sessions, limits, cluster, clock, log }) {
  const byUser = new Map();

  async function whyRefused(socket) {
    const { token } = socket.handshake.auth;
    const protocol = socket.handshake.auth.protocol ?? FIRST_PROTOCOL;
    if (!Number.isInteger(protocol) || protocol < FIRST_PROTOCOL || protocol > PROTOCOL) {
      return refusal(
        'unsupported_protocol',
        `This server speaks protocols ${FIRST_PROTOCOL} to ${PROTOCOL}. Update the app or the server.`,
      );
    }
    const session = await sessions.verify(token);
    if (!session) return refusal('unauthorized', 'Sign in to continue.');
    await limits.hit('socket', session.user.id, CONNECTS_PER_ACCOUNT);
    socket.data = {
      userId: session.user.id,
      sessionId: session.sessionId,
      protocol,
      connectedAt: clock.now(),
      seat: null,
    };
  }

  function revoke(sessionIds) {
    const revoked = new Set(sessionIds);
    for (const socket of byUser.values()) if (revoked.has(socket.data.sessionId)) dismiss(socket, 'revoked');
  }

  async function dismissRevoked(sockets) {
    const valid = new Set(await sessions.stillValid(sockets.map(({ data }) => data.sessionId)));
    for (const socket of sockets) {
      if (socket.connected && !valid.has(socket.data.sessionId)) dismiss(socket, 'revoked');
    }
  }

  cluster.subscribe('sessions.revoked', ({ sessionIds }) => revoke(sessionIds));
  cluster.subscribe(CLAIMS, (claim) => {
    const socket = byUser.get(claim.userId);
    if (!socket) return;
    if (isNewer(claim, claimOf(socket))) dismiss(socket, 'replaced');
    else cluster.tellOthers(CLAIMS, claimOf(socket));
  });
  cluster.subscribe(LINK_RESTORED, () =>
    byUser.forEach((socket) => cluster.tellOthers(CLAIMS, claimOf(socket))),
  );

  return {
    /** A passing failure drops the transport instead of refusing, so that the client tries again by itself. */
    authenticate(socket, next) {
      whyRefused(socket).then(next, (err) => {
        if (err.status !== 429) log.warn({ err }, 'Could not check a socket’s session');
        socket.conn.close();
      });
    },

    add(socket) {
      const { userId } = socket.data;
      if (byUser.has(userId)) dismiss(byUser.get(userId), 'replaced');
      byUser.set(userId, socket);
      cluster.tellOthers(CLAIMS, claimOf(socket));
      socket.on('disconnect', () => {
        leaveRoom(socket);
        if (byUser.get(userId) === socket) byUser.delete(userId);
      });
      // A revocation announced during the handshake found no socket to close.
      dismissRevoked([socket]).catch((err) => log.warn({ err }, 'Could not check a socket’s session'));
    },

    /** Closes the sockets whose revocation this node did not hear of. */
    catchUp: () => dismissRevoked([...byUser.values()]),

    count: () => byUser.size,
  };
}
