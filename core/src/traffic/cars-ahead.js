// Traffic as this trip's own cars meet it: how long each took over each short stretch of the shared line.
import { plannedS } from '../route/times.js';
import { clamp } from '../route/sorted.js';

const STRETCH_M = 200;
const COUNTS_FOR_MS = 15 * 60_000;
const LONGEST_STEP_S = 300;
const SWEEPS_PAST_M_PER_S = 25 / 3.6;
const FASTEST_M_PER_S = 70;
const SLOWEST_M_PER_S = 5 / 3.6;
const GPS_JITTER_M = 40;
const ENOUGH_M = 50;
const ALONGSIDE_MS = 120_000;
const STOP_AREA_M = 300;
const QUICKEST_SHARE_OF_PLAN = 0.8;

/** `seen` holds each car's last report; `stretches[n][userId]` its time and distance in stretch `n`. */
export const NO_TRAFFIC = { seen: {}, stretches: {} };

/** Shares one step of a car among the stretches that it touches. */
function recordStep(stretches, userId, from, to) {
  const stepM = to.alongM - from.alongM;
  const timeAt = (alongM) => from.at + ((to.at - from.at) * (alongM - from.alongM)) / stepM;
  for (let n = Math.floor(from.alongM / STRETCH_M); n * STRETCH_M <= to.alongM; n++) {
    const fromM = Math.max(from.alongM, n * STRETCH_M);
    const toM = Math.min(to.alongM, (n + 1) * STRETCH_M);
    const [since, until] = stepM > 0 ? [timeAt(fromM), timeAt(toM)] : [from.at, to.at];
    const soFar = stretches[n]?.[userId] ?? { metres: 0, ms: 0, since };
    const passage = {
      since: soFar.since,
      until,
      metres: soFar.metres + toM - fromM,
      ms: soFar.ms + until - since,
    };
    stretches[n] = { ...stretches[n], [userId]: passage };
  }
}

/** A car's next entry in `seen`. `driven` is false for a leap, a reversal or a long silence. */
function followCar(last, row, now) {
  const report = { alongM: row.reportedAlongM, at: now - row.ageS * 1000, speed: 0, driven: false };
  if (!last) return { ...report, passedAt: -Infinity };
  const stepS = (report.at - last.at) / 1000;
  if (stepS < 0.5) return last;
  const stepM = report.alongM - last.alongM;
  if (stepS > LONGEST_STEP_S || stepM < -GPS_JITTER_M || stepM > FASTEST_M_PER_S * stepS + GPS_JITTER_M) {
    return { ...last, ...report };
  }
  const gainedM = Math.max(0, stepM);
  return { ...last, ...report, alongM: last.alongM + gainedM, speed: gainedM / stepS, driven: true };
}

/** Takes the running order's rows, as often as they come. */
export function observeTraffic(traffic, rows, now) {
  const isRecent = ([, passages]) =>
    Object.values(passages).some(({ until }) => now - until <= COUNTS_FOR_MS);
  const stretches = Object.fromEntries(Object.entries(traffic.stretches).filter(isRecent));
  const cars = rows
    .filter((row) => !row.isMe && row.status === 'onRoute')
    .map((row) => ({
      userId: row.userId,
      last: traffic.seen[row.userId],
      next: followCar(traffic.seen[row.userId], row, now),
    }));

  const seen = {};
  for (const { userId, last, next } of cars) {
    const sweepsPast = (other) =>
      other.last?.alongM <= last?.alongM &&
      other.next.alongM > next.alongM &&
      other.next.speed > next.speed + SWEEPS_PAST_M_PER_S;
    seen[userId] = cars.some(sweepsPast) ? { ...next, passedAt: now } : next;
    // A car that another has swept past is slow for reasons of its own.
    const speaksForTheRoad = now - seen[userId].passedAt > COUNTS_FOR_MS;
    if (next !== last && next.driven && speaksForTheRoad) recordStep(stretches, userId, last, next);
  }
  return { seen, stretches };
}

/** The pace of the quickest car among those there last: a car that others pass is not a jam. */
function paceSPerM(passages, now) {
  const usable = passages.filter(({ metres, until }) => metres >= ENOUGH_M && now - until <= COUNTS_FOR_MS);
  if (usable.length === 0) return null;
  const latestEntry = Math.max(...usable.map(({ since }) => since));
  const alongside = usable.filter(({ until }) => until >= latestEntry - ALONGSIDE_MS);
  return Math.min(1 / SLOWEST_M_PER_S, ...alongside.map(({ ms, metres }) => ms / 1000 / metres));
}

/** `[{fromM, toM, delayS}]`: how much longer than planned the stretches beyond `alongM` now take. */
export function delaysAhead(traffic, route, alongM, now) {
  const stopsM = Object.values(route.stopsM ?? {});
  const delays = [];
  for (const [n, passages] of Object.entries(traffic.stretches)) {
    const fromM = Math.max(n * STRETCH_M, alongM, 0);
    const toM = Math.min(n * STRETCH_M + STRETCH_M, route.distanceM);
    if (toM <= fromM || stopsM.some((stopM) => stopM > fromM - STOP_AREA_M && stopM < toM + STOP_AREA_M))
      continue;
    const pace = paceSPerM(Object.values(passages), now);
    if (pace === null) continue;
    const plannedStretchS = plannedS(route.times, toM) - plannedS(route.times, fromM);
    const takesS = Math.max(pace * (toM - fromM), QUICKEST_SHARE_OF_PLAN * plannedStretchS);
    delays.push({ fromM, toM, delayS: takesS - plannedStretchS });
  }
  return delays;
}

export const delayUpToS = (delays, alongM) =>
  delays.reduce(
    (sum, { fromM, toM, delayS }) => sum + delayS * clamp((alongM - fromM) / (toM - fromM), 0, 1),
    0,
  );
