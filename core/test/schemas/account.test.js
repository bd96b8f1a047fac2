import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { displayName, email, oneTimeCode, password } from '../../src/schemas/account.js';

const refuses = (schema, values) => {
  for (const value of values) assert.equal(schema.safeParse(value).success, false, JSON.stringify(value));
};

test('an address is cleaned of case, spaces and what a paste brings along', () => {
  for (const typed of [
    ' Red.Van+trip@Example.test ',
    '\u202ared.van+trip@example.test\u202c\n',
    '\ufeffRED.VAN+TRIP@EXAMPLE.TEST',
  ]) {
    assert.equal(email.parse(typed), 'red.van+trip@example.test');
  }
});

test('an address names exactly one mailbox', () => {
  refuses(email, [
    'van',
    'van@example',
    'a@example.test,b@example.test',
    'Van <a@example.test>',
    'a..b@example.test',
  ]);
  refuses(email, [
    'a@example.test\r\nBcc: b@example.test',
    'a@example,test',
    `${'a'.repeat(300)}@example.test`,
    null,
  ]);
});

test('a code keeps its leading zero, however it is spaced', () => {
  for (const typed of ['012345', ' 012 345\n', '012-345', '０１２３４５'])
    assert.equal(oneTimeCode.parse(typed), '012345');
  refuses(oneTimeCode, ['12345', '0123456', 'O12345', 12345]);
});

test('a password keeps its spaces', () => {
  assert.equal(password.parse(' over the pass '), ' over the pass ');
  refuses(password, ['1234567', 'a'.repeat(257)]);
});

test('a name is 1 to 40 characters that can be seen and stored', () => {
  assert.equal(displayName.parse('  Red\nvan '), 'Red van');
  assert.equal(displayName.parse('🚐'.repeat(40)), '🚐'.repeat(40));
  refuses(displayName, ['', '   ', '\u200b', 'a'.repeat(41), 'a\u0000b', 'half \ud83d']);
});

test('cleaning twice changes nothing, so the phone and the server agree', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.emailAddress(), fc.string()), (typed) => {
      for (const schema of [displayName, email, password]) {
        const { success, data } = schema.safeParse(typed);
        if (success) assert.equal(schema.parse(data), data);
      }
    }),
    { seed: 5, numRuns: 500 },
  );
});
