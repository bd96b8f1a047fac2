import FakeTimers from '@sinonjs/fake-timers';

/** Time that moves only when told to. Phones and a server can share one. */
export function createManualClock(startMs = Date.UTC(2026, 5, 1, 9)) {
  const fake = FakeTimers.createClock(startMs, Infinity);
  return {
    now: () => fake.now,
    monotonic: () => fake.now - startMs,
    setTimeout: fake.setTimeout,
    clearTimeout: fake.clearTimeout,
    setInterval: fake.setInterval,
    clearInterval: fake.clearInterval,
    jump: (ms) => void fake.jump(ms),
    advance: (ms) => fake.tickAsync(ms),
  };
}
