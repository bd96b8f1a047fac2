// What one phone knows of its convoy, as a reducer. The app and the replay both run exactly this.
// `now` is the phone's monotonic time in ms: no rule reads a wall clock, its own or another's.
import { leanTowards, trackProgress } from '../route/progress.js';
import { decodePositions } from '../wire/position.js';
import { meetingsAmong } from './meetings.js';
import { advanceOdometer } from './odometer.js';
import { isSpike, sharedSpeedKmh } from './own-fix.js';
import { isPublishDue } from './publishing.js';
import { rankCars } from './ranking.js';
import { followServerTime } from './server-time.js';
import {
  alignClocks,
  isOnRoute,
  isOverdue,
  isStale,
  latestOf,
  OVERDUE_MS,
  withoutReportsSince,
  withReport,
} from './track.js';
import { layTrail, meetingsFromLine } from './trails.js';

/** A report's way up to the server and back down on a mobile network, which no stamp shows. */
const TRANSIT_MS = 160;
const LINK_BREAK_MS = 15_000;
const HEAR_THE_OTHERS_MS = 4000;
const REPORTS_PLACED_AGAIN = 20;
const UNPLACED = { alongM: null, offRoute: false, progress: null };
const UNKNOWN_ACCURACY_M = 10;

export const startConvoy = ({ tripId, userId }) => ({
  tripId,
  userId,
  members: [],
  leaderId: null,
  routeVersion: null,
  line: null,
  connected: false,
  link: null,
  serverTime: null,
  unansweredSince: null,
  fix: null,
  doubtedLastFix: false,
  odometer: null,
  progress: null,
  earlierProgress: null,
  leanAt: null,
  status: { fuelPct: null, rangeKm: null, etaS: null },
  sent: null,
  tracks: {},
  trails: {},
  meetings: {},
  pausedFuel: {},
  order: [],
  offOrder: [],
});

const placeOf = (progress) => ({
  alongM: progress?.alongRouteM ?? null,
  offRoute: progress?.offRoute ?? false,
});

/** A distance measured on another version of the line is never used: the car is placed afresh on mine. */
function placeReport(state, report, previous) {
  if (!state.line) return { ...report, ...UNPLACED };
  if (report.routeVersion === state.routeVersion && report.alongRouteM !== null) {
    return { ...report, alongM: report.alongRouteM, offRoute: report.saysOffRoute, progress: null };
  }
  const progress = trackProgress(state.line, previous?.progress ?? null, report);
  return { ...report, ...placeOf(progress), progress };
}

/** Places a track's last reports again, so that gaps and places hold across a change of route. */
export function placeTrack(state, track) {
  const reports = track.reports.slice(0, -REPORTS_PLACED_AGAIN).map((report) => ({ ...report, ...UNPLACED }));
  for (const report of track.reports.slice(-REPORTS_PLACED_AGAIN)) {
    reports.push(placeReport(state, report, reports[reports.length - 1]));
  }
  return { ...track, reports };
}

const isSharing = (member) => member.state === 'active' && !member.paused;
const only = (byUser, isKept) =>
  Object.fromEntries(Object.entries(byUser).filter(([userId]) => isKept(userId)));

function onMembers(state, { members: all }) {
  const members = all
    .filter((member) => member.state !== 'left')
    .map((member) => ({
      userId: member.userId,
      slot: member.slot,
      started: member.state === 'active',
      paused: Boolean(member.paused),
      sharing: isSharing(member),
    }))
    .sort((a, b) => a.slot - b.slot);
  const shares = (userId) => members.some((member) => member.userId === userId && member.sharing);
  const fuelOf = ({ userId }) => {
    const { fuelPct, rangeKm } = state.tracks[userId]
      ? latestOf(state.tracks[userId])
      : (state.pausedFuel[userId] ?? {});
    return [userId, { fuelPct, rangeKm }];
  };
  return {
    ...state,
    members,
    leaderId: all.find((member) => member.role === 'leader')?.userId ?? null,
    tracks: only(state.tracks, (userId) => userId === state.userId || shares(userId)),
    trails: only(state.trails, shares),
    meetings: meetingsAmong(state.meetings, shares),
    pausedFuel: Object.fromEntries(members.filter((member) => member.paused).map(fuelOf)),
  };
}

function onRoute(state, { routeVersion, line }, now) {
  // A version whose planning failed at first may get its line later.
  const gainsLine = routeVersion === state.routeVersion && line && !state.line;
  if (state.routeVersion !== null && routeVersion <= state.routeVersion && !gainsLine) return state;
  const next = {
    ...state,
    routeVersion,
    line,
    leanAt: null,
    sent: null,
    meetings: meetingsFromLine(state, now),
  };
  const tracks = Object.fromEntries(
    Object.entries(state.tracks).map(([userId, track]) => [userId, placeTrack(next, track)]),
  );
  const mine = tracks[state.userId] && latestOf(tracks[state.userId]).progress;
  const progress = mine && state.fix ? { ...mine, ts: state.fix.ts, measuredKmh: null } : null;
  return { ...next, tracks, progress, earlierProgress: null };
}

function followOwnFix(state, previous, fix, now) {
  if (!state.line) return { progress: null };
  const progress = trackProgress(state.line, previous, fix);
  if (!previous) return { progress, leanAt: now + HEAR_THE_OTHERS_MS };
  if (state.leanAt === null || now < state.leanAt) return { progress };
  const others = Object.entries(state.tracks)
    .filter(([userId, track]) => userId !== state.userId && isOnRoute(track) && !isStale(track, now))
    .map(([, track]) => latestOf(track).alongM);
  return { progress: others.length ? leanTowards(progress, others) : progress, leanAt: null };
}

