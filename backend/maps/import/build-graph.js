import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import Database from 'better-sqlite3';
import { SetupError } from '../../errors.js';
import { writeTimeZones, zoneAreas } from '../routing/time-zones.js';
import { graphDirIn, valhallaConfig } from '../routing/valhalla-config.js';
import { valhallaProgram } from '../routing/valhalla.js';
import { encodePbf } from './write-pbf.js';

const STAGE = 'Building the road graph';
// What the builder logs as it starts each of its steps, in order.
const MILESTONES = [
  'Parsing ways',
  'Parsing relations',
  'Parsing nodes',
  'Creating graph edges',
  'Building \\d+ tiles',
  'Enhancing local graph',
  'HierarchyBuilder',
  'Validating',
].map((text) => new RegExp(text));

/** A corrupt file aborts Valhalla's builders, so they run as child processes. */
async function runBuilder(program, args, onLine = () => {}) {
  const child = spawn(valhallaProgram(program), args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const stop = () => child.kill();
  process.once('exit', stop);
  let lastLine = '';
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => onLine((lastLine = line)));
  }
  const [code, signal] = await once(child, 'close').finally(() => process.off('exit', stop));
  if (signal === 'SIGKILL')
    throw new SetupError('the road graph’s builder was killed, probably for lack of memory.');
  if (code !== 0) throw new SetupError(`the road graph’s builder failed: ${lastLine.trim()}`);
}

// Not the country's name: Valhalla drops a border called France or United Kingdom, and guesses the side of others.
const areaName = (index) => `Area ${index}`;

function bordersPbf(areas) {
  const nodes = [];
  const ways = [];
  const relations = areas.map(({ code = 'XX', rings }, index) => ({
    id: index + 1,
    tags: {
      type: 'boundary',
      boundary: 'administrative',
      admin_level: '2',
      name: areaName(index),
      'ISO3166-1:alpha2': code,
    },
    members: rings.map((ring) => {
      const refs = ring.slice(1).map(([lon, lat]) => nodes.push({ id: nodes.length + 1, lat, lon }));
      return {
        type: 'way',
        role: 'outer',
        ref: ways.push({ id: ways.length + 1, refs: [...refs, refs[0]] }),
      };
    }),
  }));
  return encodePbf({ nodes, ways, relations });
}

/** Has Valhalla write `areas` to a table of countries in the file `admin`. */
async function buildBorders({ mapDir, admin }, areas) {
  const [configFile, bordersFile] = [`${admin}.json`, `${admin}.osm.pbf`];
  await writeFile(configFile, JSON.stringify(valhallaConfig({ mapDir, admin, isLogged: true })));
  await writeFile(bordersFile, bordersPbf(areas));
  await runBuilder('valhalla_build_admins', ['-c', configFile, bordersFile]);
}

function setDrivingSides(adminFile, areas) {
  const db = new Database(adminFile);
  // Its triggers call SpatiaLite functions, which this SQLite lacks.
  const triggers = db.prepare(
    "SELECT name FROM sqlite_master WHERE type = 'trigger' AND tbl_name = 'admins'",
  );
  for (const name of triggers.pluck().all()) db.exec(`DROP TRIGGER "${name}"`);
  const update = db.prepare('UPDATE admins SET drive_on_right = ? WHERE name = ?');
  const results = areas.map(({ drivingSide }, index) =>
    update.run(drivingSide === 'right' ? 1 : 0, areaName(index)),
  );
  db.close();
  if (results.some(({ changes }) => changes === 0))
    throw new SetupError('its borders could not be built. Name its country with --country.');
}

/**
 * Builds Valhalla's routing tiles. An extract seldom holds a whole border, and without one Valhalla drives on
 * the left, so its table of countries is built from `areas` instead.
 */
export async function buildGraph({ file, mapDir, areas, bounds }, onProgress) {
  onProgress({ stage: STAGE, fraction: 0 });
  const scratch = path.join(mapDir, 'scratch');
  const [configFile, admin, timezone] = ['valhalla.json', 'admins.sqlite', 'time-zones.sqlite'].map((name) =>
    path.join(scratch, name),
  );
  await mkdir(scratch);
  await writeFile(configFile, JSON.stringify(valhallaConfig({ mapDir, admin, timezone, isLogged: true })));
  await buildBorders({ mapDir, admin }, areas);
  setDrivingSides(admin, areas);
  const zones = zoneAreas(bounds);
  await buildBorders({ mapDir, admin: timezone }, zones);
  await writeTimeZones({ mapDir, timezone }, zones, areaName);

  let reached = 0;
  await runBuilder('valhalla_build_tiles', ['-c', configFile, file], (line) => {
    const milestone = MILESTONES.findIndex((pattern) => pattern.test(line));
    if (milestone > reached)
      onProgress({ stage: STAGE, fraction: (reached = milestone) / MILESTONES.length });
  });
  await rm(scratch, { recursive: true });
  const built = await readdir(graphDirIn(mapDir), { recursive: true });
  if (!built.some((name) => name.endsWith('.gph')))
    throw new SetupError('it holds no roads that a car may use.');
  onProgress({ stage: STAGE, fraction: 1 });
}
