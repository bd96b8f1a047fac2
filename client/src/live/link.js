import { PROTOCOL } from '@convoy/core/wire/protocol';
import { io } from 'socket.io-client';
import { retryDelayMs } from '../api/backoff.js';

const ATTEMPT_LIMIT_MS = 10_000;
const LONGEST_WAIT_MS = 10_000;
// In a dead zone a socket looks open for a long time, while what is sent on it piles up to arrive late.
// The server sends each position back to its sender too, so silence after one gives a dead link away.
const ECHO_WITHIN_MS = 8000;
const FINAL_REFUSALS = new Set(['trip_ended', 'not_active', 'not_found', 'paused']);

/**
 * Keeps the phone in one trip's room. Every attempt gets a new socket, so what socket.io buffered on a
 * dead one is thrown away with it. It has no timers: the owner calls `tick`, which a locked phone still can.
 */
export function createLink({ device, tripId, credentials, events, on }) {
  const { clock } = device;
  const openSocket = device.openSocket ?? io;
  let socket = null;
  let joined = false;
  let closed = false;
  let failures = 0;
  // When to dial, or to give up on the attempt or the echo that is awaited.
  let dueAt = clock.monotonic();

  function hangUp() {
    joined = false;
    socket?.off().offAny().disconnect();
    socket = null;
  }

  function close() {
    closed = true;
    hangUp();
  }

  function lose() {
    const waitMs = joined ? 0 : Math.min(retryDelayMs(failures++), LONGEST_WAIT_MS);
    dueAt = clock.monotonic() + waitMs;
    hangUp();
    on.lost();
  }

  function closeAnd(tell) {
    close();
    tell();
  }

  function hear() {
    dueAt = Infinity;
  }

  function enterRoom(attempt) {
    attempt.emit('join', { tripId }, ({ state, error }) => {
      if (attempt !== socket) return;
      if (error) return FINAL_REFUSALS.has(error.code) ? closeAnd(() => on.refused(error)) : lose();
      joined = true;
      failures = 0;
      hear();
      attempt.onAny(hear);
      for (const [name, handle] of Object.entries(events)) attempt.on(name, handle);
      on.joined(state, attempt);
    });
  }

  function dial({ serverUrl, token }) {
    const attempt = openSocket(serverUrl, {
      auth: { token, protocol: PROTOCOL },
      query: { trip: tripId },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    socket = attempt;
    dueAt = clock.monotonic() + ATTEMPT_LIMIT_MS;
    const refuseToken = () => {
      lose();
      on.tokenRefused(token);
    };
    attempt.on('connect', () => enterRoom(attempt));
    attempt.on('connect_error', (error) => (error.data?.code === 'unauthorized' ? refuseToken() : lose()));
    attempt.on('disconnect', lose);
    attempt.on('revoked', refuseToken);
    attempt.on('replaced', () => closeAnd(on.replaced));
  }

  function tick() {
    if (closed || clock.monotonic() < dueAt) return;
    if (socket) return lose();
    const found = credentials();
    if (found) dial(found);
  }

  return {
    tick,
    close,
    isWaiting: () => socket === null,
    /** Sends now or never. */
    publish(position) {
      if (!joined) return;
      dueAt = Math.min(dueAt, clock.monotonic() + ECHO_WITHIN_MS);
      socket.emit('position', position);
    },
    /** Gives up on a connection that is known to be dead. */
    drop() {
      if (socket) lose();
    },
    /** Skips the rest of the wait, when there is reason to think that the server can be reached. */
    hurry() {
      if (socket) return;
      dueAt = clock.monotonic();
      tick();
    },
  };
}
