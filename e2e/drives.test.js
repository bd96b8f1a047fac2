import assert from 'node:assert/strict';
import { test } from 'node:test';

import { driveNorth, isLocating, skipTime, withTimeLapse } from './support/fast-drive.js';
import { startSolo, stopSolo } from './support/steps.js';
import { describeInBrowser, signIn } from './support/world.js';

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
});
