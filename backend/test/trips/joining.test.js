import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { WRONG_CODES_PER_ACCOUNT, WRONG_CODES_PER_NETWORK } from '../../services/trip-invites.js';
import { MAX_OPEN_TRIPS } from '../../services/trips.js';
import { addDrivers, bodyOf, HOME, LAKE, memberOf, outcomeOf, startTrip } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';

const tally = (answers, outcome) => answers.filter((answer) => outcomeOf(answer) === outcome).length;
const preview = (driver, code) => driver.call('POST', '/trips/preview', { code });

test('a new trip is a draft with a leader, a code, ordered stops and no route', async (t) => {
  const [leader] = await addDrivers(await startTestServer(t), 1);
  const trip = await leader.plan();

  assert.equal(trip.status, 'draft');
  assert.match(trip.inviteCode, /^[A-HJ-NP-Z2-9]{6}$/);
  assert.equal(trip.route, null);
  assert.equal(trip.destinationStopId, trip.stops[1].id);
  assert.deepEqual(trip.stops[0], {
    ...LAKE,
    id: trip.stops[0].id,
    tripId: trip.id,
    order: 0,
    via: false,
    arriveRadiusM: 150,
  });
  const { role, state, displayName, vehicleName, fuelType } = memberOf(trip, leader);
  assert.deepEqual(
    [role, state, displayName, vehicleName, fuelType],
    ['leader', 'joined', 'Car 1', 'Van', 'diesel'],
  );
  assert.deepEqual(bodyOf(await leader.call('GET', '/trips')), { trips: [trip] });
});

test('a code is accepted in any case, with spaces or dashes, and previews only two names', async (t) => {
  const [leader, guest] = await addDrivers(await startTestServer(t), 2);
  const { inviteCode } = await leader.plan();
  const [head, tail] = [inviteCode.slice(0, 3).toLowerCase(), inviteCode.slice(3)];

  for (const typed of [` ${head} ${tail} `, `${head}-${tail}`, `${head}\u2013${tail}\n`]) {
    assert.deepEqual(bodyOf(await preview(guest, typed)), { name: 'Over the pass', leaderName: 'Car 1' });
  }
  const joined = bodyOf(await guest.join({ inviteCode: `${head} ${tail}` }));
  assert.equal(memberOf(joined, guest).state, 'joined');
  assert.deepEqual(bodyOf(await guest.join({ inviteCode })), joined, 'a repeated join changes nothing');
});

test('a bad code, an expired code, a foreign vehicle and a malformed request each get a clear error', async (t) => {
  const [leader, guest] = await addDrivers(await startTestServer(t), 2);
  const trip = await leader.plan();
  const create = (fields) =>
    guest.call('POST', '/trips', { name: 'X', vehicleId: guest.vehicleId, stops: [LAKE], ...fields });

  assert.equal(outcomeOf(await guest.join({ inviteCode: '000000' })), '404 invalid_code');
  assert.match((await guest.join({ inviteCode: 'ABC' })).body.error.message, /6 letters and digits/);
  assert.equal(outcomeOf(await create({ vehicleId: leader.vehicleId })), '404 vehicle_not_found');
  for (const fields of [
    { name: ' ' },
    { stops: null },
    { stops: [{ ...LAKE, lat: 91 }] },
    { stops: Array(26).fill(LAKE) },
  ]) {
    assert.equal(outcomeOf(await create(fields)), '400 invalid_request');
  }
  bodyOf(await leader.on(trip, 'end'));
  assert.equal(outcomeOf(await guest.join(trip)), '404 invalid_code');
  assert.equal(outcomeOf(await preview(guest, trip.inviteCode)), '404 invalid_code');
});

