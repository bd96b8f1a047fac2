// One driver has two phones, and a witness watches. The model knows only which phone was last tapped.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { assertAllOff, assertNear, east, rowOf, startFleet, stateOf } from './support/fleet.js';
import { until } from './support/until.js';
import { speak } from './support/voice.js';

const SEED = Number(process.env.SEED ?? 13);
const RUNS = Number(process.env.RUNS ?? 8);
const STEPS = 40;
const PARKED_AT_M = [1000, 9000];
const HOUR_MS = 3_600_000;

const isLiveMessage = ({ name }) => name === 'position' || name === 'talk:audio';
const isSignedIn = (phone) => phone.convoy.account.store.getState().status === 'signedIn';
const isDead = (phone) => phone.device.seen.killed;

/** A tap moves the seat only if it reaches the server. Made offline, it at most resumes on the seat it had. */
async function tapStart(phone, model) {
  if (!isSignedIn(phone) || stateOf(phone).phase === 'live') return;
  await phone.convoy.live.start(model.trip);
  if (phone.signal.isUp()) model.holder = phone;
  if (model.holder === phone) model.isPaused = false;
}

async function tapPause(phone, model) {
  if (model.holder === phone) model.isPaused = true;
  await phone.convoy.live.pause();
}

async function revokeSession(phone, { fleet }) {
  if (!isSignedIn(phone)) return;
  await fleet.server.call('POST', '/auth/sign-out', { token: phone.convoy.api.token() });
  await phone.convoy.account.refresh().catch(() => {});
  if (phone.signal.isUp()) await until(() => !isSignedIn(phone));
}

const signIn = (phone) => phone.convoy.account.signIn(phone.credentials);

const ACTS = {
  tapStart,
  tapPause,
  revokeSession,
  signIn,
  signOut: (phone) =>
    phone.signal.isUp() && phone.convoy.live.sendOutbox().then(phone.convoy.account.signOut),
  die: (phone) => phone.device.kill(),
  relaunch: (phone) => phone.relaunch(),
  flightMode: (phone) => phone.goOffline(),
  noSignal: (phone) => phone.signal.cut(),
  online: (phone) => phone.goOnline(),
  clockForward: (phone) => phone.device.clock.setOffset(HOUR_MS),
  clockBack: (phone) => phone.device.clock.setOffset(-HOUR_MS),
  talk: (phone, { fleet }) => (phone.convoy.talk.press(), speak(fleet, phone, 2)),
};

const step = fc.record({
  act: fc.constantFrom(
    ...Object.keys(ACTS),
    ...Array(4).fill('tapStart'),
    'tapPause',
    'online',
    'online',
    'signIn',
  ),
  who: fc.nat(1),
  thenS: fc.constantFrom(0, 1, 3),
});

async function perform({ act, who, thenS }, model) {
  const { fleet, phones } = model;
  const phone = phones[who];
  try {
    await (isDead(phone) ? phone.relaunch() : ACTS[act](phone, model));
  } catch (error) {
    assert.equal(error.name, 'ApiFailure', error.stack);
  }
  // Lets the HTTP client notice the idle connections that a cut closed.
  await nextTurn().then(nextTurn);
  await fleet.settle();
  for (const each of phones) each.sent.length = 0;
  await fleet.run(thenS);

  const other = phones.find((each) => each !== model.holder);
  assert.deepEqual(other.sent.filter(isLiveMessage), [], 'a phone without the seat shared');
  if (!isDead(other)) assert.notEqual(stateOf(other).connection, 'online');
}

async function comeBack({ fleet, phones }) {
  for (const phone of phones) {
    if (isDead(phone)) await phone.relaunch();
    await phone.goOnline();
    await signIn(phone);
  }
  await fleet.run(25);
}

async function assertHolderAloneShares({ witness, phones, holder, isPaused }) {
  for (const phone of phones) if (phone !== holder || isPaused) assertAllOff(phone);
  const { paused } = witness.trip().members.find(({ userId }) => userId === holder.userId);
  assert.equal(paused, isPaused);
  if (isPaused) return;
  assert.equal(stateOf(holder).connection, 'online');
  assertNear(rowOf(witness, holder).alongRouteM, PARKED_AT_M[phones.indexOf(holder)], 20);
}

async function liveThrough(t, steps) {
  const fleet = await startFleet(t);
  const [witness, first] = await fleet.startTrip([5000, null]);
  const phones = [first, await fleet.addPhone(first)];
  phones.forEach((phone, index) => phone.park(east(PARKED_AT_M[index])));
  const model = { fleet, witness, phones, trip: first.trip(), holder: first, isPaused: false };

  for (const each of steps.slice(0, STEPS / 2)) await perform(each, model);
  await comeBack(model);
  await assertHolderAloneShares(model);

  for (const each of steps.slice(STEPS / 2, -10)) await perform(each, model);
  await witness.convoy.live.end();
  await witness.convoy.live.sendOutbox();
  fleet.relayed.length = 0;
  for (const each of steps.slice(-10)) await perform(each, model);
  await comeBack(model);

  assert.deepEqual(fleet.relayed.filter(isLiveMessage), []);
  for (const phone of phones) {
    await phone.convoy.trips.refresh();
    assertAllOff(phone);
    assert.match(stateOf(phone).phase, /over|idle/);
  }
}

fc.sample(fc.array(step, { minLength: STEPS, maxLength: STEPS }), { seed: SEED, numRuns: RUNS }).forEach(
  (steps, run) => {
    test(`of two phones only the last tapped shares, and neither does after the end (${run + 1})`, (t) =>
      liveThrough(t, steps).catch((error) => {
        t.diagnostic(steps.map(({ act, who, thenS }) => `${who} ${act} ${thenS} s`).join(', '));
        throw error;
      }));
  },
);
