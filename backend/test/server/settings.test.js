import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { optionsFromEnvironment, readConfig, VARIABLES } from '../../config.js';
import { platformProblem } from '../../platform.js';

const configOf = (env) => readConfig(optionsFromEnvironment(env));

test('the defaults are safe, and a blank variable is an unset one', () => {
  const config = configOf({ PORT: '', DATABASE_URL: '  ' });
  assert.deepEqual(config, configOf({}));
  assert.deepEqual(
    [config.host, config.port, config.rateLimits, config.trustProxy],
    ['127.0.0.1', 8000, true, []],
  );
});

test('values are read in any case, with spaces and any separator', () => {
  const config = configOf({
    PORT: ' 9000 ',
    COUNTRY: 'ad',
    RATE_LIMITS: 'Off',
    LOG_LEVEL: 'INFO',
    TRUST_PROXY: '10.0.0.0/8; ::1, loopback',
  });
  assert.deepEqual(
    [config.port, config.country, config.rateLimits, config.logLevel, config.trustProxy],
    [9000, 'AD', false, 'info', ['10.0.0.0/8', '::1', 'loopback']],
  );
});

test('every wrong setting is named at once, without its value', () => {
  assert.throws(
    () => configOf({ PORT: 'eighty', DATABASE_URL: 'mysql://convoy:hunter2@db/convoy', TRUST_PROXY: 'true' }),
    ({ name, message }) => {
      assert.equal(name, 'SetupError');
      assert.match(message, /^PORT must be .*\nDATABASE_URL must look like .*\nTRUST_PROXY must list/);
      return !message.includes('hunter2');
    },
  );
  assert.throws(() => configOf({ REDIS_URL: 'redis://127.0.0.1' }), /set DATABASE_URL too/);
});

test('.env.example and the manual list every variable', () => {
  for (const file of ['.env.example', 'docs/server.md']) {
    const text = readFileSync(new URL(`../../../${file}`, import.meta.url), 'utf8');
    assert.deepEqual(
      VARIABLES.filter((name) => !new RegExp(`\\b${name}\\b`).test(text)),
      [],
      file,
    );
  }
});

test('an unsupported platform is told what is supported', () => {
  const linux = { node: '20.19.0', platform: 'linux', arch: 'x64', hasGlibc: true };
  assert.equal(platformProblem(linux), null);
  assert.equal(platformProblem({ node: '24.1.0', platform: 'darwin', arch: 'arm64', hasGlibc: false }), null);
  assert.match(
    platformProblem({ ...linux, node: '18.20.0' }),
    /needs Node 20\.19 or newer, and this is 18\.20\.0/,
  );
  assert.match(platformProblem({ ...linux, platform: 'win32' }), /no build for win32 x64\..*WSL/);
  assert.match(platformProblem({ ...linux, hasGlibc: false }), /without glibc/);
});
