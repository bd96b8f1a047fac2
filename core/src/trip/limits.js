const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const MAX_MEMBERS = 12;
export const MAX_STOPS = 25;
export const DEFAULT_ARRIVE_RADIUS_M = 150;

/** How long a trip lasts with no active member, with nobody connected, and as a draft. */
export const AUTOMATIC_END_AFTER_MS = {
  empty: 10 * MINUTE_MS,
  abandoned: 72 * HOUR_MS,
  expired: 90 * 24 * HOUR_MS,
};
