// fixtures/map-0.1.0 is the data folder that version 0.1.0 wrote for EXTRACT, with --country FR.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createHash } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { encodePolyline } from '@convoy/core/geo/polyline';
import { ensureMap } from '../../maps/import/ensure-map.js';
import { extractFile, roadsFrom } from '../support/extracts.js';
import { assertNear } from '../support/map-fixtures.js';
import { CLI, scratchDir, spawnServer } from '../support/process.js';

const EXTRACT = {
  nodes: [
    [47.1, 2.1],
    [47.1, 2.11],
    [47.1, 2.12],
    [47.11, 2.11],
    [47.1002, 2.1, { place: 'village', name: 'Aubrac', 'name:de': 'Erlenbach' }],
    [47.1102, 2.11, { place: 'village', name: 'Belmont' }],
    [47.1002, 2.105, { amenity: 'fuel', name: 'Relais du Pont' }],
    [47.1002, 2.115, { 'addr:street': 'Landstrasse', 'addr:housenumber': '19' }],
    [47.1002, 2.119, { tourism: 'viewpoint', name: '国立青山湖展望台' }],
  ].map(([lat, lon, tags], index) => ({ id: index + 1, lat, lon, tags })),
  ways: [
    { id: 1, refs: [1, 2, 3], tags: { highway: 'secondary', name: 'Landstrasse' } },
    { id: 2, refs: [2, 4], tags: { highway: 'secondary', name: 'Route de Belmont' } },
  ],
};

function olderFolder(changes) {
  const dataDir = scratchDir();
  cpSync(path.join(import.meta.dirname, 'fixtures/map-0.1.0'), dataDir, { recursive: true });
  const file = path.join(dataDir, 'maps/current.json');
  if (changes) writeFileSync(file, JSON.stringify({ ...JSON.parse(readFileSync(file)), ...changes }));
  return dataDir;
}

test('a map from 0.1.0 starts, searches and routes without its extract, and says what it lacks', async (t) => {
  const server = await spawnServer(t, [process.execPath, CLI, '--port', '0', '--data', olderFolder()]);
  const { token } = await server.signUp();
  const post = async (url, body) => (await server.call('POST', url, { token, body })).body;
  const find = async (text) => (await post('/places/search', { text })).places[0];

  const found = await Promise.all(['aubrak', 'Belmont, France', 'Landstr. 19', '青山湖'].map(find));
  assert.deepEqual(
    found.map(({ label }) => label),
    ['Aubrac', 'Belmont', '19 Landstrasse', '国立青山湖展望台'],
  );
  const route = await post('/routes', { points: found.slice(0, 2).map(({ lat, lon }) => ({ lat, lon })) });
  assertNear(route.distanceM, 1869, 5);
  const { places } = await post('/places/along', {
    kind: 'fuel',
    line: encodePolyline(EXTRACT.nodes.slice(0, 3)),
  });
  assert.equal(places[0].label, 'Relais du Pont');
  assert.equal((await server.call('GET', '/tiles/12/2071/1438')).status, 200);

  assert.equal(await find('Erlenbach'), undefined);
  assert.match(
    server.output(),
    /Importing it again[^]*would add:\n {2}- search by postcode.*other languages/,
  );
});

test('naming its extract again brings it up to date, and keeps its country', async () => {
  const dataDir = olderFolder({ country: 'GB' });
  const roads = await roadsFrom(extractFile('two-villages', EXTRACT), { dataDir });
  assert.equal((await roads.search({ text: 'Erlenbach' }))[0].label, 'Aubrac');
  assert.deepEqual([roads.importGains, roads.info.drivingSide], [[], 'left']);
});

test('it is still served while the server that it came from is down', async (t) => {
  const server = createServer((_, response) => response.writeHead(503, { connection: 'close' }).end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const map = `http://127.0.0.1:${server.address().port}/two-villages.osm.pbf`;
  const dataDir = olderFolder({
    url: { digest: createHash('sha256').update(map).digest('hex'), unlessSame: {} },
  });
  for (const start of ['first', 'second']) assert.equal((await ensureMap({ dataDir, map })).format, 2, start);
});
