import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 15_000;
const QUICK_TURNS = 20;

/** Waits in real time for `condition` to hold, and gives its value. */
export async function until(condition, what = condition.toString()) {
  const deadline = performance.now() + PATIENCE_MS;
  for (let turn = 0; ; turn++) {
    const value = await condition();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${what}`);
    await (turn < QUICK_TURNS ? nextTurn() : sleep(2));
  }
}
