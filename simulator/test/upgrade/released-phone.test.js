import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createConvoy } from '@convoy/client/convoy';
import { startTestServer } from '../../../backend/test/support/server.js';
import { assertKept, folderWithReleased, readReleased } from '../../../test-support/released/released.js';
import { createManualClock } from '../../src/device/manual-clock.js';
import { createNodeDevice } from '../../src/device/node-device.js';
import { diskFor } from '../support/released-disk.js';
import { until } from '../support/until.js';

test('a phone of the first release opens whole with no signal, then backs up and shares again', async (t) => {
  const [phone, { savedAt, token, tripId, vehicleId }] = ['phone.json', 'sqlite.json'].map(readReleased);
  const { shown } = phone;
  const clock = createManualClock(savedAt + 5000);
  const server = await startTestServer(null, { dataDir: folderWithReleased(t, 'convoy.sqlite'), clock });
  const disk = diskFor(phone, server.url);
  const device = createNodeDevice({ serverUrl: server.url, clock, disk, online: false });
  const convoy = createConvoy({ device });
  try {
    await convoy.ready;
    assertKept(await convoy.drives.page({}), shown.drives);
    for (const [id, trace] of Object.entries(shown.traces)) assertKept(await convoy.drives.trace(id), trace);
    assertKept(convoy.garage.store.getState().vehicles, shown.vehicles);
    assertKept(await convoy.garage.refuels(vehicleId), shown.refuels);
    assertKept(convoy.trips.store.getState().list, shown.trips);
    assertKept(convoy.recorder.store.getState().drive, shown.openDrive);
    const { phase, trip, line } = convoy.live.store.getState();
    assert.deepEqual([phase, trip.id, Math.round(line.lengthM)], ['live', tripId, 30_000]);

    await device.network.setOnline(true);
    const onServer = async (path) => (await server.call('GET', path, { token })).body;
    await until(async () => {
      await clock.advance(100);
      const isSharing = convoy.talk.store.getState().status === 'idle';
      return isSharing && (await onServer('/drives')).drives.length === shown.drives.length;
    }, 'the phone to share and back up');
    assert.equal((await onServer(`/vehicles/${vehicleId}/refuels`)).refuels.length, shown.refuels.length);
    assert.deepEqual(convoy.crashes.store.getState().entries, []);
  } finally {
    await convoy.dispose();
    device.kill();
    await server.close();
  }
});
