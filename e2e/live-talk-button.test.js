import assert from 'node:assert/strict';
import { test } from 'node:test';

import { until } from '../simulator/test/support/until.js';
import { showing } from './support/live-trip.js';
import { HIGHMERE, MILLBECK } from './support/places.js';
import { describeInBrowser, driveTogether } from './support/world.js';
import { readHardware, watchHardware } from './voice/page-probes.js';

const FAKE_MICROPHONE = ['--use-fake-device-for-media-stream'];
const ALLOWED = { at: MILLBECK, permissions: ['geolocation', 'microphone'] };

describeInBrowser('The talk button', { flags: FAKE_MICROPHONE }, (world) => {
  test('stays held while the finger slides off it, shows who talks, and refuses a second speaker', async (t) => {
    const speaker = await world.driver(t, 'Red van', {
      ...ALLOWED,
      hasTouch: true,
      beforeOpening: ({ page }) => page.addInitScript(watchHardware),
    });
    const listener = await world.driver(t, 'Camper', ALLOWED);
    await driveTogether([speaker, listener], [HIGHMERE]);
    const { x, y } = await speaker.button('Hold to talk').boundingBox();
    const devtools = await speaker.context.newCDPSession(speaker.page);
    const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

    await touch('touchStart', { x: x + 50, y: y + 50 });
    await listener.button('Red van is talking').waitFor();
    for (const slid of [40, 120, 220]) await touch('touchMove', { x: x + 50 - slid, y: y + 50 - slid });
    const secondsLeft = async () => Number(/\d+/.exec(await speaker.text(/\d+ s left/).textContent()));
    const afterSliding = await secondsLeft();
    await until(async () => (await secondsLeft()) <= afterSliding - 2);

    await listener.testId('talk-button').click();
    await listener.sees('Someone is talking');

    await touch('touchEnd');
    await listener.button('Hold to talk').waitFor();
    await speaker.button('Hold to talk').waitFor();
    const { buzzes, microphone } = await speaker.page.evaluate(readHardware);
    assert.deepEqual([buzzes, microphone], [0, false], 'the release ended it, and not the time limit');
  });

  test('is disabled, with a link to Settings, when the microphone is denied', async (t) => {
    const phone = await world.driver(t, 'Red van', { at: MILLBECK });
    await driveTogether([phone], [HIGHMERE]);
    await showing(phone, 'talk-button', 'Mic is off').waitFor();
    assert.equal(await phone.testId('talk-button').isDisabled(), true);

    const advice = phone.page
      .waitForEvent('dialog')
      .then((dialog) => dialog.dismiss().then(() => dialog.message()));
    await phone.page.getByRole('link', { name: 'Allow the microphone in Settings' }).click();
    assert.match(await advice, /Microphone/);
  });
});
