import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { redact } from '../../src/privacy/redact.js';

test('people, places and secrets are taken out', () => {
  for (const [text, expected] of [
    ['550 <van@example.test>: unknown', '550 <[e-mail]>: unknown'],
    ['no mailbox van@example.test: sorry', 'no mailbox [e-mail]: sorry'],
    ['no road near 42.5063,-1.52184', 'no road near [number],[number]'],
    ['postgres://convoy:secret@db/convoy', 'postgres://[credentials]@db/convoy'],
    ['Bearer abc and cvy_a-b_c', '[token] and [token]'],
    ['GET /tiles/14/8261/6050 from 203.0.113.7', 'GET /tiles/[tile] from [address]'],
    ['2001:db8:1::7 opened /join/K7M2QX', '[address] opened /join/[code]'],
  ]) {
    assert.equal(redact(text), expected);
  }
});

test('stack frames stay readable', () => {
  const stack = 'at parse (/app/node_modules/@fastify/static/index.js:12:3)\nrender@index.bundle:1:20394';
  assert.equal(redact(stack), stack);
});

test('no address survives', () => {
  fc.assert(
    fc.property(fc.emailAddress(), (address) => !redact(`refused <${address}> today`).includes(address)),
    { seed: 5 },
  );
});
