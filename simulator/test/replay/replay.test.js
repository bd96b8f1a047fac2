import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { needsShared, sharedPath } from '../../../test-support/needs.js';
import { seededRandom } from '../../../test-support/random.js';
import { replay } from '../../src/replay/replay.js';
import { convoyOn } from './convoys.js';
import { SHAPES } from './routes.js';
import { writeScenarioSet } from './scenario-set.js';

const ROOT = path.resolve(import.meta.dirname, '../../..');
const dir = mkdtempSync(path.join(os.tmpdir(), 'convoy-replay-'));
after(() => rmSync(dir, { recursive: true }));

const node = (...args) => spawnSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' });

function assertScores(t, ...args) {
  const { status, stdout, stderr } = node(sharedPath('order', 'score'), '--why', ...args);
  assert.equal(status, 0, stdout + stderr);
  t.diagnostic(stdout.trim().split('\n').at(-1));
}

const shortScenario = () => ({
  ...convoyOn(SHAPES.laps, seededRandom(1), { cars: 3 }).scenario,
  durationS: 40,
});

let generated;
const generatedFiles = () => (generated ??= writeScenarioSet(dir, Number(process.env.SCENARIO_SEED ?? 1)));

for (const [way, flags] of [
  ['on a line', []],
  ['with no line', ['--no-route']],
]) {
  test(
    `${way}, the running order meets its targets on the reference scenarios`,
    { skip: needsShared() },
    (t) => assertScores(t, ...flags),
  );

  test(
    `${way}, it meets them on generated convoys, on other maps and drawn shapes`,
    { skip: needsShared() },
    async (t) => {
      // The truth of a detour is measured from the line.
      const files = (await generatedFiles()).filter((file) => !flags.length || !file.includes('detour'));
      assertScores(t, ...flags, '--run', 'node simulator/bin/replay.js', ...files);
    },
  );
}

test('the replay never looks ahead', () => {
  const scenario = shortScenario();
  const cars = scenario.cars.map((car) => ({ ...car, fixes: car.fixes.filter(([ms]) => ms <= 40_000) }));
  assert.deepEqual([...replay({ ...scenario, cars })], [...replay(scenario)]);
});

test('the command prints every car for each whole second', () => {
  const file = path.join(dir, 'short.json');
  writeFileSync(file, JSON.stringify(shortScenario()));
  const frames = node('simulator/bin/replay.js', file)
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(
    frames.map(({ t, cars }) => [t, cars.length]),
    Array.from({ length: 41 }, (_, t) => [t, 3]),
  );
  assert.deepEqual(Object.keys(frames[40].cars[0]), ['name', 'gapM', 'offRoute', 'stale']);
});

test('the command names what is wrong with a file', () => {
  const file = path.join(dir, 'broken.json');
  const cases = [
    ['{', /JSON/],
    [JSON.stringify({ ...shortScenario(), route: [] }), /route must be/],
    [JSON.stringify({ ...shortScenario(), cars: [{ name: 'A' }] }), /Car 1 needs fixes/],
  ];
  for (const [text, message] of cases) {
    writeFileSync(file, text);
    const { status, stderr } = node('simulator/bin/replay.js', file);
    assert.equal(status, 1);
    assert.match(stderr, message);
  }
});
