import assert from 'node:assert/strict';
import { test } from 'node:test';
import { otherThan, startAccountServer } from '../support/accounts.js';
import { bodyOf, outcomeOf } from '../support/drivers.js';
import { TEST_PASSWORD } from '../support/server.js';

const NEW = 'moved@example.test';

async function signedUp(t) {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp();
  return {
    server,
    user,
    token,
    ask: (email, currentPassword) => server.post('/me/email/code', { email, currentPassword }, { token }),
    change: (email, code) => server.call('PUT', '/me/email', { token, body: { email, code } }),
  };
}

test('a mistyped address is corrected by a code sent to the right one', async (t) => {
  const { server, user, token, ask, change } = await signedUp(t);
  bodyOf(await ask(' Moved@Example.test'));
  const code = server.lastCode(NEW);

  assert.equal(outcomeOf(await change(NEW, otherThan(code))), '401 wrong_code');
  assert.equal(outcomeOf(await change('another@example.test', code)), '401 wrong_code');
  assert.equal(outcomeOf(await server.verifyCode(NEW, code)), '401 code_expired', 'it signs nobody in');
  assert.deepEqual(bodyOf(await change(NEW, code)), { ...user, email: NEW, emailVerified: true });

  assert.ok(await server.isLive(token));
  assert.equal((await server.signIn(NEW)).body.user.id, user.id);
  assert.equal((await server.signIn(user.email)).status, 401);
});

test('a session alone cannot move a confirmed address', async (t) => {
  const { server, user, token, ask, change } = await signedUp(t);
  await server.signInByCode(user.email, { token });
  server.clock.skip(31 * 60_000);

  assert.equal(outcomeOf(await ask(NEW)), '403 wrong_password');
  await server.requestCode(NEW);
  assert.equal(outcomeOf(await change(NEW, server.lastCode(NEW))), '401 code_expired');
  bodyOf(await ask(NEW, TEST_PASSWORD));
  bodyOf(await change(NEW, server.lastCode(NEW)));
});

test('only the owner of a taken address learns that it is taken', async (t) => {
  const { server, ask, change } = await signedUp(t);
  const { email } = (await server.signUp()).user;
  assert.deepEqual(await ask(NEW), await ask(email));
  assert.equal(outcomeOf(await change(email, otherThan(server.lastCode(email)))), '401 wrong_code');
  assert.equal(outcomeOf(await change(email, server.lastCode(email))), '409 email_taken');
});
