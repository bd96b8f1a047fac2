import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withOwnRoute } from '../../src/guidance/guidance.js';
import { guidedOn } from '../support/guided.js';
import { assertNear, at, lineThrough } from '../support/lines.js';
import { routeAlong } from '../support/routes.js';

const ROAD = lineThrough([0], [6000]);
const OUT_AND_BACK = lineThrough([0], [3000], [0]);
/** The way back is 70 m from the way out, and ends 2 km before the place to turn. */
const DIVIDED = lineThrough([0], [4000], [4000, 70], [2000, 70]);
const TWO_STOPS = { cafe: 2000, lake: 6000 };

test('check 6: stopping within 100 m of stop 1 reaches it once, and guidance moves to stop 2', () => {
  const car = guidedOn(ROAD, TWO_STOPS).drive(0, 1890);
  assert.equal(car.view.nextStopId, 'cafe');
  car.halt(1900).halt(1900);
  assert.deepEqual([car.arrivals, car.view.nextStopId], [['cafe'], 'lake']);
  assertNear(car.view.nextEtaS, 246, 1);
  assert.equal(car.drive(1900, 5990).halt(5995).view.mode, 'arrived');
});

test('a stop needs both: within its radius, and under 15 km/h', () => {
  const car = guidedOn(ROAD, TWO_STOPS).halt(1840).drive(1850, 2000, 15);
  assert.deepEqual(car.arrivals, []);
  assert.deepEqual(car.at(at(2000), { speedKmh: 14.9 }).arrivals, ['cafe']);
});

test('one wild fix inside a stop’s radius is no arrival, while a car that stays there has arrived', () => {
  const car = guidedOn(ROAD, TWO_STOPS).halt(1800).halt(1860).halt(1800).halt(1800);
  assert.deepEqual(car.arrivals, []);
  assert.deepEqual(car.halt(1860).halt(1860).arrivals, ['cafe']);
});

test('an arrival is shown and called by the name that its stop has now', () => {
  const car = guidedOn(ROAD, TWO_STOPS).drive(1000, 1950);
  assert.deepEqual(car.said, ['In 800 metres, arrive at cafe', 'Arrive at cafe']);
  car.follow([], { stops: car.stops.map((stop) => ({ ...stop, label: 'Café Linden' })) });
  assert.equal(car.view.maneuver.instruction, 'Arrive at Café Linden');
});

test('field case: a speed of −1 or none, while passing a stop at 90 km/h, is no arrival', () => {
  for (const speedKmh of [-1, null, undefined, NaN]) {
    const car = guidedOn(ROAD, TWO_STOPS);
    for (let eastM = 1700; eastM < 2300; eastM += 25) car.at(at(eastM), { speedKmh });
    assert.deepEqual(car.arrivals, []);
  }
});

test('field case: a destination that is also the start is not reached before setting off', () => {
  for (const shared of [true, false]) {
    const car = guidedOn(OUT_AND_BACK, { lake: 3000, home: 6000 }, { shared });
    for (let second = 0; second < 60; second++) car.at(at(second % 9, 20), { speedKmh: 0, headingDeg: 270 });
    assert.deepEqual(car.drive(0, 120, 10).arrivals, []);
    assert.deepEqual(car.drive(120, 2990).halt(3000).drive(3000, 5950).halt(5960).arrivals, ['lake', 'home']);
  }
  assert.deepEqual(
    guidedOn(lineThrough([0]), { home: 0 })
      .halt(0)
      .halt(0).arrivals,
    [],
  );
});

test('a later stop does not count on the way out, but does on the way back', () => {
  const car = guidedOn(OUT_AND_BACK, { lake: 3000, cafe: 5000, home: 6000 }).drive(0, 990).halt(1000);
  assert.deepEqual(car.arrivals, []);
  assert.deepEqual(car.drive(1000, 2990).halt(3000).drive(3000, 4990).halt(5000).arrivals, ['lake', 'cafe']);
});

test('a phone that restarts at the destination still reaches it', () => {
  assert.deepEqual(guidedOn(ROAD, { lake: 6000 }).halt(5950).arrivals, ['lake']);
});

