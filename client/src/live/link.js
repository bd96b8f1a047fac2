import { PROTOCOL } from '@convoy/core/wire/protocol';
import { io } from 'socket.io-client';
import { retryDelayMs } from '../api/backoff.js';

const ATTEMPT_LIMIT_MS = 10_000;
const LONGEST_JOIN_MS = 40_000;
const LONGEST_WAIT_MS = 10_000;
// In a dead zone a socket looks open for a long time, while what is sent on it piles up to arrive late.
// The server sends each position back to its sender too, so silence after one gives a dead link away.
const ECHO_WITHIN_MS = 8000;
const FINAL_REFUSALS = new Set(['trip_ended', 'not_active', 'not_found', 'paused', 'seat_taken']);

/** The reducer's event for each of the room's. */
const ROOM_EVENTS = {
  position: (batch) => ({ type: 'positionsReceived', batch }),
  route: (change) => ({ type: 'itineraryChanged', change }),
  arrival: (change) => ({ type: 'memberArrived', change }),
  details: (change) => ({ type: 'detailsChanged', change }),
  signal: (signal) => ({ type: 'signalHeard', ...signal }),
  leader: (change) => ({ type: 'leaderChanged', change }),
  member: (change) => ({ type: 'memberChanged', change }),
  ended: ({ endedAt }) => ({ type: 'tripEnded', endedAt }),
};

/**
 * Keeps the phone in its trip's room from `open` until `close`. Every attempt gets a new socket, so what
 * socket.io buffered on a dead one is thrown away with it. It has no timers, which a locked phone lacks.
 */
export function createLink({ device, api, settings, outbox, store, dispatch }) {
  const { clock } = device;
  const openSocket = device.openSocket ?? io;
  let isOpen = false;
  let socket = null;
  let joined = false;
  let failures = 0;
  let unansweredJoins = 0;
  // When to dial, or to give up on the attempt or the echo that is awaited.
  let dueAt = 0;

  function hangUp() {
    joined = false;
    socket?.off().offAny().disconnect();
    socket = null;
  }

  function lose(type = 'linkLost') {
    const waitMs = joined ? 0 : Math.min(retryDelayMs(failures++), LONGEST_WAIT_MS);
    dueAt = clock.monotonic() + waitMs;
    hangUp();
    dispatch({ type });
  }

  function hear() {
    dueAt = Infinity;
  }

  function enterRoom(attempt, { trip: { id: tripId, routeVersion }, seat }) {
    // A trip with hundreds of via points is a long answer on a weak link, so each try waits longer for it.
    dueAt = clock.monotonic() + Math.min(ATTEMPT_LIMIT_MS * ++unansweredJoins, LONGEST_JOIN_MS);
    attempt.emit('join', { tripId, seat, routeVersion }, ({ state, error }) => {
      if (attempt !== socket) return;
      unansweredJoins = 0;
      if (error)
        return FINAL_REFUSALS.has(error.code) ? dispatch({ type: 'joinRefused', refusal: error }) : lose();
      joined = true;
      failures = 0;
      hear();
      attempt.onAny(hear);
      for (const [name, eventOf] of Object.entries(ROOM_EVENTS)) {
        attempt.on(name, (message) => dispatch({ ...eventOf(message), tripId }));
      }
      const { speakerId, serverTime, signals, ...trip } = state;
      dispatch({ type: 'roomJoined', trip, speakerId, serverTime, signals });
    });
  }

  function dial(token) {
    const attempt = openSocket(settings.store.getState().serverUrl, {
      auth: { token, protocol: PROTOCOL, replaceOnJoin: true },
      query: { trip: store.getState().trip.id },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    socket = attempt;
    dueAt = clock.monotonic() + ATTEMPT_LIMIT_MS;
    const refuseToken = () => {
      lose();
      api.reportRefused(token);
    };
    attempt.on('connect', () => enterRoom(attempt, store.getState()));
    attempt.on('connect_error', ({ data }) => {
      if (data?.code === 'unauthorized') refuseToken();
      else lose(data?.code === 'unsupported_protocol' ? 'protocolRefused' : 'linkLost');
    });
    attempt.on('disconnect', () => lose());
    attempt.on('revoked', refuseToken);
    attempt.on('replaced', () => dispatch({ type: 'seatLost' }));
  }

  function tick() {
    if (!isOpen || clock.monotonic() < dueAt) return;
    if (socket) return lose();
    // A resume made offline has to arrive first, or the room would refuse us as paused.
    const token = device.network.isOnline() && !outbox.lastCall(store.getState().trip.id) && api.token();
    if (token) dial(token);
    else dispatch({ type: 'linkLost' });
  }

  /** Skips the rest of the wait. */
  function hurry() {
    if (socket) return;
    dueAt = clock.monotonic();
    tick();
  }

  return {
    tick,
    hurry,
    socket: () => socket,
    open() {
      isOpen = true;
      failures = 0;
      hurry();
    },
    close() {
      isOpen = false;
      hangUp();
    },
    /** Gives up on a connection that is known to be dead. */
    drop() {
      if (socket) lose();
    },
    /** Sends now or never. The server echoes both positions and signals. */
    send(event, message) {
      if (!joined) return;
      dueAt = Math.min(dueAt, clock.monotonic() + ECHO_WITHIN_MS);
      socket.emit(event, message);
    },
  };
}