function fileReport(state, userId, report) {
  const track = withReport(state.tracks[userId], report);
  const next = { ...state, tracks: { ...state.tracks, [userId]: track } };
  return track !== state.tracks[userId] && latestOf(track).ts === report.ts ? layTrail(next, userId) : next;
}

function onFix(state, { fix: given }, now) {
  if (!state.doubtedLastFix && isSpike(state.fix, given)) return { ...state, doubtedLastFix: true };
  const fix = { ...given, speedKmh: sharedSpeedKmh(state.fix, given), headingDeg: given.headingDeg ?? null };
  // The recorder may find, a few fixes on, that the last one it gave was wild.
  const earlierProgress = given.link === 'replaces' ? state.earlierProgress : state.progress;
  const followed = followOwnFix(state, earlierProgress, fix, now);
  const own = state.tracks[state.userId];
  // Fixes handed over in one batch may all claim the same age, and the later must still be the latest.
  const ts = Math.max(now - (given.ageMs ?? 0), own && !own.restored ? latestOf(own).ts + 1 : -Infinity);
  const odometer = advanceOdometer(state.odometer, state.fix, fix);
  const { lat, lon, speedKmh, headingDeg, accuracyM } = fix;
  const report = {
    ts,
    offsetMs: 0,
    lat,
    lon,
    speedKmh,
    headingDeg,
    accuracyM,
    odometerM: odometer.metres,
    ...placeOf(followed.progress),
  };
  return fileReport(
    { ...state, ...followed, earlierProgress, fix, doubtedLastFix: false, odometer },
    state.userId,
    report,
  );
}

function withServerTime(state, stamp, now) {
  const { time, misdatedSince } = followServerTime(state.serverTime, stamp, now);
  if (misdatedSince === null) return { ...state, serverTime: time };
  const kept = Object.entries(state.tracks)
    .map(([userId, track]) => [userId, withoutReportsSince(track, misdatedSince)])
    .filter(([, track]) => track);
  const tracks = Object.fromEntries(kept);
  const isKept = (userId) => userId in tracks;
  return {
    ...state,
    serverTime: time,
    tracks,
    trails: only(state.trails, isKept),
    meetings: meetingsAmong(state.meetings, isKept),
  };
}

function onBatch(previous, { payload }, now) {
  const { sentAt, positions } = decodePositions(payload);
  let state = withServerTime(previous, sentAt, now);
  const { shiftMs } = state.serverTime;
  for (const { slot, offRoute, accuracyM, ...position } of positions) {
    const member = state.members.find((candidate) => candidate.slot === slot);
    if (!member?.sharing || member.userId === state.userId) continue;
    const track = state.tracks[member.userId];
    const report = {
      ...position,
      ts: position.ts + shiftMs,
      offsetMs: now - sentAt - shiftMs - TRANSIT_MS,
      receivedAt: now,
      accuracyM: accuracyM ?? UNKNOWN_ACCURACY_M,
      saysOffRoute: offRoute,
      sentLate: isOverdue(sentAt - position.ts, position.speedKmh),
    };
    state = fileReport(state, member.userId, placeReport(state, report, track && latestOf(track)));
  }
  // My own position comes back in the batches too, so they show that the link works even with nobody else.
  const unbroken = state.link && now - state.link.heardAt <= LINK_BREAK_MS;
  const link = { heardAt: now, unbrokenSince: unbroken ? state.link.unbrokenSince : now };
  return { ...state, tracks: alignClocks(state.tracks, state.userId, now), link, unansweredSince: null };
}

/** Whether news from the others can be expected to get through, which a socket is slow to tell. */
export const isHearing = ({ connected, link, unansweredSince }, now) =>
  connected &&
  link !== null &&
  now - link.heardAt <= LINK_BREAK_MS &&
  now - (unansweredSince ?? now) <= OVERDUE_MS;

const HANDLERS = {
  members: onMembers,
  route: onRoute,
  fix: onFix,
  batch: onBatch,
  status: (state, { type, ...status }) => ({ ...state, status: { ...state.status, ...status } }),
  connected: (state) => ({
    ...state,
    connected: true,
    sent: null,
    serverTime: state.serverTime && { ...state.serverTime, redialled: true },
  }),
  disconnected: (state) => ({ ...state, connected: false }),
  tick: (state) => state,
};

function positionMessage(state, own, now) {
  const { ts, lat, lon, speedKmh, headingDeg, accuracyM } = state.fix;
  return {
    tripId: state.tripId,
    userId: state.userId,
    lat,
    lon,
    speedKmh,
    headingDeg,
    accuracyM,
    alongRouteM: own.alongM === null ? null : Math.round(own.alongM),
    routeVersion: state.routeVersion,
    offRoute: own.offRoute,
    odometerM: Math.round(own.odometerM),
    ...state.status,
    ts,
    fixClockMs: ts,
    ageMs: Math.max(0, Math.round(now - own.ts)),
  };
}

/** Gives the next state, and the `position` message to send if one is due. */
export function reduceConvoy(previous, event, now) {
  const handled = HANDLERS[event.type](previous, event, now);
  const state = event.type === 'status' ? handled : { ...handled, ...rankCars(handled, now) };
  const own = state.connected && state.fix && latestOf(state.tracks[state.userId]);
  // A fix that is about to be followed by a newer one is better not sent on a mere tick of the clock.
  const waitsForFix = own && state.sent && event.type !== 'fix' && now - own.ts < 1500;
  if (!own || waitsForFix || !isPublishDue(state.sent, own, now)) return { state, publish: null };
  const sent = { at: now, fixAt: own.ts, speedKmh: own.speedKmh };
  return {
    state: { ...state, sent, unansweredSince: state.unansweredSince ?? now },
    publish: positionMessage(state, own, now),
  };
}
