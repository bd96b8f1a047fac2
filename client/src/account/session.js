import { createStore } from 'zustand/vanilla';
import { savedValue } from '../storage/saved-value.js';
import { createHooks } from './hooks.js';
import { ownerOf } from './owner.js';

const TOKEN_KEY = 'token';

export const SESSION_ENDED = 'Your session has ended. Sign in again: nothing on this phone is lost.';
export const ACCOUNT_DELETED = 'Your account and all its records are deleted.';

function throwFirst(errors) {
  if (errors.length > 0) throw errors[0];
}

/**
 * The session as the phone keeps it: the token in the keychain, and beside it a record
 * `{serverUrl, user, signedIn, deletion: null | 'asked' | 'done'}` that can be read while the keychain is locked.
 * Each step saves the record first, so a kill halfway is finished by the next `restore`. Steps must not overlap.
 */
export function createSession({ device, api, settings }) {
  const store = createStore(() => ({ status: 'loading', user: null, owner: null, notice: null }));
  const saved = savedValue(device.prefs, 'account');
  const hooks = createHooks();
  let record = null;

  const serverUrl = () => settings.store.getState().serverUrl;
  const owner = () => store.getState().owner;

  function save(changes) {
    record = changes && { ...record, ...changes };
    return record ? saved.write(record) : saved.erase();
  }

  function dropToken() {
    api.setToken(null);
    // If the keychain is locked the token stays there, unused: the record says that it is dead.
    return device.secrets.remove(TOKEN_KEY).catch(() => {});
  }

  async function openOwner() {
    if (owner()) return [];
    store.setState({ owner: ownerOf(record) });
    return hooks.run('opened', owner());
  }

  async function closeOwner(notice = null) {
    store.setState({ status: 'signedOut', user: null, notice });
    const errors = owner() ? await hooks.run('closing', owner()) : [];
    store.setState({ owner: null });
    return errors;
  }

  async function enter(notice = null) {
    store.setState({ user: record.user });
    const errors = await openOwner();
    store.setState({ status: 'signedIn', notice });
    throwFirst([...errors, ...(await hooks.run('signedIn', owner()))]);
  }

  async function wipe() {
    await save({ signedIn: false, deletion: 'done' });
    await dropToken();
    await closeOwner(ACCOUNT_DELETED);
    throwFirst(await hooks.run('deleted', ownerOf(record)));
    await save(null);
  }

  async function end() {
    await save(null);
    await dropToken();
    throwFirst(await closeOwner());
  }

  /** Gives false if the keychain has no token, as after restoring the phone from a backup. */
  async function findToken() {
    const read = () => device.secrets.get(TOKEN_KEY);
    api.setTokenReader(read);
    return api.readToken().then(Boolean, () => true);
  }

  return {
    store,
    on: hooks.on,
    record: () => record,
    markDeletion: (deletion) => save({ deletion }),
    wipe,
    end,

    async restore() {
      record = await saved.read();
      if (record?.deletion === 'done') return wipe();
      if (record?.serverUrl !== serverUrl() || !record?.user) return end();
      if (record.signedIn && (await findToken())) return enter();
      api.setToken(null);
      const errors = await openOwner();
      store.setState({ status: 'signedOut', notice: SESSION_ENDED });
      throwFirst(errors);
    },

    async begin({ token, user }, notice) {
      if (record?.deletion === 'done') await wipe();
      if (owner() && owner().id !== user.id) await end();
      await device.secrets.set(TOKEN_KEY, token);
      await save({ serverUrl: serverUrl(), user, signedIn: true, deletion: null });
      api.setToken(token);
      await enter(notice);
    },

    /** The server has just described the user, which also shows that the account was not deleted. */
    async confirm(user) {
      if (!record?.signedIn || record.user.id !== user.id) return;
      store.setState({ user });
      await save({ user, deletion: null });
    },

    /** The owner's data stays open, so that a drive goes on recording. */
    async refuse() {
      if (record.deletion === 'asked') return wipe();
      api.setToken(null);
      store.setState({ status: 'signedOut', user: null, notice: SESSION_ENDED });
      const errors = await hooks.run('refused', owner());
      await save({ signedIn: false });
      await dropToken();
      throwFirst(errors);
    },
  };
}
