const SILENCE_MS = 5000;

/** Calls `onSilence` every few seconds in which no fix is `heard`. `poke` stands in for a frozen timer. */
export function watchSilence(clock, onSilence) {
  let quietSince = clock.monotonic();
  let timer = clock.setTimeout(tick, SILENCE_MS);

  const heard = () => void (quietSince = clock.monotonic());

  function poke() {
    if (clock.monotonic() - quietSince < SILENCE_MS) return null;
    heard();
    return onSilence();
  }

  function tick() {
    timer = clock.setTimeout(tick, SILENCE_MS);
    poke();
  }

  return { heard, poke, stop: () => clock.clearTimeout(timer) };
}
