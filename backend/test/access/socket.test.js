import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { BATCH_MS } from '@convoy/core/wire/batcher';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { CLIENT_EVENTS } from '../../relay/messages.js';
import { addDriver, bodyOf, HOME, LAKE, memberOf } from '../support/drivers.js';
import { joinedPhone, openPhone, settle } from '../support/phone.js';
import { buildScene } from '../support/scene.js';
import { startTestServer, TEST_PASSWORD } from '../support/server.js';

const ROLES = ['nobody', 'outsider', 'joined', 'leaver', 'member', 'leader'];
const ACTIVE_ONLY = [false, false, false, false, true, true];

/** Whether each event that a phone sends takes effect on the trip, in the order of ROLES. */
const MAY_SEND = {
  join: ACTIVE_ONLY,
  leave: ACTIVE_ONLY,
  position: ACTIVE_ONLY,
  signal: ACTIVE_ONLY,
  'talk:start': ACTIVE_ONLY,
  'talk:audio': ACTIVE_ONLY,
  'talk:narrow': ACTIVE_ONLY,
  'talk:stop': ACTIVE_ONLY,
};

const ROOM_EVENTS = [
  'position',
  'talk:start',
  'talk:audio',
  'talk:stop',
  'signal',
  'route',
  'arrival',
  'leader',
  'member',
  'ended',
];

/** The scene with `role`'s phone asking to be in the room, and a member there as a witness. */
async function stage(t, server, role) {
  const scene = await buildScene(server);
  const witness = await joinedPhone(t, scene.other, scene.trip, { auth: { protocol: 2 } });
  const phone = openPhone(t, scene.people[role]);
  const refusal = await new Promise((resolve) =>
    phone.socket.on('connect', resolve).on('connect_error', resolve),
  );
  const answer = refusal ? { error: refusal.data } : await phone.join(scene.trip);

  async function flush() {
    await settle([phone, witness]);
    await server.app.clock.advance(BATCH_MS);
    await settle([phone, witness]);
  }
  return { ...scene, witness, phone, answer, flush };
}

const startServer = (t) => startTestServer(t, { clock: createManualClock() });

/** Each sends its event as the staged phone, and says whether the trip noticed. */
const TRY = {
  join: ({ answer }) => answer.state !== undefined,

  async leave({ phone, witness, flush }) {
    const hears = async () => {
      const before = phone.positions().length;
      witness.report();
      await flush();
      return phone.positions().length > before;
    };
    const heardBefore = await hears();
    phone.socket.emit('leave');
    await flush();
    return heardBefore && !(await hears());
  },

  async position({ phone, witness, flush, trip, people }) {
    phone.report({ tripId: trip.id, userId: people.leader.id });
    await flush();
    const slots = witness.positions().map(({ slot }) => slot);
    if (slots.length > 0)
      assert.deepEqual(slots, [memberOf(trip, phone.driver).slot], 'sent under its own name');
    return slots.length > 0;
  },

  async signal({ phone, witness, flush }) {
    phone.socket.emit('signal', { kind: 'fuel' });
    await flush();
    return witness.all('signal').length > 0;
  },

  async 'talk:start'({ phone, witness, flush }) {
    phone.press();
    await flush();
    return witness.all('talk:start').length > 0;
  },

  async 'talk:audio'({ phone, witness, flush }) {
    phone.press();
    await flush();
    phone.say('hello');
    await flush();
    return witness.heard().length > 0;
  },

  async 'talk:narrow'({ phone, witness, flush }) {
    phone.socket.emit('talk:narrow', true);
    await flush();
    witness.press();
    await flush();
    return witness.all('talk:narrow').length > 0;
  },

  async 'talk:stop'({ phone, witness, flush }) {
    witness.press();
    await flush();
    phone.release();
    await flush();
    assert.deepEqual(witness.all('talk:stop'), [], "nobody frees another's floor");
    witness.release();
    await flush();
    phone.press();
    await flush();
    phone.release();
    await flush();
    return witness.all('talk:stop').length === 2;
  },
};

