import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../support/until.js';
import { countRows, databaseOf, startPhones, syncAll } from './phones.js';

const summary = async (phone) =>
  (await phone.history()).map(({ title, syncState }) => `${title} ${syncState}`);
const titlesOnServer = async (phone) => (await phone.onServer('/drives')).drives.map(({ title }) => title);
const syncState = (phone) => phone.convoy.sync.store.getState();
const unsynced = (phone) => phone.convoy.drives.store.getState().unsyncedCount;

test('check 10: a drive recorded offline syncs, and is there after reinstalling', async (t) => {
  const { phone, addPhone } = await startPhones(t);
  await phone.setOnline(false);
  await phone.start();
  await phone.drive(5);
  const { drive } = await phone.convoy.solo.stop();
  await phone.convoy.drives.save(drive.id);
  await phone.convoy.sync.now();
  assert.deepEqual([await summary(phone), await titlesOnServer(phone)], [['Solo drive local'], []]);

  await phone.setOnline(true);
  await until(() => unsynced(phone) === 0);
  const reinstalled = await addPhone({ sameAs: phone });
  assert.deepEqual(await reinstalled.history(), [{ ...drive, unreviewed: false, syncState: 'synced' }]);
  assert.deepEqual([drive.distanceKm, reinstalled.vehicle().currentLevel], [5, 49.6]);

  const trace = await phone.convoy.drives.trace(drive.id);
  assert.deepEqual([await reinstalled.convoy.drives.trace(drive.id), trace.length], [trace, 301]);
  await reinstalled.setOnline(false);
  assert.deepEqual(await reinstalled.convoy.drives.trace(drive.id), trace);
  assert.deepEqual(phone.device.seen.sockets, []);
});

test('a 12-hour drive of 43,200 points syncs through a 1 MiB cap, resumes, and holds up no other', async (t) => {
  const { phone, proxy } = await startPhones(t);
  await phone.setOnline(false);
  await phone.start({ title: 'Long' });
  await phone.drive(43_199 / 60, { batch: 600 });
  const { drive } = await phone.convoy.recorder.finish({ save: true });
  await phone.record(1, { title: 'Short' });

  proxy.fault = ({ call }) => call.endsWith('/pieces/20') && 'fail';
  await phone.setOnline(true);
  await phone.convoy.sync.now();
  assert.deepEqual(await summary(phone), ['Short synced', 'Long local']);

  proxy.fault = () => null;
  await phone.convoy.sync.now();
  assert.deepEqual(await summary(phone), ['Short synced', 'Long synced']);
  assert.equal(proxy.requests.filter(({ call }) => call === `PUT /drives/${drive.id}/pieces/0`).length, 1);
  const times = [];
  for (let number = 0; number < drive.pieceCount; number += 1) {
    times.push(
      ...(await phone.onServer(`/drives/${drive.id}/pieces/${number}`)).points.map(({ ts }) =>
        Date.parse(ts),
      ),
    );
  }
  assert.equal(times.length, 43_200);
  assert.ok(times.every((ts, s) => ts === drive.startedAt + s * 1000));
});

test('a short drive does not wait for a long one that was queued first', async (t) => {
  const { phone, proxy } = await startPhones(t);
  await phone.setOnline(false);
  await phone.start({ title: 'Long' });
  await phone.drive(100, { batch: 600 });
  await phone.convoy.recorder.finish({ save: true });
  await phone.record(1, { title: 'Short' });
  await phone.setOnline(true);
  await phone.convoy.sync.now();
  const uploads = proxy.requests.filter(({ call }) => call === 'POST /drives');
  assert.deepEqual(
    uploads.map(({ body }) => JSON.parse(body).title),
    ['Short', 'Long'],
  );
});

test('the reply is lost and a drive is uploaded three times: one drive, its fuel used once', async (t) => {
  const { phone, proxy } = await startPhones(t);
  const tries = new Map();
  proxy.fault = ({ call }) => {
    tries.set(call, (tries.get(call) ?? 0) + 1);
    return !call.startsWith('GET') && tries.get(call) < 3 && 'loseReply';
  };
  await phone.record(5);
  await until(() => phone.convoy.sync.now().then(() => countRows(phone, 'outbox') === 0));
  assert.ok(tries.get('POST /drives') >= 3);
  assert.deepEqual(
    [await summary(phone), await titlesOnServer(phone)],
    [['Solo drive synced'], ['Solo drive']],
  );
  const { currentLevel } = await phone.onServer(`/vehicles/${phone.vehicleId}`);
  assert.deepEqual([currentLevel, phone.vehicle().currentLevel], [49.6, 49.6]);
});

