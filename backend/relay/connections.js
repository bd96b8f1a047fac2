import { FIRST_PROTOCOL, PROTOCOL } from '@convoy/core/wire/protocol';
import { LINK_RESTORED } from '../cluster/cluster.js';
import { cutOff } from './audience.js';
import { CONNECTS_PER_ACCOUNT } from './limits.js';
import { leaveRoom } from './rooms.js';

const CLAIMS = 'user.connected';

const isNewer = (a, b) =>
  a.connectedAt === b.connectedAt ? a.socketId > b.socketId : a.connectedAt > b.connectedAt;

const refusal = (code, message) => Object.assign(new Error(message), { data: { code, message } });

/** A socket.io client does not reconnect after the server has disconnected it. */
function dismiss(socket, event) {
  leaveRoom(socket);
  socket.emit(event);
  socket.disconnect(true);
}

/** A phone's abandoned attempt can arrive after its next one, and must not make it think that it lost the seat. */
function displace(socket, claim) {
  if (!claim.phone || claim.phone !== socket.data.claim.phone) return dismiss(socket, 'replaced');
  leaveRoom(socket);
  cutOff(socket.conn);
}

/**
 * Admits sockets, and keeps each user to one current socket, across nodes, for as long as their session lasts.
 * With `auth.replaceOnJoin` a socket waits until its join is accepted, so a phone with an old seat displaces nobody.
 */
export function createConnections({ sessions, limits, cluster, clock, log }) {
  const current = new Map();
  const waiting = new Map();
  const allSockets = () => [...current.values(), ...waiting.values()];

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
      place: null,
    };
  }

  function revoke(sessionIds) {
    const revoked = new Set(sessionIds);
    for (const socket of allSockets()) if (revoked.has(socket.data.sessionId)) dismiss(socket, 'revoked');
  }

  async function dismissRevoked(sockets) {
    const valid = new Set(await sessions.stillValid(sockets.map(({ data }) => data.sessionId)));
    for (const socket of sockets) {
      if (socket.connected && !valid.has(socket.data.sessionId)) dismiss(socket, 'revoked');
    }
  }

  function makeCurrent(socket, seat) {
    const { userId, sessionId } = socket.data;
    const earlier = current.get(userId);
    if (earlier === socket) return;
    const phone = seat == null ? null : `${sessionId} ${seat}`;
    socket.data.claim = { userId, phone, socketId: socket.id, connectedAt: clock.now() };
    if (earlier) displace(earlier, socket.data.claim);
    if (waiting.get(userId) === socket) waiting.delete(userId);
    current.set(userId, socket);
    cluster.tellOthers(CLAIMS, socket.data.claim);
  }

  function keepWaiting(socket) {
    const { userId } = socket.data;
    // Its phone dials again, if it still wants to.
    waiting.get(userId)?.disconnect(true);
    waiting.set(userId, socket);
  }

  cluster.subscribe('sessions.revoked', ({ sessionIds }) => revoke(sessionIds));
  cluster.subscribe(CLAIMS, (claim) => {
    const socket = current.get(claim.userId);
    if (!socket) return;
    if (isNewer(claim, socket.data.claim)) displace(socket, claim);
    else cluster.tellOthers(CLAIMS, socket.data.claim);
  });
  cluster.subscribe(LINK_RESTORED, () =>
    current.forEach(({ data }) => cluster.tellOthers(CLAIMS, data.claim)),
  );

  return {
    makeCurrent,

    /** A passing failure drops the transport instead of refusing, so that the client tries again by itself. */
    authenticate(socket, next) {
      whyRefused(socket).then(next, (err) => {
        if (err.status !== 429) log.warn({ err }, 'Could not check a socket’s session');
        socket.conn.close();
      });
    },

    add(socket) {
      const { userId } = socket.data;
      if (socket.handshake.auth.replaceOnJoin === true) keepWaiting(socket);
      else makeCurrent(socket);
      socket.on('disconnect', () => {
        leaveRoom(socket);
        for (const sockets of [current, waiting]) if (sockets.get(userId) === socket) sockets.delete(userId);
      });
      // A revocation announced during the handshake found no socket to close.
      dismissRevoked([socket]).catch((err) => log.warn({ err }, 'Could not check a socket’s session'));
    },

    /** Closes the sockets whose revocation this node did not hear of. */
    catchUp: () => dismissRevoked(allSockets()),

    count: () => current.size,
  };
}
