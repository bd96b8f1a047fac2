import { followCrossings } from './crossings.js';
import { fixAgeMs, noteLag } from './fix-age.js';
import { inTimeOrder } from './fix-filter.js';
import { extendLeg } from './legs.js';
import { advanceTrack, startTrack } from './track.js';

const REPLAYABLE_MS = 30_000;
const ABANDONED_AFTER_MS = 12 * 60 * 60_000;

/**
 * An open drive, as plain JSON. `drive` is `{id, tripId, vehicleId, title}`, `leg` is the open leg, and
 * `carriedM` is the part of the distance that was covered aboard one of the `crossings`.
 */
export const startRecording = (drive, now) => ({
  drive: { ...drive, startedAt: now },
  track: startTrack(now),
  lags: [],
  leg: null,
  lastFixAt: now,
  crossings: [],
  aboard: null,
  carriedM: 0,
});

/** The distance that used fuel. */
export const drivenM = ({ track, carriedM }) => track.metrics.distanceM - carriedM;

/** A drive that the app was killed in long ago is saved as it stood, rather than switching location back on. */
export const isAbandoned = ({ lastFixAt }, now) => now - lastFixAt > ABANDONED_AFTER_MS;

function withTrack(recording, track) {
  const [before, after] = [recording.track.metrics, track.metrics];
  if (after === before) return { ...recording, track };
  const metres = after.distanceM - before.distanceM;
  const { aboard, carriedM } = followCrossings(recording, before.last, after.last, metres);
  return { ...recording, track, aboard, carriedM: recording.carriedM + carriedM };
}

// Once the phone's clock has been set back, the trace runs ahead of it by that much.
function traceTimeAt({ track, lastFixAt }, now) {
  const lastTs = track.metrics.last?.ts ?? lastFixAt;
  return Math.max(lastTs, now + Math.max(0, lastTs - lastFixAt));
}

/**
 * Takes one delivery of raw fixes. Gives the accepted `fixes`, each with its age, and the `writes` that
 * the stored drive needs, in order: `{point}`, `{withdrawnTs}` or `{leg}`. If `isReplayable`, then
 * `replayPoints` can rebuild the new recording from the old one and those points.
 */
export function recordFixes(before, rawFixes, now) {
  const ordered = inTimeOrder(rawFixes);
  const nowTs = traceTimeAt(before, now);
  const accepted = [];
  const writes = [];
  let recording = before;
  let { lags, leg, lastFixAt } = before;
  for (const raw of ordered) {
    const fixTs = nowTs - (ordered[ordered.length - 1].ts - raw.ts || 0);
    const { fix, link, point, withdrawnTs, track } = advanceTrack(recording.track, raw, { nowTs, fixTs });
    const next = withTrack(recording, track);
    if (withdrawnTs != null) writes.push({ withdrawnTs });
    if (point) writes.push({ point });
    if (fix) accepted.push({ fix, link, metres: drivenM(next) - drivenM(recording) });
    if (fix && link !== 'continues') lags = [];
    recording = next;
  }
  if (accepted.length) lags = noteLag(lags, now - recording.track.filter.last.ts);

  // Legs are dated by the phone's clock, because refuels are.
  const fixes = accepted.map(({ fix, link, metres }) => {
    const ageMs = fixAgeMs(lags, now - fix.ts);
    const at = Math.round(Math.max(Math.min(lastFixAt, now), now - ageMs));
    const grown = extendLeg(leg, [Math.min(Math.round(lastFixAt), at), at, metres]);
    if (grown.closed) writes.push({ leg: grown.closed });
    [leg, lastFixAt] = [grown.leg, at];
    return { ...fix, link, ageMs };
  });
  const isReplayable =
    writes.every(({ point }) => point) &&
    fixes.every(({ link }) => link === 'continues') &&
    recording.track.clockShiftMs === before.track.clockShiftMs &&
    Math.abs(lastFixAt - before.lastFixAt) < REPLAYABLE_MS;
  return { recording: { ...recording, lags, leg, lastFixAt }, fixes, writes, isReplayable };
}

/** Brings a stored recording up to date with the points that were stored after it. */
export const replayPoints = (stored, points) =>
  points.reduce((recording, point) => {
    const { track, leg, lastFixAt } = recording;
    const next = withTrack(
      recording,
      advanceTrack(track, { ...point, ts: point.ts - track.clockShiftMs }).track,
    );
    const at = lastFixAt + next.track.metrics.last.ts - track.metrics.last.ts;
    const metres = Math.max(0, (leg?.[2] ?? 0) + drivenM(next) - drivenM(recording));
    const hasMoved = drivenM(next) !== drivenM(recording);
    const from = Math.min(leg?.[0] ?? lastFixAt, at);
    return { ...next, lastFixAt: at, leg: hasMoved ? [from, at, metres] : leg };
  }, stored);

/** The times that a finished drive is filed under, which hold its whole trace. */
export function spanOf({ drive, track }, stoppedAt) {
  const { last, movingTimeS } = track.metrics;
  const earliestEnd = Math.max(last.ts, drive.startedAt + Math.round(movingTimeS) * 1000);
  return { startedAt: drive.startedAt, endedAt: Math.max(earliestEnd, Math.round(stoppedAt)) };
}

/** Ends the open leg, so that what is entered in the fuel log now falls exactly between two. */
export const splitRecording = (recording, now) => ({
  recording: { ...recording, leg: null, lastFixAt: now },
  writes: recording.leg ? [{ leg: recording.leg }] : [],
});
