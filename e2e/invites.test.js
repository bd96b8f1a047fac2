import assert from 'node:assert/strict';
import { test } from 'node:test';
import jsQR from 'jsqr';
import { devices } from 'playwright-core';
import { PNG } from 'pngjs';

import { parseInviteLink } from '../client/src/trips/invite-link.js';
import { until } from '../simulator/test/support/until.js';
import { describeInBrowser } from './support/world.js';

const LAKE = { label: 'Lake', lat: 46.1, lon: 7.6 };

describeInBrowser('inviting', {}, (world) => {
  async function planTrip(t, options) {
    const leader = await world.driver(t, 'Red van', options);
    const plan = { name: 'Sunday run', vehicleId: leader.vehicle.id, stops: [LAKE] };
    const { body: trip } = await leader.call('POST', '/trips', plan);
    return { leader, link: `${world.server.url}/join/${trip.inviteCode}`, code: trip.inviteCode };
  }

  test('the QR code scans as the invite link, and the shared text names the trip', async (t) => {
    const permissions = ['geolocation', 'clipboard-read', 'clipboard-write'];
    const { leader, link, code } = await planTrip(t, { permissions, deviceScaleFactor: 2 });
    await leader.page.reload();
    await leader.tap('Open trip');
    const picture = PNG.sync.read(await leader.page.getByRole('img', { name: /QR code/ }).screenshot());
    assert.equal(jsQR(new Uint8ClampedArray(picture.data), picture.width, picture.height).data, link);

    await leader.tap('Share');
    await leader.sees('Invite link copied.');
    assert.equal(
      await leader.page.evaluate(() => navigator.clipboard.readText()),
      `Join “Sunday run” on Convoy with the code ${code}: ${link}`,
    );

    await leader.tap('Start trip');
    await leader.sees(/A browser shares your position only while this page is on screen/);
  });

  test("a phone's browser offers to open the invite in the app, and a desktop's does not", async (t) => {
    const { link, code } = await planTrip(t);
    const atDesk = await world.driver(t, 'Roadster');
    await atDesk.page.goto(link);
    await atDesk.sees('Led by Red van');
    assert.equal(await atDesk.button('Open in the app').count(), 0);

    const member = await world.driver(t, 'Camper', { userAgent: devices['Pixel 7'].userAgent });
    await member.page.goto(link);
    // No app is installed here, so the address is caught on its way out.
    await member.page.evaluate(() => (window.open = (url) => (window.opened = url)));
    await member.tap('Open in the app');
    await until(() => member.page.evaluate(() => window.opened));
    const opened = await member.page.evaluate(() => window.opened);
    assert.match(opened, /^convoy:/);
    assert.deepEqual(parseInviteLink(opened), { code, serverUrl: world.server.url });
    await member.sees('Led by Red van');
  });
});
