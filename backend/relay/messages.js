import { MAX_ACCURACY_M } from '@convoy/core/drives/fix-filter';
import { joinMessage, signalMessage } from '@convoy/core/schemas/messages';
import { MAX_CHUNK_BYTES } from '@convoy/core/trip/talk-limits';
import { positionMessage } from '@convoy/core/wire/position';
import { z } from 'zod';
import { backlogOf, cutOff } from './audience.js';
import { CUT_LISTENER_AT, RATES, REFUSE_JOIN_AT } from './limits.js';
import { leaveRoom } from './rooms.js';
import { createTokenBucket } from './token-bucket.js';

// Generated code, since this check runs for every position.
const positionCheck = z.compile(positionMessage, { strict: true });

const UNKNOWN_EVENT = { code: 'unknown_event', message: 'The server knows no such event.' };
const RATE_LIMITED = { code: 'rate_limited', message: 'Too many messages. Slow down.' };
const NOT_IN_ROOM = { code: 'not_in_room', message: 'Join a trip first.' };
const UNAVAILABLE = { code: 'unavailable', message: 'The server is not ready. Try again in a moment.' };
const BAD_CHUNK = {
  code: 'invalid_message',
  message: `Send audio as one binary chunk of 1 to ${MAX_CHUNK_BYTES} bytes.`,
};
const BAD_BAND = { code: 'invalid_message', message: 'Send true for narrow band, or false for wide.' };

const isChunk = (chunk) => Buffer.isBuffer(chunk) && chunk.length > 0 && chunk.length <= MAX_CHUNK_BYTES;
const isAudio = (sent) =>
  isChunk(sent) || (isChunk(sent?.narrow) && (sent.wide === undefined || isChunk(sent.wide)));

function invalid(event, { issues: [{ path, message }] }) {
  return { code: 'invalid_message', message: `${[event, ...path].join('.')}: ${message}` };
}

/** What a phone had already sent when its room closed is dropped in silence, so nothing follows `ended`. */
const outsideRoom = (socket) => (socket.data.hasJoined ? undefined : NOT_IN_ROOM);

/** Each handler returns the problem with the message, if there is one. */
function createHandlers({ rooms, log }) {
  function join(socket, payload, answer = () => {}) {
    const { data, error } = joinMessage.safeParse(payload);
    if (error) return invalid('join', error);
    if (backlogOf(socket.conn) > REFUSE_JOIN_AT) return RATE_LIMITED;
    rooms.join(socket, data, answer).catch((err) => {
      log.warn({ err }, 'Could not read a trip for a socket');
      answer({ error: UNAVAILABLE });
    });
  }

  function leave(socket) {
    socket.data.wantsTripId = null;
    leaveRoom(socket);
  }

  function position(socket, payload) {
    const { place } = socket.data;
    if (!place) return outsideRoom(socket);
    const { data, error } = positionCheck.safeParse(payload);
    if (error) return invalid('position', error);
    if (!(data.accuracyM > MAX_ACCURACY_M)) place.room.positions.add(place, data);
  }

  function signal(socket, payload) {
    const { place } = socket.data;
    if (!place) return outsideRoom(socket);
    const { data, error } = signalMessage.safeParse(payload);
    if (error) return invalid('signal', error);
    place.room.signals.set(place.userId, data.kind);
  }

  function audio(socket, chunk) {
    const { place } = socket.data;
    if (!place) return outsideRoom(socket);
    if (!isAudio(chunk)) return BAD_CHUNK;
    place.room.floor.speak(place.userId, chunk);
  }

  function chooseBand(socket, isNarrow) {
    const { place } = socket.data;
    if (!place) return outsideRoom(socket);
    if (typeof isNarrow !== 'boolean') return BAD_BAND;
    place.room.floor.chooseBand(place.userId, isNarrow);
  }

  const onFloor = (action) => (socket) => {
    const { place } = socket.data;
    if (!place) return outsideRoom(socket);
    place.room.floor[action](place.userId);
  };

  return new Map([
    ['join', { rate: 'joins', handle: join }],
    ['leave', { rate: 'others', handle: leave }],
    ['position', { rate: 'others', handle: position }],
    ['signal', { rate: 'signals', handle: signal }],
    ['talk:start', { rate: 'others', handle: onFloor('request') }],
    ['talk:audio', { rate: 'audio', handle: audio }],
    ['talk:narrow', { rate: 'others', handle: chooseBand }],
    ['talk:stop', { rate: 'others', handle: onFloor('release') }],
  ]);
}

export const CLIENT_EVENTS = [...createHandlers({}).keys()];

/** Returns the function that starts handling one socket's messages. */
export function createMessageListener({ rooms, clock, log }) {
  const handlers = createHandlers({ rooms, log });

  return (socket) => {
    const connection = socket.conn;
    const fits = Object.fromEntries(
      Object.entries(RATES).map(([name, rate]) => [name, createTokenBucket(rate)]),
    );

    function problemWith(event, payload, answer) {
      const handler = handlers.get(event);
      if (!handler) return UNKNOWN_EVENT;
      return fits[handler.rate](clock.now()) ? handler.handle(socket, payload, answer) : RATE_LIMITED;
    }

    function receive(event, payload, answer) {
      if (!socket.connected) return;
      if (backlogOf(connection) > CUT_LISTENER_AT) return cutOff(connection);
      const problem = problemWith(event, payload, answer);
      if (!problem) return;
      if (!fits.refusals(clock.now())) cutOff(connection);
      else if (answer) answer({ error: problem });
      else socket.emit('problem', problem);
    }

    socket.onAny((event, ...values) => {
      const answer = typeof values.at(-1) === 'function' ? values.pop() : undefined;
      receive(event, values[0], answer);
    });
  };
}
