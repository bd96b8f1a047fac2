import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDriver, bodyOf, startTrip } from '../support/drivers.js';
import { joinedPhone } from '../support/phone.js';
import { runConvoy, scratchDir } from '../support/process.js';
import { restartableServer } from '../support/restartable.js';
import { addRecords, readAllTables } from '../support/scene.js';

const placeOf = ({ app: { config } }) => ({
  env: { DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl },
});

test('the operator lists accounts, and removes one while its trip is under way', async (t) => {
  const server = await restartableServer(t);
  const [leader, heir] = [await addDriver(server, 'Red van'), await addDriver(server, 'Camper')];
  const { email } = bodyOf(await leader.call('GET', '/me'));
  await addRecords(leader);
  const heirsPhone = await joinedPhone(t, heir, await startTrip([leader, heir]));

  const { stdout } = await runConvoy(['users', 'list'], placeOf(server));
  assert.match(
    stdout,
    new RegExp(`^ADDRESS .*\\n${email} +no +\\d{4}-\\d\\d-\\d\\d +0\\.0 +Red van\\n.*Camper\\n$`),
  );

  const removal = await runConvoy(['users', 'remove', email.toUpperCase()], placeOf(server));
  assert.deepEqual([removal.exitCode, removal.stderr], [0, '']);
  assert.equal((await heirsPhone.hears('leader')).userId, heir.id);
  assert.equal((await leader.call('GET', '/me')).body.error.reason, 'account_deleted');
  assert.ok(!JSON.stringify(await readAllTables(server.app.db)).includes(leader.id));

  assert.match((await runConvoy(['users', 'remove', email], placeOf(server))).stderr, /No account has/);
});

test('an account is removed whole while no server runs', async (t) => {
  const server = await restartableServer(t);
  const { user } = await server.signUp();
  // A server that does not look stands for one that is stopped, and leaves its database open to this test.
  server.app.accountRemoval.eraseClosed = async () => {};
  assert.equal((await runConvoy(['users', 'remove', user.email], placeOf(server))).exitCode, 0);
  assert.ok(!JSON.stringify(await readAllTables(server.app.db)).includes(user.id));
});

test('a wrong call, or a folder with no database, is named', async () => {
  assert.match((await runConvoy(['users', 'remove'])).stderr, /users remove EMAIL/);
  assert.match((await runConvoy(['users', 'list', '--data', scratchDir()])).stderr, /no database in/);
});
