import { isHearing } from './convoy.js';
import { gapBetweenM } from './ranking.js';
import { estimateM, heardAt, isOnRoute, isSilent, isStale, latestOf } from './track.js';

const GAP_TIME_FROM_KMH = 5;
const GLANCE_SKIPS_AFTER_S = 120;
const LISTED = ['onRoute', 'offRoute', 'noRoute', 'paused', 'waiting'];

function statusOf(state, member, track) {
  if (member.paused) return 'paused';
  if (!track) return 'waiting';
  if (!state.line) return 'noRoute';
  return isOnRoute(track) ? 'onRoute' : 'offRoute';
}

function rowOf(state, member, now) {
  const isMe = member.userId === state.userId;
  const track = member.paused ? undefined : state.tracks[member.userId];
  const status = statusOf(state, member, track);
  const report = track && latestOf(track);
  const shared = isMe ? state.status : report;
  const cutOff = !isMe && !state.connected;
  return {
    userId: member.userId,
    isMe,
    place: null,
    status,
    stale: Boolean(track) && (cutOff || isStale(track, now)),
    silent: Boolean(track) && (cutOff || isSilent(track, now)),
    ageS: track ? Math.max(0, now - heardAt(track)) / 1000 : null,
    lat: report?.lat ?? null,
    lon: report?.lon ?? null,
    headingDeg: report?.headingDeg ?? null,
    speedKmh: report?.speedKmh ?? null,
    averageKmh: track?.averageKmh ?? null,
    alongRouteM: status === 'onRoute' ? estimateM(track, now, state.line.lengthM) : null,
    reportedAlongM: status === 'onRoute' ? report.alongM : null,
    gapM: null,
    gapS: null,
    gapApproximate: false,
    etaS: shared?.etaS ?? null,
    fuelPct: shared?.fuelPct ?? null,
    rangeKm: shared?.rangeKm ?? null,
    hearing: isMe && isHearing(state, now),
  };
}

const gapTimeS = (gapM, trailing) =>
  gapM !== null && trailing.averageKmh >= GAP_TIME_FROM_KMH ? gapM / (trailing.averageKmh / 3.6) : null;

// Whole minutes, so that two cars with nearly the same ETA do not keep changing places.
const etaRank = (row) => (row.status === 'offRoute' && row.etaS !== null ? Math.floor(row.etaS / 60) : 1e9);

/** The Convoy tab, top to bottom: the cars on the route, those off it by ETA, then those with no place. */
export function runningOrder(state, now) {
  const rows = state.members
    .map((member) => rowOf(state, member, now))
    .sort(
      (a, b) =>
        LISTED.indexOf(a.status) - LISTED.indexOf(b.status) ||
        state.order.indexOf(a.userId) - state.order.indexOf(b.userId) ||
        etaRank(a) - etaRank(b),
    );
  return rows.map((row, i) => {
    if (row.status === 'offRoute' || (row.status === 'onRoute' && i === 0)) return { ...row, place: i + 1 };
    if (row.status !== 'onRoute') return row;
    const ahead = rows[i - 1];
    const gapM = gapBetweenM(state, state.tracks[ahead.userId], state.tracks[row.userId], now);
    return {
      ...row,
      place: i + 1,
      gapM,
      gapS: gapTimeS(gapM, row),
      gapApproximate: row.silent || ahead.silent,
    };
  });
}

function glanceBetween(ahead, behind, other) {
  const gapM =
    behind.place - ahead.place === 1 ? behind.gapM : Math.max(0, ahead.alongRouteM - behind.alongRouteM);
  return {
    userId: other.userId,
    gapM,
    gapS: gapTimeS(gapM, behind),
    approximate: ahead.silent || behind.silent,
  };
}

/** With no gap to give on a side, the car listed next to me is still there, and must not read as nobody. */
const listedNext = (row) => (row ? { userId: row.userId, gapM: null, gapS: null, approximate: false } : null);

/** The closed sheet: my place, and the gaps to the nearest cars heard from in the last two minutes. */
export function glanceAt(rows) {
  const cars = rows.filter(
    (row) => row.status === 'onRoute' && (row.isMe || row.ageS <= GLANCE_SKIPS_AFTER_S),
  );
  const at = cars.findIndex((row) => row.isMe);
  if (at < 0) return { place: null, count: rows.length, ahead: null, behind: null };
  const [ahead, me, behind] = [cars[at - 1], cars[at], cars[at + 1]];
  return {
    place: me.place,
    count: rows.length,
    ahead: ahead ? glanceBetween(ahead, me, ahead) : listedNext(rows[rows.indexOf(me) - 1]),
    behind: behind ? glanceBetween(me, behind, behind) : listedNext(rows[rows.indexOf(me) + 1]),
  };
}

/** How far back a new line has to reach. A silent car may have stopped, so its last report counts. */
export function rearmostAlongM(rows) {
  const reported = rows.filter((row) => row.status === 'onRoute').map((row) => row.reportedAlongM);
  return reported.length ? Math.max(0, Math.min(...reported)) : null;
}