test('drives that the server keeps failing or refusing stay on the phone, and hold up no other', async (t) => {
  const { phone, proxy } = await startPhones(t);
  proxy.fault = ({ body }) => (body.includes('Refused') ? 'refuse' : body.includes('Failing') && 'fail');
  await phone.setOnline(false);
  for (const title of ['Refused', 'Failing', 'Failing', 'Failing', 'Failing', 'Good'])
    await phone.record(0.5, { title });
  await phone.setOnline(true);
  await syncAll(phone, phone, phone);
  assert.deepEqual([await titlesOnServer(phone), unsynced(phone)], [['Good'], 5]);
  assert.ok(syncState(phone).error);

  proxy.fault = () => null;
  await phone.convoy.sync.now();
  assert.deepEqual([unsynced(phone), syncState(phone).error], [0, null]);
});

test('while the server is down the phone retries ever less often, and then catches up by itself', async (t) => {
  const { phone, proxy, clock } = await startPhones(t);
  const run = async (seconds) => {
    for (let s = 0; s < seconds; s += 1) {
      await clock.advance(1000);
      while (syncState(phone).running) await until(() => !syncState(phone).running);
    }
  };
  proxy.fault = () => 'fail';
  await phone.record(1);
  const uploads = () => proxy.requests.filter(({ call }) => call === 'POST /drives').length;
  await run(300);
  const early = uploads();
  await run(300);
  assert.ok(early >= 6 && early <= 12 && uploads() - early <= 3, `${early}, then ${uploads()}`);

  proxy.fault = () => null;
  await run(301);
  assert.deepEqual(await summary(phone), ['Solo drive synced']);
});

test('a locked phone retries from its location callbacks', async (t) => {
  const { phone, proxy } = await startPhones(t);
  await phone.start();
  await phone.device.lock();
  proxy.fault = () => 'fail';
  await phone.refuel(20);
  await phone.convoy.sync.now();
  proxy.fault = () => null;
  await phone.drive(0.5);
  await until(
    async () => (await phone.onServer(`/vehicles/${phone.vehicleId}/refuels`)).refuels.length === 1,
  );
});

test('renames and deletions made offline survive a kill and reach the other phone', async (t) => {
  const { phone, addPhone } = await startPhones(t);
  const [renamed, deleted] = [await phone.record(1), await phone.record(1)];
  await phone.convoy.sync.now();
  const tablet = await addPhone({ sameAs: phone });

  await phone.setOnline(false);
  await phone.convoy.drives.rename(renamed.id, 'It’s "the lake"; 100% 🚐');
  await phone.convoy.drives.remove(deleted.id);
  await phone.convoy.drives.remove((await phone.record(1)).id);
  await phone.relaunch({ online: true });
  await syncAll(phone, tablet);
  for (const each of [phone, tablet])
    assert.deepEqual(await summary(each), ['It’s "the lake"; 100% 🚐 synced']);
  assert.equal(countRows(phone, 'outbox'), 0);
});

test('a deleted drive does not come back through a rename, a pull or an upload under way', async (t) => {
  const { phone, proxy, addPhone } = await startPhones(t);
  const [first, second] = [await phone.record(1), await phone.record(1)];
  await phone.convoy.sync.now();
  const tablet = await addPhone({ sameAs: phone });

  await tablet.setOnline(false);
  await tablet.convoy.drives.rename(first.id, 'Too late');
  await phone.convoy.drives.remove(first.id);
  await phone.convoy.sync.now();
  await tablet.setOnline(true);

  proxy.fault = ({ call }) => call.startsWith('DELETE') && 'fail';
  await phone.convoy.drives.remove(second.id);
  await tablet.convoy.drives.rename(second.id, 'Pulled');
  await syncAll(tablet, phone);
  assert.deepEqual(await phone.history(), []);

  const uploading = new Promise((resolve) => {
    proxy.fault = ({ call }) => call === 'POST /drives' && new Promise((release) => resolve(release));
  });
  const third = await phone.record(1);
  const release = await uploading;
  await phone.convoy.drives.remove(third.id);
  release();
  await syncAll(phone, tablet);
  assert.deepEqual([await summary(phone), await summary(tablet), await titlesOnServer(phone)], [[], [], []]);
  assert.deepEqual([syncState(phone).error, syncState(tablet).error], [null, null]);
});

