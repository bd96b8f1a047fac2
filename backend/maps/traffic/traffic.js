import { createHash } from 'node:crypto';
import { unwatchFile, watchFile } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { writeWhole } from '../../db/files.js';
import { SetupError } from '../../errors.js';
import { openEngine } from '../routing/engine.js';
import { locateStretches } from './locate-stretches.js';
import { readStretches } from './read-stretches.js';
import { createSpeedTable } from './speed-table.js';

const MAX_FILE_BYTES = 2 ** 20;
// Polled, because editors replace a file rather than write to it, and mounted folders send no events.
const POLL_MS = 500;
const OPERATOR = Symbol('operator');

const digest = (text) => createHash('sha256').update(text).digest('hex').slice(0, 16);

async function readBytes(file) {
  if ((await stat(file)).size > MAX_FILE_BYTES) throw new SetupError('it is larger than 1 MiB.');
  return readFile(file);
}

/** Keeps the operator's file of slow and closed stretches in force, for the `engine` that it gives. */
export async function openTraffic({ file, mapDir, log, onClosuresChange }) {
  const table = createSpeedTable(mapDir);
  const engine = await openEngine({ mapDir, trafficExtract: table.file });
  let speeds = new Map();
  let closures = [];
  let hasLoaded = false;
  let loading = Promise.resolve();

  // With the map, since a stretch means nothing on another. Nodes that share the map may each have a file.
  const lastGoodFile = path.join(mapDir, `traffic-${digest(path.resolve(file))}.csv`);

  async function putInForce(bytes) {
    const stretches = readStretches(bytes);
    const next = await locateStretches(engine.callsFor(OPERATOR), stretches);
    for (const id of new Set([...speeds.keys(), ...next.speeds.keys()])) table.set(id, next.speeds.get(id));
    const haveClosuresChanged = !isDeepStrictEqual(closures, next.closures);
    ({ speeds, closures } = next);
    hasLoaded = true;
    if (haveClosuresChanged) onClosuresChange();
    return stretches.length;
  }

  async function load() {
    try {
      const bytes = await readBytes(file);
      const count = await putInForce(bytes);
      await writeWhole(lastGoodFile, (partial) => writeFile(partial, bytes)).catch((error) =>
        log?.warn(`Traffic file ${file}: no copy could be kept for a restart (${error.code}).`),
      );
      log?.info(`Traffic file ${file} is in force (stretches: ${count}).`);
    } catch (error) {
      const isMissing = error.code === 'ENOENT';
      // To remove the file and restart is to ask for no traffic. A copy that is missing leaves none either.
      if (!hasLoaded)
        await (isMissing ? rm(lastGoodFile) : readFile(lastGoodFile).then(putInForce)).catch(() => {});
      const problem = isMissing ? 'there is no such file.' : error.message;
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
    closures: () => closures,
    async close() {
      unwatchFile(file, onChange);
      await loading;
      table.close();
    },
  };
}
