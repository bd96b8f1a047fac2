export const realClock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  setTimeout,
  clearTimeout,
};

/** The phone's view of `base`: its date can be wrong, and its timers stop as on a locked Android phone. */
export function createPhoneClock(base) {
  const timers = new Set();
  let frozen = false;
  let killed = false;
  let offsetMs = 0;

  function fire(timer) {
    timer.due = true;
    if (frozen || !timers.delete(timer)) return;
    timer.callback();
  }

  function cancel(timer) {
    if (timers.delete(timer)) base.clearTimeout(timer.handle);
  }

  return {
    now: () => base.now() + offsetMs,
    monotonic: () => base.monotonic(),
    setTimeout(callback, delayMs) {
      const timer = { callback, due: false };
      if (killed) return timer;
      timer.handle = base.setTimeout(() => fire(timer), delayMs);
      timers.add(timer);
      return timer;
    },
    clearTimeout: cancel,

    setOffset(ms) {
      offsetMs = ms;
    },
    freeze() {
      frozen = true;
    },
    thaw() {
      frozen = false;
      [...timers].filter((timer) => timer.due).forEach(fire);
    },
    kill() {
      killed = true;
      [...timers].forEach(cancel);
    },
  };
}
