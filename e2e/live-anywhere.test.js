import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceM, movePoint } from '@convoy/core/geo/distance';
import { pointAlong, prepareLine } from '@convoy/core/route/line';

import { CLI, spawnServer } from '../backend/test/support/process.js';
import { launchBrowser, needsBrowser } from './support/browser.js';
import { openPhone } from './support/driver.js';
import { showing } from './support/live-trip.js';
import { driveTogether, signIn } from './support/world.js';

const SPEED_KMH = 54;
const START_M = { 'Red van': 200, Camper: 500, Roadster: 0 };
const WITHIN_M = 20;

/** Hairpins up a pass in the Andes, with a point every 10 m. */
function mountainRoad() {
  const points = [{ lat: -32.856, lon: -70.145 }];
  for (let atM = 0; atM < 10_000; atM += 10) {
    points.push(movePoint(points.at(-1), 40 + 100 * Math.sin(atM / 90), 10));
  }
  return prepareLine(points);
}

async function addDriver(t, { server, browser }, name, at) {
  const { token, user } = await server.signUp(name);
  const call = (method, path, body) => server.call(method, path, { token, body });
  const { body: vehicle } = await call('POST', '/vehicles', { name, fuelType: 'petrol', capacity: 50 });
  const phone = await openPhone(browser);
  t.after(() => phone.close());
  await phone.moveTo(at);
  await phone.page.goto(server.url);
  await signIn(phone, user.email);
  return { ...phone, name, call, vehicle };
}

/** Matches any gap within WITHIN_M of `gapM`, as `write` spells it. */
const about = (gapM, write) =>
  `(${[-WITHIN_M, -10, 0, 10, WITHIN_M].map((offM) => write(gapM + offM)).join('|')})`;
const inMetres = (gapM) => about(gapM, (m) => `${m} m`);
const inKm = (gapM) => about(gapM, (m) => `${(m / 1000).toFixed(2)} km`);

test(
  'on a fresh server with no map, three cars with no destination each show the right order and gaps',
  { skip: needsBrowser() },
  async (t) => {
    const server = await spawnServer(t, [process.execPath, CLI, '--port', '0']);
    const browser = await launchBrowser();
    const road = mountainRoad();
    const phones = [];
    for (const [name, atM] of Object.entries(START_M)) {
      phones.push(await addDriver(t, { server, browser }, name, pointAlong(road, atM)));
    }
    t.after(() => browser.close());
    const [van, camper, roadster] = phones;
    await driveTogether(phones, []);
    assert.ok(distanceM(pointAlong(road, 200), pointAlong(road, 500)) < 200, 'the road is far from straight');
    await showing(van, 'glance', /~\d+ m.*direct/).waitFor();
    await van.sees(/^This server has no map here$/);

    const startedAt = performance.now();
    const driving = setInterval(() => {
      const drivenM = ((performance.now() - startedAt) / 1000) * (SPEED_KMH / 3.6);
      for (const phone of phones) {
        const fix = { ...pointAlong(road, START_M[phone.name] + drivenM), speedKmh: SPEED_KMH };
        phone.moveTo(fix).catch(() => {});
      }
    }, 250);
    t.after(() => clearInterval(driving));

    const seesGap = (phone, id, pattern) =>
      showing(phone, id, new RegExp(pattern)).waitFor({ timeout: 120_000 });
    await seesGap(van, 'glance-ahead', `^Ahead${inMetres(300)}\\d+ s ·Camper$`);
    await seesGap(van, 'glance-behind', `^Behind${inMetres(200)}\\d+ s ·Roadster$`);
    await seesGap(camper, 'last-car', `^Last ${inMetres(500)}$`);
    await seesGap(roadster, 'first-car', `^First ${inMetres(500)}$`);
    for (const phone of phones) {
      const called = ({ name }) => (name === phone.name ? 'You' : name);
      await phone.tab('Convoy').click();
      await seesGap(phone, 'order-row', `^1${called(camper)}Front`);
      await seesGap(phone, 'order-row', `^2${called(van)}Leader${inKm(300)}`);
      await seesGap(phone, 'order-row', `^3${called(roadster)}${inKm(200)}`);
      assert.equal(await phone.page.getByTestId(/^banner-(?!member)/).count(), 0);
      assert.deepEqual(phone.errors, []);
      if (process.env.SCREENSHOT_DIR) await phone.screenshot(process.env.SCREENSHOT_DIR, phone.name);
    }
  },
);