test('unsynced drives wait for their own account, and the next one sees and sends none of them', async (t) => {
  const { phone, proxy } = await startPhones(t);
  proxy.fault = ({ call }) => call === 'POST /drives' && 'fail';
  await phone.record(1);
  await phone.convoy.account.signOut();
  proxy.fault = () => null;

  await phone.convoy.account.signUp({
    email: 'camper@example.test',
    password: 'over the next pass',
    displayName: 'Camper',
  });
  await phone.convoy.sync.now();
  assert.deepEqual([await summary(phone), await titlesOnServer(phone), phone.vehicle()], [[], [], undefined]);
  await phone.convoy.account.deleteAccount();
  assert.equal(phone.device.disk.databases.size, 1);

  await phone.convoy.account.signIn(phone.credentials);
  await phone.convoy.sync.now();
  assert.deepEqual(await summary(phone), ['Solo drive synced']);
});

test('signing out keeps only what is not backed up, and can name it', async (t) => {
  const { phone, addPhone } = await startPhones(t);
  const { garage, account } = phone.convoy;
  const addVehicle = (name) => garage.addVehicle({ name, fuelType: 'diesel', capacity: 60 });
  await addVehicle('Telltale wagon');
  await phone.refuel(33.125);
  await phone.record(1, { title: 'Early commute' });
  await phone.convoy.sync.now();
  await phone.setOnline(false);
  await addVehicle('Camper');
  await phone.refuel(20);
  await phone.record(2, { title: 'Unsent' });
  assert.deepEqual(await phone.convoy.sync.unsent(), {
    drives: 1,
    vehicles: ['Camper'],
    refuels: 1,
    otherChanges: 0,
  });

  await account.signOut();

  const file = databaseOf(phone).serialize();
  assert.deepEqual(
    ['Telltale wagon', 'Early commute', '33.125', 'Unsent'].filter((text) => file.includes(text)),
    ['Unsent'],
  );
  assert.equal(countRows(phone, 'pieces'), 1);

  await phone.setOnline(true);
  await account.signIn(phone.credentials);
  await phone.convoy.sync.now();
  const tablet = await addPhone({ sameAs: phone });
  for (const each of [phone, tablet]) {
    assert.deepEqual(await summary(each), ['Unsent synced', 'Early commute synced']);
    assert.equal(each.convoy.garage.store.getState().vehicles.length, 3);
    assert.equal((await each.convoy.garage.refuels(phone.vehicleId)).length, 2);
  }
});

test('past the quota a drive stays on the phone with the reason, and goes once there is room', async (t) => {
  const { phone, server } = await startPhones(t);
  const old = await phone.record(5, { title: 'Old' });
  await phone.convoy.sync.now();
  await server.app.db.updateTable('revisions').set({ storedBytes: 200_000_000 }).execute();

  await phone.record(1, { title: 'New' });
  await phone.convoy.sync.now();
  assert.deepEqual(await summary(phone), ['New local', 'Old synced']);
  assert.match(syncState(phone).error, /200 MB/);

  await server.app.db.updateTable('revisions').set({ storedBytes: 100_000_000 }).execute();
  await phone.convoy.drives.remove(old.id);
  await phone.convoy.sync.now();
  assert.deepEqual([await summary(phone), syncState(phone).error], [['New synced'], null]);
});

test('a new install says whether it has fetched the account yet', async (t) => {
  const { phone, proxy, addPhone } = await startPhones(t);
  proxy.fault = ({ call }) => call.startsWith('GET /changes') && 'fail';
  const tablet = await addPhone({ sameAs: phone });
  assert.deepEqual([syncState(tablet).restored, Boolean(syncState(tablet).error)], [false, true]);

  proxy.fault = () => null;
  await tablet.convoy.sync.now();
  await tablet.relaunch({ online: false });
  assert.equal(syncState(tablet).restored, true);
});

test('a token refused mid-drive loses nothing', async (t) => {
  const { phone, addPhone } = await startPhones(t);
  await phone.start();
  await phone.drive(1);
  await (await addPhone({ sameAs: phone })).convoy.account.signOutEverywhere();
  await phone.convoy.sync.now();
  await until(() => phone.convoy.account.store.getState().status === 'signedOut');
  await phone.drive(1);
  await phone.convoy.recorder.finish({ save: true });

  await phone.convoy.account.signIn(phone.credentials);
  await until(() => unsynced(phone) === 0);
  assert.equal((await phone.onServer('/drives')).drives[0].distanceKm, 2);
});
