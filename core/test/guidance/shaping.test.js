import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withOwnRoute } from '../../src/guidance/guidance.js';
import { guidedOn } from '../support/guided.js';
import { assertNear, at, lineThrough } from '../support/lines.js';
import { routeAlong } from '../support/routes.js';

const ROAD = lineThrough([0], [9000]);
const idsOf = (points) => points.map(({ id }) => id);

function shapedByVias() {
  const car = guidedOn(ROAD, { lake: 9000 });
  const viasM = { first: 1000, second: 2300, third: 6000 };
  const vias = Object.entries(viasM).map(([id, atM]) => ({ id, via: true, ...at(atM) }));
  return car.follow([], { route: { ...car.route, viasM }, stops: [...vias, ...car.stops], avoid: ['tolls'] });
}

test('a via point is never the next stop, and has no arrival, ETA or announcement', () => {
  const car = shapedByVias().drive(0, 990).halt(1000).drive(1000, 1500);
  const { nextStopId, stopEtasS, skippableStopId } = car.view;
  assert.deepEqual([nextStopId, Object.keys(stopEtasS), skippableStopId], ['lake', ['lake'], null]);
  assert.deepEqual([car.arrivals, car.said, car.request], [[], [], null]);
});

test('a car’s own route avoids what the trip does, and takes only the via points well ahead', () => {
  const car = shapedByVias().drive(0, 2000);
  for (let northM = 20; northM <= 200; northM += 20) car.at(at(2000, northM), { headingDeg: 0 });
  const { vias, stops, avoid } = car.request;
  assert.deepEqual([idsOf(vias), idsOf(stops), avoid], [['third'], ['lake'], ['tolls']]);

  const own = lineThrough([2000, 200], [6000], [9000]);
  car.state = withOwnRoute(car.state, routeAlong(own, { waypointsM: [0, 4005, own.lengthM] }), car.request);
  assertNear(car.look().view.nextEtaS, 420, 2);
});

test('a stop that no road leads to is shown by direction and distance, and the others are guided to', () => {
  const peak = { id: 'peak', ...at(3000, 4000) };
  const leavingOut = (car, stops) =>
    car.follow([], { route: { ...car.route, unrouted: [{ stopId: 'peak', code: 'off_map' }] }, stops });

  const car = guidedOn(ROAD, { lake: 9000 });
  const { view, request } = leavingOut(car, [peak, ...car.stops]).drive(0, 0);
  assert.deepEqual(
    [view.mode, view.nextStopId, view.leftOut.stopId, request],
    ['onLine', 'lake', 'peak', null],
  );
  assertNear(view.leftOut.distanceM, 5000, 5);
  assertNear(view.leftOut.bearingDeg, 37, 1);
  assert.equal(car.drive(0, 8990).halt(9000).view.mode, 'arrived');

  const last = guidedOn(ROAD, { lake: 9000 });
  leavingOut(last, [...last.stops, peak])
    .drive(0, 8990)
    .halt(9000);
  assert.deepEqual([last.view.mode, last.view.leftOut.stopId, last.request], ['noRoute', 'peak', null]);
});

test('a stop added behind the leader sends the leader back, and a follower to it and straight on', () => {
  const withCafe = () => {
    const car = guidedOn(ROAD, { cafe: 4200, lake: 9000 }, { kmh: 48 });
    return car.follow([], { route: { ...car.route, addedBehindIds: ['cafe'] } });
  };
  const leader = withCafe().drive(6000, 6050);
  assert.deepEqual([idsOf(leader.request.stops), leader.view.skippableStopId], [['cafe'], 'cafe']);

  const follower = withCafe().drive(3000, 3000);
  assert.equal(follower.view.nextEtaS, 90);
  assert.deepEqual([follower.drive(3000, 7000).view.mode, follower.request], ['onLine', null]);
});

test('a follower goes straight to a destination that the leader turns back for', () => {
  const outAndBack = lineThrough([0], [6000], [4200]);
  const turningBack = () => {
    const car = guidedOn(outAndBack, { lake: 7800 }, { kmh: 48 });
    return car.follow([], { route: { ...car.route, turnOff: { stopId: 'lake', atM: 4200 } } });
  };
  const leader = turningBack().drive(5000, 5100);
  assert.deepEqual([leader.view.mode, leader.request], ['onLine', null]);

  const follower = turningBack().drive(2985, 3000);
  assert.deepEqual(idsOf(follower.request?.stops ?? []), ['lake']);
  const direct = { ...routeAlong(lineThrough([3000], [4200]), { kmh: 48 }), waypointsM: [0, 1200] };
  follower.state = withOwnRoute(follower.state, direct, follower.request);
  assertNear(follower.look().view.nextEtaS, 90, 1);
  assert.equal(follower.drive(3000, 4190).view.mode, 'ownRoute');
  assert.deepEqual(follower.halt(4200).arrivals, ['lake']);
});
