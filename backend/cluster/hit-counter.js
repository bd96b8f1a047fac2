const PRUNE_EVERY_MS = 60_000;

/** Counts hits per key in fixed windows, in this process. */
export function createHitCounter(clock) {
  const windows = new Map();
  let prunedAt = clock.now();

  function prune(now) {
    for (const [key, { endsAt }] of windows) if (endsAt <= now) windows.delete(key);
    prunedAt = now;
  }

  return {
    count(key, windowMs, step) {
      const now = clock.now();
      if (now - prunedAt >= PRUNE_EVERY_MS) prune(now);
      const open = windows.get(key);
      const window = open?.endsAt > now ? open : { count: 0, endsAt: now + windowMs };
      window.count = Math.max(0, window.count + step);
      windows.set(key, window);
      return { count: window.count, ttlMs: window.endsAt - now };
    },
  };
}
