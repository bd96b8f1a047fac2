import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOf, startAccountServer, times } from '../support/accounts.js';
import { addDriver, bodyOf, outcomeOf } from '../support/drivers.js';
import { TEST_PASSWORD } from '../support/server.js';

const NEWCOMER = 'newcomer@example.test';
const REFUSED = '403 invite_needed';

async function withFirstAccount(t) {
  const server = await startAccountServer(t, { signUp: 'invite' });
  const leader = await addDriver(server, 'First');
  const signUp = (email, inviteCode) =>
    server.post('/auth/sign-up', { email, password: TEST_PASSWORD, inviteCode });
  return { server, leader, trip: await leader.plan(), signUp };
}

test("after the first account, signing up by password needs a live trip's code", async (t) => {
  const { leader, trip, signUp } = await withFirstAccount(t);
  const { email: taken } = bodyOf(await leader.call('GET', '/me'));
  for (const [email, code] of [[NEWCOMER], [NEWCOMER, ''], [NEWCOMER, '222222'], [taken]])
    assert.equal(outcomeOf(await signUp(email, code)), REFUSED);

  bodyOf(await signUp(NEWCOMER, ` ${trip.inviteCode.toLowerCase()}`));
  bodyOf(await leader.on(trip, 'end'));
  assert.equal(outcomeOf(await signUp('late@example.test', trip.inviteCode)), REFUSED);
});

test('so does signing up by code, while signing in by code does not', async (t) => {
  const { server, trip } = await withFirstAccount(t);
  await server.requestCode(NEWCOMER);
  const verify = (inviteCode) =>
    server.post('/auth/code/verify', { email: NEWCOMER, code: server.lastCode(NEWCOMER), inviteCode });

  assert.equal(outcomeOf(await verify()), REFUSED);
  bodyOf(await verify(trip.inviteCode));
  bodyOf(await server.signInByCode(NEWCOMER));
});

test('guessing invite codes at sign-up is cut off', async (t) => {
  const { signUp } = await withFirstAccount(t);
  assert.equal(countOf(await times(22, () => signUp(NEWCOMER, '222222')), 429), 2);
});
