import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOf, MINUTE_MS, otherThan, startAccountServer, times } from '../support/accounts.js';

const EMAIL = 'camper@example.test';

async function serverWithCode(t) {
  const server = await startAccountServer(t);
  await server.requestCode(EMAIL);
  return { server, code: server.lastCode(EMAIL) };
}

test('a code signs up, and the next one signs in to the same account', async (t) => {
  const { server, code } = await serverWithCode(t);
  const { user, token, passwordRemoved } = (
    await server.verifyCode(EMAIL, ` ${code.slice(0, 3)} ${code.slice(3)}`)
  ).body;

  assert.deepEqual([user.emailVerified, user.hasPassword, user.displayName], [true, false, null]);
  assert.equal(passwordRemoved, false);
  assert.deepEqual((await server.signInByCode(EMAIL)).body.user, user);
  assert.ok(await server.isLive(token));
});

test('asking for a code makes no account, and does not tell whether there is one', async (t) => {
  const server = await startAccountServer(t);
  const { user } = await server.signUp();
  const wrongTry = (email) => server.verifyCode(email, otherThan(server.lastCode(email)));

  assert.deepEqual(await server.verifyCode(user.email, '012345'), await server.verifyCode(EMAIL, '012345'));
  assert.deepEqual(await server.requestCode(user.email), await server.requestCode(EMAIL));
  assert.deepEqual(await wrongTry(user.email), await wrongTry(EMAIL));
  assert.equal((await server.app.db.selectFrom('users').select('id').execute()).length, 1);
});

test('a code works once, even when it is sent five times together', async (t) => {
  const { server, code } = await serverWithCode(t);
  assert.equal(countOf(await times(5, () => server.verifyCode(EMAIL, code)), 200), 1);
  assert.equal((await server.verifyCode(EMAIL, code)).body.error.code, 'code_expired');
});

test('a code lasts ten minutes', async (t) => {
  const { server, code } = await serverWithCode(t);
  await server.requestCode('van@example.test');

  server.clock.skip(9 * MINUTE_MS);
  assert.equal((await server.verifyCode(EMAIL, code)).status, 200);
  server.clock.skip(MINUTE_MS);
  const late = await server.verifyCode('van@example.test', server.lastCode('van@example.test'));
  assert.equal(late.body.error.code, 'code_expired');
});

test('a code allows five tries and no more', async (t) => {
  const server = await startAccountServer(t);
  async function rightAfterWrong(wrongTries) {
    await server.requestCode(EMAIL);
    const code = server.lastCode(EMAIL);
    const answers = await times(wrongTries, () => server.verifyCode(EMAIL, otherThan(code)));
    assert.equal(answers.filter(({ body }) => body.error.code === 'wrong_code').length, 4);
    return (await server.verifyCode(EMAIL, code)).status;
  }
  assert.deepEqual(
    [await rightAfterWrong(4), await rightAfterWrong(5), await rightAfterWrong(20)],
    [200, 401, 401],
  );
});

test('a code is for one address, and a newer code replaces it', async (t) => {
  const { server, code } = await serverWithCode(t);
  assert.equal((await server.verifyCode('van@example.test', code)).status, 401);

  while (server.lastCode(EMAIL) === code) await server.requestCode(EMAIL);
  assert.equal((await server.verifyCode(EMAIL, code)).status, 401);
  assert.equal((await server.verifyCode(EMAIL, server.lastCode(EMAIL))).status, 200);
});

test('the first proof of an address drops the password and sessions made before it', async (t) => {
  const server = await startAccountServer(t);
  const squatter = await server.signUp();
  const unrelated = await server.signUp();

  const { body } = await server.signInByCode(squatter.user.email, { token: unrelated.token });

  assert.deepEqual(
    [body.passwordRemoved, body.user.hasPassword, body.user.emailVerified],
    [true, false, true],
  );
  assert.deepEqual(await Promise.all([squatter, body, unrelated].map(({ token }) => server.isLive(token))), [
    false,
    true,
    true,
  ]);
  assert.equal((await server.signIn(squatter.user.email)).status, 401);
});

test('a proof from one of those sessions keeps them, and so does every later code', async (t) => {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp();
  const tablet = (await server.signIn(user.email)).body.token;

  const proof = (await server.signInByCode(user.email, { token })).body;
  assert.deepEqual(proof, { token, user: { ...user, emailVerified: true }, passwordRemoved: false });

  assert.equal((await server.signInByCode(user.email)).body.passwordRemoved, false);
  assert.ok((await server.isLive(token)) && (await server.isLive(tablet)));
  assert.equal((await server.signIn(user.email)).status, 200);
});

test('a sign-in or password change under way during the first proof leaves no way in', async (t) => {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp();
  await server.requestCode(user.email);

  const proving = server.verifyCode(user.email, server.lastCode(user.email));
  const signingIn = times(8, () => server.signIn(user.email));
  const body = { password: 'chosen by the squatter', currentPassword: 'a long way round' };
  const [owner, signIns] = await Promise.all([
    proving,
    signingIn,
    server.call('PUT', '/me/password', { token, body }),
  ]);

  for (const answer of signIns) assert.equal(await server.isLive(answer.body.token), false);
  assert.equal((await server.call('GET', '/me', { token: owner.body.token })).body.hasPassword, false);
});
