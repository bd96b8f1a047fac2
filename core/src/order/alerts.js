// Losing a car: told once when it happens and once when the car is back, several cars in one alert.
// Every phone works this out for itself from the rows that it shows.
import { distanceM } from '../geo/distance.js';
import { followReception, withDeadSpot } from './dead-spots.js';
import { isStopped } from './publishing.js';
import { isOnCourse } from './rows.js';
import { STALE_MS } from './track.js';
import {
  CREEPING_KMH,
  isExcused,
  isOnFastRoad,
  liveMatesOf,
  packsOf,
  troubleOf,
  wasLeft,
} from './troubles.js';

const LASTS_MS = { stale: 5000, offRoute: 10_000, stopped: 150_000, behind: 30_000, back: 10_000 };
const STOPPED_ON_FAST_ROAD_MS = 75_000;
const GATHER_MS = 5000;
const BETWEEN_ALERTS_MS = 30_000;
const TAKES_A_NEW_LINE_M = 300;
const HOLDS_THE_LINE_S = 120;

const NO_ALERTS = { cars: {}, spots: [], hearingSince: null, dueSince: null, toldAt: null };

// What is remembered of a car:
// - `joined`: it has been on course. `mates`: the cars that it has driven with.
// - `lost`: the troubles told since it was last with them, or null. `mark`: the one that it has now.
// - `change`: `{kind, since, lastsMs}` while it differs from what was told.
// - `halt`: `{since, drivenM}` while it stands, with what each car had driven by then.
// - `newLine`: `{fromM}` after a change of line, until it has driven some way along the new one.
const NEW_CAR = {
  joined: false,
  mates: [],
  lost: null,
  mark: null,
  change: null,
  halt: null,
  newLine: null,
  silence: null,
  drivenM: 0,
  seen: null,
};

/** Only its mates can leave a car behind. One that drives on while the convoy stays at a stop is none. */
function matesOf(row, car, scene) {
  const { rows, packs } = scene;
  const inMyPack = (other) =>
    row.userId in packs.close && packs.close[other.userId] === packs.close[row.userId];
  const hasParted = (other) => isOnCourse(other) && !inMyPack(other) && isExcused(row, scene);
  const isMate = (other) =>
    car.mates.includes(other.userId) ? !hasParted(other) : !row.silent && !other.silent && inMyPack(other);
  return rows.filter((other) => other !== row && isMate(other)).map((other) => other.userId);
}

/** A halt counts from when the car last had a reason for it: the convoy stood too, or was at the stop. */
function haltOf(row, car, scene, now) {
  if (!isStopped(row.speedKmh)) return null;
  const allStand = liveMatesOf(car, scene.rows).every((mate) => isStopped(mate.speedKmh));
  if (car.halt && (!allStand || wasLeft(row, car, scene))) {
    return isExcused(row, scene) ? { ...car.halt, since: now } : car.halt;
  }
  const drivenM = Object.fromEntries(scene.rows.map(({ userId }) => [userId, scene.cars[userId].drivenM]));
  return { since: now, drivenM };
}

// A new line may leave a car off it, or heading away from it, through no fault of its own.
function newLineOf(row, car) {
  const changed = car.seen && (car.seen.routeVersion !== row.routeVersion || !car.seen.byLine);
  const newLine = changed ? { fromM: null } : car.newLine;
  if (!newLine || row.status !== 'onRoute') return newLine && { fromM: null };
  const fromM = Math.min(newLine.fromM ?? Infinity, row.reportedAlongM);
  return row.reportedAlongM - fromM < TAKES_A_NEW_LINE_M ? { fromM } : null;
}

function remember(row, car, scene, now) {
  const mates = matesOf(row, car, scene);
  // With no line every car counts as on course, even one that is still at home.
  const sharesARoad = (other) => other !== row && other.alongRouteM !== null && row.alongRouteM !== null;
  const takesPart = row.status === 'onRoute' || mates.length > 0 || scene.rows.some(sharesARoad);
  const onCourse = isOnCourse(row) && !row.stale && takesPart;
  return {
    ...car,
    ...(onCourse && { joined: true, lastAlongM: row.reportedAlongM, lastOnCourseAt: now }),
    mates,
    halt: haltOf(row, car, scene, now),
  };
}

/** A lost car is named again only for something worse, or for what it turns out to be once it is heard. */
function isNews(trouble, lost) {
  if (!lost) return true;
  if (lost.includes(trouble) || trouble === 'stale') return false;
  return trouble !== 'behind' || lost.every((told) => told === 'stale');
}

/** Notes since when the car has differed from what the convoy was last told. */
function noteChange(row, car, scene, now) {
  const trouble = troubleOf(row, car, scene, now);
  // With none of its mates to be seen, nothing shows that a car has caught up with them.
  const isUnseen = car.mark !== 'stale' && car.mates.length > 0 && liveMatesOf(car, scene.rows).length === 0;
  const isBack = car.lost && !trouble && !row.silent && !(car.mark && isUnseen);
  const marked = { ...car, mark: car.lost && !isBack ? (trouble ?? car.mark) : null };
  const kind = isBack ? 'back' : trouble && isNews(trouble, car.lost) && trouble;
  if (!kind || (kind === 'stale' && now - scene.hearingSince <= STALE_MS)) return { ...marked, change: null };
  const since = kind === 'stopped' ? car.halt.since : car.change?.kind === kind ? car.change.since : now;
  const fast = kind === 'stopped' && isOnFastRoad(car, scene.rows);
  return { ...marked, change: { kind, since, lastsMs: fast ? STOPPED_ON_FAST_ROAD_MS : LASTS_MS[kind] } };
}

