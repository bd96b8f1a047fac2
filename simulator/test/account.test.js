import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ACCOUNT_DELETED,
  PASSWORD_REMOVED,
  SESSION_ENDED,
  SIGNED_IN_BY_CODE,
} from '@convoy/client/account/notices';
import { createConvoy } from '@convoy/client/convoy';
import { startAccountServer } from '../../backend/test/support/accounts.js';
import { ApiError } from '../../backend/errors.js';
import { TEST_PASSWORD } from '../../backend/test/support/server.js';
import { createNodeDevice } from '../src/device/node-device.js';
import { startSignal } from './support/signal.js';
import { until } from './support/until.js';

const VAN = { email: 'van@example.test', password: TEST_PASSWORD, displayName: 'Red van' };
const CAMPER = { email: 'camper@example.test', password: TEST_PASSWORD, displayName: 'Camper' };

/** The whole client on one phone. `relaunch(prepare)` kills the app, and prepares the device of its next run. */
async function openApp(t, serverUrl) {
  const phone = {
    state: () => phone.account.store.getState(),
    vehicleNames: () => phone.garage.store.getState().vehicles.map(({ name }) => name),
    addVehicle: (name) => phone.garage.addVehicle({ name, fuelType: 'diesel', capacity: 60 }),
    relaunch(prepare) {
      const device = phone.device.relaunch();
      prepare?.(device);
      return launch(device);
    },
  };
  async function launch(device) {
    Object.assign(phone, { device }, createConvoy({ device }));
    await phone.ready;
  }
  await launch(createNodeDevice({ serverUrl }));
  t.after(() => phone.dispose());
  return phone;
}

async function signedUp(t, options) {
  const server = await startAccountServer(t, options);
  const signal = await startSignal(server.url);
  t.after(signal.close);
  const phone = await openApp(t, signal.url);
  await phone.account.signUp(VAN);
  return { server, signal, phone };
}

function assertWiped(phone) {
  const { prefs, secrets, databases } = phone.device.disk;
  assert.deepEqual([...prefs.keys(), ...secrets.keys(), ...databases.keys()], []);
  assert.deepEqual(phone.state(), { status: 'signedOut', user: null, owner: null, notice: ACCOUNT_DELETED });
}

test('the token is kept in the keychain alone, and the app reopens signed in, even offline', async (t) => {
  const { phone, signal } = await signedUp(t);
  const { user } = phone.state();
  const token = phone.api.token();
  assert.deepEqual([...phone.device.disk.secrets.values()], [token]);
  assert.ok(![...phone.device.disk.prefs.values()].join().includes(token));

  signal.cut();
  await phone.relaunch();
  await assert.rejects(phone.account.refresh(), { code: 'offline' });
  assert.deepEqual([phone.state().status, phone.state().user], ['signedIn', user]);
});

test('the token cannot be read while the phone is locked: nobody is signed out', async (t) => {
  const { phone } = await signedUp(t);
  await phone.relaunch((device) => device.secrets.setLocked(true));

  await assert.rejects(phone.api.get('/me'), { code: 'locked', retryable: true });
  phone.api.reportRefused(phone.api.token());
  await assert.rejects(phone.account.refresh(), { code: 'locked' });
  assert.equal(phone.state().status, 'signedIn');

  phone.device.secrets.setLocked(false);
  assert.equal((await phone.api.get('/me')).email, VAN.email);
});

test('a keychain that has lost the token asks for a sign-in, and loses no data', async (t) => {
  for (const lockedAtFirst of [false, true]) {
    const { phone, signal } = await signedUp(t);
    signal.cut();
    await phone.addVehicle('Unsynced');
    phone.device.disk.secrets.clear();
    await phone.relaunch((device) => device.secrets.setLocked(lockedAtFirst));
    phone.device.secrets.setLocked(false);
    await phone.device.lock().then(phone.device.unlock);
    await until(() => phone.state().notice === SESSION_ENDED);

    signal.restore();
    await phone.account.signIn(VAN);
    assert.deepEqual(phone.vehicleNames(), ['Unsynced']);
  }
});

