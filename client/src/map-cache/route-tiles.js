import { tilesAround } from '@convoy/core/geo/tiles';
import { pointAlong } from '@convoy/core/route/line';

export const MAX_KEPT_BYTES = 50 * 1024 * 1024;
const REACH_M = 400;
const SLOW_TILE_MS = 1000;
const WEAK_REST_MS = 30_000;
const BUSY_REST_MS = 2000;

function pathsFor(line) {
  const count = Math.ceil(line.lengthM / REACH_M) + 1;
  const points = Array.from({ length: count }, (_, step) => pointAlong(line, step * REACH_M));
  // The map's description holds the credit that must show with its tiles.
  return ['/map', ...tilesAround(points, REACH_M).map((tile) => `/tiles/${tile}`)];
}

/**
 * Keeps `cache` holding the map along the trip's line and nothing else, so the tiles go when the trip does.
 * `cache` is `{sizes() → Map of path to bytes, add(path) → bytes, remove(path)}`.
 */
export function keepRouteTiles({ clock, live, talk, cache, onError }) {
  let wanted = null;
  let work = Promise.resolve();
  let wake = () => {};

  const rest = (ms) =>
    new Promise((resolve) => {
      const timer = clock.setTimeout(resolve, ms);
      wake = () => resolve(clock.clearTimeout(timer));
    });

  const isLinkFree = () => live.store.getState().phase === 'live' && talk.store.getState().status === 'idle';

  /** One at a time, and with a rest on any sign of a weak link, which positions and voice need more. */
  async function fill(paths) {
    const sizes = await cache.sizes();
    const isWanted = new Set(paths);
    let keptBytes = 0;
    for (const [path, bytes] of sizes) {
      if (isWanted.has(path)) keptBytes += bytes;
      else await cache.remove(path);
    }
    const missing = paths.filter((path) => !sizes.has(path));
    while (missing.length > 0 && keptBytes < MAX_KEPT_BYTES && paths === wanted) {
      if (!isLinkFree()) {
        await rest(BUSY_REST_MS);
        continue;
      }
      const askedAt = clock.monotonic();
      const bytes = await cache.add(missing[0]).catch(() => null);
      if (bytes !== null) {
        keptBytes += bytes;
        missing.shift();
      }
      const isWeak = bytes === null || clock.monotonic() - askedAt > SLOW_TILE_MS;
      if (isWeak && paths === wanted) await rest(WEAK_REST_MS);
    }
  }

  function follow({ line }) {
    const paths = (wanted = line ? pathsFor(line) : []);
    wake();
    work = work.then(() => fill(paths)).catch(onError);
  }

  follow(live.store.getState());
  live.store.subscribe((state, before) => state.line !== before.line && follow(state));
}