/** The cars with a position. A convoy that has left its line as a whole is watched like one that has none. */
function watchedRows(all, cars) {
  const rows = all.filter((row) => row.lat !== null);
  if (rows.some((row) => row.status === 'onRoute' && row.ageS <= HOLDS_THE_LINE_S)) return rows;
  const isDiverted = ({ userId, status }) =>
    status === 'offRoute' && cars[userId]?.joined && !cars[userId].lost?.includes('offRoute');
  return rows.map((row) => (isDiverted(row) ? { ...row, status: 'onTrail' } : row));
}

/** What is followed of every car even while this phone hears nothing. */
function observe(alerts, rows, hearing, now) {
  let { spots } = alerts;
  const cars = {};
  for (const row of rows) {
    const car = alerts.cars[row.userId] ?? NEW_CAR;
    const { lat, lon, routeVersion } = row;
    const drivenM = car.drivenM + (car.seen && row.speedKmh >= CREEPING_KMH ? distanceM(car.seen, row) : 0);
    const reception = followReception({ ...car, drivenM }, row, hearing, now);
    if (car.silence && !reception.silence && !car.lost) spots = withDeadSpot(spots, car.silence, now);
    cars[row.userId] = {
      ...car,
      ...reception,
      drivenM,
      seen: { lat, lon, routeVersion, byLine: row.status === 'onRoute' || row.status === 'offRoute' },
      newLine: newLineOf(row, car),
      change: hearing ? car.change : null,
    };
  }
  return { ...alerts, spots, cars };
}

const lastedShare = ({ change }, now) => (change ? (now - change.since) / change.lastsMs : 0);

/** How far a car is from me, or for my own car from the nearest of the others. */
function whereIs(row, rows) {
  const [other] = row.isMe
    ? rows.filter((car) => !car.isMe && isOnCourse(car)).sort((a, b) => a.fromMeM - b.fromMeM)
    : [row];
  if (!other || other.fromMeM === null) return { awayM: null, side: null };
  const ahead = other.place < rows.find((car) => car.isMe).place;
  return { awayM: other.fromMeM, side: other.fromMeStraight ? null : ahead ? 'ahead' : 'behind' };
}

function tell(alerts, rows, meId, now) {
  const watched = rows.map((row) => [row, alerts.cars[row.userId]]);
  const dueKinds = watched.filter(([, car]) => lastedShare(car, now) >= 1).map(([, car]) => car.change.kind);
  if (dueKinds.length === 0) return { alerts: { ...alerts, dueSince: null }, alert: null };
  const dueSince = alerts.dueSince ?? now;
  if (now - dueSince < GATHER_MS || now - (alerts.toldAt ?? -Infinity) < BETWEEN_ALERTS_MS) {
    return { alerts: { ...alerts, dueSince }, alert: null };
  }
  // A car that is well on the way to the same trouble goes into the same alert.
  const told = watched.filter(
    ([, car]) => lastedShare(car, now) >= 0.5 && dueKinds.includes(car.change.kind),
  );
  const cars = { ...alerts.cars };
  const alert = { lost: [], back: [], meId };
  for (const [row, car] of told) {
    const { userId } = row;
    const { kind } = car.change;
    if (kind === 'back') alert.back.push(userId);
    else alert.lost.push({ userId, reason: kind, ...whereIs(row, rows) });
    const lost = kind === 'back' ? null : [...(car.lost ?? []), kind];
    cars[userId] = { ...car, lost, mark: lost && kind, change: null };
  }
  return { alerts: { ...alerts, cars, dueSince: null, toldAt: now }, alert };
}

/**
 * Call about once a second. `alert` is null, or `{lost: [{userId, reason, awayM, side}], back: [userId], meId}`.
 * `side` is 'ahead' or 'behind', or null when `awayM` is a straight line.
 */
export function watchConvoy(previous, { rows: all, online, stops = [] }, now) {
  const me = all.find((row) => row.isMe);
  const rows = watchedRows(all, previous?.cars ?? {});
  const hearing = Boolean(online && me?.hearing);
  const noted = observe(previous ?? NO_ALERTS, rows, hearing, now);
  if (!hearing) return { alerts: { ...noted, hearingSince: null, dueSince: null }, alert: null };

  const hearingSince = noted.hearingSince ?? now;
  const { cars: known, spots } = noted;
  const scene = { rows, stops, hearingSince, cars: known, spots, packs: packsOf(rows, known) };
  const cars = Object.fromEntries(
    rows.map((row) => [
      row.userId,
      noteChange(row, remember(row, known[row.userId], scene, now), scene, now),
    ]),
  );
  return tell({ ...noted, cars, hearingSince }, rows, me.userId, now);
}

/** What has to outlive the app, so that a lost car is neither named again nor forgotten. It holds no place. */
export const lastingAlerts = (alerts) =>
  Object.entries(alerts?.cars ?? {}).map(([userId, { joined, mates, lost, mark }]) => [
    userId,
    { joined, mates, lost, mark },
  ]);

/** The `previous` for `watchConvoy` after a restart, from what `saveConvoy` gave, if anything. */
export const restoreAlerts = (saved) => ({
  ...NO_ALERTS,
  cars: Object.fromEntries((saved?.alerts ?? []).map(([userId, car]) => [userId, { ...NEW_CAR, ...car }])),
});
