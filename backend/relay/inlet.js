// Takes a phone's positions straight off its WebSocket. They are nearly all that it sends, and Engine.IO and
// Socket.IO would pass each through four layers of events and two turns of the tick queue. So a position can
// overtake a message read just before it, which is harmless: `leave` discards it, and `join` waits for the database.
export const POSITION_OPENING = '42["position",';

// One connection can carry one socket after another, and only the latest gets its messages.
const inlets = new WeakMap();

function positionIn(text) {
  if (!text.startsWith(POSITION_OPENING) || !text.endsWith(']')) return undefined;
  try {
    return JSON.parse(text.slice(POSITION_OPENING.length, -1));
  } catch {
    return undefined;
  }
}

function openInlet(webSocket) {
  const inlet = { socket: null, onPosition: null };
  const [toEngine] = webSocket.listeners('message');
  webSocket.off('message', toEngine).on('message', (data, isBinary) => {
    const position = !isBinary && inlet.socket.connected ? positionIn(data.toString()) : undefined;
    if (position === undefined) toEngine(data, isBinary);
    else inlet.onPosition(position);
  });
  return inlet;
}

/** Every other message, and a position that asks for an acknowledgement, still goes through Socket.IO. */
export function divertPositions(socket, onPosition) {
  const webSocket = socket.conn.transport.socket;
  if (!inlets.has(webSocket)) inlets.set(webSocket, openInlet(webSocket));
  Object.assign(inlets.get(webSocket), { socket, onPosition });
}
