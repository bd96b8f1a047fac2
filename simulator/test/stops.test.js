import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertNear,
  bannersOf,
  east,
  guideOf,
  setOff,
  START,
  startFleet,
  stateOf,
  stopAt,
} from './support/fleet.js';
import { until } from './support/until.js';

const stops = [stopAt('Café', 1000), stopAt('Lake', 9000)];

const arrivalsOn = (viewer) => viewer.trip().arrivals.map(({ stopId, userId }) => [stopId, userId]);
const stopIds = (car) => car.trip().stops.map(({ id }) => id);

test('check 6: stopping within 100 m of stop 1 shows for everyone, and guidance moves to stop 2', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([300, 700, 100], { stops });
  const [first, second] = stopIds(crew[0]);

  crew[1].followRoute({ atM: 700, speedKmh: 50, haltAtM: 910 });
  await fleet.run(30);

  await until(() => crew.every((car) => car.trip().arrivals.length > 0));
  for (const viewer of crew) assert.deepEqual(arrivalsOn(viewer), [[first, crew[1].userId]]);
  assert.deepEqual(
    crew.map((car) => guideOf(car).nextStopId),
    [first, second, first],
  );
});

test('an arrival made offline survives a kill, and is sent with its real time', async (t) => {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([300, null], { stops });
  await member.goOffline();
  const arrivedAt = fleet.clock.now();
  member.park(east(950));
  await fleet.run(5);
  await member.relaunch();
  await fleet.run(120);
  assert.equal(guideOf(member).nextStopId, stopIds(member)[1]);

  await member.goOnline();

  await until(() => leader.trip().arrivals.length === 1);
  assertNear(Date.parse(leader.trip().arrivals[0].arrivedAt), arrivedAt, 3000);
});

test('an arrival made offline still counts after the trip has ended', async (t) => {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([300, null], { stops });
  const { id } = leader.trip();
  await member.goOffline();
  member.park(east(950));
  await fleet.run(5);
  await leader.convoy.live.end();

  await member.goOnline();

  await until(async () => (await fleet.tripOnServer(leader, id)).arrivals.length === 1);
});

test('a stop driven past is offered for skipping, and is then neither next nor reached', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([700], { stops });
  const [car] = crew;
  setOff(crew, [700]);
  await fleet.runUntil(() => guideOf(car).skippableStopId);

  car.convoy.live.skipStop(guideOf(car).skippableStopId);
  await fleet.run(1);
  await car.relaunch();
  await fleet.run(2);

  assert.deepEqual([guideOf(car).nextStopId, arrivalsOn(car)], [stopIds(car)[1], []]);
});

test('a round trip does not finish at its start', async (t) => {
  const fleet = await startFleet(t);
  const [car] = await fleet.startTrip([0], { stops: [stopAt('Dam', 4000), { label: 'Home', ...START }] });
  await fleet.run(20);
  assert.deepEqual([arrivalsOn(car), stateOf(car).pauseAt], [[], null]);
});

test('an edit keeps the arrivals of the stops that remain, even after a reroute under the editor', async (t) => {
  const fleet = await startFleet(t);
  const [leader, member] = await fleet.startTrip([1000, 980], { stops });
  await until(() => member.trip().arrivals.length === 2);
  const opened = leader.trip();
  await leader.convoy.live.rerouteAll();

  await leader.convoy.trips.saveItinerary(opened, opened.stops.toSpliced(1, 0, stopAt('Dam', 4000)));
  await fleet.run(2);

  assert.deepEqual(bannersOf(member, 'destination'), ['Stop added: Dam']);
  assert.equal(member.trip().arrivals.length, 2);
  assert.equal(guideOf(member).nextStopId, stopIds(member)[1]);
  await assert.rejects(leader.convoy.trips.saveItinerary(opened, opened.stops), { code: 'stale_version' });
});
