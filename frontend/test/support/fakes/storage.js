import { isIos, phone } from '../phone';

// Taken now, so that a killed app keeps its dead handles.
const { prefs, database } = phone.app.storage;
const { openDatabases } = phone.app;

export const asyncStorage = { getItem: prefs.get, setItem: prefs.set, removeItem: prefs.remove };

// After SQLiteModule.swift and SQLiteModule.kt. SQLite itself removes the write-ahead log, when the last
// connection that used the database closes. A kill leaves it, and deleting takes the main file only.
export const sqlite = {
  async openDatabaseAsync(name) {
    const connection = await database.open(name);
    const count = (change) => openDatabases.set(name, (openDatabases.get(name) ?? 0) + change).get(name);
    let used = false;
    count(1);
    return {
      ...connection,
      execAsync(sql) {
        used = true;
        if (/journal_mode = WAL/i.test(sql)) phone.walFiles.add(name);
        return connection.execAsync(sql);
      },
      async closeAsync() {
        await connection.closeAsync();
        if (count(-1) === 0 && used) phone.walFiles.delete(name);
      },
    };
  },

  async deleteDatabaseAsync(name) {
    if (openDatabases.get(name))
      throw new Error(`Unable to delete database '${name}' that is currently open.`);
    if (!phone.disk.databases.has(name)) throw new Error(`Database '${name}' not found`);
    await database.remove(name);
  },
};

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,

  async getItemAsync(key) {
    const item = phone.keychain.get(checked(key));
    const readable =
      item?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        ? phone.unlockedSinceBoot
        : !phone.locked;
    if (isIos && item && !readable) throw new Error('User interaction is not allowed.');
    return item?.value ?? null;
  },

  // An update keeps the accessibility that the item was first written with.
  async setItemAsync(key, value, options) {
    phone.keychain.set(checked(key), { ...options, ...phone.keychain.get(key), value });
  },

  async deleteItemAsync(key) {
    phone.keychain.delete(checked(key));
  },
};
