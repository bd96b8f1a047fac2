import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { createFairQueue } from '../../queues.js';

/** Plays jobs `{caller, atMs, lengthMs}` on a virtual clock, and gives each with its `startMs` or `error`. */
async function play(limits, given) {
  let nowMs = 0;
  const whenFull = () => new Error('full');
  const enqueue = createFairQueue({ maxWaiting: 500, whenFull, now: () => nowMs, ...limits });
  const jobs = given.map((job) => ({ atMs: 0, ...job }));
  const events = jobs.map((job) => ({ atMs: job.atMs, happen: () => arrive(job) }));

  function arrive(job) {
    const run = () =>
      new Promise((resolve, reject) => {
        job.startMs = nowMs;
        events.push({ atMs: nowMs + job.lengthMs, happen: job.fails ? reject : resolve });
      });
    enqueue(run, job.caller).catch((error) => (job.error = error));
  }

  while (events.length > 0) {
    const next = events.sort((a, b) => a.atMs - b.atMs).shift();
    nowMs = next.atMs;
    next.happen();
    await settle();
  }
  return jobs;
}

const times = (count, job) => Array.from({ length: count }, () => job);

test('a screenful of small jobs waits for one job of a flood, not for the flood', async () => {
  const jobs = await play({ maxRunning: 1 }, [
    ...times(60, { caller: 'flood', lengthMs: 400 }),
    ...times(12, { caller: 'driver', atMs: 1000, lengthMs: 20 }),
  ]);
  assert.equal(jobs.at(-1).startMs, 1200 + 11 * 20);
});

test('a place is kept free for others, however long one caller’s jobs are', async () => {
  const jobs = await play({ maxRunning: 3, maxRunningEach: 2 }, [
    ...times(100, { caller: 'flood', lengthMs: 5000 }),
    { caller: 'driver', atMs: 100, lengthMs: 10 },
  ]);
  assert.equal(jobs.at(-1).startMs, 100);
});

test('a caller who has waited long is not starved by newcomers', async () => {
  const newcomers = times(200).map((_, index) => ({ caller: index, atMs: index * 5, lengthMs: 10 }));
  const jobs = await play({ maxRunning: 1 }, [...times(2, { caller: 'early', lengthMs: 10 }), ...newcomers]);
  assert.ok(jobs[1].startMs < 200, `${jobs[1].startMs}`);
});

test('only the caller who fills the queue is refused', async () => {
  const jobs = await play({ maxRunning: 1, maxWaiting: 2 }, [
    ...times(4, { caller: 'flood', lengthMs: 10 }),
    { caller: 'driver', lengthMs: 10 },
  ]);
  assert.deepEqual(
    jobs.map(({ error }) => error?.message ?? 'ran'),
    ['ran', 'ran', 'ran', 'full', 'ran'],
  );
});

test('every job runs, within the limits and in its caller’s order, also after failures', async () => {
  const job = fc.record({
    caller: fc.constantFrom('a', 'b', 'c', undefined),
    atMs: fc.nat(100),
    lengthMs: fc.integer({ min: 1, max: 40 }),
    fails: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(job, { maxLength: 30, size: 'max' }), async (given) => {
      const jobs = await play({ maxRunning: 3, maxRunningEach: 2 }, given);
      for (const { caller, atMs, startMs } of jobs) {
        const running = jobs.filter((one) => one.startMs <= startMs && startMs < one.startMs + one.lengthMs);
        assert.ok(startMs >= atMs && running.length <= 3);
        assert.ok(running.filter((one) => one.caller === caller).length <= 2);
        assert.ok(!jobs.some((one) => one.caller === caller && one.atMs < atMs && one.startMs > startMs));
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});
