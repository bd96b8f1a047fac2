// Tells a car that has gone missing from one that is in a tunnel or a valley without signal.
import { distanceM } from '../geo/distance.js';
import { isStopped } from './publishing.js';
import { STALE_MS } from './track.js';

const SAME_SPOT_M = 300;
const SPOTS_KEPT = 24;
const LONGEST_TUNNEL_S = 1200;
const WAIT_FOR_FOLLOWER_S = 180;

/** Remembers where a car fell silent and for how long, once it is heard again. */
export function withDeadSpot(spots, { userId, lat, lon, ageS }) {
  return ageS * 1000 > STALE_MS / 2 ? [...spots, { userId, lat, lon, ageS }].slice(-SPOTS_KEPT) : spots;
}

/** Whether the road explains a car's silence, or a car that follows it is about to show if it does. */
export function isSilenceExplained(car, rows, spots) {
  const isAnotherHere = (other) => other.userId !== car.userId && distanceM(other, car) <= SAME_SPOT_M;
  const crossed = spots.filter(isAnotherHere);
  if (crossed.length) return crossed.some((spot) => car.ageS <= 1.5 * spot.ageS + STALE_MS / 1000);
  if (rows.some((other) => other.silent && isAnotherHere(other))) return car.ageS <= LONGEST_TUNNEL_S;
  if (car.status !== 'onRoute' || isStopped(car.speedKmh)) return false;

  const follower = rows.find(
    (other) => other.status === 'onRoute' && other.place > car.place && !other.stale,
  );
  if (!follower || rows.some((other) => hasDrivenThrough(other, car))) return false;
  const arrivesInS = (car.reportedAlongM - follower.reportedAlongM) / ((follower.averageKmh ?? 0) / 3.6);
  return car.ageS + Math.max(0, arrivesInS) <= WAIT_FOR_FOLLOWER_S;
}

const hasDrivenThrough = (other, car) =>
  other.status === 'onRoute' &&
  other.place > car.place &&
  other.reportedAlongM > car.reportedAlongM + SAME_SPOT_M;
