// A client that knows only the first release's documentation, and uses none of Convoy's code.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { addDrivers, bodyOf, HOME, LAKE, startTrip } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';

const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

function integersOf(batch) {
  return batch.match(/[_-~]*[?-^]/g).map((groups) => {
    const value = [...groups].reduceRight((sum, group) => sum * 32 + ((group.charCodeAt(0) - 63) % 32), 0);
    return value % 2 ? -(value + 1) / 2 : value / 2;
  });
}

test('a stock client of protocol 1 joins, publishes, talks, gets a new line and is cut off by the end', async (t) => {
  const server = await startTestServer(t);
  const drivers = await addDrivers(server, 2);
  const trip = await startTrip(drivers);
  const sockets = drivers.map(({ token }) =>
    io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true }),
  );
  t.after(() => sockets.forEach((socket) => socket.close()));
  const [speaker, listener] = sockets;
  for (const socket of sockets) {
    const { state } = await socket.emitWithAck('join', { tripId: trip.id });
    assert.deepEqual([state.route.line, state.speakerId], [trip.route.line, null]);
  }

  speaker.emit('position', { ...HOME, speedKmh: 87.5, alongRouteM: 120, routeVersion: 1 });
  const [sentAt, slot, , offRoute, ...fields] = integersOf(await next(listener, 'position'));
  assert.ok(sentAt > Date.UTC(2020, 0));
  assert.deepEqual([slot, offRoute, ...fields], [0, 0, 4_250_001, 150_001, 876, 0, 0, 2, 121, 0, 0, 0]);

  const [granted, heard] = [next(listener, 'talk:start'), next(listener, 'talk:audio')];
  speaker.emit('talk:start');
  speaker.emit('talk:audio', Buffer.from('any bytes at all'));
  assert.equal((await granted).userId, drivers[0].id);
  assert.equal(String(await heard), 'any bytes at all');

  const changed = next(listener, 'route');
  const saved = bodyOf(await drivers[0].saveStops(trip, [LAKE], HOME));
  const { routeVersion, route } = await changed;
  assert.deepEqual([routeVersion, route.line], [2, saved.route.line]);

  const ended = next(listener, 'ended');
  bodyOf(await drivers[0].on(trip, 'end'));
  assert.equal((await ended).reason, 'leader');
  const afterwards = [];
  listener.onAny((event) => afterwards.push(event));
  speaker.emit('talk:start');
  speaker.emit('talk:audio', Buffer.from('too late'));
  for (const socket of sockets)
    assert.equal((await socket.emitWithAck('join', { tripId: trip.id })).error.code, 'trip_ended');
  assert.deepEqual(afterwards, []);
});
