/**
 * Returns `enqueue(job, caller)`, which runs `maxRunning` jobs at a time and shares that time equally between
 * callers: the next job is that of the caller who has used the least. One caller runs at most `maxRunningEach`,
 * and gets `whenFull()` once `maxWaiting` of its own wait. Jobs with no caller count as one caller's.
 */
export function createFairQueue({
  maxRunning,
  maxRunningEach = maxRunning,
  maxWaiting,
  whenFull,
  now = () => performance.now(),
}) {
  const shares = new Map();
  let running = 0;
  // What a caller who had always been here would be due. A newcomer starts there, so being idle earns no credit.
  let levelMs = 0;

  function startNext() {
    let next = null;
    for (const share of shares.values()) {
      const isReady = share.waiting.length > 0 && share.running < maxRunningEach;
      if (isReady && (!next || (share.usedMs - next.usedMs || share.running - next.running) < 0))
        next = share;
    }
    if (!next) return;
    running += 1;
    next.running += 1;
    next.waiting.shift()();
  }

  return async (job, caller) => {
    const share = shares.get(caller) ?? { usedMs: levelMs, running: 0, waiting: [] };
    if (share.waiting.length >= maxWaiting) throw whenFull();
    shares.set(caller, share);
    await new Promise((resolve) => {
      share.waiting.push(resolve);
      if (running < maxRunning) startNext();
    });
    const startedAt = now();
    try {
      return await job();
    } finally {
      const tookMs = now() - startedAt;
      share.usedMs += tookMs;
      levelMs += tookMs / shares.size;
      running -= 1;
      share.running -= 1;
      if (share.running + share.waiting.length === 0) shares.delete(caller);
      startNext();
    }
  };
}

/** Returns `enqueue(key, job)`, which runs the jobs of one key one after another. */
export function createKeyedQueue() {
  const lastOf = new Map();
  return (key, job) => {
    const mine = (lastOf.get(key) ?? Promise.resolve()).then(job, job);
    lastOf.set(key, mine);
    return mine.finally(() => lastOf.get(key) === mine && lastOf.delete(key));
  };
}
