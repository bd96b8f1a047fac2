import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { addDrivers, bodyOf, HOME, LAKE, outcomeOf, PASS, startTrip } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';
import { OFF_MAP, straightRoads } from '../support/straight-roads.js';

const HUT = { label: 'Hut', lat: 42.6, lon: 1.6 };

async function setUp(t, options) {
  const clock = createManualClock();
  const [leader, member] = await addDrivers(await startTestServer(t, { clock, ...options }), 2);
  return { clock, leader, member };
}

test('each change is a new version with its own line, and only the leader makes one', async (t) => {
  const { leader, member } = await setUp(t);
  const trip = await startTrip([leader, member]);
  assert.equal(outcomeOf(await member.saveStops(trip, [HUT], HOME)), '403 not_leader');

  const answers = await Promise.all([
    leader.saveStops(trip, [HUT], HOME),
    leader.saveStops(trip, [HUT], HOME),
  ]);
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '409 stale_version']);
  const { routeVersion, route, destinationStopId } = await member.read(trip);
  assert.deepEqual([routeVersion, route.version], [trip.routeVersion + 1, trip.routeVersion + 1]);
  assert.deepEqual(Object.keys(route.stopsM), [destinationStopId]);
  assert.ok(distanceM(decodePolyline(route.line).at(-1), HUT) < 1);
});

test('a later line reaches back to the rearmost car, with or without the leader’s position', async (t) => {
  const { leader } = await setUp(t);
  let trip = await startTrip([leader], [PASS]);

  trip = bodyOf(await leader.saveStops(trip, [HUT], { ...LAKE, alongRouteM: 2000, reason: 'edit' }));
  const [first] = decodePolyline(trip.route.line);
  assert.ok(distanceM(HOME, first) > 1500 && distanceM(HOME, first) <= 2000);

  trip = bodyOf(await leader.saveStops(trip, [PASS]));
  assert.ok(distanceM(decodePolyline(trip.route.line)[0], first) < 1);
});

test('an edit keeps the ids and arrivals of the stops that remain', async (t) => {
  const { leader, member } = await setUp(t);
  const trip = await startTrip([leader, member]);
  const other = await member.plan();
  const [lake, pass] = trip.stops;
  for (const stop of trip.stops) bodyOf(await member.on(trip, 'arrivals', { stopId: stop.id, ageMs: 0 }));

  const wanted = [{ ...HUT, id: other.stops[0].id }, { ...lake, label: 'Lunch' }, lake];
  const edited = bodyOf(await leader.saveStops(trip, wanted, HOME));
  assert.deepEqual(edited.stops[1], { ...lake, label: 'Lunch', order: 1 });
  assert.equal(new Set([pass, other.stops[0], ...edited.stops].map(({ id }) => id)).size, 5);
  assert.deepEqual(
    edited.arrivals.map(({ stopId }) => stopId),
    [lake.id],
  );
  assert.deepEqual(await member.read(other), other, 'another trip’s stop id gives no hold on it');
});

test('a reroute leaves out the stops that the leader has reached or skipped', async (t) => {
  const { leader } = await setUp(t);
  const trip = await startTrip([leader], [HUT, LAKE, PASS]);
  const [hut, lake, pass] = trip.stops;
  bodyOf(await leader.on(trip, 'arrivals', { stopId: hut.id }));

  const extra = { ...HOME, reason: 'reroute', skippedStopIds: [lake.id] };
  const { route, stops } = bodyOf(await leader.saveStops(trip, trip.stops, extra));
  assert.deepEqual([Object.keys(route.stopsM), stops], [[pass.id], trip.stops]);
});

test('a draft’s itinerary is saved without a line, and the start plans the latest one', async (t) => {
  const { leader } = await setUp(t);
  const edited = bodyOf(await leader.saveStops(await leader.plan(), [LAKE]));
  assert.equal(edited.route, null);
  const { route } = bodyOf(await leader.on(edited, 'start', HOME));
  assert.deepEqual([route.version, Object.keys(route.stopsM)], [2, [edited.destinationStopId]]);
});

test('an edit that lands while the start is planning is not lost', async (t) => {
  const roads = straightRoads();
  const { leader } = await setUp(t, { roads });
  const draft = await leader.plan();
  const { route } = roads;
  roads.route = async (points) => {
    roads.route = route;
    bodyOf(await leader.saveStops(draft, [HUT]));
    return route(points);
  };
  const started = bodyOf(await leader.on(draft, 'start', HOME));
  assert.ok(distanceM(decodePolyline(started.route.line).at(-1), HUT) < 1);
});

test('off the map, with the router down or with no fix, the trip runs with a warning and no route', async (t) => {
  const roads = straightRoads();
  const { leader, member } = await setUp(t, { roads, logLevel: 'silent' });
  const problemOf = ({ status, route, routeProblem }) => [status, route, routeProblem.code];

  let trip = await startTrip([leader], [{ label: 'Far north', ...OFF_MAP }]);
  assert.deepEqual(problemOf(trip), ['active', null, 'off_map']);
  trip = bodyOf(await leader.saveStops(trip, [PASS], HOME));
  assert.ok(trip.route.distanceM > 0 && trip.routeProblem === null);

  roads.route = () => Promise.reject(new Error('down'));
  trip = bodyOf(await leader.saveStops(trip, [LAKE], HOME));
  assert.deepEqual(problemOf(trip), ['active', null, 'router_unavailable']);

  const blind = bodyOf(await member.on(await member.plan(), 'start', { noFix: true }));
  assert.deepEqual(problemOf(blind), ['active', null, 'no_position']);
});

test('an arrival is recorded once, with its real time, also if it is sent after leaving or the end', async (t) => {
  const { leader, member, clock } = await setUp(t);
  const trip = await startTrip([leader, member]);
  const [lake, pass] = trip.stops;
  const arrive = async (driver, stop, ageMs) => {
    const { arrivedAt } = bodyOf(await driver.on(trip, 'arrivals', { stopId: stop.id, ageMs }));
    return (Date.parse(arrivedAt) - Date.parse(trip.startedAt)) / 1000;
  };

  await clock.advance(100_000);
  assert.deepEqual(await Promise.all([arrive(member, lake, 40_000), arrive(member, lake, 40_000)]), [60, 60]);
  assert.equal(await arrive(member, lake, 0), 60);
  bodyOf(await member.on(trip, 'leave'));
  bodyOf(await leader.on(trip, 'end'));
  await clock.advance(100_000);
  assert.equal(await arrive(member, pass, 110_000), 90);
  const afterTheEnd = await leader.on(trip, 'arrivals', { stopId: pass.id, ageMs: 20_000 });
  assert.equal(outcomeOf(afterTheEnd), '409 trip_ended', 'a phone that had not heard of the end');
  const ancient = await leader.on(trip, 'arrivals', { stopId: lake.id, ageMs: 1e12 });
  assert.equal(outcomeOf(ancient), '400 invalid_request');
  assert.equal(await arrive(leader, lake, 260_000), -60, 'the age is taken as it is given');
  assert.equal((await leader.read(trip)).arrivals.length, 3);
});

test('an arrival needs a stop of this trip and a member who has set off', async (t) => {
  const { leader, member } = await setUp(t);
  const trip = await startTrip([leader]);
  bodyOf(await member.join(trip));
  const foreign = (await leader.plan()).stops[0];

  assert.equal(outcomeOf(await member.on(trip, 'arrivals', { stopId: trip.stops[0].id })), '409 not_active');
  assert.equal(outcomeOf(await leader.on(trip, 'arrivals', { stopId: foreign.id })), '404 stop_not_found');
});
