// What, if anything, is wrong with each car at this moment. How long it has to last is for the alerts.
// `car` is what the alerts remember of a row, and a `scene` is `{rows, cars, stops, packs, spots}`.
import { distanceM } from '../geo/distance.js';
import { clamp } from '../route/sorted.js';
import { isSilenceExplained } from './dead-spots.js';
import { isStopped } from './publishing.js';
import { isOnCourse, leadM } from './rows.js';

// Far back is further than a long red light leaves a car, at the pace of those that got through.
const RED_LIGHT_S = 150;
const FAR_BACK_M = [2000, 5000];
const CAUGHT_UP_SHARE = 0.5;
const GONE_ON_M = 500;
const DROVE_ON_M = 300;
const CAR_PARK_M = 200;
export const CREEPING_KMH = 10;
const WAIT_FOR_FOLLOWERS_MS = 90_000;
const STOPPED_EARLIER_MS = 20_000;
// Fast roads have few red lights, and short ones. A queue of several cars is likelier to be at one.
const FAST_ROAD_KMH = { alone: 67, several: 87 };

/** Numbers the packs that the cars on course form, from the front. */
function numberPacks(cars, share) {
  const packs = {};
  let pack = 0;
  cars.forEach((car, i) => {
    const ahead = cars[i - 1];
    if (ahead && !ahead.silent && !car.silent) {
      const farM = clamp((RED_LIGHT_S * (ahead.averageKmh ?? 0)) / 3.6, ...FAR_BACK_M);
      if (leadM(ahead, car) > share * farM) pack += 1;
    }
    packs[car.userId] = pack;
  });
  return packs;
}

/** `wide` parts the cars at a gap that is too long, `close` at one that is not yet made good. */
export function packsOf(rows, watched) {
  const cars = rows.filter((row) => isOnCourse(row) && !(row.stale && watched[row.userId]?.lost));
  return { wide: numberPacks(cars, 1), close: numberPacks(cars, CAUGHT_UP_SHARE) };
}

const isAt = (row, stop) => distanceM(row, stop) <= (stop.arriveRadiusM ?? 0) + CAR_PARK_M;

const isHaltedAtStop = (row, stops) =>
  row.speedKmh !== null && row.speedKmh < CREEPING_KMH && stops.some((stop) => isAt(row, stop));

const hasGoneOn = (other, row) => isOnCourse(other) && leadM(other, row) > GONE_ON_M;

/** A halt at a stop excuses a car while most of the convoy is there too, or has yet to come. */
export function isExcused(row, { rows, stops }) {
  if (!isHaltedAtStop(row, stops)) return false;
  const live = rows.filter((other) => other === row || (isOnCourse(other) && !other.stale));
  const isThere = (other) => stops.some((stop) => isAt(row, stop) && isAt(other, stop));
  return 2 * live.filter((other) => hasGoneOn(other, row) && !isThere(other)).length < live.length;
}

/** Those of the cars that it has driven with that are heard and on course. */
export const liveMatesOf = (car, rows) =>
  rows.filter((other) => isOnCourse(other) && !other.stale && car.mates.includes(other.userId));

/** Whether a standing car's mates are far ahead because they drove on, and not because all stood apart. */
export const wasLeft = (row, car, { rows, cars }) =>
  liveMatesOf(car, rows).some(
    (mate) =>
      hasGoneOn(mate, row) && cars[mate.userId].drivenM - (car.halt.drivenM[mate.userId] ?? 0) >= DROVE_ON_M,
  );

function isLeftStanding(row, car, mates, scene) {
  if (!car.halt || !mates.some((mate) => hasGoneOn(mate, row))) return false;
  if (car.mark === 'stopped') return true;
  if (mates.some((mate) => mate.place < row.place && mate.averageKmh >= CREEPING_KMH)) return true;
  // With everyone standing, a car that pulled over after one behind it had stopped is waiting for that one.
  const stoppedFirst = (mate) => scene.cars[mate.userId].halt?.since < car.halt.since - STOPPED_EARLIER_MS;
  return wasLeft(row, car, scene) && !mates.some((mate) => mate.place > row.place && stoppedFirst(mate));
}

/** Whether a standing car's mates drive at a pace that makes a red light unlikely. */
export function isOnFastRoad(car, rows) {
  const mates = liveMatesOf(car, rows);
  const fastKmh = FAST_ROAD_KMH[mates.some((mate) => isStopped(mate.speedKmh)) ? 'several' : 'alone'];
  return mates.some((mate) => mate.averageKmh >= fastKmh);
}

// The first car into a diversion has not left the convoy, so the cars behind it get time to follow.
function hasLeftTheLine(car, rows, now) {
  if (car.newLine) return false;
  const onRoute = rows.filter((other) => other.status === 'onRoute' && !other.stale);
  if (onRoute.some((other) => other.reportedAlongM > car.lastAlongM + GONE_ON_M)) return true;
  return onRoute.length > 0 && now - car.lastOnCourseAt > WAIT_FOR_FOLLOWERS_MS;
}

/** 'stale', 'offRoute', 'stopped', 'behind' or null. */
export function troubleOf(row, car, scene, now) {
  const { rows, packs, stops } = scene;
  if (!car.joined || isExcused(row, scene)) return null;
  if (row.stale) return !row.isMe && (car.lost || !isSilenceExplained(row, scene, now)) ? 'stale' : null;
  if (row.status === 'offTrail') return 'offRoute';
  if (row.status === 'offRoute') return car.lost || hasLeftTheLine(car, rows, now) ? 'offRoute' : null;

  const mates = liveMatesOf(car, rows);
  if (isLeftStanding(row, car, mates, scene)) return 'stopped';
  if (car.halt && isHaltedAtStop(row, stops) && !car.lost) return null;
  const pack = car.lost ? packs.close : packs.wide;
  const leavesItBehind = (mate) =>
    pack[mate.userId] < pack[row.userId] && (car.lost || !isHaltedAtStop(mate, stops));
  return mates.some(leavesItBehind) ? 'behind' : null;
}
