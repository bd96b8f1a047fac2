import { distanceM } from '@convoy/core/geo/distance';
import { nearestOnLine, pointAlong } from '@convoy/core/route/line';

import { shortestTurnDeg } from './viewport';

/** A little longer than the wait for the next position, so that a marker never halts between two. */
const GLIDE_MS = { onRoad: 1500, mine: 1200, reported: 2300 };
/** Further from the line than this, a car is on some other road and is drawn where it said it was. */
const ON_ROAD_M = 35;
const TOO_FAR_TO_GLIDE_M = 1000;
const FRESH_S = 5;

const between = (from, to, share) => from + (to - from) * share;
const turnBetween = (from, to, share) => from + shortestTurnDeg(to - from) * share;

const spotOnLine = (line, alongM) => ({ ...pointAlong(line, alongM), alongM });

function isOnRoad(row, line) {
  return Boolean(line) && row.status === 'onRoute' && nearestOnLine(line, row).offM <= ON_ROAD_M;
}

/** Where a glide has got to: `{lat, lon, headingDeg, alongM}`, the last being null off the line. */
export function spotAt({ from, to, line, startMs, endMs }, nowMs) {
  if (nowMs >= endMs) return to;
  const share = Math.max(0, (nowMs - startMs) / (endMs - startMs));
  if (line) return spotOnLine(line, between(from.alongM, to.alongM, share));
  return {
    lat: between(from.lat, to.lat, share),
    lon: shortestTurnDeg(turnBetween(from.lon, to.lon, share)),
    headingDeg:
      to.headingDeg === null ? null : turnBetween(from.headingDeg ?? to.headingDeg, to.headingDeg, share),
    alongM: null,
  };
}

/** Sends a marker from wherever its last glide has got to towards its car's new row, along the road if it is on it. */
export function glideTo(previous, row, { line, nowMs, still }) {
  const from = previous && spotAt(previous, nowMs);
  const onRoad = isOnRoad(row, line);
  const durationMs = GLIDE_MS[onRoad ? 'onRoad' : row.isMe ? 'mine' : 'reported'];
  // Aiming at where the car will be when the glide ends keeps the marker level with it, not behind.
  const leadM = from && !still && row.ageS < FRESH_S ? ((row.speedKmh ?? 0) / 3.6) * (durationMs / 1000) : 0;
  const to = onRoad
    ? spotOnLine(line, row.alongRouteM + leadM)
    : { lat: row.lat, lon: row.lon, headingDeg: row.headingDeg ?? from?.headingDeg ?? null, alongM: null };

  const followsRoad = onRoad && from?.alongM != null && previous.measuredOn === line;
  const lengthM = followsRoad ? Math.abs(to.alongM - from.alongM) : from && distanceM(from, to);
  const jumps = still || !lengthM || lengthM > TOO_FAR_TO_GLIDE_M;
  return {
    from,
    to,
    line: followsRoad ? line : null,
    measuredOn: line,
    startMs: nowMs,
    endMs: nowMs + (jumps ? 0 : durationMs),
  };
}
