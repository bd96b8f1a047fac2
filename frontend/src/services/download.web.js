import { failureOfAnswer, offline } from '@convoy/client/api/failure';

import { convoy } from './convoy';

// The browser reads the link's address some time after the click.
const LINK_LIFETIME_MS = 60_000;

const orOffline = (step) => step.catch(() => Promise.reject(offline()));

/** Fetches `path` of the API, and has the browser save it as a file. */
export async function saveDownload({ path, fileName, mimeType }) {
  const url = `${convoy.settings.store.getState().serverUrl}/api/v1${path}`;
  const headers = { Authorization: `Bearer ${await convoy.api.readToken()}` };
  const answer = await orOffline(fetch(url, { headers }));
  if (!answer.ok) {
    const data = await answer.json().catch(() => null);
    throw failureOfAnswer({ status: answer.status, data, headers: Object.fromEntries(answer.headers) });
  }
  const href = URL.createObjectURL(new Blob([await orOffline(answer.blob())], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME_MS);
}
