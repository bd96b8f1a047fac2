import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { mapFile, openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { readConfig } from '../../config.js';
import { ensureMap } from '../../maps/import/ensure-map.js';
import { readPbf } from '../../maps/import/read-pbf.js';
import { openMapDatabase } from '../../maps/map-database.js';
import { sampleRegion } from '../../maps/sample/region.js';
import { extractFile, roadsFrom } from '../support/extracts.js';
import { at } from '../support/map-fixtures.js';
import { CLI, scratchDir, spawnServer } from '../support/process.js';

const FRANCE = { lat: 47, lon: 2 };
const quiet = { onProgress() {} };

/** What a download site cuts: the nodes inside, every way that touches them, whole, and those ways' relations. */
function cut({ nodes, ways, relations = [] }, isInside) {
  const inside = new Set(nodes.filter(isInside).map(({ id }) => id));
  const touching = ways.filter(({ refs }) => refs.some((id) => inside.has(id)));
  const [needed, wayIds] = [touching.flatMap(({ refs }) => refs), touching.map(({ id }) => id)].map(
    (ids) => new Set(ids),
  );
  return {
    nodes: nodes.filter(({ id }) => inside.has(id) || needed.has(id)),
    ways: touching,
    relations: relations.filter(({ members }) =>
      members.some(({ type, ref }) => type === 'way' && wayIds.has(ref)),
    ),
  };
}

const region = sampleRegion(FRANCE);
const west = extractFile(
  'west',
  cut(region, ({ lon }) => lon < at(500, 0, FRANCE).lon),
);
const east = extractFile(
  'east',
  cut(region, ({ lon }) => lon > at(-500, 0, FRANCE).lon),
);
const ACROSS = [at(-7360, -1992, FRANCE), at(9640, -2592, FRANCE)];

function contentsOf({ mapDir }) {
  const db = openMapDatabase(mapDir);
  const contents = ['places', 'shapes'].map((table) => db.prepare(`SELECT * FROM ${table}`).all());
  db.close();
  return contents;
}

test('--map given twice makes one map, with routes across the border', async (t) => {
  const whole = await roadsFrom(extractFile('whole', region));
  const server = await spawnServer(t, [process.execPath, CLI, '--port', '0', '--map', west, '--map', east]);
  const { token } = await server.signUp();
  const { body: route } = await server.call('POST', '/routes', { token, body: { points: ACROSS } });
  assert.equal(route.line, (await whole.route(ACROSS)).line);
  const { body: info } = await server.call('GET', '/map');
  assert.deepEqual([info.name, info.bounds], ['west + east', whole.info.bounds]);
});

test('what both extracts hold counts once, and their order does not matter', async () => {
  const dataDir = scratchDir();
  const joined = await ensureMap({ dataDir, map: [west, east], ...quiet });
  const whole = await ensureMap({ dataDir: scratchDir(), map: extractFile('whole', region), ...quiet });
  assert.deepEqual(contentsOf(joined), contentsOf(whole));
  for (const map of [[east, west], [west, east, west], undefined]) {
    assert.equal((await ensureMap({ dataDir, map, ...quiet })).mapDir, joined.mapDir);
  }
});

test('a bad file among several is named, and files whose ids clash are refused', async () => {
  const short = extractFile('short', region);
  writeFileSync(short, readFileSync(short).subarray(0, -1));
  for (const [map, message] of [
    [[west, short], /in short, the file is cut short/],
    [[west, `${scratchDir()}/absent.osm.pbf`], /for absent, there is no such file/],
    [[west, extractFile('elsewhere', sampleRegion({ lat: 48, lon: 3 }))], /same ids to different places/],
  ]) {
    await assert.rejects(ensureMap({ dataDir: scratchDir(), map, ...quiet }), {
      name: 'SetupError',
      message,
    });
  }
});

test('when one of two downloads changes, the map is made from both again', async (t) => {
  const files = { '/west.osm.pbf': west, '/east.osm.pbf': west };
  const statuses = [];
  const server = createServer(({ url, headers }, response) => {
    const etag = `"${files[url]}"`;
    statuses.push(headers['if-none-match'] === etag ? 304 : 200);
    response.writeHead(statuses.at(-1), { etag, connection: 'close' }).end(readFileSync(files[url]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const map = Object.keys(files).map((name) => `http://127.0.0.1:${server.address().port}${name}`);
  const dataDir = scratchDir();

  await ensureMap({ dataDir, map, ...quiet });
  await ensureMap({ dataDir, map, ...quiet });
  assert.deepEqual(statuses, [200, 200, 304, 304]);
  files['/east.osm.pbf'] = east;
  assert.ok((await (await roadsFrom(map, { dataDir })).route(ACROSS)).distanceM > 17_000);
});

test('MAP lists several extracts, and a path may still hold spaces and commas', () => {
  const map = '/my maps/a, b.osm.pbf, c.osm.pbf https://a.test/get?id=1,2 https://a.test/d.pbf';
  assert.deepEqual(readConfig({ map }).map, [
    '/my maps/a, b.osm.pbf',
    'c.osm.pbf',
    'https://a.test/get?id=1,2',
    'https://a.test/d.pbf',
  ]);
});

test('Andorra cut in two and joined again routes as Andorra does', { skip: needsShared() }, async () => {
  const elements = [...readPbf(mapFile('andorra-2013'))].flatMap((block) => block.elements);
  const [nodes, ways, relations] = ['node', 'way', 'relation'].map((kind) =>
    elements.filter(({ type }) => type === kind),
  );
  const halves = [({ lon }) => lon < 1.58, ({ lon }) => lon >= 1.58].map((isInside, index) =>
    extractFile(`half-${index}`, cut({ nodes, ways, relations }, isInside)),
  );
  const [joined, whole] = [await roadsFrom(halves), await openTestRoads('andorra-2013')];
  const points = [
    { lat: 42.4637, lon: 1.4913 },
    { lat: 42.5425, lon: 1.7335 },
  ];
  assert.deepEqual(await joined.route(points), await whole.route(points));
});
