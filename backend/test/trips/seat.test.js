import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../../simulator/test/support/until.js';
import { DEADLINES_EVERY_MS } from '../../relay/plugin.js';
import { bodyOf, memberOf, outcomeOf } from '../support/drivers.js';
import { fillDisk } from '../support/full-disk.js';
import { convoyOf, openPhone, settle } from '../support/phone.js';

const takeSeat = async (driver, trip) => bodyOf(await driver.on(trip, 'start', { takeSeat: true })).seat;

async function joinWithSeat(t, driver, trip, seat) {
  const phone = openPhone(t, driver, { auth: { replaceOnJoin: true } });
  const { error } = await phone.socket.emitWithAck('join', { tripId: trip.id, seat });
  return Object.assign(phone, { refusal: error?.code });
}

test('taking the seat puts out the phone that held it, which then displaces nobody', async (t) => {
  const { drivers, trip } = await convoyOf(t, 1);
  const [driver] = drivers;
  const oldSeat = await takeSeat(driver, trip);
  const old = await joinWithSeat(t, driver, trip, oldSeat);

  const newSeat = await takeSeat(driver, trip);
  await old.hears('replaced');
  const holder = await joinWithSeat(t, driver, trip, newSeat);
  const late = await joinWithSeat(t, driver, trip, oldSeat);

  await settle([holder]);
  assert.deepEqual([holder.refusal, late.refusal], [undefined, 'seat_taken']);
  assert.deepEqual([holder.socket.connected, holder.events()], [true, []]);
});

test('a second socket of the phone that holds the seat closes the first without `replaced`', async (t) => {
  const { drivers, trip } = await convoyOf(t, 1);
  const seat = await takeSeat(drivers[0], trip);
  const first = await joinWithSeat(t, drivers[0], trip, seat);

  await joinWithSeat(t, drivers[0], trip, seat);

  await until(() => first.socket.disconnected);
  assert.deepEqual(first.events(), []);
});

test('a socket that has yet to join is closed when its session ends', async (t) => {
  const { drivers, trip } = await convoyOf(t, 1);
  const waiting = await joinWithSeat(t, drivers[0], trip, 999);
  bodyOf(await drivers[0].call('POST', '/auth/sign-out'));
  await waiting.hears('revoked');
});

test('a pause or resume counts only with the seat that holds, and never moves it', async (t) => {
  const { drivers, trip } = await convoyOf(t, 2);
  const [, driver] = drivers;
  const [oldSeat, seat] = [await takeSeat(driver, trip), await takeSeat(driver, trip)];
  const isPaused = async () => memberOf(await driver.read(trip), driver).paused;

  bodyOf(await driver.on(trip, 'pause', { seat: oldSeat }));
  assert.equal(await isPaused(), false);
  bodyOf(await driver.on(trip, 'pause', { seat }));
  assert.equal(outcomeOf(await driver.on(trip, 'start', { seat: oldSeat })), '409 seat_taken');
  assert.equal(await isPaused(), true);
  assert.equal(bodyOf(await driver.on(trip, 'start', { seat })).seat, seat);
  assert.equal(await isPaused(), false);

  bodyOf(await driver.on(trip, 'leave'));
  bodyOf(await driver.join(trip));
  assert.equal(outcomeOf(await driver.on(trip, 'start', { seat })), '409 seat_taken');
});

test('the lead passes to a member who is driving, and to a paused one only if there is none', async (t) => {
  const { drivers, trip } = await convoyOf(t, 3);
  const [leader, paused, driving] = drivers;
  bodyOf(await paused.on(trip, 'pause'));

  for (const [leaver, successor] of [
    [leader, driving],
    [driving, paused],
  ]) {
    bodyOf(await leaver.on(trip, 'leave'));
    assert.equal((await paused.read(trip)).leaderId, successor.id);
  }
});

test('removing someone who has left replaces the code, and keeps when they left', async (t) => {
  const { drivers, trip, clock } = await convoyOf(t, 2);
  const [leader, leaver] = drivers;
  bodyOf(await leaver.on(trip, 'leave'));
  const { leftAt } = memberOf(await leader.read(trip), leaver);
  await clock.advance(1000);

  const after = bodyOf(await leader.on(trip, 'remove', { userId: leaver.id }));

  assert.deepEqual([memberOf(after, leaver).removed, memberOf(after, leaver).leftAt], [true, leftAt]);
  assert.equal(outcomeOf(await leaver.join(trip)), '404 invalid_code');
});

test('on a full disk End still closes voice and positions, and is stored once there is room', async (t) => {
  const { server, drivers, phones, trip, advance } = await convoyOf(t, 2, { logLevel: 'silent' });
  const makeRoom = await fillDisk(server.app.db);
  phones[1].press();
  await phones[0].hears('talk:start');

  assert.equal(outcomeOf(await drivers[0].on(trip, 'end')), '503 unavailable');
  for (const phone of phones) assert.equal((await phone.join(trip)).error.code, 'trip_ended');
  phones[1].report();
  phones[1].say('still here');
  await advance(1000);
  assert.deepEqual(phones[0].events(), ['talk:start', 'talk:stop', 'ended']);
  const { endedAt } = await drivers[1].read(trip);

  await makeRoom();
  await advance(DEADLINES_EVERY_MS);
  const stored = () => server.app.db.selectFrom('trips').select('endedAt').executeTakeFirst();
  await until(async () => (await stored()).endedAt === Date.parse(endedAt));
});
