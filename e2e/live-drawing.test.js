import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCar, CANILLO, onRoute, ORDINO, showing, SUMMIT } from './support/live-trip.js';
import { findLayoutFaults, watchDrawing } from './support/page-probes.js';
import { ANDORRA, describeInBrowser, driveTogether } from './support/world.js';

const SCREENS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];
const longName = (i) => `Number ${i} of the very long names`.padEnd(40, ' and on');

describeInBrowser('What Live Trip draws', { map: ANDORRA }, (world) => {
  async function drive(t, options) {
    const phone = await world.driver(t, 'Camper', { at: ORDINO, ...options });
    return { phone, trip: await driveTogether([phone], [SUMMIT, CANILLO]) };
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

  for (const count of [2, 12]) {
    test(`with ${count} cars and 40-character names, nothing overlaps or is cut off at any size`, async (t) => {
      const { phone, trip } = await drive(t);
      for (let i = 1; i < count; i++) await addCar(t, world, trip, { name: longName(i), atM: 450 * i });
      await phone
        .testId('car-marker')
        .nth(count - 1)
        .waitFor();
      await phone.testId('banner-member').waitFor({ state: 'hidden' });

      for (const screen of SCREENS) {
        await phone.page.setViewportSize(screen);
        for (const sheet of ['closed', 'open']) {
          await phone
            .testId('order-row')
            .first()
            .waitFor({ state: sheet === 'open' ? 'visible' : 'hidden' });
          assert.deepEqual(await findLayoutFaults(phone, count), [], `${screen.width} wide, sheet ${sheet}`);
          await phone.tab('Convoy').click();
        }
      }
    });
  }

  test('tapping a row finds that car, and Recentre brings the convoy back', async (t) => {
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
  });

  test('positions redraw a small part of the screen, and nothing at all in the background', async (t) => {
    const { phone, trip } = await drive(t, { beforeOpening: watchDrawing, reducedMotion: 'no-preference' });
    const van = await addCar(t, world, trip, { name: 'Red van', atM: 900, pace: 1 });
    await phone.tab('Convoy').click();
    await showing(phone, 'order-row', /Red van.*Front/).waitFor();
    await phone.testId('banner-member').waitFor({ state: 'hidden' });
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
