import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countAttempt } from '../../services/account-limits.js';
import { countOf, MINUTE_MS, otherThan, startAccountServer, times } from '../support/accounts.js';
import { addDriver } from '../support/drivers.js';
import { TEST_PASSWORD } from '../support/server.js';

// Documentation ranges, which only ever appear here in a forwarded header.
const CAFE = { from: '203.0.113.7' };
const STRANGER = { from: '198.51.100.9' };

const guess = (server, email, how) => server.signIn(email, 'a wrong guess', how);

/** Counts earlier attempts as the routes do, without paying for a hash each. */
const alreadyTried = (server, action, count, caller) =>
  times(count, (index) => countAttempt(server.app.limits, action, caller(index)));

test("a stranger's guesses are cut off, and lock the owner out of nothing", async (t) => {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp();

  const answers = await times(150, () => guess(server, user.email, STRANGER));
  assert.deepEqual([countOf(answers, 401), countOf(answers, 429)], [10, 140]);
  const refused = await server.signIn(user.email, TEST_PASSWORD, STRANGER);
  assert.equal(refused.body.error.message, 'Too many tries. Try again in 15 minutes.');
  assert.ok(Number(refused.headers.get('retry-after')) > 14 * 60);

  assert.ok(await server.isLive(token));
  assert.equal((await server.signIn(user.email, TEST_PASSWORD, CAFE)).status, 200);
  server.clock.skip(15 * MINUTE_MS);
  assert.equal((await guess(server, user.email, STRANGER)).status, 401);
});

test('guesses from many networks close the password, but not the session or the code', async (t) => {
  const server = await startAccountServer(t);
  const { token, user } = await server.signUp();
  await alreadyTried(server, 'signIn', 100, (index) => ({ email: user.email, network: `192.0.2.${index}` }));

  assert.equal((await guess(server, user.email, STRANGER)).status, 429);
  assert.ok(await server.isLive(token));
  assert.equal((await server.signInByCode(user.email, CAFE)).status, 200);
});

test('an unknown address is limited as a known one is', async (t) => {
  const server = await startAccountServer(t);
  assert.equal(countOf(await times(12, () => guess(server, 'nobody@example.test', STRANGER)), 429), 2);
});

test('one network cannot work through many accounts', async (t) => {
  const server = await startAccountServer(t);
  const body = { email: 'next@example.test', password: TEST_PASSWORD, code: '012345' };
  for (const [action, path, allowed] of [
    ['signIn', '/auth/sign-in', 300],
    ['signUp', '/auth/sign-up', 3000],
    ['requestCode', '/auth/code', 600],
    ['verifyCode', '/auth/code/verify', 300],
  ]) {
    await alreadyTried(server, action, allowed, (index) => ({
      email: `${index}@example.test`,
      network: STRANGER.from,
    }));
    assert.equal((await server.post(path, body, STRANGER)).status, 429, action);
    assert.notEqual((await server.post(path, body, CAFE)).status, 429, action);
  }
});

test('trying addresses at sign-up is limited like wrong passwords', async (t) => {
  const server = await startAccountServer(t);
  const { user } = await server.signUp();
  const signUp = (email, how) => server.post('/auth/sign-up', { email, password: TEST_PASSWORD }, how);

  const answers = await times(12, () => signUp(user.email, STRANGER));
  assert.deepEqual([countOf(answers, 409), countOf(answers, 429)], [10, 2]);
  await alreadyTried(server, 'takenAddress', 88, (index) => ({
    email: `${index}@example.test`,
    network: STRANGER.from,
  }));
  assert.equal((await signUp('free@example.test', STRANGER)).status, 429, 'or the 429 would tell');
  assert.equal((await signUp('free@example.test', CAFE)).status, 200);
});

test('new addresses do not count as tries', async (t) => {
  const server = await startAccountServer(t);
  await alreadyTried(server, 'takenAddress', 99, (index) => ({
    email: `${index}@example.test`,
    network: CAFE.from,
  }));
  const signUp = (index) =>
    server.post('/auth/sign-up', { email: `new${index}@example.test`, password: TEST_PASSWORD }, CAFE);
  assert.equal(countOf(await times(5, signUp), 200), 5);
});

