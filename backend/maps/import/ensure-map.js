import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { median } from '@convoy/core/route/sorted';
import { SetupError } from '../../errors.js';
import { loadValhalla } from '../routing/valhalla.js';
import { SAMPLE, sampleRegion } from '../sample/region.js';
import { workerCalls } from '../worker-calls.js';
import { buildGraph } from './build-graph.js';
import { download } from './download.js';
import { mapStore } from './map-store.js';
import { showProgress } from './show-progress.js';
import { encodePbf } from './write-pbf.js';

// Raise this when an import's output changes, so that older maps are imported again.
const FORMAT = 2;
const OSM_CREDIT = '© OpenStreetMap contributors';
const FILE_PROBLEMS = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder, not an .osm.pbf file.',
  EACCES: 'this user may not read it.',
};

const isUrl = (map) => /^https?:\/\//i.test(map);
// A download address may carry a key, so it is shown without its query and stored only as a digest.
const shown = (map) => (isUrl(map) ? map.replace(/[?#].*/, '').replace(/\/\/[^/]*@/, '//') : map);
const digestOfText = (text) => createHash('sha256').update(text).digest('hex');
const loadCountries = () => import('./countries.js');

async function digestOfFile(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash).catch((error) => {
    throw new SetupError(FILE_PROBLEMS[error.code] ?? error.message);
  });
  return hash.digest('hex');
}

function centerOf(samples) {
  const [lat, lon] = ['lat', 'lon'].map((axis) => median(samples.map((point) => point[axis])));
  const offset = (point) => Math.hypot(point.lat - lat, point.lon - lon);
  return samples.reduce((best, point) => (offset(point) < offset(best) ? point : best));
}

async function importFile({ file, mapDir, country }, onProgress) {
  const extractor = workerCalls(new URL('./extract-worker.js', import.meta.url));
  const survey = await extractor.call('extractMap', { file, mapDir }, onProgress).finally(extractor.close);
  const areas = (await loadCountries()).drivingAreas(survey, country);
  await buildGraph({ file, mapDir, areas }, onProgress);
  const [{ drivingSide }] = areas;
  return {
    bounds: survey.bounds,
    center: centerOf(survey.samples),
    drivingSide,
    hasBothSides: areas.length > 1,
  };
}

/** Gets the source as a local file: `{file, url?}`, or null when the remembered download is still good. */
async function fetchSource({ map, newDir, reusable, onProgress, log }) {
  if (map && !isUrl(map)) return { file: path.resolve(map) };
  const file = path.join(newDir, 'source.osm.pbf');
  if (!map) return writeFile(file, encodePbf(sampleRegion())).then(() => ({ file }));
  const digest = digestOfText(map);
  const earlier = reusable?.url?.digest === digest ? reusable.url : null;
  try {
    const unlessSame = await download(map, file, { unlessSame: earlier?.unlessSame, onProgress });
    return unlessSame && { file, url: { digest, unlessSame } };
  } catch (error) {
    if (!earlier) throw error;
    log?.warn(`Could not check ${shown(map)} for a newer map: ${error.message} Using the imported copy.`);
    return null;
  }
}

async function build({ map, country, newDir, reusable, onProgress, log }) {
  const source = await fetchSource({ map, newDir, reusable, onProgress, log });
  if (!source) return reusable;
  const digest = await digestOfFile(source.file);
  if (digest === reusable?.digest) return { ...reusable, url: source.url };

  const drivingCountry = country ?? (map ? null : SAMPLE.country);
  const found = await importFile({ file: source.file, mapDir: newDir, country: drivingCountry }, onProgress);
  await rm(path.join(newDir, 'source.osm.pbf'), { force: true });
  const name = map ? path.basename(shown(map)).replace(/(\.osm)?\.pbf$/i, '') : SAMPLE.name;
  const info = { name, ...found, sample: !map, credit: map ? OSM_CREDIT : SAMPLE.credit };
  return { mapDir: newDir, format: FORMAT, digest, url: source.url, country: country?.code, info };
}

/**
 * Gives `{mapDir, info}` for the map in a data folder, first importing `map` (a path or URL) unless it is the one
 * already there. With no `map` and none remembered, it imports the sample region.
 */
export async function ensureMap({
  dataDir,
  map,
  country: code,
  onProgress = showProgress(process.stderr),
  log,
}) {
  await loadValhalla();
  const store = mapStore(dataDir);
  const current = await store.current();
  const country = code ? (await loadCountries()).countryNamed(code) : null;
  const fits = current?.format === FORMAT && (!country || country.code === current.country);
  if (!map && fits) return current;
  if (!map && current && !current.info.sample) {
    const reason = current.format === FORMAT ? 'to change its country' : 'for this version of Convoy';
    throw new SetupError(
      `The map "${current.info.name}" must be imported again ${reason}. Name it with --map.`,
    );
  }
  try {
    const reusable = fits ? current : null;
    return await store.replace((newDir) => build({ map, country, newDir, reusable, onProgress, log }));
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    const kept = current
      ? ` The map "${current.info.name}" is still in place: start without --map to use it.`
      : '';
    throw new SetupError(`Cannot import ${map ? shown(map) : 'the sample region'}: ${error.message}${kept}`);
  }
}
