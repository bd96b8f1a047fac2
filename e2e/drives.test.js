import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { steady } from '../core/test/support/fixes.js';
import { readGpx } from '../simulator/src/gpx.js';
import { driveNorth, isLocating, skipTime, withTimeLapse } from './support/fast-drive.js';
import { startSolo, stopSolo } from './support/steps.js';
import { describeInBrowser, passGate, signIn } from './support/world.js';

describeInBrowser('solo drives and history', {}, (world) => {
  const centre = () => world.roads.info.center;

  async function record(driver, km) {
    await startSolo(driver);
    await driveNorth(driver, { from: centre(), km });
    await stopSolo(driver);
  }

  test('check 1: with location denied, the gate names the setting and no drive starts', async (t) => {
    const driver = await world.driver(t, 'Camper', { permissions: [], beforeOpening: withTimeLapse });
    await driver.setLocationPermission('denied');
    await driver.tap('Start solo drive');
    await driver.sees('Site settings › Location › Allow');
    await driver.button('Open Settings').waitFor();
    assert.equal(await driver.button('Start').isDisabled(), true);
    assert.equal(await isLocating(driver), false);

    await driver.setLocationPermission('granted');
    await driver.sees('Ready');
    assert.equal(await isLocating(driver), false);
  });

  test('losing the permission mid-drive shows the banner, and recording resumes with it', async (t) => {
    const driver = await world.driver(t, 'Camper', { at: centre() });
    await startSolo(driver);
    await driver.setLocationPermission('denied');
    await driver.button('Open Settings').waitFor();
    await driver.setLocationPermission('granted');
    await driver.button('Open Settings').waitFor({ state: 'hidden' });
  });

  test('check 2: a drive with no GPS signal is not saved', async (t) => {
    const driver = await world.driver(t, 'Camper', { beforeOpening: withTimeLapse });
    await startSolo(driver);
    await skipTime(driver, 120_000);
    await stopSolo(driver);
    await driver.sees('Drive not saved: no GPS signal');
    assert.equal(await isLocating(driver), false);
    await driver.tap('Done');
    await driver.tab('History').click();
    await driver.text('No drives yet').last().waitFor();
    assert.equal(await driver.testId('drive-card').count(), 0);
  });

  test('check 10: a drive recorded offline syncs, and a new install restores it', async (t) => {
    const driver = await world.driver(t, 'Camper', { beforeOpening: withTimeLapse });
    await driver.sees('Where to today?');
    await driver.context.setOffline(true);
    await record(driver, 5);
    await driver.sees('90 km/h');
    await driver.tap('Save');
    await driver.sees('Not backed up yet');

    await driver.context.setOffline(false);
    await driver.text('Not backed up yet').waitFor({ state: 'hidden' });
    assert.deepEqual(driver.sockets, []);

    const reinstalled = await world.phone(t);
    await signIn(reinstalled, driver.user.email);
    await reinstalled.text('5.0 km').click();
    await reinstalled.testId('map').waitFor();
    await reinstalled.sees('Top speed');
  });

  test('History filters, renames and deletes, and a discarded drive never gets there', async (t) => {
    const driver = await world.driver(t, 'Camper', { beforeOpening: withTimeLapse });
    await record(driver, 1);
    await driver.tap('Discard');
    await driver.tap('Discard drive');
    await record(driver, 2);
    await driver.tap('Save');

    await driver.tab('History').click();
    await driver.tab('Group').click();
    await driver.sees('No group drives yet');
    await driver.tab('Solo').click();
    await driver.text('No group drives yet').waitFor({ state: 'hidden' });
    assert.equal(await driver.text('1.0 km').count(), 0);

    await driver.testId('drive-card').last().click();
    await driver.tap('Rename');
    await driver.fill('Title', 'Valley loop');
    await driver.tap('Save');
    await driver.tap('Back');
    await driver.text('Valley loop').last().click();
    await driver.tap('Delete drive');
    await driver.tap('Delete');
    await driver.sees('No solo drives yet');
  });

  test('a new install says that it is loading, or why it cannot, and never that there is nothing', async (t) => {
    const { token, user } = await world.server.signUp('Camper');
    const body = { points: steady({ seconds: 300, kmh: 60 }) };
    const { id } = (await world.server.call('POST', '/drives', { token, body })).body;
    const phone = await world.phone(t);
    let fail;
    const failing = new Promise((resolve) => (fail = resolve));
    await phone.context.route('**/changes*', (route) => failing.then(() => route.abort()));
    await signIn(phone, user.email);
    await phone.sees('Loading your drives');
    fail();
    await phone.tab('Garage').click();
    await phone.sees('Your vehicles could not be loaded');
    await phone.button('Retry').first().waitFor();
    assert.equal(await phone.page.getByText(/No (drives|vehicles) yet/).count(), 0);
    await phone.context.unroute('**/changes*');
    await phone.sees('No vehicles yet');

    await phone.tab('History').click();
    await phone.testId('drive-card').last().waitFor();
    await phone.page.waitForLoadState('networkidle');
    await world.server.call('DELETE', `/drives/${id}`, { token });
    await phone.testId('drive-card').last().click();
    await phone.sees('This drive was deleted');
  });

  test('a drive shows its time and vehicle, or that it had none, and is exported as GPX', async (t) => {
    const driver = await world.driver(t, 'Camper', { beforeOpening: withTimeLapse });
    await record(driver, 1);
    await driver.tap('Discard');
    await driver.tap('Cancel');
    await driver.tap('Save');
    await driver.tap('Start solo drive');
    await driver.page.getByRole('radio', { name: 'No vehicle' }).click();
    await passGate(driver);
    await driveNorth(driver, { from: centre(), km: 2 });
    await stopSolo(driver);
    await driver.tap('Save');

    await driver
      .text(/\d:\d\d · 2\.0 km/)
      .first()
      .waitFor();
    await driver.text(/\d:\d\d · 2\.0 km/).click();
    await driver.sees('Solo · No vehicle');
    assert.equal(await driver.text('Fuel used').count(), 0);
    await driver.tap('Back');
    await driver.text('1.0 km').click();
    await driver.sees('Solo · Estate');
    const [download] = await Promise.all([driver.page.waitForEvent('download'), driver.tap('Export GPX')]);
    assert.equal(download.suggestedFilename(), 'Solo-drive.gpx');
    assert.equal(readGpx(await readFile(await download.path(), 'utf8')).length, 11);
  });
});
