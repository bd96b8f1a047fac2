// Tells a car that has gone missing from one that is in a tunnel or a valley without signal.
import { angleBetweenDeg, distanceM } from '../geo/distance.js';
import { isStopped } from './publishing.js';
import { isOnCourse } from './rows.js';
import { STALE_MS } from './track.js';

const SAME_SPOT_M = 300;
const SAME_WAY_DEG = 120;
/** A car's last report comes up to 2 s before the portal, and another's may come just inside it. */
const HEARD_BEYOND_M = 150;
const SPOTS_KEPT = 24;
const SHORTEST_SPOT_S = 15;
const LONGEST_TUNNEL_S = 1200;
const WAIT_FOR_FOLLOWER_S = 180;

/** Where a car was last heard. Only along a line does `alongM` mean the same later on. */
const spotOf = ({ userId, isMe, lat, lon, headingDeg, status, routeVersion, reportedAlongM }) => ({
  userId,
  isMe,
  lat,
  lon,
  headingDeg,
  routeVersion,
  alongM: status === 'onRoute' ? reportedAlongM : null,
});

// The next leg of a hairpin road is a stone's throw away, and another place altogether.
function isSameSpot(a, b) {
  if (distanceM(a, b) > SAME_SPOT_M) return false;
  if (a.alongM !== null && b.alongM !== null && a.routeVersion === b.routeVersion) {
    return Math.abs(a.alongM - b.alongM) <= SAME_SPOT_M;
  }
  return (
    a.headingDeg === null ||
    b.headingDeg === null ||
    angleBetweenDeg(a.headingDeg, b.headingDeg) <= SAME_WAY_DEG
  );
}

/**
 * Follows one car's reception. `silence` is where and when it was last heard, while it is not, and
 * `heardFromM` is how far it had driven when its present unbroken run of reports began.
 */
export function followReception(car, row, hearing, now) {
  if (hearing && !row.silent) return { silence: null, heardFromM: car.heardFromM ?? car.drivenM };
  // While this phone is the one cut off, that says nothing about the road where the others are.
  const begun = (hearing || row.isMe) && { ...spotOf(row), at: now - row.ageS * 1000 };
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

  const onOneRoad = row.reportedAlongM === null ? [] : rows.filter((other) => other.reportedAlongM !== null);
  const wasHeardThrough = (other) => {
    const { drivenM, heardFromM } = cars[other.userId];
    const beyondM = other.reportedAlongM - row.reportedAlongM;
    return heardFromM !== null && beyondM > HEARD_BEYOND_M && drivenM - heardFromM > beyondM;
  };
  if (onOneRoad.some(wasHeardThrough)) return false;

  const isAnotherHere = (spot) => spot.userId !== row.userId && isSameSpot(spot, spotOf(row));
  const crossed = spots.filter(isAnotherHere);
  if (crossed.length) return crossed.some((spot) => row.ageS <= 1.5 * spot.lastedS + STALE_MS / 1000);
  if (rows.some((other) => other.silent && isAnotherHere(spotOf(other)))) return row.ageS <= LONGEST_TUNNEL_S;
  if (!isOnCourse(row) || isStopped(row.speedKmh)) return false;

  const follower = onOneRoad.find((other) => other.place > row.place && !other.stale);
  if (!follower) return false;
  const arrivesInS = (row.reportedAlongM - follower.reportedAlongM) / ((follower.averageKmh ?? 0) / 3.6);
  return row.ageS + Math.max(0, arrivesInS) <= WAIT_FOR_FOLLOWER_S;
}
