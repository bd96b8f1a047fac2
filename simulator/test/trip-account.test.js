import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAllOff,
  carsOn,
  driveOf,
  rowOf,
  setOff,
  socketOf,
  startFleet,
  stateOf,
  switchesOf,
} from './support/fleet.js';
import { until } from './support/until.js';
import { speak, startTalking } from './support/voice.js';

const statusOf = (car) => car.convoy.account.store.getState().status;

async function pair(t) {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([800, 400]);
  setOff([leader, member], [800, 400]);
  await fleet.run(12);
  return { fleet, leader, member, trip: leader.trip() };
}

const revoke = (fleet, car) => fleet.server.call('POST', '/auth/sign-out', { token: car.convoy.api.token() });

test('a token revoked mid-press stops sharing but not recording, and signing in shares again', async (t) => {
  const { fleet, leader, member } = await pair(t);
  const { id, distanceM } = driveOf(member);
  await startTalking(fleet, member, leader);

  await revoke(fleet, member);
  await until(() => statusOf(member) === 'signedOut');
  const sent = member.sent.length;
  await speak(fleet, member);
  await fleet.run(40);

  const { location, keepAwake, recording, microphone, socket, talkButton } = switchesOf(member);
  assert.deepEqual([location, keepAwake, recording], [true, true, true]);
  assert.deepEqual([microphone, socket, talkButton, member.sent.length], [false, false, false, sent]);
  assert.equal(rowOf(member, leader)?.lat ?? null, null);
  assert.equal(rowOf(leader, member).stale, true);

  await member.convoy.account.signIn(member.credentials);
  await fleet.run(4);
  assert.deepEqual([rowOf(leader, member).stale, rowOf(member, leader).status], [false, 'onRoute']);
  assert.equal(driveOf(member).id, id);
  assert.ok(driveOf(member).distanceM > distanceM + 650);
});

test('a token revoked while offline is found out on reconnecting, and the drive outlives a kill', async (t) => {
  const { fleet, leader, member } = await pair(t);
  const { id } = driveOf(member);
  member.signal.cut();
  await revoke(fleet, member);
  member.signal.restore();
  await fleet.runUntil(() => statusOf(member) === 'signedOut');
  await until(() => !member.device.disk.secrets.size);

  await member.relaunch();
  await fleet.run(5);
  assert.deepEqual([driveOf(member).id, member.device.seen.sockets], [id, []]);

  await member.convoy.account.signIn(member.credentials);
  await fleet.run(4);
  assert.ok(rowOf(leader, member).ageS <= 3);
});

test('signing out is blocked during a drive, and allowed during a pause', async (t) => {
  const { member } = await pair(t);
  await assert.rejects(member.convoy.account.signOut(), { code: 'drive_active' });
  assert.equal(stateOf(member).connection, 'online');

  await member.convoy.live.pause();
  await member.convoy.account.signOut();
  await member.convoy.account.signUp({ email: 'next@example.test', password: 'a long way round' });

  assert.deepEqual([stateOf(member).trip, member.convoy.trips.store.getState().list], [null, []]);
  await member.convoy.account.signOut();
  await member.convoy.account.signIn(member.credentials);
  await member.convoy.trips.refresh();
  const [{ members }] = member.convoy.trips.store.getState().list;
  assert.equal(members.find(({ userId }) => userId === member.userId).paused, true);
  assertAllOff(member);
});

test('an account deleted from another device stops the phone that is driving', async (t) => {
  const { fleet, member } = await pair(t);
  const spare = await fleet.addPhone(member);

  await spare.convoy.account.deleteAccount();

  await until(() => !driveOf(member));
  assertAllOff(member);
});

test('deleting the leader’s account mid-press stops and wipes that phone, and hands on the trip', async (t) => {
  const { fleet, leader, member, trip } = await pair(t);
  await startTalking(fleet, leader, member);

  await leader.convoy.account.deleteAccount();

  assertAllOff(leader);
  assert.deepEqual([stateOf(leader).phase, statusOf(leader)], ['idle', 'signedOut']);
  const { prefs, secrets, databases } = leader.device.disk;
  assert.deepEqual([...prefs.keys(), ...secrets.keys(), ...databases.keys()], []);
  await fleet.run(3);
  assert.deepEqual([member.trip().leaderId, carsOn(member).order], [member.userId, [member.userId]]);
  assert.ok(!JSON.stringify(member.trip()).includes(leader.userId));
  await member.convoy.live.end();
  assert.equal((await member.convoy.drives.ofTrip(trip.id)).length, 1);
});

test('the next account sees nothing of the trip of one that was deleted mid-drive', async (t) => {
  const { leader } = await pair(t);
  socketOf(leader).disconnect();
  await leader.convoy.account.deleteAccount();

  await leader.convoy.account.signUp({ email: 'next@example.test', password: 'a long way round' });
  assert.deepEqual(leader.convoy.trips.store.getState().list, []);
});
