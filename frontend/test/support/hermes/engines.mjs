// Runs a function of workloads.js on Hermes, the phone's engine, or on Node.
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { skipUnless } from '../../../../test-support/needs.js';

const require = createRequire(import.meta.url);
const FOLDERS = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const HERMES = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  `${FOLDERS[`${process.platform} ${process.arch}`]}/hermes`,
);

// 0.12 is the last Hermes published as a program. The one in the app has `at`, and nothing else is added.
const HERMES_PRELUDE = `var console = { log: print };
[Array, String, Object.getPrototypeOf(Uint8Array)].forEach(function (kind) {
  Object.defineProperty(kind.prototype, 'at', { value: function (i) { return this[i < 0 ? this.length + i : i]; } });
});`;

export const needsHermes = () => skipUnless(existsSync(HERMES), 'needs a machine that Hermes is built for');

async function bundle(calls) {
  const results = Object.entries(calls).map(
    ([key, [name, ...args]]) => `${key}: all.${name}(...${JSON.stringify(args)})`,
  );
  const contents = `import * as all from './workloads.js'; console.log(JSON.stringify({ ${results} }));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: import.meta.dirname },
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

async function runScript(program, flags, code) {
  const dir = await mkdtemp(path.join(tmpdir(), 'convoy-hermes-'));
  try {
    await writeFile(path.join(dir, 'script.js'), code);
    const { stdout } = await promisify(execFile)(program, [...flags, 'script.js'], {
      cwd: dir,
      maxBuffer: 1e8,
    });
    return JSON.parse(stdout);
  } finally {
    await rm(dir, { recursive: true });
  }
}

/** Takes `{key: [workload, ...arguments]}` and gives `{key: result}`. */
export const runOnNode = async (calls) => runScript(process.execPath, [], await bundle(calls));

export async function runOnHermes(calls) {
  const presets = [
    [require.resolve('@react-native/babel-preset'), { enableBabelRuntime: false, dev: false }],
  ];
  const { code } = await transformAsync(await bundle(calls), {
    presets,
    filename: 'script.js',
    configFile: false,
    compact: true,
  });
  return runScript(HERMES, ['-O', '-w'], HERMES_PRELUDE + code);
}
