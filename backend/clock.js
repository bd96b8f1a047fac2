/** The real time. Tests pass a fake with the same methods. */
export const systemClock = { now: Date.now, setTimeout, clearTimeout, setInterval, clearInterval };
