import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { folderWithReleased, readReleased } from '../../../test-support/released/released.js';
import { bodyOf } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';

test('a log from the first release stays in litres when its car is changed to electric, and counts again after', async (t) => {
  const { savedAt, token, vehicleId } = readReleased('sqlite.json');
  const dataDir = folderWithReleased(t, 'convoy.sqlite');
  const server = await startTestServer(null, { dataDir, clock: createManualClock(savedAt) });
  const call = async (method, path, body) =>
    bodyOf(await server.call(method, `/vehicles/${vehicleId}${path}`, { token, body }));
  try {
    const before = await call('GET', '');
    assert.ok(before.sampleCount > 0);
    const electric = await call('PATCH', '', { fuelType: 'electric' });
    assert.deepEqual(
      [electric.sampleCount, electric.consumption, electric.currentLevel],
      [0, 18, before.capacity],
    );
    for (const { fuelType, sample } of (await call('GET', '/refuels')).refuels)
      assert.deepEqual([fuelType, sample], [before.fuelType, null]);
    const { fuelType, seedConsumption } = before;
    assert.deepEqual(await call('PATCH', '', { fuelType, seedConsumption }), before);
  } finally {
    await server.close();
  }
});
