import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { unpackIntegers } from '@convoy/core/geo/packed-integers';
import { addDriver, addDrivers, bodyOf, HOME, startTrip } from '../support/drivers.js';
import { convoyOf, joinedPhone, settle } from '../support/phone.js';

const fields = (phone, ...names) => phone.positions().map((position) => names.map((name) => position[name]));

test('a trip’s positions go out together after 500 ms, one a car', async (t) => {
  const { phones, advance } = await convoyOf(t, 3);
  phones[0].report({ speedKmh: 10 });
  await advance(300);
  phones[1].report({ speedKmh: 20 });
  await settle(phones);
  phones[0].report({ speedKmh: 11 });
  await advance(199);
  assert.deepEqual(phones[2].log, []);

  await advance(1);
  assert.equal(phones[2].all('position').length, 1);
  assert.deepEqual(fields(phones[2], 'slot', 'speedKmh'), [
    [1, 20],
    [0, 11],
  ]);
  await advance(5000);
  assert.equal(phones[2].all('position').length, 1);
});

test('the server takes the car, the trip and the time from itself, not from the message', async (t) => {
  const { server, drivers, phones, clock, advance } = await convoyOf(t, 2);
  const [outsider] = await addDrivers(server, 1);
  const otherTrip = await startTrip([outsider]);
  phones.push(await joinedPhone(t, outsider, otherTrip));
  const sentAt = clock.now();

  phones[1].report({ tripId: otherTrip.id, userId: drivers[0].id, slot: 0, ts: sentAt + 1e10, ageMs: 1200 });
  await advance(500);
  assert.deepEqual(fields(phones[0], 'slot', 'ts'), [[1, sentAt - 1200]]);
  assert.deepEqual([phones[1].log, phones[2].log], [phones[0].log, []]);
});

test('each listener gets a batch in its own protocol', async (t) => {
  const { drivers, phones, trip, advance } = await convoyOf(t, 3);
  phones[2] = await joinedPhone(t, drivers[2], trip, { auth: { protocol: 2 } });
  phones[0].report({ odometerM: 1200 });
  await advance(500);
  assert.equal(unpackIntegers(phones[1].all('position')[0]).length, 1 + 13);
  assert.deepEqual([fields(phones[1], 'odometerM'), fields(phones[2], 'odometerM')], [[[null]], [[1200]]]);
});

for (const setBackMs of [5000, 60_000]) {
  test(`positions keep coming, and in order, when the server’s clock is set back ${setBackMs} ms`, async (t) => {
    const { phones, clock, advance } = await convoyOf(t, 2);
    const { now } = clock;
    const startedAt = now();
    for (const second of [0, 2, 4, 6]) {
      if (second === 4) clock.now = () => now() - setBackMs;
      phones[0].report({ fixClockMs: second * 1000 });
      await advance(2000);
    }
    assert.deepEqual(
      phones[1].positions().map(({ ts }) => ts - startedAt),
      [0, 2000, 4000, 6000],
    );
  });
}

test('an inaccurate position, and one older than the last, are dropped', async (t) => {
  const { phones, advance } = await convoyOf(t, 2);
  phones[1].report({ speedKmh: 1, accuracyM: 50 });
  await advance(500);
  phones[1].report({ speedKmh: 2, accuracyM: 51 });
  phones[1].report({ speedKmh: 3, ageMs: 501 });
  await advance(500);
  assert.deepEqual(fields(phones[0], 'speedKmh'), [[1]]);
});

test('check 3: a car that joins sees the parked ones at once, with their true age', async (t) => {
  const { server, drivers, phones, trip, clock, advance } = await convoyOf(t, 3);
  const parkedAt = clock.now();
  for (const phone of phones) phone.report({ speedKmh: 0 });
  await advance(3000);
  bodyOf(await drivers[2].on(trip, 'pause'));

  const guest = await addDriver(server, 'Camper');
  bodyOf(await guest.join(trip));
  bodyOf(await guest.on(trip, 'start'));
  const newcomer = await joinedPhone(t, guest, trip);
  await settle([newcomer]);
  assert.deepEqual(fields(newcomer, 'slot', 'ts').sort(), [
    [0, parkedAt],
    [1, parkedAt],
  ]);
});

test('positions and audio cause no database call', async (t) => {
  const { server, phones, advance } = await convoyOf(t, 2);
  const connections = t.mock.method(Object.getPrototypeOf(server.app.db.getExecutor()), 'provideConnection');

  phones[0].press();
  for (let step = 0; step < 10; step += 1) {
    phones[0].report();
    phones[0].say('word');
    await advance(500);
  }
  assert.deepEqual([phones[1].positions().length, phones[1].heard().length], [10, 10]);
  assert.equal(connections.mock.callCount(), 0);
  await server.call('GET', '/me', { token: 'any' });
  assert.ok(connections.mock.callCount() > 0, 'the probe does see a call');
});

test('a position that asks for an acknowledgement, or has more behind it, is relayed like any other', async (t) => {
  const { phones, advance } = await convoyOf(t, 3);
  phones[0].socket.emit('position', { ...HOME, speedKmh: 1 }, () => {});
  phones[1].socket.emit('position', { ...HOME, speedKmh: 2 }, ['more']);
  await advance(500);
  assert.deepEqual(fields(phones[2], 'speedKmh').sort(), [[1], [2]]);
  assert.equal(
    (await phones[0].socket.emitWithAck('position', { lat: 'north' })).error.code,
    'invalid_message',
  );
});

test('a position that arrives in one packet with `leave` reaches nobody, in either order', async (t) => {
  const { phones, advance } = await convoyOf(t, 3);
  const [position, leave] = [`42${JSON.stringify(['position', HOME])}`, '42["leave"]'];
  for (const [index, frames] of [
    [leave, position],
    [position, leave],
  ].entries()) {
    const { ws } = phones[index].socket.io.engine.transport;
    ws._socket.cork();
    for (const frame of frames) ws.send(frame);
    ws._socket.uncork();
  }
  await advance(500);
  assert.deepEqual(phones[2].log, []);
});

test('a connection that signs in again as someone else speaks for the second alone', async (t) => {
  const { drivers, phones, trip, advance } = await convoyOf(t, 3);
  const { ws } = phones[0].socket.io.engine.transport;
  const answerTo = (frame) => (ws.send(frame), once(ws, 'message'));
  ws.send('41');
  await phones[2].roundTrip();
  await answerTo(`40${JSON.stringify({ token: drivers[1].token })}`);
  await phones[0].join(trip);
  phones[0].report();
  await advance(500);
  assert.deepEqual(fields(phones[2], 'slot'), [[1]]);
});
