import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAllOff,
  assertNear,
  bannersOf,
  carsOn,
  countOf,
  driveOf,
  guideOf,
  rowOf,
  setOff,
  startFleet,
  stateOf,
  stopAt,
  talkOf,
} from './support/fleet.js';
import { until } from './support/until.js';
import { speak, startTalking } from './support/voice.js';

const isOnline = (car) => () => stateOf(car).connection === 'online';

async function pair(t, options) {
  const fleet = await startFleet(t, options);
  const crew = await fleet.startTrip([800, 400]);
  const drivers = setOff(crew, [800, 400]);
  await fleet.run(12);
  return { fleet, leader: crew[0], member: crew[1], drivers };
}

test('positions go out every 2 s while moving, and every 10 s while stopped', async (t) => {
  const { fleet, leader, member, drivers } = await pair(t);
  member.keepFeeding(() => drivers[1].drive(1, { pace: 0 }));
  await fleet.run(10);
  const before = [leader, member].map((car) => countOf(car.sent, 'position'));

  await fleet.run(60);

  assert.deepEqual(
    [leader, member].map((car, index) => countOf(car.sent, 'position') - before[index]),
    [30, 6],
  );
});

test('offline for 120 s, then back: one position is sent, and no audio', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await startTalking(fleet, member, leader);
  await fleet.clock.advance(700);
  await fleet.settle();
  await member.goOffline();
  member.sent.length = 0;
  await speak(fleet, member, 10);
  await fleet.run(119);

  await member.goOnline();
  await fleet.settle();

  assert.deepEqual(
    member.sent.map(({ name }) => name),
    ['join', 'position'],
  );
  assert.ok(member.sent[1].message.ageMs < 1500);
});

test('reconnect at 5 s, old socket timing out at 45 s: one marker, still live at 60 s', async (t) => {
  const { fleet, leader, member } = await pair(t);
  member.fade();
  await member.device.network.setOnline(false);
  await fleet.run(5);
  await member.goOnline();
  await fleet.run(40);
  member.signal.dropDeadLinks();
  await fleet.run(15);

  assert.equal(carsOn(leader).order.length, 2);
  assert.ok(rowOf(leader, member).ageS <= 3);
  assert.deepEqual([stateOf(member).connection, member.device.seen.sockets.length], ['online', 2]);
});

test('a locked phone notices a dead zone and reconnects, with its timers stopped', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await member.device.lock();
  member.fade();

  await fleet.runUntil(() => stateOf(member).connection === 'offline', 16);
  await fleet.run(60);
  member.signal.restore();

  await fleet.runUntil(isOnline(member), 22);
  await fleet.run(3);
  assert.ok(rowOf(leader, member).ageS <= 3);
});

test('a car alone in its trip is not mistaken for one in a dead zone', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([0]);
  setOff(crew, [0]);
  await fleet.run(60);
  assert.equal(crew[0].device.seen.sockets.length, 1);
});

test('offline, Live Trip keeps its route, stale markers and guidance, then catches up', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await member.goOffline();
  const etaS = guideOf(member).destinationEtaS;
  await leader.convoy.live.changeDestination(stopAt('Castle', 9000));
  await leader.convoy.live.transferLeader(member.userId);
  await fleet.run(35);

  assert.deepEqual([talkOf(member).status, talkOf(member).notice], ['offline', 'No connection']);
  assert.deepEqual([rowOf(member, leader).stale, rowOf(member, member).stale], [true, false]);
  assert.equal(guideOf(member).mode, 'onLine');
  assertNear(guideOf(member).destinationEtaS, etaS - 35, 5);

  await member.goOnline();
  await fleet.run(3);
  assert.deepEqual(bannersOf(member, 'destination'), ['Destination changed to Castle']);
  assert.deepEqual([member.trip().leaderId, talkOf(member).status], [member.userId, 'idle']);
  assert.equal(rowOf(member, leader).stale, false);
});

test('an app killed and reopened offline is back in the trip, with the same drive and the last markers', async (t) => {
  const { fleet, leader, member } = await pair(t);
  const { id } = driveOf(member);
  await member.goOffline();
  await fleet.run(40);
  const { lat, lon } = rowOf(member, leader);

  await member.relaunch();

  assert.deepEqual([stateOf(member).phase, stateOf(member).connection], ['live', 'offline']);
  assert.equal(driveOf(member).id, id);
  const cached = rowOf(member, leader);
  assert.deepEqual([cached.lat, cached.lon, cached.stale], [lat, lon, true]);
  await fleet.run(3);
  assert.equal(guideOf(member).mode, 'onLine');
});

test('relaunched headless with a locked keychain, it shares as soon as the token can be read', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await member.relaunch({ active: false, keychainLocked: true });
  member.device.clock.freeze();
  await fleet.run(10);
  assert.deepEqual(
    [member.convoy.account.store.getState().status, member.device.seen.sockets],
    ['signedIn', []],
  );

  member.device.secrets.setLocked(false);
  await fleet.run(5);

  assert.ok(rowOf(leader, member).ageS <= 3);
  assert.deepEqual(carsOn(member).order, []);
});

test('a second phone replaces the first, which stays out until its owner takes over', async (t) => {
  const { fleet, leader, member } = await pair(t);
  const spare = await fleet.addPhone(leader);
  await spare.convoy.trips.refresh();

  await spare.convoy.live.start(spare.convoy.trips.store.getState().list[0]);
  await until(() => stateOf(leader).connection === 'replaced');
  await leader.relaunch();
  await fleet.run(30);

  assert.deepEqual([stateOf(leader).connection, leader.device.seen.sockets], ['replaced', []]);
  assert.equal(carsOn(member).order.length, 2);
  leader.convoy.live.takeOver();
  await until(() => isOnline(leader)() && stateOf(spare).connection === 'replaced');
});

test('a leader whose phone has died can end the trip from another', async (t) => {
  const { fleet, leader, member } = await pair(t);
  leader.device.kill();
  await fleet.run(700);
  assert.equal(member.trip().leaderId, leader.userId);
  const spare = await fleet.addPhone(leader);
  await spare.convoy.trips.refresh();

  await spare.convoy.trips.end(member.trip().id);

  await until(() => stateOf(member).outcome);
  assertAllOff(member);
});