test('a token left in the keychain by an earlier install is not used', async (t) => {
  const { phone } = await signedUp(t);
  phone.device.disk.prefs.clear();
  await phone.relaunch();
  assert.deepEqual([phone.state().status, phone.device.disk.secrets.size], ['signedOut', 0]);
});

test('typing mistakes are named before anything is sent, and a wrong password signs nobody out', async (t) => {
  const { phone, signal } = await signedUp(t);
  await assert.rejects(phone.account.setPassword({ password: 'over the pass', currentPassword: 'wrong' }), {
    code: 'wrong_password',
  });
  await assert.rejects(phone.account.verifyCode({ email: VAN.email, code: '012345' }), {
    code: 'code_expired',
  });
  assert.equal((await phone.api.get('/me')).email, VAN.email);

  signal.cut();
  await assert.rejects(phone.account.signUp({ email: 'van', password: 'short' }), ({ fields }) => {
    assert.deepEqual(Object.keys(fields), ['email', 'password']);
    return true;
  });
});

test('proving the address from this phone keeps its session; from another, that user is told', async (t) => {
  const { server, phone } = await signedUp(t);
  async function enterCode(on, email) {
    assert.deepEqual(await on.account.requestCode(` ${email.toUpperCase()}`), { delivery: 'terminal' });
    await on.account.verifyCode({ email, code: server.lastCode(email) });
  }
  const token = phone.api.token();
  await enterCode(phone, VAN.email);
  assert.deepEqual(
    [phone.api.token(), phone.state().user.emailVerified, phone.state().notice],
    [token, true, null],
  );

  const [squatter, owner] = [await openApp(t, server.url), await openApp(t, server.url)];
  await squatter.account.signUp(CAMPER);
  await enterCode(owner, CAMPER.email);
  assert.equal(owner.state().notice, PASSWORD_REMOVED);
  await squatter.device.lock().then(squatter.device.unlock);
  await until(() => squatter.state().status === 'signedOut');
});

test('two accounts in turn on one phone see nothing of each other, and unsynced data waits', async (t) => {
  const { phone, signal } = await signedUp(t);
  signal.cut();
  await phone.addVehicle('Unsynced');
  await phone.account.signOut();
  assert.deepEqual(
    [phone.state().owner, phone.vehicleNames(), phone.device.disk.secrets.size],
    [null, [], 0],
  );

  signal.restore();
  await phone.account.signUp(CAMPER);
  await phone.sync.now();
  assert.deepEqual([phone.vehicleNames(), await phone.api.get('/vehicles')], [[], { vehicles: [] }]);

  await phone.account.signOut();
  await phone.account.signIn(VAN);
  await phone.sync.now();
  assert.equal((await phone.api.get('/vehicles')).vehicles[0].name, 'Unsynced');
});

test('after a refusal mid-drive, another account must wait until the drive is finished', async (t) => {
  const { server, phone } = await signedUp(t);
  await phone.solo.start({ vehicleId: (await phone.addVehicle('Van')).id });
  for (const leave of [
    phone.account.signOut,
    phone.account.signOutEverywhere,
    () => phone.account.changeServer(server.url),
  ]) {
    await assert.rejects(leave(), { code: 'drive_active' });
  }

  await server.app.sessions.revokeAllOf(phone.state().user.id);
  await assert.rejects(phone.account.refresh());
  await until(() => phone.state().status === 'signedOut');
  await assert.rejects(phone.account.signUp(CAMPER), { code: 'drive_active', message: /van@example\.test/ });
  assert.ok(phone.device.location.isRunning());

  await phone.solo.stop();
  await phone.account.signUp(CAMPER);
  assert.deepEqual([phone.state().user.displayName, phone.vehicleNames()], ['Camper', []]);
});

