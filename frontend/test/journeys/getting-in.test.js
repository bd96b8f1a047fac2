import { appInviteLink, inviteLink } from '@convoy/client/trips/invite-link';

import { east, eventually, setUpApp } from '../support/app';
import { deliverFixes } from '../support/fakes/location';
import { databaseFiles, isIos, phone, setAppState } from '../support/phone';
import { setUpScreens } from '../support/screens';

const app = setUpApp();
const openApp = setUpScreens();

let accounts = 0;

async function signUpOnScreen(screen) {
  await screen.fill('E-mail address', `newcomer${(accounts += 1)}@example.test`);
  await screen.fill('Password', 'a long way round');
  await screen.tap('Create account');
  await screen.fill('Your name', 'Red van');
  await screen.tap('Continue');
}

describe('an invite link', () => {
  test.each([
    ['a web link', inviteLink],
    ["the app's own link", appInviteLink],
  ])('as %s, with the app closed, leads through sign-up and Join into Live Trip', async (_, linkTo) => {
    phone.openedLink = linkTo(await app.ask('url'), await app.startTrip());
    const convoy = app.launch();
    const screen = openApp();
    await screen.sees(/You are invited to a trip/);
    await signUpOnScreen(screen);
    await screen.sees('Led by Camper');
    expect(screen.queryByText('Open in the app')).toBeNull();
    await screen.tap('Add a vehicle');
    await screen.fill('Vehicle name', 'Estate');
    await screen.fill('Tank capacity', '50');
    await screen.tap('Save vehicle');
    await screen.sees('Estate');
    await screen.tap('Join');
    await screen.tap('Start');
    await screen.layOutUntil('talk-button');
    await eventually(async () => {
      await deliverFixes([{ ...east(1000), speedKmh: 0 }]);
      expect((await app.ask('rowOf', convoy.account.store.getState().user.id))?.place).toBe(2);
    });
  });

  test('opens Join while the app is running', async () => {
    await app.signUp();
    const screen = openApp();
    await screen.button('Join trip');
    const url = inviteLink(await app.ask('url'), await app.startTrip());
    await screen.act(async () => phone.app.events.emit('url', { url }));
    await screen.sees('Led by Camper');
  });
});

describe('the server', () => {
  test('is changed in its dialog, which refuses a bad address, and the choice outlives the app', async () => {
    const [builtIn, other] = [await app.ask('url'), await app.ask('startOtherServer')];
    app.launch();
    const screen = openApp();
    await screen.tap(builtIn);
    await screen.fill('Server address', 'not an address');
    await screen.tap('Save');
    await screen.sees(/such as|like/);
    await screen.fill('Server address', other);
    await screen.tap('Save');
    await screen.button(other);

    await screen.tap('Privacy');
    expect(require('react-native').Linking.openURL).toHaveBeenCalledWith(`${other}/privacy`);
    await screen.tab('Sign up');
    await signUpOnScreen(screen);
    await screen.button('Join trip');
    screen.unmount();
    await app.quit();

    const relaunched = app.launch();
    await relaunched.ready;
    expect(relaunched.settings.store.getState().serverUrl).toBe(other);
    const token = relaunched.api.token();
    expect((await relaunched.api.get('/me')).displayName).toBe('Red van');
    expect((await app.ask('call', { method: 'GET', path: '/me', token })).status).toBe(401);
  });

  test("of an invite is used only on the driver's word", async () => {
    const other = await app.ask('startOtherServer');
    phone.openedLink = appInviteLink(other, 'K7M2QX');
    const { settings } = app.launch();
    const screen = openApp();
    await screen.sees('Switch server?');
    expect(settings.store.getState().serverUrl).toBe(await app.ask('url'));
    await screen.tap('Switch server');
    await screen.button(other);
  });
});

describe('the location gate', () => {
  async function openGate(settings) {
    Object.assign(phone, settings);
    await app.signUp();
    const screen = openApp();
    await screen.tap('Start solo drive');
    return screen;
  }
  const ALWAYS = isIos ? /Location › Always/ : /Location › Allow all the time/;

  test.each([
    ['Never', { location: 'never' }, ALWAYS],
    ['While Using', { location: 'whileUsing' }, ALWAYS],
    ['approximate', { precise: false }, /Location › (Precise Location|Use precise location)/],
    [
      'location switched off',
      { locationServices: false },
      isIos ? /Location Services/ : /Location › Use location/,
    ],
  ])(
    'with %s names the setting, and lets a drive start once that is changed',
    async (_, settings, setting) => {
      const screen = await openGate(settings);
      await screen.sees(setting);
      expect(screen.getByRole('button', { name: 'Start' }).props.accessibilityState.disabled).toBe(true);
      expect(phone.locationTask).toBeNull();

      await screen.act(() => setAppState('background'));
      Object.assign(phone, { location: 'always', precise: true, locationServices: true });
      await screen.act(() => setAppState('active'));
      await screen.tap('Start');
      await eventually(() => expect(phone.locationTask.hasService).toBe(true));
    },
  );

  test('on a fresh install asks for location, then Always, then notifications, and starts', async () => {
    const fresh = { location: 'notAsked', notificationAccess: 'undetermined' };
    const screen = await openGate({ ...fresh, locationAnswers: ['whileUsing', 'always'] });
    await screen.tap('Allow location and start');
    await eventually(() => expect(phone.dialogs).toEqual(['location', 'always', 'notifications']));
    expect(phone.locationTask.hasService).toBe(true);
  });

  test('starts nothing when the driver stops short of Always', async () => {
    const screen = await openGate({ location: 'notAsked', locationAnswers: ['whileUsing', 'whileUsing'] });
    await screen.tap('Allow location and start');
    await screen.sees(ALWAYS);
    expect(phone.locationTask).toBeNull();
  });
});

test('deleting the account clears the keychain, the database files and what was saved of the user', async () => {
  const { convoy, vehicleId, userId, credentials } = await app.signUp();
  await convoy.solo.start({ vehicleId });
  await deliverFixes([0, 1, 2].map((s) => ({ ...east(s * 30), ts: Date.now() + s * 1000, speedKmh: 108 })));
  await convoy.solo.stop();
  expect([phone.keychain.size, databaseFiles().length]).toEqual([1, 2]);

  const screen = openApp();
  await screen.tab('Settings');
  await screen.tap('Delete account');
  await screen.tap('Delete everything');
  await screen.sees(/Your account and all its records are deleted/);

  await eventually(() => {
    expect([phone.keychain.size, databaseFiles()]).toEqual([0, []]);
    expect(JSON.stringify([...phone.disk.prefs])).not.toMatch(
      new RegExp(`${userId}|${credentials.email}|Red van`),
    );
  });
  expect((await app.ask('call', { method: 'POST', path: '/auth/sign-in', body: credentials })).status).toBe(
    401,
  );
});
