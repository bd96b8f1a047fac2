// Runs every suite, or those named: npm test -- rules browser
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

import { needsPostgres, startPostgres } from '../test-support/services.js';
import { EXPO_ENV, ROOT, run } from './run.js';

// These start the command with its default settings.
const SQLITE_ONLY = ['command.test.js', 'package.test.js'];
// This runs alone, since sound breaks up while other browsers take the processor.
const REAL_TIME_AUDIO = 'e2e/voice.test.js';

const testsIn = (dir) =>
  readdirSync(path.join(ROOT, dir), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(dir, file));

/** Resolves to `{passed, skipped}`. Node's own count of skips leaves out whole suites, so a reporter lists them. */
async function nodeTest(files, { env, atOnce = availableParallelism() } = {}) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'convoy-skips-'));
  const skipsFile = path.join(scratch, 'skips');
  const reporters = [
    ['spec', 'stdout'],
    [path.join(ROOT, 'scripts/skip-reporter.js'), skipsFile],
  ].flatMap(([name, to]) => [`--test-reporter=${name}`, `--test-reporter-destination=${to}`]);
  const passed = await run(
    process.execPath,
    ['--test', ...reporters, `--test-concurrency=${atOnce}`, ...files],
    { env },
  );
  const skipped = readFileSync(skipsFile, 'utf8').split('\n').filter(Boolean);
  rmSync(scratch, { recursive: true });
  return { passed, skipped };
}

async function jest() {
  return {
    passed: await run('npx', ['jest'], { cwd: path.join(ROOT, 'frontend'), env: EXPO_ENV }),
    skipped: [],
  };
}

async function serverOnPostgres() {
  const missing = needsPostgres();
  if (missing) return { passed: true, skipped: [`${missing}, for the whole suite`] };
  const postgres = await startPostgres();
  const env = { TEST_DATABASE: 'postgres', TEST_POSTGRES_URL: postgres.url };
  const files = testsIn('backend/test').filter((file) => !SQLITE_ONLY.includes(path.basename(file)));
  return nodeTest(files, { env }).finally(() => postgres.stop());
}

async function inBrowser() {
  const files = testsIn('e2e').filter((file) => file !== REAL_TIME_AUDIO);
  const runs = [
    // Each file drives several browsers that draw their maps in software.
    await nodeTest(files, { atOnce: Math.ceil(availableParallelism() / 2) }),
    await nodeTest([REAL_TIME_AUDIO]),
  ];
  return { passed: runs.every(({ passed }) => passed), skipped: runs.flatMap(({ skipped }) => skipped) };
}

const SUITES = {
  rules: () => nodeTest(['core/test', 'client/test'].flatMap(testsIn)),
  server: () => nodeTest(testsIn('backend/test')),
  postgres: serverOnPostgres,
  cars: () => nodeTest(testsIn('simulator/test')),
  native: jest,
  browser: inBrowser,
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = chosen.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

const failed = [];
const skips = [];
for (const name of chosen) {
  console.log(`\n=== ${name} ===`);
  const { passed, skipped } = await SUITES[name]();
  if (!passed) failed.push(name);
  for (const reason of new Set(skipped))
    skips.push(`  ${name}: ${skipped.filter((other) => other === reason).length} × ${reason}`);
}
if (skips.length) console.log(`\nSkipped, counting a group of tests as one:\n${skips.join('\n')}`);
const verdict = skips.length ? 'Every test that ran passed.' : 'Every suite passed, and nothing was skipped.';
console.log(failed.length ? `\nFailed suites: ${failed.join(', ')}` : `\n${verdict}`);
process.exitCode = failed.length ? 1 : 0;
