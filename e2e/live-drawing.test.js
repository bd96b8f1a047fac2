import assert from 'node:assert/strict';
import { test } from 'node:test';

import { movePoint } from '@convoy/core/geo/distance';

import { addCar, dismissBanners, onRoute, showing } from './support/live-trip.js';
import { findLayoutFaults, watchDrawing } from './support/page-probes.js';
import { ALDERFORD, HIGHMERE, MILLBECK, SUMMIT } from './support/places.js';
import { describeInBrowser, driveTogether } from './support/world.js';

const SCREENS = [
  // The open sheet leaves this phone 150 px of map, too little for twelve labels beside the talk button.
  { width: 320, height: 568, labelsWhenOpen: 3 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];
const longName = (i) => `Number ${i} of the very long names`.padEnd(40, ' and on');

async function drag({ page: { mouse } }, from, to) {
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 12 });
  await mouse.up();
}

describeInBrowser('What Live Trip draws', {}, (world) => {
  async function drive(t, options) {
    const phone = await world.driver(t, 'Camper', { at: MILLBECK, ...options });
    return { phone, trip: await driveTogether([phone], [SUMMIT, HIGHMERE]) };
  }

  test('names with accents, emoji, right-to-left text and markup stay text on the map', async (t) => {
    const { phone, trip } = await drive(t);
    const names = [
      'Coupé Ñ',
      '🚐 Van',
      'سيارة زرقاء',
      '<script>alert(1)</script>',
      '<img src=x onerror=alert(1)>',
    ];
    const alerts = [];
    phone.page.on('dialog', (dialog) => alerts.push(dialog.message()));
    for (const [i, name] of names.entries()) await addCar(t, world, trip, { name, atM: 700 * (i + 1) });

    for (const name of names) await showing(phone, 'car-label', name).waitFor();
    assert.equal(await phone.page.locator('.maplibregl-marker').locator('script, img').count(), 0);
    assert.deepEqual(alerts, []);
    const lefts = await showing(phone, 'car-label', names[2]).evaluate((label) =>
      [...label.children].map((text) => text.getBoundingClientRect().left),
    );
    assert.deepEqual(
      lefts,
      lefts.toSorted((a, b) => a - b),
      'place, name and speed keep their order',
    );
  });

  test('with 2 and 12 cars and 40-character names, nothing overlaps or is cut off at any size', async (t) => {
    const { phone, trip } = await drive(t);
    let cars = 1;
    for (const count of [2, 12]) {
      for (; cars < count; cars++) await addCar(t, world, trip, { name: longName(cars), atM: 450 * cars });
      await phone
        .testId('car-marker')
        .nth(count - 1)
        .waitFor();
      await dismissBanners(phone);

      for (const { labelsWhenOpen = count, ...screen } of SCREENS) {
        await phone.page.setViewportSize(screen);
        for (const open of [false, true]) {
          await phone
            .testId('order-row')
            .first()
            .waitFor({ state: open ? 'visible' : 'hidden' });
          const faults = await findLayoutFaults(phone, open ? Math.min(count, labelsWhenOpen) : count);
          assert.deepEqual(
            faults,
            [],
            `${count} cars, ${screen.width} wide, sheet ${open ? 'open' : 'closed'}`,
          );
          await phone.tab('Convoy').click();
        }
      }
    }

    await phone.tab('Convoy').click();
    await showing(phone, 'order-row', /^12/).click();
  });

  test('on a small phone, a long destination leaves room for a stop, and a banner stays clear of Talk', async (t) => {
    const phone = await world.driver(t, 'Camper', { at: ALDERFORD, viewport: { width: 320, height: 548 } });
    const trip = await driveTogether([phone], [SUMMIT, { ...HIGHMERE, label: longName(1) }]);
    await showing(phone, 'guidance', 'At the roundabout').waitFor();
    await addCar(t, world, trip, { name: 'Red van', atM: trip.route.stopsM[trip.stops[0].id] });
    await phone.button(/^Next stop Summit.*reached by Red van$/).waitFor();
    await dismissBanners(phone);
    const chip = await phone.testId('destination-chip').boundingBox();
    assert.ok(chip.width < 160, `${chip.width} px`);

    await phone.context.setOffline(true);
    await phone.testId('banner-offline').waitFor();
    await phone.tap('Signal');
    await phone.tap('Broken down');
    await phone.testId('banner-unsent-signal').waitFor();
    await phone.testId('destination-chip').waitFor({ state: 'hidden' });
    assert.deepEqual(await findLayoutFaults(phone, 0), []);

    await phone.context.setOffline(false);
    await phone.testId('destination-chip').waitFor();
  });

  test('a row finds its car, Recentre brings the convoy back, and the map and the sheet can be dragged', async (t) => {
    const { phone, trip } = await drive(t);
    await addCar(t, world, trip, { name: 'Red van', atM: 8000 });
    await phone.tab('Convoy').click();
    await showing(phone, 'order-row', /Red van.*Front/).click();
    await showing(phone, 'car-label', 'You').waitFor({ state: 'hidden' });
    await showing(phone, 'car-label', 'Red van').waitFor();

    await phone.tap('Recentre');
    await showing(phone, 'car-label', 'You').waitFor();
    await phone.tap('Follow me');
    await showing(phone, 'car-label', 'Red van').waitFor({ state: 'hidden' });

    await drag(phone, { x: 200, y: 300 }, { x: 120, y: 260 });
    await phone.button('Recentre').waitFor();
    const grip = await phone.testId('glance').boundingBox();
    await drag(phone, { x: 195, y: grip.y + 20 }, { x: 195, y: 830 });
    await phone.testId('order-row').first().waitFor({ state: 'hidden' });
    await drag(phone, { x: 195, y: (await phone.testId('glance').boundingBox()).y + 20 }, { x: 195, y: 200 });
    await phone.button(/^1, Red van/).waitFor();
  });

  test('a member 133 km away is pointed to from the edge, and the map stays on the convoy', async (t) => {
    const { phone, trip } = await drive(t);
    await addCar(t, world, trip, { name: 'Red van', atM: 900 });
    const far = await addCar(t, world, trip, { name: 'Roadster' });
    far.park(movePoint(MILLBECK, 270, 133_000));

    const pointer = phone.button(/^Find Roadster.*~133 km/);
    await pointer.waitFor();
    assert.deepEqual(await findLayoutFaults(phone, 2), []);
    assert.ok((await pointer.boundingBox()).x < 20, 'it stands at the western edge');
    const [mine, vans] = await Promise.all(
      ['You', 'Red van'].map((name) => phone.page.getByRole('img', { name, exact: true }).boundingBox()),
    );
    assert.ok(Math.hypot(mine.x - vans.x, mine.y - vans.y) > 100, 'the convoy fills the map');

    await pointer.click();
    await showing(phone, 'car-label', 'Roadster').waitFor();
  });

  test('positions redraw a small part of the screen, and nothing at all in the background', async (t) => {
    const { phone, trip } = await drive(t, { beforeOpening: watchDrawing, reducedMotion: 'no-preference' });
    const van = await addCar(t, world, trip, { name: 'Red van', atM: 900, pace: 1 });
    await phone.tab('Convoy').click();
    await showing(phone, 'order-row', /Red van.*Front/).waitFor();
    await dismissBanners(phone);
    const drawing = (method, ...args) =>
      phone.page.evaluate(([name, given]) => window.drawing[name](...given), [method, args]);

    await drawing('settle');
    const shown = await drawing('countOverPositions', 3);
    assert.ok(shown.mapDraws + shown.changes > 0, 'the probe sees drawing');
    assert.ok(
      shown.largestRender < shown.components / 2,
      `${shown.largestRender} of ${shown.components} components`,
    );

    await drawing('setVisibility', 'hidden');
    await drawing('settle');
    await phone.moveTo(onRoute(trip, 20, 30));
    van.followRoute({ atM: 1200 });
    const { mapDraws, changes, largestRender } = await drawing('countOverPositions', 4);
    assert.deepEqual({ mapDraws, changes, largestRender }, { mapDraws: 0, changes: 0, largestRender: 0 });

    await drawing('setVisibility', 'visible');
    await showing(phone, 'car-label', 'You· 30').waitFor();
  });
});
