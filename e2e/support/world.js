import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';

import { startTestServer, TEST_PASSWORD } from '../../backend/test/support/server.js';
import { openTestRoads } from '../../test-support/maps.js';
import { needsShared } from '../../test-support/needs.js';
import { launchBrowser, needsBrowser } from './browser.js';
import { openPhone } from './driver.js';

export const ANDORRA = 'andorra-2025';

/**
 * A suite with Chromium and the real server, on a `map` from ../shared or else the sample region.
 * `define` gets the world, whose `server`, `roads` and `browser` are there once the tests run.
 * `serverOptions` may be an async function. WEB_DIR names another web build than frontend/dist.
 */
export function describeInBrowser(
  title,
  { map = null, flags, serverOptions = () => ({}), skip } = {},
  define,
) {
  describe(title, { skip: needsBrowser() || (map && needsShared()) || skip }, () => {
    const world = { phone, driver };

    before(async () => {
      world.roads = await openTestRoads(map);
      const options = { roads: world.roads, webDir: process.env.WEB_DIR, ...(await serverOptions()) };
      world.server = await startTestServer(null, options);
      world.browser = await launchBrowser(flags);
    });

    after(async () => {
      await world.browser?.close();
      await world.server?.close();
      await world.roads?.close();
    });

    /** A phone with the app open. Test `t` fails if the page throws or contacts another host. */
    async function phone(t, { url = world.server.url, path = '/', at, beforeOpening, ...options } = {}) {
      const opened = await openPhone(world.browser, options);
      t.after(async () => {
        if (process.env.SCREENSHOT_DIR) await opened.screenshot(process.env.SCREENSHOT_DIR, t.name);
        await opened.close();
        assert.deepEqual(opened.errors, []);
        assert.deepEqual(opened.hosts(), [new URL(url).host]);
      });
      if (at) await opened.moveTo(at);
      await beforeOpening?.(opened);
      await opened.page.goto(url + path);
      return opened;
    }

    /** A phone on Home, signed in to a new account that has one vehicle, with `call` for its API. */
    async function driver(t, name, { vehicle, ...options } = {}) {
      const { token, user } = await world.server.signUp(name);
      const call = (method, path, body) => world.server.call(method, path, { token, body });
      const added = await call('POST', '/vehicles', {
        name: 'Estate',
        fuelType: 'petrol',
        capacity: 50,
        ...vehicle,
      });
      const opened = await phone(t, options);
      await signIn(opened, user.email);
      return { ...opened, token, user, call, vehicle: added.body };
    }

    define(world);
  });
}

export async function signIn(phone, email, password = TEST_PASSWORD) {
  await phone.fill('E-mail address', email);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
  await phone.button('Sign in').waitFor({ state: 'hidden' });
}

/** From Home, through the location gate, into Live Trip. The phone needs a position. */
export async function enterTrip(phone) {
  await phone.page.reload();
  await phone.tap('Open trip');
  await phone.tap(/^(Start trip|Start driving|Resume trip)$/);
  await passGate(phone);
}

export async function passGate(phone) {
  await phone.tap('Start');
  await phone.text('Before you set off').waitFor({ state: 'hidden' });
}

/** Makes a trip through `stops` by the API, led by the first driver, and takes them all into Live Trip. */
export async function driveTogether([leader, ...others], stops, name = 'Over the pass') {
  const { body: trip } = await leader.call('POST', '/trips', { name, vehicleId: leader.vehicle.id, stops });
  await enterTrip(leader);
  for (const other of others) {
    await other.call('POST', '/trips/join', { code: trip.inviteCode, vehicleId: other.vehicle.id });
    await enterTrip(other);
  }
  return (await leader.call('GET', `/trips/${trip.id}`)).body;
}
