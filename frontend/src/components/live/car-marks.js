import { SIGNALS } from '@convoy/core/live/signals';

// A mark says what is up with a car, on its marker, its pointer and its row: `{label, icon, status}`, as for a Pill.

const OFF_ROUTE = { label: 'Off route', icon: 'signs-post', status: 'danger' };
const TROUBLES = {
  offRoute: OFF_ROUTE,
  stopped: { label: 'Stopped', icon: 'triangle-exclamation', status: 'danger' },
  behind: { label: 'Far back', icon: 'hourglass-half', status: 'warning' },
};
const signalMark = (kind, icon, status) => ({ label: SIGNALS[kind].label, icon, status });
export const SIGNAL_MARKS = {
  stop: signalMark('stop', 'square-parking', 'warning'),
  fuel: signalMark('fuel', 'gas-pump', 'warning'),
  brokenDown: signalMark('brokenDown', 'wrench', 'danger'),
  regroup: signalMark('regroup', 'people-group', 'warning'),
};
const STALE = { label: 'Stale', status: 'warning' };
const PAUSED = { label: 'Paused', status: 'neutral' };

export const isOffCourse = ({ status }) => status === 'offRoute' || status === 'offTrail';

/** What has been seen of a car's driving. Of a silent car nothing is known, and its marker fades instead. */
export function troubleMark(row) {
  if (row.stale || row.status === 'paused') return undefined;
  return isOffCourse(row) ? OFF_ROUTE : TROUBLES[row.trouble];
}

export const silenceBadge = ({ status, stale }) => (status === 'paused' ? PAUSED : stale ? STALE : undefined);
