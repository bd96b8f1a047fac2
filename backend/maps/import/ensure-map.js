import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { median } from '@convoy/core/route/sorted';
import { SetupError } from '../../errors.js';
import { loadValhalla } from '../routing/valhalla.js';
import { SAMPLE, sampleRegion } from '../sample/region.js';
import { workerCalls } from '../worker-calls.js';
import { buildGraph } from './build-graph.js';
import { mapStore } from './map-store.js';
import { showProgress } from './show-progress.js';
import { digestOfAll, fetchSource, nameOf, shown } from './sources.js';
import { encodePbf } from './write-pbf.js';

// When an import's output changes, add a format and say what it gains. Older maps are still served.
const GAINS_OF_FORMAT = {
  2: [],
  3: ['search by postcode, and by a place’s names in other languages and scripts', 'seasonal road closures'],
};
const FORMAT = Math.max(...Object.keys(GAINS_OF_FORMAT));
const OSM_CREDIT = '© OpenStreetMap contributors';

const loadCountries = () => import('./countries.js');

/** What importing a map again would add, as phrases. */
export const gainsOfImport = ({ format }) =>
  Object.entries(GAINS_OF_FORMAT).flatMap(([later, gains]) => (Number(later) > format ? gains : []));

function centerOf(samples) {
  const [lat, lon] = ['lat', 'lon'].map((axis) => median(samples.map((point) => point[axis])));
  const offset = (point) => Math.hypot(point.lat - lat, point.lon - lon);
  return samples.reduce((best, point) => (offset(point) < offset(best) ? point : best));
}

async function importExtracts({ extracts, mapDir, sourceDir, country }, onProgress) {
  const file = extracts.length > 1 ? path.join(sourceDir, 'joined.osm.pbf') : extracts[0].file;
  const extractor = workerCalls(new URL('./extract-worker.js', import.meta.url));
  let survey;
  try {
    if (extracts.length > 1) await extractor.call('mergeExtracts', { extracts, file }, onProgress);
    survey = await extractor.call('extractMap', { file, mapDir }, onProgress);
  } finally {
    await extractor.close();
  }
  const areas = (await loadCountries()).drivingAreas(survey, country);
  await buildGraph({ file, mapDir, areas, bounds: survey.bounds }, onProgress);
  const [{ drivingSide }] = areas;
  return {
    bounds: survey.bounds,
    center: centerOf(survey.samples),
    drivingSide,
    hasBothSides: areas.length > 1,
  };
}

async function buildSample({ mapDir, sourceDir, country, onProgress }) {
  const file = path.join(sourceDir, 'sample.osm.pbf');
  await writeFile(file, encodePbf(sampleRegion()));
  const job = { extracts: [{ file }], mapDir, sourceDir, country: country ?? SAMPLE.country };
  const info = { name: SAMPLE.name, sample: true, credit: SAMPLE.credit };
  return { digest: 'sample', info: { ...info, ...(await importExtracts(job, onProgress)) }, country };
}

/** Gives the record of a new import, or `reusable` itself if that holds the same extracts. */
async function buildFromExtracts({ maps, mapDir, sourceDir, country, reusable, onProgress, log }) {
  const fetchAt = (index, remembered) => {
    const saveAs = path.join(sourceDir, `${index}.osm.pbf`);
    return fetchSource(maps[index], { saveAs, remembered, onProgress, log }).catch((error) => {
      if (maps.length > 1) error.message = `for ${nameOf(maps[index])}, ${error.message}`;
      throw error;
    });
  };
  const sources = [];
  const remembered = () => ({
    digest: digestOfAll(sources),
    sources: sources.map(({ digest, url }) => ({ digest, url })),
  });
  // Format 2 had one source, whose fields lay in the record itself.
  for (const index of maps.keys())
    sources.push(await fetchAt(index, reusable && (reusable.sources ?? [reusable])));

  const isSame = digestOfAll(sources) === reusable?.digest;
  if (isSame && (reusable.format === FORMAT || sources.some(({ isUnchecked }) => isUnchecked))) {
    return { ...reusable, ...remembered() };
  }
  for (const index of maps.keys()) if (!sources[index].file) sources[index] = await fetchAt(index);

  const name = [...new Set(maps.map(nameOf))].join(' + ');
  const keptCode = isSame || name === reusable?.info.name ? reusable.country : null;
  const chosen = country ?? (keptCode ? (await loadCountries()).countryNamed(keptCode) : null);
  const extracts = sources.map(({ file }, index) => ({ file, name: nameOf(maps[index]) }));
  const found = await importExtracts({ extracts, mapDir, sourceDir, country: chosen }, onProgress);
  return { ...remembered(), info: { name, sample: false, credit: OSM_CREDIT, ...found }, country: chosen };
}

async function build(mapDir, options) {
  const sourceDir = path.join(mapDir, 'sources');
  await mkdir(sourceDir);
  const builder = options.maps.length > 0 ? buildFromExtracts : buildSample;
  const built = await builder({ ...options, mapDir, sourceDir });
  await rm(sourceDir, { recursive: true });
  return built.mapDir ? built : { ...built, mapDir, format: FORMAT, country: built.country?.code };
}

/**
 * Gives `{mapDir, format, info}` for the map in a data folder, first importing `map` (a path or URL, or a list of
 * them) unless it is the one already there. With no `map` and none remembered, it imports the sample region.
 */
export async function ensureMap({
  dataDir,
  map = [],
  country: code,
  onProgress = showProgress(process.stderr),
  log,
}) {
  await loadValhalla();
  const maps = [...new Set([map].flat())].filter(Boolean);
  const store = mapStore(dataDir);
  const current = await store.current();
  const country = code ? (await loadCountries()).countryNamed(code) : null;
  const isServable = current?.format in GAINS_OF_FORMAT;
  const fits = isServable && (!country || country.code === current.country);
  if (maps.length === 0 && current) {
    // The sample region needs no extract, so it is always brought up to date.
    if (fits && (!current.info.sample || current.format === FORMAT)) return current;
    if (!current.info.sample) {
      const reason = isServable ? 'to change its country' : 'for this version of Convoy';
      throw new SetupError(
        `The map "${current.info.name}" must be imported again ${reason}. Name it with --map.`,
      );
    }
  }
  try {
    const reusable = fits ? current : null;
    return await store.replace((mapDir) => build(mapDir, { maps, country, reusable, onProgress, log }));
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    const kept = current
      ? ` The map "${current.info.name}" is still in place: start without --map to use it.`
      : '';
    const what = maps.map(shown).join(' and ') || 'the sample region';
    throw new SetupError(`Cannot import ${what}: ${error.message}${kept}`);
  }
}
