import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readFuelLog } from '@convoy/core/fuel/log';
import { MAX_FUEL_LOG_ENTRIES } from '@convoy/core/schemas/vehicle';
import { T0 } from '../../../core/test/support/fixes.js';
import { addDriver, bodyOf } from '../support/drivers.js';
import { fillLog } from '../support/fuel-logs.js';
import { startTestServer } from '../support/server.js';

const DAY_MS = 86_400_000;

test('a log that is read in pages and on a worker thread gives what the rules give', async (t) => {
  const server = await startTestServer(t, { rateLimits: false });
  const van = await addDriver(server, 'Red van');
  const path = `/vehicles/${van.vehicleId}`;
  const entries = Array.from({ length: 1100 }, (_, day) => T0 + day * DAY_MS).flatMap((at, day) => [
    {
      kind: 'refuel',
      id: randomUUID(),
      at,
      amount: 30 + (day % 7),
      full: true,
      odometerKm: null,
      price: null,
      missedPrevious: false,
    },
    { kind: 'distance', id: randomUUID(), legs: [[at + 1, at + 9000, 400_000]] },
  ]);
  await fillLog(server.app.db, van.id, van.vehicleId, entries);

  const vehicle = bodyOf(await van.call('GET', path));
  const expected = readFuelLog(vehicle, entries);
  assert.deepEqual(
    [vehicle.currentLevel, vehicle.consumption],
    [expected.currentLevel, expected.consumption],
  );
  const { refuels } = bodyOf(await van.call('GET', `${path}/refuels`));
  assert.deepEqual(
    refuels.map(({ id, sample }) => [id, sample]).reverse(),
    expected.refuels.map(({ id, sample }) => [id, sample]),
  );
  const added = bodyOf(
    await van.call('POST', `${path}/refuels`, { at: T0 + 1100 * DAY_MS, amount: 28, full: true }),
  );
  assert.equal(added.sample.value, 7);
});

test('a log takes no more than its limit of entries, however small they are', async (t) => {
  const server = await startTestServer(t, { rateLimits: false });
  const van = await addDriver(server, 'Red van');
  const entries = Array.from({ length: MAX_FUEL_LOG_ENTRIES - 1 }, () => ({
    kind: 'distance',
    id: randomUUID(),
    legs: [],
  }));
  await fillLog(server.app.db, van.id, van.vehicleId, entries);
  const add = () => van.call('PUT', `/vehicles/${van.vehicleId}/distances/${randomUUID()}`, { legs: [] });
  assert.deepEqual([(await add()).status, (await add()).body.error.code], [204, 'limit_reached']);
});
