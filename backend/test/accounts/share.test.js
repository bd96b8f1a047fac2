import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_LEGS } from '@convoy/core/schemas/drive';
import { RECORD_TABLES, storedBytes } from '../../models/revisions.js';
import { MAX_SESSIONS } from '../../services/sessions.js';
import { DAY_MS, startAccountServer, times } from '../support/accounts.js';
import { addDriver, bodyOf, outcomeOf } from '../support/drivers.js';
import { fillDisk } from '../support/full-disk.js';
import { scratchDir, spawnServer } from '../support/process.js';
import { addRecords, drivePoints, REFUEL } from '../support/scene.js';

const SERVE = path.resolve(import.meta.dirname, '../support/serve-straight.js');
const LEGS = Array.from({ length: MAX_LEGS }, (_, index) => [
  1.7e12 + index * 1e4,
  1.7e12 + index * 1e4 + 9000,
  150,
]);

const addDistance = (driver, id = randomUUID(), legs = LEGS) =>
  driver.call('PUT', `/vehicles/${driver.vehicleId}/distances/${id}`, { legs });

async function recount(db, ownerId) {
  let bytes = 0;
  for (const table of RECORD_TABLES) {
    for (const row of await db.selectFrom(table).selectAll().where('ownerId', '=', ownerId).execute())
      bytes += 300 + (row.packed ?? row.details ?? '').length;
  }
  return bytes;
}

test("an account's bytes are counted through every kind of change", async (t) => {
  const server = await startAccountServer(t);
  const [driver, other] = [await addDriver(server, 'Red van'), await addDriver(server, 'Camper')];
  const { refuelId, driveId, vehicleId } = await addRecords(driver);
  await addRecords(other);
  for (const change of [
    () => addDistance(driver, driveId),
    () => addDistance(driver, driveId, LEGS.slice(0, 3)),
    () => driver.call('DELETE', `/vehicles/${vehicleId}/refuels/${refuelId}`),
    () => driver.call('DELETE', `/drives/${driveId}`),
    () => driver.call('DELETE', `/vehicles/${vehicleId}`),
  ]) {
    bodyOf(await change());
    for (const { id } of [driver, other])
      assert.equal(await storedBytes(server.app.db, id), await recount(server.app.db, id));
  }
});

test('past its quota an account is told so, keeps what it has, and can make room', async (t) => {
  const server = await startAccountServer(t, { accountQuotaMb: 1 });
  const [driver, other] = [await addDriver(server, 'Red van'), await addDriver(server, 'Camper')];
  const upload = (who) => who.call('POST', '/drives', { points: drivePoints(7000) });
  const { id } = bodyOf(await upload(driver));

  const answers = await times(20, () => addDistance(driver));
  const accepted = answers.filter(({ status }) => status === 204).length;
  assert.ok(accepted > 10 && accepted < 16, `${accepted} entries of 68 kB, sent together`);
  const refused = await upload(driver);
  assert.equal(outcomeOf(refused), '409 quota_reached');
  assert.match(refused.body.error.message, /1 MB/);

  bodyOf(await upload(other));
  bodyOf(await driver.call('PATCH', `/drives/${id}`, { title: 'Still mine' }));
  bodyOf(await driver.call('POST', '/vehicles', { name: 'For a trip', fuelType: 'petrol', capacity: 50 }));
  bodyOf(await driver.call('DELETE', `/vehicles/${driver.vehicleId}`));
  bodyOf(await upload(driver));
});

test('changes come in pages of bounded bytes, each once', async (t) => {
  const server = await startAccountServer(t);
  const driver = await addDriver(server, 'Red van');
  const ids = Array.from({ length: 20 }, () => randomUUID());
  for (const id of ids) bodyOf(await addDistance(driver, id));

  const fed = [];
  for (let page = { revision: 0, more: true }; page.more;) {
    page = bodyOf(await driver.call('GET', `/changes?since=${page.revision}`));
    assert.ok(JSON.stringify(page).length < 150_000);
    assert.equal(page.restoredTo, undefined);
    fed.push(...page.fuelEntries.map(({ id }) => id));
  }
  assert.deepEqual(fed, ids);
});

test('signing in over and over ends the session that was used least', async (t) => {
  const server = await startAccountServer(t);
  const { db, sessions } = server.app;
  const { token, user } = await server.signUp();
  server.clock.skip(1000);
  const tokens = [];
  while (tokens.length < MAX_SESSIONS) tokens.push(await sessions.open(db, user.id));
  assert.deepEqual([await server.isLive(token), await server.isLive(tokens[0])], [false, true]);
});

test('on a full disk reads work, a write says why it failed, and /health says so', async (t) => {
  const server = await startAccountServer(t, { logLevel: 'silent' });
  const driver = await addDriver(server, 'Red van');
  const refuel = () => driver.call('POST', `/vehicles/${driver.vehicleId}/refuels`, REFUEL);
  const trip = await driver.plan();
  const makeRoom = await fillDisk(server.app.db);
  server.clock.skip(2 * DAY_MS);

  for (const read of ['/me', '/vehicles', '/changes', '/drives', `/trips/${trip.id}`, '/me/export'])
    bodyOf(await driver.call('GET', read));
  const refused = await refuel();
  assert.equal(outcomeOf(refused), '503 unavailable');
  assert.match(refused.body.error.message, /disk is full/);
  assert.equal(outcomeOf(await server.call('GET', '/health')), '503 disk_full');

  await makeRoom();
  assert.equal((await server.call('GET', '/health')).status, 200);
  bodyOf(await refuel());
});

test('the same holds when the system refuses to let the files grow', async (t) => {
  const options = JSON.stringify({ dataDir: scratchDir(), logLevel: 'silent' });
  const limited = ['bash', '-c', 'ulimit -f 1500; exec "$@"', 'bash', process.execPath, SERVE, options];
  const driver = await addDriver(await spawnServer(t, limited), 'Red van');
  let answer;
  for (let count = 0; count < 100 && answer?.status !== 503; count += 1)
    answer = await addDistance(driver, randomUUID(), count < 5 ? LEGS : LEGS.slice(0, 1));

  assert.match(answer.body.error.message, /disk is full/);
  bodyOf(await driver.call('GET', '/changes'));
  assert.equal(outcomeOf(await driver.call('GET', '/health')), '503 disk_full');
});
