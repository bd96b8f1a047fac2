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

import { isOffCourse } from './car-marks';

export const GUIDE_LABEL = 'Guide me there';
const NONE = '—';
const STRAIGHT = 'direct';
const UNPLACED = {
  waiting: { row: 'Waiting for GPS', glance: 'No GPS' },
  notStarted: { row: 'Not started yet', glance: 'Not started' },
  paused: { row: 'Not sharing', glance: 'Paused' },
};
const SECONDS_MATTER_UNDER_S = 300;

const roughly = (approximate, text) => (approximate ? `~${text}` : text);

export const isSilent = ({ stale, status }) => stale || status === 'paused';

/** What follows the name on a car's map label. My own row has `noFix` while the GPS is silent. */
export function markDetail(row, units) {
  if (row.status === 'paused') return 'paused';
  if (row.noFix) return 'no GPS';
  return row.stale ? 'stale' : String(speedNumber(row.speedKmh, units));
}

/** "2.1 km", or null for my own car and while either position is unknown. */
export const distanceFromMe = ({ fromMeM, fromMeStraight, silent }, units) =>
  fromMeM === null ? null : roughly(fromMeStraight || silent, formatShortDistance(fromMeM, units));

/** "420 m", for a gap of the closed sheet. */
export const shortGap = ({ gapM, approximate, straight }, units) =>
  roughly(approximate || straight, formatShortDistance(gapM, units));

function rowDetail(row, units, saysDistance) {
  if (row.status in UNPLACED) return UNPLACED[row.status].row;
  const [speed, age] = [formatSpeed(row.speedKmh, units), formatAge(row.ageS)];
  if (row.noFix) return `No GPS · ${age}`;
  const distance = saysDistance && distanceFromMe(row, units);
  if (distance) return `${distance} away · ${row.silent ? age : speed}`;
  return row.stale ? age : `${speed} · ${age}`;
}

/** The texts of a row in the Convoy tab. A car that is off course or `singledOut` says how far it is from me. */
export function rowWords(row, units, singledOut) {
  const words = {
    place: String(row.place ?? NONE),
    detail: rowDetail(row, units, singledOut || isOffCourse(row)),
  };
  if (row.gapM === null) return { ...words, gap: row.place === 1 ? 'Front' : NONE, gapTime: null };
  return {
    ...words,
    gap: roughly(row.gapApproximate || row.gapStraight, formatGap(row.gapM, units)),
    gapTime: row.gapStraight ? STRAIGHT : formatGapTime(row.gapS),
  };
}

const shortGapTime = (gapS) => (gapS < SECONDS_MATTER_UNDER_S ? formatShortTime : formatDuration)(gapS);

/**
 * The closed sheet's `{gap, detail, label}` for the car ahead or behind, from its `side` of the glance and its row.
 * A car that has no place, is on another road, or whose trail has not met mine is not known to be either, so it
 * has a `label` of its own.
 */
export function neighbourWords(side, row, myRow, units) {
  if (side.straight) return { label: 'Away', gap: shortGap(side, units), detail: STRAIGHT };
  if (side.gapM !== null) {
    return { gap: shortGap(side, units), detail: side.gapS === null ? null : shortGapTime(side.gapS) };
  }
  if (row.status in UNPLACED) return { label: UNPLACED[row.status].glance, gap: NONE };
  const label = row.status === myRow.status ? undefined : isOffCourse(row) ? 'Off route' : 'On route';
  if (row.stale) return { label, gap: NONE, detail: 'Stale' };
  return { label, gap: distanceFromMe(row, units), detail: STRAIGHT };
}

const NOBODY = {
  ahead: { gap: 'Front', name: 'Nobody ahead' },
  behind: { gap: 'Last', name: 'Nobody behind' },
};
const UNSURE = { gap: NONE, name: 'Not known yet' };

/** For a side with no car. The one on the other side may belong here, until its trail meets mine. */
export const nobodyWords = (side, { ahead, behind }) =>
  ahead?.straight || behind?.straight ? UNSURE : NOBODY[side];
