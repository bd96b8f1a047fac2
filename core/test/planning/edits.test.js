import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  legsOf,
  withDestination,
  withoutPoints,
  withStopMoved,
  withStopOnWay,
} from '../../src/planning/edits.js';
import { MAX_STOPS } from '../../src/trip/limits.js';

/** Capitals are stops, and small letters via points. */
const listOf = (text) =>
  [...text].map((label, index) => ({ id: label, label, lat: 0, lon: index / 100, via: label >= 'a' }));
const textOf = (stops) => stops.map(({ label }) => label).join('');
const [NEW] = listOf('N');

test('via points move with the stop that they lead to, and go with a destination', () => {
  const stops = listOf('aAbcBdC');
  assert.equal(textOf(withStopMoved(stops, 1, 0)), 'bcBaAdC');
  assert.equal(textOf(withoutPoints(stops, [stops[4]])), 'aAbcdC');
  assert.equal(textOf(withoutPoints(stops, [stops[6]])), 'aAbcB');
  assert.equal(textOf(withDestination(stops, NEW)), 'aAbcBN');
  assert.equal(textOf(withDestination([], NEW)), 'N');
});

test('a destination that was reached stays, within the limit of stops', () => {
  assert.equal(textOf(withDestination(listOf('AbB'), NEW, true)), 'AbBN');
  assert.equal(textOf(withStopOnWay(listOf('AB'), NEW, { doneStopIds: ['B'] })), 'ABN');
  assert.equal(legsOf(withDestination(listOf('aA'.repeat(MAX_STOPS)), NEW, true)).length, MAX_STOPS);
});

test('no edit leaves a via point last, and a move loses nothing', () => {
  const texts = fc.array(fc.constantFrom('A', 'a')).map((letters) => `${letters.join('')}Z`);
  fc.assert(
    fc.property(texts, fc.nat(), fc.nat(), (text, one, other) => {
      const stops = listOf(text);
      const count = legsOf(stops).length;
      const moved = withStopMoved(stops, one % count, other % count);
      assert.deepEqual(new Set(moved), new Set(stops));
      const via = { ...stops[one % stops.length], via: true };
      for (const edited of [
        moved,
        withoutPoints(stops, [stops[one % stops.length]]),
        withStopOnWay(stops, via, {}),
      ]) {
        assert.ok(!edited.at(-1)?.via);
      }
    }),
    { seed: 18 },
  );
});
