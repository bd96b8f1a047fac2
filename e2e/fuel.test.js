import assert from 'node:assert/strict';
import { test } from 'node:test';

import { until } from '../simulator/test/support/until.js';
import { driveNorth, withTimeLapse } from './support/fast-drive.js';
import { addVehicle, startSolo, stopSolo } from './support/steps.js';
import { describeInBrowser } from './support/world.js';

async function openRefuelLog(driver, vehicleName = 'Estate') {
  await driver.tab('Garage').click();
  await driver.text(vehicleName).click();
}

async function logRefuel(driver, amount) {
  await driver.tap('Log a refuel');
  await driver.fill('Amount', amount);
  await driver.tap('Save refuel');
}

describeInBrowser('the garage', {}, (world) => {
  test('check 7: 35 L over a recorded 500 km is learned as 7.0 L/100 km', async (t) => {
    const driver = await world.driver(t, 'Camper', { beforeOpening: withTimeLapse });
    await openRefuelLog(driver);
    await logRefuel(driver, '40');
    await driver.sees('Assumed consumption');
    await driver.tap('Back');

    await driver.tab('Home').click();
    await startSolo(driver);
    await driveNorth(driver, { from: world.roads.info.center, km: 500, speedKmh: 120, stepM: 1000 });
    await stopSolo(driver);
    await driver.sees('40.0 L');
    await driver.tap('Save');

    await openRefuelLog(driver);
    await driver.sees('20% · 125 km range');
    await logRefuel(driver, '35');
    await driver.sees('From 1 sample');
    assert.equal(await driver.testId('consumption').textContent(), '7.0 L/100 km');

    const onServer = async () => (await driver.call('GET', `/vehicles/${driver.vehicle.id}`)).body;
    await until(async () => (await onServer()).learnedConsumption?.toFixed(1) === '7.0');
    assert.equal((await onServer()).currentLevel, 50);

    await driver.tap('Back');
    await driver.tab('Settings').click();
    await driver.tab('Miles').click();
    await driver.tab('Garage').click();
    await driver.sees('33.6 US mpg');
    await driver.sees('444 mi range');
  });

  test('a form takes a decimal comma, names what is wrong, and keeps the rest', async (t) => {
    const driver = await world.driver(t, 'Camper');
    await driver.tab('Garage').click();
    await addVehicle(driver, { name: 'Van', capacity: ' 62,5 ' });
    await driver.text('62.5 L').click();

    await driver.tap('Log a refuel');
    await driver.fill('Odometer (optional)', '123 456');
    await driver.fill('Amount', '35x');
    await driver.tap('Save refuel');
    await driver.page.getByRole('dialog').getByRole('alert').waitFor();
    await driver.tap('Cancel');
    await driver.tap('Keep editing');
    await driver.fill('Amount', '35,5');
    await driver.tap('Save refuel');
    await driver.sees('35.5 L · Full');
    await driver.sees(/odometer 123.?456 km/);

    await driver.tap('Delete refuel');
    await driver.tap('Delete');
    await driver.sees('No refuels yet');
  });

  test('deleting a vehicle keeps its drives', async (t) => {
    const driver = await world.driver(t, 'Camper', { beforeOpening: withTimeLapse });
    await startSolo(driver);
    await driveNorth(driver, { from: world.roads.info.center, km: 1 });
    await stopSolo(driver);
    await driver.tap('Save');

    await openRefuelLog(driver);
    await driver.tap('Vehicle menu');
    await driver.tap('Delete vehicle');
    await driver.tap('Delete');
    await driver.sees('No vehicles yet');
    await driver.tab('History').click();
    await driver.testId('drive-card').last().click();
    await driver.sees('Fuel used');
  });
});
