import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { skipUnless } from '../../../test-support/needs.js';
import { addDriver, bodyOf } from '../support/drivers.js';
import { scratchDir, spawnServer } from '../support/process.js';

const ROOT = path.resolve(import.meta.dirname, '../../..');
const SQLITE_BINARY = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

const skip = skipUnless(
  existsSync(path.join(ROOT, 'frontend/dist/index.html')),
  'needs the web app to be built',
);

const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', [...args, '--ignore-scripts'], { cwd, maxBuffer: 1e8 })).stdout;

/** Installs from the registry, as a user would, but reuses this machine's build of SQLite, which takes minutes. */
async function install(tarball, dir) {
  const { version } = JSON.parse(readFileSync(path.join(ROOT, 'node_modules/better-sqlite3/package.json')));
  writeFileSync(path.join(dir, 'package.json'), '{"private": true}');
  await npm(
    dir,
    'install',
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
    tarball,
    `better-sqlite3@${version}`,
  );
  cpSync(path.join(ROOT, SQLITE_BINARY), path.join(dir, SQLITE_BINARY));
}

test(
  'installed elsewhere from npm pack, the convoy command serves the app and plans a route',
  { skip },
  async (t) => {
    const dir = scratchDir();
    const [{ filename, files }] = Object.values(
      JSON.parse(await npm(ROOT, 'pack', '--json', '--pack-destination', dir)),
    );
    const unwanted = files
      .map((file) => file.path)
      .filter((file) => /^(backend\/test|client|frontend\/src|data|\.env)/.test(file));
    assert.deepEqual(unwanted, []);
    await install(path.join(dir, filename), dir);

    const server = await spawnServer(t, [path.join(dir, 'node_modules/.bin/convoy'), '--port', '0'], {
      cwd: dir,
    });

    const page = await (await fetch(`${server.url}/join/K7M2QX`)).text();
    const [, script] = /<script src="([^"]+)"/.exec(page);
    for (const address of [script, '/vendor/maplibre-gl-worker.mjs', '/docs/json', '/health']) {
      assert.equal((await fetch(server.url + address, { method: 'HEAD' })).status, 200, address);
    }
    assert.match(await (await fetch(`${server.url}/privacy`)).text(), /<h1>Privacy/);
    const driver = await addDriver(server, 'Red van');
    const find = async (text) => bodyOf(await driver.call('POST', '/places/search', { text })).places[0];
    const points = [await find('Alderford'), await find('Highmere')].map(({ lat, lon }) => ({ lat, lon }));
    assert.ok(bodyOf(await driver.call('POST', '/routes', { points })).distanceM > 10_000);
    assert.equal(await server.stop('SIGINT'), 0);
  },
);
