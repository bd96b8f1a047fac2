import { settleRoute, wantsLine } from './awaited-route.js';
import { EXIT_EVENTS, REASON_BY_ACTION, stopIfLive } from './exits.js';
import { countDown, ROAD_EVENTS } from './on-the-road.js';
import { hasSignalToTell, sendSignal, settleSignals } from './signals.js';
import { START_EVENTS } from './starts.js';
import {
  andThen,
  CLOSED,
  isRecording,
  isSharing,
  SAVED_FIELDS,
  step,
  unchanged,
  wantsLink,
} from './state.js';

const isWaiting = ({ phase, signedIn }) => phase === 'paused' && signedIn;

/** There is reason to think that the server can be reached. */
const tryServer = (state) =>
  step(state, {}, wantsLink(state) && { type: 'hurryLink' }, isWaiting(state) && { type: 'recheck' });

function appStateChanged(state, { inFront }, now) {
  const shown = step(
    state,
    { inFront, bannerShownAt: now.monotonicMs },
    isRecording(state) && { type: 'showCars' },
  );
  return inFront ? andThen(shown, tryServer) : shown;
}

function outboxChanged(state, { entries }) {
  const untold = entries
    .filter(({ action, silent }) => action in REASON_BY_ACTION && !silent)
    .map(({ tripId, tripName, action }) => ({ tripId, tripName: tripName ?? 'your trip', action }));
  const changes = untold.length + state.untold.length > 0 ? { untold } : {};
  return step(state, changes, wantsLink(state) && { type: 'hurryLink' });
}

const HANDLERS = {
  ...START_EVENTS,
  ...ROAD_EVENTS,
  ...EXIT_EVENTS,
  signedIn: (state) => andThen(step(state, { signedIn: true }, { type: 'sendOutbox' }), tryServer),
  signedOut: (state) => step(state, { signedIn: false }),
  // The server is told nothing, since the token is already gone.
  accountClosing: stopIfLive,
  appStateChanged,
  networkReturned: tryServer,
  networkLost: (state) => step(state, {}, wantsLink(state) && { type: 'dropLink' }),
  recheckFellDue: (state) => step(state, {}, isWaiting(state) && { type: 'recheck' }),
  outboxChanged,
};

/** Brings the fields that follow from the phase into line with it. */
function settle(before, state, now) {
  const link = !wantsLink(state) ? 'offline' : wantsLink(before) ? state.link : 'connecting';
  const linked = step(state, { link, canRerouteAll: state.canRerouteAll && link === 'online' });
  const routed = andThen(linked, (next) => settleRoute(before, next));
  return andThen(andThen(routed, settleSignals), (next) => {
    if (isRecording(next)) return countDown(next, now);
    if (next.phase === 'starting') return unchanged(next);
    return step(next, { pauseAt: null, banners: CLOSED.banners });
  });
}

/** What is switched off. It comes first, so that nothing leaves the phone after a way out. */
function switchOffs(before, after) {
  const ends = (holds) => holds(before) && !holds(after);
  return [
    ends(wantsLink) && [{ type: 'closeVoice' }, { type: 'closeLink' }, { type: 'forgetOthers' }],
    ends(isSharing) && wantsLink(after) && [{ type: 'detachVoice' }, { type: 'disconnectCars' }],
    ends(isRecording) && [{ type: 'stopDriving' }, { type: 'stopGuidance' }, { type: 'forgetLine' }],
    ends(isWaiting) && [{ type: 'stopRechecks' }],
  ];
}

function switchOns(before, after, event) {
  const begins = (holds) => !holds(before) && holds(after);
  const hasNewPlan = after.trip !== before.trip || after.skippedStopIds !== before.skippedStopIds;
  return [
    begins(isRecording) && [{ type: 'startDriving', savedCars: event.savedCars }],
    isRecording(after) && hasNewPlan && [{ type: 'followTrip' }],
    begins(wantsLink) && [{ type: 'detachVoice' }, { type: 'openLink' }],
    begins(isSharing) && [
      { type: 'attachVoice', speakerId: event.speakerId, serverTime: event.serverTime },
      { type: 'connectCars' },
      ...(hasSignalToTell(after) ? [sendSignal(after)] : []),
      { type: 'sendOutbox' },
    ],
    wantsLine(after) && [{ type: 'fetchLine' }],
    begins(isWaiting) && [{ type: 'startRechecks' }],
  ];
}

/** A start that is cut short by a kill leaves the disk as it was before the tap. */
function diskChanges(before, after, event) {
  const hasChanged =
    before.userId !== after.userId || SAVED_FIELDS.some((field) => before[field] !== after[field]);
  if (!hasChanged || after.userId === null || after.phase === 'starting') return [];
  if (after.phase === 'idle') return [[{ type: 'eraseTrip' }]];
  const dropsCars = after.phase === 'over' || (after.phase === 'paused' && event.saved?.phase === 'live');
  return [[{ type: 'saveTrip' }], dropsCars && [{ type: 'eraseCars' }]];
}

/**
 * A member's life in a trip, on one phone: `(state, event, now) → {state, effects}`. Events and effects are
 * `{type, …}`, and `now` is `{wallMs, monotonicMs}`. A handler changes only the state; what has to be switched
 * on or off follows from comparing the two states, so no way out can forget a step.
 */
export function reduceLive(before, event, now) {
  const { state, effects } = andThen(HANDLERS[event.type](before, event, now), (next) =>
    settle(before, next, now),
  );
  if (state === before) return { state, effects };
  const groups = [
    ...switchOffs(before, state),
    effects,
    ...switchOns(before, state, event),
    ...diskChanges(before, state, event),
  ];
  return { state, effects: groups.filter(Boolean).flat() };
}
