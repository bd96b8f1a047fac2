import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from '../support/drivers.js';
import { buildScene, drivePoints } from '../support/scene.js';
import { startTestServer } from '../support/server.js';

test("the export holds all of the account's records, and nothing of anyone else's", async (t) => {
  const server = await startTestServer(t);
  const { trip, people, refuelId, driveId, vehicleId } = await buildScene(server);
  const { leader, member, outsider } = people;
  bodyOf(await leader.on(trip, 'arrivals', { stopId: trip.stops[0].id }));
  const points = drivePoints(9);
  const times = { startedAt: points[0].ts, endedAt: points[8].ts };
  const figures = { ...times, distanceKm: 1, movingTimeS: 80, topSpeedKmh: 60, pieceCount: 3 };
  const inPieces = bodyOf(await leader.call('POST', '/drives', { ...figures, title: 'A "quoted" }' }));
  bodyOf(await leader.call('PUT', `/drives/${inPieces.id}/pieces/0`, { points: points.slice(0, 4) }));
  bodyOf(await leader.call('PUT', `/drives/${inPieces.id}/pieces/2`, { points: points.slice(4) }));

  const data = bodyOf(await leader.call('GET', '/me/export'));

  assert.deepEqual(data.user, bodyOf(await leader.call('GET', '/me')));
  assert.deepEqual(
    data.vehicles.map(({ id }) => id),
    [vehicleId],
  );
  assert.deepEqual(
    data.fuelEntries.map(({ id }) => id),
    [refuelId, driveId],
  );
  assert.deepEqual(data.drives, [
    { ...bodyOf(await leader.call('GET', `/drives/${driveId}`)), points: drivePoints() },
    { ...bodyOf(await leader.call('GET', `/drives/${inPieces.id}`)), points },
  ]);
  assert.deepEqual(
    data.trips.map(({ name, stops }) => [name, stops.map(({ arrivedAt }) => Boolean(arrivedAt))]),
    [[trip.name, [true, false]]],
  );
  assert.ok(!JSON.stringify(data).includes(member.id));

  const { drives, trips, fuelEntries } = bodyOf(await outsider.call('GET', '/me/export'));
  assert.deepEqual([drives, trips, fuelEntries], [[], [], []]);
});
