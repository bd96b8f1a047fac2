import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nearestOnLine } from '@convoy/core/route/line';
import { east, rowOf, startFleet, stateOf, stopAt } from './support/fleet.js';

const HOME = east(6000, 4000);

function assertLineKeepsAwayFromHome(member) {
  assert.equal(member.trip().stops.at(-1).label, 'Castle');
  assert.ok(nearestOnLine(stateOf(member).line, HOME).offM > 3000);
  assert.equal(rowOf(member, member).status, 'onRoute');
}

async function pair(t) {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([5000, 2000]);
  return { fleet, leader, member };
}

function goHome(car) {
  car.halt();
  return car.device.location.feed({ ...HOME, speedKmh: 0 });
}

test('a paused leader’s edit does not show where they are, and leaves no follower off route', async (t) => {
  const { fleet, leader, member } = await pair(t);
  await leader.convoy.live.pause();
  await goHome(leader);

  await leader.convoy.trips.saveItinerary(leader.trip(), [stopAt('Castle', 5000, -9000)]);
  await fleet.run(12);

  assertLineKeepsAwayFromHome(member);
});

test('an edit from the leader’s other device does not route the convoy past that device', async (t) => {
  const { fleet, leader, member } = await pair(t);
  const laptop = await fleet.addPhone(leader);
  await goHome(laptop);

  await laptop.convoy.trips.saveItinerary(leader.trip(), [stopAt('Castle', 20_000)]);
  await fleet.run(12);

  assertLineKeepsAwayFromHome(member);
});

test('a reroute that Leave overtakes sends no position', async (t) => {
  const { leader } = await pair(t);
  const { api, live } = leader.convoy;
  const put = t.mock.method(api, 'put');

  await Promise.all([assert.rejects(live.rerouteAll(), { code: 'not_found' }), live.leave()]);

  assert.deepEqual(
    put.mock.calls.map(({ arguments: [, body] }) => body.lat),
    [undefined],
  );
});
