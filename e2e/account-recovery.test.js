import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { addDriver } from '../backend/test/support/drivers.js';
import { drivePoints } from '../backend/test/support/scene.js';
import { TEST_PASSWORD } from '../backend/test/support/server.js';
import { until } from '../simulator/test/support/until.js';
import { addVehicle, giveName, signUp, startSolo } from './support/steps.js';
import { describeInBrowser, signIn } from './support/world.js';

const NEW_PASSWORD = 'down the other side';

const picture = (phone, name) =>
  process.env.SCREENSHOT_DIR && phone.screenshot(process.env.SCREENSHOT_DIR, name);
const confirm = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

const codesTo = ({ server }, email) => server.codes.filter(({ to }) => to === email);

async function enterCode(world, phone, email) {
  await phone.testId('otp_input_0').waitFor();
  await phone.testId('otp_input_0').fill(codesTo(world, email).at(-1).code);
}

async function pullDown(phone) {
  const devtools = await phone.context.newCDPSession(phone.page);
  const touch = (type, y) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 8, y }] : [] });
  await touch('touchStart', 250);
  for (const y of [290, 350, 420]) await touch('touchMove', y);
  // By role, since a tab that is no longer shown may still be refreshing.
  await phone.page.getByRole('progressbar', { name: 'Refreshing' }).waitFor();
  await picture(phone, 'pulling down');
  await touch('touchEnd');
}

describeInBrowser('one account in two browsers', {}, (world) => {
  async function twoPhones(t, name) {
    const first = await world.driver(t, name);
    const second = await world.phone(t, { at: world.roads.info.center, hasTouch: true });
    await signIn(second, first.user.email);
    return [first, second];
  }

  test('a failed deletion erases nothing, and a real one stops and erases the other browser', async (t) => {
    const [first, second] = await twoPhones(t, 'Leaver');
    await second.context.route('**/api/v1/{me,vehicles}', (route) =>
      route.request().method() === 'GET' ? route.continue() : route.fulfill({ status: 503 }),
    );
    await second.tab('Garage').click();
    await addVehicle(second, { name: 'Unsent camper' });
    await second.tab('Settings').click();
    await second.tap('Sign out');
    await second.sees('Not backed up yet: the vehicle “Unsent camper”.');
    await picture(second, 'sign out');
    await second.tap('Cancel');
    await second.tap('Delete account');
    await second.tap('Delete everything');
    await second.sees('The server is not answering');
    await second.tap('Cancel');

    await first.tab('Settings').click();
    await first.tap('Change password');
    await first.fill('Current password', TEST_PASSWORD);
    await first.fill('New password', NEW_PASSWORD);
    await picture(first, 'change password');
    await first.tap('Save');
    await first.sees('Your other phones and browsers are signed out');
    await picture(first, 'password changed');
    await first.tap('Done');

    // Showing a tab makes contact, unless a retry of the backup has done so and the tabs are gone already.
    await second.tab('Home').evaluateAll(([tab]) => tab?.click());
    await second.sees('nothing on this phone is lost');
    await second.context.unrouteAll();
    await signIn(second, first.user.email, NEW_PASSWORD);
    await second.tab('Garage').click();
    await second.sees('Unsent camper');
    await second.tab('Home').click();
    await startSolo(second);

    await first.tap('Delete account');
    await first.tap('Delete everything');
    await first.sees('Your account and all its records are deleted');
    await second.page.reload();
    await second.sees('Your account and all its records are deleted');
    assert.equal(await second.text('still being recorded').count(), 0);
    await picture(second, 'deleted elsewhere');
    const stored = () => second.page.evaluate(() => JSON.stringify(localStorage));
    await until(async () => !(await stored()).includes(first.user.email));
  });

  test('an open browser gets changes on showing a tab and on pulling down, and exports them', async (t) => {
    const [first, second] = await twoPhones(t, 'Old name');
    await first.tab('Settings').click();
    await first.tab('Miles').click();
    await until(
      async () => (await first.call('PATCH', '/me', { displayName: 'New name' })).body.units === 'mi',
    );

    await second.tab('Settings').click();
    await second.sees('New name');
    assert.equal(await second.tab('Miles').getAttribute('aria-selected'), 'true');
    await picture(second, 'settings');

    for (const tab of ['History', 'Home']) {
      const pulled = second.page.waitForResponse(/\/changes/);
      await second.tab(tab).click();
      await pulled;
      await first.call('POST', '/drives', { title: `Seen in ${tab}`, points: drivePoints() });
      await pullDown(second);
      await second.sees(`Seen in ${tab}`);
    }

    await first.tap('Export my data');
    await picture(first, 'export');
    const [download] = await Promise.all([first.page.waitForEvent('download'), confirm(first, 'Export')]);
    const { user, drives } = JSON.parse(readFileSync(await download.path()));
    assert.deepEqual([user.displayName, drives.map(({ points }) => points.length)], ['New name', [12, 12]]);
  });

  test('a forgotten password is replaced while signed in, and after a sign-in by code', async (t) => {
    const first = await world.driver(t, 'Forgetful');
    const { email } = first.user;
    await first.tab('Settings').click();
    await first.tap('Change password');
    await first.tap('Forgot it? Use a code');
    await enterCode(world, first, email);
    await first.sees('Your code stands in');
    await first.fill('New password', 'forgotten at once');
    await picture(first, 'password by code');
    await first.tap('Save');
    await first.sees('Password changed');

    const second = await world.phone(t);
    await second.fill('E-mail address', email);
    await second.tap('E-mail me a code instead');
    await second.tap('Back');
    await second.tap('E-mail me a code instead');
    await second.sees('Enter your code');
    await second.page.reload();
    await enterCode(world, second, email);
    assert.equal(codesTo(world, email).length, 2);
    await second.tap('Set a new password');
    await second.fill('New password', NEW_PASSWORD);
    await second.tap('Save');
    await second.tap('Done');
    const body = { email, password: NEW_PASSWORD };
    assert.equal((await world.server.call('POST', '/auth/sign-in', { body })).status, 200);
  });

  test('a mistyped address is shown and corrected, with a restart before the code', async (t) => {
    const phone = await world.phone(t);
    await signUp(phone, { email: 'red.vna@example.test', name: 'Red van' });
    await phone.sees('red.vna@example.test');
    await picture(phone, 'home unconfirmed');
    await phone.tap('Confirm');
    await phone.tap('Later');
    await phone.tap('Enter code');
    await phone.button('Use another address').waitFor();
    assert.equal(codesTo(world, 'red.vna@example.test').length, 1);
    await picture(phone, 'confirm address');
    await phone.tap('Use another address');
    await phone.fill('New e-mail address', 'red.van@example.test');
    await picture(phone, 'change address');
    await phone.tap('Send a code');
    await phone.sees('Confirm the new address');

    await phone.page.reload();
    await phone.tap('Enter code');
    await enterCode(world, phone, 'red.van@example.test');
    await phone.sees('You now sign in as red.van@example.test');
    await phone.tap('Done');
    assert.equal(await phone.text('Confirm your e-mail address').count(), 0);
  });
});

