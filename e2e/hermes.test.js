import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { needsHermes, runOnHermes, runOnNode } from '../frontend/test/support/hermes/engines.mjs';

const CALLS = {
  onLine: ['orderOverTime', { durationS: 85, hasLine: true }],
  onTrails: ['orderOverTime', { durationS: 85, hasLine: false }],
  voice: ['voiceRoundTrip', 1],
  route: ['routeRoundTrip', 100_000],
};

/** The engines' sines and logarithms differ in the last bit, so fractions are compared to six places. */
function assertSame(actual, expected, where) {
  if (typeof expected === 'number' && typeof actual === 'number') {
    assert.ok(Math.abs(actual - expected) < 1e-6, `${where}: ${actual} on Hermes, ${expected} on Node`);
  } else if (expected && actual && typeof expected === 'object') {
    assert.deepEqual(Object.keys(actual), Object.keys(expected), where);
    for (const key of Object.keys(expected)) assertSame(actual[key], expected[key], `${where}.${key}`);
  } else assert.equal(actual, expected, where);
}

describe('Hermes gives the same results as Node', { skip: needsHermes() }, () => {
  let hermes, node;
  before(async () => ([hermes, node] = await Promise.all([runOnHermes(CALLS), runOnNode(CALLS)])));

  for (const name of ['onLine', 'onTrails']) {
    test(`for the running order of twelve cars, ${name === 'onLine' ? 'on a line' : 'with no line'}`, () => {
      const overtaker = node[name].at(-1).find(({ userId }) => userId === 'car-11');
      assert.equal(overtaker.place, 8, 'the last car has passed four others');
      assertSame(hermes[name], node[name], name);
    });
  }

  test('for both voice codecs, byte for byte', () => {
    assert.deepEqual([node.voice.wide.length, node.voice.narrow.length], [10, 10]);
    assertSame(hermes.voice, node.voice, 'voice');
  });

  test('for decoding and matching a 100 km route', () => {
    assert.ok(Math.abs(node.route.lengthM - 100_000) < 100);
    assertSame(hermes.route, node.route, 'route');
  });
});
