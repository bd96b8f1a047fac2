import { createRequire } from 'node:module';
import path from 'node:path';
import { SetupError } from '../../errors.js';

const PACKAGE = '@valhallajs/valhallajs';

// The binding finds each thread's engine by the memory address of its Actor. If one were collected, the next
// Actor could get the same address and answer from the old map.
const actors = [];

export function explainLoadFailure({ message }) {
  if (message.includes('libbsd')) {
    return new SetupError(
      'Convoy’s router needs the system library libbsd. Install it with "apt install libbsd0" or "dnf install libbsd".',
    );
  }
  return new SetupError(`Convoy’s router could not be loaded: ${message}`);
}

export const loadValhalla = () =>
  import(PACKAGE).catch((error) => {
    throw explainLoadFailure(error);
  });

export async function createActor(config) {
  const { Actor } = await loadValhalla();
  actors.push(new Actor(config));
  return actors.at(-1);
}

export function valhallaProgram(name) {
  const packageDir = path.dirname(createRequire(import.meta.url).resolve(PACKAGE));
  return path.join(packageDir, process.platform, process.arch, name);
}