describeInBrowser(
  'a server that is by invitation',
  { serverOptions: () => ({ signUp: 'invite' }) },
  (world) => {
    let planned;
    const inviteCode = async () => {
      planned ??= addDriver(world.server, 'Leader').then((leader) =>
        leader.plan([{ label: 'Town', ...world.roads.info.center }]),
      );
      return (await planned).inviteCode;
    };

    test('a newcomer signs up by password with a typed invite, and is led to Join', async (t) => {
      const code = await inviteCode();
      const phone = await world.phone(t);
      await phone.tab('Sign up').click();
      await phone.fill('E-mail address', 'typed@example.test');
      await phone.fill('Password', TEST_PASSWORD);
      await phone.tap('Create account');
      await phone.sees('need a trip’s invite code');
      await picture(phone, 'invite needed');
      await phone.fill('Invite code', code.toLowerCase());
      await phone.tap('Create account');
      await giveName(phone, 'Typed');
      await phone.sees('Led by Leader');
    });

    test('a newcomer signs up by code, and is asked for the invite after it', async (t) => {
      const code = await inviteCode();
      const phone = await world.phone(t);
      await phone.fill('E-mail address', 'by.code@example.test');
      await phone.tap('E-mail me a code instead');
      await enterCode(world, phone, 'by.code@example.test');
      await phone.fill('Invite code', code);
      await picture(phone, 'invite after code');
      await phone.tap('Create account');
      await giveName(phone, 'By code');
      await phone.sees('Led by Leader');
    });

    test('a link is the invite, and the news of a removed password is not lost on the way to Join', async (t) => {
      const [code, email] = [await inviteCode(), 'linked@example.test'];
      const first = await world.phone(t, { path: `/join/${code}` });
      await signUp(first, { email, name: 'Linked' });
      await first.sees('Led by Leader');

      const second = await world.phone(t, { path: `/join/${code}` });
      await second.fill('E-mail address', email);
      await second.tap('Sign up with a code instead');
      await enterCode(world, second, email);
      await second.sees('that password is removed');
      await picture(second, 'password removed');
      await second.tap('Not now');
      await second.sees('Led by Leader');
    });
  },
);
