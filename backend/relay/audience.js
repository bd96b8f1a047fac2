import { frameOnce, listenerOf } from './framing.js';
import { CUT_LISTENER_AT, SKIP_LISTENER_AT, SKIP_LISTENER_AT_BYTES } from './limits.js';

export const backlogOf = (connection) => connection.writeBuffer.length;

const isBehind = ({ connection, wire }) =>
  backlogOf(connection) > SKIP_LISTENER_AT || wire.writableLength > SKIP_LISTENER_AT_BYTES;

/** Drops the connection without a closing handshake, which a stalled peer would never finish. */
export const cutOff = (connection) => connection.transport.socket.terminate();

/** This node's sockets in one Socket.IO room, by user. */
export function createAudience(io, roomName) {
  const listeners = new Map();

  return {
    sockets: () => [...listeners.values()].map(({ socket }) => socket),
    isEmpty: () => listeners.size === 0,

    add(userId, socket) {
      listeners.set(userId, listenerOf(socket));
      socket.join(roomName);
    },
    remove(userId) {
      listeners.get(userId).socket.leave(roomName);
      listeners.delete(userId);
    },

    tell: (userId, event, payload) => listeners.get(userId)?.socket.emit(event, payload),
    protocolOf: (userId) => listeners.get(userId)?.protocol,

    /**
     * For what a listener must not miss. One that cannot keep up reconnects and gets the whole state.
     * `inProtocol(payload, protocol)` fits it to each listener.
     */
    announce(event, payload, inProtocol = () => payload) {
      for (const { socket, connection, protocol } of [...listeners.values()]) {
        socket.emit(event, inProtocol(payload, protocol));
        if (backlogOf(connection) > CUT_LISTENER_AT) cutOff(connection);
      }
    },

    /**
     * For what is worthless when late, and so is kept from a listener that has fallen behind.
     * `payloadFor({userId, protocol})` gives what that listener gets, or null for nothing.
     */
    stream(event, payloadFor) {
      let framed = null;
      for (const listener of listeners.values()) {
        const payload = isBehind(listener) ? null : payloadFor(listener);
        if (payload === null) continue;
        if (framed?.payload !== payload) framed = { payload, send: frameOnce(io, event, payload) };
        framed.send(listener);
      }
    },
  };
}
