import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { importedMapDir, openTestRoads } from '../../../test-support/maps.js';
import { needsShared } from '../../../test-support/needs.js';
import { ALDERFORD, HIGHMERE, at } from '../support/map-fixtures.js';
import { startTestServer } from '../support/server.js';

function addressOf({ lat, lon }, z) {
  const x = Math.floor(((lon + 180) / 360) * 2 ** z);
  const y = Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z);
  return { z, x, y };
}

const urlOf = ({ z, x, y }) => `/tiles/${z}/${x}/${y}`;

async function featuresAt({ call }, point, zoom) {
  const { z, x, y } = addressOf(point, zoom);
  const { layers } = new VectorTile(new PbfReader((await call('GET', urlOf({ z, x, y }))).body));
  return Object.entries(layers).flatMap(([name, layer]) =>
    Array.from({ length: layer.length }, (_, index) => {
      const { properties, geometry } = layer.feature(index).toGeoJSON(x, y, z);
      return { layer: name, ...properties, geometry };
    }),
  );
}

test('tiles draw roads, water, land and places, with more detail at each zoom', async (t) => {
  const server = await startTestServer(t, { roads: await openTestRoads() });
  const overview = await featuresAt(server, HIGHMERE, 8);
  const street = await featuresAt(server, HIGHMERE, 12);
  assert.deepEqual(new Set(street.map(({ layer }) => layer)), new Set(['roads', 'water', 'land', 'places']));
  assert.ok(street.some((feature) => feature.class === 'minor' && feature.name === 'Pine Street'));
  assert.ok(!overview.some((feature) => feature.class === 'minor'));
  assert.equal(overview.find(({ tunnel }) => tunnel).name, 'Grey Crag Tunnel');
  const [lon, lat] = street.find(({ name }) => name === 'Highmere').geometry.coordinates;
  assert.ok(Math.hypot(lat - HIGHMERE.lat, lon - HIGHMERE.lon) < 1e-4);
});

test('an empty tile is 204, an impossible one 400, and the map describes itself', async (t) => {
  const { call } = await startTestServer(t, { roads: await openTestRoads() });
  for (const url of ['/tiles/14/0/0', '/tiles/3/7/7']) assert.equal((await call('GET', url)).status, 204);
  for (const url of ['/tiles/15/0/0', '/tiles/2/4/0', '/tiles/2/-1/0', '/tiles/a/b/c']) {
    assert.equal((await call('GET', url)).status, 400, url);
  }
  const { sample, bounds, center } = (await call('GET', '/map')).body;
  assert.ok(sample && bounds.south < center.lat && center.lat < bounds.north);
});

test('forests mapped as relations are drawn with their clearings', { skip: needsShared() }, async (t) => {
  const server = await startTestServer(t, { roads: await openTestRoads('andorra-2025') });
  const land = await featuresAt(server, { lat: 42.53, lon: 1.55 }, 11);
  assert.ok(land.some(({ class: kind, geometry }) => kind === 'wood' && geometry.coordinates.length > 1));
});

test('no search, route or tile address reaches the log or the map’s folder', async (t) => {
  const dataDir = await importedMapDir();
  async function filesOfMap() {
    const names = (await readdir(dataDir, { recursive: true })).filter((name) => !name.includes('traffic-'));
    const stats = await Promise.all(names.map((name) => stat(path.join(dataDir, name))));
    return stats.flatMap((file, index) => (file.isFile() ? [[names[index], file.mtimeMs]] : []));
  }
  const before = await filesOfMap();
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const { call, signUp } = await startTestServer(t, {
    roads: await openTestRoads(),
    logLevel: 'info',
    logStream,
  });
  const { token } = await signUp();
  const logAtStart = log;
  assert.match(logAtStart, /listening/);

  await call('POST', '/places/search', { token, body: { text: 'Lake Hotel', near: ALDERFORD } });
  await call('POST', '/places/reverse', { token, body: HIGHMERE });
  await call('POST', '/routes', { token, body: { points: [ALDERFORD, HIGHMERE] } });
  await call('POST', '/routes', { token, body: { points: [ALDERFORD, at(0, 90_000)] } });
  await call('GET', urlOf(addressOf(HIGHMERE, 14)));
  await call('GET', '/tiles/15/1/1');
  assert.equal(log, logAtStart);
  assert.deepEqual(await filesOfMap(), before);
});
