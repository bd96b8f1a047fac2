import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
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
    await driver.sees('refuel log and learned consumption are erased');
    await driver.tap('Delete');
    await driver.sees('No vehicles yet');
    await driver.tab('History').click();
    await driver.testId('drive-card').last().click();
    await driver.sees('Fuel used');
  });

  test('gallons, a refuel that waits for the server, and a date in the future', async (t) => {
    const driver = await world.driver(t, 'Camper');
    await driver.tab('Settings').click();
    await driver.tab('UK gallons').click();
    await openRefuelLog(driver);
    await driver.sees('35.3 UK mpg');
    await driver.context.route('**/refuels', (route) => route.abort());
    await driver.tap('Log a refuel');
    await driver.fill('Amount', '10 gal');
    await driver.fill('Date', '2300-01-01T10:00');
    await driver.tap('Save refuel');
    await driver.sees('Choose today or an earlier date.');
    await driver.fill('Date', '2026-01-01T10:00');
    await driver.tap('Save refuel');
    await driver.sees('10.0 UK gal · Full');
    await driver.sees('Not backed up yet');
    await driver.tap('Back');
    await driver.sees('11.0 UK gal');
    await driver.sees('Not backed up yet');
  });

  test('an open form undoes no edit from another phone, and warns of a change to electric', async (t) => {
    const driver = await world.driver(t, 'Camper');
    const path = `/vehicles/${driver.vehicle.id}`;
    await driver.call('POST', `${path}/refuels`, { at: '2026-01-01', amount: 35, full: true });
    const edit = async () => {
      await driver.tap('Vehicle menu');
      await driver.tap('Edit vehicle');
    };
    await openRefuelLog(driver);
    await edit();
    await driver.call('PATCH', path, { capacity: 70 });
    for (const offline of [true, false]) await driver.context.setOffline(offline);
    await driver.page.getByText('875 km range').first().waitFor({ state: 'attached' });
    await driver.fill('Vehicle name', 'Tourer');
    await driver.tap('Save vehicle');
    await until(async () => (await driver.call('GET', path)).body.name === 'Tourer');
    assert.equal((await driver.call('GET', path)).body.capacity, 70);

    await edit();
    await driver.tab('Electric').click();
    await driver.sees('Learning starts afresh');
    await driver.fill('Battery capacity', '60');
    await driver.tap('Save vehicle');
    await driver.sees('from before the change of fuel');
    await driver.sees('35.0 L · Full');
    await driver.tap('Log a refuel');
    await driver.fill('Amount', '36');
    await driver.page.getByRole('checkbox', { name: 'Battery full' }).click();
    await driver.fill('Level after (optional)', '80');
    await driver.tap('Save refuel');
    await driver.sees('36.0 kWh · To 80%');
    await driver.sees('80% · 267 km range');
  });

  test('a fill far above the recorded driving is asked about', async (t) => {
    const driver = await world.driver(t, 'Camper');
    const path = `/vehicles/${driver.vehicle.id}`;
    const at = Date.UTC(2026, 0);
    await driver.call('POST', `${path}/refuels`, { at, amount: 40, full: true });
    await driver.call('PUT', `${path}/distances/${randomUUID()}`, { legs: [[at + 1, at + 2, 150_000]] });
    await openRefuelLog(driver);
    await driver.sees('76% · 475 km range');
    await logRefuel(driver, '35');
    await driver.sees('far more than the recorded driving explains');
    await driver.tab('Yes').click();
    await driver.tap('Save refuel');
    await driver.sees('was not recorded');
    await driver.sees('Assumed consumption');
  });
});
