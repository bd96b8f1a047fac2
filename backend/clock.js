/** The real time. Tests pass a fake with the same methods. */
export const systemClock = {
  now: Date.now,
  monotonic: () => performance.now(),
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
};

/** Epoch milliseconds that start at the clock's time and then never jump, however the clock is set. */
export function steadyTime(clock) {
  const offsetMs = clock.now() - clock.monotonic();
  return () => Math.round(offsetMs + clock.monotonic());
}
