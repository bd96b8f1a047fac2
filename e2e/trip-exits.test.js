import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCar, chooseInMenu, onRoute, showing } from './support/live-trip.js';
import { HIGHMERE, MILLBECK, SUMMIT } from './support/places.js';
import { describeInBrowser, driveTogether, passGate } from './support/world.js';

describeInBrowser('What the ways out of a trip say', {}, (world) => {
  async function lead(t, names) {
    const phone = await world.driver(t, 'Red van', { at: MILLBECK });
    const trip = await driveTogether([phone], [SUMMIT, HIGHMERE]);
    const cars = [];
    for (const name of names) cars.push(await addCar(t, world, trip, { name, atM: 400 * (cars.length + 1) }));
    await phone.testId('car-marker').nth(names.length).waitFor();
    return { phone, trip, cars };
  }

  /** Drives 140 m from `fromM`, at a speed that the recorder believes. */
  async function driveOn(phone, trip, fromM) {
    for (let step = 0; step <= 4; step++) {
      await phone.moveTo(onRoute(trip, fromM + step * 35, 120));
      await phone.page.waitForTimeout(1000);
    }
  }

  test('an End made offline says that the others have not been told, until they have', async (t) => {
    const { phone, trip, cars } = await lead(t, ['Camper']);
    const guest = await world.server.signUp('Roadster');
    const call = (path, body) => world.server.call('POST', path, { token: guest.token, body });
    const { body: vehicle } = await call('/vehicles', { name: 'Coupé', fuelType: 'petrol', capacity: 40 });
    await call('/trips/join', { code: trip.inviteCode, vehicleId: vehicle.id });
    cars[0].park(onRoute(trip, 400));
    await cars[0].convoy.api.post(`/trips/${trip.id}/arrivals`, { stopId: trip.stops[0].id });
    await phone.button(/Summit.*reached by Camper$/).waitFor();
    await phone.context.setOffline(true);

    await chooseInMenu(phone, 'End trip');
    await phone.tap('End trip');
    await phone.sees('The others have not been told that you ended Over the pass');
    await phone.sees(/Camper\d+:\d\d.*Today/);
    await phone.sees('Did not start');
    assert.equal(await phone.text('Trip ended').count(), 0);
    await phone.tap('Done');
    await phone.sees('Where to today?');
    await phone.sees('The others have not been told');

    await phone.context.setOffline(false);
    await phone.text('The others have not been told').waitFor({ state: 'hidden' });
    assert.equal((await phone.call('GET', `/trips/${trip.id}`)).body.status, 'ended');
  });

  test('the dialogs name the next leader, mark who paused or left, and offer no Cancel for a sent call', async (t) => {
    const { phone, cars } = await lead(t, ['Camper', 'Roadster', 'Pickup']);
    await cars[0].convoy.live.pause();
    await cars[2].convoy.live.leave();

    await chooseInMenu(phone, 'Leave trip');
    await phone.sees('Roadster becomes the leader. Your drive is too short to be saved.');
    await phone.tap('Cancel');
    await chooseInMenu(phone, 'Remove member');
    await phone.button(/^Pickup, Has left/).waitFor();
    await phone.tap('Close');

    let hold;
    const held = new Promise((resolve) => (hold = resolve));
    await phone.page.route('**/leader', hold);
    await chooseInMenu(phone, 'Transfer leader');
    await phone.tap(/^Camper, Paused/);
    await phone.tap('Transfer leader');
    await phone.button('Cancel').waitFor({ state: 'hidden' });
    await (await held).continue();
    await showing(phone, 'banner-leader', 'Camper now leads the trip').waitFor();
  });

  test('Home names who is talking', async (t) => {
    const { phone, cars } = await lead(t, ['Camper']);
    await chooseInMenu(phone, /^Back to Home/);

    cars[0].convoy.talk.press();
    const speaking = setInterval(() => cars[0].device.microphone.feed(new Float32Array(1600)), 100);
    t.after(() => clearInterval(speaking));

    await phone.sees('Camper is talking');
  });

  test('a summary waits for a solo drive, and then covers every leg', async (t) => {
    const { phone, trip } = await lead(t, []);
    for (const fromM of [0, 140]) {
      await driveOn(phone, trip, fromM);
      await chooseInMenu(phone, 'Pause');
      await phone.sees('Your drive is saved.');
      await phone.tap('Pause');
      if (fromM === 0) for (const label of ['Open trip', 'Resume trip']) await phone.tap(label);
      else await phone.tap('Start solo drive');
      await passGate(phone);
    }

    await phone.call('POST', `/trips/${trip.id}/end`, {});
    const learned = phone.page.waitForResponse(`**/trips/${trip.id}`);
    await phone.page.reload();
    await learned;
    await phone.tap('Stop');
    await phone.tap(/^(Done|Save)$/);

    await phone.sees('Trip ended');
    await phone.tap('Discard');
    await phone.sees('Discard these 2 drives?');
  });
});
