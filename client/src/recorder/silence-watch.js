const SILENCE_MS = 5000;

/** Calls `onSilence(silentMs)` every few seconds while no fix is `heard`. `poke` stands in for a frozen timer. */
export function watchSilence(clock, onSilence) {
  let heardAt = clock.monotonic();
  let dueAt = heardAt + SILENCE_MS;
  let timer = clock.setTimeout(tick, SILENCE_MS);

  function heard() {
    heardAt = clock.monotonic();
    dueAt = heardAt + SILENCE_MS;
  }

  function poke() {
    const now = clock.monotonic();
    if (now < dueAt) return null;
    dueAt = now + SILENCE_MS;
    return onSilence(now - heardAt);
  }

  function tick() {
    poke();
    timer = clock.setTimeout(tick, dueAt - clock.monotonic());
  }

  return { heard, poke, stop: () => clock.clearTimeout(timer) };
}
