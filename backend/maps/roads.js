import { ensureMap } from './import/ensure-map.js';
import { mapBusy } from './route-errors.js';
import { openEngine } from './routing/engine.js';
import { planRoute } from './routing/router.js';
import { openTraffic } from './traffic/traffic.js';
import { workerCalls } from './worker-calls.js';

const READER = new URL('./reader-worker.js', import.meta.url);
const MAX_BACKLOG = 500;

/** Reads the map's database on a thread of its own, so that it never holds up the relay. */
function mapReader(mapDir) {
  const worker = workerCalls(READER, { mapDir });
  return {
    async ask(method, argument) {
      if (worker.backlog() >= MAX_BACKLOG) throw mapBusy();
      return worker.call(method, argument);
    },
    close: worker.close,
  };
}

/** The map in `dataDir`, importing `map` first if it is new. Throws a SetupError that says what to fix. */
export async function openRoads({ dataDir, map, country, trafficFile, onProgress, log }) {
  const { mapDir, info } = await ensureMap({ dataDir, map, country, onProgress, log });
  const traffic = trafficFile ? await openTraffic({ file: trafficFile, mapDir, log }) : null;
  const engine = traffic?.engine ?? (await openEngine({ mapDir }));
  const countries = info.hasBothSides ? await import('./import/countries.js') : null;
  // Two threads, so that a screenful of tiles does not delay search as you type.
  const places = mapReader(mapDir);
  const tiles = mapReader(mapDir);

  return {
    info,
    route(points) {
      const drivingSide = countries?.drivingSideAt(points[0]) ?? info.drivingSide;
      return planRoute({ engine, speeds: traffic?.speeds(), drivingSide }, points);
    },
    search: ({ text, near }) => places.ask('search', { text, near }),
    reverse: (point) => places.ask('reverse', point),
    placesOfKinds: ({ kinds, near, limit }) => places.ask('placesOfKinds', { kinds, near, limit }),
    /** A gzipped vector tile, or null where there is nothing to draw. */
    async tile(z, x, y) {
      const bytes = await tiles.ask('tile', { z, x, y });
      return bytes && Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    },
    async close() {
      await Promise.all([places.close(), tiles.close(), traffic?.close()]);
    },
  };
}
