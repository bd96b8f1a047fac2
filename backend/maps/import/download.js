import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { SetupError } from '../../errors.js';

/**
 * Saves `url` as `file` and gives the headers that ask for it again only if it has changed. Gives null when
 * `unlessSame`, from an earlier download, shows that it has not.
 */
export async function download(url, file, { unlessSame = {}, onProgress }) {
  try {
    const response = await fetch(url, { headers: unlessSame });
    if (response.status === 304) return null;
    if (!response.ok) throw new SetupError(`its server answered ${response.status} ${response.statusText}.`);
    const size = Number(response.headers.get('content-length'));
    let received = 0;
    async function* counted(chunks) {
      for await (const chunk of chunks) {
        received += chunk.length;
        onProgress({ stage: 'Downloading the map', fraction: size ? Math.min(received / size, 1) : null });
        yield chunk;
      }
    }
    await pipeline(response.body, counted, createWriteStream(file));
    const conditions = [
      ['if-none-match', response.headers.get('etag')],
      ['if-modified-since', response.headers.get('last-modified')],
    ];
    return Object.fromEntries(conditions.filter(([, value]) => value));
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(`the download failed (${error.cause?.code ?? error.code ?? error.name}).`);
  }
}
