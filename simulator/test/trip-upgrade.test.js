// The fixture was written by the first release (commit 233cf50): its server, and two phones that were killed
// offline. One was live, with a pause, a resume and an arrival unsent; the other paused, after an arrival.
import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sqliteFile } from '../../backend/db/sqlite.js';
import { assertAllOff, driveOf, rowOf, setOff, startFleet, stateOf } from './support/fleet.js';
import { diskFor } from './support/released-disk.js';
import { until } from './support/until.js';

const released = JSON.parse(
  gunzipSync(readFileSync(new URL('support/released-trip.json.gz', import.meta.url))),
);

async function upgrade(t) {
  const fleet = await startFleet(t, { onDisk: true });
  const cars = [await fleet.addCar('Red van'), await fleet.addCar('Camper')];
  for (const car of cars) await car.goOffline();
  await fleet.restartServer(() => {
    const file = sqliteFile(fleet.dataDir);
    for (const suffix of ['-wal', '-shm']) rmSync(file + suffix, { force: true });
    writeFileSync(file, Buffer.from(released.serverDatabase, 'base64'));
  });
  fleet.clock.jump(released.savedAt + 5000 - fleet.clock.now());
  for (const [index, phone] of [released.live, released.paused].entries()) {
    cars[index].userId = phone.userId;
    await cars[index].relaunch({ disk: diskFor(phone, cars[index].signal.url) });
  }
  return { fleet, live: cars[0], paused: cars[1] };
}

test('phones that were live and paused under the first release come back in the same trip and drive', async (t) => {
  const { fleet, live, paused } = await upgrade(t);
  assert.deepEqual(
    [stateOf(live).phase, live.trip().id, driveOf(live).id],
    ['live', released.tripId, released.live.openDriveId],
  );
  assert.deepEqual([stateOf(paused).phase, paused.trip().id], ['paused', released.tripId]);
  assertAllOff(paused);

  for (const car of [live, paused]) await car.goOnline();
  await until(() => stateOf(live).connection === 'online' && live.trip().members[1].paused);

  const { members, arrivals, startedAt } = await fleet.tripOnServer(live, released.tripId);
  assert.deepEqual(
    members.map((member) => member.paused),
    [false, true],
  );
  assert.deepEqual(
    arrivals.map(({ arrivedAt }) => (Date.parse(arrivedAt) - Date.parse(startedAt)) / 1000),
    [41, 59],
  );
  assert.equal(driveOf(live).id, released.live.openDriveId);

  await paused.convoy.live.start(paused.trip());
  setOff([live, paused], [1500, 1500]);
  await fleet.run(4);
  assert.equal(rowOf(live, paused).status, 'onRoute');
});

test('a phone of the first release does not take the seat back from a spare', async (t) => {
  const { fleet, live } = await upgrade(t);
  const token = live.convoy.api.token();
  await fleet.server.call('POST', `/trips/${released.tripId}/start`, { token, body: { takeSeat: true } });

  await live.goOnline();

  await until(() => stateOf(live).connection === 'replaced' && !live.device.location.isRunning());
  assert.equal((await fleet.tripOnServer(live, released.tripId)).members[0].paused, false);
});
