import { existsSync } from 'node:fs';
import path from 'node:path';

const SHARED_DIR = path.resolve(import.meta.dirname, '../../shared');

/** A value for node:test's `skip` option. In CI nothing may be missing, so there it throws. */
export function skipUnless(present, reason) {
  if (present) return false;
  if (process.env.CI) throw new Error(`CI must run every test: ${reason}`);
  return reason;
}

export const sharedPath = (...parts) => path.join(SHARED_DIR, ...parts);

export const needsShared = () => skipUnless(existsSync(SHARED_DIR), 'needs the reference data in ../shared');

export const findProgram = (name, extraDirs = []) =>
  [...process.env.PATH.split(path.delimiter), ...extraDirs]
    .map((dir) => path.join(dir, name))
    .find(existsSync);

export const needsProgram = (name, extraDirs) =>
  skipUnless(findProgram(name, extraDirs), `needs ${name} on the PATH`);
