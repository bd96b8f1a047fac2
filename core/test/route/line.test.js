import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';
import { distanceM } from '../../src/geo/distance.js';
import { nearestOnLine, passesNear, pointAlong, prepareLine, sliceLine } from '../../src/route/line.js';
import { assertNear, at, lineThrough } from '../support/lines.js';

const corner = fc.tuple(fc.nat(3000), fc.nat(3000));
const corners = fc.uniqueArray(corner, { minLength: 2, maxLength: 60, size: 'max', selector: String });

test('the nearest point is as near as the one that Turf finds by trying every segment', () => {
  const check = (drawn, spot) => {
    const line = lineThrough(...drawn);
    const point = at(...spot);
    const { alongM, offM } = nearestOnLine(line, point);
    const geometry = { type: 'LineString', coordinates: line.points.map(({ lat, lon }) => [lon, lat]) };
    assertNear(
      offM,
      nearestPointOnLine(geometry, [point.lon, point.lat], { units: 'meters' }).properties.dist,
      0.1,
    );
    assertNear(distanceM(pointAlong(line, alongM), point), offM, 0.1);
    if (offM < 299) assertNear(Math.min(...passesNear(line, point, 300).map((pass) => pass.offM)), offM, 0.1);
  };
  fc.assert(fc.property(corners, corner, check), { seed: 3 });
});

test('a slice is as long as was asked', () => {
  const check = (drawn, a, b) => {
    const line = lineThrough(...drawn);
    const [fromM, toM] = [Math.min(a, b), Math.max(a, b)].map((percent) => (line.lengthM * percent) / 100);
    assertNear(prepareLine(sliceLine(line, fromM, toM)).lengthM, toM - fromM, 0.01);
  };
  fc.assert(fc.property(corners, fc.nat(100), fc.nat(100), check), { seed: 4 });
});

test('a road driven twice has two passes, and the earlier is the nearest', () => {
  const line = lineThrough([0], [1000], [1000], [0]);
  assert.deepEqual(
    passesNear(line, at(300, 10), 50).map(({ alongM }) => Math.round(alongM)),
    [300, 1700],
  );
  assertNear(nearestOnLine(line, at(300, 10)).alongM, 300, 0.1);
  assertNear(nearestOnLine(line, at(300, 10), 1100).alongM, 1700, 0.1);
});

test('a point in the middle of a 100 km segment is on the line', () => {
  const line = lineThrough([0], [70_000, 70_000]);
  assertNear(nearestOnLine(line, pointAlong(line, 50_000)).offM, 0, 0.1);
});

test('a line of one point has no length, and is still somewhere', () => {
  const line = lineThrough([0]);
  assert.equal(line.lengthM, 0);
  assertNear(nearestOnLine(line, at(40)).offM, 40, 0.01);
  assertNear(distanceM(pointAlong(line, 10), at(0)), 0, 0.01);
  assert.throws(() => prepareLine([]), /at least one point/);
});
