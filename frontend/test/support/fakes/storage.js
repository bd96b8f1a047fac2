import { isIos, phone } from '../phone';

// Taken now, so that a killed app keeps its dead handles.
const { prefs, database } = phone.app.storage;

export const asyncStorage = { getItem: prefs.get, setItem: prefs.set, removeItem: prefs.remove };

export const sqlite = { openDatabaseAsync: database.open, deleteDatabaseAsync: database.remove };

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
