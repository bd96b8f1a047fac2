import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { until } from '../../../simulator/test/support/until.js';
import { addDrivers, bodyOf, outcomeOf, startTrip } from '../support/drivers.js';
import { joinedPhone } from '../support/phone.js';
import { restartableServer } from '../support/restartable.js';
import { onPostgres } from '../support/server.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const stored = (server, trip) =>
  server.app.db.selectFrom('trips').selectAll().where('id', '=', trip.id).executeTakeFirst();
const endOf = async (server, trip) => (await stored(server, trip)).endReason;

test('a started trip with no active member ends after 10 minutes, across a restart', async (t) => {
  const server = await restartableServer(t);
  const [leader, guest] = await addDrivers(server, 2);
  const trip = await startTrip([leader]);
  bodyOf(await leader.on(trip, 'leave'));
  const emptiedAt = server.clock.now();

  await server.restart(5 * MINUTE);
  bodyOf(await guest.join(trip));
  await server.restart(5 * MINUTE - 1);
  assert.equal((await guest.read(trip)).status, 'active');

  await server.clock.advance(1);
  assert.equal(outcomeOf(await guest.on(trip, 'start')), '409 trip_ended', 'even before a node ends it');
  await server.clock.advance(15_000);
  assert.equal(await until(() => endOf(server, trip)), 'empty');
  assert.equal(Date.parse((await guest.read(trip)).endedAt), emptiedAt + 10 * MINUTE);
});

test('a member who starts within the 10 minutes keeps the trip going, and so does a paused one', async (t) => {
  const server = await restartableServer(t);
  const [leader, guest] = await addDrivers(server, 2);
  const trip = await startTrip([leader]);
  bodyOf(await leader.on(trip, 'leave'));

  await server.restart(9 * MINUTE);
  bodyOf(await guest.join(trip));
  bodyOf(await guest.on(trip, 'start'));
  bodyOf(await guest.on(trip, 'pause'));
  await server.restart(12 * HOUR);
  assert.equal((await guest.read(trip)).status, 'active');
});

test('losing the connection is not leaving, but 72 hours with nobody connected end the trip', async (t) => {
  const server = await restartableServer(t);
  const [leader] = await addDrivers(server, 1);
  const trip = await startTrip([leader]);

  await server.restart(71 * HOUR);
  const { dueAt } = await stored(server, trip);
  (await joinedPhone(t, leader, trip)).socket.close();
  await until(async () => (await stored(server, trip)).dueAt > dueAt);

  await server.restart(71 * HOUR);
  const { status, leaderId } = await leader.read(trip);
  assert.deepEqual([status, leaderId], ['active', leader.id]);
  await server.restart(HOUR);
  assert.equal(await endOf(server, trip), 'abandoned');
  assert.equal((await startTrip([leader])).status, 'active');
});

test('a connection that stays open keeps putting the 72 hours off', async (t) => {
  const server = await restartableServer(t);
  const [leader] = await addDrivers(server, 1);
  const trip = await startTrip([leader]);
  await joinedPhone(t, leader, trip);

  await server.clock.advance(10 * MINUTE);
  await until(async () => {
    await server.clock.advance(15_000);
    return (await stored(server, trip)).dueAt > server.clock.now() + 72 * HOUR - 2 * MINUTE;
  });
});

test('a draft is spared the 10 minutes and lasts 90 days', async (t) => {
  const server = await restartableServer(t);
  const [leader] = await addDrivers(server, 1);
  const draft = await leader.plan();

  await server.restart(89 * DAY);
  assert.equal((await leader.read(draft)).status, 'draft');
  await server.restart(DAY);
  assert.equal(await endOf(server, draft), 'expired');
  assert.equal(outcomeOf(await leader.join(draft)), '404 invalid_code');
});

test('the line survives a restart, and is erased when the trip ends', async (t) => {
  const server = await restartableServer(t);
  const [leader] = await addDrivers(server, 1);
  const trip = await startTrip([leader]);
  const storedLine = JSON.stringify(trip.route.line);
  const isOnDisk = () =>
    readdirSync(server.dataDir).some((file) =>
      readFileSync(path.join(server.dataDir, file)).includes(storedLine),
    );

  await server.restart();
  assert.deepEqual((await leader.read(trip)).route, trip.route);
  if (!onPostgres) assert.ok(isOnDisk());

  bodyOf(await leader.on(trip, 'end'));
  assert.deepEqual(await server.app.db.selectFrom('tripPlans').selectAll().execute(), []);
  assert.ok(!isOnDisk());
});
