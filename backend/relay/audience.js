import { frameOnce, wireOf } from './framing.js';
import { CUT_LISTENER_AT, SKIP_LISTENER_AT, SKIP_LISTENER_AT_BYTES } from './limits.js';

export const backlogOf = (socket) => socket.conn.writeBuffer.length;

const isBehind = (socket) =>
  backlogOf(socket) > SKIP_LISTENER_AT || wireOf(socket).writableLength > SKIP_LISTENER_AT_BYTES;

/** Drops the connection without a closing handshake, which a stalled peer would never finish. */
export const cutOff = (connection) => connection.transport.socket.terminate();

/** This node's sockets in one Socket.IO room, by user. */
export function createAudience(io, roomName) {
  const sockets = new Map();

  return {
    sockets,

    add(userId, socket) {
      sockets.set(userId, socket);
      socket.join(roomName);
    },
    remove(userId) {
      sockets.get(userId).leave(roomName);
      sockets.delete(userId);
    },

    tell: (userId, event, payload) => sockets.get(userId)?.emit(event, payload),

    /** For what a listener must not miss. One that cannot keep up reconnects and gets the whole state. */
    announce(event, payload) {
      io.to(roomName).emit(event, payload);
      for (const socket of sockets.values()) if (backlogOf(socket) > CUT_LISTENER_AT) cutOff(socket.conn);
    },

    /** For what is worthless when late, and so is kept from a listener that has fallen behind. */
    stream(event, payload, exceptUserId) {
      const send = frameOnce(io, event, payload);
      for (const [userId, socket] of sockets) {
        if (userId !== exceptUserId && !isBehind(socket)) send(socket);
      }
    },
  };
}
