import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { needsProgram } from '../../../test-support/needs.js';
import { createPostgresDatabase, needsPostgres } from '../../../test-support/services.js';
import { openSqlite, sqliteFile } from '../../db/sqlite.js';
import { addDriver } from '../support/drivers.js';
import { runConvoy, scratchDir } from '../support/process.js';
import { buildScene, readAllTables } from '../support/scene.js';
import { startTestServer, TEST_PASSWORD } from '../support/server.js';

const EMPTY_PLACES = {
  async SQLite() {
    const dataDir = path.join(scratchDir(), 'data');
    return { options: { dataDir }, env: { DATA_DIR: dataDir }, drop() {} };
  },
  async PostgreSQL() {
    const { url, drop } = await createPostgresDatabase();
    return { options: { databaseUrl: url }, env: { DATABASE_URL: url }, drop };
  },
};

const rowsOf = async ({ app }) =>
  Object.entries(await readAllTables(app.db))
    .flatMap(([table, rows]) => rows.map((row) => `${table} ${JSON.stringify(row)}`))
    .sort();

async function assertRefused(args, place, message) {
  const { exitCode, stderr } = await runConvoy(args, place);
  assert.equal(exitCode, 1);
  assert.match(stderr, message);
}

for (const [kind, emptyPlace] of Object.entries(EMPTY_PLACES)) {
  const skip = kind === 'PostgreSQL' && (needsPostgres() || needsProgram('pg_dump'));

  test(
    `a backup of a running ${kind} server restores every row, and overwrites nothing`,
    { skip },
    async (t) => {
      const [from, to] = [await emptyPlace(), await emptyPlace()];
      const servers = [await startTestServer(null, from.options)];
      t.after(async () => {
        await Promise.all(servers.map((server) => server.close()));
        await Promise.all([from.drop(), to.drop()]);
      });
      const [original] = servers;
      const { user } = await original.signUp('Zoë 🚐');
      const { trip, people } = await buildScene(original);
      const file = path.join(scratchDir(), 'convoy.backup');

      assert.equal((await runConvoy(['backup', file], from)).stderr, '');
      assert.equal(statSync(file).mode & 0o077, 0);
      await assertRefused(['backup', file], from, /exists already/);
      await assertRefused(['restore', file], from, /has (a database already|tables)/);

      const cutShort = `${file}.cut`;
      writeFileSync(cutShort, readFileSync(file).subarray(0, statSync(file).size * 0.8));
      await assertRefused(['restore', cutShort], to, /^Cannot restore/);
      assert.equal((await runConvoy(['restore', file], to)).stderr, '');

      const restored = await startTestServer(null, to.options);
      servers.push(restored);
      assert.deepEqual(await rowsOf(restored), await rowsOf(original));
      assert.deepEqual(
        (await restored.call('GET', `/trips/${trip.id}`, people.leader)).body,
        await people.leader.read(trip),
      );
      const signedIn = await restored.call('POST', '/auth/sign-in', {
        body: { email: user.email, password: TEST_PASSWORD },
      });
      assert.deepEqual(signedIn.body.user, user);
    },
  );
}

test('a delete during a backup does not wait for it, which would stop the relay', async (t) => {
  const { options } = await EMPTY_PLACES.SQLite();
  const server = await startTestServer(t, options);
  const driver = await addDriver(server, 'Red van');
  const backup = openSqlite(sqliteFile(options.dataDir));
  t.after(() => backup.close());
  backup.exec('begin').prepare('select * from users').all();

  const { prepare } = Database.prototype;
  const waitsMs = new Set();
  t.mock.method(Database.prototype, 'prepare', function (text) {
    if (text.includes('wal_checkpoint')) waitsMs.add(this.pragma('busy_timeout', { simple: true }));
    return prepare.call(this, text);
  });

  assert.equal((await driver.call('DELETE', `/vehicles/${driver.vehicleId}`)).status, 204);
  assert.deepEqual([...waitsMs], [0]);
});

test('a missing database, or a file of the wrong kind, is named', async () => {
  const place = await EMPTY_PLACES.SQLite();
  const file = path.join(scratchDir(), 'convoy.backup');
  await assertRefused(['backup', file], place, /there is no database in/);
  assert.ok(!existsSync(file) && !existsSync(`${file}.partial`));

  writeFileSync(file, 'PGDMP');
  await assertRefused(['restore', file], place, /is a PostgreSQL backup, but this server uses SQLite/);
  writeFileSync(file, 'holiday notes');
  await assertRefused(['restore', file], place, /is not a Convoy backup/);
});
