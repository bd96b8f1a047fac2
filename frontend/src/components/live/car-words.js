import {
  formatAge,
  formatDuration,
  formatGap,
  formatGapTime,
  formatShortDistance,
  formatShortTime,
  formatSpeed,
  speedNumber,
} from '@convoy/core/units/format';

const NONE = '—';
const STRAIGHT = 'direct';
const NO_POSITION = { waiting: 'No GPS', notStarted: 'Not started' };
const SECONDS_MATTER_UNDER_S = 300;
const BADGES = {
  stale: { label: 'Stale', status: 'warning' },
  offRoute: { label: 'Off route', status: 'danger' },
  offTrail: { label: 'Off route', status: 'danger' },
  paused: { label: 'Paused', status: 'neutral' },
  stopped: { label: 'Stopped', status: 'danger' },
  behind: { label: 'Far back', status: 'warning' },
};

const roughly = (approximate, text) => (approximate ? `~${text}` : text);

export const isSilent = ({ stale, status }) => stale || status === 'paused';

/** What follows the name on a car's map label. */
export function markDetail(row, units) {
  if (row.status === 'paused') return 'paused';
  return row.stale ? 'stale' : String(speedNumber(row.speedKmh, units));
}

/** The badge that matters most about a car, as Pill props, or undefined. */
export const badgeOf = ({ status, stale, trouble }) =>
  stale && status !== 'paused' ? BADGES.stale : (BADGES[status] ?? BADGES[trouble]);

function lastHeard(row, units) {
  if (row.status === 'waiting') return 'Waiting for GPS';
  if (row.status === 'notStarted') return 'Not started yet';
  if (row.status === 'paused') return 'Not sharing';
  const age = formatAge(row.ageS);
  if (row.stale) return row.status === 'offRoute' ? `Off route · ${age}` : age;
  return `${formatSpeed(row.speedKmh, units)} · ${age}`;
}

/** The texts of a row in the Convoy tab. */
export function rowWords(row, units) {
  const words = {
    place: String(row.place ?? NONE),
    heard: lastHeard(row, units),
  };
  if (row.gapM === null) return { ...words, gap: row.place === 1 ? 'Front' : NONE, gapTime: null };
  return {
    ...words,
    gap: roughly(row.gapApproximate || row.gapStraight, formatGap(row.gapM, units)),
    gapTime: row.gapStraight ? STRAIGHT : formatGapTime(row.gapS),
  };
}

/** In a word or two, why there is no gap to this car. */
export const whyNoGap = (row) => NO_POSITION[row.status] ?? badgeOf(row)?.label ?? 'No signal';

/** The closed sheet's texts for the car ahead or behind. With no gap, `excuse` takes the place of the time. */
export function neighbourWords({ gapM, gapS, approximate, straight }, excuse, units) {
  if (gapM === null) return { gap: NONE, detail: excuse };
  if (straight) return { gap: roughly(true, formatShortDistance(gapM, units)), detail: STRAIGHT };
  return {
    gap: roughly(approximate, formatShortDistance(gapM, units)),
    detail: gapS === null ? null : (gapS < SECONDS_MATTER_UNDER_S ? formatShortTime : formatDuration)(gapS),
  };
}
