// What outlives the app: each car's last report, the order and my progress. Monotonic time starts afresh
// with the app, so reports are saved by age, and the wall clock only says how long the app was away.
import { placeTrack } from './convoy.js';
import { rankCars } from './ranking.js';
import { heardAt, latestOf, trackOf } from './track.js';

export function saveConvoy(state, now, wallNow) {
  const reports = Object.entries(state.tracks).map(([userId, track]) => {
    const { ts, offsetMs, progress, alongM, offRoute, ...report } = latestOf(track);
    const place = { routeVersion: state.routeVersion, alongRouteM: alongM, saysOffRoute: offRoute };
    return { userId, ageMs: now - heardAt(track), report: { ...report, ...place } };
  });
  return {
    savedAt: wallNow,
    routeVersion: state.routeVersion,
    progress: state.progress,
    order: state.order,
    reports,
  };
}

/** `state` must have its members and route. Whatever it has heard since starting is kept. */
export function restoreConvoy(state, saved, now, wallNow) {
  const awayMs = Math.max(0, wallNow - saved.savedAt);
  const tracks = {};
  for (const { userId, ageMs, report } of saved.reports) {
    if (!state.members.some((member) => member.userId === userId && member.sharing)) continue;
    const reports = [{ ...report, ts: now - awayMs - ageMs, offsetMs: 0 }];
    tracks[userId] = placeTrack(state, { ...trackOf(reports), restored: true });
  }
  const sameLine = state.line !== null && saved.routeVersion === state.routeVersion;
  const next = {
    ...state,
    tracks: { ...tracks, ...state.tracks },
    order: saved.order,
    earlierProgress: sameLine ? saved.progress : null,
    progress: state.progress ?? (sameLine ? saved.progress : null),
  };
  return { ...next, order: rankCars(next, now) };
}