test('forty simultaneous joins admit exactly 12 members, and a leaver makes room for one', async (t) => {
  const [leader, ...guests] = await addDrivers(await startTestServer(t, { rateLimits: false }), 41);
  const trip = await leader.plan();

  const answers = await Promise.all(guests.map((guest) => guest.join(trip)));
  assert.deepEqual([tally(answers, '200'), tally(answers, '409 trip_full')], [11, 29]);
  const { members } = await leader.read(trip);
  assert.equal(new Set(members.map(({ slot }) => slot)).size, 12);

  bodyOf(await guests.find((_, index) => answers[index].status === 200).on(trip, 'leave'));
  const waiting = guests.filter((_, index) => answers[index].status === 409);
  assert.equal(tally(await Promise.all(waiting.map((guest) => guest.join(trip))), '200'), 1);
});

test('to someone who is no member, a trip looks like one that does not exist', async (t) => {
  const [leader, leaver, stranger] = await addDrivers(await startTestServer(t), 3);
  const trip = await startTrip([leader, leaver]);
  bodyOf(await leaver.on(trip, 'leave'));
  const body = { ...HOME, userId: leader.id, stopId: trip.stops[0].id };
  const missing = await stranger.call('GET', `/trips/${randomUUID()}`);

  assert.equal(outcomeOf(missing), '404 not_found');
  for (const action of ['start', 'pause', 'leave', 'end', 'leader', 'remove', 'arrivals']) {
    assert.deepEqual(await stranger.on(trip, action, body), missing, action);
  }
  // A former member knows of the trip anyway, and their other phone must learn that they left.
  const { leftAt } = (await leader.read(trip)).members.find(({ userId }) => userId === leaver.id);
  const gone = { ...missing, body: { error: { ...missing.body.error, reason: 'left', leftAt } } };
  for (const [outsider, answer] of [
    [stranger, missing],
    [leaver, gone],
  ]) {
    assert.deepEqual(await outsider.call('GET', `/trips/${trip.id}`), answer);
    assert.deepEqual(await outsider.saveStops(trip, [LAKE]), answer);
    assert.deepEqual(await outsider.on(trip, 'start'), answer);
    assert.deepEqual(bodyOf(await outsider.call('GET', '/trips')), { trips: [] });
  }
});

test('guessing codes is limited by account, even in parallel, and right codes do not count', async (t) => {
  const clock = createManualClock();
  const [leader, guesser, guest] = await addDrivers(await startTestServer(t, { clock }), 3);
  const { inviteCode } = await leader.plan();

  const guesses = await Promise.all(Array.from({ length: 30 }, () => preview(guesser, '000000')));
  assert.equal(tally(guesses, '404 invalid_code'), WRONG_CODES_PER_ACCOUNT);
  assert.equal(outcomeOf(await guesser.join({ inviteCode })), '429 too_many_requests');
  for (let count = 0; count < 30; count += 1) bodyOf(await preview(guest, inviteCode));

  await clock.advance(10 * 60_000);
  assert.equal(outcomeOf(await guesser.join({ inviteCode })), '200');
});

test('guessing codes is limited by address, across accounts', async (t) => {
  const server = await startTestServer(t, { trustProxy: ['loopback'] });
  const [last, ...guessers] = await addDrivers(server, 1 + WRONG_CODES_PER_NETWORK / WRONG_CODES_PER_ACCOUNT);
  const guess = ({ token }, address) =>
    server.call('POST', '/trips/preview', {
      token,
      body: { code: '000000' },
      headers: { 'x-forwarded-for': address },
    });

  for (const guesser of guessers) {
    await Promise.all(Array.from({ length: WRONG_CODES_PER_ACCOUNT }, () => guess(guesser, '192.0.2.1')));
  }
  assert.equal(outcomeOf(await guess(last, '192.0.2.1')), '429 too_many_requests');
  assert.equal(outcomeOf(await guess(last, '192.0.2.2')), '404 invalid_code');
});

test('a user cannot pile up open trips without end', async (t) => {
  const [leader] = await addDrivers(await startTestServer(t), 1);
  for (let count = 0; count < MAX_OPEN_TRIPS; count += 1) await leader.plan();
  await assert.rejects(leader.plan(), /too_many_trips/);
});