test('who may send each socket event', async (t) => {
  const server = await startServer(t);
  assert.deepEqual([...CLIENT_EVENTS].sort(), Object.keys(MAY_SEND).sort(), 'every event needs a row');

  for (const event of CLIENT_EVENTS) {
    await t.test(event, async (t) => {
      const seen = [];
      for (const role of ROLES) seen.push(await TRY[event](await stage(t, server, role)));
      assert.deepEqual(seen, MAY_SEND[event]);
    });
  }
});

test('a refused join says no more than the caller may know', async (t) => {
  const server = await startServer(t);
  const codes = [];
  for (const role of ROLES) codes.push((await stage(t, server, role)).answer.error?.code);
  assert.deepEqual(codes, ['unauthorized', 'not_found', 'not_active', 'not_found', undefined, undefined]);
});

test("only active members hear the room, and nobody can send the server's events into it", async (t) => {
  const server = await startServer(t);
  for (const [index, role] of ROLES.entries()) {
    const { phone, witness, flush, trip, other, people } = await stage(t, server, role);
    for (const event of ROOM_EVENTS.filter((name) => !CLIENT_EVENTS.includes(name))) {
      phone.socket.emit(event, { tripId: trip.id, userId: other.id });
    }
    await flush();
    assert.deepEqual(witness.events(), [], `as ${role}`);

    witness.report();
    witness.socket.emit('signal', { kind: 'stop' });
    witness.press();
    await flush();
    witness.say('hello');
    witness.release();
    await flush();
    bodyOf(await people.leader.saveStops(trip, [LAKE], HOME));
    bodyOf(await other.on(trip, 'arrivals', { stopId: (await other.read(trip)).stops[0].id }));
    bodyOf(await people.leader.on(trip, 'leader', { userId: other.id }));
    bodyOf(await (await addDriver(server, 'Camper')).join(trip));
    bodyOf(await other.on(trip, 'end'));
    await flush();

    const heard = new Set(phone.events().filter((event) => event !== 'problem'));
    assert.deepEqual(heard, new Set(ACTIVE_ONLY[index] ? ROOM_EVENTS : []), `as ${role}`);
  }
});

const REVOCATIONS = {
  'signing out': ({ driver }) => driver.call('POST', '/auth/sign-out'),
  'signing out everywhere': ({ server, token }) =>
    server.call('POST', '/auth/sign-out-everywhere', { token }),
  'a new password': ({ server, token }) =>
    server.call('PUT', '/me/password', {
      token,
      body: { password: 'over the pass', currentPassword: TEST_PASSWORD },
    }),
  'deleting the account': ({ server, token }) => server.call('DELETE', '/me', { token }),
  async 'the first proof of the address'({ server, email }) {
    await server.call('POST', '/auth/code', { body: { email } });
    return server.call('POST', '/auth/code/verify', { body: { email, code: server.codes.at(-1).code } });
  },
};

for (const [cause, revoke] of Object.entries(REVOCATIONS)) {
  // The clock stands still, so no periodic check can be what closes the socket.
  test(`${cause} closes the session's socket at once, and it cannot come back`, async (t) => {
    const server = await startServer(t);
    const driver = await addDriver(server, 'Red van');
    const trip = await driver.plan();
    await driver.on(trip, 'start', HOME);
    const { email } = (await driver.call('GET', '/me')).body;
    const { token } = (
      await server.call('POST', '/auth/sign-in', { body: { email, password: TEST_PASSWORD } })
    ).body;
    const phone = await joinedPhone(t, driver, trip);
    const closed = once(phone.socket, 'disconnect');

    bodyOf(await revoke({ server, driver, token, email }));
    assert.equal(server.app.relay.countConnections(), 0);
    await closed;
    assert.equal(phone.events().at(-1), 'revoked');

    const [refusal] = await once(openPhone(t, driver).socket, 'connect_error');
    assert.equal(refusal.data.code, 'unauthorized');
  });
}
