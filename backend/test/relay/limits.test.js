import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { joinMessage } from '@convoy/core/schemas/messages';
import { positionMessage } from '@convoy/core/wire/position';
import { MAX_CHUNK_BYTES } from '@convoy/core/trip/talk-limits';
import fc from 'fast-check';
import { until } from '../../../simulator/test/support/until.js';
import {
  CONNECTS_PER_ACCOUNT,
  MAX_MESSAGE_BYTES,
  RATES,
  SKIP_LISTENER_AT_BYTES,
} from '../../relay/limits.js';
import { HOME } from '../support/drivers.js';
import { convoyOf, joinedPhone, openPhone, settle } from '../support/phone.js';

const SERVER_EVENTS = ['ended', 'route', 'leader', 'member', 'arrival', 'talk:busy', 'replaced', 'revoked'];
const ODD_EVENTS = ['error', '__proto__', 'constructor', '', 7];
const problemsOf = (phone) => phone.all('problem').map(({ code }) => code);

const anything = fc.anything({ withBigInt: false, withNullPrototype: true, maxDepth: 3 });
const wrongField = fc
  .tuple(
    fc.constantFrom(...Object.keys(positionMessage.shape)),
    fc.oneof(anything, fc.constantFrom(1e300, -1e300)),
  )
  .map(([name, value]) => ({ ...HOME, [name]: value }));
const asSent = (value) => JSON.parse(JSON.stringify([value]))[0];
const refusedBy = (schema) => (value) => !schema.safeParse(asSent(value)).success;

const malformed = fc.oneof(
  fc.tuple(fc.constant('position'), fc.oneof(anything, wrongField).filter(refusedBy(positionMessage))),
  fc.tuple(
    fc.constant('join'),
    fc.oneof(anything, fc.record({ tripId: anything })).filter(refusedBy(joinMessage)),
  ),
  fc.tuple(
    fc.constant('talk:audio'),
    fc.oneof(
      anything,
      fc.constantFrom(Buffer.alloc(0), Buffer.alloc(MAX_CHUNK_BYTES + 1), [Buffer.alloc(1)]),
    ),
  ),
  fc.tuple(fc.constantFrom(...SERVER_EVENTS, ...ODD_EVENTS), anything),
);

test('seeded malformed messages each get a problem, and reach no other member', async (t) => {
  const { phones, advance } = await convoyOf(t, 2);
  const [sender, witness] = phones;
  const messages = fc.sample(malformed, { seed: 9, numRuns: 600 });

  for (let at = 0; at < messages.length; at += 10) {
    sender.press();
    await settle(phones);
    for (const [event, payload] of messages.slice(at, at + 10)) sender.socket.emit(event, payload);
    await advance(5000);
  }
  assert.equal(sender.all('problem').length, messages.length);
  assert.deepEqual(new Set(problemsOf(sender)), new Set(['invalid_message', 'unknown_event']));
  assert.deepEqual(new Set(witness.events()), new Set(['talk:start', 'talk:stop']));

  sender.report({ lat: 'north' });
  sender.report();
  await advance(500);
  assert.match(sender.all('problem').at(-1).message, /^position\.lat: Latitude must be a number/);
  assert.equal(witness.positions().length, 1);
});

test('whatever comes with talk:start, talk:stop and leave is ignored, not passed on', async (t) => {
  const { drivers, phones, trip, advance } = await convoyOf(t, 2);
  for (const payload of [
    { userId: drivers[1].id, maxMs: 1e9 },
    ...fc.sample(anything, { seed: 9, numRuns: 30 }),
  ]) {
    for (const event of ['talk:start', 'talk:stop', 'leave']) {
      phones[0].socket.emit(event, payload);
      await advance(200);
    }
    await phones[0].join(trip);
  }
  assert.equal(phones[1].log.length, 62);
  for (const { payload } of phones[1].log) assert.equal(payload.userId, drivers[0].id);
});

