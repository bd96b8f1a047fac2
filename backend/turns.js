/** Returns `inTurn(job)`, which runs `maxRunning` jobs at a time and throws `whenFull()` once too many wait. */
export function takingTurns({ maxRunning, maxWaiting, whenFull }) {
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

/** Returns `inTurn(key, job)`, which runs the jobs of one key one after another. */
export function turnsByKey() {
  const lastOf = new Map();
  return (key, job) => {
    const mine = (lastOf.get(key) ?? Promise.resolve()).then(job, job);
    lastOf.set(key, mine);
    return mine.finally(() => lastOf.get(key) === mine && lastOf.delete(key));
  };
}
