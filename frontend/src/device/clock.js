import { appState } from './app-state';

/** Two readings of the clocks differ by this much through rounding alone. */
const JITTER_MS = 20;

let wallOffsetMs = Date.now() - performance.now();
let sleptMs = 0;
let wasActive = appState.isActive();

/**
 * `performance.now()` stands still while the processor sleeps, as that of a locked phone may between two fixes.
 * So whatever the wall clock gains on it out of the foreground counts too. Nothing makes it go back.
 */
function monotonic() {
  const awakeMs = performance.now();
  const gainedMs = Date.now() - awakeMs - wallOffsetMs;
  if (Math.abs(gainedMs) > JITTER_MS) {
    wallOffsetMs += gainedMs;
    if (gainedMs > 0 && !wasActive) sleptMs += gainedMs;
  }
  return awakeMs + sleptMs;
}

appState.onChange((active) => {
  monotonic();
  wasActive = active;
});

export const clock = {
  now: () => Date.now(),
  monotonic,
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};
