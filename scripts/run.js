import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program to its end and resolves to whether it succeeded. */
export async function run(command, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const [code] = await once(spawn(command, args, { cwd, stdio, env: { ...process.env, ...env } }), 'exit');
  return code === 0;
}

// Progress goes to stderr, so that a command's own output can be piped.
export const TO_STDERR = ['ignore', 2, 2];
