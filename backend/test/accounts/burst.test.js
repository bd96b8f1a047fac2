import assert from 'node:assert/strict';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';
import { until } from '../../../simulator/test/support/until.js';
import { hashSecret } from '../../services/secrets.js';
import { countOf, times } from '../support/accounts.js';
import { convoyOf } from '../support/phone.js';
import { TEST_PASSWORD } from '../support/server.js';

// These count events rather than milliseconds, so they hold on a loaded machine.

test('a burst of 50 sign-ins does not stall the relay', async (t) => {
  const { server, phones } = await convoyOf(t, 2);
  const [speaker, listener] = phones;
  const accounts = await times(50, () => server.signUp());
  speaker.press();
  await listener.hears('talk:start');

  let answered = 0;
  const signIns = times(50, async (index) => {
    const body = { email: accounts[index].user.email, password: TEST_PASSWORD };
    const answer = await server.call('POST', '/auth/sign-in', { body });
    answered += 1;
    return answer;
  });

  // One chunk goes round for each sign-in that finishes. A stalled relay would let many finish meanwhile.
  const finishedPerChunk = [];
  while (answered < 50) {
    const before = answered;
    speaker.say('hello');
    await once(listener.socket, 'talk:audio');
    finishedPerChunk.push(answered - before);
    await until(() => answered > before || answered === 50);
  }

  assert.equal(countOf(await signIns, 200), 50);
  assert.ok(Math.max(...finishedPerChunk) < 15, `sign-ins finished during each chunk: ${finishedPerChunk}`);
});

test("hashing leaves Node's worker threads free for routing and files", async () => {
  let hashed = 0;
  const hashes = times(50, () => hashSecret(TEST_PASSWORD).then(() => (hashed += 1)));
  await stat(import.meta.filename);
  assert.ok(hashed < 25, `a file call waited for ${hashed} hashes`);
  await hashes;
});
