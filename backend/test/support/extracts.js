import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodePbf } from '../../maps/import/write-pbf.js';
import { openRoads } from '../../maps/roads.js';
import { scratchDir } from './process.js';

/** Saves `{nodes, ways}` as NAME.osm.pbf, and gives its path. */
export function extractFile(name, elements) {
  const file = path.join(scratchDir(), `${name}.osm.pbf`);
  writeFileSync(file, encodePbf(elements));
  return file;
}

export const roadsFrom = (map, options) =>
  openRoads({ dataDir: scratchDir(), map, onProgress() {}, ...options });

/** Imports one straight road through `ends`, and tagged points `{lat, lon, tags}`. */
export function roadsWithPlaces(ends, places) {
  const nodes = [...ends, ...places].map((node, index) => ({ id: index + 1, ...node }));
  const ways = [
    { id: 1, refs: ends.map((_, index) => index + 1), tags: { highway: 'primary', name: 'Landstrasse' } },
  ];
  return roadsFrom(extractFile('places', { nodes, ways }));
}
