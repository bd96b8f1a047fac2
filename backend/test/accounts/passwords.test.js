import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOf, DAY_MS, MINUTE_MS, startAccountServer, times } from '../support/accounts.js';
import { TEST_PASSWORD } from '../support/server.js';

const NEW_PASSWORD = 'over the next pass';

test('an address is the same whatever its case or surrounding spaces', async (t) => {
  const server = await startAccountServer(t);
  const { body } = await server.post('/auth/sign-up', {
    email: ' Leader@Example.TEST ',
    password: TEST_PASSWORD,
  });

  const { id, createdAt, ...rest } = body.user;
  assert.deepEqual(rest, {
    email: 'leader@example.test',
    displayName: null,
    units: 'km',
    fuelUnit: 'l',
    emailVerified: false,
    hasPassword: true,
  });
  assert.deepEqual((await server.signIn('LEADER@example.test\n')).body.user, { id, createdAt, ...rest });
});

test('of ten simultaneous sign-ups with one address, one succeeds', async (t) => {
  const server = await startAccountServer(t);
  const answers = await times(10, () =>
    server.post('/auth/sign-up', { email: 'leader@example.test', password: TEST_PASSWORD }),
  );
  assert.deepEqual([countOf(answers, 200), countOf(answers, 409)], [1, 9]);
});

test('a bad sign-up names each field that is wrong', async (t) => {
  const server = await startAccountServer(t);
  const { status, body } = await server.post('/auth/sign-up', {
    email: 'leader',
    password: 'short',
    displayName: ' ',
  });
  assert.equal(status, 400);
  assert.deepEqual(body.error.fields, {
    email: 'Enter an e-mail address, such as name@example.com.',
    password: 'Use at least 8 characters.',
    displayName: 'Fill this in.',
  });
});

test('a wrong password, an unknown address and an account with no password get one answer', async (t) => {
  const server = await startAccountServer(t);
  const { user } = await server.signUp();
  await server.signInByCode('camper@example.test');

  const wrong = await server.signIn(user.email, 'not the password');
  assert.equal(wrong.body.error.code, 'wrong_credentials');
  assert.deepEqual(await server.signIn('nobody@example.test'), wrong);
  assert.deepEqual(await server.signIn('camper@example.test'), wrong);
});

test('a password matches however the keyboard encodes its accents', async (t) => {
  const server = await startAccountServer(t);
  await server.post('/auth/sign-up', {
    email: 'leader@example.test',
    password: 'café au lait'.normalize('NFD'),
  });
  assert.equal((await server.signIn('leader@example.test', 'café au lait'.normalize('NFC'))).status, 200);
});

test('passwords, tokens and codes are stored only as hashes', async (t) => {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp();
  await server.requestCode(user.email);

  const read = (table) => server.app.db.selectFrom(table).selectAll().executeTakeFirst();
  assert.match((await read('users')).passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  assert.match((await read('oneTimeCodes')).codeHash, /^\$argon2id\$/);
  const session = await read('sessions');
  assert.ok(!JSON.stringify(session).includes(token.slice(4)));
  assert.equal(await server.isLive(session.tokenHash), false);
});

test('a session renews with use, and expires after 90 idle days', async (t) => {
  const server = await startAccountServer(t);
  const { token } = await server.signUp();
  for (let visit = 0; visit < 3; visit += 1) {
    server.clock.skip(89 * DAY_MS);
    assert.ok(await server.isLive(token));
  }
  server.clock.skip(90 * DAY_MS);
  assert.equal(await server.isLive(token), false);
});

test('signing out ends one session, and signing out everywhere ends the rest', async (t) => {
  const server = await startAccountServer(t);
  const [{ user }, stranger] = [await server.signUp(), await server.signUp()];
  const tokens = (await times(3, () => server.signIn(user.email))).map(({ body }) => body.token);
  const alive = () => Promise.all([...tokens, stranger.token].map(server.isLive));

  await server.post('/auth/sign-out', undefined, { token: tokens[0] });
  assert.deepEqual(await alive(), [false, true, true, true]);
  await server.post('/auth/sign-out-everywhere', undefined, { token: tokens[1] });
  assert.deepEqual(await alive(), [false, false, false, true]);
});

test('changing a password needs the current one, and signs out the other devices', async (t) => {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp();
  const other = (await server.signIn(user.email)).body.token;
  const change = (currentPassword) =>
    server.call('PUT', '/me/password', { token, body: { password: NEW_PASSWORD, currentPassword } });

  for (const wrong of [undefined, '', 'not the password']) {
    assert.equal((await change(wrong)).body.error.code, 'wrong_password');
  }
  assert.ok(await server.isLive(other));

  assert.equal((await change(TEST_PASSWORD)).status, 200);
  assert.deepEqual([await server.isLive(token), await server.isLive(other)], [true, false]);
  assert.equal((await server.signIn(user.email)).status, 401);
  assert.equal((await server.signIn(user.email, NEW_PASSWORD)).status, 200);
});

test('a code replaces a forgotten password once, within half an hour', async (t) => {
  const server = await startAccountServer(t);
  const { token: first, user } = await server.signUp();
  await server.signInByCode(user.email, { token: first });
  const setPassword = async (token) =>
    (await server.call('PUT', '/me/password', { token, body: { password: NEW_PASSWORD } })).status;

  const { token } = (await server.signInByCode(user.email)).body;
  server.clock.skip(31 * MINUTE_MS);
  assert.equal(await setPassword(token), 403);

  await server.signInByCode(user.email, { token });
  assert.deepEqual([await setPassword(token), await setPassword(token)], [200, 403]);
  assert.equal((await server.signIn(user.email, NEW_PASSWORD)).status, 200);
});

test('setting a first password signs nobody out', async (t) => {
  const server = await startAccountServer(t);
  const phone = (await server.signInByCode('camper@example.test')).body.token;
  const { token } = (await server.signInByCode('camper@example.test')).body;
  server.clock.skip(DAY_MS);

  const { body } = await server.call('PUT', '/me/password', { token, body: { password: NEW_PASSWORD } });
  assert.equal(body.hasPassword, true);
  assert.ok(await server.isLive(phone));
});

test('a profile changes only in its name and units', async (t) => {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp('Red van');
  const patch = async (body) => (await server.call('PATCH', '/me', { token, body })).body;

  assert.deepEqual(await patch({ email: 'other@example.test', emailVerified: true }), user);
  assert.deepEqual(await patch({ units: 'mi' }), { ...user, units: 'mi' });
  for (const displayName of [
    'Zoë',
    '🚐'.repeat(40),
    'قافلة',
    '<script>alert(1)</script>',
    "'); drop table users;--",
  ]) {
    assert.deepEqual(await patch({ displayName }), { ...user, units: 'mi', displayName });
  }
});
