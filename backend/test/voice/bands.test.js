import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { until } from '../../../simulator/test/support/until.js';
import { addDriver, startTrip } from '../support/drivers.js';
import { needsNodes, startTwoNodes } from '../support/nodes.js';
import { joinedPhone, settle } from '../support/phone.js';
import { startTestServer } from '../support/server.js';

const [wide, narrow] = [Buffer.from('wide'), Buffer.from('narrow')];

/** A phone for each of `protocols`. The first is on the first server, and the rest on the last. */
async function phonesOn(t, servers, protocols) {
  const drivers = await Promise.all(protocols.map((_, n) => addDriver(servers.at(n ? -1 : 0), `Car ${n}`)));
  const trip = await startTrip(drivers);
  return Promise.all(
    drivers.map((driver, n) => joinedPhone(t, driver, trip, { auth: { protocol: protocols[n] } })),
  );
}

async function phonesOf(t, protocols) {
  const clock = createManualClock();
  return { clock, phones: await phonesOn(t, [await startTestServer(t, { clock })], protocols) };
}

test('each listener gets the band that it asked for, and protocol 1 gets bare chunks', async (t) => {
  const { clock, phones } = await phonesOf(t, [2, 2, 2, 1]);
  const [speaker, weak, good, stock] = phones;
  speaker.press();
  await settle(phones);
  weak.socket.emit('talk:narrow', true);
  await settle(phones);
  for (const audio of [wide, { wide, narrow }, { narrow }]) {
    await clock.advance(100);
    speaker.socket.emit('talk:audio', audio);
    await settle(phones);
  }

  const stamped = (...chunks) => chunks.map((chunk, n) => [chunk, 100 * (n + 1)]);
  assert.deepEqual(weak.all('talk:audio'), stamped(wide, narrow, narrow).slice(1));
  assert.deepEqual(good.all('talk:audio'), stamped(wide, wide, narrow));
  assert.deepEqual(stock.all('talk:audio'), [wide, wide, narrow]);
  assert.deepEqual([speaker.all('talk:narrow'), speaker.all('talk:relayed')], [[true], [100, 200, 300]]);
});

test('a protocol 1 speaker is heard by a weak listener too, and gets no new events', async (t) => {
  const { phones } = await phonesOf(t, [1, 2]);
  const [stock, weak] = phones;
  weak.socket.emit('talk:narrow', true);
  await settle(phones);
  stock.press();
  stock.say('wide');
  await settle(phones);
  assert.deepEqual([weak.all('talk:audio'), stock.events()], [[[wide, 0]], ['talk:start']]);
});

test('a speaker is asked for a copy before the grant, and only while another needs one', async (t) => {
  const { phones } = await phonesOf(t, [2, 2, 2]);
  const [speaker, recovers, leaves] = phones;
  async function eventsOfPress() {
    await settle(phones);
    speaker.log.length = 0;
    speaker.press();
    await settle(phones);
    const events = speaker.events();
    speaker.release();
    return events;
  }
  for (const phone of phones) phone.socket.emit('talk:narrow', true);
  assert.deepEqual(await eventsOfPress(), ['talk:narrow', 'talk:start']);
  recovers.socket.emit('talk:narrow', false);
  leaves.socket.emit('leave');
  assert.deepEqual(await eventsOfPress(), ['talk:start']);
});

test('audio and a choice of band in any other shape are refused', async (t) => {
  const [phone] = (await phonesOf(t, [2])).phones;
  const refused = [{}, { wide }, { narrow: 'text' }, { narrow, wide: 5 }, { narrow: Buffer.alloc(4097) }];
  for (const message of [...refused.map((audio) => ['talk:audio', audio]), ['talk:narrow', 'yes']]) {
    assert.equal((await phone.socket.emitWithAck(...message)).error.code, 'invalid_message');
  }
});

test('a repeated request keeps the floor until the first audio can arrive', async (t) => {
  const { clock, phones } = await phonesOf(t, [2, 1]);
  for (let second = 0; second < 2; second++) {
    phones[0].press();
    await settle(phones);
    await clock.advance(1000);
  }
  phones[0].say('wide');
  await settle(phones);
  assert.deepEqual(phones[1].events(), ['talk:start', 'talk:audio']);
});

test('a weak listener on another node gets its copy', { skip: needsNodes() }, async (t) => {
  const { servers } = await startTwoNodes(t, { clock: createManualClock() });
  const [speaker, weak, good] = await phonesOn(t, servers, [2, 2, 2]);
  weak.socket.emit('talk:narrow', true);
  await settle([weak]);
  speaker.press();
  await until(() => speaker.all('talk:narrow').length > 0);
  speaker.socket.emit('talk:audio', { wide, narrow });
  assert.deepEqual(
    [await weak.hears('talk:audio'), await good.hears('talk:audio')],
    [
      [narrow, 0],
      [wide, 0],
    ],
  );
});
