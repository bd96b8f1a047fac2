import { ensureMap, gainsOfImport } from './import/ensure-map.js';
import { openPlaces, openTiles } from './map-readers.js';
import { openRouter } from './routing/router.js';

/** The map in `dataDir`, importing `map` first if it is new. Throws a SetupError that says what to fix. */
export async function openRoads({ dataDir, map, country, trafficFile, onProgress, log }) {
  const { mapDir, format, info } = await ensureMap({ dataDir, map, country, onProgress, log });
  const countries = info.hasBothSides ? await import('./import/countries.js') : null;
  const drivingSideAt = (point) => countries?.drivingSideAt(point) ?? info.drivingSide;
  const router = await openRouter({ mapDir, trafficFile, drivingSideAt, log });
  const places = openPlaces({ mapDir, bounds: info.bounds });
  const tiles = openTiles({ mapDir });

  return {
    info,
    importGains: gainsOfImport({ format }),
    ...router,
    ...places,
    ...tiles,
    async close() {
      await Promise.all([places.close(), tiles.close(), router.close()]);
    },
  };
}
