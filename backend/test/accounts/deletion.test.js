import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setImmediate as otherWork } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { until } from '../../../simulator/test/support/until.js';
import { eraseDeleted } from '../../db/erase.js';
import { deleteDrive } from '../../models/drives.js';
import { countOwned, revise } from '../../models/revisions.js';
import { deleteUser } from '../../models/users.js';
import { digest } from '../../services/secrets.js';
import { DAY_MS, startAccountServer } from '../support/accounts.js';
import { addDriver, addDrivers, bodyOf, HOME, startTrip } from '../support/drivers.js';
import { joinedPhone } from '../support/phone.js';
import { scratchDir } from '../support/process.js';
import { addRecords, readAllTables } from '../support/scene.js';
import { onPostgres, startTestServer } from '../support/server.js';

const filesIn = (dir) => Buffer.concat(readdirSync(dir).map((file) => readFileSync(path.join(dir, file))));

const foundIn = (haystack, traces) => traces.filter((trace) => haystack.includes(trace));

async function isAnyoneWaitingForLock(db) {
  const { rows } = await sql`
    select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
    db,
  );
  return rows.length > 0;
}

/** A leader with every kind of record, in a trip with two others. `traces` are texts that only that account has. */
async function leaderWithEverything(server) {
  const leader = await addDriver(server, 'Former name');
  const others = await addDrivers(server, 2);
  const { email } = bodyOf(await leader.call('PATCH', '/me', { displayName: 'Teal estate' }));
  bodyOf(await leader.call('PATCH', `/vehicles/${leader.vehicleId}`, { name: 'Old wagon' }));
  const draft = await leader.plan([{ label: 'Private cabin', ...HOME }]);
  const trip = await startTrip([leader, ...others]);
  bodyOf(await leader.on(trip, 'arrivals', { stopId: trip.stops[0].id }));
  const records = await addRecords(leader, { title: 'Early commute', tripId: trip.id });
  await server.call('POST', '/auth/code', { body: { email } });

  const { drive_pieces: pieces, users } = await readAllTables(server.app.db);
  const names = ['Teal estate', 'Old wagon', 'Private cabin', 'Early commute'];
  const { passwordHash } = users.find(({ id }) => id === leader.id);
  const traces = [leader.id, email, passwordHash, draft.id, ...names, ...Object.values(records)];
  return { leader, others, trip, traces, points: pieces[0].packed };
}

test('deleting an account leaves nothing of it in any table, and its trip goes on under a new leader', async (t) => {
  const server = await startTestServer(t);
  const { leader, others, trip, traces } = await leaderWithEverything(server);
  const [heir, third] = others;
  const { driveId } = await addRecords(heir, { tripId: trip.id });
  const heirsRecords = await heir.call('GET', '/changes');
  const [heirsPhone, thirdPhone] = await Promise.all(others.map((driver) => joinedPhone(t, driver, trip)));
  const everything = async () => JSON.stringify(await readAllTables(server.app.db));
  assert.deepEqual(foundIn(await everything(), traces), traces);

  assert.equal((await leader.call('DELETE', '/me')).status, 204);

  assert.deepEqual(foundIn(await everything(), traces), []);
  assert.equal((await leader.call('GET', '/me')).status, 401);
  assert.equal((await thirdPhone.hears('leader')).userId, heir.id);
  const after = await third.read(trip);
  assert.deepEqual([after.status, after.leaderId, after.members.length], ['active', heir.id, 2]);
  thirdPhone.report();
  await heirsPhone.hears('position');

  assert.deepEqual(await heir.call('GET', '/changes'), heirsRecords);
  assert.equal(bodyOf(await heir.call('GET', `/drives/${driveId}/pieces/0`)).points.length, 12);
  bodyOf(await heir.on(trip, 'end'));
});

test('a trip made on another phone during the deletion is handed on too', async (t) => {
  const server = await startTestServer(t);
  const [leader, heir] = await addDrivers(server, 2);
  const { db } = server.app;
  const { releaseUser } = server.app.trips;
  let trip;
  server.app.trips.releaseUser = async (userId) => {
    await releaseUser(userId);
    // The account is closed by now, so this stands for calls that were let in just before.
    await db.updateTable('users').set({ deletedAt: null }).execute();
    trip ??= await startTrip([leader, heir]);
  };

  assert.equal((await leader.call('DELETE', '/me')).status, 204);

  const after = await heir.read(trip);
  assert.deepEqual([after.leaderId, after.members.length], [heir.id, 1]);
});

test('a deletion and a write that is under way do not deadlock', async (t) => {
  const server = await startTestServer(t);
  const { db } = server.app;
  const driver = await addDriver(server, 'Red van');
  let deletion;
  await revise(db, driver.id, async (trx, revision) => {
    deletion = driver.call('DELETE', '/me');
    if (onPostgres) await until(() => isAnyoneWaitingForLock(db));
    await deleteDrive(trx, driver.id, randomUUID(), revision);
  });
  assert.equal((await deletion).status, 204);
});

test('other work goes on while a long history is deleted', async (t) => {
  const server = await startTestServer(t);
  const { db } = server.app;
  const driver = await addDriver(server, 'Red van');
  await addRecords(driver);
  const [drive] = await db.selectFrom('drives').selectAll().execute();
  const copies = Array.from({ length: 1499 }, () => ({ ...drive, id: randomUUID() }));
  await db.insertInto('drives').values(copies).execute();

  let answer;
  driver.call('DELETE', '/me').then((result) => (answer = result));
  const countsSeen = new Set();
  for (; !answer; await otherWork()) countsSeen.add(await countOwned(db, 'drives', driver.id));

  assert.equal(answer.status, 204);
  assert.ok(countsSeen.size > 5, `other work saw only these counts of drives: ${[...countsSeen]}`);
});

test("deleting an account leaves nothing of it in SQLite's files", async (t) => {
  const dataDir = scratchDir();
  const server = await startTestServer(t, { dataDir });
  const { leader, traces, points } = await leaderWithEverything(server);
  traces.push(points, 'Former name');
  assert.deepEqual(foundIn(filesIn(dataDir), traces), traces);

  await leader.call('DELETE', '/me');

  assert.deepEqual(foundIn(filesIn(dataDir), traces), []);
});

/** Accounts whose rows are mixed over many pages, so that SQLite moves rows about as it deletes others. */
async function addCrowd(db) {
  const ids = Array.from({ length: 400 }, (_, index) => digest(`user ${index}`));
  await db
    .insertInto('users')
    .values(ids.map((id) => ({ id, email: `${id}@example.test`, createdAt: 0 })))
    .execute();
  const shapes = fc.tuple(fc.nat(ids.length - 1), fc.nat(300));
  for (let batch = 0; batch < 24; batch += 1) {
    const rows = fc
      .sample(shapes, { seed: batch, numRuns: 500, unbiased: true })
      .map(([owner, length], index) => ({
        id: digest(`vehicle ${batch} ${index}`),
        ownerId: ids[owner],
        name: 'x'.repeat(length),
        fuelType: 'petrol',
        capacity: 50,
        revision: 1,
        createdAt: 0,
      }));
    await db.insertInto('vehicles').values(rows).execute();
  }
  return ids;
}

test('nor do copies stay in the free space of pages, in a crowded database', async (t) => {
  const dataDir = scratchDir();
  const server = await startTestServer(t, { dataDir });
  const gone = (await addCrowd(server.app.db)).slice(0, 300);
  await server.app.db.transaction().execute(async (trx) => {
    for (const id of gone) await deleteUser(trx, id);
  });
  await eraseDeleted(server.app);
  assert.notDeepEqual(foundIn(filesIn(dataDir), gone), [], 'secure_delete alone leaves copies');

  await server.call('DELETE', '/me', await server.signUp());

  assert.deepEqual(foundIn(filesIn(dataDir), gone), []);

  await server.app.db.updateTable('vehicles').set({ capacity: 51 }).execute();
  await eraseDeleted(server.app);
  assert.deepEqual(foundIn(filesIn(dataDir), gone), [], 'nor does SQLite write them back from its cache');
  const { rows } = await sql`pragma integrity_check`.execute(server.app.db);
  assert.deepEqual(rows, [{ integrityCheck: 'ok' }]);
});

test('a clearing of the file that a kill prevented happens at the next start', async (t) => {
  const dataDir = scratchDir();
  const first = await startTestServer(t, { dataDir });
  const { user } = await first.signUp();
  await sql`pragma secure_delete = off`.execute(first.app.db);
  await deleteUser(first.app.db, user.id);
  await first.close();
  assert.ok(filesIn(dataDir).includes(user.email));

  await startTestServer(t, { dataDir });
  assert.ok(!filesIn(dataDir).includes(user.email));
});

test('clearing free space changes no row, whatever is written in between', async (t) => {
  const { app } = await startTestServer(t, { dataDir: scratchDir() });
  await sql`create table notes (id integer primary key, text text unique)`.execute(app.db);
  const expected = new Map();
  const change = fc.tuple(fc.nat(400), fc.option(fc.oneof(fc.nat(200), fc.nat(9000)), { freq: 3 }));
  for (const changes of fc.sample(fc.array(change, { minLength: 300, maxLength: 300 }), {
    seed: 5,
    numRuns: 12,
    unbiased: true,
  })) {
    const scrubbing = app.scrubber.scrub();
    await app.db.transaction().execute(async (trx) => {
      for (const [id, length] of changes) {
        await trx.deleteFrom('notes').where('id', '=', id).execute();
        expected.delete(id);
        if (length === null) continue;
        expected.set(id, `${id} ${'x'.repeat(length)}`);
        await trx
          .insertInto('notes')
          .values({ id, text: expected.get(id) })
          .execute();
      }
    });
    await scrubbing;
    const rows = await app.db.selectFrom('notes').selectAll().execute();
    assert.deepEqual(new Map(rows.map(({ id, text }) => [id, text])), expected);
    assert.deepEqual((await sql`pragma integrity_check`.execute(app.db)).rows, [{ integrityCheck: 'ok' }]);
  }
});

test("a deleted account's other phones are told why, from a record that names nobody", async (t) => {
  const server = await startAccountServer(t);
  const [{ token, user }, stays] = [await server.signUp(), await server.signUp()];
  const other = (await server.signIn(user.email)).body.token;
  await server.call('POST', '/auth/sign-out', stays);
  const refusalOf = async (token) => (await server.call('GET', '/me', { token })).body.error;
  const statusOf = async (userId) => (await server.post('/auth/status', { userId })).body.status;

  await server.call('DELETE', '/me', { token });

  const { code, reason } = await refusalOf(other);
  assert.deepEqual([code, reason], ['unauthorized', 'account_deleted']);
  assert.equal((await refusalOf(stays.token)).reason, undefined);
  assert.deepEqual(await Promise.all([user.id, stays.user.id, randomUUID()].map(statusOf)), [
    'deleted',
    'exists',
    'unknown',
  ]);
  const stored = JSON.stringify(await readAllTables(server.app.db));
  assert.deepEqual(foundIn(stored, [user.id, user.email, digest(user.email), token, other]), []);
});

test('a deletion that fails halfway leaves no half account, and is finished later', async (t) => {
  const server = await startAccountServer(t, { logLevel: 'silent' });
  const { leader, traces } = await leaderWithEverything(server);
  const { releaseUser } = server.app.trips;
  server.app.trips.releaseUser = () => Promise.reject(new Error('The database went away.'));

  assert.equal((await leader.call('DELETE', '/me')).status, 204);
  assert.equal((await leader.call('GET', '/me')).body.error.reason, 'account_deleted');

  server.app.trips.releaseUser = releaseUser;
  await server.app.accountRemoval.eraseClosed();
  assert.deepEqual(foundIn(JSON.stringify(await readAllTables(server.app.db)), traces), []);
});

test('the address of a deleted account starts afresh', async (t) => {
  const server = await startAccountServer(t);
  const driver = await addDriver(server, 'Red van');
  const { email } = bodyOf(await driver.call('GET', '/me'));
  await server.requestCode(email);
  await driver.call('DELETE', '/me');

  assert.equal((await server.verifyCode(email, server.lastCode(email))).status, 401);
  const { token, user } = (await server.signInByCode(email)).body;
  assert.notEqual(user.id, driver.id);
  assert.deepEqual((await server.call('GET', '/vehicles', { token })).body, { vehicles: [] });
});

test('expired codes and sessions are forgotten', async (t) => {
  const dataDir = scratchDir();
  const first = await startAccountServer(t, { dataDir });
  await first.signUp();
  await first.requestCode('passer-by@example.test');
  await first.close();
  first.clock.skip(91 * DAY_MS);

  const { app } = await startTestServer(t, { dataDir, clock: first.clock });
  assert.deepEqual(await app.db.selectFrom('sessions').selectAll().execute(), []);
  assert.ok(!filesIn(dataDir).includes('passer-by'));
});