test('frames that are not Socket.IO, or are too large, cost only the sender its connection', async (t) => {
  const { drivers, phones, trip, advance } = await convoyOf(t, 2);
  const garbage = fc.tuple(fc.constantFrom('', '4', '42', '42[', '43', '451-', '4599-'), fc.string());
  const frames = [
    ...fc.sample(garbage, { seed: 9, numRuns: 40 }).map((parts) => parts.join('')),
    Buffer.from([1, 2, 3]),
    '451-["talk:audio",{"_placeholder":true,"num":"length"}]',
    `42["position",${'['.repeat(20_000)}${']'.repeat(20_000)}]`,
    `42["position","${'x'.repeat(MAX_MESSAGE_BYTES)}"]`,
  ];
  for (const frame of frames) {
    const { socket } = await joinedPhone(t, drivers[1], trip);
    const { ws } = socket.io.engine.transport;
    const closed = once(ws, 'close');
    ws.send(frame);
    ws.send(Buffer.from('stray'));
    ws.send(Buffer.from('stray'));
    await closed;
  }
  assert.deepEqual(phones[0].log, []);

  phones[1] = await joinedPhone(t, drivers[1], trip);
  phones[1].report();
  await advance(500);
  assert.equal(phones[0].positions().length, 1);
});

test('a socket outside any room is told to join first', async (t) => {
  const { drivers } = await convoyOf(t, 1);
  const phone = openPhone(t, drivers[0]);
  phone.report();
  assert.equal((await phone.hears('problem')).code, 'not_in_room');
});

test('audio beyond the rate is dropped, and a flood costs the connection', async (t) => {
  const { phones, advance } = await convoyOf(t, 2);
  const [speaker, listener] = phones;
  async function say(count) {
    for (let chunk = 0; chunk < count; chunk += 1) {
      speaker.say('a');
      if (chunk % 20 === 0) await settle(phones);
    }
  }
  speaker.press();
  await say(RATES.audio.burst + 10);
  await advance(1000);
  await say(RATES.audio.perSecond + 10);
  await settle(phones);
  assert.equal(listener.heard().length, RATES.audio.burst + RATES.audio.perSecond);
  assert.deepEqual(problemsOf(speaker), Array(20).fill('rate_limited'));

  for (let count = 0; count < 2 * RATES.refusals.burst; count += 1) speaker.report();
  await until(() => speaker.socket.disconnected);
  assert.ok(listener.socket.connected);
});

test('an account that reconnects without end is turned away, and may try again later', async (t) => {
  const { server, drivers, trip, clock } = await convoyOf(t, 1);
  for (let count = 1; count < CONNECTS_PER_ACCOUNT.max; count += 1) {
    await server.app.limits.hit('socket', drivers[0].id, CONNECTS_PER_ACCOUNT);
  }
  const { socket } = openPhone(t, drivers[0]);
  await once(socket.io, 'close');
  assert.deepEqual([socket.connected, socket.active], [false, true]);
  await clock.advance(CONNECTS_PER_ACCOUNT.windowMs);
  await joinedPhone(t, drivers[0], trip);
});

test('a listener that stops reading is skipped, then cut off, and holds up nobody', async (t) => {
  const { server, phones, advance } = await convoyOf(t, 3);
  const [speaker, listener] = phones;
  const stalled = phones.pop();
  const { conn } = server.app.relay.io.sockets.sockets.get(stalled.socket.id);
  // Corked, the socket takes no more bytes, like one whose peer has stopped acknowledging them.
  const wire = conn.request.socket;
  wire.cork();

  speaker.press();
  for (let second = 0; second < 20; second += 1) {
    for (let chunk = 0; chunk < 20; chunk += 1) speaker.say('x'.repeat(MAX_CHUNK_BYTES));
    speaker.report();
    await advance(1000);
    assert.ok(wire.writableLength < SKIP_LISTENER_AT_BYTES + 2 * MAX_CHUNK_BYTES);
    assert.equal(conn.writeBuffer.length, 0);
  }
  assert.deepEqual([listener.heard().length, listener.positions().length], [400, 20]);
  assert.ok(wire.writableLength > SKIP_LISTENER_AT_BYTES);

  for (let press = 0; press < 300; press += 1) {
    speaker.release();
    speaker.press();
    await advance(200);
  }
  await until(() => stalled.socket.disconnected);
  assert.ok(listener.socket.connected);
});

test('a phone that keeps asking but reads no answer is cut off', async (t) => {
  const { server, phones, trip, clock } = await convoyOf(t, 1);
  const { socket } = phones[0];
  server.app.relay.io.sockets.sockets.get(socket.id).conn.request.socket.cork();
  await until(async () => {
    for (let count = 0; count < 10; count += 1) socket.emit('join', { tripId: trip.id }, () => {});
    await clock.advance(10_000);
    return socket.disconnected;
  });
  assert.equal(await until(() => server.app.relay.countRooms() === 0), true);
});
