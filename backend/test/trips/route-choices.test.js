import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDrivers, bodyOf, HOME, LAKE, outcomeOf, PASS, startTrip } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';
import { straightRoads } from '../support/straight-roads.js';

const BEND = { label: 'Via point', lat: 42.52, lon: 1.55, via: true };

const setUp = async (t, options) => addDrivers(await startTestServer(t, options), 2);

const create = (driver, body) =>
  driver.call('POST', '/trips', { name: 'Tour', vehicleId: driver.vehicleId, stops: [PASS], ...body });

test('a trip runs with no stops, and a destination can be set and taken away later', async (t) => {
  const [leader, member] = await setUp(t);
  const bare = ({ stops, destinationStopId, route, routeProblem }) => [
    stops,
    destinationStopId,
    route,
    routeProblem,
  ];
  let trip = await startTrip([leader, member], []);
  assert.deepEqual([trip.status, ...bare(trip)], ['active', [], null, null, null]);

  trip = bodyOf(await leader.saveStops(trip, [PASS], HOME));
  assert.deepEqual(Object.keys(trip.route.stopsM), [trip.destinationStopId]);
  bodyOf(await leader.saveStops(trip, [], HOME));
  assert.deepEqual(bare(await member.read(trip)), [[], null, null, null]);
});

test('repeating a create with its id changes nothing, and the id gives nobody else a hold', async (t) => {
  const [leader, member] = await setUp(t);
  const id = randomUUID();
  const [trip, twin] = (await Promise.all([create(leader, { id }), create(leader, { id })])).map(bodyOf);
  assert.deepEqual([trip.id, twin], [id, trip]);
  assert.deepEqual(bodyOf(await create(leader, { id, name: 'Other', stops: [] })), trip);
  assert.equal(outcomeOf(await create(member, { id })), '409 id_taken');
  assert.deepEqual(bodyOf(await leader.call('GET', '/trips')).trips, [trip]);
});

test('what a trip avoids goes into each of its lines, until an edit changes it', async (t) => {
  const roads = straightRoads();
  const route = t.mock.method(roads, 'route');
  const lastAvoided = () => route.mock.calls.at(-1).arguments[1].avoid;
  const [leader] = await setUp(t, { roads });
  let trip = bodyOf(await create(leader, { avoid: ['ferries', 'tolls'] }));
  trip = bodyOf(await leader.on(trip, 'start', HOME));
  assert.deepEqual(lastAvoided(), ['tolls', 'ferries']);

  trip = bodyOf(await leader.saveStops(trip, [LAKE], HOME));
  assert.deepEqual(
    [trip.avoid, lastAvoided()],
    [
      ['tolls', 'ferries'],
      ['tolls', 'ferries'],
    ],
  );
  trip = bodyOf(await leader.saveStops(trip, [LAKE], { ...HOME, avoid: [] }));
  assert.deepEqual([trip.avoid, lastAvoided()], [[], []]);
});

test('a via point shapes the line, is never reached, and is a new one once it has moved', async (t) => {
  const [leader] = await setUp(t);
  const trip = await startTrip([leader], [BEND, { ...PASS, via: true }]);
  const [bend, pass] = trip.stops;
  assert.deepEqual([bend.via, pass.via], [true, false]);
  assert.deepEqual([Object.keys(trip.route.viasM), Object.keys(trip.route.stopsM)], [[bend.id], [pass.id]]);
  assert.equal(outcomeOf(await leader.on(trip, 'arrivals', { stopId: bend.id })), '404 stop_not_found');

  const same = bodyOf(await leader.saveStops(trip, trip.stops, HOME));
  assert.deepEqual(same.stops, trip.stops);
  const moved = bodyOf(await leader.saveStops(same, [{ ...bend, lon: 1.45 }, pass], HOME));
  assert.notEqual(moved.stops[0].id, bend.id);
});

test('a trip holds 200 via points beside its 25 stops', async (t) => {
  const [leader] = await setUp(t);
  const withCounts = (vias, stops) =>
    create(leader, { stops: [...Array(vias).fill(BEND), ...Array(stops).fill(PASS)] });
  assert.equal(bodyOf(await withCounts(200, 25)).stops.length, 225);
  assert.match((await withCounts(201, 1)).body.error.message, /200 via points/);
  assert.match((await withCounts(0, 26)).body.error.message, /25 stops/);
});

test('a member whose vehicle was deleted chooses another, from their own garage only', async (t) => {
  const [leader, member] = await setUp(t);
  const trip = await leader.plan();
  const choose = (vehicleId) => leader.call('PUT', `/trips/${trip.id}/vehicle`, { vehicleId });
  const spare = bodyOf(
    await leader.call('POST', '/vehicles', { name: 'Spare', fuelType: 'petrol', capacity: 40 }),
  );
  bodyOf(await leader.call('DELETE', `/vehicles/${leader.vehicleId}`));

  for (const id of [leader.vehicleId, member.vehicleId])
    assert.equal(outcomeOf(await choose(id)), '404 vehicle_not_found');
  assert.equal(bodyOf(await choose(spare.id)).members[0].vehicleName, 'Spare');
});

test('relabelling a stop keeps the line, and the app is sent no line with a trip', async (t) => {
  const [leader] = await setUp(t);
  const trip = await startTrip([leader]);
  const { route } = bodyOf(
    await leader.saveStops(
      trip,
      trip.stops.map((stop) => ({ ...stop, label: 'Lunch' })),
      LAKE,
    ),
  );
  assert.deepEqual(route, { ...trip.route, version: 2, lineVersion: 1 });

  const asApp = async (path) =>
    bodyOf(
      await leader.server.call('GET', path, { token: leader.token, headers: { 'convoy-protocol': '2' } }),
    );
  const head = (await asApp(`/trips/${trip.id}`)).route;
  assert.deepEqual([head.line, head.stopsM], [undefined, route.stopsM]);
  assert.deepEqual(bodyOf(await leader.call('GET', '/trips')).trips[0].route, head);
});
