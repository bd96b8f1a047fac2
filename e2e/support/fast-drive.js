import { movePoint } from '@convoy/core/geo/distance';
import { systemClock } from '../../backend/clock.js';

const HOUR_MS = 3_600_000;

const coordsOf = ({ lat, lon, speedKmh = 0, headingDeg = 0 }) => ({
  latitude: lat,
  longitude: lon,
  speed: speedKmh / 3.6,
  heading: headingDeg,
  accuracy: 5,
});

/** Runs in the page: a GPS that reports only when told to, and clocks that jump with it. */
function installTimeLapse({ startsBehindMs, parkedAt }) {
  let skippedMs = 0;
  const RealDate = Date;
  const now = () => RealDate.now() - startsBehindMs + skippedMs;
  window.Date = class extends RealDate {
    constructor(...args) {
      super(...(args.length ? args : [now()]));
    }
    static now = now;
  };
  const realElapsed = performance.now.bind(performance);
  performance.now = () => realElapsed() + skippedMs;

  const watchers = new Map();
  let lastId = 0;
  navigator.geolocation.watchPosition = (listener) => watchers.set(++lastId, listener) && lastId;
  navigator.geolocation.clearWatch = (id) => watchers.delete(id);
  navigator.geolocation.getCurrentPosition = (answer, fail) =>
    parkedAt ? answer({ coords: parkedAt, timestamp: now() }) : fail({ code: 2 });

  window.timeLapse = {
    isWatched: () => watchers.size > 0,
    async pass(ms, coords) {
      skippedMs += ms;
      if (coords) watchers.forEach((listener) => listener({ coords, timestamp: now() }));
      await new Promise((resolve) => setTimeout(resolve));
    },
  };
}

/** For `beforeOpening`. The phone starts in the past, so that what it records never lies in the future. */
export const withTimeLapse = ({ context }, parkedAt) =>
  context.addInitScript(installTimeLapse, {
    startsBehindMs: 12 * HOUR_MS,
    parkedAt: parkedAt && coordsOf(parkedAt),
  });

/** A clock for the server that jumps with such phones. `pass(ms, [[phone, fix], …])` moves them all on. */
export function createTimeLapse() {
  let skippedMs = 0;
  return {
    clock: {
      ...systemClock,
      now: () => systemClock.now() + skippedMs,
      monotonic: () => systemClock.monotonic() + skippedMs,
    },
    async pass(ms, fixes) {
      skippedMs += ms;
      await Promise.all(
        fixes.map(([{ page }, fix]) =>
          page.evaluate((args) => window.timeLapse.pass(...args), [ms, coordsOf(fix)]),
        ),
      );
    },
  };
}

export const isLocating = ({ page }) => page.evaluate(() => window.timeLapse.isWatched());

export const skipTime = ({ page }, ms) => page.evaluate((skipped) => window.timeLapse.pass(skipped), ms);

/** Drives `km` due north from `from` in seconds of real time, and returns where the car ends up. */
export async function driveNorth({ page }, { from, km, speedKmh = 90, stepM = 100 }) {
  const points = Array.from({ length: (km * 1000) / stepM + 1 }, (_, step) =>
    movePoint(from, 0, step * stepM),
  );
  const speed = speedKmh / 3.6;
  await page.waitForFunction(() => window.timeLapse.isWatched());
  await page.evaluate(
    async ({ fixes, stepMs }) => {
      for (const coords of fixes) await window.timeLapse.pass(stepMs, coords);
    },
    {
      fixes: points.map((point) => coordsOf({ ...point, speedKmh })),
      stepMs: (stepM / speed) * 1000,
    },
  );
  return points.at(-1);
}
