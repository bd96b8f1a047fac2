import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { ensureMap } from '../../maps/import/ensure-map.js';
import { readPbf } from '../../maps/import/read-pbf.js';
import { joinRings } from '../../maps/import/rings.js';
import { showProgress } from '../../maps/import/show-progress.js';
import { encodePbf } from '../../maps/import/write-pbf.js';
import { openRoads } from '../../maps/roads.js';
import { explainLoadFailure } from '../../maps/routing/valhalla.js';
import { sampleRegion } from '../../maps/sample/region.js';
import { at } from '../support/map-fixtures.js';
import { scratchDir } from '../support/process.js';

const FRANCE = { lat: 47, lon: 2 };
const CYPRUS = { lat: 34.9, lon: 33 };
const NORTH_ARM = [1230, 500];
const FRENCH_MAP = encodePbf(sampleRegion(FRANCE));

/** The sample region with its one-way roads turned round, so that its roundabout runs clockwise. */
function leftHandRegion(origin) {
  const { nodes, ways } = sampleRegion(origin);
  const turned = (way) =>
    way.tags.junction || way.tags.oneway ? { ...way, refs: way.refs.toReversed() } : way;
  return { nodes, ways: ways.map(turned) };
}

function workshop() {
  const dataDir = scratchDir();
  const stages = [];
  const warnings = [];
  const options = {
    dataDir,
    onProgress: ({ stage }) => stages.push(stage),
    log: { warn: (text) => warnings.push(text) },
  };
  return {
    warnings,
    /** Whether a map has been built since this was last asked. */
    hasImported: () => stages.splice(0).includes('Building the road graph'),
    ensure: (more) => ensureMap({ ...options, ...more }),
    open: (more) => openRoads({ ...options, ...more }),
    folders: async () =>
      (await readdir(path.join(dataDir, 'maps'))).filter((name) => name.startsWith('map-')),
    async file(name, bytes) {
      await writeFile(path.join(dataDir, name), bytes);
      return path.join(dataDir, name);
    },
  };
}

/** The side that a route reports, and the exit that it counts, which is wrong if the graph has the other side. */
async function sidesAt(roads, origin, to = [1250, -500]) {
  const { drivingSide, steps } = await roads.route([at(2000, 250, origin), at(...to, origin)]);
  return [drivingSide, steps.find(({ turn }) => turn === 'roundabout').exit];
}

test('a map is imported once, remembered, and imported again when its file changes', async () => {
  const shop = workshop();
  assert.equal((await shop.ensure()).info.sample, true);
  const map = await shop.file('valley.osm.pbf', FRENCH_MAP);
  const { info } = await shop.ensure({ map });
  assert.deepEqual([info.name, info.sample, info.credit], ['valley', false, '© OpenStreetMap contributors']);
  assert.ok(shop.hasImported());

  assert.deepEqual((await shop.ensure({ map })).info, info);
  assert.deepEqual((await shop.ensure()).info, info);
  assert.ok(!shop.hasImported());

  await shop.file('valley.osm.pbf', encodePbf(sampleRegion(CYPRUS)));
  assert.equal((await shop.ensure({ map })).info.drivingSide, 'left');
  assert.equal((await shop.folders()).length, 1);
});

test('a missing, truncated or wrong file is explained, and the previous map stays', async () => {
  const shop = workshop();
  await shop.ensure({ map: await shop.file('good.osm.pbf', FRENCH_MAP) });
  const { nodes, ways } = sampleRegion(FRANCE);
  const damaged = Buffer.from(FRENCH_MAP).fill(7, 2000, 2100);
  const closedRoads = ways.map((way) => ({ ...way, tags: { ...way.tags, access: 'no' } }));
  const cases = [
    [path.join(scratchDir(), 'absent.osm.pbf'), /no such file/],
    [scratchDir(), /is a folder/],
    [await shop.file('empty.osm.pbf', ''), /not an OpenStreetMap/],
    [await shop.file('page.osm.pbf', '<!doctype html><title>Not found</title>'), /not an OpenStreetMap/],
    [await shop.file('half.osm.pbf', FRENCH_MAP.subarray(0, FRENCH_MAP.length / 2)), /cut short/],
    [await shop.file('nearly.osm.pbf', FRENCH_MAP.subarray(0, -1)), /cut short/],
    [await shop.file('damaged.osm.pbf', damaged), /damaged/],
    [await shop.file('nodes.osm.pbf', encodePbf({ nodes, ways: [] })), /no roads/],
    [await shop.file('closed.osm.pbf', encodePbf({ nodes, ways: closedRoads })), /no roads|builder failed/],
    [await shop.file('unsorted.osm.pbf', encodePbf({ nodes: nodes.toReversed(), ways })), /osmium sort/],
    [await shop.file('ocean.osm.pbf', encodePbf(sampleRegion())), /--country/],
  ];
  for (const [map, reason] of cases) {
    const error = await shop.ensure({ map }).then(assert.fail, (thrown) => thrown);
    assert.equal(error.name, 'SetupError', error.stack);
    assert.match(error.message, reason);
    assert.ok(
      error.message.includes(map) && error.message.includes('"good" is still in place'),
      error.message,
    );
  }
  assert.equal((await shop.folders()).length, 1);
  assert.deepEqual(await sidesAt(await shop.open(), FRANCE), ['right', 3]);
});

