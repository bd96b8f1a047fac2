import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENV, ROOT, run, TO_STDERR } from './run.js';

const frontend = path.join(ROOT, 'frontend');
const outDir = path.resolve(process.argv[2] ?? path.join(frontend, 'dist'));

/** Tells the service worker which files make up this build. A new `id` makes browsers fetch them again. */
function listFilesForServiceWorker() {
  const worker = path.join(outDir, 'service-worker.js');
  const files = readdirSync(outDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => file !== worker)
    .sort();
  const hash = files.reduce((sum, file) => sum.update(readFileSync(file)), createHash('sha256'));
  const build = {
    id: hash.digest('hex').slice(0, 16),
    files: files.map((file) => file.slice(outDir.length)),
  };
  writeFileSync(worker, `const BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, 'utf8')}`);
}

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
if (!built) process.exit(1);
copyFileSync(path.join(frontend, 'assets/icon.png'), path.join(outDir, 'icon.png'));
listFilesForServiceWorker();
