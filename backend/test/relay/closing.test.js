// These phones ignore `ended` and keep sending, so whatever silence there is comes from the server.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { until } from '../../../simulator/test/support/until.js';
import { addDrivers, bodyOf, startTrip } from '../support/drivers.js';
import { convoyOf, joinedPhone, settle } from '../support/phone.js';
import { restartableServer } from '../support/restartable.js';

function carryOn(phones) {
  for (const phone of phones) {
    phone.report();
    phone.press();
    phone.say('still here');
  }
}

for (const [who, index] of [
  ['the leader', 0],
  ['another', 1],
]) {
  test(`check 9: ended mid-press by ${who}, with a batch waiting, nothing follows \`ended\``, async (t) => {
    const { server, drivers, phones, trip, clock, advance } = await convoyOf(t, 3);
    carryOn([phones[index]]);
    await advance(400);
    const endedAt = new Date(clock.now()).toISOString();

    bodyOf(await drivers[0].on(trip, 'end'));
    carryOn(phones);
    await advance(60_000);

    assert.deepEqual(phones[2].events(), ['talk:start', 'talk:audio', 'talk:stop', 'ended']);
    for (const phone of phones) {
      assert.deepEqual(phone.log.at(-1), { event: 'ended', payload: { endedAt, reason: 'leader' } });
      assert.equal((await phone.join(trip)).error.code, 'trip_ended');
    }
    assert.equal(server.app.relay.countRooms(), 0);
  });
}

test('ended while a phone waits for the floor, the floor is never given', async (t) => {
  const { server, drivers, phones, trip } = await convoyOf(t, 2);
  let grant;
  server.app.cluster.takeLease = (key, holder) => new Promise((resolve) => (grant = () => resolve(holder)));
  carryOn([phones[1]]);
  await settle(phones);

  bodyOf(await drivers[0].on(trip, 'end'));
  grant();
  await settle(phones);
  for (const phone of phones) assert.deepEqual(phone.events(), ['ended']);
});

test('ended twice at once, with the leader’s socket gone, each phone hears it once', async (t) => {
  const { drivers, phones, trip } = await convoyOf(t, 3);
  phones[0].socket.close();
  (await Promise.all([drivers[0].on(trip, 'end'), drivers[0].on(trip, 'end')])).forEach(bodyOf);
  await settle(phones);
  for (const phone of phones.slice(1)) assert.deepEqual(phone.events(), ['ended']);
});

test('a join that races the end is refused, or is followed by `ended`', async (t) => {
  const { server, drivers, phones, trip } = await convoyOf(t, 12);
  for (const phone of phones) phone.socket.emit('leave');
  await settle(phones);

  const ending = drivers[0].on(trip, 'end');
  const answers = [];
  for (const phone of phones) answers.push(await phone.join(trip));
  bodyOf(await ending);
  await settle(phones);
  answers.forEach(({ error }, index) => assert.deepEqual(phones[index].events(), error ? [] : ['ended']));
  assert.equal(server.app.relay.countRooms(), 0);
});

test('ended just before a restart, a phone that was away learns it and reaches nobody', async (t) => {
  const server = await restartableServer(t);
  const drivers = await addDrivers(server, 2);
  const trip = await startTrip(drivers);
  const options = { reconnection: true, reconnectionDelay: 10, reconnectionDelayMax: 50 };
  const phones = await Promise.all(drivers.map((driver) => joinedPhone(t, driver, trip, options)));
  phones[1].socket.disconnect();
  carryOn([phones[1]]);

  bodyOf(await drivers[0].on(trip, 'end'));
  const reconnected = once(phones[0].socket, 'connect');
  await server.restart();
  await reconnected;
  phones[1].socket.connect();

  for (const phone of phones) assert.equal((await phone.join(trip)).error.code, 'trip_ended');
  carryOn(phones);
  await settle(phones);
  await server.clock.advance(1000);
  await settle(phones);
  for (const phone of phones) assert.deepEqual([phone.positions(), phone.heard()], [[], []]);
});

const WAYS_OUT = {
  left: (leader, member, trip) => member.on(trip, 'leave'),
  paused: (leader, member, trip) => member.on(trip, 'pause'),
  removed: (leader, member, trip) => leader.on(trip, 'remove', { userId: member.id }),
  deleted: (leader, member) => member.call('DELETE', '/me'),
};

for (const [change, goOut] of Object.entries(WAYS_OUT)) {
  test(`a member ${change} mid-press is no longer seen or heard, and sees and hears nothing`, async (t) => {
    const { drivers, phones, trip, advance } = await convoyOf(t, 3);
    const [leader, gone, witness] = phones;
    carryOn([gone]);
    await advance(400);

    bodyOf(await goOut(drivers[0], drivers[1], trip));
    if (change === 'deleted') await until(() => gone.socket.disconnected);
    carryOn([gone]);
    await advance(200);
    carryOn([leader]);
    await advance(500);

    const expected = [
      'talk:start',
      'talk:audio',
      'talk:stop',
      'member',
      'talk:start',
      'talk:audio',
      'position',
    ];
    assert.deepEqual(witness.events(), expected);
    assert.deepEqual(
      witness.positions().map(({ slot }) => slot),
      [0],
    );
    assert.equal(witness.all('member')[0].inviteCode, (await drivers[0].read(trip)).inviteCode);
    assert.deepEqual(
      gone.events().filter((event) => event !== 'revoked'),
      ['talk:start', 'member'],
    );
    assert.deepEqual([gone.all('member')[0].change, gone.all('member')[0].inviteCode], [change, null]);
  });
}
