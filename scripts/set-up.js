// Installs the dependencies and, with --web, builds the web app, when either is missing or out of date.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT, run, TO_STDERR } from './run.js';

const WEB_SOURCES = ['core/src', 'client/src', 'frontend/src', 'frontend/public'];
const WEB_FILES = ['package-lock.json', 'frontend/App.js', 'frontend/app.config.js'];

const changedAt = (file) => statSync(path.join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

const filesIn = (dir) =>
  readdirSync(path.join(ROOT, dir), { recursive: true }).map((file) => path.join(dir, file));

async function step(message, command, args) {
  console.error(message);
  if (!(await run(command, args, { stdio: TO_STDERR }))) process.exit(1);
}

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  await step('Installing dependencies. The first time takes a few minutes…', 'npm', [
    'install',
    '--no-save',
    '--include=dev',
    '--loglevel=error',
  ]);
}

if (process.argv.includes('--web')) {
  const builtAt = changedAt('frontend/dist/index.html');
  if ([...WEB_FILES, ...WEB_SOURCES.flatMap(filesIn)].some((file) => changedAt(file) > builtAt)) {
    await step('Building the web app…', process.execPath, ['scripts/build-web.js']);
  }
}
