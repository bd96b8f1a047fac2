import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { VARIABLES } from '../../config.js';
import { callerOf, signUpWith } from './server.js';

export const CLI = path.resolve(import.meta.dirname, '../../cli.js');

/** Removed when the process ends, after every server that uses it has closed. */
export function scratchDir() {
  const dir = mkdtempSync(path.join(os.tmpdir(), 'convoy-test-'));
  process.setMaxListeners(0).once('exit', () => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** The developer's own DATABASE_URL, or ./.env, must never reach a test's server. */
const isolated = ({ env, cwd = scratchDir() } = {}) => ({
  cwd,
  env: { ...process.env, ...Object.fromEntries(VARIABLES.map((name) => [name, undefined])), ...env },
});

/** Runs `convoy ARGS` to its end. */
export const runConvoy = (args, options) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], isolated(options), (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Starts a server as a process of its own, and waits until it prints its address. */
export async function spawnServer(t, [program, ...args], options) {
  const child = spawn(program, args, { ...isolated(options), stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'close');
  const stop = async (signal) => (child.kill(signal), (await exited)[0]);
  t.after(() => stop('SIGKILL'));

  let output = '';
  const url = await new Promise((resolve, reject) => {
    function read(chunk) {
      const running = /running at (\S+)\n/.exec((output += chunk));
      if (running) resolve(running[1]);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  const call = callerOf(url);
  return { url, call, signUp: (name) => signUpWith(call, name), output: () => output, stop };
}