test('a stop is offered for skipping once driven past, and a skipped stop is not reached', () => {
  for (const shared of [true, false]) {
    const car = guidedOn(ROAD, TWO_STOPS, { shared }).drive(0, 2000);
    assert.equal(car.view.skippableStopId, null);
    assert.equal(car.drive(2010, 2130).view.skippableStopId, 'cafe');
    car.follow(['cafe']).halt(2140);
    assert.deepEqual([car.view.nextStopId, car.view.skippableStopId, car.arrivals], ['lake', null, []]);
  }
});

test('reaching a later stop leaves a missed one behind, while a stop added above it is still driven to', () => {
  const car = guidedOn(ROAD, { cafe: 1000, farm: 2000, lake: 6000 }).drive(0, 1990).halt(2000);
  assert.deepEqual([car.arrivals, car.view.nextStopId], [['farm'], 'lake']);
  const added = guidedOn(ROAD, { fuel: 4000, farm: 2000, lake: 6000 }).follow(['farm']).drive(2100, 2200);
  assert.equal(added.view.nextStopId, 'fuel');
});

/** A car with one stop, on a shared line or on a route of its own that ends as near as the road gets. */
function drivingTo(place, line, { shared, steps }) {
  const car = guidedOn(line, { end: line.lengthM }, { shared, steps });
  car.follow([], { stops: [{ ...car.stops[0], ...place }] }).drive(0, 0);
  if (!shared) car.state = withOwnRoute(car.state, routeAlong(line, { steps }), car.request);
  return car;
}

test('field case: a car that parks where the route ends, 231 m from the lake, has arrived', () => {
  for (const shared of [true, false]) {
    const car = drivingTo(at(6000, 231), ROAD, { shared });
    assert.deepEqual(car.drive(0, 5830).halt(5840).arrivals, []);
    assert.deepEqual(car.drive(5840, 5990).halt(6000).arrivals, ['end']);
  }
});

test('field case: a queue that passes the destination on the other carriageway is told to turn round', () => {
  const steps = [[4000, 'uturn', 'Make a U-turn']];
  for (const shared of [true, false]) {
    for (const queueKmh of [10, 2]) {
      const car = drivingTo(at(2000, 70), DIVIDED, { shared, steps });
      car.drive(0, 1700).drive(1700, 2300, queueKmh);
      assert.deepEqual([car.arrivals, car.view.maneuver.turn], [[], 'uturn']);
      assert.deepEqual(car.drive(2300, 6050).halt(6060).arrivals, ['end']);
    }
  }
});

test('a car that stays across the road for 3 minutes has arrived, unless it has yet to set off', () => {
  const stay = (car, alongM, seconds) => Array.from({ length: seconds }, () => car.halt(alongM)).at(-1);
  const car = guidedOn(DIVIDED, { end: DIVIDED.lengthM }).drive(0, 1990);
  assert.deepEqual(stay(car, 2000, 170).arrivals, []);
  assert.deepEqual(stay(car, 2000, 15).arrivals, ['end']);

  const opposite = lineThrough([0], [2000], [2000, 70], [0, 70], [-3000, 70]);
  assert.deepEqual(stay(guidedOn(opposite, { cafe: 4070, end: 7070 }), 0, 400).arrivals, []);
});

test('the next stop counts at once from its own road, and from a street round the corner', () => {
  assert.deepEqual(guidedOn(OUT_AND_BACK, { end: 5000 }).drive(0, 990).halt(1000).arrivals, ['end']);
  const oneWayBlock = lineThrough([0], [1400], [1400, -400], [1000, -400], [1000, -100]);
  const car = guidedOn(oneWayBlock, { end: oneWayBlock.lengthM });
  assert.deepEqual(car.drive(0, 990).halt(1000).arrivals, ['end']);
});

test('a loop that via points shape does not finish when it passes the destination on the way', () => {
  const car = guidedOn(OUT_AND_BACK, { end: 5000 });
  car.follow([], { route: { ...car.route, viasM: { far: 3000 } } });
  assert.deepEqual(car.drive(0, 990).halt(1000).arrivals, []);
  assert.deepEqual(car.drive(1000, 4990).halt(5000).arrivals, ['end']);
});
