import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { until } from '../../../simulator/test/support/until.js';
import { createPostgresDatabase, needsPostgres, startPostgres } from '../../../test-support/services.js';
import { readConfig } from '../../config.js';
import { openDatabase } from '../../db/database.js';
import { openSqlite, sqliteFile } from '../../db/sqlite.js';
import { times } from '../support/accounts.js';
import { addDriver, addDrivers, bodyOf, HOME, LAKE, startTrip } from '../support/drivers.js';
import { joinedPhone } from '../support/phone.js';
import { scratchDir, spawnServer } from '../support/process.js';
import { drivePoints, REFUEL } from '../support/scene.js';
import { onPostgres, startTestServer, TEST_PASSWORD } from '../support/server.js';

const SERVE = path.resolve(import.meta.dirname, '../support/serve-straight.js');
const POINTS = drivePoints(300);

/** Each makes one write and, once it is acknowledged, gives the check that it is still there. */
const WRITES = [
  async (driver) => {
    const body = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD };
    const { token, user } = bodyOf(await driver.server.call('POST', '/auth/sign-up', { body }));
    return async () => assert.deepEqual(bodyOf(await driver.server.call('GET', '/me', { token })), user);
  },
  async (driver) => {
    const { id } = bodyOf(
      await driver.call('POST', '/drives', { vehicleId: driver.vehicleId, points: POINTS }),
    );
    return async () =>
      assert.equal(bodyOf(await driver.call('GET', `/drives/${id}/pieces/0`)).points.length, 300);
  },
  async (driver) => {
    const refuels = `/vehicles/${driver.vehicleId}/refuels`;
    const { id } = bodyOf(await driver.call('POST', refuels, REFUEL));
    return async () =>
      assert.ok(bodyOf(await driver.call('GET', refuels)).refuels.some((refuel) => refuel.id === id));
  },
  async (driver) => {
    const draft = await driver.plan();
    const { stops } = bodyOf(await driver.saveStops(draft, [LAKE], HOME));
    bodyOf(await driver.on(draft, 'end'));
    return async () => {
      const trip = await driver.read(draft);
      assert.deepEqual([trip.status, trip.stops], ['ended', stops]);
    };
  },
];

/** Runs every kind of write in a loop of its own, until it fails. Gives the errors that stopped them. */
const writeUntilFailure = (driver, onAcknowledged) =>
  times(WRITES.length, async (kind) => {
    try {
      for (;;) onAcknowledged(await WRITES[kind](driver));
    } catch (error) {
      return error;
    }
  });

function acknowledgements() {
  const checks = [];
  const events = new EventEmitter();
  return {
    checks,
    add: (check) => events.emit('write', checks.push(check)),
    async more(count) {
      for (const target = checks.length + count; checks.length < target;) await once(events, 'write');
    },
  };
}

test('twenty kill -9s during writes lose nothing that was acknowledged', async (t) => {
  const database = onPostgres ? await createPostgresDatabase() : null;
  const dataDir = scratchDir();
  const options = JSON.stringify({ dataDir, databaseUrl: database?.url });
  const start = () => spawnServer(t, [process.execPath, SERVE, options]);
  const acknowledged = acknowledgements();
  const driver = await addDriver(await start(), 'Red van');

  for (const writesBeforeKill of fc.sample(fc.integer({ min: 4, max: 25 }), { seed: 9, numRuns: 20 })) {
    const writing = writeUntilFailure(driver, acknowledged.add);
    await Promise.race([acknowledged.more(writesBeforeKill), writing]);
    await driver.server.stop('SIGKILL');
    for (const error of await writing)
      assert.ok(error instanceof TypeError, `not a lost connection: ${error}`);
    driver.server = await start();
  }

  for (const check of acknowledged.checks) await check();
  t.diagnostic(`${acknowledged.checks.length} acknowledged writes`);
  const { drives } = bodyOf(await driver.call('GET', '/drives?limit=200'));
  for (const { id } of drives) bodyOf(await driver.call('GET', `/drives/${id}/pieces/0`));
  await driver.server.stop('SIGKILL');

  if (database) return database.drop();
  const file = openSqlite(sqliteFile(dataDir));
  assert.deepEqual(
    [file.pragma('integrity_check', { simple: true }), file.pragma('foreign_key_check')],
    ['ok', []],
  );
  file.close();
});

test('the server rides out a crash of PostgreSQL during writes', { skip: needsPostgres() }, async (t) => {
  const postgres = await startPostgres();
  const server = await startTestServer(t, { databaseUrl: postgres.url, logLevel: 'silent' });
  t.after(postgres.stop);
  const [writer, ...drivers] = await addDrivers(server, 3);
  const trip = await startTrip(drivers);
  const [speaker, listener] = await Promise.all(drivers.map((driver) => joinedPhone(t, driver, trip)));
  const acknowledged = acknowledgements();
  const writing = writeUntilFailure(writer, acknowledged.add);
  await acknowledged.more(20);

  await postgres.restart(async () => {
    for (const error of await writing) assert.match(error.message, /^503 .*unavailable/);
    assert.equal((await server.call('GET', '/health')).status, 503);
    assert.equal((await writer.call('GET', '/me')).status, 503, 'an outage is no reason to sign anyone out');
    speaker.report();
    await listener.hears('position');
  });

  await until(async () => (await server.call('GET', '/health')).status === 200);
  for (const check of acknowledged.checks) await check();
  bodyOf(await drivers[0].on(trip, 'end'));
  await listener.hears('ended');
});

test('nodes that start together on an empty database all come up', { skip: needsPostgres() }, async (t) => {
  const { url, drop } = await createPostgresDatabase();
  t.after(drop);
  const nodes = await times(6, () => openDatabase(readConfig({ databaseUrl: url }), console));
  for (const db of nodes) assert.deepEqual(await db.selectFrom('users').selectAll().execute(), []);
  await Promise.all(nodes.map((db) => db.destroy()));
});

test('a migration that fails halfway leaves SQLite as it was', async () => {
  const config = readConfig({ dataDir: scratchDir() });
  const file = openSqlite(sqliteFile(config.dataDir));
  file.exec('create table one_time_codes (in_the_way)');
  await assert.rejects(openDatabase(config, console), /Cannot open the database in .*already exists/);

  file.exec('drop table one_time_codes').close();
  const db = await openDatabase(config, console);
  assert.deepEqual(await db.selectFrom('users').selectAll().execute(), []);
  await db.destroy();
});
