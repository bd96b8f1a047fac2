import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runDemoCommand } from '../simulator/test/support/demo-command.js';
import { launchBrowser, needsBrowser } from './support/browser.js';
import { openPhone } from './support/driver.js';
import { chooseInMenu, showing } from './support/live-trip.js';

const OTHERS = ['Red van', 'Blue coupé', 'Green hatch', 'Old roadster', 'Camper'];

async function seesSixCarsDriving(phone) {
  await phone.sees(/^of 6$/i);
  for (const name of [...OTHERS, 'You']) await phone.sees(name);
  const gapAhead = phone.text(/^\d+ m$/).first();
  const before = await gapAhead.textContent();
  await gapAhead.filter({ hasNotText: before }).waitFor();
  assert.equal(await phone.text(/Recording is paused|No GPS yet/).count(), 0);
}

test(
  'the demo’s link opens Live Trip among six cars and shows a signal, also after leaving',
  { skip: needsBrowser() },
  async (t) => {
    const { link } = await runDemoCommand(t);
    const browser = await launchBrowser();
    const phone = await openPhone(browser, { permissions: [] });
    t.after(() => phone.close().then(() => browser.close()));

    await phone.page.goto(link);
    await seesSixCarsDriving(phone);
    await showing(phone, 'car-label', /Old roadster.*Need a stop/).waitFor();
    await chooseInMenu(phone, 'Leave trip');
    await phone.tap('Leave trip');
    await phone.sees(/You left the trip/);
    // Home lies under the summary.
    await phone.page.getByText('Start solo drive').waitFor({ state: 'attached' });
    assert.equal(await phone.page.getByText(/Confirm your e-mail/).count(), 0);
    await phone.page.reload();
    await seesSixCarsDriving(phone);

    assert.deepEqual([phone.errors, phone.hosts()], [[], [new URL(link).host]]);
  },
);
