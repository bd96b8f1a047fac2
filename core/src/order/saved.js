// What outlives the app: each car's last report, the order, the gaps and my progress, but no trail.
// Monotonic time starts afresh with the app, so reports are saved by age, and the wall clock only says how
// long the app was away.
import { lastingAlerts } from './alerts.js';
import { placeTrack } from './convoy.js';
import { meetingsAmong } from './meetings.js';
import { rankCars } from './ranking.js';
import { heardAt, latestOf, trackOf } from './track.js';

export function saveConvoy(state, now, wallNow, alerts = null) {
  const reports = Object.entries(state.tracks).map(([userId, track]) => {
    const { ts, offsetMs, receivedAt, progress, alongM, offRoute, ...report } = latestOf(track);
    const place = { routeVersion: state.routeVersion, alongRouteM: alongM, saysOffRoute: offRoute };
    return { userId, ageMs: now - heardAt(track), report: { ...report, ...place } };
  });
  return {
    savedAt: wallNow,
    routeVersion: state.routeVersion,
    progress: state.progress,
    order: state.order,
    offOrder: state.offOrder,
    meetings: state.meetings,
    pausedFuel: state.pausedFuel,
    reports,
    alerts: lastingAlerts(alerts),
  };
}

/** `state` must have its members and route. Whatever it has heard since starting is kept. */
export function restoreConvoy(state, saved, now, wallNow) {
  const awayMs = Math.max(0, wallNow - saved.savedAt);
  const tracks = {};
  for (const { userId, ageMs, report } of saved.reports) {
    if (!state.members.some((member) => member.userId === userId && member.sharing)) continue;
    const reports = [{ drivenM: 0, driftM: 0, ...report, ts: now - awayMs - ageMs, offsetMs: 0 }];
    tracks[userId] = placeTrack(state, { ...trackOf(reports), restored: true });
  }
  const sameLine = state.line !== null && saved.routeVersion === state.routeVersion;
  const next = {
    ...state,
    tracks: { ...tracks, ...state.tracks },
    // A car that has been heard since counts its distance from a new zero.
    meetings: meetingsAmong(saved.meetings ?? {}, (userId) => userId in tracks && !(userId in state.tracks)),
    pausedFuel: { ...state.pausedFuel, ...saved.pausedFuel },
    order: saved.order,
    offOrder: saved.offOrder ?? [],
    earlierProgress: sameLine ? saved.progress : null,
    progress: state.progress ?? (sameLine ? saved.progress : null),
  };
  return { ...next, ...rankCars(next, now) };
}
