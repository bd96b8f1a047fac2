// Losing a car: told once when it happens and once when the car is back, several cars in one alert.
// Every phone works this out for itself from the rows that it shows.
import { followReception, withDeadSpot } from './dead-spots.js';
import { isStopped } from './publishing.js';
import { STALE_MS } from './track.js';
import { isHaltedAtStop, packsOf, troubleOf } from './troubles.js';

const LASTS_MS = { stale: 5000, offRoute: 10_000, stopped: 150_000, behind: 30_000, back: 10_000 };
const GATHER_MS = 5000;
const BETWEEN_ALERTS_MS = 30_000;

const NO_ALERTS = { cars: {}, spots: [], hearingSince: null, dueSince: null, toldAt: null };
const NEW_CAR = { joined: false, mates: [], lost: null, change: null, silence: null, stoppedSince: null };

/** A car's mates are those it has driven with. Only they can leave it behind, and not at a stop. */
function matesOf(row, car, { rows, packs, stops }) {
  if (isHaltedAtStop(row, stops)) return [];
  const beside = (other) =>
    !row.silent &&
    !other.silent &&
    row.userId in packs.close &&
    packs.close[other.userId] === packs.close[row.userId];
  return rows
    .filter((other) => other !== row && !isHaltedAtStop(other, stops))
    .filter((other) => car.mates.includes(other.userId) || beside(other))
    .map((other) => other.userId);
}

function remember(row, car, scene, now) {
  const onRoute = row.status === 'onRoute' && !row.stale;
  return {
    ...car,
    ...(onRoute && { joined: true, lastAlongM: row.reportedAlongM, lastOnRouteAt: now }),
    mates: matesOf(row, car, scene),
    stoppedSince: isStopped(row.speedKmh) ? (car.stoppedSince ?? now) : null,
  };
}

/** Notes since when the car has differed from what the convoy was last told. */
function noteChange(row, car, scene, now) {
  const trouble = troubleOf(row, car, scene, now);
  const isBack = car.lost && !trouble && !row.silent;
  const kind = isBack ? 'back' : car.lost ? null : trouble;
  if (!kind || (kind === 'stale' && now - scene.hearingSince <= STALE_MS)) return { ...car, change: null };
  if (car.change?.kind === kind) return car;
  return { ...car, change: { kind, since: kind === 'stopped' ? car.stoppedSince : now } };
}

function noteReception(alerts, rows, hearing, now) {
  let { spots } = alerts;
  const cars = {};
  for (const row of rows) {
    const car = alerts.cars[row.userId] ?? NEW_CAR;
    const reception = followReception(car, row, hearing, now);
    if (car.silence && !reception.silence && !car.lost) spots = withDeadSpot(spots, car.silence, now);
    cars[row.userId] = { ...car, ...reception, change: hearing ? car.change : null };
  }
  return { ...alerts, spots, cars };
}

const lastedShare = ({ change }, now) => (change ? (now - change.since) / LASTS_MS[change.kind] : 0);

function tell(alerts, meId, now) {
  const entries = Object.entries(alerts.cars);
  const dueKinds = entries.filter(([, car]) => lastedShare(car, now) >= 1).map(([, car]) => car.change.kind);
  if (dueKinds.length === 0) return { alerts: { ...alerts, dueSince: null }, alert: null };
  const dueSince = alerts.dueSince ?? now;
  if (now - dueSince < GATHER_MS || now - (alerts.toldAt ?? -Infinity) < BETWEEN_ALERTS_MS) {
    return { alerts: { ...alerts, dueSince }, alert: null };
  }
  // A car that is well on the way to the same trouble goes into the same alert.
  const told = entries.filter(
    ([, car]) => lastedShare(car, now) >= 0.5 && dueKinds.includes(car.change.kind),
  );
  const cars = { ...alerts.cars };
  const alert = { lost: [], back: [], meId };
  for (const [userId, car] of told) {
    const { kind } = car.change;
    if (kind === 'back') alert.back.push(userId);
    else alert.lost.push({ userId, reason: kind });
    cars[userId] = { ...car, lost: kind === 'back' ? null : kind, change: null };
  }
  return { alerts: { ...alerts, cars, dueSince: null, toldAt: now }, alert };
}

/** Call about once a second. `alert` is null, or `{lost: [{userId, reason}], back: [userId], meId}`. */
export function watchConvoy(previous, { rows: all, online, stops = [] }, now) {
  const me = all.find((row) => row.isMe);
  const rows = all.filter((row) => row.lat !== null);
  const hearing = Boolean(online && me?.hearing);
  const noted = noteReception(previous ?? NO_ALERTS, rows, hearing, now);
  if (!hearing) return { alerts: { ...noted, hearingSince: null, dueSince: null }, alert: null };

  const hearingSince = noted.hearingSince ?? now;
  const scene = {
    rows,
    stops,
    hearingSince,
    cars: noted.cars,
    spots: noted.spots,
    packs: packsOf(rows, noted.cars),
  };
  const cars = Object.fromEntries(
    rows.map((row) => [
      row.userId,
      noteChange(row, remember(row, noted.cars[row.userId], scene, now), scene, now),
    ]),
  );
  return tell({ ...noted, cars, hearingSince }, me.userId, now);
}
