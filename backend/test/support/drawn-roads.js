import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodePbf } from '../../maps/import/write-pbf.js';
import { openRoads } from '../../maps/roads.js';
import { pointFrom, sketch } from '../../maps/sample/sketch.js';
import { scratchDir } from './process.js';

const IN_FRANCE = { lat: 47, lon: 2 };

/** A point of a drawn map, in metres from its origin. */
export const drawnAt = (east, north, more) => ({ ...pointFrom(IN_FRANCE, [east, north]), ...more });

/** Imports OpenStreetMap elements, `{nodes, ways}`, and opens their roads with the real router. */
export async function roadsOf(elements, options) {
  const dataDir = scratchDir();
  const map = path.join(dataDir, 'drawn.osm.pbf');
  await writeFile(map, encodePbf(elements));
  return openRoads({ dataDir, map, onProgress() {}, ...options });
}

/** The roads of a map that `draw` makes with the sample region's drawing kit. */
export function drawnRoads(draw, options) {
  const map = sketch(IN_FRANCE);
  draw(map);
  return roadsOf(map.elements(), options);
}
