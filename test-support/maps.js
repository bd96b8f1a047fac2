import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, readdir, rename, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { ensureMap } from '../backend/maps/import/ensure-map.js';
import { openRoads } from '../backend/maps/roads.js';
import { sharedPath } from './needs.js';

const ROOT = path.resolve(import.meta.dirname, '..');
const CACHE_DIR = path.join(os.tmpdir(), `convoy-test-maps-${os.userInfo().uid}`);
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;
const IMPORT_CODE = [
  'backend/maps/import',
  'backend/maps/sample',
  'backend/maps/tiles',
  'backend/maps/map-database.js',
  'backend/maps/routing/time-zones.js',
  'backend/maps/routing/valhalla-config.js',
  'backend/maps/search/kinds.js',
  'backend/maps/search/place-index.js',
  'backend/maps/search/words.js',
  'node_modules/@valhallajs/valhallajs/package.json',
].map((part) => path.join(ROOT, part));

export const mapFile = (name) => sharedPath('maps', `${name.replace(/\.osm\.pbf$/, '')}.osm.pbf`);

async function digestOf(paths, hash = createHash('sha256')) {
  for (const file of paths) {
    const names = (await stat(file)).isDirectory() ? (await readdir(file)).sort() : null;
    if (!names) hash.update(await readFile(file));
    for (const name of names ?? []) await digestOf([path.join(file, name)], hash);
  }
  return hash;
}

async function removeOutdated(prefix) {
  for (const name of await readdir(CACHE_DIR)) {
    const dir = path.join(CACHE_DIR, name);
    const stats = name.startsWith(prefix) && (await stat(dir).catch(() => null));
    if (stats && Date.now() - stats.mtimeMs > KEPT_FOR_MS) await rm(dir, { recursive: true, force: true });
  }
}

/**
 * A data folder with a map already imported: a file of ../shared/maps, or the sample region for null. It is
 * shared between tests, so keep databases out of it. Processes that race each import, and the first rename wins.
 */
export async function importedMapDir(name = null) {
  const map = name ? mapFile(name) : undefined;
  const prefix = `${map ? path.basename(map, '.osm.pbf') : 'sample'}-`;
  const digest = await digestOf(map ? [...IMPORT_CODE, map] : IMPORT_CODE);
  const dataDir = path.join(CACHE_DIR, prefix + digest.digest('hex').slice(0, 16));
  if (existsSync(dataDir)) return dataDir;

  await mkdir(CACHE_DIR, { recursive: true });
  await removeOutdated(prefix);
  const draft = await mkdtemp(path.join(CACHE_DIR, `${prefix}draft-`));
  try {
    await ensureMap({ dataDir: draft, map, onProgress() {} });
    await rename(draft, dataDir);
  } catch (error) {
    await rm(draft, { recursive: true, force: true });
    if (!existsSync(dataDir)) throw error;
  }
  return dataDir;
}

/** Real roads, for `startServer({roads})`. An idle one keeps no process alive, so closing it is optional. */
export const openTestRoads = async (name = null, options = {}) =>
  openRoads({ dataDir: await importedMapDir(name), ...options });
