import assert from 'node:assert/strict';

export const assertNear = (actual, expected, within) =>
  assert.ok(
    typeof actual === 'number' && Math.abs(actual - expected) <= within,
    `${actual} is not within ${within} of ${expected}`,
  );
