import { createDriveList } from '../drives/drive-list.js';
import { createDrives } from '../drives/drives.js';
import { createGarage } from '../garage/garage.js';
import { createTanks } from '../garage/tanks.js';
import { createLocation } from '../location/location.js';
import { createRecorder } from '../recorder/recorder.js';
import { createSync } from '../sync/sync.js';
import { eraseBackedUp, hasUnsent } from '../sync/unsent.js';
import { createDatabase } from './database.js';

const whenRestored = ({ store }) =>
  new Promise((resolve) => {
    if (store.getState().status !== 'loading') resolve();
    store.subscribe(({ status }) => status !== 'loading' && resolve());
  });

/** Resolves to whether there is anything. If not, the caller removes the whole file. */
async function keepOnlyUnsent(database) {
  if (!(await database.read(hasUnsent))) return false;
  await database.write(eraseBackedUp);
  await database.compact();
  return true;
}

/** The parts that keep an account's drives and vehicles, over that account's own database. */
export function createRecords({ device, api, account, onError }) {
  const database = createDatabase(device);
  const location = createLocation({ device, onError });
  const tanks = createTanks({ database });
  const driveList = createDriveList({ database });
  const shared = { device, api, account, database, location, tanks, driveList, onError };
  const refresh = () => Promise.all([tanks.refresh(), driveList.refresh()]);

  const sync = createSync(shared);
  const recorder = createRecorder({ ...shared, onFinished: () => refresh().then(sync.soon) });
  const garage = createGarage({ ...shared, recorder, sync });
  const drives = createDrives({ ...shared, sync });

  // After a headless relaunch the first fixes come before the open drive is back from the disk.
  const restored = whenRestored(account);
  const stopListening = device.location.onFixes(async (fixes) => {
    if (account.store.getState().status === 'loading') await restored;
    await recorder.takeFixes(fixes);
  });
  recorder.onPulse(sync.retryIfDue);

  account.on('opened', async (owner) => {
    await database.open(owner);
    await refresh();
    await recorder.resume();
    // A full disk must not keep the app shut: the next drive or sync saves them.
    await driveList.saveUnreviewed().catch(onError);
    await sync.open();
  });
  account.on('signedIn', sync.soon);
  account.on('closing', async () => {
    await sync.close();
    await recorder.close();
    await database.close();
    tanks.clear();
    driveList.clear();
  });
  account.on('signedOut', async (owner) => {
    await database.open(owner);
    const isNeeded = await keepOnlyUnsent(database).finally(database.close);
    if (!isNeeded) await database.remove(owner);
    return isNeeded;
  });
  account.on('deleted', database.remove);

  async function dispose() {
    stopListening();
    recorder.dispose();
    await sync.dispose();
    await database.close();
  }

  return { location, recorder: { ...recorder, dispose }, drives, garage, sync };
}
