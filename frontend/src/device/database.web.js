import { createSerialQueue } from '@convoy/client/serial-queue';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// Long enough for the page that a reload replaces to let go.
const OTHER_TAB_WAIT_MS = 3000;

// expo-sqlite's worker starts on its first call, and breaks if a second one arrives meanwhile.
const enqueue = createSerialQueue();
let claimed = false;

const failure = (code, message) => Object.assign(new Error(message), { code });

/** The files can be open in one tab only, and a worker that failed to open them never recovers. */
async function claimFiles() {
  if (claimed) return;
  if (!window.isSecureContext) {
    throw failure('insecure_page', 'In a browser, Convoy needs an https:// address, or localhost.');
  }
  await new Promise((resolve, reject) => {
    const holdUntilTabCloses = () => new Promise(() => resolve());
    navigator.locks
      .request('convoy-database', { signal: AbortSignal.timeout(OTHER_TAB_WAIT_MS) }, holdUntilTabCloses)
      .catch(() =>
        reject(failure('other_tab', 'Convoy is open in another tab. Close it, then reload this one.')),
      );
  });
  claimed = true;
}

const withFiles = (use) => enqueue(() => claimFiles().then(use));

export const database = {
  open: (name) => withFiles(() => openDatabaseAsync(name)),
  remove: (name) => withFiles(() => deleteDatabaseAsync(name)),
};
