import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEMO = path.resolve(import.meta.dirname, '../../bin/demo.js');

/** Runs the demo until test `t` ends, with `scratch` as its temporary folder, and gives the link it prints. */
export async function runDemoCommand(t, args = []) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'convoy-demo-test-'));
  const child = spawn(process.execPath, [DEMO, '--port', '0', ...args], {
    env: { ...process.env, TMPDIR: scratch },
  });
  const exited = once(child, 'exit');
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  t.after(async () => {
    child.kill();
    await exited;
    rmSync(scratch, { recursive: true });
  });

  for await (const text of child.stdout.iterator({ destroyOnReturn: false })) {
    const [link] = /http:\S+\/demo/.exec(text) ?? [];
    if (link) return { link, child, scratch };
  }
  throw new Error(`The demo printed no link: ${errors}`);
}
