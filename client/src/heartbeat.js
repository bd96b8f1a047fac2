const BEAT_MS = 1000;
const EARLIEST_BEAT_MS = 900;

/** Calls `beat` about once a second: from a timer, or from the location task where timers stand still. */
export function startHeartbeat({ clock, recorder }, beat) {
  let lastAt = clock.monotonic();
  let timer = clock.setTimeout(fire, BEAT_MS);

  function fire() {
    lastAt = clock.monotonic();
    clock.clearTimeout(timer);
    timer = clock.setTimeout(fire, BEAT_MS);
    beat();
  }

  const offPulse = recorder.onPulse(() => {
    if (clock.monotonic() - lastAt >= EARLIEST_BEAT_MS) fire();
  });

  return function stop() {
    offPulse();
    clock.clearTimeout(timer);
  };
}
