import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inviteCode } from '../../src/schemas/trip.js';
import { tripEvents } from '../../src/trip/events.js';
import { inviteCodeFrom } from '../../src/trip/invite-code.js';
import * as life from '../../src/trip/life.js';
import { MAX_MEMBERS } from '../../src/trip/limits.js';
import { findMember, presentMembers } from '../../src/trip/members.js';
import { TripRefusal } from '../../src/trip/refusal.js';
import { tripView } from '../../src/trip/view.js';

const SEED = { seed: 4, numRuns: 200 };
const RULES = [
  'join',
  'join',
  'join',
  'join',
  'start',
  'start',
  'pause',
  'leave',
  'transferLead',
  'removeMember',
  'forgetMember',
];

const user = fc.nat(17).map((number) => `user ${number}`);
const calls = fc.array(
  fc.record({ rule: fc.constantFrom(...RULES), userId: fc.option(user), targetId: user, waitMs: fc.nat(2) }),
  { maxLength: 120, size: 'max' },
);

/** Every state that a started trip goes through. A call with no user is the leader's. */
function statesAfter(steps) {
  let now = 0;
  const stops = [{ id: 'lake' }];
  const draft = life.draftTrip({ id: 'trip', inviteCode: 'ABCDEF', stops, userId: 'user 0', now });
  const states = [life.start(draft, { userId: 'user 0', plan: {}, now })];
  for (const { rule, userId, targetId, waitMs } of steps) {
    const trip = states.at(-1);
    now += waitMs;
    const call = {
      userId: userId ?? trip.leaderId ?? targetId,
      targetId,
      code: trip.inviteCode,
      inviteCode: `CODE${now}`,
      now,
    };
    try {
      states.push(life[rule](trip, call));
    } catch (error) {
      if (!(error instanceof TripRefusal)) throw error;
    }
  }
  return states;
}

test('a trip has at most 12 members, each with a slot of their own, and one of them leads', () => {
  fc.assert(
    fc.property(calls, (steps) => {
      for (const trip of statesAfter(steps)) {
        const present = presentMembers(trip);
        assert.ok(present.every(({ slot }) => slot < MAX_MEMBERS));
        assert.equal(new Set(present.map(({ slot }) => slot)).size, present.length);
        assert.equal(
          present.filter(({ userId }) => userId === trip.leaderId).length,
          Math.min(present.length, 1),
        );
        assert.equal(trip.dueReason, present.some(({ state }) => state === 'active') ? 'abandoned' : 'empty');
      }
    }),
    SEED,
  );
});

test('the events between any two states bring a phone up to date, however many were missed', () => {
  const essentials = ({ userId, state, paused, slot }) => ({ userId, state, paused, slot });
  const sorted = (members) =>
    members
      .filter(({ state }) => state !== 'left')
      .map(essentials)
      .sort((a, b) => a.slot - b.slot);
  fc.assert(
    fc.property(calls, fc.nat(), (steps, pick) => {
      const states = statesAfter(steps);
      const [before, after] = [states[pick % states.length], states.at(-1)];
      let { members, leaderId } = tripView(before);
      for (const [event, { member, userId }] of tripEvents(before, after)) {
        if (event === 'leader') leaderId = userId;
        else members = [...members.filter((known) => known.userId !== member.userId), member];
      }
      assert.deepEqual([sorted(members), leaderId], [sorted(after.members), after.leaderId]);
      assert.deepEqual(tripEvents(after, after), []);
    }),
    SEED,
  );
});

test('a join with a code that was replaced a moment ago is refused', () => {
  const steps = [
    { rule: 'join', userId: 'guest', waitMs: 1 },
    { rule: 'removeMember', targetId: 'guest', waitMs: 1 },
  ];
  const trip = statesAfter(steps).at(-1);
  assert.equal(findMember(trip, 'guest').state, 'left');
  assert.throws(() => life.join(trip, { code: 'ABCDEF', userId: 'guest', now: 3 }), { code: 'invalid_code' });
});

test('invite codes have no look-alikes, and are read back however they are typed', () => {
  const separator = fc.constantFrom('', ' ', '-', '\u00a0', '\u2014', '\u200b');
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 6, maxLength: 6 }), separator, (bytes, between) => {
      const code = inviteCodeFrom(bytes);
      assert.match(code, /^[A-HJ-NP-Z2-9]{6}$/);
      assert.equal(inviteCode.parse(` ${[...code.toLowerCase()].join(between)}\n`), code);
    }),
    SEED,
  );
});
