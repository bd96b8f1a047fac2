// Writes an event straight to its listeners' TCP sockets. The bytes are those that `socket.emit` would send,
// but are built once for a whole room, skip four layers of queues and events, and take one system call.
import { Sender } from 'ws';

const SOCKET_IO_EVENT = 2;
const ENGINE_IO_MESSAGE = '4';
const [TEXT, BINARY] = [1, 2];

const frameOf = (data, opcode) =>
  Sender.frame(data, { opcode, fin: true, mask: false, rsv1: false, readOnly: true });

/** A socket's layers, looked up once: each link of the chain would be a cache miss on every send. */
export const listenerOf = (socket) => ({
  socket,
  connection: socket.conn,
  wire: socket.conn.request.socket,
  userId: socket.data.userId,
  protocol: socket.data.protocol,
});

/** Returns `send(listener)` for this event. */
export function frameOnce(io, event, payload) {
  const data = [event, payload];
  const [text, ...attachments] = io.encoder.encode({ type: SOCKET_IO_EVENT, nsp: '/', data });
  const bytes = Buffer.concat([
    ...frameOf(Buffer.from(ENGINE_IO_MESSAGE + text), TEXT),
    ...attachments.flatMap((attachment) => frameOf(attachment, BINARY)),
  ]);

  return ({ socket, connection, wire }) => {
    // Packets that Engine.IO still holds must not be overtaken.
    if (connection.writeBuffer.length > 0) return void socket.emit(event, payload);
    if (!wire.writable) return;
    socket.notifyOutgoingListeners({ data });
    wire.write(bytes);
  };
}
