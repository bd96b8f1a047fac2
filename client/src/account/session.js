import { createStore } from 'zustand/vanilla';
import { savedValue } from '../storage/saved-value.js';
import { createHooks, throwFirstError } from './hooks.js';
import { createKeptAccounts } from './kept-accounts.js';
import { ACCOUNT_DELETED, accountLost, SESSION_ENDED, SESSION_REFUSED } from './notices.js';
import { ownerOf } from './owner.js';

const TOKEN_KEY = 'token';

/**
 * The session as the phone keeps it: the token in the keychain, and beside it a record that can be read while the
 * keychain is locked. It is `{serverUrl, user, key, signedIn, notice, signOut, deletion}`, where the last two are
 * 'done' from the moment that there is no way back until the phone has erased what it should.
 * Each step saves the record first, so a kill halfway is finished by the next `restore`. Steps must not overlap.
 */
export function createSession({ device, api, settings }) {
  const store = createStore(() => ({ status: 'loading', user: null, owner: null, notice: null }));
  const saved = savedValue(device.prefs, 'account');
  const kept = createKeptAccounts(device);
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

  async function closeOwner() {
    await dropToken();
    store.setState({ status: 'signedOut', user: null, notice: null });
    const outcomes = owner() ? await hooks.run('closing', owner()) : [];
    store.setState({ owner: null });
    return outcomes;
  }

  async function enter() {
    store.setState({ user: record.user });
    const outcomes = await openOwner();
    store.setState({ status: 'signedIn', notice: record.notice ?? null });
    throwFirstError([...outcomes, ...(await hooks.run('signedIn', owner()))]);
  }

  async function wipe() {
    await save({ signedIn: false, deletion: 'done' });
    await closeOwner();
    const outcomes = await hooks.run('deleted', ownerOf(record));
    // Only now is it true of this phone too.
    store.setState({ notice: ACCOUNT_DELETED });
    throwFirstError(outcomes);
    await save(null);
  }

  async function signOut() {
    await save({ signedIn: false, signOut: 'done' });
    const closing = await closeOwner();
    const erasing = await hooks.run('signedOut', ownerOf(record));
    if (erasing.some(({ value, error }) => value === true || error)) await kept.add(record);
    await save(null);
    throwFirstError([...closing, ...erasing]);
  }

  /** Closes an account that did not sign out, and erases nothing: its server may have lost what it had. */
  async function setAside() {
    if (record?.user) await kept.add(record);
    await save(null);
    throwFirstError(await closeOwner());
  }

  const unfinishedExit = () =>
    (record?.deletion === 'done' && wipe) || (record?.signOut === 'done' && signOut);

  /** Gives false if the keychain has no token, as after restoring the phone from a backup. */
  async function findToken() {
    const read = () => device.secrets.get(TOKEN_KEY);
    api.setTokenReader(read);
    return api.readToken().then(Boolean, () => true);
  }

  /** The accounts of this server that have data on the phone and no session. */
  const withoutSession = () => [...(record?.signedIn === false ? [record] : []), ...kept.on(serverUrl())];

  return {
    store,
    on: hooks.on,
    record: () => record,
    withoutSession,
    wipe,
    end: () => (record?.signedIn ? signOut() : setAside()),

    async restore() {
      await kept.load();
      record = await saved.read();
      if (unfinishedExit()) return unfinishedExit()();
      if (record?.serverUrl !== serverUrl() || !record?.user) return setAside();
      if (record.signedIn && (await findToken())) return enter();
      record = { ...record, signedIn: false };
      api.setToken(null);
      const outcomes = await openOwner();
      store.setState({ status: 'signedOut', notice: SESSION_REFUSED });
      throwFirstError(outcomes);
    },

    /** `lostId` is an earlier account of the same address that the server has lost, whose data becomes this one's. */
    async begin({ token, user }, { notice, lostId }) {
      if (unfinishedExit()) await unfinishedExit()();
      if (record && record.user.id !== user.id) await setAside();
      const withId = (id) => kept.on(serverUrl()).find((account) => account.user.id === id);
      const { key } = record ?? withId(user.id) ?? withId(lostId) ?? {};
      await device.secrets.set(TOKEN_KEY, token);
      await save({ serverUrl: serverUrl(), user, key, signedIn: true, notice });
      await kept.remove(record);
      api.setToken(token);
      await enter();
    },

    async updateUser(user) {
      if (!record?.signedIn || record.user.id !== user.id) return;
      store.setState({ user });
      await save({ user });
    },

    async dismissNotice() {
      store.setState({ notice: null });
      if (record?.notice) await save({ notice: null });
    },

    /** The owner's data stays open, so that a drive goes on recording. */
    async refuse() {
      api.setToken(null);
      store.setState({ status: 'signedOut', user: null, notice: SESSION_REFUSED });
      const outcomes = await hooks.run('refused', owner());
      await save({ signedIn: false });
      await dropToken();
      throwFirstError(outcomes);
    },

    /** Acts on what the server says became of an account with no session. `status` is null if it did not say. */
    async settle(userId, status) {
      const account = withoutSession().find(({ user }) => user.id === userId);
      if (!account) return;
      if (account === record) {
        if (status === 'deleted') await wipe();
        else if (status === 'unknown') store.setState({ notice: accountLost(record.user.email) });
        else if (store.getState().notice === SESSION_REFUSED) store.setState({ notice: SESSION_ENDED });
      } else if (status === 'deleted') {
        throwFirstError(await hooks.run('deleted', ownerOf(account)));
        await kept.remove(account);
      }
    },
  };
}
