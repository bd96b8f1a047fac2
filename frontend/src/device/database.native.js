import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const database = {
  open: (name) => openDatabaseAsync(name),

  // expo-sqlite deletes the main file only, and fails if there is none. Opening it first settles both:
  // SQLite then removes any write-ahead log that a kill left, which holds the latest points.
  async remove(name) {
    const opened = await openDatabaseAsync(name);
    await opened.execAsync('PRAGMA journal_mode = DELETE').catch(() => {});
    await opened.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
