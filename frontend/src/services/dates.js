const SIX_DAYS_MS = 6 * 24 * 3600 * 1000;

const format = (time, options) => new Date(time).toLocaleString(undefined, options);

export const formatClock = (time) => format(time, { hour: 'numeric', minute: '2-digit' });

const formatDate = (time) => format(time, { day: 'numeric', month: 'short', year: 'numeric' });

export const formatDateAndClock = (time) => `${formatDate(time)}, ${formatClock(time)}`;

/** Today, or the weekday while that is unambiguous, or else the date. */
export function formatDay(time) {
  if (formatDate(time) === formatDate(Date.now())) return 'Today';
  return Date.now() - new Date(time) < SIX_DAYS_MS ? format(time, { weekday: 'long' }) : formatDate(time);
}
