import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { createClient } from 'redis';
import { until } from '../../../simulator/test/support/until.js';
import { WRONG_CODES_PER_ACCOUNT } from '../../services/trip-invites.js';
import { addDriver, bodyOf, HOME, LAKE, outcomeOf } from '../support/drivers.js';
import { crossNodes, needsNodes, startTwoNodes } from '../support/nodes.js';
import { convoyOn, joinedPhone } from '../support/phone.js';

/** Even cars are on the first node, odd ones on the second. */
async function splitConvoy(t, count) {
  const clock = createManualClock();
  const { servers, redis } = await startTwoNodes(t, { clock });
  const convoy = await convoyOn(t, { servers, clock }, count);
  const advanceUntil = (condition) => until(() => convoy.advance(250).then(condition), condition.toString());
  return { servers, redis, advanceUntil, ...convoy };
}

describe('two nodes', { skip: needsNodes() }, () => {
  test('forty joins at once through both nodes admit 12, and wrong codes add up across them', async (t) => {
    const { servers } = await startTwoNodes(t);
    const leader = await addDriver(servers[0], 'Leader');
    const guests = await Promise.all(
      Array.from({ length: 40 }, (_, n) => addDriver(servers[n % 2], 'Guest')),
    );
    const trip = await leader.plan();
    const answers = await Promise.all(guests.map((guest) => guest.join(trip)));
    assert.deepEqual(answers.map(outcomeOf).sort(), [
      ...Array(11).fill('200'),
      ...Array(29).fill('409 trip_full'),
    ]);

    for (let count = 0; count <= WRONG_CODES_PER_ACCOUNT; count += 1) {
      leader.server = servers[count % 2];
      assert.equal(
        (await leader.join({ inviteCode: '000000' })).status,
        count < WRONG_CODES_PER_ACCOUNT ? 404 : 429,
      );
    }
  });

  test('a newcomer on another node sees the parked cars and hears the press under way', async (t) => {
    const { servers, redis, drivers, trip, phones, advance } = await splitConvoy(t, 2);
    phones[1].socket.close();
    await until(() => servers[1].app.relay.countRooms() === 0);
    phones[0].report({ speedKmh: 0 });
    phones[0].press();
    await phones[0].hears('talk:start');
    await advance(1000);

    const newcomer = await joinedPhone(t, drivers[1], trip);
    assert.equal((await newcomer.hears('talk:start')).maxMs, 29_000);
    await newcomer.hears('position');
    phones[0].say('wait for us');
    assert.equal(String(await newcomer.hears('talk:audio')), 'wait for us');

    const inspector = await createClient({ url: redis.url }).connect();
    const kinds = (await inspector.keys('*')).map((key) => key.split(':')[1]);
    inspector.destroy();
    assert.deepEqual(
      new Set(kinds),
      new Set(['hits', 'lease']),
      'Redis holds counters and the floor, no more',
    );
  });

  test('ending on one node silences the other, even if a late batch still crosses over', async (t) => {
    const { servers, drivers, trip, phones, advance } = await splitConvoy(t, 4);
    phones[1].report();
    phones[1].press();
    await phones[0].hears('talk:start');

    bodyOf(await drivers[0].on(trip, 'end'));
    phones[1].say('too late');
    await advance(500);
    await crossNodes(servers);
    for (const phone of phones) {
      await phone.hears('ended');
      phone.report();
      phone.press();
      phone.say('still here');
    }
    await advance(5000);
    for (const phone of phones) assert.equal(phone.events().at(-1), 'ended');
    assert.deepEqual(phones[0].events(), ['talk:start', 'talk:stop', 'ended']);
  });

  test('signing out through one node closes the socket on the other', async (t) => {
    const { servers, drivers, phones } = await splitConvoy(t, 2);
    drivers[1].server = servers[0];
    bodyOf(await drivers[1].call('POST', '/auth/sign-out'));
    await phones[1].hears('revoked');
  });

  test('with Redis down, a node still learns of a removal, a new route, a sign-out and the end', async (t) => {
    const { servers, redis, drivers, trip, phones, advanceUntil } = await splitConvoy(t, 6);
    const [leader, witness, , removed, , signedOut] = drivers;
    signedOut.server = servers[0];

    await redis.restart(async () => {
      bodyOf(await leader.on(trip, 'remove', { userId: removed.id }));
      bodyOf(await leader.saveStops(trip, [LAKE], HOME));
      bodyOf(await leader.on(trip, 'leader', { userId: witness.id }));
      bodyOf(await signedOut.call('POST', '/auth/sign-out'));
      await advanceUntil(() => phones[5].all('revoked').length > 0);
      assert.deepEqual(phones[1].events().sort(), ['leader', 'member', 'route']);
      assert.deepEqual(phones[3].events(), ['member']);

      witness.server = servers[0];
      bodyOf(await witness.on(trip, 'end'));
      await advanceUntil(() => phones[1].all('ended').length > 0);
      assert.equal(servers[1].app.relay.countRooms(), 0);
    });
  });

  test('when Redis restarts, the speaker stops, each node carries on alone and nothing is replayed', async (t) => {
    const { servers, redis, drivers, trip, phones, advance, advanceUntil } = await splitConvoy(t, 4);
    phones[0].press();
    await phones[1].hears('talk:start');
    let moved;

    await redis.restart(async () => {
      await advanceUntil(() => {
        phones[0].say('hello?');
        return phones[0].all('talk:stop').length > 0;
      });
      assert.equal(phones[0].all('talk:stop')[0].reason, 'interrupted');
      phones[2].press();
      assert.deepEqual(await phones[2].hears('talk:busy'), { userId: null });

      phones[0].report({ speedKmh: 1 });
      await advance(2000);
      assert.equal(phones[2].positions().length, 1);
      drivers[3].server = servers[0];
      moved = await joinedPhone(t, drivers[3], trip);
    });

    await crossNodes(servers);
    await phones[3].hears('replaced');
    phones[0].report({ speedKmh: 2 });
    await advance(500);
    await phones[1].hears('position');
    assert.deepEqual([phones[1].positions().map(({ speedKmh }) => speedKmh), phones[1].heard()], [[2], []]);

    phones[1].press();
    phones[1].say('back again');
    assert.equal(String(await moved.hears('talk:audio')), 'back again');
  });

  test('a deadline set through one node is kept by the other', async (t) => {
    const { servers, drivers, trip, clock } = await splitConvoy(t, 1);
    bodyOf(await drivers[0].on(trip, 'leave'));
    await servers[0].close();
    const stored = () => servers[1].app.db.selectFrom('trips').select('endReason').executeTakeFirst();

    await clock.advance(10 * 60_000);
    assert.equal(await until(async () => (await clock.advance(15_000).then(stored)).endReason), 'empty');
  });
});
