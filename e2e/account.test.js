import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { until } from '../simulator/test/support/until.js';
import { startSmtp } from '../test-support/services.js';
import { driveNorth, withTimeLapse } from './support/fast-drive.js';
import { addVehicle, giveName, signOut, signUp, startSolo, stopSolo } from './support/steps.js';
import { describeInBrowser, driveTogether, signIn } from './support/world.js';

let smtp;
const serverOptions = async () => ({ smtpUrl: (smtp = await startSmtp()).url });

async function requestCode(phone, email) {
  await phone.fill('E-mail address', email);
  await phone.tap('E-mail me a code instead');
  await phone.sees('Enter your code');
  return smtp.codeFor(email.trim().toLowerCase());
}

describeInBrowser('the account', { serverOptions }, (world) => {
  after(() => smtp.stop());

  const centre = () => world.roads.info.center;
  const stops = () => [{ label: 'Town', ...centre(), lat: centre().lat + 0.01 }];

  test('signs up by password, proves the address by mail, and signs in again', async (t) => {
    const phone = await world.phone(t);
    await signUp(phone, { email: ' Red.Van@Example.test ', name: 'Red van' });
    await phone.sees('No drives yet');

    await phone.tap('Confirm');
    await phone.testId('otp_input_0').waitFor();
    await phone.page.keyboard.type(await smtp.codeFor('red.van@example.test'), { delay: 50 });
    await phone.text('Confirm your e-mail address').waitFor({ state: 'hidden' });

    await signOut(phone);
    await phone.fill('E-mail address', 'red.van@example.test');
    await phone.fill('Password', 'not the password');
    await phone.tap('Sign in');
    await phone.page
      .getByRole('alert')
      .getByText(/password/i)
      .waitFor();
    await signIn(phone, 'RED.VAN@example.test', 'over the pass');
    await phone.sees('Where to today?');
  });

  test('signs in by a mailed code that arrives in one change, with one submit', async (t) => {
    const phone = await world.phone(t);
    const submitted = [];
    phone.page.on(
      'request',
      (request) => request.url().endsWith('/verify') && submitted.push(request.postDataJSON().code),
    );
    const code = await requestCode(phone, 'camper@example.test');

    const wrong = code === '012345' ? '012346' : '012345';
    await phone.testId('otp_input_0').fill(wrong);
    await phone.page.getByRole('alert').waitFor();
    await phone.testId('otp_input_0').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await giveName(phone, 'Camper');
    await phone.sees('Where to today?');
    assert.deepEqual(submitted, [wrong, code]);
  });

  test('an invite link opened while signed out comes back to Join Trip, with names as text', async (t) => {
    const name = '<script>alert(1)</script> Zoë 🚐 مرحبا';
    const leader = await world.driver(t, name, { at: centre() });
    const trip = await driveTogether([leader], stops(), '<b>Pass</b>');

    const phone = await world.phone(t, { path: `/join/${trip.inviteCode}`, at: centre() });
    await phone.sees('You are invited to a trip');
    await signUp(phone, { email: 'roadster@example.test', name: 'Roadster' });
    await phone.sees(`Led by ${name}`);
    await phone.sees('<b>Pass</b>');
    assert.equal(new URL(phone.page.url()).pathname, '/');

    await phone.tap('Join');
    await phone.sees('Add the vehicle that you will drive.');
    await addVehicle(phone);
    await phone.tap('Join');
    await phone.sees('Before you set off');
  });

  test('a token revoked mid-drive keeps the drive, which uploads after signing in again', async (t) => {
    const driver = await world.driver(t, 'Blue estate', { beforeOpening: withTimeLapse });
    const { body: trip } = await driver.call('POST', '/trips', {
      name: 'Revoked',
      vehicleId: driver.vehicle.id,
      stops: stops(),
    });
    await driver.call('POST', `/trips/${trip.id}/start`, centre());
    await driver.page.reload();
    await driver.tap('Open trip');
    await driver.tap('Resume trip');
    await driver.tap('Start');
    const midway = await driveNorth(driver, { from: centre(), km: 2 });
    await driver.testId('talk-button').waitFor();

    await driver.call('POST', '/auth/sign-out-everywhere');
    await driver.sees('Your drive is still being recorded');
    await driveNorth(driver, { from: midway, km: 1 });

    await signIn(driver, driver.user.email);
    await driver.tap('Trip menu');
    await driver.tap(/^End trip/);
    await driver.page.getByRole('dialog').getByRole('button', { name: /^End/ }).click();
    await driver.sees('3.0 km');

    const uploaded = await until(() =>
      world.server.app.db
        .selectFrom('drives')
        .selectAll()
        .where('ownerId', '=', driver.user.id)
        .executeTakeFirst(),
    );
    assert.equal(uploaded.distanceKm.toFixed(1), '3.0');
  });

  test('two accounts in turn on one device see only their own, and unsynced drives wait', async (t) => {
    const first = await world.driver(t, 'First', {
      beforeOpening: withTimeLapse,
      vehicle: { name: 'Old van' },
    });
    await first.context.route('**/api/v1/drives/**', (route) => route.abort());
    await startSolo(first);
    await driveNorth(first, { from: centre(), km: 1 });
    await stopSolo(first);
    await first.tap('Save');
    await first.sees('Not backed up yet');

    await first.tab('Settings').click();
    await first.tap('Sign out');
    await first.sees('Not backed up yet: 1 drive.');
    await first.tap('Cancel');
    await signOut(first);
    await first.context.unrouteAll();

    await signUp(first, { email: 'second@example.test', name: 'Second' });
    await first.sees('No drives yet');
    await first.tab('Garage').click();
    await first.sees('No vehicles yet');

    await signOut(first);
    await signIn(first, first.user.email);
    await first.sees('1.0 km');
    await first.text('Not backed up yet').waitFor({ state: 'hidden' });
  });

  test('sign-out is blocked during a drive, and deleting the account wipes the browser', async (t) => {
    const driver = await world.driver(t, 'Leaver', { at: centre(), vehicle: { name: 'Telltale wagon' } });
    await startSolo(driver);
    await driver.page.reload();
    await driver.tap('Drive menu');
    await driver.tap(/Home/);
    await driver.tab('Settings').click();
    assert.equal(await driver.button('Sign out, Finish your drive first').isDisabled(), true);

    await driver.tap('Delete account');
    await driver.tap('Delete everything');
    await driver.button('Sign in').waitFor();
    assert.equal((await driver.call('GET', '/me')).status, 401);

    const stored = () =>
      driver.page.evaluate(async () => {
        const texts = [JSON.stringify(localStorage)];
        const read = async (folder) => {
          for await (const entry of folder.values()) {
            if (entry.kind === 'directory') await read(entry);
            else texts.push(await (await entry.getFile()).text());
          }
        };
        await read(await navigator.storage.getDirectory());
        return texts.join();
      });
    const traces = ['Telltale wagon', 'Leaver', driver.user.email, driver.user.id];
    // Sign in shows as soon as the account is closed, a moment before its file is gone.
    await until(async () => {
      // A file that the wipe changes mid-read cannot be read, and so counts as not gone yet.
      const text = await stored().catch((error) =>
        /NotReadableError/.test(error.message) ? null : Promise.reject(error),
      );
      return text !== null && !traces.some((trace) => text.includes(trace));
    });
  });
});
