// What, if anything, is wrong with each car at this moment. How long it has to last is for the alerts.
import { distanceM } from '../geo/distance.js';
import { clamp } from '../route/sorted.js';
import { isSilenceExplained } from './dead-spots.js';
import { isStopped } from './publishing.js';

// Far back is further than a long red light leaves a car, at the pace of those that got through.
const RED_LIGHT_S = 150;
const FAR_BACK_M = [2000, 5000];
const CAUGHT_UP_SHARE = 0.5;
const GONE_ON_M = 500;
const CAR_PARK_M = 200;
const CREEPING_KMH = 10;
const WAIT_FOR_FOLLOWERS_MS = 90_000;

/** Numbers the packs that the cars on the route form, from the front. */
function numberPacks(cars, share) {
  const packs = {};
  let pack = 0;
  cars.forEach((car, i) => {
    const ahead = cars[i - 1];
    if (ahead && !ahead.silent && !car.silent) {
      const farM = clamp((RED_LIGHT_S * (ahead.averageKmh ?? 0)) / 3.6, ...FAR_BACK_M);
      if (ahead.alongRouteM - car.alongRouteM > share * farM) pack += 1;
    }
    packs[car.userId] = pack;
  });
  return packs;
}

/** `wide` parts the cars at a gap that is too long, `close` at one that is not yet made good. */
export function packsOf(rows, watched) {
  const cars = rows.filter((row) => row.status === 'onRoute' && !(row.stale && watched[row.userId]?.lost));
  return { wide: numberPacks(cars, 1), close: numberPacks(cars, CAUGHT_UP_SHARE) };
}

export const isHaltedAtStop = (row, stops) =>
  row.speedKmh !== null &&
  row.speedKmh < CREEPING_KMH &&
  stops.some((stop) => distanceM(row, stop) <= (stop.arriveRadiusM ?? 0) + CAR_PARK_M);

// The first car into a diversion has not left the convoy, so the cars behind it get time to follow.
function hasLeftTheOthers(car, others, now) {
  const onRoute = others.filter((other) => other.status === 'onRoute');
  if (onRoute.some((other) => other.reportedAlongM > car.lastAlongM + GONE_ON_M)) return true;
  return onRoute.length > 0 && now - car.lastOnRouteAt > WAIT_FOR_FOLLOWERS_MS;
}

/** 'stale', 'offRoute', 'stopped', 'behind' or null. `car` is what the alerts remember of this row. */
export function troubleOf(row, car, scene, now) {
  const { rows, packs, stops } = scene;
  if (!car.joined || isHaltedAtStop(row, stops)) return null;
  if (row.stale) return !row.isMe && (car.lost || !isSilenceExplained(row, scene, now)) ? 'stale' : null;

  const others = rows.filter((other) => other !== row && other.place !== null && !other.stale);
  if (row.status === 'offRoute') return car.lost || hasLeftTheOthers(car, others, now) ? 'offRoute' : null;

  const mates = others.filter((other) => other.status === 'onRoute' && car.mates.includes(other.userId));
  if (isStopped(row.speedKmh) && mates.some((mate) => mate.alongRouteM - row.alongRouteM > GONE_ON_M)) {
    const goOn = mates.some((mate) => mate.place < row.place && mate.averageKmh >= CREEPING_KMH);
    if (goOn || car.lost === 'stopped') return 'stopped';
  }
  const pack = car.lost ? packs.close : packs.wide;
  return mates.some((mate) => pack[mate.userId] < pack[row.userId]) ? 'behind' : null;
}
