import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { tileAt } from '@convoy/core/geo/tiles';
import { startSignal } from '../simulator/test/support/signal.js';
import { chooseInMenu, onRoute, showing } from './support/live-trip.js';
import { HIGHMERE, MILLBECK, SUMMIT } from './support/places.js';
import { describeInBrowser, driveTogether } from './support/world.js';

/** Asks seldom, since the cache answers one call at a time and the app is using it too. */
async function untilKeptTiles({ page }, holds) {
  const read = async () => (await (await caches.open('route-tiles')).keys()).map(({ url }) => url);
  for (let tries = 0; !holds(await page.evaluate(read)); tries += 1) {
    assert.ok(tries < 240, `Never: ${holds}`);
    await sleep(500);
  }
}

describeInBrowser('The web app with no signal', {}, (world) => {
  test('can be installed', async (t) => {
    const { context, page } = await world.phone(t);
    await page.evaluate(() => navigator.serviceWorker.ready);
    const devtools = await context.newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    const errorIds = installabilityErrors.map(({ errorId }) => errorId);
    // A test's browser context counts as a private window.
    assert.deepEqual(
      errorIds.filter((id) => id !== 'in-incognito'),
      [],
    );
  });

  test('Live Trip reloads with its map, route and guidance, and the tiles go with the trip', async (t) => {
    const signal = await startSignal(world.server.url);
    t.after(() => signal.close());
    const phone = await world.driver(t, 'Camper', { at: MILLBECK, url: signal.url });
    const trip = await driveTogether([phone], [SUMMIT, HIGHMERE]);
    const atM = trip.route.stopsM[trip.stops[0].id];
    const ahead = onRoute(trip, atM - 100, 40);
    const lastTile = tileAt(HIGHMERE, 14);
    await untilKeptTiles(phone, (urls) => urls.some((url) => url.endsWith(lastTile)));
    await phone.page.evaluate(() => navigator.serviceWorker.ready);

    const devtools = await phone.context.newCDPSession(phone.page);
    await devtools.send('Network.clearBrowserCache');
    signal.cut();
    await phone.context.setOffline(true);
    await phone.moveTo(ahead);
    const drawn = phone.page.waitForResponse((answer) => answer.url().includes('/tiles/') && answer.ok());
    await phone.page.reload();

    await phone.testId('banner-offline').waitFor();
    await showing(phone, 'guidance', '100 m').filter({ hasText: 'Arrive at Summit' }).waitFor();
    await phone.testId('car-marker').waitFor();
    await phone.sees('Invented sample region');
    await drawn;
    if (process.env.SCREENSHOT_DIR) await phone.screenshot(process.env.SCREENSHOT_DIR, 'offline reload');

    await chooseInMenu(phone, 'End trip');
    await phone.tap('End trip');
    await untilKeptTiles(phone, (urls) => urls.length === 0);
  });
});
