import { mkdir, mkdtemp, readFile, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

/**
 * The maps in a data folder. Each import gets a folder of its own, and one rename of `current.json` puts it in
 * force, so an import that fails or is interrupted leaves the previous map whole.
 */
export function mapStore(dataDir) {
  const root = path.resolve(dataDir, 'maps');
  const currentFile = path.join(root, 'current.json');
  const remove = (dir) => rm(dir, { recursive: true, force: true });

  async function current() {
    try {
      const record = JSON.parse(await readFile(currentFile, 'utf8'));
      return { ...record, mapDir: path.join(root, record.folder) };
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  }

  async function removeAbandoned() {
    const inForce = await current();
    for (const name of await readdir(root)) {
      if (!name.startsWith('map-') || name === inForce?.folder) continue;
      const dir = path.join(root, name);
      if (Date.now() - (await stat(dir)).mtimeMs > ABANDONED_AFTER_MS) await remove(dir);
    }
  }

  async function save({ mapDir, ...record }, draftDir) {
    const draft = path.join(draftDir, 'current.json');
    await writeFile(draft, JSON.stringify({ ...record, folder: path.basename(mapDir) }, null, 2));
    await rename(draft, currentFile);
    return current();
  }

  /** Runs `build(newDir)`, which gives the record to put in force: its own, or an earlier one brought up to date. */
  async function replace(build) {
    const previous = await current();
    await mkdir(root, { recursive: true });
    await removeAbandoned();
    const newDir = await mkdtemp(path.join(root, 'map-'));
    let saved = previous;
    try {
      const built = await build(newDir);
      // Nodes that share the folder and start together all use the import that finished first.
      const latest = await current();
      const wasBeaten = latest?.folder !== previous?.folder && latest.digest === built.digest;
      saved = wasBeaten ? latest : await save(built, newDir);
      return saved;
    } finally {
      const unused = [newDir, previous?.mapDir].filter((dir) => dir && dir !== saved?.mapDir);
      await Promise.all(unused.map(remove));
    }
  }

  return { current, replace };
}
