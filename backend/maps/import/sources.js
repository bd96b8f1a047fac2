// A source is one extract of a map: `{digest, url?: {digest, unlessSame}}` as it is remembered, with `file` while
// it is at hand. A download address may carry a key, so it is shown without its query and stored only as a digest.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { SetupError } from '../../errors.js';
import { download } from './download.js';

const FILE_PROBLEMS = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder, not an .osm.pbf file.',
  EACCES: 'this user may not read it.',
};

const isUrl = (map) => /^https?:\/\//i.test(map);
const digestOfText = (text) => createHash('sha256').update(text).digest('hex');

export const shown = (map) => (isUrl(map) ? map.replace(/[?#].*/, '').replace(/\/\/[^/]*@/, '//') : map);

export const nameOf = (map) => path.basename(shown(map)).replace(/(\.osm)?\.pbf$/i, '');

/** The same for the same extracts in any order, and a lone extract's own. */
export function digestOfAll(sources) {
  const digests = [...new Set(sources.map(({ digest }) => digest))].sort();
  return digests.length === 1 ? digests[0] : digestOfText(digests.join());
}

async function digestOfFile(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash).catch((error) => {
    throw new SetupError(FILE_PROBLEMS[error.code] ?? error.message);
  });
  return hash.digest('hex');
}

/**
 * The source for a path or URL, which is downloaded as `saveAs`. One of the `remembered` sources comes back, with
 * no file, if its server reports no change, and marked `isUnchecked` if that server fails.
 */
export async function fetchSource(map, { saveAs, remembered, onProgress, log }) {
  if (!isUrl(map)) return { file: path.resolve(map), digest: await digestOfFile(map) };
  const digest = digestOfText(map);
  const earlier = remembered?.find(({ url }) => url?.digest === digest);
  try {
    const unlessSame = await download(map, saveAs, { unlessSame: earlier?.url.unlessSame, onProgress });
    if (!unlessSame) return earlier;
    return { file: saveAs, digest: await digestOfFile(saveAs), url: { digest, unlessSame } };
  } catch (error) {
    if (!earlier) throw error;
    log?.warn(`Could not check ${shown(map)} for a newer map: ${error.message} Using the imported copy.`);
    return { ...earlier, isUnchecked: true };
  }
}
