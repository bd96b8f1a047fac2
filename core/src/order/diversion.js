import { isStopped } from './publishing.js';

const DIVERTED_FOR_MS = 60_000;
const UNDER_WAY_KMH = 5;

/**
 * Whether the leader may route everyone from here (`canReroute`), and whether the leader's phone is to
 * do so unasked (`rerouteNow`): every live car has been off route and moving for a minute.
 */
export function watchDiversion(watch, { rows, progress }, now) {
  const canReroute = Boolean(progress?.offLine);
  const me = rows.find((row) => row.isMe);
  const live = rows.filter((row) => row.place !== null && !row.stale);
  // The average speed lets the minute run on through a red light.
  const diverted =
    me?.hearing &&
    live.includes(me) &&
    live.every((row) => row.status === 'offRoute' && row.averageKmh >= UNDER_WAY_KMH);
  if (!diverted) return { watch: null, canReroute, rerouteNow: false };
  const since = watch?.since ?? now;
  const rerouteNow = now - since >= DIVERTED_FOR_MS && !live.some((row) => isStopped(row.speedKmh));
  return { watch: { since: rerouteNow ? now : since }, canReroute, rerouteNow };
}
