import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { convoy } from './convoy';

const folder = () => new Directory(Paths.cache, 'downloads');

// Android's share sheet closes before the other app has read the file, so it cannot be deleted then.
function eraseDownloads() {
  if (folder().exists) folder().delete();
}
convoy.account.on('closing', eraseDownloads);

/** Fetches `path` of the API straight into a file, and offers that in the share sheet. */
export async function saveDownload({ path, fileName, mimeType }) {
  const url = `${convoy.settings.store.getState().serverUrl}/api/v1${path}`;
  const headers = { Authorization: `Bearer ${await convoy.api.readToken()}` };
  eraseDownloads();
  folder().create();
  const file = await File.downloadFileAsync(url, new File(folder(), fileName), { headers }).catch((cause) => {
    throw new Error('The download failed. Check your signal and free space, and try again later.', { cause });
  });
  await shareAsync(file.uri, { mimeType });
}
