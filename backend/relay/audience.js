import { CUT_LISTENER_AT, SKIP_LISTENER_AT } from './limits.js';

export const backlogOf = (socket) => socket.conn.writeBuffer.length;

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

    /** For what is worthless when late. The packet is encoded once for all listeners. */
    stream(event, payload, exceptUserId) {
      const skipped = [];
      for (const [userId, socket] of sockets) {
        if (userId === exceptUserId || backlogOf(socket) > SKIP_LISTENER_AT) skipped.push(socket.id);
      }
      if (skipped.length < sockets.size) io.to(roomName).except(skipped).emit(event, payload);
    },
  };
}
