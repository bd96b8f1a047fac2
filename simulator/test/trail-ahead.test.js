import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceM } from '@convoy/core/geo/distance';

import { carsOn, driveThrough, east, rowOf, startFleet } from './support/fleet.js';

test('with no line, the trail on the screen runs from me to the car in front, and goes with the trip', async (t) => {
  const fleet = await startFleet(t);
  const [leader, follower] = await fleet.startTrip([null, null], { stops: [] });
  await driveThrough(leader, east(300), east(1000), east(1000, 2000));
  await driveThrough(follower, east(0), east(1000), east(1000, 2000));

  for (const seconds of [30, 15, 15]) {
    await fleet.run(seconds);
    const points = carsOn(follower).trail.flat();
    assert.ok(distanceM(points[0], rowOf(follower, follower)) < 100);
    assert.ok(distanceM(points.at(-1), rowOf(follower, leader)) < 100);
  }
  assert.deepEqual(carsOn(leader).trail, []);

  await follower.convoy.live.leave();
  assert.deepEqual(carsOn(follower).trail, []);
});
