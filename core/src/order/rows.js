// A row is one member in the running order. A figure that is not known is null.
//
// - `userId`, `isMe`, `place` (from 1), and the `routeVersion` that the row was worked out on.
// - `status`: 'onRoute' or 'offRoute' with a line, and 'onTrail' or 'offTrail' with none. 'paused', 'waiting'
//   (for GPS) and 'notStarted' have no place and no position.
// - `silent`: a report is overdue. `stale`: for over 30 s. `ageS`: of the last report.
// - `lat`, `lon`, `headingDeg`, `speedKmh`, `etaS` (to its next stop), `fuelPct`, `rangeKm`: as last reported.
// - `averageKmh`: over 60 s.
// - `alongRouteM` (now, by estimate) and `reportedAlongM`: along the line, or along the convoy's trail from a
//   zero that may move, so that only differences between rows mean anything.
// - `gapM`, `gapS`: to the car listed above. `gapApproximate`: one of the two is silent. `gapStraight`: it is a
//   straight line, since their trails do not meet.
// - `fromMeM`: how far the car is from me, by road unless `fromMeStraight`. Null on my own row.
// - `trouble`: 'stale', 'offRoute', 'stopped' or 'behind', from when the convoy is told until it is over.
// - `hearing`: on my own row, whether news from the others gets through.
import { distanceM } from '../geo/distance.js';
import { isHearing } from './convoy.js';
import { gapOfM, pairsOf } from './ranking.js';
import { estimateM, heardAt, isSilent, isStale, latestOf } from './track.js';

const GAP_TIME_FROM_KMH = 5;
const UNPLACED = ['paused', 'waiting', 'notStarted'];

/** Whether the car is on the line or, with none, on the convoy's trail. */
export const isOnCourse = ({ status }) => status === 'onRoute' || status === 'onTrail';

/** How far one car is ahead of another, or behind if negative. In a straight line where the road is not known. */
export const leadM = (a, b) =>
  a.alongRouteM !== null && b.alongRouteM !== null
    ? a.alongRouteM - b.alongRouteM
    : Math.sign(b.place - a.place) * distanceM(a, b);

const gapTimeS = (gapM, trailing) =>
  gapM !== null && trailing.averageKmh >= GAP_TIME_FROM_KMH ? gapM / (trailing.averageKmh / 3.6) : null;

function statusOf(state, { userId, paused, started }) {
  if (paused) return 'paused';
  if (state.order.includes(userId)) return state.line ? 'onRoute' : 'onTrail';
  if (state.offOrder.includes(userId)) return state.line ? 'offRoute' : 'offTrail';
  return started || userId === state.userId ? 'waiting' : 'notStarted';
}

function rowOf(state, member, now) {
  const { userId } = member;
  const isMe = userId === state.userId;
  const track = member.paused ? undefined : state.tracks[userId];
  const report = track && latestOf(track);
  const shared = isMe ? state.status : member.paused ? state.pausedFuel[userId] : report;
  const cutOff = !isMe && !state.connected;
  return {
    userId,
    isMe,
    place: null,
    routeVersion: state.routeVersion,
    status: statusOf(state, member),
    stale: Boolean(track) && (cutOff || isStale(track, now)),
    silent: Boolean(track) && (cutOff || isSilent(track, now)),
    ageS: track ? Math.max(0, now - heardAt(track)) / 1000 : null,
    lat: report?.lat ?? null,
    lon: report?.lon ?? null,
    headingDeg: report?.headingDeg ?? null,
    speedKmh: report?.speedKmh ?? null,
    averageKmh: track?.averageKmh ?? null,
    alongRouteM: null,
    reportedAlongM: null,
    gapM: null,
    gapS: null,
    gapApproximate: false,
    gapStraight: false,
    fromMeM: null,
    fromMeStraight: false,
    etaS: shared?.etaS ?? null,
    fuelPct: shared?.fuelPct ?? null,
    rangeKm: shared?.rangeKm ?? null,
    trouble: null,
    hearing: isMe && isHearing(state, now),
  };
}

/** Cars that are off course together stay together, and such groups go by ETA to the next stop. */
function listOffCourse(rows, pairOf) {
  const groups = [];
  for (const row of rows) {
    const group = groups.find((cars) => cars.some((car) => pairOf(car.userId, row.userId)));
    if (group) group.push(row);
    else groups.push([row]);
  }
  // Whole minutes, so that two cars with nearly the same ETA do not keep changing places.
  const etaRank = (cars) =>
    Math.min(...cars.map(({ etaS }) => (etaS === null ? 1e9 : Math.floor(etaS / 60))));
  return groups.sort((a, b) => etaRank(a) - etaRank(b)).flat();
}

