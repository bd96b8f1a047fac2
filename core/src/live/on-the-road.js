// What happens while a trip is live: the link, the trip's changes, arrivals and the countdown after the last.
import { lineFetched } from './awaited-route.js';
import { announce, dismissBanner, expireBanner } from './banners.js';
import { changeMessages } from './change-messages.js';
import { followOwnChange, pause, serverTimeOf } from './exits.js';
import { signalHeard, signalsJoined, signalTapped } from './signals.js';
import { andThen, isInTrip, isSharing, step, unchanged, wantsLink } from './state.js';
import {
  reachedStopIds,
  withArrival,
  withDetails,
  withItinerary,
  withLeaderId,
  withMemberChange,
  withServerState,
} from './trip-copy.js';

const SELF_PAUSE_AFTER_MIN = 15;

const onlyIf = (holds, handle) => (state, event, now) =>
  holds(state) ? handle(state, event, now) : unchanged(state);

const whileLive = (handle) => onlyIf(({ phase }) => phase === 'live', handle);

export const isPauseDue = ({ pauseAt }, now) => pauseAt !== null && now.wallMs >= pauseAt;

export const pauseAtDestination = (state) =>
  pause(state, { type: 'notify', text: 'Sharing is paused, because you reached the destination.' });

const unlessPauseIsDue = (handle) =>
  whileLive((state, event, now) =>
    isPauseDue(state, now) ? pauseAtDestination(state) : handle(state, event, now),
  );

/** Starts the countdown on reaching the destination, and calls it off when there is a new one. */
export function countDown(state, now) {
  const { trip, userId } = state;
  const stopId = reachedStopIds(trip, userId).find((id) => id === trip.destinationStopId) ?? null;
  if (stopId === state.countedDownStopId) return unchanged(state);
  const text = `You have arrived. Sharing pauses in ${SELF_PAUSE_AFTER_MIN} minutes.`;
  return step(
    state,
    { countedDownStopId: stopId, pauseAt: stopId && now.wallMs + SELF_PAUSE_AFTER_MIN * 60_000 },
    stopId && !state.inFront && { type: 'notify', text },
  );
}

function changeTrip(state, trip, now) {
  const messages = state.phase === 'live' ? changeMessages(state.trip, trip, state.userId) : [];
  return messages.reduce(
    (soFar, message) => andThen(soFar, (next) => announce(next, message, now)),
    step(state, { trip }),
  );
}

const changeTripWith = (update) =>
  onlyIf(isInTrip, (state, { tripId, change }, now) =>
    tripId === state.trip.id ? changeTrip(state, update(state.trip, change), now) : unchanged(state),
  );

/** `trip` lacks its itinerary if that is the one which the phone holds. */
function roomJoined(state, { trip, serverTime, signals = {} }, now) {
  const online = { ...state, link: 'online', serverAheadMs: serverTime - now.wallMs };
  const current = withServerState(state.trip, { ...state.trip, ...trip }, state.userId);
  return andThen(changeTrip(online, current, now), (next) => signalsJoined(next, signals, now));
}

function memberChanged(state, event, now) {
  const { member, change } = event.change;
  const shownOut = member.userId === state.userId && followOwnChange(state, change, now);
  return shownOut || changeTripWith(withMemberChange)(state, event, now);
}

function stopReached(state, { stopId }, now) {
  const { trip, userId } = state;
  if (reachedStopIds(trip, userId).includes(stopId)) return unchanged(state);
  const arrival = { stopId, userId, arrivedAt: serverTimeOf(state, now) };
  const call = { tripId: trip.id, action: 'arrivals', body: { stopId } };
  return step(state, { trip: withArrival(trip, arrival) }, { type: 'queueCall', call });
}

const stopSkipped = (state, { stopId }) =>
  state.skippedStopIds.includes(stopId)
    ? unchanged(state)
    : step(state, { skippedStopIds: [...state.skippedStopIds, stopId] });

/** `isOffLine` offers the leader a new route for everyone, and `needsRoute` asks for one unasked. */
function routeChecked(state, { isOffLine, needsRoute }) {
  const canAct = state.trip.leaderId === state.userId && isSharing(state) && !state.awaitedRoute;
  const canRerouteAll = canAct && state.trip.stops.length > 0 && (isOffLine || !state.trip.route);
  return step(state, { canRerouteAll }, canAct && needsRoute && { type: 'rerouteAll' });
}

export const ROAD_EVENTS = {
  roomJoined: onlyIf(wantsLink, roomJoined),
  linkLost: onlyIf(wantsLink, (state) => step(state, { link: 'offline' })),
  protocolRefused: onlyIf(wantsLink, (state) => step(state, { link: 'outdated' })),
  positionFellDue: onlyIf(isSharing, (state, { position }) => step(state, {}, { type: 'publish', position })),
  positionsReceived: onlyIf(isSharing, (state, { batch }) =>
    step(state, {}, { type: 'showPositions', batch }),
  ),

  itineraryChanged: changeTripWith(withItinerary),
  lineFetched,
  detailsChanged: changeTripWith(withDetails),
  leaderChanged: changeTripWith(withLeaderId),
  memberArrived: changeTripWith(withArrival),
  memberChanged,
  signalTapped: whileLive(signalTapped),
  signalHeard: whileLive(signalHeard),

  fixRecorded: unlessPauseIsDue((state, { fix }) => step(state, {}, { type: 'followFix', fix })),
  secondPassed: unlessPauseIsDue((state, event, now) =>
    andThen(expireBanner(state, now), (next) => step(next, {}, { type: 'tickLink' }, { type: 'tickCars' })),
  ),
  routeChecked: whileLive(routeChecked),
  alertRaised: whileLive((state, { text, lostIds }, now) =>
    announce(state, { kind: 'alert', text, lostIds }, now),
  ),
  carChosen: whileLive((state, { userId }) => step(state, {}, { type: 'guideToCar', userId })),
  stopReached: whileLive(stopReached),
  stopSkipped: onlyIf(isInTrip, stopSkipped),
  keepSharingTapped: (state) => step(state, { pauseAt: null }),
  bannerDismissed: (state, event, now) => dismissBanner(state, now),
};
