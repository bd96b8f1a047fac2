#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { replay } from '../src/replay/replay.js';
import { checkScenario } from '../src/replay/scenario.js';

const USAGE = `Usage: npm run -s replay -- FILE
Prints the first car's running order, a line of JSON a second. docs/simulator.md describes the file.`;

function readScenario(file) {
  try {
    // npm runs scripts from the project's root, and names the caller's folder in INIT_CWD.
    const scenario = JSON.parse(readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file), 'utf8'));
    checkScenario(scenario);
    return scenario;
  } catch (error) {
    console.error(`Cannot replay ${file}: ${error.message}`);
    process.exit(1);
  }
}

const [file, ...extra] = process.argv.slice(2);
if (file === '--help') {
  console.log(USAGE);
} else if (!file || extra.length) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  for (const { t, rows } of replay(readScenario(file))) {
    const cars = rows.map(({ userId, gapM, status, stale }) => ({
      name: userId,
      gapM,
      offRoute: status === 'offRoute' || status === 'offTrail',
      stale,
    }));
    console.log(JSON.stringify({ t, cars }));
  }
}
