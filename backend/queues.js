/** Returns `enqueue(job)`, which runs `maxRunning` jobs at a time and throws `whenFull()` once too many wait. */
export function createLimitedQueue({ maxRunning, maxWaiting, whenFull }) {
  const waiting = [];
  let running = 0;
  return async (job) => {
    if (waiting.length >= maxWaiting) throw whenFull();
    if (running < maxRunning) running += 1;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await job();
    } finally {
      if (waiting.length > 0) waiting.shift()();
      else running -= 1;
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
