import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convoyOf, settle } from '../support/phone.js';

test('one speaker has the floor; the others are told it is busy and are not heard', async (t) => {
  const { drivers, phones, clock } = await convoyOf(t, 3);
  const [speaker, rival, listener] = phones;
  speaker.press();
  await settle(phones);
  rival.press();
  rival.say('over you');
  rival.release();
  await settle(phones);
  speaker.say('fuel stop ahead');
  speaker.release();
  speaker.say('after the release');
  await settle(phones);

  const userId = drivers[0].id;
  assert.deepEqual(listener.log, [
    { event: 'talk:start', payload: { userId, maxMs: 30_000, serverTime: clock.now() } },
    { event: 'talk:audio', payload: Buffer.from('fuel stop ahead') },
    { event: 'talk:stop', payload: { userId, reason: 'released' } },
  ]);
  assert.deepEqual(rival.all('talk:busy'), [{ userId }]);
  assert.deepEqual(speaker.events(), ['talk:start', 'talk:stop']);
});

test('of twelve simultaneous presses, one wins', async (t) => {
  const { phones } = await convoyOf(t, 12);
  for (const phone of phones) phone.press();
  await settle(phones);

  const winners = new Set(phones.flatMap((phone) => phone.all('talk:start').map(({ userId }) => userId)));
  assert.equal(winners.size, 1);
  assert.equal(phones.flatMap((phone) => phone.all('talk:busy')).length, 11);
});

test('presses that are over before the server has answered are still heard whole and in order', async (t) => {
  const { phones } = await convoyOf(t, 2);
  for (const word of ['left', 'right']) {
    phones[0].press();
    phones[0].say(word);
    phones[0].say('here');
    phones[0].release();
  }
  await settle(phones);
  assert.deepEqual(phones[1].heard(), ['left', 'here', 'right', 'here']);
  assert.equal(phones[1].events().at(-1), 'talk:stop');
});

test('a press ends at 30 s, however often the speaker asks again', async (t) => {
  const { phones, advance } = await convoyOf(t, 2);
  for (let second = 0; second < 30; second += 1) {
    assert.deepEqual(phones[1].all('talk:stop'), []);
    phones[0].press();
    phones[0].say('and');
    await advance(1000);
  }
  phones[0].say('one more thing');
  await settle(phones);

  assert.equal(phones[0].all('talk:start').at(-1).maxMs, 1000);
  assert.deepEqual(phones[1].heard(), Array(30).fill('and'));
  assert.deepEqual(
    phones[1].all('talk:stop').map(({ reason }) => reason),
    ['time_limit'],
  );
});

test('the floor is free within 2 s of the speaker’s phone vanishing mid-press', async (t) => {
  const { drivers, phones, advance } = await convoyOf(t, 2);
  const [speaker, next] = phones;
  speaker.press();
  await advance(700);
  speaker.say('entering the tunn');

  await advance(1499);
  assert.deepEqual(next.all('talk:stop'), []);
  await advance(1);
  next.press();
  await settle(phones);
  speaker.say('el');
  await settle(phones);
  assert.equal(next.all('talk:stop')[0].reason, 'silence');
  assert.equal(next.all('talk:start').at(-1).userId, drivers[1].id);
  assert.deepEqual(next.heard(), ['entering the tunn']);
});

test('the floor is free at once when the speaker’s socket closes', async (t) => {
  const { phones } = await convoyOf(t, 2);
  phones[0].press();
  await phones[1].hears('talk:start');
  phones[0].socket.close();
  assert.equal((await phones[1].hears('talk:stop')).reason, 'disconnected');
});
