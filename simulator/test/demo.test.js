import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { pickDemoDrive } from '../../backend/maps/demo-drive.js';
import { openTestRoads } from '../../test-support/maps.js';
import { startDemoTrip } from '../src/demo/demo-trip.js';
import { runDemoCommand } from './support/demo-command.js';
import { carsOn, startFleet } from './support/fleet.js';
import { until } from './support/until.js';

test('the demo’s cars stay on the road, pass each other, and turn round at the end', async (t) => {
  const roads = await openTestRoads(null);
  t.after(() => roads.close());
  const fleet = await startFleet(t, { roads });
  const { from, stops } = await pickDemoDrive(roads);
  const { clock } = fleet;
  const errors = [];
  const demo = await startDemoTrip({
    from,
    stops: stops.slice(0, 1),
    addCar: ({ name, ...options }) => fleet.addCar(name, options),
    clock,
    onError: (error) => errors.push(error),
  });
  const [leader] = demo.cars;
  const orders = new Set();
  function lookAtConvoy() {
    const { order, rows } = carsOn(leader);
    assert.ok(demo.cars.every(({ userId }) => rows[userId].status === 'onRoute'));
    orders.add(order.join());
    return leader.trip().routeVersion;
  }

  await fleet.run(3);
  await fleet.runUntil(() => lookAtConvoy() === 2, 3000);
  await fleet.runUntil(() => lookAtConvoy() && carsOn(leader).rows[leader.userId].alongRouteM > 1500, 300);

  assert.equal(leader.trip().stops.at(-1).label, from.label);
  assert.ok(orders.size > 2);
  assert.deepEqual([errors, leader.banners.filter(({ kind }) => kind === 'alert')], [[], []]);
});

test('the demo command prints its link, and Ctrl+C leaves nothing behind', async (t) => {
  const { link, child, scratch } = await runDemoCommand(t);
  const readFix = async () => (await fetch(`${link}/fix`)).json();
  const first = await readFix();
  await until(async () => (await readFix()).lat !== first.lat);

  child.kill('SIGINT');

  assert.deepEqual(await once(child, 'exit'), [0, null]);
  assert.deepEqual(readdirSync(scratch), []);
});
