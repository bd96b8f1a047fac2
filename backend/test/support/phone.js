import assert from 'node:assert/strict';
import { decodePositions } from '@convoy/core/wire/position';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { io } from 'socket.io-client';
import { until } from '../../../simulator/test/support/until.js';
import { addDriver, HOME, startTrip } from './drivers.js';
import { startTestServer } from './server.js';

/** A stock socket.io client that follows no rule of the app, and notes down all that it is sent. */
export function openPhone(t, driver, { auth, ...options } = {}) {
  const socket = io(driver.server.url, {
    auth: { token: driver.token, ...auth },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  t.after(() => socket.close());
  const log = [];
  socket.onAny((event, payload) => log.push({ event, payload }));

  const phone = {
    driver,
    socket,
    log,
    events: () => log.map(({ event }) => event),
    all: (name) => log.filter(({ event }) => event === name).map(({ payload }) => payload),
    positions: () => phone.all('position').flatMap((batch) => decodePositions(batch).positions),
    hears: async (name) => (await until(() => phone.all(name).length > 0 && phone.all(name), name)).at(-1),
    join: (trip) => socket.timeout(15_000).emitWithAck('join', { tripId: trip.id }),
    report: (fields) =>
      socket.emit('position', {
        ...HOME,
        speedKmh: 50,
        headingDeg: 0,
        accuracyM: 5,
        routeVersion: 1,
        ...fields,
      }),
    press: () => socket.emit('talk:start'),
    say: (text) => socket.emit('talk:audio', Buffer.from(text)),
    release: () => socket.emit('talk:stop'),
    heard: () => phone.all('talk:audio').map(String),

    /** The server answers even an unknown event, and does so after all that came before it. */
    roundTrip: () => socket.connected && socket.emitWithAck('are you there').catch(() => {}),
  };
  return phone;
}

export async function joinedPhone(t, driver, trip, options) {
  const phone = openPhone(t, driver, options);
  const { state, error } = await phone.join(trip);
  assert.equal(error, undefined);
  return Object.assign(phone, { state });
}

/** After this, one node has handled all that the phones sent, and they have all that it sent them. */
export async function settle(phones) {
  for (let lap = 0; lap < 2; lap += 1) await Promise.all(phones.map((phone) => phone.roundTrip()));
}

/** A started trip whose drivers are all in its room, dealt out in turn over `servers`. */
export async function convoyOn(t, { servers, clock }, count) {
  const drivers = await Promise.all(
    Array.from({ length: count }, (_, n) => addDriver(servers[n % servers.length], `Car ${n + 1}`)),
  );
  const trip = await startTrip(drivers);
  const phones = await Promise.all(drivers.map((driver) => joinedPhone(t, driver, trip)));

  async function advance(ms) {
    await settle(phones);
    await clock.advance(ms);
    await settle(phones);
  }
  return { clock, trip, drivers, phones, advance };
}

/** The same on one new server with a manual clock. */
export async function convoyOf(t, count, options) {
  const clock = createManualClock();
  const server = await startTestServer(t, { clock, ...options });
  return { server, ...(await convoyOn(t, { servers: [server], clock }, count)) };
}