test('--country overrides the driving side, and is remembered with its map', async () => {
  const shop = workshop();
  const map = await shop.file('valley.osm.pbf', encodePbf(leftHandRegion(FRANCE)));
  await assert.rejects(shop.ensure({ map, country: 'ZZ' }), /"ZZ" is not a country code/);
  assert.deepEqual(await sidesAt(await shop.open({ map, country: 'GB' }), FRANCE, NORTH_ARM), ['left', 3]);
  assert.equal((await shop.ensure({ map })).info.drivingSide, 'left');
  await assert.rejects(shop.ensure({ country: 'FR' }), /Name it with --map/);
  assert.equal((await shop.ensure({ map, country: 'FR' })).info.drivingSide, 'right');
});

test('a map that spans countries on both sides drives on the side of each', async () => {
  const shop = workshop();
  const KENT = { lat: 51.15, lon: 0.6 };
  const [kent, france] = [leftHandRegion(KENT), sampleRegion(FRANCE)];
  const later = (id) => id + 1e6;
  const nodes = france.nodes.map((node) => ({ ...node, id: later(node.id) }));
  const ways = france.ways.map((way) => ({ ...way, id: later(way.id), refs: way.refs.map(later) }));
  const both = encodePbf({ nodes: [...kent.nodes, ...nodes], ways: [...kent.ways, ...ways] });
  const apart = [
    await shop.file('france.osm.pbf', encodePbf({ nodes, ways })),
    await shop.file('kent.osm.pbf', encodePbf(kent)),
  ];
  for (const map of [await shop.file('both.osm.pbf', both), apart]) {
    const roads = await shop.open({ map });
    assert.deepEqual(await sidesAt(roads, KENT, NORTH_ARM), ['left', 3]);
    assert.deepEqual(await sidesAt(roads, FRANCE), ['right', 3]);
  }
});

test('a URL is downloaded once, and a failed download changes nothing', async (t) => {
  const shop = workshop();
  const statuses = [];
  const server = createServer((request, response) => {
    const isMap = request.url.startsWith('/valley');
    const status = isMap ? (request.headers['if-none-match'] === '"1"' ? 304 : 200) : 404;
    if (request.url === '/broken.osm.pbf') {
      response.writeHead(200, { 'content-length': FRENCH_MAP.length });
      return response.write(FRENCH_MAP.subarray(0, 1000), () => response.destroy());
    }
    statuses.push(status);
    response
      .writeHead(status, { etag: '"1"', connection: 'close' })
      .end(status === 200 ? FRENCH_MAP : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const base = `http://127.0.0.1:${server.address().port}`;
  const map = `${base}/valley.osm.pbf?key=private`;

  const first = await shop.ensure({ map });
  assert.ok(shop.hasImported());
  assert.equal(first.info.name, 'valley');
  assert.doesNotMatch(JSON.stringify(first), /private/);
  await shop.ensure({ map });
  assert.deepEqual(statuses, [200, 304]);
  await assert.rejects(shop.ensure({ map: `${base}/absent.osm.pbf` }), /answered 404 Not Found/);
  await assert.rejects(shop.ensure({ map: `${base}/broken.osm.pbf` }), /the download failed/);

  server.removeAllListeners('request').on('request', (_, response) => response.writeHead(503).end());
  assert.equal((await shop.ensure({ map })).mapDir, first.mapDir);
  assert.match(shop.warnings[0], /valley.osm.pbf for a newer map: its server answered 503/);
  assert.ok(!shop.hasImported());
  assert.equal((await shop.folders()).length, 1);
});

test('what is written to an .osm.pbf file is read back', async () => {
  const file = path.join(scratchDir(), 'random.osm.pbf');
  const node = fc.record({
    lat: fc.integer({ min: -9e8, max: 9e8 }).map((units) => units / 1e7),
    lon: fc.integer({ min: -18e8, max: 18e8 }).map((units) => units / 1e7),
    name: fc.string({ unit: 'grapheme', minLength: 1 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(node, { minLength: 1 }), async (drawn) => {
      const nodes = drawn.map(({ name, ...at }, index) => ({
        type: 'node',
        id: 2 ** 34 + index,
        ...at,
        tags: { name },
      }));
      const ways = [{ type: 'way', id: 1, refs: nodes.map(({ id }) => id).reverse() }];
      await writeFile(file, encodePbf({ nodes, ways }));
      assert.deepEqual(
        [...readPbf(file)].flatMap(({ elements }) => elements),
        [...nodes, ...ways],
      );
    }),
    { seed: 11, numRuns: 30 },
  );
});

test('the pieces of an outline join in any order and direction, and an open one is dropped', () => {
  const rings = joinRings([[1, 2, 3], [7, 8], [5, 6, 1], [5, 4, 3], []]);
  assert.deepEqual(rings, [[1, 2, 3, 4, 5, 6, 1]]);
});

test('progress is a bar on a terminal and a few lines in a log', () => {
  const shown = (isTTY) => {
    const lines = [];
    const onProgress = showProgress({ isTTY, write: (line) => lines.push(line) });
    for (let step = 0; step <= 1000; step++) onProgress({ stage: 'Reading', fraction: step / 1000 });
    return lines;
  };
  assert.deepEqual(
    shown(false),
    [0, 25, 50, 75, 100].map((percent) => `Reading: ${percent}%\n`),
  );
  assert.match(shown(true)[50], /Reading +\[#{12}-{12}\] 50%/);
});

test('a missing system library is named with the command that installs it', () => {
  const failure = new Error('libbsd.so.0: cannot open shared object file: No such file or directory');
  assert.match(explainLoadFailure(failure).message, /apt install libbsd0/);
});