test('right passwords do not count, even when they come all at once', async (t) => {
  const server = await startAccountServer(t);
  const { user } = await server.signUp();
  assert.equal(countOf(await times(25, () => server.signIn(user.email)), 200), 25);
  assert.equal((await server.signIn(user.email)).status, 200);
});

test('nor do right invite codes', async (t) => {
  const server = await startAccountServer(t);
  const driver = await addDriver(server, 'Red van');
  const { inviteCode: code } = await driver.plan();
  const caller = { userId: driver.id, network: CAFE.from };
  const previews = await times(150, () => server.app.trips.preview(caller, { code }));
  assert.ok(previews.every(({ leaderName }) => leaderName === 'Red van'));
});

test('a rally of 500 on one network can sign up and prove their addresses', async (t) => {
  const server = await startAccountServer(t);
  const caller = (index) => ({ email: `${index}@example.test`, network: CAFE.from });
  for (const action of ['signUp', 'requestCode']) await alreadyTried(server, action, 499, caller);
  const last = { email: 'last@example.test', password: TEST_PASSWORD };
  assert.equal((await server.post('/auth/sign-up', last, CAFE)).status, 200);
  assert.equal((await server.requestCode(last.email, CAFE)).status, 200);
});

test('a mailbox cannot be flooded with codes, and its owner can still ask', async (t) => {
  const server = await startAccountServer(t);
  await times(40, () => server.requestCode('camper@example.test', STRANGER));
  assert.equal(server.codes.length, 5);
  assert.equal((await server.signInByCode('camper@example.test', CAFE)).status, 200);
});

test("twelve people on one café's wifi sign up, fumble and join one trip", async (t) => {
  const server = await startAccountServer(t);
  const drivers = await times(12, async (index) => {
    const email = `car${index}@example.test`;
    const signedUp = await server.post(
      '/auth/sign-up',
      { email, password: TEST_PASSWORD, displayName: `Car ${index}` },
      CAFE,
    );
    const how = { ...CAFE, token: signedUp.body.token };
    await server.requestCode(email, how);
    assert.equal((await server.verifyCode(email, otherThan(server.lastCode(email)), how)).status, 401);
    assert.equal((await server.signInByCode(email, how)).status, 200);
    const vehicle = await server.post('/vehicles', { name: 'Van', fuelType: 'diesel', capacity: 60 }, how);
    return { how, vehicleId: vehicle.body.id };
  });

  const [leader, ...others] = drivers;
  const stops = [{ label: 'Pass', lat: 42.54, lon: 1.72 }];
  const trip = (
    await server.post('/trips', { name: 'Sunday', vehicleId: leader.vehicleId, stops }, leader.how)
  ).body;
  for (const { how, vehicleId } of others) {
    for (const code of ['222222', '333333'])
      assert.equal((await server.post('/trips/preview', { code }, how)).status, 404);
    assert.equal((await server.post('/trips/preview', { code: trip.inviteCode }, how)).status, 200);
    assert.ok((await server.post('/trips/join', { code: trip.inviteCode, vehicleId }, how)).status < 300);
  }
});

test('a forwarded address counts only as far as a trusted proxy vouches for it', async (t) => {
  const refusedOf = async (options, from) => {
    const server = await startAccountServer(t, options);
    return countOf(
      await times(7, (index) => server.requestCode('camper@example.test', { from: from(index) })),
      429,
    );
  };
  assert.equal(await refusedOf({}, (index) => `192.0.2.${index}`), 0, 'seven callers behind the proxy');
  assert.equal(await refusedOf({ trustProxy: [] }, (index) => `192.0.2.${index}`), 2, 'no proxy is trusted');
  assert.equal(
    await refusedOf({}, (index) => `192.0.2.${index}, ${STRANGER.from}`),
    2,
    'the caller wrote the first',
  );
  assert.equal(await refusedOf({}, (index) => `2001:db8:1:2::${index + 1}`), 2, 'one IPv6 subnet');
});