test('signing out everywhere reaches the other phone, and leaves no notice on this one', async (t) => {
  const { server, phone } = await signedUp(t);
  const tablet = await openApp(t, server.url);
  await tablet.account.signIn(VAN);

  await phone.account.signOutEverywhere();
  assert.deepEqual([phone.state().status, phone.state().notice], ['signedOut', null]);
  await tablet.relaunch();
  await until(() => tablet.state().notice === SESSION_ENDED);
});

test("changing the server ends the old server's session, and keeps the two servers' data apart", async (t) => {
  const { server, phone } = await signedUp(t);
  const other = await startAccountServer(t);
  const token = phone.api.token();
  await phone.addVehicle('Van');

  await phone.account.changeServer(`${other.url.replace('http://', '')}/`);
  assert.equal(await server.isLive(token), false);
  await phone.relaunch();
  await phone.account.signUp(VAN);
  assert.deepEqual([await other.isLive(phone.api.token()), phone.vehicleNames()], [true, []]);
});

test('deleting the account wipes the phone, but not when the server cannot be told', async (t) => {
  const { phone, signal } = await signedUp(t);
  const vehicle = await phone.addVehicle('Van');
  await phone.trips.create({
    name: 'Sunday',
    vehicleId: vehicle.id,
    stops: [{ label: 'Lake', lat: 42.5, lon: 1.5 }],
  });
  await phone.solo.start({ vehicleId: vehicle.id });

  signal.cut();
  await assert.rejects(phone.account.deleteAccount(), { code: 'offline' });
  assert.deepEqual([phone.vehicleNames(), phone.device.location.isRunning()], [['Van'], true]);

  signal.restore();
  await phone.account.deleteAccount();
  assertWiped(phone);
  assert.equal(phone.device.location.isRunning(), false);
});

test('a revoked token is not mistaken for a deleted account', async (t) => {
  const { server, phone } = await signedUp(t);
  await phone.addVehicle('Van');
  await phone.sync.now();
  await server.app.sessions.revokeAllOf(phone.state().user.id);

  await assert.rejects(phone.account.deleteAccount());
  await until(() => phone.state().notice === SESSION_ENDED);
  assert.equal(phone.device.disk.databases.size, 1);
});

test('a deletion whose answer is lost still wipes the phone', async (t) => {
  const dropAnswer = async (request) => void (request.method === 'DELETE' && signal.cut());
  const { phone, signal } = await signedUp(t, { beforeListen: (app) => app.addHook('onSend', dropAnswer) });
  await phone.addVehicle('Van');
  await assert.rejects(phone.account.deleteAccount(), { code: 'offline' });

  signal.restore();
  await phone.relaunch();
  await until(() => !phone.device.disk.prefs.has('account'));
  assertWiped(phone);
});

test('a deletion that failed, and then an ended session, erase nothing', async (t) => {
  const failDeletion = async ({ method, url }) => {
    if (method === 'DELETE' && url.endsWith('/me')) throw new ApiError(503, 'unavailable', 'Not now.');
  };
  const { server, phone, signal } = await signedUp(t, {
    beforeListen: (app) => app.addHook('onRequest', failDeletion),
  });
  await assert.rejects(phone.account.deleteAccount(), { code: 'unavailable' });
  signal.cut();
  await phone.addVehicle('Unsynced');
  await server.app.sessions.revokeAllOf(phone.state().user.id);

  signal.restore();
  await phone.relaunch();
  await until(() => phone.state().notice === SESSION_ENDED);
  await phone.account.signIn(VAN);
  assert.deepEqual(phone.vehicleNames(), ['Unsynced']);
});

const OTHER_PHONES = {
  async 'is recording'(phone) {
    await phone.solo.start({ vehicleId: (await phone.addVehicle('Van')).id });
  },
  async 'lost its session earlier'(phone) {
    await phone.api.post('/auth/sign-out');
    await phone.account.refresh().catch(() => {});
    await until(() => phone.state().notice === SESSION_ENDED);
  },
};

