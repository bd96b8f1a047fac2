import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalOf } from '@convoy/core/planning/preview';
import { OFF_MAP, straightRoads } from '../../backend/test/support/straight-roads.js';
import { assertNear, START, startFleet, stopAt } from './support/fleet.js';
import { until } from './support/until.js';

const LAKE = stopAt('Lake', 30_000);
const PEAK = { label: 'Peak', ...OFF_MAP };
const labelsOf = ({ stops }) => stops.map(({ label }) => label);

/** The server acts on the car's next `verb` about trips, and `deliver(answer)` decides what the car hears. */
function onNextReply(car, verb, deliver) {
  const { api } = car.convoy;
  const send = api[verb];
  api[verb] = (...args) => {
    if (!args[0].startsWith('/trips')) return send(...args);
    api[verb] = send;
    return send(...args).then(deliver);
  };
}
const lost = () => Promise.reject(Object.assign(new Error('Lost'), { code: 'offline', retryable: true }));

async function atHome(t) {
  const fleet = await startFleet(t);
  const car = await fleet.addCar('Red van');
  const onServer = async () => (await car.convoy.api.get('/trips')).trips;
  return { fleet, car, onServer, values: { name: 'Tour', vehicleId: car.vehicleId, stops: [LAKE] } };
}

test('a retry in Trip Setup after a lost reply makes one trip, with what is on screen by then', async (t) => {
  const { car, onServer, values } = await atHome(t);
  const camper = await car.convoy.garage.addVehicle({ name: 'Camper', fuelType: 'diesel', capacity: 80 });
  const setup = car.convoy.trips.beginSetup();
  onNextReply(car, 'post', lost);
  await assert.rejects(setup.save(values), /Lost/);
  assert.equal((await onServer()).length, 1);

  await setup.save({
    name: 'Long tour',
    vehicleId: camper.id,
    avoid: ['tolls'],
    stops: [stopAt('Dam', 900), LAKE],
  });
  await setup.discard();
  assert.deepEqual(
    (await onServer()).map((trip) => [trip.name, trip.members[0].vehicleId, trip.avoid, labelsOf(trip)]),
    [['Long tour', camper.id, ['tolls'], ['Dam', 'Lake']]],
  );
});

test('Discard during a slow create, or after a lost reply, leaves no trip', async (t) => {
  const { car, onServer, values } = await atHome(t);
  const slow = car.convoy.trips.beginSetup();
  let discarding;
  onNextReply(car, 'post', (trip) => ((discarding = slow.discard()), trip));
  assert.equal(await slow.save(values), null);
  await discarding;

  await car.convoy.live.sendOutbox();
  const unanswered = car.convoy.trips.beginSetup();
  onNextReply(car, 'post', lost);
  await assert.rejects(unanswered.save(values), /Lost/);
  await unanswered.discard();
  await car.convoy.live.sendOutbox();
  assert.deepEqual([await onServer(), car.convoy.trips.store.getState().list], [[], []]);
});

test('a create that timed out, was discarded, and reaches the server after that leaves no trip', async (t) => {
  const { fleet, car, onServer, values } = await atHome(t);
  const { api, trips, live } = car.convoy;
  const { post } = api;
  let arrive;
  api.post = async (path, body) => {
    if (path === '/trips') await fleet.clock.advance(200);
    if (path !== '/trips' || arrive) return post(path, body);
    arrive = () => post(path, body);
    return lost();
  };
  const setup = trips.beginSetup();
  await assert.rejects(setup.save(values), /Lost/);
  await setup.discard();
  await live.sendOutbox();

  await Promise.allSettled([arrive()]);
  assert.deepEqual(await onServer(), []);
});

