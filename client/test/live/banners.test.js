import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { createNodeDevice } from '@convoy/simulator/device/node-device';
import { createStore } from 'zustand/vanilla';
import { createBanners } from '../../src/live/banners.js';

function setUp() {
  const clock = createManualClock();
  const device = createNodeDevice({ clock });
  const store = createStore(() => ({ banner: null }));
  const banners = createBanners({ device, store });
  async function shownAfter(seconds) {
    await clock.advance(seconds * 1000);
    banners.tick();
    return store.getState().banner?.text;
  }
  return { device, banners, shownAfter };
}

test('a join waits behind a new destination, of which only the latest is shown', async () => {
  const { banners, shownAfter } = setUp();
  banners.show({ kind: 'destination', text: 'Castle' });
  banners.show({ kind: 'member', text: 'Camper joined' });
  banners.show({ kind: 'destination', text: 'Harbour' });

  assert.equal(await shownAfter(14), 'Harbour');
  assert.equal(await shownAfter(1), 'Camper joined');
  assert.equal(await shownAfter(5), undefined);
});

test('joins in quick succession are each shown', async () => {
  const { banners, shownAfter } = setUp();
  banners.show({ kind: 'member', text: 'Camper joined' });
  banners.show({ kind: 'member', text: 'Red van joined' });

  assert.deepEqual([await shownAfter(1), await shownAfter(4)], ['Camper joined', 'Red van joined']);
});

test('a banner is still there when a locked phone is picked up', async () => {
  const { device, banners, shownAfter } = setUp();
  await device.lock();
  banners.show({ kind: 'destination', text: 'Castle' });
  await shownAfter(600);
  await device.unlock();

  assert.equal(await shownAfter(1), 'Castle');
});
