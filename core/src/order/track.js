// A track is one car's recent reports, oldest first. Each report's `ts` is on its sender's side of the
// link (the server's clock, or my own for my car), and `offsetMs` turns that into this phone's time.
// A report is a position as it was sent, with its `alongM` on my line (or null), `drivenM` and `driftM`.
import { clamp, lastAtOrBelow } from '../route/sorted.js';
import { withDistance } from './odometer.js';
import { isStopped, reportIntervalMs } from './publishing.js';

export const STALE_MS = 30_000;

const REPORTS_KEPT = 150;
const LONG_AGO_MS = 150_000;
const SAME_CLOCK_MS = 3000;
const AVERAGE_MS = 60_000;
const OFFSET_WINDOW_MS = 30_000;
const BREAK_MS = 15_000;
/** How late a report may be before its car counts as silent: a missed turn, the batch and the network. */
export const OVERDUE_MS = 3500;
const SETTING_OFF_HEARD_MS = 1000;
const ACCELERATION_HOLDS_S = 2;
const REVERSING_M = 15;

export const latestOf = (track) => track.reports[track.reports.length - 1];
export const heardAt = (track) => latestOf(track).ts + track.offsetMs;
export const unbrokenSince = (track) => track.unbrokenTs + track.offsetMs;
export const isOverdue = (ageMs, speedKmh) => ageMs > reportIntervalMs(speedKmh) + OVERDUE_MS;
export const isSilent = (track, now) => isOverdue(now - heardAt(track), latestOf(track).speedKmh);

/** One report that was old when sent, as on reconnecting in a tunnel, does not make the badge blink off. */
export function isStale({ reports, offsetMs }, now) {
  const [before, latest] = [reports[reports.length - 2], reports[reports.length - 1]];
  const counted = latest.sentLate && before && !before.sentLate ? before : latest;
  return now - counted.ts - offsetMs > STALE_MS;
}

function averageKmh(reports) {
  const latest = reports[reports.length - 1];
  let sum = 0;
  let spanMs = 0;
  for (let i = reports.length - 1; i > 0 && reports[i].ts > latest.ts - AVERAGE_MS; i--) {
    const { ts, speedKmh } = reports[i - 1];
    if (speedKmh === null) continue;
    const heldMs = reports[i].ts - Math.max(ts, latest.ts - AVERAGE_MS);
    sum += speedKmh * heldMs;
    spanMs += heldMs;
  }
  return spanMs > 0 ? sum / spanMs : latest.speedKmh;
}

function unbrokenTs(reports) {
  let i = reports.length - 1;
  while (i > 0 && reports[i].ts - reports[i - 1].ts <= BREAK_MS) i--;
  return reports[i].ts;
}

export function trackOf(all) {
  const reports = all.slice(-REPORTS_KEPT);
  const newestTs = reports[reports.length - 1].ts;
  // The quickest recent delivery shows the two clocks' difference best.
  const offsetMs = reports.reduce(
    (least, report) => (newestTs - report.ts <= OFFSET_WINDOW_MS ? Math.min(least, report.offsetMs) : least),
    Infinity,
  );
  return {
    reports,
    offsetMs,
    ownOffsetMs: offsetMs,
    averageKmh: averageKmh(reports),
    unbrokenTs: unbrokenTs(reports),
  };
}

/** Cars stamped by one server get one offset, so that a slow delivery cannot open a gap between them. */
export function alignClocks(tracks, myId, now) {
  const heard = Object.entries(tracks).filter(
    ([userId, track]) => userId !== myId && !track.restored && !isStale(track, now),
  );
  const offsets = heard.map(([, track]) => track.ownOffsetMs);
  const aligned = heard.map(([userId, track]) => {
    const offsetMs = Math.min(...offsets.filter((other) => track.ownOffsetMs - other <= SAME_CLOCK_MS));
    return [userId, { ...track, offsetMs }];
  });
  return { ...tracks, ...Object.fromEntries(aligned) };
}

/** The time of a restored report on the clock of the first one to follow it, and no later than that. */
const restoredTs = (track, next) => Math.min(next.ts, heardAt(track) - next.offsetMs);

