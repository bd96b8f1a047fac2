import assert from 'node:assert/strict';
import { test } from 'node:test';

import { showing } from './support/live-trip.js';
import { MILLBECK } from './support/places.js';
import { describeInBrowser, passGate } from './support/world.js';

describeInBrowser('Solo Drive', {}, (world) => {
  test('shows my position, speed and fuel, guides to a destination, and opens no socket', async (t) => {
    const vehicle = { capacity: 40, seedConsumption: 8 };
    const phone = await world.driver(t, 'Camper', { at: { ...MILLBECK, speedKmh: 36 }, vehicle });
    await phone.tap('Start solo drive');
    await phone.sees(/100%/);
    await passGate(phone);
    await phone.testId('car-marker').waitFor();
    for (const reading of ['Speed: 36 km/h', 'Fuel: 100%', 'Range: 500 km'])
      await phone.page.getByLabel(reading).waitFor();

    await phone.tap('Set a destination');
    await phone.fill('Search', 'Highmere');
    await phone
      .button(/^Highmere/)
      .first()
      .click();
    await showing(phone, 'destination-chip', /Highmere.*\d:\d\d · Typical/).waitFor();
    await showing(phone, 'guidance', /\d k?m/).waitFor();

    await phone.tap('Drive menu');
    await phone.tap('Stop guidance');
    await phone.button('Set a destination').waitFor();
    assert.deepEqual(phone.sockets, []);
  });
});
