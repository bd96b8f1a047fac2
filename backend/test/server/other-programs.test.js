// What a program written from the API's field lists alone may send.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from '../support/accounts.js';
import { addDriver, bodyOf, HOME, startTrip } from '../support/drivers.js';
import { startTestServer, TEST_PASSWORD } from '../support/server.js';

const REFUEL = { at: '2026-06-01T09:30:00Z', amount: 35, full: true };
const POINTS = [0, 1, 2].map((step) => ({ ...HOME, lat: HOME.lat + step / 500, ts: 1e12 + step * 10_000 }));

const withNull = (body, ...names) => ({ ...body, ...Object.fromEntries(names.map((name) => [name, null])) });

test('null stands for an optional field that is left out', async (t) => {
  const server = await startTestServer(t);
  const driver = await addDriver(server, 'Red van');
  const trip = await startTrip([driver]);
  const post = async (path, ...body) => bodyOf(await driver.call('POST', path, withNull(...body)));

  const account = { email: 'camper@example.test', password: TEST_PASSWORD };
  assert.equal((await post('/auth/sign-up', account, 'displayName')).user.displayName, null);

  const camper = { name: 'Camper', fuelType: 'petrol', capacity: 70 };
  const path = `/vehicles/${(await post('/vehicles', camper, 'id', 'seedConsumption')).id}`;
  const refuel = await post(`${path}/refuels`, REFUEL, 'id', 'odometerKm', 'price', 'missedPrevious');
  assert.equal(refuel.missedPrevious, false);
  await post(`${path}/corrections`, { at: REFUEL.at, level: 20 }, 'id');

  const figures = ['endedAt', 'distanceKm', 'movingTimeS', 'topSpeedKmh', 'pieceCount'];
  const drive = await post('/drives', { startedAt: 1e12, points: POINTS }, 'id', 'title', ...figures);
  assert.equal(drive.movingTimeS, 20);

  await post(`/trips/${trip.id}/arrivals`, { stopId: trip.stops[0].id }, 'ageMs');
  const saved = await driver.saveStops(trip, trip.stops, withNull({}, 'reason', 'skippedStopIds', 'lat'));
  assert.equal(bodyOf(saved).routeVersion, trip.routeVersion + 1);
});

test('a time may leave out its seconds, but not its zone', async (t) => {
  const driver = await addDriver(await startTestServer(t), 'Red van');
  const refuel = (at) => driver.call('POST', `/vehicles/${driver.vehicleId}/refuels`, { ...REFUEL, at });
  for (const at of ['2026-06-01T09:30Z', '2026-06-01T11:30+02:00'])
    assert.equal(bodyOf(await refuel(at)).at, '2026-06-01T09:30:00.000Z');
  assert.match((await refuel('2026-06-01T09:30')).body.error.message, /with its zone/);
});

test('changes to the name and the units, sent together, both hold', async (t) => {
  const driver = await addDriver(await startTestServer(t), 'Red van');
  await times(4, () => driver.call('GET', '/me'));
  for (const [round, units] of ['mi', 'km', 'mi', 'km', 'mi'].entries()) {
    const displayName = `Van ${round}`;
    await Promise.all([{ displayName }, { units }].map((change) => driver.call('PATCH', '/me', change)));
    const user = bodyOf(await driver.call('PATCH', '/me', {}));
    assert.deepEqual([user.displayName, user.units], [displayName, units]);
  }
});
