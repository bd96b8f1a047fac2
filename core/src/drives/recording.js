import { fixAgeMs, noteLag } from './fix-age.js';
import { inTimeOrder } from './fix-filter.js';
import { extendLeg } from './legs.js';
import { advanceTrack, startTrack } from './track.js';

const ABANDONED_AFTER_MS = 12 * 60 * 60_000;

/** An open drive, as plain JSON of a fixed size. `drive` is `{id, tripId, vehicleId, title}`. */
export const startRecording = (drive, now) => ({
  drive: { ...drive, startedAt: now },
  track: startTrack(now),
  lags: [],
  leg: null,
  lastFixAt: now,
});

/** A drive that the app was killed in long ago is saved as it stood, rather than switching location back on. */
export const isAbandoned = ({ lastFixAt }, now) => now - lastFixAt > ABANDONED_AFTER_MS;

/**
 * Takes one delivery of raw fixes. Gives the accepted `fixes`, each with its age, and the `writes` that
 * the stored drive needs, in order: `{point}`, `{withdrawnTs}` or `{leg}`.
 */
export function recordFixes(recording, rawFixes, now) {
  let { track, lags, leg, lastFixAt } = recording;
  const accepted = [];
  const writes = [];
  for (const raw of inTimeOrder(rawFixes)) {
    const { fix, link, point, withdrawnTs, track: next } = advanceTrack(track, raw);
    if (withdrawnTs != null) writes.push({ withdrawnTs });
    if (point) writes.push({ point });
    if (fix) accepted.push({ fix, link, metres: next.metrics.distanceM - track.metrics.distanceM });
    if (fix && link !== 'continues') lags = [];
    track = next;
  }
  if (accepted.length) lags = noteLag(lags, now - track.filter.last.ts);

  // Legs are dated by the phone's clock, because refuels are.
  const fixes = accepted.map(({ fix, link, metres }) => {
    const ageMs = fixAgeMs(lags, now - fix.ts);
    const at = Math.round(Math.max(Math.min(lastFixAt, now), now - ageMs));
    const grown = extendLeg(leg, [Math.min(Math.round(lastFixAt), at), at, metres]);
    if (grown.closed) writes.push({ leg: grown.closed });
    [leg, lastFixAt] = [grown.leg, at];
    return { ...fix, link, ageMs };
  });
  return { recording: { ...recording, track, lags, leg, lastFixAt }, fixes, writes };
}

/** Ends the open leg, so that what is entered in the fuel log now falls exactly between two. */
export const splitRecording = (recording, now) => ({
  recording: { ...recording, leg: null, lastFixAt: now },
  writes: recording.leg ? [{ leg: recording.leg }] : [],
});
