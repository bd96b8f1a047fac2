import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withOwnRoute } from '../../src/guidance/guidance.js';
import { guidedOn } from '../support/guided.js';
import { assertNear, at, lineThrough } from '../support/lines.js';
import { routeAlong } from '../support/routes.js';

const ROAD = lineThrough([0], [2000], [2000, 4000]);
const STEPS = [
  [2000, 'left', 'Turn left onto Mill Lane'],
  [3000, 'keepRight', 'Keep right'],
  [3030, 'merge', 'Merge'],
];
const onRoad = (options) => guidedOn(ROAD, { cafe: 4000, lake: 6000 }, { steps: STEPS, ...options });

/** Misses the left turn, and drives straight on for 150 m. */
function overshoot() {
  const car = onRoad().drive(1500, 2000);
  for (let eastM = 2015; eastM <= 2150; eastM += 15) car.at(at(eastM));
  return car;
}

const WAY_ROUND = lineThrough([2150], [2600], [2600, 1000], [2000, 1000], [2000, 2000]);

function answer(car) {
  car.state = withOwnRoute(
    car.state,
    routeAlong(WAY_ROUND, { steps: [[450, 'left', 'Turn left onto Farm Road']] }),
    car.request,
  );
  return car.look();
}

test('on the line it shows the next maneuver, its distance and both ETAs', () => {
  const { view, request } = onRoad().halt(1000);
  assert.deepEqual(
    [view.mode, view.maneuver.turn, view.nextEtaS, view.destinationEtaS, view.etaKind, request],
    ['onLine', 'left', 180, 300, 'typical', null],
  );
  assertNear(view.maneuver.distanceM, 1000, 1);
});

test('each turn gets a heads-up and one call, and turns close together are called together', () => {
  assert.deepEqual(onRoad().drive(0, 3100).said, [
    'In 800 metres, turn left onto Mill Lane',
    'Turn left onto Mill Lane',
    'In 800 metres, keep right',
    'Keep right, then merge',
  ]);
  assert.equal(onRoad({ units: 'mi' }).drive(0, 1500).said[0], 'In half a mile, turn left onto Mill Lane');
});

test('a heads-up that has to wait gives the distance of the moment that it is said', () => {
  const car = onRoad();
  car.mayChat = false;
  car.drive(0, 1590).mayChat = true;
  assert.deepEqual(car.drive(1600, 1700).said, ['In 400 metres, turn left onto Mill Lane']);
});

test('waiting at a junction under GPS drift does not repeat the turn', () => {
  const car = onRoad().drive(1900, 1960);
  for (let second = 0; second < 60; second++) car.halt(1975 + 30 * Math.sin(second / 4));
  assert.deepEqual(car.said, ['Turn left onto Mill Lane']);
});

test('after a wrong turn it asks for a route to the next stop, and meanwhile points back with no turns', () => {
  const { view, request } = overshoot();
  assert.deepEqual(
    [view.mode, view.maneuver, request.stops.map(({ id }) => id)],
    ['backToLine', null, ['cafe']],
  );
  assertNear(view.back.bearingDeg, 270, 1);
  assertNear(view.back.distanceM, 150, 1);
});

test('an own route guides and times the way to the next stop, and gives way to the line on meeting it', () => {
  const car = answer(overshoot());
  assert.deepEqual(
    [car.view.mode, car.view.maneuver.instruction, car.request],
    ['ownRoute', 'Turn left onto Farm Road', null],
  );
  assert.deepEqual([car.view.nextEtaS, car.view.destinationEtaS, car.view.ownLine.length], [183, 303, 5]);
  car.at(at(2000, 1100), { ts: 200_000, headingDeg: 0 });
  assert.deepEqual([car.view.mode, car.view.ownLine], ['onLine', null]);
});

test('leaving the own route too asks again, but standing far from any road does not', () => {
  const car = answer(overshoot());
  for (let southM = 15; southM <= 120; southM += 15) car.at(at(2150, -southM), { headingDeg: 180 });
  assert.deepEqual([car.view.mode, Boolean(car.request)], ['backToLine', true]);
  answer(car);
  for (let second = 0; second < 10; second++) car.at(at(2150, -120), { speedKmh: 0 });
  assert.deepEqual([car.view.mode, car.request], ['backToLine', null]);
});

test('with no shared line it asks for a route through every stop to do', () => {
  const { view, request } = onRoad({ shared: false }).halt(0);
  assert.deepEqual([view.mode, request.stops.map(({ id }) => id)], ['noRoute', ['cafe', 'lake']]);
});

test('a new line gives its ETA at once, with no new fix', () => {
  const car = onRoad().halt(1000);
  const line = lineThrough([0], [11_000]);
  car.follow([], {
    line,
    route: routeAlong(line, { stopsM: { sea: 11_000 } }),
    stops: [{ id: 'sea', ...at(11_000) }],
  });
  assert.deepEqual([car.view.nextStopId, car.view.destinationEtaS], ['sea', 600]);
});
