import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { reduceLive } from '../../src/live/reducer.js';
import { CLOSED, isRecording, isSharing, savedPart, wantsLink } from '../../src/live/state.js';

const AT = '2026-06-01T09:00:00.000Z';
const ME = { userId: 'me', state: 'active', paused: false, joinedAt: AT };
const TRIP = {
  id: 'trip',
  name: 'Sunday run',
  status: 'active',
  leaderId: 'me',
  seat: 7,
  routeVersion: 1,
  destinationStopId: 'lake',
  stops: [{ id: 'lake' }],
  members: [ME],
  arrivals: [],
};

const TOWARDS_SHARING = [
  { type: 'signedIn' },
  { type: 'startTapped', trip: TRIP },
  { type: 'seatGiven', trip: TRIP },
  { type: 'recordingStarted' },
  { type: 'roomJoined', trip: TRIP, serverTime: Date.parse(AT) },
];
const PLAIN =
  `pauseTapped leaveTapped endTapped seatLost linkLost protocolRefused signedOut networkLost networkReturned
  positionFellDue positionsReceived fixRecorded secondPassed outcomeDismissed seatRefused kill`.split(/\s+/);
const OTHERS = [
  ...PLAIN.map((type) => ({ type })),
  ...['trip_ended', 'not_found', 'paused', 'seat_taken'].map((code) => ({
    type: 'joinRefused',
    refusal: { code },
  })),
  { type: 'tripEnded', endedAt: AT },
  { type: 'stopReached', stopId: 'lake' },
  { type: 'driveSummarised', tripId: 'trip' },
];
const stories = fc.array(
  fc.oneof(
    fc.constant(TOWARDS_SHARING),
    fc.subarray(TOWARDS_SHARING),
    fc.array(fc.constantFrom(...OTHERS), { maxLength: 3 }),
  ),
  { maxLength: 30, size: 'max' },
);

/** Calls `check(before, event, {state, effects})` for each event. A kill starts again from what was saved. */
function forEveryStep(check) {
  const property = fc.property(stories, (story) => {
    let state = CLOSED;
    let saved = null;
    let isRecorderAsked = false;
    for (const [index, given] of [{ type: 'kill' }, ...story.flat()].entries()) {
      if (given.type === 'recordingStarted' && !isRecorderAsked) continue;
      const isKill = given.type === 'kill';
      const before = isKill ? CLOSED : state;
      const event = isKill
        ? { type: 'accountOpened', userId: 'me', saved, openDriveTripId: saved?.phase === 'live' && 'trip' }
        : given;
      const next = reduceLive(before, event, {
        wallMs: Date.parse(AT) + index * 300_000,
        monotonicMs: index,
      });
      const types = next.effects.map(({ type }) => type);
      check({ before, event, after: next.state, types });
      state = next.state;
      isRecorderAsked = state.phase === 'starting' && (isRecorderAsked || types.includes('startRecording'));
      if (types.includes('saveTrip')) saved = JSON.parse(JSON.stringify(savedPart(state)));
      if (types.includes('eraseTrip')) saved = null;
    }
  });
  fc.assert(property, { seed: 13, numRuns: 300 });
}

test('a position goes out or comes in only while the phone shares', () => {
  forEveryStep(({ after, types }) => {
    if (types.includes('publish') || types.includes('showPositions')) assert.ok(isSharing(after));
  });
});

test('every way out closes voice and the link before anything else, and finishes the drive', () => {
  forEveryStep(({ before, after, types }) => {
    if (wantsLink(before) && !wantsLink(after))
      assert.deepEqual(types.slice(0, 2), ['closeVoice', 'closeLink']);
    if (isRecording(before) && !isRecording(after)) {
      assert.ok(types.includes('finishDrive') || types.includes('summariseDrive'));
    }
  });
});

test('only a tap asks for the seat, and a phone without one never records', () => {
  forEveryStep(({ event, after, types }) => {
    if (types.includes('askForSeat')) assert.equal(event.type, 'startTapped');
    if (isRecording(after)) assert.notEqual(after.seat, null);
  });
});
