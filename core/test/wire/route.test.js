import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodePolyline } from '../../src/geo/polyline.js';
import { addPiece, cutPiece, NO_PIECES, unpackRoute } from '../../src/wire/route.js';

const degrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((value) => value / 1e6);

test('a line cut into pieces of any sizes comes together exactly, with its steps and times', () => {
  const route = fc.record({
    line: fc.array(fc.record({ lat: degrees(90), lon: degrees(180) }), { minLength: 2 }).map(encodePolyline),
    steps: fc.array(fc.string()),
    times: fc.array(fc.nat()),
  });
  const check = (whole, counts) => {
    let soFar = NO_PIECES;
    for (let turn = 0, pointCount = 1; soFar.points < pointCount; turn += 1) {
      const piece = cutPiece(unpackRoute(whole), soFar.points, counts[turn % counts.length]);
      soFar = addPiece(soFar, piece);
      ({ pointCount } = piece);
    }
    const { points, ...rest } = soFar;
    assert.deepEqual(rest, { ...whole });
  };
  fc.assert(fc.property(route, fc.array(fc.integer({ min: 1, max: 7 }), { minLength: 1 }), check), {
    seed: 14,
  });
});