/** Measures the cars on course along one scale: that of the car that most of them can be compared with. */
function withPlacesAlong(rows, pairOf, now) {
  let pairs = [];
  for (const { userId } of rows) {
    const found = rows.map((row) => pairOf(userId, row.userId));
    if (found.filter(Boolean).length > pairs.filter(Boolean).length) pairs = found;
    if (pairs.every(Boolean)) break;
  }
  return rows.map((row, i) => {
    if (!pairs[i]) return row;
    const { b, scaleB } = pairs[i];
    return { ...row, alongRouteM: estimateM(b, now, scaleB), reportedAlongM: scaleB.read(latestOf(b)) };
  });
}

/** The Convoy tab, top to bottom: the cars on course, those off it, then those with no place. */
export function runningOrder(state, now, alerts = null) {
  const pairOf = pairsOf(state);
  const all = state.members.map((member) => ({
    ...rowOf(state, member, now),
    trouble: (!member.paused && alerts?.cars[member.userId]?.mark) || null,
  }));
  const rowsOf = (userIds) =>
    userIds.flatMap((userId) => all.filter((row) => row.userId === userId && row.lat !== null));
  const placed = [
    ...withPlacesAlong(rowsOf(state.order), pairOf, now),
    ...listOffCourse(rowsOf(state.offOrder), pairOf),
  ];

  const between = (ahead, behind) => {
    const pair = ahead.status === behind.status && pairOf(ahead.userId, behind.userId);
    return pair
      ? { metres: gapOfM(state, pair, now), straight: false }
      : { metres: distanceM(ahead, behind), straight: true };
  };
  const gapTo = (ahead, row) => {
    if (ahead?.status !== row.status) return null;
    const { metres, straight } = between(ahead, row);
    const gapS = straight ? null : gapTimeS(metres, row);
    return { gapM: metres, gapS, gapApproximate: row.silent || ahead.silent, gapStraight: straight };
  };
  const myIndex = placed.findIndex((row) => row.isMe);
  const fromMe = (row, i) => {
    if (myIndex < 0 || row.isMe) return null;
    const { metres, straight } = i < myIndex ? between(row, placed[myIndex]) : between(placed[myIndex], row);
    return {
      fromMeM: metres ?? distanceM(row, placed[myIndex]),
      fromMeStraight: straight || metres === null,
    };
  };
  return [
    ...placed.map((row, i) => ({ ...row, place: i + 1, ...gapTo(placed[i - 1], row), ...fromMe(row, i) })),
    ...UNPLACED.flatMap((status) => all.filter((row) => row.status === status)),
  ];
}

/** How far back a new line has to reach. A silent car may have stopped, so its last report counts. */
export function rearmostAlongM(rows) {
  const reported = rows.filter((row) => row.status === 'onRoute').map((row) => row.reportedAlongM);
  return reported.length ? Math.max(0, Math.min(...reported)) : null;
}

const GLANCE_SKIPS_AFTER_S = 120;

/** Me and the cars whose gaps to me are worth giving: on course or off it as I am, and heard of lately. */
export function carsWithMe(rows) {
  const me = rows.find((row) => row.isMe && row.place !== null);
  return me
    ? rows.filter((row) => row.status === me.status && (row.isMe || row.ageS <= GLANCE_SKIPS_AFTER_S))
    : [];
}

/** `{userId, gapM, gapS, approximate, straight}` from me to another car, ahead or behind. */
export function gapFromMe(me, other) {
  const behind = other.place > me.place ? other : me;
  const [gapM, straight] =
    Math.abs(other.place - me.place) === 1
      ? [behind.gapM, behind.gapStraight]
      : [other.fromMeM, other.fromMeStraight];
  const gapS = straight ? null : gapTimeS(gapM, behind);
  return { userId: other.userId, gapM, gapS, approximate: me.silent || other.silent, straight };
}

/** With no gap to give on a side, the car listed next to me is still there, and must not read as nobody. */
const listedNext = (row) =>
  row ? { userId: row.userId, gapM: null, gapS: null, approximate: false, straight: false } : null;

/** The closed sheet: my place, and the gaps to the nearest cars heard from in the last two minutes. */
export function glanceAt(rows) {
  const cars = carsWithMe(rows);
  const at = cars.findIndex((row) => row.isMe);
  if (at < 0) return { place: null, count: rows.length, ahead: null, behind: null };
  const me = cars[at];
  const side = (step) =>
    cars[at + step] ? gapFromMe(me, cars[at + step]) : listedNext(rows[rows.indexOf(me) + step]);
  return { place: me.place, count: rows.length, ahead: side(-1), behind: side(1) };
}
