/** One phone's part in a trip, while no account is open. docs/live-trip.md shows how it changes. */
export const CLOSED = {
  userId: null,
  signedIn: false,
  inFront: true,
  // idle, starting, live, paused or over.
  phase: 'idle',
  // connecting, online, offline, or outdated when the server refuses this app's protocol.
  link: 'offline',
  // The number that the server gave this phone, or null once it knows that another has the seat.
  seat: null,
  // As the server describes it (backend/schemas/trip.js), with what this phone has yet to tell it.
  trip: null,
  // While a new line is being fetched: `{head, oldStops}`. `trip.route` is then still the old one, or null.
  awaitedRoute: null,
  // Each car's signal by user id, as the server confirmed it, and `{kind}` while mine has yet to be.
  signals: {},
  unsentSignal: null,
  // The trip was live when the app was last closed.
  wasRestored: false,
  // The server's clock less the phone's, at the last join.
  serverAheadMs: 0,
  skippedStopIds: [],
  // When the phone pauses itself (epoch ms), and the destination whose arrival set that.
  pauseAt: null,
  countedDownStopId: null,
  canRerouteAll: false,
  // `{id, kind, text}` each. The first is on show, since `bannerShownAt` (monotonic ms).
  banners: [],
  bannerShownAt: 0,
  lastBannerId: 0,
  // While starting: the server could not be asked, so the resume has to be queued.
  resumesOffline: false,
  // `{code, message}` of the last start, if it failed.
  startFailure: null,
  // Once over: `{reason, endedAtMs?}`. The reason is ended, left or removed; the time is by the phone's clock.
  exit: null,
  // For Trip Summary: `{tripId, trip, reason, driveId, driveMessage, laterDriveId}`.
  outcome: null,
  // `{tripId, tripName, action}` of each End or Leave that the server has yet to get.
  untold: [],
};

export const isRecording = ({ phase }) => phase === 'live';

export const wantsLink = (state) => isRecording(state) && state.signedIn;

/** Positions and voice pass only while this holds. */
export const isSharing = (state) => wantsLink(state) && state.link === 'online';

export const isInTrip = ({ phase }) => phase === 'live' || phase === 'paused';

/** The link as screens name it: `replaced` says that the trip is on another phone. */
export const connectionOf = ({ phase, seat, link }) =>
  phase === 'paused' && seat === null ? 'replaced' : link;

/** The same account and phone, in no trip. */
export function withoutTrip({ userId, signedIn, inFront, lastBannerId, untold }) {
  return { ...CLOSED, userId, signedIn, inFront, lastBannerId, untold };
}

/** The fields that outlast the app. */
export const SAVED_FIELDS = [
  'phase',
  'seat',
  'trip',
  'awaitedRoute',
  'serverAheadMs',
  'skippedStopIds',
  'pauseAt',
  'countedDownStopId',
  'exit',
  'outcome',
];

export const savedPart = (state) =>
  Object.fromEntries(SAVED_FIELDS.filter((field) => field in state).map((field) => [field, state[field]]));

/** A handler's answer. The state keeps its identity if nothing in it changes, and falsy effects are left out. */
export function step(state, changes, ...effects) {
  const isSame = Object.entries(changes).every(([field, value]) => state[field] === value);
  return { state: isSame ? state : { ...state, ...changes }, effects: effects.filter(Boolean) };
}

export const unchanged = (state) => step(state, {});

/** Runs `next(state)` on what a step left, and keeps the effects of both. */
export function andThen(first, next) {
  const second = next(first.state);
  return { state: second.state, effects: [...first.effects, ...second.effects] };
}