/** Files a report by its own time, so that neither repeats nor the order of arrival matter. */
export function withReport(track, given) {
  if (track?.restored)
    return trackOf([withDistance({ ...latestOf(track), ts: restoredTs(track, given) }, given)]);
  if (track?.reports.some(({ ts }) => ts === given.ts)) return track;
  const report = withDistance(track && latestOf(track), given);
  if (track && latestOf(track).ts - report.ts > LONG_AGO_MS) return track;
  return trackOf([...(track?.reports ?? []), report].sort((a, b) => a.ts - b.ts));
}

/** Drops what was filed since a moment under a wrong date. Gives null if nothing is left. */
export function withoutReportsSince(track, since) {
  const reports = track.reports.filter(({ receivedAt }) => !(receivedAt >= since));
  if (reports.length === track.reports.length) return track;
  return reports.length ? trackOf(reports) : null;
}

const isPlaced = (report) => report.alongM !== null && !report.offRoute;

export const isOnRoute = (track) => track !== undefined && isPlaced(latestOf(track));

// A scale is what cars are measured along: `read` gives a report's place on it or null, up to `lengthM`.
const readAlong = (report) => (isPlaced(report) ? report.alongM : null);
export const onLine = (line) => ({ read: readAlong, lengthM: line.lengthM });
export const onTrail = (offsetM = 0) => ({ read: (report) => report.drivenM + offsetM, lengthM: Infinity });

/** Dead reckoning from report `i`, forwards or backwards in time. */
function reckon(reports, i, seconds, { read }) {
  const report = reports[i];
  const alongM = read(report);
  if (isStopped(report.speedKmh)) return alongM;
  const before = reports[i - 1];
  const stepS = before && read(before) !== null ? (report.ts - before.ts) / 1000 : Infinity;
  const gainedM = stepS < Infinity ? alongM - read(before) : 0;
  const speed = report.speedKmh === null ? Math.abs(gainedM) / stepS : report.speedKmh / 3.6;
  const comparable = seconds > 0 && stepS >= 0.5 && stepS <= 5 && before.speedKmh !== null;
  const acceleration = comparable ? clamp((speed - before.speedKmh / 3.6) / stepS, -4, 3) / 2 : 0;
  const changingS = Math.min(seconds, ACCELERATION_HOLDS_S);
  const travelM = speed * seconds + acceleration * changingS * (seconds - changingS / 2);
  return alongM + (gainedM < -REVERSING_M ? -1 : 1) * (seconds > 0 ? Math.max(0, travelM) : travelM);
}

/** Where the car probably is. The estimate stops advancing when the car goes stale. */
export function estimateM(track, now, scale) {
  const seconds = clamp(now - heardAt(track), 0, STALE_MS) / 1000;
  return Math.min(scale.lengthM, reckon(track.reports, track.reports.length - 1, seconds, scale));
}

/** The last moment at which the car's place is known. A stopped car would have said so, had it set off. */
export function knownUntil(track, now) {
  const { speedKmh } = latestOf(track);
  const at = heardAt(track);
  return isStopped(speedKmh) ? clamp(now - SETTING_OFF_HEARD_MS, at, at + reportIntervalMs(speedKmh)) : at;
}

// Each second away from a report, beyond those that are normal, leaves room for this much error.
const doubtAfter = (ms) => 4 * Math.max(0, ms / 1000 - 2.5);

/** `{alongM, doubtM}` at a moment up to `knownUntil`, or null if the track does not tell. */
export function placeAt(track, at, scale) {
  const { reports } = track;
  const ts = at - track.offsetMs;
  const i = lastAtOrBelow(reports.length, (index) => reports[index].ts, ts);
  const [from, to] = [reports[i], reports[i + 1]];
  const [fromM, toM] = [scale.read(from), to ? scale.read(to) : null];
  const sinceMs = ts - from.ts;
  const reckonFrom = (index) => {
    const ms = ts - reports[index].ts;
    if (Math.abs(ms) > BREAK_MS) return null;
    return { alongM: reckon(reports, index, ms / 1000, scale), doubtM: doubtAfter(Math.abs(ms)) };
  };
  if (fromM === null) return toM === null ? null : reckonFrom(i + 1);
  if (sinceMs >= 0 && sinceMs <= reportIntervalMs(from.speedKmh) + 1 && isStopped(from.speedKmh)) {
    return { alongM: fromM, doubtM: 0 };
  }
  if (sinceMs <= 0 || toM === null) return reckonFrom(i);
  const alongM = fromM + ((toM - fromM) * sinceMs) / (to.ts - from.ts);
  return { alongM, doubtM: doubtAfter(Math.min(sinceMs, to.ts - ts)) };
}
