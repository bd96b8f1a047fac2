import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tripFigures } from '@convoy/core/trip/summary';
import { fillDisk } from '../../backend/test/support/full-disk.js';
import {
  assertAllOff,
  assertNear,
  bannersOf,
  driveOf,
  setOff,
  startFleet,
  stateOf,
  stopAt,
} from './support/fleet.js';
import { until } from './support/until.js';

const HOUR_MS = 3_600_000;

async function pair(t, tripOptions) {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([800, 400], tripOptions);
  setOff([leader, member], [800, 400]);
  await fleet.run(24);
  return { fleet, leader, member, trip: leader.trip() };
}

test('an End made offline is shown as untold, and a background run after a kill delivers it', async (t) => {
  const { leader, member, trip } = await pair(t);
  const untold = [{ tripId: trip.id, tripName: 'Sunday run', action: 'end' }];
  leader.signal.cut();

  await leader.convoy.live.end();
  assert.deepEqual(stateOf(leader).untold, untold);
  await leader.relaunch({ active: false });
  leader.device.clock.freeze();
  await assert.rejects(leader.device.background.run(), { code: 'offline' });
  assert.deepEqual([stateOf(leader).untold, leader.device.background.isRequested()], [untold, true]);

  leader.signal.restore();
  await leader.device.background.run();

  assert.deepEqual([stateOf(leader).untold, leader.device.background.isRequested()], [[], false]);
  await until(() => stateOf(member).outcome);
});

test('an untold End outlasts a sign-out, and is delivered after the next sign-in', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await leader.goOffline();
  await fleet.run(2);
  await leader.convoy.live.end();
  await leader.convoy.account.signOut();
  assert.deepEqual(stateOf(leader).untold, []);
  await leader.goOnline();

  await leader.convoy.account.signIn(leader.credentials);

  await until(() => stateOf(member).outcome);
});

for (const hours of [1, -1]) {
  test(`an End made offline ends the trip after the clock is put ${hours > 0 ? 'forward' : 'back'}`, async (t) => {
    const { fleet, leader, member } = await pair(t);
    await leader.goOffline();
    await fleet.run(2);
    await leader.convoy.live.end();
    leader.device.clock.setOffset(hours * HOUR_MS);

    await leader.goOnline();

    assert.equal((await until(() => stateOf(member).outcome)).reason, 'ended');
  });
}

for (const isPaused of [false, true]) {
  test(`nothing that a member ${isPaused ? 'who then pauses ' : ''}drives after the end joins the trip`, async (t) => {
    const { fleet, leader, member, trip } = await pair(t, {
      stops: [stopAt('Café', 2000), stopAt('Lake', 9000)],
    });
    await member.goOffline();
    await leader.convoy.live.end();
    member.followRoute({ atM: 800, speedKmh: 60, haltAtM: 2000 });
    await fleet.run(100);
    assert.equal(member.trip().arrivals.length, 1);
    if (isPaused) await member.convoy.live.pause();

    await member.goOnline();

    const { trip: summary, driveId, laterDriveId } = await until(() => stateOf(member).outcome);
    await member.convoy.live.sendOutbox();
    assert.deepEqual([summary.arrivals, (await fleet.tripOnServer(leader, trip.id)).arrivals], [[], []]);
    const [ofTrip, later] = await Promise.all([driveId, laterDriveId].map(member.convoy.drives.get));
    assert.deepEqual([ofTrip.tripId, later.tripId], [trip.id, null]);
    assertNear(ofTrip.distanceKm, 0.4, 0.05);
    assertNear(later.distanceKm, 1.2, 0.05);
    assertAllOff(member);
  });
}

for (const isPaused of [false, true]) {
  test(`what a member ${isPaused ? 'who then pauses ' : ''}drives after being removed is a solo drive`, async (t) => {
    const { fleet, leader, member, trip } = await pair(t);
    await member.goOffline();
    await leader.convoy.live.removeMember(stateOf(member).userId);
    await fleet.run(72);
    if (isPaused) await member.convoy.live.pause();

    await member.goOnline();

    const { reason, driveId, laterDriveId } = await until(() => stateOf(member).outcome);
    assert.deepEqual([reason, Boolean(laterDriveId)], ['removed', true]);
    const [ofTrip, later] = await Promise.all([driveId, laterDriveId].map(member.convoy.drives.get));
    assert.deepEqual([ofTrip.tripId, later.tripId], [trip.id, null]);
    assertNear(ofTrip.distanceKm, 0.4, 0.05);
    assertNear(later.distanceKm, 1.2, 0.05);
    assertAllOff(member);
  });
}

test('a trip that ends during a solo drive leaves that drive running', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await member.convoy.live.pause();
  await member.convoy.solo.start({ vehicleId: member.vehicleId });

  await leader.convoy.live.end();
  await fleet.runUntil(() => stateOf(member).outcome, 65);

  assert.deepEqual([driveOf(member).tripId, member.device.location.isRunning()], [null, true]);
});

test('a leaver’s summary stops at the leave, names no leaver as leader, and counts only cars that drove', async (t) => {
  const { fleet, leader, trip } = await pair(t);
  const guest = await fleet.addCar('Green hatch');
  await guest.convoy.trips.join({ code: trip.inviteCode, vehicleId: guest.vehicleId });
  await fleet.settle();

  await leader.convoy.live.leave();
  await fleet.run(30);

  const summary = stateOf(leader).outcome.trip;
  assert.deepEqual(tripFigures(summary, leader.userId), { durationS: 26, carCount: 2 });
  assert.deepEqual([summary.members.length, summary.members[0].role], [3, 'member']);
});

test('a removal is announced as one', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await leader.convoy.live.removeMember(member.userId);
  await fleet.settle();
  assert.equal(bannersOf(leader, 'member').at(-1), 'Camper was removed');
});

test('an End gets past an arrival that a full server cannot store, and both are stored later', async (t) => {
  const fleet = await startFleet(t, { logLevel: 'silent' });
  const [leader, member] = await fleet.startTrip([null, 400], { stops: [stopAt('Lake', 5000)] });
  const { id } = leader.trip();
  const makeRoom = await fillDisk(fleet.server.app.db);
  leader.followRoute({ atM: 5000, pace: 0 });
  await fleet.runUntil(() => leader.trip().arrivals.length > 0);

  await leader.convoy.live.end();
  await until(() => stateOf(member).outcome);

  await makeRoom();
  await leader.convoy.live.sendOutbox().catch(leader.convoy.live.sendOutbox);
  const { status, arrivals } = await fleet.tripOnServer(member, id);
  assert.deepEqual([status, arrivals.length, stateOf(leader).untold], ['ended', 1, []]);
});

test('an End that waited ten minutes for signal arrives within seconds of its return', async (t) => {
  const { fleet, leader, member } = await pair(t);
  leader.signal.cut();
  await leader.convoy.live.end();
  for (let minute = 0; minute < 10; minute++) await fleet.skip(44);
  await leader.convoy.live.sendOutbox().catch(() => {});

  leader.signal.restore();
  await fleet.run(11);

  await until(() => stateOf(member).outcome);
});
