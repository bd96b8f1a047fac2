import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAllOff,
  assertNear,
  countOf,
  driveOf,
  east,
  rowOf,
  setOff,
  startFleet,
  stateOf,
  stopAt,
} from './support/fleet.js';
import { until } from './support/until.js';

const MINUTE_S = 60;

async function moveToSpare(fleet, car) {
  const spare = await fleet.addPhone(car);
  await spare.convoy.trips.refresh();
  await spare.convoy.live.start(spare.convoy.trips.store.getState().list[0]);
  await until(() => stateOf(spare).connection === 'online');
  spare.convoy.live.keepSharing();
  return spare;
}

async function assertOnlyFirstIsPaused(fleet, first, spare) {
  await until(() => stateOf(first).phase === 'paused');
  await first.convoy.trips.refresh();
  await fleet.run(3);
  assert.deepEqual([stateOf(spare).phase, stateOf(spare).connection], ['live', 'online']);
}

for (const [when, atM, offForS] of [
  ['after a night', 100, 14 * 60 * MINUTE_S],
  ['after its pause fell due', 5000, 20 * MINUTE_S],
]) {
  test(`a dead phone switched on ${when} does not pause the one that took its place`, async (t) => {
    const fleet = await startFleet(t);
    const [first] = await fleet.startTrip([atM], { stops: [stopAt('Lake', 5000)] });
    first.halt();
    first.device.kill();
    await fleet.skip(offForS);
    const spare = await moveToSpare(fleet, first);
    await fleet.run(2);

    await first.relaunch();

    await assertOnlyFirstIsPaused(fleet, first, spare);
  });
}

test('a replaced phone whose countdown runs out does not pause the one that keeps sharing', async (t) => {
  const fleet = await startFleet(t);
  const [first] = await fleet.startTrip([5000], { stops: [stopAt('Lake', 5000)] });
  const spare = await moveToSpare(fleet, first);
  spare.park(east(5000));

  await fleet.skip(15 * MINUTE_S);

  await assertOnlyFirstIsPaused(fleet, first, spare);
});

test('two phones that record in one car use its fuel once', async (t) => {
  const fleet = await startFleet(t);
  const [first] = await fleet.startTrip([0]);
  await first.goOffline();
  const spare = await moveToSpare(fleet, first);
  setOff([first, spare], [0, 0]);
  await fleet.run(5 * MINUTE_S);

  await first.convoy.live.pause();
  await first.goOnline();
  await spare.convoy.live.end();

  const litresUsed = (car) => {
    const [{ capacity, currentLevel }] = car.convoy.garage.store.getState().vehicles;
    return capacity - currentLevel;
  };
  for (const car of [first, spare, first]) await car.convoy.sync.now();
  for (const car of [first, spare]) {
    assert.equal(car.convoy.drives.store.getState().recent.length, 2);
    assertNear(litresUsed(car), (5 * 8) / 100, 0.01);
  }
});

async function pairOnTheRoad(t) {
  const fleet = await startFleet(t);
  const [leader, first] = await fleet.startTrip([12_000, 1000]);
  setOff([first], [1000]);
  await fleet.run(12);
  return { fleet, leader, first, trip: first.trip() };
}

async function dieAndMoveToSpare(t) {
  const { fleet, leader, first, trip } = await pairOnTheRoad(t);
  first.device.kill();
  await fleet.skip(20 * MINUTE_S);
  const spare = await moveToSpare(fleet, first);
  spare.park(east(9000));
  await fleet.run(3);
  first.sent.length = 0;
  return { fleet, leader, first, spare, trip };
}

async function assertSpareKeepsSeat({ fleet, leader, first, spare, trip }) {
  await assertOnlyFirstIsPaused(fleet, first, spare);
  assertAllOff(first);
  assert.equal(stateOf(first).connection, 'replaced');
  assert.deepEqual([countOf(first.sent, 'position'), spare.device.seen.sockets.length], [0, 1]);
  assertNear(rowOf(leader, spare).alongRouteM, 9000, 20);
  assert.equal((await first.convoy.drives.ofTrip(trip.id)).length, 1);
}

test('a dead phone that relaunches 20 minutes later saves its drive, and the spare keeps the seat', async (t) => {
  const scene = await dieAndMoveToSpare(t);

  await scene.first.relaunch();

  await assertSpareKeepsSeat(scene);
});

test('signing in again on the replaced phone, after a change of password, moves no seat', async (t) => {
  const scene = await dieAndMoveToSpare(t);
  const { first, spare } = scene;
  const password = 'over the next pass';
  await spare.convoy.account.setPassword({ password, currentPassword: first.credentials.password });
  await first.relaunch();
  await until(() => first.convoy.account.store.getState().status === 'signedOut');

  await first.convoy.account.signIn({ ...first.credentials, password });

  await assertSpareKeepsSeat(scene);
});

test('a resume and a pause that were queued offline do not touch the phone that drives now', async (t) => {
  const { fleet, leader, first, trip } = await pairOnTheRoad(t);
  await first.convoy.live.pause();
  await fleet.settle();
  await first.goOffline();
  await first.convoy.live.start(trip);
  await first.convoy.live.pause();
  const spare = await moveToSpare(fleet, first);
  const { id } = driveOf(spare);

  await first.goOnline();

  await assertOnlyFirstIsPaused(fleet, first, spare);
  assert.deepEqual([driveOf(spare).id, leader.trip().members[1].paused], [id, false]);
});

test('a tap on Resume takes the seat, also on a phone that had not heard that it moved', async (t) => {
  const { fleet, first, trip } = await pairOnTheRoad(t);
  await first.convoy.live.pause();
  await fleet.settle();
  const spare = await moveToSpare(fleet, first);
  await spare.device.lock();

  await first.convoy.live.start(trip);

  await assertOnlyFirstIsPaused(fleet, spare, first);
  assertAllOff(spare);
  assert.match(spare.device.seen.notifications.at(-1).message, /Another phone/);
});

test('a phone that knows it has lost the seat cannot take over offline', async (t) => {
  const { fleet, first } = await pairOnTheRoad(t);
  await moveToSpare(fleet, first);
  await until(() => stateOf(first).connection === 'replaced');
  await first.goOffline();

  await assert.rejects(first.convoy.live.takeOver(), { code: 'offline' });

  assertAllOff(first);
});

test('Resume in a dead zone starts recording without the server, and shares once there is signal', async (t) => {
  const { fleet, first, trip } = await pairOnTheRoad(t);
  await first.convoy.live.pause();
  await fleet.settle();
  first.fade();

  const resumed = first.convoy.live.start(trip);
  await fleet.clock.advance(3000);
  await resumed;
  assert.ok(driveOf(first));

  first.signal.restore();
  await fleet.runUntil(() => stateOf(first).connection === 'online');
});

for (const [reason, putOut] of [
  ['left', ({ spare, trip }) => spare.convoy.trips.leave(trip.id)],
  ['removed', ({ leader, spare }) => leader.convoy.live.removeMember(spare.userId)],
]) {
  for (const [state, stop] of [
    ['paused', (car) => car.convoy.live.pause()],
    ['offline', (car) => car.goOffline()],
  ]) {
    test(`a phone that was ${state} learns that its owner ${reason === 'left' ? 'left on another' : 'was removed'}`, async (t) => {
      const scene = await pairOnTheRoad(t);
      const { fleet, first } = scene;
      await stop(first);
      await putOut({ ...scene, spare: await fleet.addPhone(first) });
      await fleet.settle();

      await first.relaunch();
      await first.goOnline();

      assert.equal((await until(() => stateOf(first).outcome)).reason, reason);
    });
  }
}
