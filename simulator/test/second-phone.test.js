import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear, east, setOff, startFleet, stateOf, stopAt } from './support/fleet.js';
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
