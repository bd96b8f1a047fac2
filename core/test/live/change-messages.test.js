import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeMessages } from '../../src/live/change-messages.js';

const stop = (label, more) => ({ id: label, label, lat: 1, lon: 2, ...more });
const [INN, PASS, FARM, LAKE] = ['Inn', 'Pass', 'Farm', 'Lake'].map((label) => stop(label));
const VIA = stop('Bend', { via: true });

const told = (before, after) =>
  changeMessages({ members: [], stops: before }, { members: [], stops: after }, 'me').map(({ text }) => text);

for (const [before, after, text] of [
  [[LAKE], [INN, LAKE], 'Stop added: Inn'],
  [[LAKE], [INN, VIA, PASS, LAKE], 'Stops added: Inn and Pass'],
  [[INN, PASS, FARM, LAKE], [LAKE], '3 stops removed'],
  [[INN, LAKE], [PASS, LAKE], 'Stop added: Pass. Stop removed: Inn'],
  [[INN, LAKE], [{ ...INN, lat: 3 }, LAKE], 'Stop moved: Inn'],
  [[INN, PASS, FARM, LAKE], [INN, FARM, PASS, LAKE], 'Farm now comes before Pass'],
  [[INN, LAKE], [{ ...INN, via: true }, LAKE], 'Stop removed: Inn'],
  [[INN, LAKE], [INN], 'Destination changed to Inn'],
  [[], [INN, LAKE], 'Destination set to Lake'],
  [[INN, LAKE], [], 'The trip no longer has a destination'],
]) {
  test(`a change of stops says how: ${text}`, () => assert.deepEqual(told(before, after), [text]));
}

test('via points, new labels and a trip that never had stops are not announced', () => {
  assert.deepEqual(told([LAKE], [VIA, LAKE]), []);
  assert.deepEqual(told([VIA, LAKE], [{ ...VIA, lat: 3 }, LAKE]), []);
  assert.deepEqual(told([INN, LAKE], [{ ...INN, label: 'Lunch' }, LAKE]), []);
  assert.deepEqual(told([], []), []);
});

test('a road that closes on the line is told to the leader, once', () => {
  const open = { members: [], stops: [LAKE], leaderId: 'me', routeVersion: 1, closuresM: [] };
  const closed = { ...open, closuresM: [4000] };
  const kinds = (...change) => changeMessages(...change).map(({ kind }) => kind);
  assert.deepEqual(kinds(open, closed, 'me'), ['closure']);
  assert.deepEqual([kinds(closed, closed, 'me'), kinds(open, closed, 'other')], [[], []]);
});
