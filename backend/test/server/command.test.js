import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cpSync, existsSync, statSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { until } from '../../../simulator/test/support/until.js';
import { importedMapDir } from '../../../test-support/maps.js';
import { CLI, runConvoy, scratchDir, spawnServer } from '../support/process.js';

async function folderWithMap() {
  const cwd = scratchDir();
  cpSync(await importedMapDir(), path.join(cwd, 'data'), { recursive: true, verbatimSymlinks: true });
  return cwd;
}

test('with no settings it serves the sample map, says what to do next, and stops cleanly', async (t) => {
  const cwd = await folderWithMap();
  writeFileSync(path.join(cwd, '.env'), 'PORT=1\nRATE_LIMITS=off\n');
  const server = await spawnServer(t, [process.execPath, CLI, '--port', '0'], { cwd });
  await until(() => server.output().includes('npm run demo'));
  assert.match(server.output(), /rate limits are off.*sample region.*--map FILE_OR_URL/s);

  const email = 'camper@example.test';
  assert.deepEqual((await server.call('POST', '/auth/code', { body: { email } })).body, {
    delivery: 'terminal',
  });
  const [, code] = await until(() => /One-time code.*: (\d{6})/.exec(server.output()));
  assert.equal((await server.call('POST', '/auth/code/verify', { body: { email, code } })).status, 200);
  assert.ok(!server.output().includes('camper'));

  assert.equal(await server.stop('SIGTERM'), 0);
  const database = path.join(cwd, 'data/convoy.sqlite');
  assert.equal(statSync(database).mode & 0o077, 0, 'only its owner can read the database');
  assert.ok(!existsSync(`${database}-wal`));
});

test('a mistake gets a sentence that names it, and no stack', async (t) => {
  const taken = net.createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  t.after(() => taken.close());
  const cwd = await folderWithMap();

  for (const [args, message] of [
    [['--prot', '1'], /^Unknown option '--prot'\. See --help\.\n$/],
    [['--port', 'eighty'], /^PORT must be a whole number/],
    [['bakup'], /^There is no command "bakup"/],
    [['--port', `${taken.address().port}`], /^Port \d+ is in use/],
  ]) {
    const { exitCode, stderr } = await runConvoy(args, { cwd });
    assert.equal(exitCode, 1);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /\n\s+at /);
  }
});
