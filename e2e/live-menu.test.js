import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCar, chooseInMenu, showing } from './support/live-trip.js';
import { HIGHMERE, MILLBECK } from './support/places.js';
import { describeInBrowser, driveTogether } from './support/world.js';

describeInBrowser('The Live Trip menu', {}, (world) => {
  async function lead(t, others = []) {
    const phone = await world.driver(t, 'Red van', { at: MILLBECK });
    const trip = await driveTogether([phone], [HIGHMERE]);
    for (const [i, name] of others.entries()) await addCar(t, world, trip, { name, atM: 400 * (i + 1) });
    await phone.testId('car-marker').nth(others.length).waitFor();
    return { phone, trip, onServer: async () => (await phone.call('GET', `/trips/${trip.id}`)).body };
  }

  test('the leader removes a member, hands over after a failed call, and leaves', async (t) => {
    const { phone, trip, onServer } = await lead(t, ['Camper', 'Roadster']);

    await chooseInMenu(phone, 'Remove member');
    await phone.tap(/^Roadster/);
    await phone.tap('Remove member');
    await showing(phone, 'car-label', 'Roadster').waitFor({ state: 'hidden' });
    await chooseInMenu(phone, /^Invite/);
    const { inviteCode } = await onServer();
    assert.notEqual(inviteCode, trip.inviteCode);
    await showing(phone, 'invite-code', inviteCode).waitFor();
    await phone.tap('Close');

    await phone.page.route('**/leader', (route) => route.abort(), { times: 1 });
    await chooseInMenu(phone, 'Transfer leader');
    await phone.tap(/^Camper/);
    await phone.tap('Transfer leader');
    await phone.tap('Retry');
    await phone.sees('Camper now leads the trip');

    await phone.tap('Trip menu');
    await phone.button('Leave trip').waitFor();
    assert.equal(await phone.button(/End trip|Change destination|Edit itinerary|Remove member/).count(), 0);
    await phone.tap('Leave trip');
    await phone.sees('Leave this trip?');
    await phone.tap('Leave trip');
    await phone.testId('talk-button').waitFor({ state: 'hidden' });
  });

  test('End asks first, and Cancel keeps the trip going', async (t) => {
    const { phone, onServer } = await lead(t);
    await chooseInMenu(phone, 'End trip');
    await phone.tap('Cancel');
    assert.equal((await onServer()).status, 'active');

    await chooseInMenu(phone, 'End trip');
    await phone.sees('End the trip for everyone?');
    const ended = phone.page.waitForResponse('**/end');
    await phone.tap('End trip');
    await ended;
    assert.equal((await onServer()).status, 'ended');
    await phone.testId('talk-button').waitFor({ state: 'hidden' });
  });

  test('a destination picked by a long touch fails to save, and Retry saves it', async (t) => {
    const { phone } = await lead(t);
    await phone.page.route('**/itinerary', (route) => route.abort(), { times: 1 });
    await chooseInMenu(phone, 'Change destination');
    const { x, y, width, height } = await phone.testId('map').boundingBox();
    await phone.page.locator('[data-testid="map"] canvas').waitFor();
    const devtools = await phone.context.newCDPSession(phone.page);
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await phone.button(/^Use /).waitFor();
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await phone.tap(/^Use /);
    await phone.tap('Change the route');
    await phone.tap('Retry');
    await showing(phone, 'banner-destination', 'Destination changed').waitFor();
  });

  test('mute and night colours last through a visit to Home, and Pause stops sharing', async (t) => {
    const { phone, onServer } = await lead(t);
    const ink = () => phone.text('Just you so far').evaluate((text) => getComputedStyle(text).color);
    // Both are chosen, since the colours otherwise follow the real sun.
    async function inkOnReturn(mode) {
      await phone.tap('Trip menu');
      await phone.tab(mode).click();
      await phone.tap(/^Back to Home/);
      await phone.tap('Return to trip');
      await phone.button('Unmute guidance').waitFor();
      return ink();
    }
    await phone.tap('Mute guidance');
    assert.notEqual(await inkOnReturn('Night'), await inkOnReturn('Day'));

    await chooseInMenu(phone, 'Pause');
    await phone.sees('Pause for now?');
    const paused = phone.page.waitForResponse('**/pause');
    await phone.tap('Pause');
    await paused;
    assert.equal((await onServer()).members[0].paused, true);
    await phone.testId('talk-button').waitFor({ state: 'hidden' });
  });
});
