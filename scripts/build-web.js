import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENV, ROOT, run, TO_STDERR } from './run.js';

const frontend = path.join(ROOT, 'frontend');
const outDir = path.resolve(process.argv[2] ?? path.join(frontend, 'dist'));

// MapLibre starts its worker from a URL, so Metro cannot bundle it.
const vendor = path.join(frontend, 'public/vendor');
const worker = 'maplibre-gl-worker.mjs';
mkdirSync(vendor, { recursive: true });
copyFileSync(path.join(ROOT, 'node_modules/maplibre-gl/dist', worker), path.join(vendor, worker));

const built = await run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outDir], {
  cwd: frontend,
  env: EXPO_ENV,
  stdio: TO_STDERR,
});
process.exitCode = built ? 0 : 1;
