// The ways in: a tap on Start, Resume or Take over, and the app coming back from the disk.
import { findMember } from '../trip/members.js';
import { exit, pause, REASON_BY_ACTION, seatCall, summariseDrive, withPaused } from './exits.js';
import { isPauseDue, pauseAtDestination } from './on-the-road.js';
import { CLOSED, isInTrip, savedPart, step, unchanged, withoutTrip } from './state.js';

const MOMENTS_AGO_MS = 60_000;

function whyBusy(state, { trip, isOnSoloDrive }) {
  if (isInTrip(state) && state.trip.id !== trip.id) {
    return { code: 'already_active', message: `Leave ${state.trip.name} first.` };
  }
  return isOnSoloDrive ? { code: 'already_driving', message: 'Stop your solo drive first.' } : null;
}

function startTapped(state, event) {
  const startFailure = whyBusy(state, event);
  if (startFailure || state.phase === 'live' || state.phase === 'starting')
    return step(state, { startFailure });
  const from = state.phase === 'paused' ? state : withoutTrip(state);
  const askForSeat = { type: 'askForSeat', trip: from.trip ?? event.trip, seat: from.seat };
  return step(from, { phase: 'starting', startFailure }, askForSeat);
}

const beginRecording = (state, changes) =>
  step(state, { phase: 'starting', ...changes }, { type: 'startRecording' });

const whileStarting = (handle) => (state, event) =>
  state.phase === 'starting' ? handle(state, event) : unchanged(state);

/** A phone that was saved before there were seat numbers holds seat 0, unless it had been replaced. */
function fromDisk(saved) {
  if ('seat' in saved) return savedPart(saved);
  const stopped = saved.replaced && saved.phase === 'live' && { phase: 'paused' };
  return { ...savedPart(saved), seat: saved.replaced ? null : 0, ...stopped };
}

/** The app may have been killed halfway through stopping, which is then finished here. */
function restore(state, { lastCall, openDriveTripId, lastRanAtMs }, now) {
  if (isInTrip(state) && lastCall in REASON_BY_ACTION)
    return exit(state, { reason: REASON_BY_ACTION[lastCall] }, now);
  if (state.phase === 'over' && !state.outcome && state.exit) return step(state, {}, summariseDrive(state));
  if (state.phase !== 'live') {
    const leftOpen = openDriveTripId && { type: 'finishDrive', tripId: openDriveTripId };
    return step(state.phase === 'over' && !state.outcome ? withoutTrip(state) : state, {}, leftOpen);
  }
  // The recorder closes a drive that was cut off long ago, and sharing must not then start again unasked.
  const isUnderWay = openDriveTripId || now.wallMs - lastRanAtMs < MOMENTS_AGO_MS;
  if (!isUnderWay || lastCall === 'pause') return pause(state);
  return isPauseDue(state, now) ? pauseAtDestination(state) : beginRecording(state, { wasRestored: true });
}

function accountOpened(state, event, now) {
  const { userId, signedIn, saved } = event;
  const isMine = saved?.trip && findMember(saved.trip, userId);
  return restore({ ...withoutTrip(state), userId, signedIn, ...(isMine && fromDisk(saved)) }, event, now);
}

export const START_EVENTS = {
  accountOpened,
  accountClosed: ({ inFront }) => unchanged({ ...CLOSED, inFront }),
  startTapped,
  seatGiven: whileStarting((state, { trip }) =>
    beginRecording(state, { trip, seat: trip.seat, resumesOffline: false }),
  ),
  seatUnconfirmed: whileStarting((state) => beginRecording(state, { resumesOffline: true })),
  seatRefused: whileStarting((state, { failure }) =>
    step(
      state,
      { phase: state.trip ? 'paused' : 'idle', startFailure: failure },
      state.trip && { type: 'recheck' },
    ),
  ),
  recordingStarted: whileStarting((state) =>
    step(
      state,
      { phase: 'live', trip: withPaused(state, false), resumesOffline: false },
      state.resumesOffline && { type: 'queueCall', call: seatCall(state, 'start') },
    ),
  ),
  recordingFailed: whileStarting((state, { failure }) =>
    pause({ ...state, startFailure: failure, resumesOffline: false }),
  ),
};
