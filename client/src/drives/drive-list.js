import { createStore } from 'zustand/vanilla';
import { countUnsynced, pageOfDrives, queueDrive, unreviewedDrives } from './drive-rows.js';

const RECENT_COUNT = 3;

/** The drives' store. `revision` tells a screen that what it read may have changed. */
export function createDriveList({ database }) {
  const store = createStore(() => ({ recent: [], unsyncedCount: 0, revision: 0 }));
  const show = (state) => store.setState(({ revision }) => ({ ...state, revision: revision + 1 }));

  const refresh = () =>
    database.read(async (sql) => {
      show({
        recent: await pageOfDrives(sql, { limit: RECENT_COUNT }),
        unsyncedCount: await countUnsynced(sql),
      });
    });

  return {
    store,
    refresh,
    clear: () => show({ recent: [], unsyncedCount: 0 }),

    /** A drive whose summary was left without an answer counts as saved. */
    async saveUnreviewed(endedBy = Infinity) {
      const due = async (sql) => (await unreviewedDrives(sql)).filter(({ endedAt }) => endedAt <= endedBy);
      if ((await database.read(due)).length === 0) return;
      await database.write(async (sql) => {
        for (const drive of await due(sql)) await queueDrive(sql, drive);
      });
      await refresh();
    },
  };
}