for (const [what, prepare] of Object.entries(OTHER_PHONES)) {
  test(`another phone that ${what} learns of the deletion, stops and erases`, async (t) => {
    const { server, phone } = await signedUp(t);
    const tablet = await openApp(t, server.url);
    await tablet.account.signIn(VAN);
    await prepare(tablet);

    await phone.account.deleteAccount();
    await tablet.device.lock().then(tablet.device.unlock);

    await until(() => !tablet.device.disk.prefs.has('account'));
    assertWiped(tablet);
    assert.equal(tablet.device.location.isRunning(), false);
  });
}

test('what a sign-out kept is erased once the account is deleted, and the next account is left alone', async (t) => {
  const { server, phone, signal } = await signedUp(t);
  signal.cut();
  await phone.addVehicle('Unsynced');
  await phone.account.signOut();
  signal.restore();
  await phone.account.signUp(CAMPER);
  await phone.addVehicle('Camper');
  assert.equal(phone.device.disk.databases.size, 2);

  await server.call('DELETE', '/me', (await server.signIn(VAN.email)).body);
  await phone.account.refresh();

  assert.ok(![...phone.device.disk.prefs.values()].join().includes(VAN.email));
  assert.deepEqual(
    [phone.device.disk.databases.size, phone.vehicleNames(), phone.state().status],
    [1, ['Camper'], 'signedIn'],
  );
});

test('signing out with everything backed up leaves nothing, even if a kill interrupts it', async (t) => {
  const { phone } = await signedUp(t);
  const { id: vehicleId } = await phone.addVehicle('Van');
  await phone.trips.create({ name: 'Sunday', vehicleId, stops: [{ label: 'Lake', lat: 42.5, lon: 1.5 }] });
  await phone.sync.now();
  await new Promise((killNow) => {
    phone.account.on('closing', () => new Promise(killNow));
    phone.account.signOut();
  });

  await phone.relaunch();
  const { prefs, secrets, databases } = phone.device.disk;
  assert.deepEqual([...prefs.keys(), ...secrets.keys(), ...databases.keys()], []);
});

test('an address that its account has given up does not open that account’s data', async (t) => {
  const { server, phone, signal } = await signedUp(t);
  signal.cut();
  await phone.addVehicle('Unsynced');
  await phone.account.signOut();
  signal.restore();
  const tablet = await openApp(t, server.url);
  await tablet.account.signIn(VAN);
  await tablet.account.codes.requestForNewAddress({ email: CAMPER.email });
  await tablet.account.changeAddress({ email: CAMPER.email, code: server.lastCode(CAMPER.email) });

  await phone.account.signUp(VAN);
  assert.deepEqual(phone.vehicleNames(), []);
  await phone.account.signOut();
  await phone.account.signIn(CAMPER);
  assert.deepEqual(phone.vehicleNames(), ['Unsynced']);
});

test('a code on its way is remembered through a restart, and so is the offer of a new password', async (t) => {
  const { server, phone } = await signedUp(t);
  await server.signInByCode(VAN.email, { token: phone.api.token() });
  await phone.account.signOut();
  await phone.account.codes.requestUnlessSent(VAN.email);
  const code = server.lastCode(VAN.email);

  await phone.relaunch();
  assert.equal(phone.account.codes.store.getState().awaited.email, VAN.email);
  await phone.account.codes.requestUnlessSent(VAN.email.toUpperCase());
  assert.equal(server.codes.length, 2);
  await phone.account.verifyCode({ email: VAN.email, code });

  await phone.relaunch();
  assert.deepEqual(
    [phone.account.codes.store.getState().awaited, phone.state().notice],
    [null, SIGNED_IN_BY_CODE],
  );
  await phone.account.dismissNotice();
  await phone.relaunch();
  assert.equal(phone.state().notice, null);
});

test('a wipe that a kill interrupts is finished at the next start', async (t) => {
  const { phone } = await signedUp(t);
  await phone.addVehicle('Van');
  await new Promise((killNow) => {
    phone.account.on('closing', () => new Promise(killNow));
    phone.account.deleteAccount();
  });
  assert.equal(phone.device.disk.databases.size, 1);

  await phone.relaunch();
  assertWiped(phone);
});
