import { ensureMap, gainsOfImport } from './import/ensure-map.js';
import { openPlaces, openTiles } from './map-readers.js';
import { openEngine } from './routing/engine.js';
import { planRoute } from './routing/router.js';
import { openTraffic } from './traffic/traffic.js';

/** The map in `dataDir`, importing `map` first if it is new. Throws a SetupError that says what to fix. */
export async function openRoads({ dataDir, map, country, trafficFile, onProgress, log }) {
  const { mapDir, format, info } = await ensureMap({ dataDir, map, country, onProgress, log });
  const traffic = trafficFile ? await openTraffic({ file: trafficFile, mapDir, log }) : null;
  const engine = traffic?.engine ?? (await openEngine({ mapDir }));
  const countries = info.hasBothSides ? await import('./import/countries.js') : null;
  const places = openPlaces({ mapDir, bounds: info.bounds });
  const tiles = openTiles({ mapDir });

  return {
    info,
    importGains: gainsOfImport({ format }),
    route(points) {
      const drivingSide = countries?.drivingSideAt(points[0]) ?? info.drivingSide;
      return planRoute({ engine, speeds: traffic?.speeds(), drivingSide }, points);
    },
    ...places,
    ...tiles,
    async close() {
      await Promise.all([places.close(), tiles.close(), traffic?.close()]);
    },
  };
}
