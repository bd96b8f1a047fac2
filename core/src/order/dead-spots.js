// Tells a car that has gone missing from one that is in a tunnel or a valley without signal.
import { distanceM } from '../geo/distance.js';
import { isStopped } from './publishing.js';
import { STALE_MS } from './track.js';

const SAME_SPOT_M = 300;
const SPOTS_KEPT = 24;
const SHORTEST_SPOT_S = 15;
const LONGEST_TUNNEL_S = 1200;
const WAIT_FOR_FOLLOWER_S = 180;

/**
 * Follows one car's reception. `silence` is where and when it was last heard, while it is not, and
 * `heardFromM` is where along the line its present unbroken run of reports began.
 */
export function followReception(car, row, hearing, now) {
  if (hearing && !row.silent) {
    const alongM = row.reportedAlongM;
    return { silence: null, heardFromM: alongM === null ? null : Math.min(car.heardFromM ?? alongM, alongM) };
  }
  const { userId, isMe, lat, lon } = row;
  // While this phone is the one cut off, that says nothing about the road where the others are.
  const begun = (hearing || isMe) && { userId, isMe, lat, lon, at: now - row.ageS * 1000 };
  return { silence: car.silence ?? (begun || null), heardFromM: null };
}

/** A silence that has ended shows how long that spot takes to cross. */
export function withDeadSpot(spots, silence, now) {
  const lastedS = (now - silence.at) / 1000;
  return lastedS > SHORTEST_SPOT_S ? [...spots, { ...silence, lastedS }].slice(-SPOTS_KEPT) : spots;
}

/** Whether the road explains a car's silence, or a car that follows it is about to show if it does. */
export function isSilenceExplained(row, { rows, cars, spots }, now) {
  // A car last heard when this phone lost its own signal may have entered the same valley since.
  const lostWithMine = (spot) =>
    spot.isMe && Math.abs(now - row.ageS * 1000 - spot.at) <= SHORTEST_SPOT_S * 1000;
  if (spots.some((spot) => lostWithMine(spot) && row.ageS <= 2 * spot.lastedS + STALE_MS / 1000)) return true;

  const isAnotherHere = (other) => other.userId !== row.userId && distanceM(other, row) <= SAME_SPOT_M;
  const crossed = spots.filter(isAnotherHere);
  if (crossed.length) return crossed.some((spot) => row.ageS <= 1.5 * spot.lastedS + STALE_MS / 1000);

  const wasHeardThrough = (other) =>
    (cars[other.userId].heardFromM ?? Infinity) < row.reportedAlongM &&
    other.reportedAlongM > row.reportedAlongM + SAME_SPOT_M;
  if (row.status === 'onRoute' && rows.some(wasHeardThrough)) return false;
  if (rows.some((other) => other.silent && isAnotherHere(other))) return row.ageS <= LONGEST_TUNNEL_S;
  if (row.status !== 'onRoute' || isStopped(row.speedKmh)) return false;

  const follower = rows.find(
    (other) => other.status === 'onRoute' && other.place > row.place && !other.stale,
  );
  if (!follower) return false;
  const arrivesInS = (row.reportedAlongM - follower.reportedAlongM) / ((follower.averageKmh ?? 0) / 3.6);
  return row.ageS + Math.max(0, arrivesInS) <= WAIT_FOR_FOLLOWER_S;
}
