import { open, rename, rm, writeFile } from 'node:fs/promises';

export async function withFile(file, use) {
  const handle = await open(file);
  return use(handle).finally(() => handle.close());
}

/** `file` appears only once it is whole and on disk, and only its owner can read it. */
export async function writeWhole(file, write) {
  const partial = `${file}.partial`;
  try {
    await rm(partial, { force: true });
    await writeFile(partial, '', { mode: 0o600 });
    await write(partial);
    await withFile(partial, (handle) => handle.sync());
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
