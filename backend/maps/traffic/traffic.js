import { unwatchFile, watchFile } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { SetupError } from '../../errors.js';
import { openEngine } from '../routing/engine.js';
import { locateStretches } from './locate-stretches.js';
import { readStretches } from './read-stretches.js';
import { createSpeedTable } from './speed-table.js';

const MAX_FILE_BYTES = 2 ** 20;
// Polled, because editors replace a file rather than write to it, and mounted folders send no events.
const POLL_MS = 500;

async function readBytes(file) {
  if ((await stat(file)).size > MAX_FILE_BYTES) throw new SetupError('it is larger than 1 MiB.');
  return readFile(file);
}

/** Keeps the operator's file of slow and closed stretches in force, for the `engine` that it gives. */
export async function openTraffic({ file, mapDir, log }) {
  const table = createSpeedTable(mapDir);
  const engine = await openEngine({ mapDir, trafficExtract: table.file });
  let speeds = new Map();
  let hasLoaded = false;
  let loading = Promise.resolve();

  async function load() {
    try {
      const stretches = readStretches(await readBytes(file));
      const next = await locateStretches(engine, stretches);
      for (const edgeId of new Set([...speeds.keys(), ...next.keys()])) table.set(edgeId, next.get(edgeId));
      speeds = next;
      hasLoaded = true;
      log?.info(`Traffic file ${file} is in force (stretches: ${stretches.length}).`);
    } catch (error) {
      const problem = error.code === 'ENOENT' ? 'there is no such file.' : error.message;
      const fallback = hasLoaded
        ? 'The last good file stays in force.'
        : 'Typical speeds apply until it is fixed.';
      log?.warn(`Traffic file ${file}: ${problem} ${fallback}`);
    }
  }

  const reload = () => (loading = loading.then(load));
  // The watcher also reports, once, a file that is missing from the start.
  const onChange = (now, before) => (now.ino || before.ino) && reload();
  watchFile(file, { interval: POLL_MS, persistent: false }, onChange);
  await reload();

  return {
    engine,
    speeds: () => speeds,
    async close() {
      unwatchFile(file, onChange);
      await loading;
      table.close();
    },
  };
}