test('an itinerary whose reply was lost is saved by a retry, also after a further edit', async (t) => {
  const { car, onServer, values } = await atHome(t);
  const { trips } = car.convoy;
  const [dam, inn] = [stopAt('Dam', 900), stopAt('Inn', 5000)];
  let trip = await trips.create(values);

  onNextReply(car, 'put', lost);
  await assert.rejects(trips.saveItinerary(trip, [dam, LAKE]), /Lost/);
  trip = await trips.saveItinerary(trip, [dam, LAKE]);
  assert.deepEqual([trip.routeVersion, labelsOf(trip)], [2, ['Dam', 'Lake']]);

  onNextReply(car, 'put', lost);
  await assert.rejects(trips.saveItinerary(trip, [inn, LAKE]), /Lost/);
  await trips.saveItinerary(trip, [inn, dam, LAKE]);
  assert.deepEqual((await onServer()).map(labelsOf), [['Inn', 'Dam', 'Lake']]);
  await assert.rejects(trips.saveItinerary(trip, [LAKE]), { code: 'stale_version' });
});

test('a plan’s preview has a leg for each stop, and names those that no road leads to', async (t) => {
  const { car } = await atHome(t);
  async function preview(stops, from) {
    const { legs, unrouted, problem } = await car.convoy.trips.previewPlan({ stops, from });
    return [legs.map(({ to, distanceM }) => [to, Math.round(distanceM / 1000)]), unrouted, Boolean(problem)];
  }
  const dam = stopAt('Dam', 10_000);
  const via = { ...stopAt('Via point', 20_000), via: true };

  assert.deepEqual(await preview([dam, PEAK, via, LAKE], START), [
    [
      [0, 10],
      [3, 20],
    ],
    [1],
    false,
  ]);
  assert.deepEqual(await preview([PEAK, dam, LAKE]), [[[2, 20]], [0], false]);
  assert.deepEqual(await preview([dam, LAKE], OFF_MAP), [[[1, 20]], [], true]);
  assert.deepEqual(await preview([PEAK], START), [[], [0], false]);
  assert.deepEqual(await preview([PEAK]), [[], [0], false]);
  assert.deepEqual(await preview([LAKE]), [[], [], false]);
  assert.deepEqual(await preview([], START), [[], [], false]);
});

test('a stop added mid-drive goes where it lies, and its cost is known before anything changes', async (t) => {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([2000, 1000], { stops: [stopAt('Pass', 15_000), LAKE] });
  const { live } = leader.convoy;

  const stops = live.stopsWithStop(stopAt('Fuel', 6000, 3000));
  assert.deepEqual(labelsOf({ stops }), ['Fuel', 'Pass', 'Lake']);
  assert.deepEqual(labelsOf({ stops: live.stopsWithStop(stopAt('Inn', 20_000)) }), ['Pass', 'Inn', 'Lake']);
  const { legs, before } = await live.previewItinerary(leader.trip(), { stops });
  assertNear(before.distanceM, 28_000, 60);
  assertNear(totalOf(legs).distanceM - before.distanceM, 5000 + Math.hypot(9000, 3000) - 13_000, 60);
  assertNear(totalOf(legs).durationS - before.durationS, 89, 5);

  const withPeak = await live.previewItinerary(leader.trip(), { stops: [PEAK, ...leader.trip().stops] });
  assert.deepEqual([withPeak.unrouted, withPeak.legs.map(({ to }) => to)], [[0], [1, 2]]);
  const toPeak = await live.previewItinerary(leader.trip(), { stops: [PEAK] });
  assert.deepEqual([toPeak.unrouted, toPeak.line], [[0], null]);
  await fleet.run(1);
  assert.equal((await fleet.tripOnServer(member, member.trip().id)).routeVersion, 1);
});

test('a rename and a closure on the line reach a running trip, and a new line clears the closure', async (t) => {
  const listeners = [];
  let closedVersion = null;
  const roads = {
    ...straightRoads(),
    onClosuresChange: (listener) => (listeners.push(listener), () => {}),
    closureAhead: ({ version }, fromM) => (version === closedVersion && fromM <= 9000 ? { atM: 9000 } : null),
  };
  const fleet = await startFleet(t, { roads });
  const [leader, member] = await fleet.startTrip([2000, 1000]);

  await leader.convoy.trips.rename(leader.trip().id, { name: ' Lake run ' });
  await until(() => member.trip().name === 'Lake run');

  closedVersion = 1;
  listeners.forEach((listener) => listener());
  await until(() => leader.trip().closuresM.length > 0);
  assert.deepEqual(leader.trip().closuresM, [9000]);
  await leader.convoy.live.rerouteAll();
  assert.deepEqual(leader.trip().closuresM, []);
});
