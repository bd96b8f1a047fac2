import { distanceM } from '@convoy/core/geo/distance';
import { Lru } from 'toad-cache';
import { createFairQueue } from '../queues.js';
import { mapBusy } from './route-errors.js';
import { readSearchText } from './search/map-links.js';
import { workerCalls } from './worker-calls.js';

const QUEUE_LIMITS = { maxRunning: 1, maxWaiting: 500, whenFull: mapBusy };
// Large tiles are slow to cut, and are kept apart so that a run of small ones cannot push them out. All are kept in
// memory only, because a file of them would record where people have looked.
const KEPT_TILES = { large: 1000, small: 5000 };
const LARGE_TILE_BYTES = 10_000;

/** Reads the map's database on a thread of its own, so that it never holds up the relay. */
function readerThread(file, workerData) {
  const { call, close } = workerCalls(new URL(file, import.meta.url), workerData);
  return { call, close, enqueue: createFairQueue(QUEUE_LIMITS) };
}

/** Search and place names. Each call ends with `{caller}`, who gets a fair share of the thread. */
export function openPlaces({ mapDir, bounds }) {
  const { call, enqueue, close } = readerThread('./search/places-worker.js', { mapDir, bounds });
  const ask = (method, argument, options) => enqueue(() => call(method, argument), options?.caller);

  async function find({ text, near }, options) {
    const { point, words } = readSearchText(text);
    if (!point) return ask('search', { text: words, near }, options);
    const { label, offMap } = await ask('reverse', point, options);
    const detail = `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
    return [{ label, detail, kind: 'point', ...point, ...(offMap && { offMap }) }];
  }

  return {
    async search({ text, near }, options) {
      const places = await find({ text, near }, options);
      return near
        ? places.map((place) => ({ ...place, distanceM: Math.round(distanceM(near, place)) }))
        : places;
    },
    reverse: (point, options) => ask('reverse', point, options),
    placesAlong: (query, options) => ask('placesAlong', query, options),
    placesOfKinds: (query) => ask('placesOfKinds', query),
    close,
  };
}

/** The base map, on another thread, so that a screenful of tiles does not delay search as you type. */
export function openTiles({ mapDir }) {
  const { call, enqueue, close } = readerThread('./tiles/tiles-worker.js', { mapDir });
  const [large, small] = [new Lru(KEPT_TILES.large), new Lru(KEPT_TILES.small)];
  const kept = (key) => large.get(key) ?? small.get(key);

  async function cut(key, address) {
    const bytes = await call('tile', address);
    const tile = bytes && Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    (tile?.length >= LARGE_TILE_BYTES ? large : small).set(key, { tile });
    return { tile };
  }

  return {
    /** A gzipped vector tile, or null where there is nothing to draw. */
    async tile(z, x, y, { caller } = {}) {
      const key = `${z}/${x}/${y}`;
      // Looked for again when its turn comes: sharing another caller's wait would put this one behind their flood.
      return (kept(key) ?? (await enqueue(() => kept(key) ?? cut(key, { z, x, y }), caller))).tile;
    },
    close,
  };
}
