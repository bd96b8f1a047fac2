// Each test floods the map as one caller, and counts how much of the flood is answered before another caller is.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestRoads } from '../../../test-support/maps.js';
import { addDriver, bodyOf } from '../support/drivers.js';
import { ALDERFORD, EASTWICK, HIGHMERE, WESTHAVEN } from '../support/map-fixtures.js';
import { startTestServer } from '../support/server.js';

const FLOOD = 60;
const LONG_WAY = Array.from({ length: 26 }, (_, index) => [WESTHAVEN, HIGHMERE, EASTWICK][index % 3]);

/**
 * A server whose map takes calls only when all of a flood, and then one more, have come over the network.
 * `order` lists the callers as their calls to `method` end.
 */
async function floodedServer(t, method) {
  const roads = await openTestRoads();
  const held = [];
  const order = [];
  let onFlooded;
  const flooded = new Promise((resolve) => (onFlooded = resolve));
  async function heldCall(...args) {
    const isFlood = held.length < FLOOD;
    await new Promise((resolve) => {
      if (held.push(resolve) === FLOOD) onFlooded();
      if (!isFlood) held.forEach((release) => release());
    });
    return roads[method](...args).finally(() => order.push(isFlood ? 'flood' : 'other'));
  }
  const server = await startTestServer(t, {
    roads: { ...roads, [method]: heldCall },
    trustProxy: 'loopback',
  });

  async function assertNotHeldUp(floodCall, otherCall) {
    const flood = Promise.all(Array.from({ length: FLOOD }, (_, index) => floodCall(index)));
    await flooded;
    for (const { status } of [await otherCall(), ...(await flood)]) assert.ok(status < 300, `${status}`);
    assert.ok(order.indexOf('other') < FLOOD / 2, `${order.indexOf('other')} of the flood went first`);
  }
  return {
    ...server,
    assertNotHeldUp,
    drivers: [await addDriver(server, 'Flood'), await addDriver(server, 'Other')],
  };
}

test('a search does not wait for another user’s long searches', async (t) => {
  const { drivers, assertNotHeldUp } = await floodedServer(t, 'search');
  const search = (driver, text) => () => driver.call('POST', '/places/search', { text, near: ALDERFORD });
  await assertNotHeldUp(search(drivers[0], '1 2 3 4 5 6 7 8 9 high'), search(drivers[1], 'Highmere'));
});

test('a tile does not wait for another network’s tiles', async (t) => {
  const { call, assertNotHeldUp } = await floodedServer(t, 'tile');
  const tile = (from, x) => call('GET', `/tiles/9/${x}/184`, { headers: { 'x-forwarded-for': from } });
  await assertNotHeldUp(
    (index) => tile('192.0.2.1', 200 + index),
    () => tile('192.0.2.2', 200 + FLOOD - 1),
  );
});

test('a tile is cut once, however many ask for it together or later', async () => {
  const roads = await openTestRoads();
  const together = await Promise.all(['a', 'b', 'a'].map((caller) => roads.tile(9, 227, 184, { caller })));
  assert.ok(together[0].length > 0);
  assert.equal(new Set([...together, await roads.tile(9, 227, 184)]).size, 1);
});

const planLongWay = (driver) => () => driver.call('POST', '/routes', { points: LONG_WAY });

test('a route does not wait for another user’s long routes', async (t) => {
  const { drivers, assertNotHeldUp } = await floodedServer(t, 'route');
  const short = () => drivers[1].call('POST', '/routes', { points: [ALDERFORD, HIGHMERE] });
  await assertNotHeldUp(planLongWay(drivers[0]), short);
});

test('a trip is planned in its leader’s own share', async (t) => {
  const roads = await openTestRoads();
  const callers = new Set();
  const route = (points, options) => (callers.add(options?.caller), roads.route(points, options));
  const leader = await addDriver(await startTestServer(t, { roads: { ...roads, route } }), 'Leader');
  const stops = [{ label: 'Highmere', ...HIGHMERE }];
  const trip = bodyOf(
    await leader.call('POST', '/trips', { name: 'North', vehicleId: leader.vehicleId, stops }),
  );
  assert.ok(bodyOf(await leader.call('POST', `/trips/${trip.id}/start`, ALDERFORD)).route);
  assert.deepEqual([...callers], [leader.id]);
});
