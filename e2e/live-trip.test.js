import assert from 'node:assert/strict';
import { test } from 'node:test';

import { movePoint } from '@convoy/core/geo/distance';

import { addCar, chooseInMenu, dismissBanners, onRoute, showing } from './support/live-trip.js';
import { ALDERFORD, HIGHMERE, MILLBECK, SUMMIT } from './support/places.js';
import { describeInBrowser, driveTogether } from './support/world.js';

describeInBrowser('Live Trip', {}, (world) => {
  test('check 4: the car at 5 km is first, and the car at 2 km shows a gap of 3.0 km', async (t) => {
    const camper = await world.driver(t, 'Camper', { at: MILLBECK });
    const van = await world.driver(t, 'Red van', { at: MILLBECK });
    const trip = await driveTogether([camper, van], [SUMMIT, HIGHMERE]);
    await van.moveTo(onRoute(trip, 5000));
    await camper.moveTo(onRoute(trip, 2000));

    await showing(camper, 'glance-ahead', /3\.0 km.*Red van/).waitFor();
    await camper.page.getByLabel('You are car 2 of 2').waitFor();
    await camper.tab('Convoy').click();
    await showing(camper, 'order-row', '3.0 km').waitFor();
    const [first, second] = await camper.testId('order-row').allTextContents();
    assert.match(first, /^1Red vanFront0 km\/h/);
    assert.match(second, /^2YouLeader3\.0 km0 km\/h/);
    await showing(camper, 'car-label', /^1.*Red van· 0$/).waitFor();
    await showing(camper, 'car-label', /^2.*You· 0$/).waitFor();

    await van.tab('Convoy').click();
    await showing(van, 'order-row', /^1YouFront/).waitFor();
    await showing(van, 'order-row', /^2CamperLeader3\.0 km/).waitFor();
  });

  test('check 5: a change of destination shows its banner and the new ETA on all three phones', async (t) => {
    const phones = [];
    for (const name of ['Red van', 'Camper', 'Roadster'])
      phones.push(await world.driver(t, name, { at: MILLBECK }));
    const [leader] = phones;
    await driveTogether(phones, [SUMMIT]);
    const etaOf = async (phone, place) =>
      (
        await showing(phone, 'destination-chip', place)
          .filter({ hasText: /\d:\d\d · / })
          .textContent()
      ).match(/\d+:\d\d/)[0];
    const before = await Promise.all(phones.map((phone) => etaOf(phone, 'Summit')));

    await chooseInMenu(leader, 'Change destination');
    await leader.fill('Search', 'Eastwick');
    await leader
      .button(/Eastwick/)
      .first()
      .click();
    await leader.tap('Change the route');

    const seen = phones.map(async (phone, i) => {
      await showing(phone, 'banner-destination', /Destination changed to .*Eastwick/).waitFor();
      assert.notEqual(await etaOf(phone, 'Eastwick'), before[i]);
    });
    await Promise.all(seen);
  });

  test("check 6: B's arrival shows on the first stop for everyone, and B is guided to the second", async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK });
    const b = await world.driver(t, 'Blue estate', { at: MILLBECK });
    const { line } = await world.roads.route([MILLBECK, SUMMIT]);
    const fuelStop = { label: 'Fuel stop', ...onRoute({ route: { line } }, 1500) };
    const trip = await driveTogether(
      [leader, b],
      [{ label: fuelStop.label, lat: fuelStop.lat, lon: fuelStop.lon }, SUMMIT, HIGHMERE],
    );
    await b.button(/^Next stop Fuel stop/).waitFor();

    await b.moveTo(onRoute(trip, 1420));

    await leader.button(/^Next stop Fuel stop.*reached by Blue estate$/).waitFor();
    await b.button('Reached stop Fuel stop, reached by Blue estate').waitFor();
    await b.button(/^Next stop Summit, arriving/).waitFor();
  });

  test('a stop that was driven past can be skipped with one tap, and is not marked reached', async (t) => {
    const phone = await world.driver(t, 'Red van', { at: MILLBECK });
    const trip = await driveTogether([phone], [SUMMIT, HIGHMERE]);
    await phone.button(/^Next stop Summit/).waitFor();

    await phone.moveTo(onRoute(trip, trip.route.stopsM[trip.stops[0].id] + 600, 50));
    await phone.tap('Skip Summit');

    await phone.button('Skipped stop Summit').waitFor();
    assert.deepEqual((await phone.call('GET', `/trips/${trip.id}`)).body.arrivals, []);
  });

  test('check 8: a range of 60 km is highlighted on every phone', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK });
    const vehicle = { name: 'Small tank', capacity: 6, seedConsumption: 10 };
    const low = await world.driver(t, 'Roadster', { at: MILLBECK, vehicle });
    await driveTogether([leader, low], [HIGHMERE]);

    for (const [phone, name] of [
      [leader, 'Roadster'],
      [low, 'You'],
    ]) {
      await phone.tab('Fuel · 1 low').click();
      await phone.button(`${name}, Low, 60 km, 100%, Petrol · Small tank`).waitFor();
      const grounds = await phone
        .testId('fuel-row')
        .evaluateAll((rows) => rows.map((row) => getComputedStyle(row).backgroundColor));
      assert.equal(new Set(grounds).size, 2);
      assert.equal(await showing(phone, 'fuel-row', 'Low').count(), 1);
    }
  });

  test('a signal takes two taps, marks its car on the other phone, and says when it is not sent', async (t) => {
    const van = await world.driver(t, 'Red van', { at: MILLBECK });
    const camper = await world.driver(t, 'Camper', {
      at: MILLBECK,
      permissions: ['geolocation', 'microphone'],
    });
    const trip = await driveTogether([van, camper], [SUMMIT, HIGHMERE]);
    await van.moveTo(onRoute(trip, 1500));
    await showing(van, 'glance-behind', '1.5 km').waitFor();

    await camper.tap('Signal');
    await camper.testId('talk-button').click({ trial: true });
    await camper.tap('Broken down');
    await camper.button('Signal: Broken down, Sent').waitFor();
    await showing(van, 'banner-signal', 'Camper has broken down.')
      .getByRole('button', { name: 'Guide me there' })
      .click();
    await showing(van, 'guidance', 'Camper').waitFor();
    assert.equal(await showing(camper, 'guidance', 'Red van').count(), 0);
    await van.tap('Show the convoy');
    await showing(van, 'car-label', /Camper.*Broken down/).waitFor();
    await van.tab('Convoy').click();
    await van.button(/^2, Camper, Broken down, 1\.5 km.*1\.5 km away/).waitFor();

    await camper.context.setOffline(true);
    await camper.testId('banner-offline').waitFor();
    await camper.tap(/^Signal/);
    await camper.tap('Clear my signal');
    await camper.button('Signal: All clear, Not sent').waitFor();
    await showing(camper, 'banner-unsent-signal', 'The others still see your signal').waitFor();
    await camper.context.setOffline(false);
    await camper.button('Signal').waitFor();
    await showing(van, 'order-row', 'Broken down').waitFor({ state: 'hidden' });
  });

  test('cars off the route keep their gap and say how far away they are, and a row offers the way there', async (t) => {
    const phone = await world.driver(t, 'Red van', { at: MILLBECK });
    const trip = await driveTogether([phone], [SUMMIT, HIGHMERE]);
    for (const [name, at] of [
      ['Camper', ALDERFORD],
      ['Roadster', movePoint(ALDERFORD, 180, 400)],
    ]) {
      (await addCar(t, world, trip, { name })).park(at);
    }
    const late = await world.server.signUp('Latecomer');
    const asLate = (path, body) => world.server.call('POST', path, { token: late.token, body });
    const { body: vehicle } = await asLate('/vehicles', { name: 'Van', fuelType: 'petrol', capacity: 50 });
    await asLate('/trips/join', { code: trip.inviteCode, vehicleId: vehicle.id });

    await phone.tab('Convoy').click();
    await showing(phone, 'order-row', /Latecomer.*Not started yet/).waitFor();
    await showing(phone, 'order-row', /^3.*Off route~0\.40 km~\d\.\d km away/).waitFor();
    await showing(phone, 'order-row', /Camper.*Off route.*~3\.6 km away/).click();
    await phone.tap('Guide me there');
    await showing(phone, 'guidance', 'Camper').waitFor();
  });

  test('a refuel is logged from the Fuel tab', async (t) => {
    const phone = await world.driver(t, 'Red van', { at: MILLBECK });
    await driveTogether([phone], [HIGHMERE]);
    await phone.tab('Fuel').click();
    await phone.tap('Log a refuel');
    await phone.fill('Amount', '35,5');
    const uploaded = phone.page.waitForResponse(
      (response) => response.url().includes('/refuels') && response.request().method() !== 'GET',
    );
    await phone.tap('Save refuel');
    assert.equal((await (await uploaded).json()).amount, 35.5);
  });

  test('offline, the cars stay as stale, guidance goes on and talk says No connection', async (t) => {
    const phone = await world.driver(t, 'Camper', {
      at: MILLBECK,
      permissions: ['geolocation', 'microphone'],
    });
    const trip = await driveTogether([phone], [SUMMIT, HIGHMERE]);
    await addCar(t, world, trip, { name: 'Red van', atM: 900 });
    await showing(phone, 'car-label', 'Red van· 0').waitFor();
    await dismissBanners(phone);

    await phone.context.setOffline(true);
    await phone.testId('banner-offline').waitFor();
    await showing(phone, 'car-label', 'Red van· stale').waitFor();
    await showing(phone, 'talk-button', 'No connection').waitFor();
    assert.equal(await phone.testId('talk-button').isDisabled(), true);

    const atM = trip.route.stopsM[trip.stops[0].id];
    await phone.moveTo(onRoute(trip, atM - 100, 40));
    await showing(phone, 'guidance', '100 m').filter({ hasText: 'Arrive at Summit' }).waitFor();

    await phone.context.setOffline(false);
    await showing(phone, 'car-label', 'Red van· 0').waitFor();
    await phone.button('Hold to talk').waitFor();
  });

  test('with a destination off the map, the cars still have an order, and the warning can be put away', async (t) => {
    const phone = await world.driver(t, 'Camper', { at: MILLBECK });
    const trip = await driveTogether([phone], [{ label: 'Paris', lat: 48.8566, lon: 2.3522 }]);
    const van = await addCar(t, world, trip, { name: 'Red van' });
    van.park(ALDERFORD);

    await showing(phone, 'car-label', 'Red van').waitFor();
    await showing(phone, 'glance', /~[\d.]+ km.*direct.*Red van/).waitFor();
    await phone.testId('banner-no-route').getByRole('button', { name: 'Dismiss' }).click();
    await phone.testId('banner-no-route').waitFor({ state: 'hidden' });
    await phone.tab('Convoy').click();
    await phone.sees(trip.routeProblem.message);
  });

  test('location that is denied mid-drive shows a red banner with Open Settings', async (t) => {
    const phone = await world.driver(t, 'Camper', { at: MILLBECK });
    await driveTogether([phone], [HIGHMERE]);
    await phone.testId('car-marker').waitFor();
    await phone.setLocationPermission('denied');
    await showing(phone, 'banner-location', 'Recording is paused')
      .getByRole('button', { name: 'Open Settings' })
      .waitFor();
  });
});
