import assert from 'node:assert/strict';
import { test } from 'node:test';
import { straightRoads } from '../../backend/test/support/straight-roads.js';
import { assertNear, guideOf, START, startFleet, stopAt } from './support/fleet.js';

test("cars crawling at 20 km/h over 10 km planned at 100 add 24 minutes to a follower's ETA, and nothing to another trip's", async (t) => {
  const fleet = await startFleet(t, { roads: straightRoads({ speedKmh: 100 }) });
  const stops = [stopAt('Lake', 50_000)];
  const [follower, ...ahead] = await fleet.startTrip([0, 10_000, 13_333, 16_667], { stops });
  const stranger = await fleet.addCar('White estate');
  await stranger.lead({ name: 'Another run', from: START, stops });
  stranger.followRoute({ atM: 0, pace: 0 });
  ahead.forEach((car, i) => car.followRoute({ atM: 10_000 + i * 3333, speedKmh: 20, pace: 0.2 }));
  await fleet.run(600);

  const addedMinutes = (car) => guideOf(car).destinationEtaS / 60 - 30;
  t.diagnostic(`${addedMinutes(follower).toFixed(1)} minutes added`);
  assertNear(addedMinutes(follower), 24, 2);
  assertNear(addedMinutes(stranger), 0, 0.05);
  assert.deepEqual([guideOf(follower).etaKind, guideOf(stranger).etaKind], ['live', 'typical']);
});
