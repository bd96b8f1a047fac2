const WEEK_MS = 6 * 24 * 3600 * 1000;

const format = (time, options) => new Date(time).toLocaleString(undefined, options);

export const formatClock = (time) => format(time, { hour: 'numeric', minute: '2-digit' });

export const formatDate = (time) => format(time, { day: 'numeric', month: 'short', year: 'numeric' });

export const formatDateAndClock = (time) => `${formatDate(time)}, ${formatClock(time)}`;

/** The weekday while that is unambiguous, and the date after that. */
export const formatDay = (time) =>
  Date.now() - new Date(time) < WEEK_MS ? format(time, { weekday: 'long' }) : formatDate(time);
