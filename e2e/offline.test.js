import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tileAt } from '@convoy/core/geo/tiles';
import { startSignal } from '../simulator/test/support/signal.js';
import { until } from '../simulator/test/support/until.js';
import { chooseInMenu, onRoute, showing } from './support/live-trip.js';
import { HIGHMERE, MILLBECK, SUMMIT } from './support/places.js';
import { describeInBrowser, driveTogether } from './support/world.js';

const keptTiles = ({ page }) =>
  page.evaluate(async () => (await (await caches.open('route-tiles')).keys()).map(({ url }) => url));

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
    const { atM, instruction } = trip.route.steps.at(-2);
    const ahead = onRoute(trip, atM - 100, 40);
    const lastTile = tileAt(HIGHMERE, 14);
    await until(async () => (await keptTiles(phone)).some((url) => url.endsWith(lastTile)), 'the tiles');
    await phone.page.evaluate(() => navigator.serviceWorker.ready);

    const devtools = await phone.context.newCDPSession(phone.page);
    await devtools.send('Network.clearBrowserCache');
    signal.cut();
    await phone.context.setOffline(true);
    await phone.moveTo(ahead);
    const drawn = phone.page.waitForResponse((answer) => answer.url().includes('/tiles/') && answer.ok());
    await phone.page.reload();

    await phone.testId('banner-offline').waitFor();
    await showing(phone, 'guidance', '100 m').filter({ hasText: instruction }).waitFor();
    await phone.testId('car-marker').waitFor();
    await phone.sees('Invented sample region');
    await drawn;
    if (process.env.SCREENSHOT_DIR) await phone.screenshot(process.env.SCREENSHOT_DIR, 'offline reload');

    await chooseInMenu(phone, 'End trip');
    await phone.tap('End trip');
    await until(async () => (await keptTiles(phone)).length === 0, 'the tiles to be erased');
  });
});
