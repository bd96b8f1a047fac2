// The ways to stop: by a tap here, by the countdown, or on the server's word.
import { findMember, updateMember } from '../trip/members.js';
import { isInTrip, step, unchanged, withoutTrip } from './state.js';
import { forSummary, withServerState } from './trip-copy.js';

const DRIVE_WAITS = 'Your drive is not saved yet. Free some storage space, then come back to Convoy.';
const SEAT_LOST = 'Another phone is now sharing your location in this trip. This one has stopped.';

const EXIT_MESSAGES = {
  ended: (trip) => `${trip.name} has ended. Your location is no longer shared.`,
  left: (trip) => `You have left ${trip.name}.`,
  removed: (trip) => `You are no longer in ${trip.name}. Your location is no longer shared.`,
};

export const REASON_BY_ACTION = { end: 'ended', leave: 'left' };

/** An End or Leave names the stay that it was tapped in, so that it cannot undo a later one. */
export const exitCall = (trip, userId, action) => ({
  tripId: trip.id,
  tripName: trip.name,
  action,
  body: { joinedAt: findMember(trip, userId)?.joinedAt, enteredAt: trip.enteredAt },
});

export const seatCall = ({ trip, seat }, action) => ({ tripId: trip.id, action, body: { seat } });

export const withPaused = ({ trip, userId }, paused) => updateMember(trip, userId, { paused });

export const serverTimeOf = (state, now) => new Date(now.wallMs + state.serverAheadMs).toISOString();

const finishDrive = (state) => ({ type: 'finishDrive', tripId: state.trip.id });

export const summariseDrive = ({ trip, exit }) => ({
  type: 'summariseDrive',
  tripId: trip.id,
  endedAtMs: exit.endedAtMs,
});

const stop = (state, ...effects) =>
  step(state, { phase: 'paused', trip: withPaused(state, true) }, ...effects, finishDrive(state));

/** The call carries the seat, so it never pauses another phone that the owner has moved to. */
export const pause = (state, ...effects) =>
  stop(state, { type: 'queueCall', call: seatCall(state, 'pause') }, ...effects);

/** `endedAt` is given when the trip, or this member's part in it, ended earlier than this phone learns of it. */
export function exit(state, { reason, endedAt }, now, ...effects) {
  if (!isInTrip(state)) return unchanged(state);
  const trip = forSummary(state.trip, {
    userId: state.userId,
    reason,
    at: endedAt ?? serverTimeOf(state, now),
  });
  const endedAtMs = endedAt && Date.parse(endedAt) - state.serverAheadMs;
  const over = { ...state, phase: 'over', trip, exit: { reason, endedAtMs } };
  return step(over, {}, ...effects, summariseDrive(over));
}

const exitByTap = (action) => (state, event, now) =>
  isInTrip(state)
    ? exit(state, { reason: REASON_BY_ACTION[action] }, now, {
        type: 'queueCall',
        call: exitCall(state.trip, state.userId, action),
      })
    : unchanged(state);

function exitOnServersWord(state, cause, now) {
  if (!isInTrip(state)) return unchanged(state);
  const text = EXIT_MESSAGES[cause.reason](state.trip);
  return exit(state, cause, now, !state.inFront && { type: 'notify', text });
}

function loseSeat(state) {
  if (state.phase !== 'live') return unchanged(state);
  const notify = !state.inFront && { type: 'notify', text: SEAT_LOST };
  return step(state, { phase: 'paused', seat: null }, finishDrive(state), notify);
}

export const stopIfLive = (state) => (state.phase === 'live' ? stop(state) : unchanged(state));

/** What the room says of this member when it shows them out. */
export function followOwnChange(state, change, now) {
  if (change === 'paused' || change === 'deleted') return stopIfLive(state);
  return change in EXIT_MESSAGES ? exitOnServersWord(state, { reason: change }, now) : null;
}

function followRefusal(state, { code, reason, endedAt, leftAt }, now) {
  if (code === 'seat_taken') return loseSeat(state);
  if (code === 'paused') return stopIfLive(state);
  if (code === 'trip_ended') return exitOnServersWord(state, { reason: 'ended', endedAt }, now);
  // Someone who is in the trip but not active has left it, and joined again on another phone.
  if (code === 'not_active') return exitOnServersWord(state, { reason: 'left' }, now);
  return exitOnServersWord(state, { reason: reason ?? 'removed', endedAt: leftAt }, now);
}

/** A paused phone is in no room, so it has to ask. `askedAbout` tells an answer that has gone out of date. */
function tripRechecked(state, { askedAbout, trip: fresh, refusal }, now) {
  if (state.phase !== 'paused' || state.trip !== askedAbout) return unchanged(state);
  if (refusal) return followRefusal(state, refusal, now);
  const trip = withServerState(state.trip, fresh, state.userId);
  const current = { ...state, trip, seat: fresh.seat === state.seat ? state.seat : null };
  if (fresh.status === 'ended') return followRefusal(current, { code: 'trip_ended', ...fresh }, now);
  if (findMember(fresh, state.userId).state !== 'active')
    return followRefusal(state, { code: 'not_active' }, now);
  return unchanged(current);
}

function driveSummarised(state, { tripId, driveId, message, laterDriveId, failed }) {
  if (state.phase !== 'over' || state.trip.id !== tripId) return unchanged(state);
  const driveMessage = failed ? DRIVE_WAITS : driveId ? null : message;
  const outcome = {
    tripId,
    trip: state.trip,
    reason: state.exit.reason,
    driveId,
    driveMessage,
    laterDriveId,
  };
  return step(state, { outcome });
}

export const EXIT_EVENTS = {
  pauseTapped: (state) => (state.phase === 'live' ? pause(state) : unchanged(state)),
  leaveTapped: exitByTap('leave'),
  endTapped: exitByTap('end'),
  tripEnded: (state, { endedAt }, now) => exitOnServersWord(state, { reason: 'ended', endedAt }, now),
  joinRefused: (state, { refusal }, now) => followRefusal(state, refusal, now),
  seatLost: loseSeat,
  tripRechecked,
  driveSummarised,
  outcomeDismissed: (state) => unchanged(state.phase === 'over' ? withoutTrip(state) : state),
};
