// Runs every suite, or those named: npm test -- rules browser
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { needsPostgres, startPostgres } from '../test-support/services.js';
import { EXPO_ENV, ROOT, run } from './run.js';

// These start the command with its default settings.
const SQLITE_ONLY = ['command.test.js', 'package.test.js'];

const testsIn = (dir) =>
  readdirSync(path.join(ROOT, dir), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(dir, file));

const nodeTest = (files, { env, atOnce = availableParallelism() } = {}) =>
  run(process.execPath, ['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`, ...files], {
    env,
  });

async function serverOnPostgres() {
  const missing = needsPostgres();
  if (missing) {
    console.log(`Skipped: ${missing}`);
    return true;
  }
  const postgres = await startPostgres();
  const env = { TEST_DATABASE: 'postgres', TEST_POSTGRES_URL: postgres.url };
  const files = testsIn('backend/test').filter((file) => !SQLITE_ONLY.includes(path.basename(file)));
  return nodeTest(files, { env }).finally(() => postgres.stop());
}

const SUITES = {
  rules: () => nodeTest(['core/test', 'client/test'].flatMap(testsIn)),
  server: () => nodeTest(testsIn('backend/test')),
  postgres: serverOnPostgres,
  cars: () => nodeTest(testsIn('simulator/test')),
  native: () => run('npx', ['jest'], { cwd: path.join(ROOT, 'frontend'), env: EXPO_ENV }),
  // Each file drives several browsers that draw their maps in software.
  browser: () => nodeTest(testsIn('e2e'), { atOnce: Math.ceil(availableParallelism() / 2) }),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = chosen.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

const failed = [];
for (const name of chosen) {
  console.log(`\n=== ${name} ===`);
  if (!(await SUITES[name]())) failed.push(name);
}
console.log(failed.length ? `\nFailed suites: ${failed.join(', ')}` : '\nEvery suite passed.');
process.exitCode = failed.length ? 1 : 0;
