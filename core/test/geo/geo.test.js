import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundsOf, isInBounds } from '../../src/geo/bounds.js';
import { angleBetweenDeg, bearingDeg, distanceM, movePoint } from '../../src/geo/distance.js';
import { decodePolyline, encodePolyline } from '../../src/geo/polyline.js';
import { assertNear } from '../support/lines.js';

const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
const point = fc.record({ lat: degrees(85), lon: degrees(180) }, { noNullPrototype: true });

test('a degree of latitude is 111.2 km', () => {
  assertNear(distanceM({ lat: 42, lon: 1 }, { lat: 43, lon: 1 }), 111_195, 1);
});

test('moving a point is undone by measuring the distance and bearing', () => {
  const check = (from, towardsDeg, metres) => {
    const to = movePoint(from, towardsDeg, metres);
    assertNear(distanceM(from, to), metres, 0.001);
    assertNear(angleBetweenDeg(bearingDeg(from, to), towardsDeg), 0, 0.001);
    assert.ok(to.lon >= -180 && to.lon < 180);
  };
  fc.assert(fc.property(point, fc.nat(359), fc.integer({ min: 1, max: 300_000 }), check), { seed: 1 });
});

test('angles are measured the short way round', () => {
  assert.equal(angleBetweenDeg(350, 10), 20);
  assert.equal(angleBetweenDeg(0, 180), 180);
});

test('a polyline is the published format, at six decimals', () => {
  const points = [
    { lat: 3.85, lon: -12.02 },
    { lat: 4.07, lon: -12.095 },
    { lat: 4.3252, lon: -12.6453 },
  ];
  assert.equal(encodePolyline(points), '_p~iF~ps|U_ulLnnqC_mqNvxq`@');
});

test('a polyline decodes to its points', () => {
  const check = (points) => assert.deepEqual(decodePolyline(encodePolyline(points)), points);
  fc.assert(fc.property(fc.array(point), check), { seed: 2 });
});

test('a damaged polyline is refused', () => {
  for (const text of ['_p~iF', '_p~iF~ps|', 'not a line'])
    assert.throws(() => decodePolyline(text), RangeError);
});

test('distances and bounds stay local across longitude 180°', () => {
  const [west, east] = [
    { lat: -17, lon: 179.99 },
    { lat: -16.99, lon: -179.99 },
  ];
  assertNear(distanceM(west, east), 2400, 10);
  for (const points of [
    [west, east],
    [east, west],
  ]) {
    const box = boundsOf(points);
    assertNear(box.west, 179.99, 1e-9);
    assertNear(box.east, 180.01, 1e-9);
    const holds = (lon) => isInBounds(box, { lat: box.south, lon });
    assert.deepEqual([179.9, 179.995, -179.995, -179.9].map(holds), [false, true, true, false]);
  }
  assert.equal(boundsOf([]), null);
});
