import { createAccount } from './account/account.js';
import { createApi } from './api/api.js';
import { createCrashLog } from './crashes/crashes.js';
import { createGuide } from './guide/guide.js';
import { createLive } from './live/live.js';
import { createOutbox } from './live/outbox.js';
import { createPlaces } from './places/places.js';
import { createSettings } from './settings/settings.js';
import { createSolo } from './solo/solo.js';
import { createRecords } from './storage/records.js';
import { createTalk } from './talk/talk.js';
import { createTrips } from './trips/trips.js';

/**
 * The whole app without its screens. `ready` resolves once what was on the disk is back, with no need of a
 * connection. The order of creation is the order of the account's hooks: the recorder opens before Live Trip.
 */
export function createConvoy({ device }) {
  const crashes = createCrashLog({ device });
  const onError = (error) => void crashes.record(error);
  const settings = createSettings({ device });
  const api = createApi({ device, settings });
  const account = createAccount({ device, api, settings });
  const records = createRecords({ device, api, account, onError });
  const { recorder, drives, garage } = records;
  const talk = createTalk({ device });
  const guide = createGuide({ device, api, settings, account, talk, onCrossings: recorder.setCrossings });
  const outbox = createOutbox({ device, api, account, onError });
  const live = createLive({ device, api, settings, account, recorder, drives, talk, guide, outbox, onError });
  const trips = createTrips({ device, api, account, garage, live, outbox, onError });
  const solo = createSolo({ device, account, recorder, guide, onError });
  const places = createPlaces({ api });

  account.blockSignOut(() => {
    const isDriving = recorder.store.getState().drive || live.store.getState().phase === 'starting';
    return isDriving ? 'Finish your drive before you sign out.' : null;
  });

  const parts = { crashes, settings, api, account, ...records, talk, guide, live, trips, solo, places };

  return {
    ...parts,
    ready: Promise.all([settings.load(), crashes.load()]).then(() => account.restore()),
    /** Stops every timer and connection, and leaves the disk as an app kill would. */
    async dispose() {
      for (const part of [outbox, ...Object.values(parts).reverse()]) await part.dispose?.();
    },
  };
}
